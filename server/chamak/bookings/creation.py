"""Confirms new bookings. A batch uses the same two steps as a single booking."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from chamak.bookings.calendar import check_date_is_bookable
from chamak.bookings.models import (
    NOT_CANCELLED_CONDITION,
    Booking,
    BookingEventType,
    BookingStatus,
)
from chamak.bookings.schemas import BookingCreate
from chamak.bookings.snapshots import copy_service_fields, copy_site_fields
from chamak.bookings.transitions import record_event
from chamak.catalogue.models import Service
from chamak.catalogue.pricing import calculate_quote
from chamak.catalogue.service import get_active_service
from chamak.context import UserContext
from chamak.core.errors import ConflictError, InvalidInputError
from chamak.core.idempotency import compute_request_digest, find_retried_id
from chamak.notifications.booking_events import announce_booking_batch
from chamak.sites.models import Site
from chamak.sites.service import get_site

INSERT_INTO_FREE_SLOTS = (
    insert(Booking)
    .on_conflict_do_nothing(
        index_elements=[Booking.site_id, Booking.date, Booking.slot],
        index_where=NOT_CANCELLED_CONDITION,
    )
    .returning(Booking)
    # By default, rows that have None in different columns go into separate statements.
    .execution_options(render_nulls=True)
)


def build_booking_row(
    context: UserContext, body: BookingCreate, site: Site, service: Service
) -> dict[str, Any]:
    """Check `body` against the current quote, and return the booking's column values."""
    if not body.scope_accepted:
        raise InvalidInputError("scope_not_accepted", field="scopeAccepted")
    check_date_is_bookable(body.date, context.today, context.role)
    quote = calculate_quote(service.base_price, service.per_kw_price, site.capacity_kw)
    if quote.total != body.expected_total:
        raise ConflictError("quote_changed")
    return {
        **copy_site_fields(site),
        **copy_service_fields(service),
        "id": body.id or uuid4(),
        "request_digest": compute_request_digest(context.user_id, body),
        "customer_id": context.user_id,
        "site_id": site.id,
        "service_id": service.id,
        "date": body.date,
        "slot": body.slot,
        "status": BookingStatus.REQUESTED,
        "scope_accepted": True,
        "capacity_kw": site.capacity_kw,
        "billed_kw": quote.billed_kw,
        "subtotal": quote.subtotal,
        "gst": quote.gst,
        "total": quote.total,
        "created_at": context.now,
    }


async def insert_bookings(context: UserContext, rows: list[dict[str, Any]]) -> Sequence[Booking]:
    """Insert the `rows` whose slot is free, and announce them together."""
    bookings = (await context.db.scalars(INSERT_INTO_FREE_SLOTS, rows)).all()
    for booking in bookings:
        await record_event(context, booking, BookingEventType.REQUESTED, announce=False)
    if bookings:
        await announce_booking_batch(context, bookings)
    return bookings


async def create_booking(context: UserContext, body: BookingCreate) -> UUID:
    if retried_id := await find_retried_id(context.db, Booking, context.user_id, body):
        return retried_id
    site = await get_site(context, body.site_id, lock=True)
    service = await get_active_service(context, body.service_id)
    bookings = await insert_bookings(context, [build_booking_row(context, body, site, service)])
    if not bookings:
        raise ConflictError("slot_taken", field="slot")
    return bookings[0].id
