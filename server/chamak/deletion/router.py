from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from chamak.context import AsAdmin, AsAnyone, AsUser
from chamak.core.pagination import Page, PageQuery
from chamak.deletion import service
from chamak.deletion.public_page import PAGE_HEADERS, render_privacy_page
from chamak.deletion.schemas import DeletionEffects, DeletionReceipt, DeletionRequest

router = APIRouter(tags=["deletion"])


@router.get("/me/deletion")
async def get_deletion_effects(context: AsUser) -> DeletionEffects:
    return await service.get_deletion_effects(context)


@router.post("/me/deletion")
async def request_deletion(context: AsUser) -> DeletionReceipt:
    return await service.request_deletion(context)


@router.get("/admin/deletions")
async def list_deletion_requests(
    context: AsAdmin, query: Annotated[PageQuery, Query()]
) -> Page[DeletionRequest]:
    return await service.list_deletion_requests(context, query)


@router.post("/admin/deletions/{user_id}/purge", status_code=204)
async def purge_account(context: AsAdmin, user_id: UUID) -> None:
    await service.purge_user_early(context, user_id)


@router.get("/privacy", include_in_schema=False)
async def get_privacy_page(context: AsAnyone) -> HTMLResponse:
    return HTMLResponse(await render_privacy_page(context), headers=PAGE_HEADERS)
