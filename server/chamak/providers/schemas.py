from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from chamak.core.fields import OptionalMediumText, Pincode, ShortText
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


class ReviewRequest(ApiModel):
    note: OptionalMediumText = None
