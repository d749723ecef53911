"""Derives the bookings that need an admin's attention.

Each escalation reads a partial index of open rows, so past bookings add no cost.
"""

from collections.abc import Collection, Sequence
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Subquery,
    and_,
    any_,
    case,
    cast,
    exists,
    func,
    literal,
    or_,
    select,
    union_all,
    update,
)

from chamak.accounts.models import IS_AWAITING_PURGE, User
from chamak.bookings.models import (
    IS_ACTIVE,
    Booking,
    BookingEvent,
    BookingEventType,
    BookingStatus,
    Slot,
)
from chamak.bookings.transitions import apply_transition
from chamak.business.service import get_slot_hours
from chamak.context import Context, UserContext
from chamak.core.clock import INDIA_TIMEZONE
from chamak.core.errors import ConflictError
from chamak.dispatch.models import UNRESOLVED_LOW_RATING_CONDITION
from chamak.dispatch.schemas import Escalation, ResolveRequest
from chamak.providers.models import ProviderProfile
from chamak.providers.queries import IS_ASSIGNABLE
from chamak.reports.models import Rating

START_DATE = cast(func.timezone(INDIA_TIMEZONE.utcoffset(None), Booking.started_at), Date)
HAS_ASSIGNABLE_PROVIDER = exists().where(
    ProviderProfile.user_id == Booking.provider_id, IS_ASSIGNABLE
)
# An account awaits its purge for as long as it has an active booking.
DELETED_USER_IDS = func.array(select(User.id).where(IS_AWAITING_PURGE).scalar_subquery())
# An array, because the planner overestimates this set and would join it to a scan of all bookings.
LOW_RATED_BOOKING_IDS = func.array(
    select(Rating.booking_id).where(UNRESOLVED_LOW_RATING_CONDITION).scalar_subquery()
)
ASSIGNMENT_TIME = (
    select(func.max(BookingEvent.created_at))
    .where(BookingEvent.booking_id == Booking.id, BookingEvent.type == BookingEventType.ASSIGNED)
    .scalar_subquery()
)


def combine_in_india(day: date, time_of_day: time) -> datetime:
    return datetime.combine(day, time_of_day, INDIA_TIMEZONE)


def build_status_condition(status: BookingStatus) -> ColumnElement[bool]:
    """Match an active `status` in a form that can use the queue's partial index."""
    return and_(IS_ACTIVE, Booking.status == status)


async def build_missed_slot_condition(context: Context) -> ColumnElement[bool]:
    """Match today's bookings whose slot has ended.

    A provider who was assigned after the end, to replace a no-show, has the rest of the day.
    """
    hours = await get_slot_hours(context)
    slot_end = case(
        (Booking.slot == Slot.MORNING, combine_in_india(context.today, hours.morning_end)),
        else_=combine_in_india(context.today, hours.afternoon_end),
    )
    return and_(slot_end <= context.now, slot_end > ASSIGNMENT_TIME)


async def build_conditions(context: Context) -> dict[Escalation, ColumnElement[bool]]:
    today = context.today
    has_missed_slot = await build_missed_slot_condition(context)
    is_in_progress = build_status_condition(BookingStatus.IN_PROGRESS)
    return {
        Escalation.INCIDENT: Booking.has_open_incident.expression,
        Escalation.PROVIDER_UNAVAILABLE: and_(is_in_progress, ~HAS_ASSIGNABLE_PROVIDER),
        Escalation.CUSTOMER_DELETED: and_(IS_ACTIVE, Booking.customer_id == any_(DELETED_USER_IDS)),
        Escalation.NOT_STARTED: and_(
            build_status_condition(BookingStatus.ASSIGNED),
            Booking.date <= today,
            or_(Booking.date < today, has_missed_slot),
        ),
        Escalation.NOT_FINISHED: and_(is_in_progress, Booking.date < today),
        Escalation.UNASSIGNED: and_(
            build_status_condition(BookingStatus.REQUESTED),
            Booking.date <= today + timedelta(days=1),
        ),
        Escalation.STARTED_EARLY: and_(is_in_progress, Booking.date > START_DATE),
        Escalation.LOW_RATING: Booking.id == any_(LOW_RATED_BOOKING_IDS),
    }


async def select_open_escalations(context: Context) -> Subquery:
    """Select one row per open escalation: the booking's id, date and number, and the kind."""
    conditions = await build_conditions(context)
    return union_all(
        *(
            select(
                Booking.id, Booking.date, Booking.number, literal(kind.value).label("kind")
            ).where(condition, ~Booking.resolved_escalations.contains([kind.value]))
            for kind, condition in conditions.items()
        )
    ).subquery()


async def get_escalations(
    context: Context, booking_ids: Sequence[UUID]
) -> dict[UUID, list[Escalation]]:
    """Return the open escalations of each booking, the most urgent first."""
    escalations = await select_open_escalations(context)
    statement = select(escalations.c.id, escalations.c.kind).where(
        escalations.c.id.in_(booking_ids)
    )
    open_pairs = {(row.id, row.kind) for row in await context.db.execute(statement)}
    return {
        booking_id: [kind for kind in Escalation if (booking_id, kind) in open_pairs]
        for booking_id in booking_ids
    }


async def mark_resolved(context: Context, booking: Booking, kinds: Collection[Escalation]) -> None:
    """An incident and a rating are closed at their source, which removes them from its index."""
    for kind in kinds:
        if kind is Escalation.INCIDENT:
            booking.has_open_incident = False
        elif kind is Escalation.LOW_RATING:
            await context.db.execute(
                update(Rating)
                .where(Rating.booking_id == booking.id)
                .values(resolved_at=context.now)
            )
        else:
            booking.resolved_escalations = [*booking.resolved_escalations, kind.value]


async def resolve_escalations(context: UserContext, booking: Booking, body: ResolveRequest) -> None:
    open_kinds = (await get_escalations(context, [booking.id]))[booking.id]
    kinds = [kind for kind in open_kinds if kind in body.escalations]
    if not kinds:
        raise ConflictError("escalation_already_cleared")
    await mark_resolved(context, booking, kinds)
    await apply_transition(context, booking, BookingEventType.ESCALATION_RESOLVED, body.note)
