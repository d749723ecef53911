from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from chamak.core.database import Base, build_trigram_index


class ProviderStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


AWAITS_REVIEW_CONDITION = text(
    "(status = 'pending' OR pending_business_name IS NOT NULL"
    " OR pending_id_document_id IS NOT NULL)"
)


class ProviderProfile(Base):
    __tablename__ = "provider_profiles"
    __table_args__ = (
        Index(None, "pincodes", postgresql_using="gin"),
        build_trigram_index("business_name"),
        Index(None, "status", "business_name", "user_id"),
        Index(None, "submitted_at", "user_id", postgresql_where=AWAITS_REVIEW_CONDITION),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    business_name: Mapped[str]
    pincodes: Mapped[list[str]]
    experience_years: Mapped[int]
    id_document_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"))
    status: Mapped[ProviderStatus]
    review_note: Mapped[str | None]
    submitted_at: Mapped[datetime]

    # A verified provider's changes, which take effect after review.
    pending_business_name: Mapped[str | None]
    pending_id_document_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"))

    # Running totals, so that no list aggregates the bookings table.
    completed_job_count: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    rating_sum: Mapped[int] = mapped_column(default=0)

    @property
    def average_rating(self) -> float | None:
        return round(self.rating_sum / self.rating_count, 1) if self.rating_count else None

    @property
    def has_pending_changes(self) -> bool:
        return bool(self.pending_business_name or self.pending_id_document_id)

    @property
    def document_ids(self) -> set[UUID]:
        return set(filter(None, [self.id_document_id, self.pending_id_document_id]))
