"""Base classes of request and response bodies."""

from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class CreateRequest(ApiModel):
    """A body with an optional client-generated `id`, which makes a retry safe."""

    id: UUID | None = None
