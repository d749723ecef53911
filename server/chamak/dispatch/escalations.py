"""Derives the bookings that need an admin's attention.

Each escalation reads a partial index of open rows, so past bookings add no cost.
"""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    and_,
    any_,
    bindparam,
    case,
    cast,
    exists,
    func,
    or_,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import array

from chamak.accounts.models import IS_AWAITING_PURGE, User
from chamak.bookings.models import (
    IS_ACTIVE,
    Booking,
    BookingEventType,
    BookingStatus,
    Slot,
)
from chamak.bookings.transitions import apply_transition
from chamak.business.service import get_slot_hours
from chamak.context import TODAY, Context, UserContext
from chamak.core.clock import INDIA_TIMEZONE
from chamak.core.errors import ConflictError
from chamak.dispatch.models import UNRESOLVED_LOW_RATING_CONDITION
from chamak.dispatch.schemas import Escalation, ResolveRequest
from chamak.providers.models import ProviderProfile
from chamak.providers.queries import IS_ASSIGNABLE
from chamak.reports.models import Rating


def build_status_condition(status: BookingStatus) -> ColumnElement[bool]:
    """Match an active `status` in a form that can use the queue's partial index."""
    return and_(IS_ACTIVE, Booking.status == status)


START_DATE = cast(func.timezone(INDIA_TIMEZONE.utcoffset(None), Booking.started_at), Date)
HAS_ASSIGNABLE_PROVIDER = (
    exists().where(ProviderProfile.user_id == Booking.provider_id, IS_ASSIGNABLE).correlate(Booking)
)
# An account awaits its purge for as long as it has an active booking.
DELETED_USER_IDS = func.array(select(User.id).where(IS_AWAITING_PURGE).scalar_subquery())
# An array, because the planner overestimates this set and would join it to a scan of all bookings.
LOW_RATED_BOOKING_IDS = func.array(
    select(Rating.booking_id).where(UNRESOLVED_LOW_RATING_CONDITION).scalar_subquery()
)
SLOT_END = case(
    (Booking.slot == Slot.MORNING, bindparam("morning_end", type_=DateTime(timezone=True))),
    else_=bindparam("afternoon_end", type_=DateTime(timezone=True)),
)
# A provider who was assigned after the end, to replace a no-show, has the rest of the day.
# `assigned_at` is NULL if a server of the first release assigned the booking during an upgrade.
HAS_MISSED_SLOT = and_(
    bindparam("now", type_=DateTime(timezone=True)) >= SLOT_END,
    (Booking.assigned_at >= SLOT_END).is_not(True),
)

IS_UNASSIGNED = build_status_condition(BookingStatus.REQUESTED)
IS_ASSIGNED = build_status_condition(BookingStatus.ASSIGNED)
IS_IN_PROGRESS = build_status_condition(BookingStatus.IN_PROGRESS)

CAUSES = {
    Escalation.INCIDENT: Booking.has_open_incident.expression,
    Escalation.PROVIDER_UNAVAILABLE: and_(IS_IN_PROGRESS, ~HAS_ASSIGNABLE_PROVIDER),
    Escalation.CUSTOMER_DELETED: and_(IS_ACTIVE, Booking.customer_id == any_(DELETED_USER_IDS)),
    Escalation.NOT_STARTED: and_(
        IS_ASSIGNED, Booking.date <= TODAY, or_(Booking.date < TODAY, HAS_MISSED_SLOT)
    ),
    Escalation.NOT_FINISHED: and_(IS_IN_PROGRESS, Booking.date < TODAY),
    Escalation.UNASSIGNED: and_(IS_UNASSIGNED, Booking.date <= TODAY + 1),
    Escalation.STARTED_EARLY: and_(IS_IN_PROGRESS, Booking.date > START_DATE),
    Escalation.LOW_RATING: Booking.id == any_(LOW_RATED_BOOKING_IDS),
}
OPEN_CONDITIONS = {
    kind: cause & ~Booking.resolved_escalations.contains([kind.value])
    for kind, cause in CAUSES.items()
}

# The open escalations of one booking, the most urgent first.
ESCALATIONS = func.array_remove(
    array(case((OPEN_CONDITIONS[kind], kind.value)) for kind in Escalation), None
).label("escalations")
SELECT_ESCALATIONS = select(ESCALATIONS).where(Booking.id == bindparam("booking_id"))

# One row per open escalation. Sorted branches let a page stop before it has read them all.
OPEN_ESCALATIONS = union_all(
    *(
        select(Booking.date, Booking.number).where(condition).order_by(Booking.date, Booking.number)
        for condition in OPEN_CONDITIONS.values()
    )
).subquery()


async def bind_escalations(context: Context) -> dict[str, object]:
    """Return the parameters of a statement that contains ESCALATIONS or OPEN_ESCALATIONS."""
    hours = await get_slot_hours(context)
    return {
        "now": context.now,
        "today": context.today,
        "morning_end": datetime.combine(context.today, hours.morning_end, INDIA_TIMEZONE),
        "afternoon_end": datetime.combine(context.today, hours.afternoon_end, INDIA_TIMEZONE),
    }


async def get_escalations(context: Context, booking_id: UUID) -> list[Escalation]:
    parameters = await bind_escalations(context) | {"booking_id": booking_id}
    kinds = (await context.db.execute(SELECT_ESCALATIONS, parameters)).scalar_one()
    return [Escalation(kind) for kind in kinds]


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
    open_kinds = await get_escalations(context, booking.id)
    kinds = [kind for kind in open_kinds if kind in body.escalations]
    if not kinds:
        raise ConflictError("escalation_already_cleared")
    await mark_resolved(context, booking, kinds)
    await apply_transition(context, booking, BookingEventType.ESCALATION_RESOLVED, body.note)
