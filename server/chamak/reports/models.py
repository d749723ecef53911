from datetime import datetime
from uuid import UUID

from sqlalchemy import Boolean, CheckConstraint, ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from chamak.core.database import Base


class Report(Base):
    __tablename__ = "reports"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    # One result per item of the booking's checklist, in the same order.
    checklist_results: Mapped[list[bool]] = mapped_column(ARRAY(Boolean))
    before_photos: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    after_photos: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    notes: Mapped[str]
    issues: Mapped[str | None]
    submitted_at: Mapped[datetime]


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    stars: Mapped[int]
    comment: Mapped[str | None]
    created_at: Mapped[datetime]
    # Set when an admin resolves the escalation of a low rating.
    resolved_at: Mapped[datetime | None]
