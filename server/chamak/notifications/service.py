"""Stores notifications in the caller's transaction. A deleted account receives none."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Boolean, Uuid, any_, bindparam, delete, insert, literal_column, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from chamak.accounts.models import User
from chamak.context import Context, UserContext
from chamak.core.templates import Params
from chamak.live.events import NOTIFY_CHANGE, Change
from chamak.notifications.models import Notification, NotificationType, PushToken

COPIED_COLUMNS = ("type", "subject_id", "subject_owner_id", "params", "created_at")

SELECT_RECIPIENTS = select(
    User.id,
    User.role,
    *(
        bindparam(f"notification_{name}", type_=Notification.__table__.c[name].type)
        for name in COPIED_COLUMNS
    ),
).where(
    or_(
        User.id == any_(bindparam("recipient_ids", type_=ARRAY(Uuid()))),
        # A literal, because a prepared statement cannot match a partial index by parameter.
        bindparam("to_admins", type_=Boolean()) & (User.role == literal_column("'admin'")),
    ),
    User.deletion_requested_at.is_(None),
)

# Inserts one row per recipient and publishes the change, in one round trip.
INSERT_AND_NOTIFY = NOTIFY_CHANGE.add_cte(
    insert(Notification).from_select(["user_id", "role", *COPIED_COLUMNS], SELECT_RECIPIENTS).cte()
)


def bind_notification(
    context: Context,
    notification_type: NotificationType,
    subject_id: UUID | None,
    params: Params,
    *,
    subject_owner_id: UUID,
    user_ids: Sequence[UUID] = (),
    to_admins: bool = False,
) -> dict[str, object]:
    """Return the parameters of INSERT_AND_NOTIFY."""
    change = Change(topics=["notifications"], user_ids=user_ids, to_admins=to_admins)
    return {
        "notification_type": notification_type,
        "notification_subject_id": subject_id,
        "notification_subject_owner_id": subject_owner_id,
        "notification_params": params,
        "notification_created_at": context.now,
        "recipient_ids": list(user_ids),
        "to_admins": to_admins,
        "change": change.model_dump_json(),
    }


async def create_notification(
    context: Context,
    user_id: UUID,
    notification_type: NotificationType,
    subject_id: UUID | None = None,
    **params: str | int | None,
) -> None:
    """`params` fill the message `notification_<type>`; see core/templates.py."""
    values = bind_notification(
        context, notification_type, subject_id, params, subject_owner_id=user_id, user_ids=[user_id]
    )
    await context.db.execute(INSERT_AND_NOTIFY, values)


async def notify_admins(
    context: UserContext,
    notification_type: NotificationType,
    subject_id: UUID | None = None,
    **params: str | int | None,
) -> None:
    """Tell every admin about something that the caller did."""
    owner_id = context.user_id
    values = bind_notification(
        context, notification_type, subject_id, params, subject_owner_id=owner_id, to_admins=True
    )
    await context.db.execute(INSERT_AND_NOTIFY, values)


async def delete_push_tokens(context: Context, user_id: UUID) -> None:
    await context.db.execute(delete(PushToken).where(PushToken.user_id == user_id))


async def delete_user_notifications(context: Context, user_id: UUID) -> None:
    """Delete the user's own notifications, and other users' that quote this user's text."""
    is_related = or_(Notification.user_id == user_id, Notification.subject_owner_id == user_id)
    await context.db.execute(delete(Notification).where(is_related))
