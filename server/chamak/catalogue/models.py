from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped

from chamak.core.database import Base
from chamak.core.idempotency import ClientCreated


class ServiceKind(StrEnum):
    CLEANING = "cleaning"
    INSPECTION = "inspection"
    PREVENTIVE = "preventive"


class ServiceTerms:
    """The columns that a booking copies from its service when it is confirmed."""

    base_price: Mapped[int]
    per_kw_price: Mapped[int]
    sac: Mapped[str]
    inclusions: Mapped[list[str]]
    inclusions_hi: Mapped[list[str] | None]
    scope: Mapped[str]
    scope_hi: Mapped[str | None]
    checklist: Mapped[list[str]]
    checklist_hi: Mapped[list[str] | None]


class Service(ClientCreated, ServiceTerms, Base):
    __tablename__ = "services"

    name: Mapped[str]
    name_hi: Mapped[str | None]
    kind: Mapped[ServiceKind]
    active: Mapped[bool]
    created_at: Mapped[datetime]
