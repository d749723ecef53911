from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from chamak.core.database import Base


class EmailType(StrEnum):
    """The placeholders of the message `email_<type>` in messages.toml are its required params."""

    BOOKING_CONFIRMED = "booking_confirmed"
    BATCH_CONFIRMED = "batch_confirmed"
    BOOKING_ASSIGNED = "booking_assigned"
    BOOKING_RESCHEDULED = "booking_rescheduled"
    BOOKING_CANCELLED = "booking_cancelled"
    BOOKING_COMPLETED = "booking_completed"
    INVOICE_ISSUED = "invoice_issued"
    INVOICE_COPY = "invoice_copy"
    TICKET_REPLY = "ticket_reply"
    APPLICATION_APPROVED = "application_approved"
    APPLICATION_REJECTED = "application_rejected"
    DELETION_ACKNOWLEDGED = "deletion_acknowledged"


class QueuedEmail(Base):
    """Deleted once sent. The address, language and attachment are resolved at send time."""

    __tablename__ = "queued_emails"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # NULL for an email to the operator's accounts address.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[EmailType]
    # What the type's attachment renderer receives, such as a booking id.
    subject_id: Mapped[UUID | None]
    params: Mapped[dict[str, Any]] = mapped_column(JSONB)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
