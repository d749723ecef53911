from typing import Annotated

from fastapi import APIRouter, Query

from chamak.context import AsAdmin
from chamak.core.pagination import Page, PageQuery
from chamak.overview import service
from chamak.overview.schemas import CoverageGap, Overview, SetupStatus

router = APIRouter(tags=["overview"])


@router.get("/admin/setup")
async def get_setup_status(context: AsAdmin) -> SetupStatus:
    return await service.get_setup_status(context)


@router.get("/admin/overview")
async def get_overview(context: AsAdmin) -> Overview:
    return await service.get_overview(context)


@router.get("/admin/coverage-gaps")
async def list_coverage_gaps(
    context: AsAdmin, query: Annotated[PageQuery, Query()]
) -> Page[CoverageGap]:
    return await service.list_coverage_gaps(context, query)
