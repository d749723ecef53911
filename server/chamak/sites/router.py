from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from chamak.context import AsCustomer, AsUser
from chamak.core.fields import Pincode
from chamak.core.pagination import Page
from chamak.core.states import find_pincode_state
from chamak.sites import listing, service
from chamak.sites.schemas import (
    PincodeResponse,
    SiteCreate,
    SiteOverview,
    SiteQuery,
    SiteResponse,
    SiteUpdate,
)

router = APIRouter(tags=["sites"])


@router.get("/sites")
async def list_sites(
    context: AsCustomer, query: Annotated[SiteQuery, Query()]
) -> Page[SiteOverview]:
    return await listing.list_sites(context, query)


@router.post("/sites", status_code=201)
async def create_site(context: AsCustomer, body: SiteCreate) -> SiteResponse:
    return SiteResponse.model_validate(await service.create_site(context, body))


@router.get("/sites/{site_id}")
async def get_site(context: AsCustomer, site_id: UUID) -> SiteOverview:
    return await listing.get_site_overview(context, site_id)


@router.patch("/sites/{site_id}")
async def update_site(context: AsCustomer, site_id: UUID, body: SiteUpdate) -> SiteResponse:
    return SiteResponse.model_validate(await service.update_site(context, site_id, body))


@router.delete("/sites/{site_id}", status_code=204)
async def delete_site(context: AsCustomer, site_id: UUID) -> None:
    await service.delete_site(context, site_id)


@router.get("/pincodes/{pincode}")
async def get_pincode(context: AsUser, pincode: Pincode) -> PincodeResponse:
    return PincodeResponse(state=find_pincode_state(pincode))
