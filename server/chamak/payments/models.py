from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from chamak.core.database import Base


class PaymentMethod(StrEnum):
    CASH = "cash"
    UPI = "upi"
    BANK_TRANSFER = "bank_transfer"


class Payment(Base):
    """Created unpaid when a booking completes. A payment always covers the whole total."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(
            "ix_payments_unpaid", "due_since", "booking_id", postgresql_where=text("method IS NULL")
        ),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    due_since: Mapped[date]

    # NULL while unpaid.
    method: Mapped[PaymentMethod | None]
    paid_on: Mapped[date | None]
    transaction_reference: Mapped[str | None]
    recorded_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
