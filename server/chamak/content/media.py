"""Access to content files. A video element cannot send a bearer token, so none is required."""

import hmac
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, or_, select

from chamak.content.models import IS_PUBLISHED, Content
from chamak.context import Context
from chamak.core.errors import NotFoundError
from chamak.uploads.models import Upload, UploadPurpose

PREVIEW_LIFETIME = timedelta(minutes=15)


def build_media_path(upload_id: UUID) -> str:
    return f"/content-media/{upload_id}"


def sign_preview(context: Context, upload_id: UUID, expires: int) -> str:
    secret = context.runtime.settings.session_secret.get_secret_value()
    message = f"content-preview:{upload_id}:{expires}"
    return hmac.digest(secret.encode(), message.encode(), "sha256").hex()


def build_preview_path(context: Context, upload_id: UUID) -> str:
    """Return a path that serves this one file for `PREVIEW_LIFETIME`, published or not."""
    expires = int((context.now + PREVIEW_LIFETIME).timestamp())
    signature = sign_preview(context, upload_id, expires)
    return f"{build_media_path(upload_id)}?expires={expires}&signature={signature}"


def is_valid_preview(context: Context, upload_id: UUID, expires: int, signature: str) -> bool:
    expected_signature = sign_preview(context, upload_id, expires)
    return expires > context.now.timestamp() and hmac.compare_digest(
        signature.encode(), expected_signature.encode()
    )


async def get_media_upload(context: Context, upload_id: UUID, *, allow_draft: bool) -> Upload:
    statement = select(Upload).where(
        Upload.id == upload_id, Upload.purpose == UploadPurpose.CONTENT_MEDIA
    )
    if not allow_draft:
        references_upload = or_(Content.thumbnail_id == upload_id, Content.video_id == upload_id)
        statement = statement.where(exists().where(IS_PUBLISHED, references_upload))
    upload = await context.db.scalar(statement)
    if upload is None:
        raise NotFoundError("not_found")
    return upload
