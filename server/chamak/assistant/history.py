"""Reads a user's chat."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select, tuple_

from chamak.assistant.models import ChatMessage
from chamak.assistant.schemas import ChatMessageResponse
from chamak.context import UserContext
from chamak.core.errors import InvalidInputError
from chamak.core.pagination import Page, PageQuery, fetch_page

CHAT_ORDER = (ChatMessage.created_at, ChatMessage.number)


def select_chat(user_id: UUID) -> Select[ChatMessage]:
    return select(ChatMessage).where(ChatMessage.user_id == user_id, ~ChatMessage.is_pending)


async def list_recent_messages(
    context: UserContext, limit: int, last_message_id: UUID | None = None
) -> Sequence[ChatMessage]:
    """Return up to `limit` messages, oldest first, that end with `last_message_id` if given."""
    statement = select_chat(context.user_id)
    if last_message_id:
        last = await context.db.scalar(statement.where(ChatMessage.id == last_message_id))
        if last is None:
            raise InvalidInputError("not_found", field="chatMessageId")
        statement = statement.where(tuple_(*CHAT_ORDER) <= (last.created_at, last.number))
    newest_first = statement.order_by(*(column.desc() for column in CHAT_ORDER)).limit(limit)
    return (await context.db.scalars(newest_first)).all()[::-1]


async def list_chat_messages(context: UserContext, query: PageQuery) -> Page[ChatMessageResponse]:
    """Newest first."""
    rows, next_cursor = await fetch_page(
        context.db, select_chat(context.user_id), query, CHAT_ORDER, descending=True
    )
    items = [ChatMessageResponse.model_validate(row.ChatMessage) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
