from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from chamak.core.database import Base, PrimaryKey

VIDEO_CONTENT_TYPE = "video/mp4"
# Leaves out what reports, provider profiles and content reference, which an admin controls.
COUNTS_TOWARD_QUOTA = text("(unattached_since IS NOT NULL OR purpose = 'ticket_photo')")


class UploadPurpose(StrEnum):
    REPORT_PHOTO = "report_photo"
    ID_DOCUMENT = "id_document"
    TICKET_PHOTO = "ticket_photo"
    CONTENT_MEDIA = "content_media"


class Upload(Base):
    """A stored file. Its owner, its reader and the admins may read it."""

    __tablename__ = "uploads"
    __table_args__ = (
        Index(
            "ix_uploads_unattached",
            "unattached_since",
            postgresql_where=text("unattached_since IS NOT NULL"),
        ),
        Index("ix_uploads_quota", "owner_id", postgresql_where=COUNTS_TOWARD_QUOTA),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    purpose: Mapped[UploadPurpose]
    content_type: Mapped[str]
    byte_count: Mapped[int]
    created_at: Mapped[datetime]
    # NULL while a report, profile, ticket or content item references the upload.
    unattached_since: Mapped[datetime | None]

    @property
    def is_video(self) -> bool:
        return self.content_type == VIDEO_CONTENT_TYPE

    @property
    def file_key(self) -> str:
        return str(self.id)

    @property
    def thumbnail_key(self) -> str:
        return f"{self.id}-thumbnail"
