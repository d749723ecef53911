"""Gives bookings to providers and takes them back. A `booking` argument is locked."""

from typing import NoReturn
from uuid import UUID

from sqlalchemy import select

from chamak.bookings import actions
from chamak.bookings.models import Booking, BookingEventType, BookingStatus
from chamak.bookings.transitions import apply_transition, check_transition
from chamak.context import UserContext
from chamak.core.errors import ConflictError, DomainError, NotFoundError
from chamak.core.messages import translate_message
from chamak.dispatch.candidates import rank_providers
from chamak.dispatch.schemas import AssignmentResult, AssignRequest, BatchAssignRequest
from chamak.live.events import publish_change
from chamak.providers.models import ProviderProfile
from chamak.providers.queries import IS_ASSIGNABLE


async def get_business_name(context: UserContext, provider_id: UUID) -> str:
    return (await context.db.get_one(ProviderProfile, provider_id)).business_name


async def raise_provider_changed(context: UserContext, booking: Booking) -> NoReturn:
    if booking.provider_id is None:
        raise ConflictError("booking_already_unassigned")
    business_name = await get_business_name(context, booking.provider_id)
    raise ConflictError("booking_already_assigned", provider=business_name)


async def assign_booking(context: UserContext, booking: Booking, body: AssignRequest) -> None:
    """A booking that already has `body.provider_id` is no conflict, so that a retry is safe."""
    check_transition(booking, BookingEventType.ASSIGNED)
    has_expectation = "expected_provider_id" in body.model_fields_set
    if has_expectation and booking.provider_id not in (body.expected_provider_id, body.provider_id):
        await raise_provider_changed(context, booking)
    await actions.assign_booking(context, booking, body.provider_id)


async def find_best_provider_id(context: UserContext, booking: Booking) -> UUID:
    candidates = await rank_providers(context, [booking])
    if not candidates:
        raise ConflictError("pincode_without_provider", pincode=booking.pincode)
    if candidates[0].has_declined:
        raise ConflictError("booking_declined_by_all", pincode=booking.pincode)
    return candidates[0].user_id


async def assign_batch_item(
    context: UserContext, booking: Booking | None, provider_id: UUID | None
) -> str:
    """Assign a booking that is expected to have no provider, and return the provider's name."""
    if booking is None:
        raise NotFoundError("booking_not_found")
    check_transition(booking, BookingEventType.ASSIGNED)
    if booking.provider_id not in (None, provider_id):
        await raise_provider_changed(context, booking)
    provider_id = provider_id or await find_best_provider_id(context, booking)
    await actions.assign_booking(context, booking, provider_id)
    return await get_business_name(context, provider_id)


async def assign_bookings(context: UserContext, body: BatchAssignRequest) -> list[AssignmentResult]:
    """A refusal precedes every write to its booking, so it leaves the rest of the batch intact."""
    # Locking in id order prevents a deadlock between overlapping batches.
    bookings = await context.db.scalars(
        select(Booking)
        .where(Booking.id.in_(body.booking_ids))
        .order_by(Booking.id)
        .with_for_update(key_share=True)
    )
    booking_by_id = {booking.id: booking for booking in bookings}
    results = []
    for booking_id in dict.fromkeys(body.booking_ids):
        result = AssignmentResult(booking_id=booking_id)
        try:
            booking = booking_by_id.get(booking_id)
            result.provider_name = await assign_batch_item(context, booking, body.provider_id)
        except DomainError as error:
            result.refusal = translate_message(error.code, context.language, **error.params)
        results.append(result)
    return results


async def revert_start(context: UserContext, booking: Booking, reason: str) -> None:
    """Return a started job to its provider, or to the queue if they are revoked or deleted."""
    await apply_transition(context, booking, BookingEventType.START_REVERTED, reason)
    # The shared lock makes a concurrent revocation wait, so that it sees this job as assigned.
    assignable_id = await context.db.scalar(
        select(ProviderProfile.user_id)
        .where(ProviderProfile.user_id == booking.provider_id, IS_ASSIGNABLE)
        .with_for_update(read=True)
    )
    if assignable_id is None:
        await apply_transition(context, booking, BookingEventType.UNASSIGNED)


async def mark_assignment_opened(context: UserContext, booking: Booking) -> None:
    if booking.status is BookingStatus.ASSIGNED and booking.provider_opened_at is None:
        booking.provider_opened_at = context.now
        await publish_change(context, ["bookings"], to_admins=True)
