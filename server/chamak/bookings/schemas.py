import datetime as dt
from typing import Literal
from uuid import UUID

from chamak.accounts.models import Role
from chamak.bookings.models import BookingEventType, BookingStatus, Slot
from chamak.catalogue.models import ServiceKind
from chamak.core.fields import MediumText
from chamak.core.pagination import PageQuery
from chamak.core.schemas import ApiModel, CreateRequest
from chamak.reports.schemas import RatingResponse, ReportResponse
from chamak.sites.capacity import Capacity


class BookingSchedule(ApiModel):
    date: dt.date
    slot: Slot


class BookingCreate(BookingSchedule, CreateRequest):
    site_id: UUID
    service_id: UUID
    scope_accepted: bool
    expected_total: int


class ReasonRequest(ApiModel):
    reason: MediumText


class BookingQuery(PageQuery):
    period: Literal["upcoming", "past"] | None = None
    status: BookingStatus | None = None
    site_id: UUID | None = None


class BookableDate(ApiModel):
    date: dt.date
    change_deadline: dt.date | None


class BookingSummary(ApiModel):
    id: UUID
    reference: str
    site_id: UUID
    site_name: str
    service_id: UUID
    service_name: str
    service_kind: ServiceKind
    capacity_kw: Capacity
    date: dt.date
    slot: Slot
    status: BookingStatus
    subtotal: int
    gst: int
    total: int
    can_cancel: bool
    pincode: str
    provider_id: UUID | None
    provider_name: str | None
    provider_verified: bool


class SiteAccess(ApiModel):
    """How to reach a site. A provider receives it only while the job is active."""

    address: str
    lat: float | None
    lng: float | None
    contact_name: str | None
    contact_phone: str | None
    access_notes: str | None


class BookingListItem(BookingSummary):
    """`siteAccess` is present in a provider's list only."""

    site_access: SiteAccess | None = None


class BookingEventResponse(ApiModel):
    type: BookingEventType
    actor_role: Role
    reason: str | None
    created_at: dt.datetime


class BookingDetail(BookingSummary):
    customer_id: UUID
    customer_name: str | None
    customer_phone: str | None
    provider_phone: str | None
    site_access: SiteAccess | None
    site_deleted: bool
    panel_count: int
    base_price: int
    per_kw_price: int
    billed_kw: int
    inclusions: list[str]
    scope: str
    scope_accepted: bool
    checklist_items: list[str]
    change_deadline: dt.date | None
    cancel_reason: str | None
    created_at: dt.datetime
    events: list[BookingEventResponse]
    report: ReportResponse | None
    rating: RatingResponse | None
