from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from chamak.core.database import Base, PrimaryKey, build_trigram_index
from chamak.core.messages import Language


class Role(StrEnum):
    CUSTOMER = "customer"
    PROVIDER = "provider"
    ADMIN = "admin"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            "ix_users_current_providers",
            "id",
            postgresql_where=text("role = 'provider' AND deletion_requested_at IS NULL"),
        ),
        build_trigram_index("name", "org_name", "phone", name="ix_users_search"),
        Index("ix_users_admins", "id", postgresql_where=text("role = 'admin'")),
        Index(
            "ix_users_awaiting_purge",
            "deletion_requested_at",
            "id",
            postgresql_where=text("deletion_requested_at IS NOT NULL AND purged_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    # NULL for an admin who was granted the role and has not signed in yet, and after a purge.
    google_sub: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role] = mapped_column(default=Role.CUSTOMER)
    name: Mapped[str] = mapped_column(default="")
    # NULL until onboarding is complete.
    phone: Mapped[str | None]
    org_name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.EN)
    reminders_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None]
    purged_at: Mapped[datetime | None]


IS_AWAITING_PURGE = User.deletion_requested_at.is_not(None) & User.purged_at.is_(None)
