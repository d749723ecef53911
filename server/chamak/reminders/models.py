from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from chamak.catalogue.models import ServiceKind
from chamak.core.database import Base, PrimaryKey


class Reminder(Base):
    """The next due date of one kind of service at one site."""

    __tablename__ = "reminders"
    __table_args__ = (
        UniqueConstraint("site_id", "service_kind"),
        Index(None, "owner_id", "due_date", "id"),
        Index(
            "ix_reminders_advance_unsent",
            "due_date",
            postgresql_where=text("advance_sent_for IS DISTINCT FROM due_date"),
        ),
        Index(
            "ix_reminders_due_unsent",
            "due_date",
            postgresql_where=text("due_sent_for IS DISTINCT FROM due_date"),
        ),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    service_kind: Mapped[ServiceKind]
    serviced_on: Mapped[date]
    due_date: Mapped[date]
    # The delivery record of each push: the due date that it announced. A new due date makes both
    # pushes pending again.
    advance_sent_for: Mapped[date | None]
    due_sent_for: Mapped[date | None]
