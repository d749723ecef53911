"""Queues email in the caller's transaction. Nothing is queued while SMTP is not configured."""

from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select

from chamak.accounts.models import User
from chamak.context import Context
from chamak.core.templates import Params
from chamak.emails.models import EmailType, QueuedEmail

BOUND_COLUMNS = {
    name: bindparam(f"email_{name}", type_=QueuedEmail.__table__.c[name].type)
    for name in ("user_id", "type", "subject_id", "params", "next_attempt_at")
}

INSERT_EMAIL = insert(QueuedEmail).from_select([*BOUND_COLUMNS], select(*BOUND_COLUMNS.values()))

INSERT_USER_EMAIL = insert(QueuedEmail).from_select(
    [*BOUND_COLUMNS],
    select(*BOUND_COLUMNS.values()).where(
        User.id == BOUND_COLUMNS["user_id"], User.deletion_requested_at.is_(None)
    ),
)


def bind_email(
    context: Context,
    user_id: UUID | None,
    email_type: EmailType,
    subject_id: UUID | None,
    params: Params,
) -> dict[str, object]:
    """Return the parameters of INSERT_EMAIL and INSERT_USER_EMAIL."""
    return {
        "email_user_id": user_id,
        "email_type": email_type,
        "email_subject_id": subject_id,
        "email_params": params,
        "email_next_attempt_at": context.now,
    }


async def queue_email(
    context: Context,
    user_id: UUID | None,
    email_type: EmailType,
    subject_id: UUID | None = None,
    **params: str | int | None,
) -> None:
    """Queue an email to a user, or to the operator's accounts address when `user_id` is None.

    `params` fill the message `email_<type>`; see core/templates.py. A deleted account receives
    only DELETION_ACKNOWLEDGED. For an attachment, see attachments.py.
    """
    if context.runtime.adapters.mailer is None:
        return
    is_unconditional = user_id is None or email_type is EmailType.DELETION_ACKNOWLEDGED
    await context.db.flush()
    connection = await context.db.connection()
    await connection.execute(
        INSERT_EMAIL if is_unconditional else INSERT_USER_EMAIL,
        bind_email(context, user_id, email_type, subject_id, params),
    )


async def delete_queued_emails(context: Context, user_id: UUID) -> None:
    await context.db.execute(delete(QueuedEmail).where(QueuedEmail.user_id == user_id))
