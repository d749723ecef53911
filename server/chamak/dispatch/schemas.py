import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from chamak.bookings.schemas import BookingDetail, BookingEventResponse, BookingSummary
from chamak.core.fields import MediumText, OptionalShortText
from chamak.core.pagination import PageQuery
from chamak.core.schemas import ApiModel

MAX_BATCH_SIZE = 50

BookingIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_BATCH_SIZE)]


class Escalation(StrEnum):
    """Why a booking needs attention, the most urgent reason first."""

    INCIDENT = "incident"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    CUSTOMER_DELETED = "customer_deleted"
    NOT_STARTED = "not_started"
    NOT_FINISHED = "not_finished"
    UNASSIGNED = "unassigned"
    STARTED_EARLY = "started_early"
    LOW_RATING = "low_rating"


class QueueQuery(PageQuery):
    view: Literal["to_assign", "attention", "today", "all"] = "to_assign"
    search: OptionalShortText = None


class QueueCounts(ApiModel):
    to_assign: int
    attention: int
    today: int


class QueueItem(BookingSummary):
    customer_name: str | None
    has_coverage: bool
    escalations: list[Escalation]


class HistoryEvent(BookingEventResponse):
    """A name is null once its account is deleted."""

    id: int
    actor_name: str | None
    provider_name: str | None


class AdminBookingDetail(BookingDetail):
    customer_org_name: str | None
    provider_contact_name: str | None
    provider_opened_at: dt.datetime | None
    has_coverage: bool
    escalations: list[Escalation]
    history: list[HistoryEvent]


class CandidateQuery(ApiModel):
    booking_ids: BookingIds


class ProviderCandidate(ApiModel):
    """An eligible provider. Each count refers to the bookings that are being assigned."""

    user_id: UUID
    business_name: str
    experience_years: int
    average_rating: float | None
    covered_booking_count: int
    slot_job_count: int
    site_visit_count: int
    has_declined: bool


class AssignRequest(ApiModel):
    """`expectedProviderId` is the provider that the caller saw, or null for none.

    When it is present and the booking has another provider by now, the call returns 409.
    """

    provider_id: UUID
    expected_provider_id: UUID | None = None


class BatchAssignRequest(ApiModel):
    """Without `providerId`, each booking goes to its first-ranked provider."""

    booking_ids: BookingIds
    provider_id: UUID | None = None


class AssignmentResult(ApiModel):
    """Has `providerName` after a success, and `refusal`, a message for the user, otherwise."""

    booking_id: UUID
    provider_name: str | None = None
    refusal: str | None = None


class BatchAssignResponse(ApiModel):
    results: list[AssignmentResult]


class ResolveRequest(ApiModel):
    """`escalations` are the ones that the caller saw. The default is all that are open."""

    note: MediumText
    escalations: list[Escalation] = Field(default=list(Escalation), max_length=len(Escalation))
