"""Inserts any number of bookings, each with its first event, in one prepared statement."""

from collections.abc import Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Text, bindparam, cast, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import JSON, insert
from sqlalchemy.orm import aliased

from chamak.accounts.models import Role
from chamak.bookings.models import Booking, BookingEvent, BookingEventType
from chamak.context import UserContext
from chamak.notifications.booking_events import announce_booking_batch

# A column that a row omits is NULL: a Python-side default does not apply.
COLUMN_NAMES = [column.name for column in Booking.__table__.c if column.server_default is None]

# The rows are one JSON parameter, which PostgreSQL converts to the table's column types.
GIVEN_ROWS = func.json_populate_recordset(
    literal_column("NULL::bookings"), cast(bindparam("rows", type_=Text()), JSON)
).table_valued(*COLUMN_NAMES)

NEW_BOOKINGS = (
    insert(Booking)
    .from_select(COLUMN_NAMES, select(GIVEN_ROWS))
    .on_conflict_do_nothing()
    .returning(Booking)
    .cte()
)

EVENT_VALUES = {
    "booking_id": NEW_BOOKINGS.c.id,
    "type": literal(BookingEventType.REQUESTED, BookingEvent.type.type),
    "actor_id": NEW_BOOKINGS.c.customer_id,
    "actor_role": literal(Role.CUSTOMER, BookingEvent.actor_role.type),
    "created_at": NEW_BOOKINGS.c.created_at,
}
NEW_EVENTS = insert(BookingEvent).from_select([*EVENT_VALUES], select(*EVENT_VALUES.values())).cte()

INSERT_BOOKINGS = select(aliased(Booking, NEW_BOOKINGS)).add_cte(NEW_EVENTS)


def encode_bytea(value: bytes) -> str:
    """Return `value` in PostgreSQL's hex format, because a JSON row cannot hold bytes."""
    return rf"\x{value.hex()}"


async def insert_bookings(context: UserContext, rows: list[dict[str, Any]]) -> Sequence[Booking]:
    """Insert the `rows` whose id and slot are both free, and announce them together."""
    bookings = (await context.db.scalars(INSERT_BOOKINGS, {"rows": to_json(rows).decode()})).all()
    if bookings:
        await announce_booking_batch(context, bookings)
    return bookings
