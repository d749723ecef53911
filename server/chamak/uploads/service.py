from collections.abc import Collection
from uuid import UUID, uuid4

from fastapi import UploadFile
from sqlalchemy import select, update
from starlette.concurrency import run_in_threadpool

from chamak.accounts.models import Role
from chamak.context import Context, UserContext
from chamak.core.errors import (
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
)
from chamak.uploads.images import normalize_image
from chamak.uploads.models import Upload, UploadPurpose

MAX_IMAGE_MEGABYTES = 15
BYTES_PER_MEGABYTE = 1024 * 1024

UPLOADER_ROLES = {
    UploadPurpose.REPORT_PHOTO: {Role.PROVIDER},
    UploadPurpose.ID_DOCUMENT: {Role.PROVIDER},
    UploadPurpose.TICKET_PHOTO: set(Role),
    UploadPurpose.CONTENT_MEDIA: {Role.ADMIN},
}


async def create_upload(context: UserContext, purpose: UploadPurpose, file: UploadFile) -> Upload:
    if context.role not in UPLOADER_ROLES[purpose]:
        raise ForbiddenError("role_forbidden")
    if not file.size:
        raise InvalidInputError("file_empty", field="file")
    if file.size > MAX_IMAGE_MEGABYTES * BYTES_PER_MEGABYTE:
        raise PayloadTooLargeError("file_too_large", field="file", limit=MAX_IMAGE_MEGABYTES)
    image = await run_in_threadpool(normalize_image, file.file)
    upload = Upload(
        id=uuid4(),
        owner_id=context.user_id,
        purpose=purpose,
        content_type="image/jpeg",
        byte_count=len(image.content),
        created_at=context.now,
        unattached_since=context.now,
    )
    await context.runtime.storage.write_file(upload.file_key, image.content)
    await context.runtime.storage.write_file(upload.thumbnail_key, image.thumbnail)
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
