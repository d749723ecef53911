"""A user's own notifications."""

from sqlalchemy import ColumnElement, func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from chamak.context import UserContext
from chamak.core.errors import NotFoundError
from chamak.core.messages import MESSAGES, Language
from chamak.core.pagination import Page, fetch_page
from chamak.core.templates import render_template
from chamak.live.events import publish_change
from chamak.notifications.models import Notification, NotificationType, PushToken
from chamak.notifications.schemas import InboxQuery, NotificationQuery, NotificationResponse
from chamak.reminders.texts import get_reminder_push_id, render_reminder

# The bell shows "99+" from here on.
MAX_UNREAD_COUNT = 100
SORT_KEY = (Notification.created_at, Notification.id)


def build_inbox_condition(context: UserContext, query: InboxQuery) -> ColumnElement[bool]:
    is_own = (Notification.user_id == context.user_id) & (Notification.role == context.role)
    if query.include_reminders:
        return is_own
    return is_own & (Notification.type != NotificationType.REMINDER)


def build_response(notification: Notification, language: Language) -> NotificationResponse:
    if notification.type is NotificationType.REMINDER:
        push_id = get_reminder_push_id(notification.params)
        title, body = render_reminder(notification.params, language)
    else:
        push_id = f"notification-{notification.id}"
        code = f"notification_{notification.type}"
        role_code = f"{code}_{notification.role}"
        title, body = render_template(
            role_code if role_code in MESSAGES else code, language, notification.params
        )
    return NotificationResponse(
        id=notification.id,
        type=notification.type,
        subject_id=notification.subject_id,
        title=title,
        body=body,
        push_id=push_id,
        is_read=notification.read_at is not None,
        created_at=notification.created_at,
    )


async def list_notifications(
    context: UserContext, query: NotificationQuery
) -> Page[NotificationResponse]:
    statement = select(Notification).where(build_inbox_condition(context, query))
    rows, next_cursor = await fetch_page(context.db, statement, query, SORT_KEY, descending=True)
    items = [build_response(row.Notification, context.language) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread_notifications(context: UserContext, query: InboxQuery) -> int:
    unread = (
        select(Notification.id)
        .where(build_inbox_condition(context, query), Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
    )
    return (await context.db.scalars(select(func.count()).select_from(unread.subquery()))).one()


async def mark_notification_read(context: UserContext, notification_id: int) -> None:
    notification = await context.db.get(Notification, notification_id)
    if notification is None or notification.user_id != context.user_id:
        raise NotFoundError("notification_not_found")
    notification.read_at = notification.read_at or context.now
    await publish_change(context, ["notifications"], user_ids=[context.user_id])


async def mark_all_notifications_read(context: UserContext, last_id: int) -> None:
    last_key = select(*SORT_KEY).where(Notification.id == last_id).correlate(None).scalar_subquery()
    await context.db.execute(
        update(Notification)
        .where(
            build_inbox_condition(context, InboxQuery()),
            Notification.read_at.is_(None),
            tuple_(*SORT_KEY) <= last_key,
        )
        .values(read_at=context.now)
        .execution_options(synchronize_session=False)
    )
    await publish_change(context, ["notifications"], user_ids=[context.user_id])


async def save_push_token(context: UserContext, token: str) -> None:
    fields = {"user_id": context.user_id, "updated_at": context.now}
    await context.db.execute(
        insert(PushToken)
        .values(token=token, **fields)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=fields)
    )
