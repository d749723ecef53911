"""Deletion requests: hiding an account at once, and the admin's list of pending purges."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update

from chamak.accounts.admins import SELECT_ACTIVE_ADMINS
from chamak.accounts.models import IS_AWAITING_PURGE, Role, User
from chamak.bookings.models import IS_ACTIVE, Booking, BookingStatus
from chamak.bookings.queries import select_has_active_booking
from chamak.bookings.transitions import cancel_own_bookings
from chamak.context import UserContext
from chamak.core.errors import ConflictError, NotFoundError, UnauthorizedError
from chamak.core.pagination import Page, PageQuery, fetch_page
from chamak.deletion.purge import DELETION_TOPICS, purge_user
from chamak.deletion.schedule import get_purge_date
from chamak.deletion.schemas import DeletionEffects, DeletionReceipt, DeletionRequest
from chamak.emails.models import EmailType
from chamak.emails.queue import queue_email
from chamak.live.events import close_user_sockets, publish_change
from chamak.notifications.models import NotificationType
from chamak.notifications.service import delete_push_tokens, notify_admins
from chamak.providers.models import ProviderProfile
from chamak.providers.review import unassign_provider_jobs
from chamak.reminders.models import Reminder
from chamak.sites.models import Site

IS_NOT_STARTED = IS_ACTIVE & (Booking.status != BookingStatus.IN_PROGRESS)


async def count_unstarted_bookings(context: UserContext, condition: ColumnElement[bool]) -> int:
    statement = select(func.count()).where(condition, IS_NOT_STARTED)
    return (await context.db.execute(statement)).scalar_one()


async def is_last_admin(context: UserContext) -> bool:
    """Locks every admin's row, so that the last two admins cannot both leave at once."""
    if context.role is not Role.ADMIN:
        return False
    admins = await context.db.scalars(SELECT_ACTIVE_ADMINS.with_for_update(key_share=True))
    return all(admin.id == context.user_id for admin in admins)


async def get_deletion_effects(context: UserContext) -> DeletionEffects:
    is_own_booking = Booking.customer_id == context.user_id
    is_own_job = Booking.provider_id == context.user_id
    return DeletionEffects(
        cancelled_booking_count=await count_unstarted_bookings(context, is_own_booking),
        returned_job_count=await count_unstarted_bookings(context, is_own_job),
        purge_date=get_purge_date(context.now),
        is_last_admin=await is_last_admin(context),
    )


async def close_customer_activity(context: UserContext) -> None:
    # Hiding the sites first makes a concurrent booking either fail or be cancelled below.
    await context.db.execute(
        update(Site)
        .where(Site.owner_id == context.user_id, Site.deleted_at.is_(None))
        .values(deleted_at=context.now)
    )
    await context.db.execute(delete(Reminder).where(Reminder.owner_id == context.user_id))
    await cancel_own_bookings(context)


async def close_provider_activity(context: UserContext) -> None:
    # Clearing the pincodes first makes a concurrent assignment either fail or commit before.
    await context.db.execute(
        update(ProviderProfile)
        .where(ProviderProfile.user_id == context.user_id)
        .values(pincodes=[])
    )
    await unassign_provider_jobs(context, context.user_id)


async def announce_deletion(context: UserContext) -> None:
    user_id = context.user_id
    purge_date = get_purge_date(context.now).isoformat()
    await notify_admins(
        context, NotificationType.DELETION_REQUESTED, user_id, purge_date=purge_date
    )
    await queue_email(context, user_id, EmailType.DELETION_ACKNOWLEDGED, purge_date=purge_date)
    await publish_change(context, DELETION_TOPICS, to_admins=True)


async def request_deletion(context: UserContext) -> DeletionReceipt:
    if await is_last_admin(context):
        raise ConflictError("last_admin")
    user = await context.db.get_one(User, context.user_id, with_for_update={"key_share": True})
    if user.deletion_requested_at:
        raise UnauthorizedError("session_invalid")
    user.deletion_requested_at = context.now
    # Both apply, because an account keeps the data of its earlier role.
    await close_customer_activity(context)
    await close_provider_activity(context)
    await delete_push_tokens(context, user.id)
    await close_user_sockets(context, user.id)
    await announce_deletion(context)
    return DeletionReceipt(purge_date=get_purge_date(context.now))


async def list_deletion_requests(context: UserContext, query: PageQuery) -> Page[DeletionRequest]:
    statement = select(
        User.id.label("user_id"),
        User.email,
        User.role,
        User.deletion_requested_at.label("requested_at"),
    ).where(IS_AWAITING_PURGE)
    rows, next_cursor = await fetch_page(
        context.db, statement, query, [User.deletion_requested_at, User.id]
    )
    items = [
        DeletionRequest.model_validate(
            row._asdict() | {"purge_date": get_purge_date(row.requested_at)}
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def purge_user_early(context: UserContext, user_id: UUID) -> None:
    """Purging a purged account succeeds, so that a retry is safe."""
    user = await context.db.get(User, user_id, with_for_update={"key_share": True})
    if user is None or user.deletion_requested_at is None:
        raise NotFoundError("not_found")
    if await context.db.scalar(select_has_active_booking(user_id)):
        raise ConflictError("purge_has_active_booking")
    await purge_user(context, user)
