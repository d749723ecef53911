from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from chamak.core.database import Base
from chamak.core.idempotency import ClientCreated


class ChatRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class ChatMessage(ClientCreated, Base):
    """A question or its answer. The two share `created_at`, so they stay adjacent."""

    __tablename__ = "chat_messages"
    __table_args__ = (Index(None, "user_id", "created_at", "number"),)

    number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    role: Mapped[ChatRole]
    body: Mapped[str]
    # True for a question that reserves one of the day's answers while the engine runs.
    is_pending: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    # Set on an answer only.
    question_id: Mapped[UUID | None] = mapped_column(unique=True)
    source: Mapped[str | None]
