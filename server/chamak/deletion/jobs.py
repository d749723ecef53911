import logging
from uuid import UUID

from sqlalchemy import select

from chamak.accounts.models import IS_AWAITING_PURGE, User
from chamak.context import open_context
from chamak.deletion.purge import purge_user
from chamak.deletion.schedule import get_purge_cutoff
from chamak.runtime import Runtime

logger = logging.getLogger(__name__)


async def purge_account(runtime: Runtime, user_id: UUID) -> None:
    async with open_context(runtime) as context:
        user = await context.db.scalar(
            select(User)
            .where(User.id == user_id, IS_AWAITING_PURGE)
            .with_for_update(key_share=True, skip_locked=True)
        )
        if user:
            await purge_user(context, user)


async def purge_due_accounts(runtime: Runtime) -> None:
    """Use one transaction per account, so that one failure does not block the others."""
    async with open_context(runtime) as context:
        is_due = User.deletion_requested_at < get_purge_cutoff(context.today)
        user_ids = list(await context.db.scalars(select(User.id).where(IS_AWAITING_PURGE, is_due)))
    for user_id in user_ids:
        try:
            await purge_account(runtime, user_id)
        except Exception:
            logger.exception("Purge of user %s failed; the next run retries it", user_id)
