from datetime import date
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from chamak.catalogue.models import ServiceKind
from chamak.core.fields import (
    MediumText,
    OptionalGstin,
    OptionalMediumText,
    OptionalPhone,
    OptionalShortText,
    Pincode,
    ShortText,
)
from chamak.core.pagination import PageQuery
from chamak.core.schemas import ApiModel, CreateRequest
from chamak.core.states import State
from chamak.sites.capacity import Capacity, CapacityInput
from chamak.sites.models import RoofType, SiteType

DEFAULT_CLEANING_INTERVAL_DAYS = 90

PanelCount = Annotated[int, Field(ge=1, le=50_000)]
CleaningIntervalDays = Annotated[int, Field(ge=8, le=365)]


class OptionalSiteFields(ApiModel):
    """The fields that a null value clears."""

    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    contact_name: OptionalShortText = None
    contact_phone: OptionalPhone = None
    access_notes: OptionalMediumText = None
    billing_name: OptionalShortText = None
    gstin: OptionalGstin = None


class SiteCreate(OptionalSiteFields, CreateRequest):
    name: ShortText
    type: SiteType
    capacity_kw: CapacityInput
    panel_count: PanelCount
    roof_type: RoofType
    address: MediumText
    pincode: Pincode
    state: State | None = Field(default=None, description="Defaults from the pincode.")
    cleaning_interval_days: CleaningIntervalDays = DEFAULT_CLEANING_INTERVAL_DAYS


class SiteUpdate(OptionalSiteFields):
    name: ShortText | None = None
    type: SiteType | None = None
    capacity_kw: CapacityInput | None = None
    panel_count: PanelCount | None = None
    roof_type: RoofType | None = None
    address: MediumText | None = None
    pincode: Pincode | None = None
    state: State | None = None
    cleaning_interval_days: CleaningIntervalDays | None = None


class SiteResponse(ApiModel):
    id: UUID
    name: str
    type: SiteType
    capacity_kw: Capacity
    panel_count: int
    roof_type: RoofType
    address: str
    pincode: str
    state: State
    lat: float | None
    lng: float | None
    contact_name: str | None
    contact_phone: str | None
    access_notes: str | None
    billing_name: str | None
    gstin: str | None
    cleaning_interval_days: int
    last_serviced_at: date | None


class SiteOverview(SiteResponse):
    """`nextDueDate` is the earliest due date that no active booking covers."""

    next_due_date: date | None
    next_due_kind: ServiceKind | None
    next_visit_date: date | None
    has_issues: bool


class SiteFilter(StrEnum):
    DUE = "due"
    OVERDUE = "overdue"
    BOOKED = "booked"
    ISSUES = "issues"


class SiteQuery(PageQuery):
    search: OptionalShortText = None
    sort: Literal["name", "due"] = "name"
    filter: SiteFilter | None = None


class PincodeResponse(ApiModel):
    state: State | None
