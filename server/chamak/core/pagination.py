"""Keyset pagination. A cursor encodes the sort key of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.exc import DataError
from sqlalchemy.ext.asyncio import AsyncSession

from chamak.core.errors import InvalidInputError
from chamak.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageQuery(ApiModel):
    """The query parameters of a collection. Subclass it to add filters."""

    cursor: Annotated[str, Field(max_length=1000)] | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[*value_types])  # type: ignore[valid-type]


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return get_cursor_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError("cursor_invalid", field="cursor") from None


async def fetch_page(
    db: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    sort_key: Sequence[SQLColumnExpression[Any]],
    *,
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of `statement` and the next cursor.

    `sort_key` must be unique and non-null. Its values are appended to each row.
    """
    labels: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
    ]
    if query.cursor:
        values = decode_cursor(query.cursor, tuple(label.type.python_type for label in labels))
        boundary = tuple_(*map(literal, values, (label.type for label in labels)))
        key = tuple_(*sort_key)
        statement = statement.where(key < boundary if descending else key > boundary)
    ordering = [label.desc() if descending else label for label in labels]
    statement = statement.add_columns(*labels).order_by(*ordering).limit(query.limit + 1)
    try:
        rows = (await db.execute(statement)).all()
    except DataError:
        # A well-formed cursor can still hold U+0000, or an integer too large for its column.
        if query.cursor:
            raise InvalidInputError("cursor_invalid", field="cursor") from None
        raise
    if len(rows) <= query.limit:
        return rows, None
    last_key = rows[query.limit - 1][-len(labels) :]
    return rows[: query.limit], urlsafe_b64encode(to_json(last_key)).decode()
