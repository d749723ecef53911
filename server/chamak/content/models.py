from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from chamak.core.database import Base, build_trigram_index
from chamak.core.idempotency import ClientCreated

SEARCH_TEXT = (
    "title || ' ' || coalesce(title_hi, '')"
    " || ' ' || coalesce(body, '') || ' ' || coalesce(body_hi, '')"
)


class ContentType(StrEnum):
    REEL = "reel"
    TIP = "tip"
    UPDATE = "update"


class Content(ClientCreated, Base):
    """A reel or an article. `body` is plain text with `# ` headings and `- ` or `1. ` lists."""

    __tablename__ = "content"
    __table_args__ = (
        Index(None, "published_at", "id"),
        Index(None, "type", "published_at", "id"),
        Index(None, "created_at", "id"),
        build_trigram_index("search_text"),
    )

    type: Mapped[ContentType]
    title: Mapped[str]
    title_hi: Mapped[str | None]
    body: Mapped[str | None]
    body_hi: Mapped[str | None]
    thumbnail_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"), index=True)
    # A reel has exactly one of video_id and video_url.
    video_id: Mapped[UUID | None] = mapped_column(ForeignKey("uploads.id"), index=True)
    video_url: Mapped[str | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # NULL for a draft.
    published_at: Mapped[datetime | None]
    search_text: Mapped[str] = mapped_column(Computed(SEARCH_TEXT, persisted=True), deferred=True)


IS_PUBLISHED = Content.published_at.is_not(None)
