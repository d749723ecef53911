"""Reads one booking with what only an admin sees."""

from uuid import UUID

from sqlalchemy import case, select

from chamak.accounts.models import User
from chamak.bookings.detail import get_booking_detail, get_visible_reason
from chamak.bookings.listing import IS_CUSTOMER_VISIBLE, IS_PROVIDER_VISIBLE, Customer, Provider
from chamak.bookings.models import Booking, BookingEvent
from chamak.context import UserContext
from chamak.dispatch.escalations import get_escalations
from chamak.dispatch.queue import HAS_COVERAGE
from chamak.dispatch.schemas import AdminBookingDetail, HistoryEvent
from chamak.providers.models import ProviderProfile

SELECT_ADMIN_FIELDS = (
    select(
        Booking.provider_opened_at,
        HAS_COVERAGE.label("has_coverage"),
        case((IS_CUSTOMER_VISIBLE, Customer.org_name)).label("customer_org_name"),
        case((IS_PROVIDER_VISIBLE, Provider.name)).label("provider_contact_name"),
    )
    .join(Customer, Customer.id == Booking.customer_id)
    .outerjoin(Provider, Provider.id == Booking.provider_id)
)

SELECT_HISTORY = (
    select(
        BookingEvent,
        case((User.deletion_requested_at.is_(None), User.name)).label("actor_name"),
        case((IS_PROVIDER_VISIBLE, ProviderProfile.business_name)).label("provider_name"),
    )
    .join(User, User.id == BookingEvent.actor_id)
    .outerjoin(Provider, Provider.id == BookingEvent.provider_id)
    .outerjoin(ProviderProfile, ProviderProfile.user_id == BookingEvent.provider_id)
    .order_by(BookingEvent.id)
)


async def list_history(context: UserContext, booking_id: UUID) -> list[HistoryEvent]:
    rows = await context.db.execute(SELECT_HISTORY.where(BookingEvent.booking_id == booking_id))
    return [
        HistoryEvent(
            id=event.id,
            type=event.type,
            actor_role=event.actor_role,
            actor_name=actor_name,
            provider_name=provider_name,
            reason=get_visible_reason(context, event),
            created_at=event.created_at,
        )
        for event, actor_name, provider_name in rows
    ]


async def get_admin_booking(context: UserContext, booking_id: UUID) -> AdminBookingDetail:
    detail = await get_booking_detail(context, booking_id)
    fields = await context.db.execute(SELECT_ADMIN_FIELDS.where(Booking.id == booking_id))
    history = await list_history(context, booking_id)
    escalations = await get_escalations(context, booking_id)
    return AdminBookingDetail.model_validate(
        dict(detail) | fields.one()._asdict() | {"escalations": escalations, "history": history}
    )
