"""SQL fragments that decide which bookings a caller may read."""

from typing import NoReturn
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, exists, or_, select, true

from chamak.accounts.models import Role
from chamak.bookings.models import IS_ACTIVE, Booking, BookingEvent
from chamak.context import UserContext
from chamak.core.errors import ConflictError, NotFoundError
from chamak.providers.models import ProviderProfile, ProviderStatus


def build_role_condition(role: Role, user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    if role is Role.CUSTOMER:
        return Booking.customer_id == user_id
    if role is Role.PROVIDER:
        is_verified = (
            exists()
            .where(
                ProviderProfile.user_id == user_id,
                ProviderProfile.status == ProviderStatus.VERIFIED,
            )
            .correlate(None)
        )
        return (Booking.provider_id == user_id) & is_verified
    return true()


def build_visibility_condition(context: UserContext) -> ColumnElement[bool]:
    return build_role_condition(context.role, context.user_id)


def select_has_active_booking(user_id: UUID) -> Select[bool]:
    is_party = or_(Booking.customer_id == user_id, Booking.provider_id == user_id)
    return select(exists().where(is_party, IS_ACTIVE))


async def raise_booking_not_found(context: UserContext, booking_id: UUID) -> NoReturn:
    """Refuse an action on an invisible booking: 409 for its former provider, otherwise 404."""
    was_provider = exists().where(
        BookingEvent.booking_id == booking_id, BookingEvent.provider_id == context.user_id
    )
    if context.role is Role.PROVIDER and await context.db.scalar(select(was_provider)):
        raise ConflictError("job_reassigned")
    raise NotFoundError("booking_not_found")
