from typing import Annotated, Any

from fastapi import APIRouter, Query, Response, UploadFile

from chamak.context import AsCustomer
from chamak.site_import import service
from chamak.site_import.limits import MAX_FILE_MEGABYTES
from chamak.site_import.schemas import SiteImportResult
from chamak.site_import.template import build_template
from chamak.uploads.service import BYTES_PER_MEGABYTE

router = APIRouter(tags=["sites"])

# Above the file limit, so that the refusal of a larger file can name that limit.
MAX_IMPORT_REQUEST_BYTES = 4 * MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
XLSX_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {XLSX_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}


@router.post("/sites/import", max_body_size=MAX_IMPORT_REQUEST_BYTES)
async def import_sites(
    context: AsCustomer, file: UploadFile, dry_run: Annotated[bool, Query(alias="dryRun")] = False
) -> SiteImportResult:
    return await service.import_sites(context, file, dry_run=dry_run)


@router.get("/sites/import/template", response_class=Response, responses=XLSX_RESPONSES)
async def download_site_template(context: AsCustomer) -> Response:
    return Response(build_template(context.language), media_type=XLSX_MEDIA_TYPE)
