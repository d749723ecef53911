"""Sends each reminder push once, however many processes run the job."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, insert, select, update

from chamak.accounts.models import Role, User
from chamak.context import Context, open_context
from chamak.live.events import publish_change
from chamak.notifications.models import Notification, NotificationType
from chamak.reminders.models import Reminder
from chamak.reminders.pushes import (
    ADVANCE_NOTICE,
    PUSH_TIME,
    PushPhase,
    build_push_params,
    select_reminder_groups,
)
from chamak.runtime import Runtime

BATCH_SIZE = 500

DELIVERY_COLUMNS = {
    PushPhase.ADVANCE: Reminder.advance_sent_for,
    PushPhase.DUE: Reminder.due_sent_for,
}


def build_pending_condition(phase: PushPhase, today: date) -> ColumnElement[bool]:
    """The advance push lapses on the due date, so downtime never causes both at once."""
    is_unsent = DELIVERY_COLUMNS[phase].is_distinct_from(Reminder.due_date)
    if phase is PushPhase.DUE:
        return is_unsent & (Reminder.due_date <= today)
    return is_unsent & (Reminder.due_date > today) & (Reminder.due_date <= today + ADVANCE_NOTICE)


async def claim_owners(context: Context, phase: PushPhase) -> Sequence[UUID]:
    """Lock owners and not reminders, so that two processes cannot split one owner's push."""
    pending_owner_ids = (
        select(Reminder.owner_id)
        .where(build_pending_condition(phase, context.today))
        .order_by(Reminder.due_date)
        .limit(BATCH_SIZE)
    )
    owner_ids = await context.db.scalars(
        select(User.id)
        .where(User.id.in_(pending_owner_ids))
        .with_for_update(key_share=True, skip_locked=True)
    )
    return owner_ids.all()


async def send_owner_pushes(context: Context, phase: PushPhase, owner_ids: Sequence[UUID]) -> None:
    """A push that its owner has turned off is also marked, so that it is not sent later."""
    marked = (
        update(Reminder)
        .where(Reminder.owner_id.in_(owner_ids), build_pending_condition(phase, context.today))
        .values({DELIVERY_COLUMNS[phase]: Reminder.due_date})
        .returning(Reminder.id)
        .cte()
    )
    groups = await context.db.execute(select_reminder_groups(Reminder.id.in_(select(marked.c.id))))
    notifications = [
        {
            "user_id": group.owner_id,
            "role": Role.CUSTOMER,
            "type": NotificationType.REMINDER,
            "subject_id": group.site_id,
            "subject_owner_id": group.owner_id,
            "params": build_push_params(group, phase),
            "created_at": context.now,
        }
        for group in groups
    ]
    if notifications:
        await context.db.execute(insert(Notification), notifications)
    await publish_change(context, ["home", "notifications", "reminders"], user_ids=owner_ids)


async def send_next_batch(runtime: Runtime, phase: PushPhase) -> bool:
    """Return False when nothing is left for this process to send."""
    async with open_context(runtime) as context:
        if context.now < datetime.combine(context.today, PUSH_TIME):
            return False
        owner_ids = await claim_owners(context, phase)
        if owner_ids:
            await send_owner_pushes(context, phase, owner_ids)
        return bool(owner_ids)


async def send_reminder_pushes(runtime: Runtime) -> None:
    for phase in PushPhase:
        while await send_next_batch(runtime, phase):
            pass
