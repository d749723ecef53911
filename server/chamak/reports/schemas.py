from datetime import datetime
from uuid import UUID

from pydantic import Field

from chamak.core.fields import LongText, OptionalLongText, OptionalMediumText, ShortText
from chamak.core.schemas import ApiModel

MAX_PHOTOS_PER_STAGE = 10


class ChecklistAnswer(ApiModel):
    item: ShortText
    ok: bool


class ReportCreate(ApiModel):
    checklist: list[ChecklistAnswer] = Field(max_length=40)
    before_photos: list[UUID] = Field(max_length=MAX_PHOTOS_PER_STAGE)
    after_photos: list[UUID] = Field(max_length=MAX_PHOTOS_PER_STAGE)
    notes: LongText
    issues: OptionalLongText = None


class ReportResponse(ApiModel):
    checklist: list[ChecklistAnswer]
    before_photos: list[UUID]
    after_photos: list[UUID]
    notes: str
    issues: str | None
    submitted_at: datetime


class RatingCreate(ApiModel):
    stars: int = Field(ge=1, le=5)
    comment: OptionalMediumText = None


class RatingResponse(ApiModel):
    stars: int
    comment: str | None
