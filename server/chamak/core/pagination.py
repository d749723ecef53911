"""Keyset pagination. A cursor encodes the sort key of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cache, cached_property
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    Integer,
    Label,
    Row,
    Select,
    SQLColumnExpression,
    bindparam,
    tuple_,
)
from sqlalchemy.exc import DataError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from chamak.core.errors import InvalidInputError
from chamak.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")

AnySelect = Select[*tuple[Any, ...]]
RowsAndCursor = tuple[Sequence[Row[*tuple[Any, ...]]], str | None]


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


class Paginator:
    """Pages through `statement`. A busy route keeps one, so that its SQL is built only once.

    `sort_key` must be unique and non-null. Its values are appended to each row.
    """

    def __init__(
        self,
        statement: AnySelect,
        sort_key: Sequence[SQLColumnExpression[Any]],
        *,
        descending: bool = False,
    ) -> None:
        self.statement = statement
        self.sort_key = sort_key
        self.descending = descending
        self.labels: list[Label[Any]] = [
            column.label(f"sort_key_{index}") for index, column in enumerate(sort_key)
        ]
        self.select_first_page = (
            statement.add_columns(*self.labels)
            .order_by(*(label.desc() if descending else label for label in self.labels))
            .limit(bindparam("row_limit", type_=Integer()))
        )

    def copy_with_condition(self, condition: ColumnElement[bool]) -> "Paginator":
        """Return a copy that pages through only the rows that match `condition`."""
        return Paginator(self.statement.where(condition), self.sort_key, descending=self.descending)

    @cached_property
    def select_next_page(self) -> AnySelect:
        key = tuple_(*self.sort_key)
        boundary = tuple_(*(bindparam(label.name, type_=label.type) for label in self.labels))
        return self.select_first_page.where(key < boundary if self.descending else key > boundary)

    async def fetch_page(
        self, db: AsyncSession | AsyncConnection, query: PageQuery, **parameters: object
    ) -> RowsAndCursor:
        """Return one page and the next cursor. `parameters` fill the statement's bindparams."""
        statement = self.select_first_page
        if query.cursor:
            statement = self.select_next_page
            value_types = tuple(label.type.python_type for label in self.labels)
            values = decode_cursor(query.cursor, value_types)
            parameters |= zip((label.name for label in self.labels), values, strict=True)
        try:
            rows = (await db.execute(statement, parameters | {"row_limit": query.limit + 1})).all()
        except DataError:
            # A well-formed cursor can still hold U+0000, or an integer too large for its column.
            if query.cursor:
                raise InvalidInputError("cursor_invalid", field="cursor") from None
            raise
        if len(rows) <= query.limit:
            return rows, None
        last_key = rows[query.limit - 1][-len(self.labels) :]
        return rows[: query.limit], urlsafe_b64encode(to_json(last_key)).decode()


async def fetch_page(
    db: AsyncSession,
    statement: AnySelect,
    query: PageQuery,
    sort_key: Sequence[SQLColumnExpression[Any]],
    *,
    descending: bool = False,
) -> RowsAndCursor:
    """Return one page of a `statement` that was built for this request, and the next cursor."""
    return await Paginator(statement, sort_key, descending=descending).fetch_page(db, query)
