from typing import Annotated, Any, Literal
from uuid import UUID

from fastapi import APIRouter, Header, Query, Response

from chamak.content import editing, feed, media
from chamak.content.schemas import (
    AdminContentQuery,
    AdminContentResponse,
    ContentCreate,
    ContentFields,
    ContentResponse,
    FeedQuery,
    MediaPreviewResponse,
)
from chamak.context import AsAdmin, AsAnyone, AsUser
from chamak.core.pagination import Page
from chamak.uploads.streaming import stream_upload

router = APIRouter(tags=["content"])

BINARY_SCHEMA = {"schema": {"type": "string", "format": "binary"}}
MEDIA_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"image/jpeg": BINARY_SCHEMA, "video/mp4": BINARY_SCHEMA}},
    206: {"content": {"image/jpeg": BINARY_SCHEMA, "video/mp4": BINARY_SCHEMA}},
    416: {"description": "The range starts after the end of the file."},
}


@router.get("/content")
async def list_content(
    context: AsUser, query: Annotated[FeedQuery, Query()]
) -> Page[ContentResponse]:
    return await feed.list_published_content(context, query)


@router.get("/content/{content_id}")
async def get_content(context: AsUser, content_id: UUID) -> ContentResponse:
    return await feed.get_published_content(context, content_id)


@router.get("/content-media/{upload_id}", responses=MEDIA_RESPONSES)
async def download_content_media(
    context: AsAnyone,
    upload_id: UUID,
    *,
    size: Literal["full", "thumbnail"] = "full",
    expires: int = 0,
    signature: Annotated[str, Query(max_length=64)] = "",
    range_header: Annotated[str, Header(alias="Range")] = "",
) -> Response:
    is_preview = media.is_valid_preview(context, upload_id, expires, signature)
    upload = await media.get_media_upload(context, upload_id, allow_draft=is_preview)
    await context.release_connection()
    storage = context.runtime.storage
    if size == "thumbnail" and not upload.is_video:
        response = Response(
            await storage.read_file(upload.thumbnail_key), media_type=upload.content_type
        )
    else:
        response = await stream_upload(storage, upload, range_header)
    response.headers["Cache-Control"] = "no-store" if is_preview else "public, max-age=3600"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


@router.get("/admin/content-media/{upload_id}/preview")
async def get_media_preview(context: AsAdmin, upload_id: UUID) -> MediaPreviewResponse:
    upload = await media.get_media_upload(context, upload_id, allow_draft=True)
    return MediaPreviewResponse(url=media.build_preview_path(context, upload.id))


@router.get("/admin/content")
async def list_admin_content(
    context: AsAdmin, query: Annotated[AdminContentQuery, Query()]
) -> Page[AdminContentResponse]:
    return await editing.list_content(context, query)


@router.post("/admin/content", status_code=201)
async def create_content(context: AsAdmin, body: ContentCreate) -> AdminContentResponse:
    return AdminContentResponse.model_validate(await editing.create_content(context, body))


@router.get("/admin/content/{content_id}")
async def get_admin_content(context: AsAdmin, content_id: UUID) -> AdminContentResponse:
    return AdminContentResponse.model_validate(await editing.get_content(context, content_id))


@router.put("/admin/content/{content_id}")
async def update_content(
    context: AsAdmin, content_id: UUID, body: ContentFields
) -> AdminContentResponse:
    content = await editing.update_content(context, content_id, body)
    return AdminContentResponse.model_validate(content)


@router.delete("/admin/content/{content_id}", status_code=204)
async def delete_content(context: AsAdmin, content_id: UUID) -> None:
    await editing.delete_content(context, content_id)
