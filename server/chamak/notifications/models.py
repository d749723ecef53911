from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from chamak.accounts.models import Role
from chamak.core.database import Base


class NotificationType(StrEnum):
    """The placeholders of a type's message in messages.toml are its required params."""

    # The subject is a booking.
    BOOKING_REQUESTED = "booking_requested"
    BOOKING_ASSIGNED = "booking_assigned"
    BOOKING_DECLINED = "booking_declined"
    BOOKING_UNASSIGNED = "booking_unassigned"
    BOOKING_STARTED = "booking_started"
    BOOKING_INCIDENT = "booking_incident"
    BOOKING_START_REVERTED = "booking_start_reverted"
    BOOKING_COMPLETED = "booking_completed"
    BOOKING_RESCHEDULED = "booking_rescheduled"
    BOOKING_CANCELLED = "booking_cancelled"
    BOOKING_RATED = "booking_rated"
    PAYMENT_RECORDED = "payment_recorded"
    # The subject is a ticket.
    TICKET_CREATED = "ticket_created"
    TICKET_REPLY = "ticket_reply"
    # The subject is a user.
    APPLICATION_SUBMITTED = "application_submitted"
    APPLICATION_APPROVED = "application_approved"
    APPLICATION_REJECTED = "application_rejected"
    DELETION_REQUESTED = "deletion_requested"
    # The subject is a site, or None for several sites.
    REMINDER = "reminder"
    # No subject.
    BATCH_REQUESTED = "batch_requested"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "role", "created_at", "id"),
        Index(
            "ix_notifications_unread", "user_id", "role", postgresql_where=text("read_at IS NULL")
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The recipient's role at the time. The inbox lists only those of the current role.
    role: Mapped[Role]
    type: Mapped[NotificationType]
    subject_id: Mapped[UUID | None]
    # The user whose text is in `params`. Purging that account deletes the notification.
    subject_owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    params: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class PushToken(Base):
    """Identifies one installation of the app, which belongs to the account signed in there."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    updated_at: Mapped[datetime]
