"""Base classes of request and response bodies."""

from typing import Any, Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel
from sqlalchemy import Row


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )

    @classmethod
    def from_row(cls, row: Row[*tuple[Any, ...]]) -> Self:
        """Ten times faster than `model_validate(row)`, in which each alias raises and is caught."""
        return cls.model_validate(row._asdict())


class CreateRequest(ApiModel):
    """A body with an optional client-generated `id`, which makes a retry safe."""

    id: UUID | None = None
