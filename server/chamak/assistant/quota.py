"""The daily limit.

A question reserves an answer before the engine runs, and a failure frees it.
"""

from datetime import datetime, time, timedelta
from uuid import uuid4

from sqlalchemy import delete, func, select

from chamak.assistant.models import ChatMessage, ChatRole
from chamak.assistant.schemas import QuestionCreate
from chamak.context import UserContext
from chamak.core.clock import INDIA_TIMEZONE
from chamak.core.errors import ConflictError, RateLimitError
from chamak.core.idempotency import compute_request_digest, find_retried_id

DAILY_LIMIT = 30
# A reservation this old belongs to a process that died before it could answer.
RESERVATION_LIFETIME = timedelta(minutes=1)
# Keeps these advisory locks apart from others on the same UUID.
LOCK_SEED = 1


async def count_remaining_questions(context: UserContext) -> int:
    day_start = datetime.combine(context.today, time.min, INDIA_TIMEZONE)
    statement = select(func.count()).where(
        ChatMessage.user_id == context.user_id,
        ChatMessage.role == ChatRole.USER,
        ChatMessage.created_at >= day_start,
        ChatMessage.created_at < day_start + timedelta(days=1),
    )
    return DAILY_LIMIT - (await context.db.execute(statement)).scalar_one()


async def reserve_question(context: UserContext, body: QuestionCreate) -> ChatMessage:
    """Return a new pending question, or the answered one that `body` retries.

    Holds a lock on the user's chat until commit, so concurrent requests count one by one.
    """
    lock_key = func.uuid_hash_extended(context.user_id, LOCK_SEED)
    await context.db.execute(select(func.pg_advisory_xact_lock(lock_key)))
    await context.db.execute(
        delete(ChatMessage).where(
            ChatMessage.user_id == context.user_id,
            ChatMessage.is_pending,
            ChatMessage.created_at.between(
                context.now - timedelta(days=1), context.now - RESERVATION_LIFETIME
            ),
        )
    )
    if retried_id := await find_retried_id(context.db, ChatMessage, context.user_id, body):
        retried = await context.db.get(ChatMessage, retried_id)
        if retried is None or retried.is_pending:
            raise ConflictError("assistant_still_answering")
        return retried
    if await count_remaining_questions(context) <= 0:
        raise RateLimitError("assistant_limit_reached", limit=DAILY_LIMIT)
    question = ChatMessage(
        id=body.id or uuid4(),
        request_digest=compute_request_digest(context.user_id, body),
        user_id=context.user_id,
        role=ChatRole.USER,
        body=body.text,
        is_pending=True,
        created_at=context.now,
    )
    context.db.add(question)
    await context.db.flush()
    return question
