"""What the parties can do with an existing booking. Each takes a booking from `lock_booking`."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from chamak.accounts.models import Role, User
from chamak.bookings.calendar import check_date_is_bookable, get_change_deadline
from chamak.bookings.models import UNIQUE_SLOT_INDEX, Booking, BookingEventType, BookingStatus
from chamak.bookings.schemas import BookingSchedule
from chamak.bookings.transitions import apply_transition, check_transition
from chamak.context import UserContext
from chamak.core.errors import ConflictError
from chamak.providers.models import ProviderProfile
from chamak.providers.queries import build_eligibility_condition


@contextmanager
def report_slot_conflict() -> Iterator[None]:
    """Convert a violation of the one-booking-per-slot index to a 409."""
    try:
        yield
    except IntegrityError as error:
        cause = error.orig
        if isinstance(cause, UniqueViolation) and cause.diag.constraint_name == UNIQUE_SLOT_INDEX:
            raise ConflictError("slot_taken", field="slot") from None
        raise


def check_change_deadline(context: UserContext, booking: Booking) -> None:
    if context.role is Role.CUSTOMER and get_change_deadline(booking.date, context.today) is None:
        raise ConflictError("change_deadline_passed")


async def cancel_booking(context: UserContext, booking: Booking, reason: str) -> None:
    check_transition(booking, BookingEventType.CANCELLED)
    check_change_deadline(context, booking)
    booking.cancel_reason = reason
    await apply_transition(context, booking, BookingEventType.CANCELLED, reason)


async def reschedule_booking(context: UserContext, booking: Booking, body: BookingSchedule) -> None:
    check_transition(booking, BookingEventType.RESCHEDULED)
    if (booking.date, booking.slot) == (body.date, body.slot):
        return
    check_change_deadline(context, booking)
    check_date_is_bookable(body.date, context.today, context.role)
    booking.date = body.date
    booking.slot = body.slot
    with report_slot_conflict():
        await context.db.flush()
    await apply_transition(context, booking, BookingEventType.RESCHEDULED)


async def assign_booking(context: UserContext, booking: Booking, provider_id: UUID) -> None:
    check_transition(booking, BookingEventType.ASSIGNED)
    if booking.date < context.today:
        raise ConflictError("booking_date_passed")
    # A role change locks the user row. It therefore either commits before the eligibility check,
    # or waits and sees this assignment.
    provider = select(User.id).where(User.id == provider_id)
    await context.db.execute(provider.with_for_update(read=True, key_share=True))
    # The shared lock makes a concurrent revocation wait, so that it sees this assignment.
    eligible_id = await context.db.scalar(
        select(ProviderProfile.user_id)
        .where(ProviderProfile.user_id == provider_id, build_eligibility_condition(booking.pincode))
        .with_for_update(read=True)
    )
    if eligible_id is None:
        raise ConflictError("provider_not_eligible", field="providerId", pincode=booking.pincode)
    if booking.provider_id == provider_id:
        return
    if booking.status is BookingStatus.ASSIGNED:
        await apply_transition(context, booking, BookingEventType.UNASSIGNED)
    booking.provider_id = provider_id
    await apply_transition(context, booking, BookingEventType.ASSIGNED)


async def start_booking(context: UserContext, booking: Booking) -> None:
    """Starting a job that is already in progress succeeds, so that a retry is safe."""
    if booking.status is not BookingStatus.IN_PROGRESS:
        await apply_transition(context, booking, BookingEventType.STARTED)


async def decline_booking(context: UserContext, booking: Booking, reason: str) -> None:
    await apply_transition(context, booking, BookingEventType.DECLINED, reason)
