from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, StringConstraints, ValidationError
from pydantic_core import PydanticCustomError

from chamak.content.models import ContentType
from chamak.core.fields import (
    BlankAsNone,
    OptionalLongText,
    OptionalShortText,
    ShortText,
    StorableText,
    limit_text,
)
from chamak.core.pagination import PageQuery
from chamak.core.schemas import ApiModel, CreateRequest


def parse_https_url(text: str) -> str:
    """Return `text` normalised, with quotes, spaces and angle brackets percent-encoded."""
    try:
        url = HttpUrl(text)
    except ValidationError:
        raise PydanticCustomError("video_url_invalid", "videoUrl is not a URL") from None
    if url.scheme != "https" or url.username or url.password:
        raise PydanticCustomError("video_url_invalid", "videoUrl must be https without userinfo")
    return str(url)


HttpsUrl = Annotated[str, limit_text(2000), StorableText, AfterValidator(parse_https_url)]
SearchText = Annotated[str, StringConstraints(max_length=100), StorableText]


class FeedQuery(PageQuery):
    type: list[ContentType] = Field(default=[], max_length=len(ContentType))
    search: SearchText = ""


class AdminContentQuery(PageQuery):
    status: Literal["draft", "published"] | None = None
    search: SearchText = ""


class ContentFields(ApiModel):
    type: ContentType
    title: ShortText
    title_hi: OptionalShortText = None
    body: OptionalLongText = None
    body_hi: OptionalLongText = None
    thumbnail_id: UUID | None = None
    video_id: UUID | None = None
    video_url: Annotated[HttpsUrl | None, BlankAsNone] = None
    is_published: bool = False


class ContentCreate(ContentFields, CreateRequest):
    pass


class ContentResponse(ApiModel):
    """Published content in the request's language. A URL that starts with `/` is on this API."""

    id: UUID
    type: ContentType
    title: str
    body: str | None
    media_url: str | None
    thumb_url: str | None
    published_at: datetime


class AdminContentResponse(ApiModel):
    id: UUID
    type: ContentType
    title: str
    title_hi: str | None
    body: str | None
    body_hi: str | None
    thumbnail_id: UUID | None
    video_id: UUID | None
    video_url: str | None
    updated_at: datetime
    published_at: datetime | None


class MediaPreviewResponse(ApiModel):
    url: str
