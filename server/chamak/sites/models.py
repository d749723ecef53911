from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Numeric, false
from sqlalchemy.orm import Mapped, mapped_column

from chamak.core.database import Base
from chamak.core.idempotency import ClientCreated
from chamak.core.states import State

CAPACITY_TYPE = Numeric(8, 3)
# Pads each number to six digits, so that "School 2" sorts before "School 10".
SORT_NAME = (
    r"regexp_replace(regexp_replace(lower(name), '[0-9]+', '00000\&', 'g'),"
    r" '0*([0-9]{6,})', '\1', 'g')"
)


class SiteType(StrEnum):
    RESIDENTIAL = "residential"
    COMMERCIAL = "commercial"
    INSTITUTIONAL = "institutional"
    INDUSTRIAL = "industrial"


class RoofType(StrEnum):
    RCC = "rcc"
    METAL = "metal"
    TILE = "tile"
    GROUND = "ground"
    OTHER = "other"
    UNKNOWN = "unknown"


class Site(ClientCreated, Base):
    __tablename__ = "sites"
    __table_args__ = (Index(None, "owner_id", "sort_name", "id"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    sort_name: Mapped[str] = mapped_column(Computed(SORT_NAME, persisted=True), deferred=True)
    type: Mapped[SiteType]
    capacity_kw: Mapped[Decimal] = mapped_column(CAPACITY_TYPE)
    panel_count: Mapped[int]
    roof_type: Mapped[RoofType]
    address: Mapped[str]
    pincode: Mapped[str]
    state: Mapped[State]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    contact_name: Mapped[str | None]
    contact_phone: Mapped[str | None]
    access_notes: Mapped[str | None]
    billing_name: Mapped[str | None]
    gstin: Mapped[str | None]
    cleaning_interval_days: Mapped[int]
    last_serviced_at: Mapped[date | None]
    # Whether the report of the latest visit lists issues.
    has_issues: Mapped[bool] = mapped_column(server_default=false())
    # Identifies the spreadsheet row of an imported site, also after the site is edited.
    import_key: Mapped[bytes | None]
    created_at: Mapped[datetime]
    # A deleted site keeps its row, because past bookings reference it.
    deleted_at: Mapped[datetime | None]
