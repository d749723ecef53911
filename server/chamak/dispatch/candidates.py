"""Ranks the providers who may take one or several bookings."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Label, Numeric, any_, cast, exists, func, select, tuple_

from chamak.bookings.models import (
    IS_ACTIVE,
    Booking,
    BookingEvent,
    BookingEventType,
    BookingStatus,
)
from chamak.context import Context
from chamak.core.errors import NotFoundError
from chamak.dispatch.schemas import ProviderCandidate
from chamak.providers.models import ProviderProfile
from chamak.providers.queries import IS_ASSIGNABLE

MAX_CANDIDATE_COUNT = 50

IS_OWN_JOB = Booking.provider_id == ProviderProfile.user_id
AVERAGE_RATING = cast(ProviderProfile.rating_sum, Numeric) / func.nullif(
    ProviderProfile.rating_count, 0
)


def count_bookings(name: str, *conditions: ColumnElement[bool]) -> Label[int]:
    return select(func.count()).select_from(Booking).where(*conditions).label(name)


async def rank_providers(context: Context, bookings: Sequence[Booking]) -> list[ProviderCandidate]:
    """Rank by bookings covered, then by lowest load in their slots, site visits and rating.

    A provider who has declined one of `bookings` comes last.
    """
    booking_ids = [booking.id for booking in bookings]
    has_declined = (
        exists()
        .where(
            BookingEvent.booking_id.in_(booking_ids),
            BookingEvent.type == BookingEventType.DECLINED,
            BookingEvent.provider_id == ProviderProfile.user_id,
        )
        .label("has_declined")
    )
    covered_count = count_bookings(
        "covered_booking_count",
        Booking.id.in_(booking_ids),
        Booking.pincode == any_(ProviderProfile.pincodes),
    )
    slot_job_count = count_bookings(
        "slot_job_count",
        IS_OWN_JOB,
        IS_ACTIVE,
        tuple_(Booking.date, Booking.slot).in_({(item.date, item.slot) for item in bookings}),
        Booking.id.not_in(booking_ids),
    )
    site_visit_count = count_bookings(
        "site_visit_count",
        IS_OWN_JOB,
        Booking.status == BookingStatus.COMPLETED,
        Booking.site_id.in_({booking.site_id for booking in bookings}),
    )
    pincodes = [booking.pincode for booking in bookings]
    rows = await context.db.execute(
        select(ProviderProfile, has_declined, covered_count, slot_job_count, site_visit_count)
        .where(IS_ASSIGNABLE, ProviderProfile.pincodes.overlap(pincodes))
        .order_by(
            has_declined,
            covered_count.desc(),
            slot_job_count,
            site_visit_count.desc(),
            AVERAGE_RATING.desc().nulls_last(),
            ProviderProfile.business_name,
        )
        .limit(MAX_CANDIDATE_COUNT)
    )
    return [
        ProviderCandidate(
            user_id=row.ProviderProfile.user_id,
            business_name=row.ProviderProfile.business_name,
            experience_years=row.ProviderProfile.experience_years,
            average_rating=row.ProviderProfile.average_rating,
            covered_booking_count=row.covered_booking_count,
            slot_job_count=row.slot_job_count,
            site_visit_count=row.site_visit_count,
            has_declined=row.has_declined,
        )
        for row in rows
    ]


async def list_candidates(context: Context, booking_ids: list[UUID]) -> list[ProviderCandidate]:
    bookings = (await context.db.scalars(select(Booking).where(Booking.id.in_(booking_ids)))).all()
    if not bookings:
        raise NotFoundError("booking_not_found")
    return await rank_providers(context, bookings)
