from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from chamak.catalogue.models import ServiceKind
from chamak.catalogue.pricing import Quote
from chamak.core.fields import MediumText, OptionalMediumText, OptionalShortText, ShortText
from chamak.core.schemas import ApiModel, CreateRequest

Price = Annotated[int, Field(ge=0, le=1_000_000)]
Sac = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^99[0-9]{4}$")]
TextList = Annotated[list[ShortText], Field(min_length=1, max_length=40)]


class ServiceFields(ApiModel):
    """An absent `sac` or `checklist` takes the default of the service's kind."""

    name: ShortText
    name_hi: OptionalShortText = None
    kind: ServiceKind
    base_price: Price
    per_kw_price: Price
    sac: Sac | None = None
    inclusions: TextList
    inclusions_hi: TextList | None = None
    scope: MediumText
    scope_hi: OptionalMediumText = None
    checklist: TextList | None = None
    checklist_hi: TextList | None = None
    active: bool = True


class ServiceCreate(ServiceFields, CreateRequest):
    pass


class ExampleQuoteQuery(ApiModel):
    base_price: Price
    per_kw_price: Price
    capacity_kw: int = Field(ge=1, le=10_000)


class ServiceTemplate(ApiModel):
    name: str
    name_hi: str | None
    kind: ServiceKind
    sac: str
    inclusions: list[str]
    inclusions_hi: list[str] | None
    scope: str
    scope_hi: str | None
    checklist: list[str]
    checklist_hi: list[str] | None


class EditableService(ServiceTemplate):
    id: UUID
    base_price: int
    per_kw_price: int
    active: bool


class ServiceResponse(ApiModel):
    """An active service, in the request's language."""

    id: UUID
    name: str
    kind: ServiceKind
    base_price: int
    per_kw_price: int
    inclusions: list[str]
    scope: str


class ServiceQuote(Quote):
    service_id: UUID
    service: ServiceResponse
