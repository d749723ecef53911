"""Sends the queued email, and retries a failure with backoff."""

import logging
from dataclasses import replace
from datetime import timedelta

from sqlalchemy import select

from chamak.accounts.models import User
from chamak.business.service import find_business
from chamak.context import Context, open_context
from chamak.core.messages import Language, translate_message
from chamak.core.templates import render_template
from chamak.emails.attachments import render_attachments
from chamak.emails.mailer import Email, Mailer
from chamak.emails.models import EmailType, QueuedEmail
from chamak.runtime import Runtime

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=6)
# With the delays above, the last attempt is about three days after the first.
MAX_ATTEMPT_COUNT = 20

logger = logging.getLogger(__name__)


def get_retry_delay(attempt_count: int) -> timedelta:
    return min(FIRST_RETRY_DELAY * (1 << (attempt_count - 1)), MAX_RETRY_DELAY)


async def find_recipient(context: Context, queued: QueuedEmail) -> tuple[str, Language] | None:
    if queued.user_id is None:
        business = await find_business(context)
        return (business.accounts_email, Language.EN) if business else None
    user = await context.db.get_one(User, queued.user_id)
    if user.deletion_requested_at and queued.type is not EmailType.DELETION_ACKNOWLEDGED:
        return None
    return user.email, user.language


async def send_queued_email(context: Context, mailer: Mailer, queued: QueuedEmail) -> None:
    recipient = await find_recipient(context, queued)
    if recipient is None:
        return
    address, language = recipient
    subject, body = render_template(f"email_{queued.type}", language, queued.params)
    attachments = await render_attachments(
        replace(context, language=language), queued.type, queued.subject_id
    )
    signature = translate_message("email_signature", language)
    await mailer.send_email(Email(address, subject, f"{body}\n\n{signature}\n", attachments))


async def attempt_next_email(context: Context, mailer: Mailer) -> bool:
    """Return False when no email is due."""
    queued = await context.db.scalar(
        select(QueuedEmail)
        .where(QueuedEmail.next_attempt_at <= context.now)
        .order_by(QueuedEmail.next_attempt_at, QueuedEmail.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if queued is None:
        return False
    try:
        await send_queued_email(context, mailer, queued)
    except Exception:
        # Whatever the cause, one failing email must not block those queued behind it.
        queued.attempt_count += 1
        logger.exception("Attempt %d to send email %d failed", queued.attempt_count, queued.id)
        if queued.attempt_count < MAX_ATTEMPT_COUNT:
            queued.next_attempt_at = context.now + get_retry_delay(queued.attempt_count)
            return True
    await context.db.delete(queued)
    return True


async def send_queued_emails(runtime: Runtime) -> None:
    """Use one transaction per email, so that a crash repeats at most one."""
    mailer = runtime.adapters.mailer
    while mailer:
        async with open_context(runtime) as context:
            if not await attempt_next_email(context, mailer):
                return
