from collections.abc import Collection
from uuid import UUID, uuid4

from anyio import CapacityLimiter, to_thread
from fastapi import UploadFile
from sqlalchemy import func, select, update

from chamak.accounts.models import Role
from chamak.context import Context, UserContext
from chamak.core.errors import (
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
)
from chamak.uploads.images import normalize_image
from chamak.uploads.models import COUNTS_TOWARD_QUOTA, VIDEO_CONTENT_TYPE, Upload, UploadPurpose
from chamak.uploads.videos import is_mp4_video

MAX_IMAGE_MEGABYTES = 15
MAX_VIDEO_MEGABYTES = 50
BYTES_PER_MEGABYTE = 1024 * 1024
# Each decode occupies a core, which other requests need too.
MAX_CONCURRENT_DECODES = 2

UPLOADER_ROLES = {
    UploadPurpose.REPORT_PHOTO: {Role.PROVIDER},
    UploadPurpose.ID_DOCUMENT: {Role.PROVIDER},
    UploadPurpose.TICKET_PHOTO: set(Role),
    UploadPurpose.CONTENT_MEDIA: {Role.ADMIN},
}

decode_limiter = CapacityLimiter(MAX_CONCURRENT_DECODES)


def check_file_size(byte_count: int, max_megabytes: int) -> None:
    if byte_count > max_megabytes * BYTES_PER_MEGABYTE:
        raise PayloadTooLargeError("file_too_large", field="file", limit=max_megabytes)


async def check_upload_quota(context: UserContext) -> None:
    max_count = context.runtime.settings.max_uploads_per_user
    statement = select(func.count()).where(Upload.owner_id == context.user_id, COUNTS_TOWARD_QUOTA)
    if (await context.db.execute(statement)).scalar_one() >= max_count:
        raise PayloadTooLargeError("upload_quota_reached", field="file", limit=max_count)


async def store_image(context: Context, upload: Upload, file: UploadFile) -> None:
    check_file_size(upload.byte_count, MAX_IMAGE_MEGABYTES)
    image = await to_thread.run_sync(normalize_image, file.file, limiter=decode_limiter)
    upload.content_type = "image/jpeg"
    upload.byte_count = len(image.content)
    await context.runtime.storage.write_file(upload.file_key, image.content)
    await context.runtime.storage.write_file(upload.thumbnail_key, image.thumbnail)


async def store_video(context: Context, upload: Upload, file: UploadFile) -> None:
    check_file_size(upload.byte_count, MAX_VIDEO_MEGABYTES)
    if not await to_thread.run_sync(is_mp4_video, file.file, upload.byte_count):
        raise InvalidInputError("video_unreadable", field="file")
    upload.content_type = VIDEO_CONTENT_TYPE
    await context.runtime.storage.write_stream(upload.file_key, file.file)


async def create_upload(context: UserContext, purpose: UploadPurpose, file: UploadFile) -> Upload:
    if context.role not in UPLOADER_ROLES[purpose]:
        raise ForbiddenError("role_forbidden")
    if not file.size:
        raise InvalidInputError("file_empty", field="file")
    await check_upload_quota(context)
    await context.release_connection()
    upload = Upload(
        id=uuid4(),
        owner_id=context.user_id,
        purpose=purpose,
        byte_count=file.size,
        created_at=context.now,
        unattached_since=context.now,
    )
    if purpose is UploadPurpose.CONTENT_MEDIA and (file.content_type or "").startswith("video/"):
        await store_video(context, upload, file)
    else:
        await store_image(context, upload, file)
    context.db.add(upload)
    return upload


async def get_readable_upload(context: UserContext, upload_id: UUID) -> Upload:
    upload = await context.db.get(Upload, upload_id)
    if upload is None or not (
        context.role is Role.ADMIN or context.user_id in (upload.owner_id, upload.reader_id)
    ):
        raise NotFoundError("not_found")
    return upload


async def attach_uploads(
    context: UserContext,
    upload_ids: Collection[UUID],
    purpose: UploadPurpose,
    *,
    field: str,
    reader_id: UUID | None = None,
) -> None:
    """Mark the caller's unattached uploads as referenced, and let `reader_id` read them."""
    attached_ids = await context.db.scalars(
        update(Upload)
        .where(
            Upload.id.in_(upload_ids),
            Upload.owner_id == context.user_id,
            Upload.purpose == purpose,
            Upload.unattached_since.is_not(None),
        )
        .values(unattached_since=None, reader_id=reader_id)
        .returning(Upload.id)
    )
    if set(attached_ids) != set(upload_ids):
        raise InvalidInputError("upload_missing", field=field)


async def detach_uploads(context: Context, upload_ids: Collection[UUID]) -> None:
    """Mark uploads as unreferenced, so that the clean-up job deletes them."""
    await context.db.execute(
        update(Upload)
        .where(Upload.id.in_(upload_ids))
        .values(unattached_since=context.now, reader_id=None)
    )


async def delete_uploads(context: Context, upload_ids: Collection[UUID]) -> None:
    for upload in await context.db.scalars(select(Upload).where(Upload.id.in_(upload_ids))):
        await context.runtime.storage.delete_file(upload.file_key)
        await context.runtime.storage.delete_file(upload.thumbnail_key)
        await context.db.delete(upload)
