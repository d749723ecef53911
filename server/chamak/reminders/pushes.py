"""A push covers all of one owner's reminders that are due on one date."""

from datetime import date, datetime, time, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, Text, Uuid, case, cast, func, select

from chamak.accounts.models import User
from chamak.context import UserContext
from chamak.core.clock import INDIA_TIMEZONE
from chamak.core.templates import Params
from chamak.reminders.models import Reminder
from chamak.reminders.schemas import ScheduledPush
from chamak.reminders.service import SELECT_REMINDERS
from chamak.reminders.texts import get_reminder_push_id, render_reminder

ADVANCE_NOTICE = timedelta(days=7)
PUSH_TIME = time(9, tzinfo=INDIA_TIMEZONE)
# iOS keeps at most 64 scheduled notifications.
MAX_SCHEDULED_PUSHES = 40


class PushPhase(StrEnum):
    ADVANCE = "advance"
    DUE = "due"


def get_push_time(due_date: date, phase: PushPhase) -> datetime:
    push_date = due_date - ADVANCE_NOTICE if phase is PushPhase.ADVANCE else due_date
    return datetime.combine(push_date, PUSH_TIME)


def select_reminder_groups(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Select one row per owner and due date, for owners who accept reminders."""
    reminders = (
        SELECT_REMINDERS.add_columns(Reminder.owner_id)
        .join(User, User.id == Reminder.owner_id)
        .where(User.reminders_enabled, User.deletion_requested_at.is_(None), *conditions)
        .subquery()
        .c
    )
    site_count = func.count(reminders.site_id.distinct())
    # PostgreSQL has no min(uuid).
    first_site_id = cast(func.min(cast(reminders.site_id, Text)), Uuid)
    return (
        select(
            reminders.owner_id,
            reminders.due_date,
            site_count.label("site_count"),
            site_count.filter(reminders.booked_date.is_(None)).label("unbooked_count"),
            case((site_count == 1, first_site_id)).label("site_id"),
            func.min(reminders.site_name).label("site_name"),
            func.array_agg(cast(reminders.service_kind, Text).distinct()).label("kinds"),
            func.min(reminders.booked_date).label("booked_date"),
        )
        .group_by(reminders.owner_id, reminders.due_date)
        .order_by(reminders.owner_id, reminders.due_date)
    )


def build_push_params(group: Row[*tuple[Any, ...]], phase: PushPhase) -> Params:
    return {
        "phase": phase,
        "due_date": group.due_date.isoformat(),
        "site": group.site_name,
        "site_count": group.site_count,
        "unbooked_count": group.unbooked_count,
        "kind": group.kinds[0] if len(group.kinds) == 1 else "several",
        "booked_date": None if group.unbooked_count else group.booked_date.isoformat(),
    }


def build_scheduled_push(
    context: UserContext, site_id: UUID | None, params: Params, fire_at: datetime
) -> ScheduledPush:
    title, body = render_reminder(params, context.language)
    push_id = get_reminder_push_id(params)
    return ScheduledPush(push_id=push_id, site_id=site_id, title=title, body=body, fire_at=fire_at)


async def list_scheduled_pushes(context: UserContext) -> list[ScheduledPush]:
    """Return the caller's nearest future pushes, for the app to schedule on the device."""
    # The dates of the coming week have no advance push left, so that many more dates are needed.
    date_limit = MAX_SCHEDULED_PUSHES + ADVANCE_NOTICE.days + 1
    groups = await context.db.execute(
        select_reminder_groups(
            Reminder.owner_id == context.user_id, Reminder.due_date >= context.today
        ).limit(date_limit)
    )
    pushes = [
        build_scheduled_push(context, group.site_id, build_push_params(group, phase), fire_at)
        for group in groups
        for phase in PushPhase
        if (fire_at := get_push_time(group.due_date, phase)) > context.now
    ]
    return sorted(pushes, key=lambda push: push.fire_at)[:MAX_SCHEDULED_PUSHES]
