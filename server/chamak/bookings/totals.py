"""Exact booking totals per date and status, so that no report aggregates the bookings table.

The trigger `record_booking_totals` (migration 0003) appends a row for each change of a booking.
It updates none, because bookings of one date would then wait for each other's commit. A reader
sums the rows, and `merge_booking_totals` keeps them few.
"""

import datetime as dt

from sqlalchemy import BigInteger, ColumnElement, Identity, delete, func, insert, select, tuple_
from sqlalchemy.orm import Mapped, mapped_column

from chamak.bookings.models import BookingStatus
from chamak.context import open_context
from chamak.core.database import Base
from chamak.runtime import Runtime


class BookingTotal(Base):
    __tablename__ = "booking_totals"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    date: Mapped[dt.date] = mapped_column(index=True)
    status: Mapped[BookingStatus]
    # Both are negative for a booking that left this date or status.
    booking_count: Mapped[int]
    subtotal: Mapped[int] = mapped_column(BigInteger)


def sum_booking_counts(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(BookingTotal.booking_count).filter(condition), 0)


GROUP_KEY = (BookingTotal.date, BookingTotal.status)
SPLIT_GROUPS = select(*GROUP_KEY).group_by(*GROUP_KEY).having(func.count() > 1)
CLAIMED_IDS = (
    select(BookingTotal.id)
    .where(tuple_(*GROUP_KEY).in_(SPLIT_GROUPS))
    .with_for_update(skip_locked=True)
)
DELETE_CLAIMED = delete(BookingTotal).where(BookingTotal.id.in_(CLAIMED_IDS))
REMOVED = DELETE_CLAIMED.returning(BookingTotal).cte().columns
MERGE_TOTALS = insert(BookingTotal).from_select(
    ["date", "status", "booking_count", "subtotal"],
    select(
        REMOVED.date, REMOVED.status, func.sum(REMOVED.booking_count), func.sum(REMOVED.subtotal)
    ).group_by(REMOVED.date, REMOVED.status),
)


async def merge_booking_totals(runtime: Runtime) -> None:
    """Replace the rows of each date and status with their sum."""
    async with open_context(runtime) as context:
        await context.db.execute(MERGE_TOTALS)
