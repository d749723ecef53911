"""Tells open apps what to refetch. PostgreSQL delivers a NOTIFY only if its transaction commits."""

from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select

from chamak.context import Context

CHANNEL = "changes"
# A NOTIFY payload holds at most 8,000 bytes.
MAX_USER_IDS_PER_CHANGE = 150

# The first element of the app's query keys; see src/lib/queryCache.ts.
Topic = Literal[
    "assistant",
    "bookings",
    "business",
    "content",
    "deletions",
    "home",
    "notifications",
    "providers",
    "reminders",
    "services",
    "sites",
    "tickets",
]

BOOKING_TOPICS: tuple[Topic, ...] = ("bookings", "home", "providers", "reminders", "sites")

NOTIFY_CHANGE = select(func.pg_notify(CHANNEL, bindparam("change")))


class Change(BaseModel):
    """The NOTIFY payload."""

    topics: Sequence[Topic] = ()
    user_ids: Sequence[UUID] = ()
    to_admins: bool = False
    to_everyone: bool = False
    closes_sockets: bool = False


async def send_change(context: Context, change: Change) -> None:
    await context.db.execute(NOTIFY_CHANGE, {"change": change.model_dump_json()})


async def publish_change(
    context: Context,
    topics: Sequence[Topic],
    *,
    user_ids: Sequence[UUID] = (),
    to_admins: bool = False,
) -> None:
    for start in range(0, max(len(user_ids), 1), MAX_USER_IDS_PER_CHANGE):
        batch = user_ids[start : start + MAX_USER_IDS_PER_CHANGE]
        await send_change(context, Change(topics=topics, user_ids=batch, to_admins=to_admins))


async def broadcast_change(context: Context, topics: Sequence[Topic]) -> None:
    """Publish a change that every signed-in user can see, such as a price or an article."""
    await send_change(context, Change(topics=topics, to_everyone=True))


async def close_user_sockets(context: Context, user_id: UUID) -> None:
    """Disconnect the user's apps in every process, so that each must authenticate again."""
    await send_change(context, Change(user_ids=[user_id], closes_sockets=True))
