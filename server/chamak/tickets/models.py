from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from chamak.core.database import Base
from chamak.core.idempotency import ClientCreated


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class TicketSender(StrEnum):
    USER = "user"
    SUPPORT = "support"
    ASSISTANT = "assistant"


class Ticket(ClientCreated, Base):
    __tablename__ = "tickets"
    __table_args__ = (
        Index(None, "user_id", "last_message_at", "id"),
        Index(None, "status", "status_changed_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"), index=True)
    subject: Mapped[str]
    status: Mapped[TicketStatus]
    # For an open ticket, the time of its oldest unanswered message.
    status_changed_at: Mapped[datetime]
    last_message_at: Mapped[datetime]
    last_message_preview: Mapped[str]
    is_unread_by_user: Mapped[bool] = mapped_column(default=False)
    is_unread_by_support: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class TicketMessage(ClientCreated, Base):
    __tablename__ = "ticket_messages"
    __table_args__ = (Index(None, "ticket_id", "number"),)

    number: Mapped[int] = mapped_column(BigInteger, Identity())
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id", ondelete="CASCADE"))
    # NULL for an answer that was copied from the assistant chat.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    sender: Mapped[TicketSender]
    body: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    created_at: Mapped[datetime]
