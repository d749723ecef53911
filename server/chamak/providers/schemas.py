from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from chamak.core.fields import OptionalMediumText, OptionalShortText, Pincode, ShortText
from chamak.core.pagination import PageQuery
from chamak.core.schemas import ApiModel
from chamak.providers.models import ProviderStatus


def sort_unique_pincodes(pincodes: list[str]) -> list[str]:
    return sorted(set(pincodes))


class ProviderApplication(ApiModel):
    business_name: ShortText
    pincodes: Annotated[
        list[Pincode], Field(min_length=1, max_length=500), AfterValidator(sort_unique_pincodes)
    ]
    experience_years: int = Field(ge=0, le=60)
    id_document_id: UUID


class ProviderProfileResponse(ApiModel):
    user_id: UUID
    business_name: str
    pincodes: list[str]
    experience_years: int
    id_document_id: UUID
    status: ProviderStatus
    review_note: str | None
    submitted_at: datetime
    pending_business_name: str | None
    pending_id_document_id: UUID | None
    completed_job_count: int
    rating_count: int
    average_rating: float | None


class ProviderProfileLookup(ApiModel):
    """`profile` is null until the provider applies."""

    profile: ProviderProfileResponse | None


class ProviderQuery(PageQuery):
    view: Literal["review", "verified", "rejected"] | None = None
    search: OptionalShortText = None


class ProviderCounts(ApiModel):
    review: int
    verified: int
    rejected: int


class ProviderListItem(ProviderProfileResponse):
    contact_name: str
    phone: str | None
    email: str


class ProviderDetail(ProviderListItem):
    assigned_job_count: int
    started_job_count: int


class ReviewedProfile(ApiModel):
    """The part of a profile that a decision is about."""

    status: ProviderStatus
    business_name: ShortText
    id_document_id: UUID
    pending_business_name: ShortText | None
    pending_id_document_id: UUID | None


class ReviewRequest(ApiModel):
    """`expected` is what the caller saw. The call returns 409 when the profile differs by now."""

    note: OptionalMediumText = None
    expected: ReviewedProfile | None = None
