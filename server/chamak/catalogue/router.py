from decimal import Decimal
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from chamak.catalogue import service
from chamak.catalogue.pricing import Quote, calculate_quote
from chamak.catalogue.schemas import (
    EditableService,
    ExampleQuoteQuery,
    ServiceCreate,
    ServiceFields,
    ServiceQuote,
    ServiceResponse,
    ServiceTemplate,
)
from chamak.catalogue.templates import SERVICE_TEMPLATES
from chamak.context import AsAdmin, AsCustomer, AsUser
from chamak.core.pagination import Page
from chamak.sites.service import get_site

router = APIRouter(tags=["catalogue"])


@router.get("/services")
async def list_services(context: AsUser) -> Page[ServiceResponse]:
    return Page(items=await service.list_active_services(context), next_cursor=None)


@router.get("/sites/{site_id}/quotes")
async def list_site_quotes(context: AsCustomer, site_id: UUID) -> Page[ServiceQuote]:
    site = await get_site(context, site_id)
    return Page(items=await service.list_site_quotes(context, site), next_cursor=None)


@router.get("/admin/services")
async def list_editable_services(context: AsAdmin) -> Page[EditableService]:
    services = await service.list_all_services(context)
    return Page(items=[EditableService.model_validate(item) for item in services], next_cursor=None)


@router.get("/admin/service-templates")
async def list_service_templates(context: AsAdmin) -> Page[ServiceTemplate]:
    return Page(items=list(SERVICE_TEMPLATES.values()), next_cursor=None)


@router.get("/admin/example-quote")
async def get_example_quote(
    context: AsAdmin, query: Annotated[ExampleQuoteQuery, Query()]
) -> Quote:
    return calculate_quote(query.base_price, query.per_kw_price, Decimal(query.capacity_kw))


@router.post("/admin/services", status_code=201)
async def create_service(context: AsAdmin, body: ServiceCreate) -> EditableService:
    return EditableService.model_validate(await service.create_service(context, body))


@router.put("/admin/services/{service_id}")
async def update_service(
    context: AsAdmin, service_id: UUID, body: ServiceFields
) -> EditableService:
    return EditableService.model_validate(await service.update_service(context, service_id, body))
