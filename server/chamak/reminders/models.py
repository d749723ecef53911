from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chamak.catalogue.models import ServiceKind
from chamak.core.database import Base, PrimaryKey


class Reminder(Base):
    """The next due date of one kind of service at one site."""

    __tablename__ = "reminders"
    __table_args__ = (
        UniqueConstraint("site_id", "service_kind"),
        Index(None, "owner_id", "due_date", "id"),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    service_kind: Mapped[ServiceKind]
    serviced_on: Mapped[date]
    due_date: Mapped[date] = mapped_column(index=True)
