from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from chamak.core.database import Base
from chamak.core.states import State


class Invoice(Base):
    """The parties of a completed booking's invoice. The booking holds the frozen amounts.

    Once numbered, a row changes only when the account purge blanks its recipient.
    """

    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("financial_year", "sequence_number"),
        Index(None, "issued_on"),
        Index("ix_invoices_pending", "created_at", postgresql_where=text("issued_on IS NULL")),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    created_at: Mapped[datetime]
    recipient_name: Mapped[str | None]
    recipient_address: Mapped[str | None]
    recipient_gstin: Mapped[str | None]

    # NULL while the invoice is pending, that is until the operator has entered its details.
    issued_on: Mapped[date | None]
    # The calendar year in which the financial year starts.
    financial_year: Mapped[int | None]
    sequence_number: Mapped[int | None]
    supplier_name: Mapped[str | None]
    supplier_address: Mapped[str | None]
    supplier_state: Mapped[State | None]
    supplier_gstin: Mapped[str | None]
    signatory: Mapped[str | None]

    @property
    def number(self) -> str | None:
        if self.financial_year is None:
            return None
        years = f"{self.financial_year % 100:02}-{(self.financial_year + 1) % 100:02}"
        return f"CH/{years}/{self.sequence_number:06}"


class InvoiceCounter(Base):
    """A row, unlike a sequence, rolls back with its transaction, so numbers have no gap."""

    __tablename__ = "invoice_counters"

    financial_year: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_sequence_number: Mapped[int]
