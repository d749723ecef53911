from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import func, select

from chamak.catalogue.models import Service
from chamak.catalogue.pricing import calculate_quote
from chamak.catalogue.schemas import ServiceCreate, ServiceFields, ServiceQuote, ServiceResponse
from chamak.catalogue.templates import SERVICE_TEMPLATES
from chamak.context import Context, UserContext
from chamak.core.errors import ConflictError, InvalidInputError, NotFoundError
from chamak.core.idempotency import compute_request_digest, find_retried_id
from chamak.core.messages import Language, select_translation
from chamak.live.events import broadcast_change
from chamak.sites.models import Site

# The catalogue is returned as one page.
MAX_SERVICE_COUNT = 100

SELECT_SERVICES = select(Service).order_by(Service.kind, Service.created_at, Service.id)
SELECT_ACTIVE_SERVICES = SELECT_SERVICES.where(Service.active)


def localize_service(service: Service, language: Language) -> ServiceResponse:
    return ServiceResponse(
        id=service.id,
        name=select_translation(language, service.name, service.name_hi),
        kind=service.kind,
        base_price=service.base_price,
        per_kw_price=service.per_kw_price,
        inclusions=select_translation(language, service.inclusions, service.inclusions_hi),
        scope=select_translation(language, service.scope, service.scope_hi),
    )


async def list_all_services(context: Context) -> Sequence[Service]:
    return (await context.db.scalars(SELECT_SERVICES)).all()


async def list_active_services(context: Context) -> list[ServiceResponse]:
    services = await context.db.scalars(SELECT_ACTIVE_SERVICES)
    return [localize_service(service, context.language) for service in services]


def require_active_service(service: Service | None) -> Service:
    if service is None or not service.active:
        raise ConflictError("service_unavailable", field="serviceId")
    return service


async def get_active_service(context: Context, service_id: UUID) -> Service:
    return require_active_service(await context.db.get(Service, service_id))


async def list_site_quotes(context: Context, site: Site) -> list[ServiceQuote]:
    return [
        ServiceQuote(
            **dict(calculate_quote(service.base_price, service.per_kw_price, site.capacity_kw)),
            service_id=service.id,
            service=service,
        )
        for service in await list_active_services(context)
    ]


def build_service_values(body: ServiceFields) -> dict[str, Any]:
    template = SERVICE_TEMPLATES[body.kind]
    values = body.model_dump(exclude={"id"}) | {"sac": body.sac or template.sac}
    if body.checklist is None:
        return values | {"checklist": template.checklist, "checklist_hi": template.checklist_hi}
    if len(set(body.checklist)) != len(body.checklist):
        raise InvalidInputError("checklist_has_duplicates", field="checklist")
    hindi_items = body.checklist_hi
    if hindi_items and not len(hindi_items) == len(set(hindi_items)) == len(body.checklist):
        raise InvalidInputError("checklist_translation_mismatch", field="checklistHi")
    return values


async def create_service(context: UserContext, body: ServiceCreate) -> Service:
    if retried_id := await find_retried_id(context.db, Service, context.user_id, body):
        return await context.db.get_one(Service, retried_id)
    service_count = (await context.db.execute(select(func.count(Service.id)))).scalar_one()
    if service_count >= MAX_SERVICE_COUNT:
        raise ConflictError("catalogue_full", limit=MAX_SERVICE_COUNT)
    service = Service(
        **build_service_values(body),
        id=body.id or uuid4(),
        request_digest=compute_request_digest(context.user_id, body),
        created_at=context.now,
    )
    context.db.add(service)
    await broadcast_change(context, ["services"])
    return service


async def update_service(context: Context, service_id: UUID, body: ServiceFields) -> Service:
    service = await context.db.get(Service, service_id, with_for_update={"key_share": True})
    if service is None:
        raise NotFoundError("not_found")
    for name, value in build_service_values(body).items():
        setattr(service, name, value)
    await broadcast_change(context, ["services"])
    return service
