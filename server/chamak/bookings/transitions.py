"""The transition table. Every change of a booking's status goes through this module."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import insert, literal, select, update

from chamak.bookings.models import IS_ACTIVE, Booking, BookingEvent, BookingEventType, BookingStatus
from chamak.bookings.queries import build_visibility_condition, raise_booking_not_found
from chamak.context import UserContext
from chamak.core.errors import ConflictError
from chamak.notifications.booking_events import announce_booking_event, announce_cancelled_jobs

REQUESTED = BookingStatus.REQUESTED
ASSIGNED = BookingStatus.ASSIGNED
IN_PROGRESS = BookingStatus.IN_PROGRESS
COMPLETED = BookingStatus.COMPLETED
CANCELLED = BookingStatus.CANCELLED


@dataclass(frozen=True)
class Transition:
    sources: tuple[BookingStatus, ...]
    # None leaves the status unchanged.
    target: BookingStatus | None


TRANSITIONS = {
    BookingEventType.ASSIGNED: Transition((REQUESTED, ASSIGNED), ASSIGNED),
    BookingEventType.DECLINED: Transition((ASSIGNED,), REQUESTED),
    BookingEventType.UNASSIGNED: Transition((ASSIGNED,), REQUESTED),
    BookingEventType.STARTED: Transition((ASSIGNED,), IN_PROGRESS),
    BookingEventType.INCIDENT: Transition((ASSIGNED, IN_PROGRESS), None),
    BookingEventType.START_REVERTED: Transition((IN_PROGRESS,), ASSIGNED),
    BookingEventType.COMPLETED: Transition((IN_PROGRESS,), COMPLETED),
    BookingEventType.RESCHEDULED: Transition((REQUESTED, ASSIGNED), None),
    BookingEventType.CANCELLED: Transition((REQUESTED, ASSIGNED), CANCELLED),
    BookingEventType.RATED: Transition((COMPLETED,), None),
    BookingEventType.ESCALATION_RESOLVED: Transition(tuple(BookingStatus), None),
}


async def lock_booking(context: UserContext, booking_id: UUID) -> Booking:
    """Return a booking that the caller may read, locked until commit."""
    booking = await context.db.scalar(
        select(Booking)
        .where(Booking.id == booking_id, build_visibility_condition(context))
        .with_for_update(key_share=True)
    )
    if booking is None:
        await raise_booking_not_found(context, booking_id)
    return booking


def check_transition(booking: Booking, event_type: BookingEventType) -> None:
    if booking.status not in TRANSITIONS[event_type].sources:
        raise ConflictError(f"booking_is_{booking.status}")


async def record_event(
    context: UserContext, booking: Booking, event_type: BookingEventType, reason: str | None
) -> None:
    context.db.add(
        BookingEvent(
            booking_id=booking.id,
            type=event_type,
            actor_id=context.user_id,
            actor_role=context.role,
            provider_id=booking.provider_id,
            reason=reason,
            created_at=context.now,
        )
    )
    await announce_booking_event(context, booking, event_type)


def update_queue_fields(booking: Booking, event_type: BookingEventType, now: datetime) -> None:
    """An incident opens an escalation. A booking action closes it and ends all resolutions."""
    if event_type is BookingEventType.INCIDENT:
        booking.has_open_incident = True
    elif event_type is not BookingEventType.ESCALATION_RESOLVED:
        booking.has_open_incident = False
        booking.resolved_escalations = []
    if event_type is BookingEventType.ASSIGNED:
        booking.assigned_at = now
    if event_type is BookingEventType.STARTED:
        booking.started_at = now
    if event_type in (BookingEventType.ASSIGNED, BookingEventType.RESCHEDULED):
        booking.provider_opened_at = None


async def apply_transition(
    context: UserContext, booking: Booking, event_type: BookingEventType, reason: str | None = None
) -> None:
    """Check the table, change the status of the locked `booking` and record the event."""
    check_transition(booking, event_type)
    booking.status = TRANSITIONS[event_type].target or booking.status
    update_queue_fields(booking, event_type, context.now)
    await record_event(context, booking, event_type, reason)
    if booking.status is REQUESTED:
        booking.provider_id = None


async def cancel_own_bookings(context: UserContext) -> None:
    """Cancel every cancellable booking that the caller made, in a constant number of queries."""
    event_type = BookingEventType.CANCELLED
    is_cancellable = IS_ACTIVE & Booking.status.in_(TRANSITIONS[event_type].sources)
    cancelled = (
        update(Booking)
        .where(Booking.customer_id == context.user_id, is_cancellable)
        .values(status=CANCELLED, has_open_incident=False, resolved_escalations=[])
        .returning(Booking.id, Booking.provider_id)
        .cte()
    )
    event_values = {
        "booking_id": cancelled.c.id,
        "provider_id": cancelled.c.provider_id,
        "type": literal(event_type, BookingEvent.type.type),
        "actor_id": literal(context.user_id, BookingEvent.actor_id.type),
        "actor_role": literal(context.role, BookingEvent.actor_role.type),
        "created_at": literal(context.now, BookingEvent.created_at.type),
    }
    events = await context.db.execute(
        insert(BookingEvent)
        .from_select([*event_values], select(*event_values.values()))
        .returning(BookingEvent.booking_id, BookingEvent.provider_id)
    )
    job_ids = [event.booking_id for event in events if event.provider_id]
    await announce_cancelled_jobs(context, job_ids)
