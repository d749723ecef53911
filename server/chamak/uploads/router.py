from typing import Annotated, Any, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile

from chamak.context import AsUser
from chamak.core.schemas import ApiModel
from chamak.uploads import service
from chamak.uploads.models import UploadPurpose
from chamak.uploads.streaming import stream_upload

router = APIRouter(tags=["uploads"])

MAX_UPLOAD_REQUEST_BYTES = 51 * service.BYTES_PER_MEGABYTE

IMAGE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}
}


class UploadResponse(ApiModel):
    id: UUID


@router.post("/uploads", status_code=201, max_body_size=MAX_UPLOAD_REQUEST_BYTES)
async def create_upload(
    context: AsUser, purpose: Annotated[UploadPurpose, Form()], file: UploadFile
) -> UploadResponse:
    return UploadResponse.model_validate(await service.create_upload(context, purpose, file))


@router.get("/uploads/{upload_id}", responses=IMAGE_RESPONSES)
async def download_upload(
    context: AsUser, upload_id: UUID, size: Literal["full", "thumbnail"] = "full"
) -> Response:
    upload = await service.get_readable_upload(context, upload_id)
    await context.release_connection()
    if upload.is_video:
        return await stream_upload(context.runtime.storage, upload, range_header="")
    key = upload.thumbnail_key if size == "thumbnail" else upload.file_key
    return Response(
        await context.runtime.storage.read_file(key),
        media_type=upload.content_type,
        headers={"Cache-Control": "private, max-age=86400", "Vary": "Authorization"},
    )
