"""The admin's operations on content."""

from uuid import UUID, uuid4

from sqlalchemy import select

from chamak.content.feed import build_search_conditions
from chamak.content.models import IS_PUBLISHED, Content, ContentType
from chamak.content.schemas import (
    AdminContentQuery,
    AdminContentResponse,
    ContentCreate,
    ContentFields,
)
from chamak.context import UserContext
from chamak.core.errors import InvalidInputError, NotFoundError
from chamak.core.idempotency import compute_request_digest, find_retried_id
from chamak.core.pagination import Page, fetch_page
from chamak.live.events import broadcast_change, publish_change
from chamak.uploads.models import Upload, UploadPurpose
from chamak.uploads.service import attach_uploads, detach_uploads


async def list_content(
    context: UserContext, query: AdminContentQuery
) -> Page[AdminContentResponse]:
    statement = select(Content).where(*build_search_conditions(query.search))
    if query.status:
        statement = statement.where(IS_PUBLISHED if query.status == "published" else ~IS_PUBLISHED)
    rows, next_cursor = await fetch_page(
        context.db, statement, query, [Content.created_at, Content.id], descending=True
    )
    items = [AdminContentResponse.model_validate(row.Content) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_content(context: UserContext, content_id: UUID, *, lock: bool = False) -> Content:
    content = await context.db.get(Content, content_id, with_for_update=lock)
    if content is None:
        raise NotFoundError("content_not_found")
    return content


def check_fields_match_type(fields: ContentFields) -> None:
    video_count = sum(video is not None for video in (fields.video_id, fields.video_url))
    if fields.type is ContentType.REEL:
        if video_count != 1:
            raise InvalidInputError("reel_video_required", field="videoUrl")
    elif video_count:
        raise InvalidInputError("article_has_video", field="type")
    elif fields.body is None:
        raise InvalidInputError("missing", field="body")


async def replace_upload(
    context: UserContext, old_id: UUID | None, new_id: UUID | None, *, is_video: bool
) -> None:
    if new_id == old_id:
        return
    if new_id:
        field = "videoId" if is_video else "thumbnailId"
        upload = await context.db.get(Upload, new_id)
        if upload is None or upload.is_video != is_video:
            raise InvalidInputError("content_media_invalid", field=field)
        await attach_uploads(context, [new_id], UploadPurpose.CONTENT_MEDIA, field=field)
    if old_id:
        await detach_uploads(context, [old_id])


async def publish_content_change(context: UserContext, *, affects_readers: bool) -> None:
    if affects_readers:
        await broadcast_change(context, ["content", "home"])
    else:
        await publish_change(context, ["content"], to_admins=True)


async def apply_fields(context: UserContext, content: Content, fields: ContentFields) -> None:
    check_fields_match_type(fields)
    was_published = content.published_at is not None
    await replace_upload(context, content.thumbnail_id, fields.thumbnail_id, is_video=False)
    await replace_upload(context, content.video_id, fields.video_id, is_video=True)
    for name in ContentFields.model_fields.keys() - {"is_published"}:
        setattr(content, name, getattr(fields, name))
    content.updated_at = context.now
    content.published_at = (content.published_at or context.now) if fields.is_published else None
    await publish_content_change(context, affects_readers=was_published or fields.is_published)


async def create_content(context: UserContext, body: ContentCreate) -> Content:
    if retried_id := await find_retried_id(context.db, Content, context.user_id, body):
        return await get_content(context, retried_id)
    content = Content(
        id=body.id or uuid4(),
        request_digest=compute_request_digest(context.user_id, body),
        created_at=context.now,
    )
    await apply_fields(context, content, body)
    context.db.add(content)
    return content


async def update_content(context: UserContext, content_id: UUID, body: ContentFields) -> Content:
    content = await get_content(context, content_id, lock=True)
    await apply_fields(context, content, body)
    return content


async def delete_content(context: UserContext, content_id: UUID) -> None:
    content = await get_content(context, content_id, lock=True)
    upload_ids = [upload_id for upload_id in (content.thumbnail_id, content.video_id) if upload_id]
    await detach_uploads(context, upload_ids)
    await context.db.delete(content)
    await publish_content_change(context, affects_readers=content.published_at is not None)
