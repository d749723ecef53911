"""The admin's lists of bookings, and their counts."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, exists, func, select
from sqlalchemy.dialects.postgresql import array

from chamak.bookings.listing import (
    IS_CUSTOMER_VISIBLE,
    SELECT_SUMMARIES,
    Customer,
    build_summary_fields,
)
from chamak.bookings.models import Booking, BookingStatus
from chamak.context import UserContext
from chamak.core.pagination import Page, fetch_page
from chamak.dispatch.escalations import (
    build_status_condition,
    get_escalations,
    select_open_escalations,
)
from chamak.dispatch.schemas import QueueCounts, QueueItem, QueueQuery
from chamak.dispatch.search import build_search_condition
from chamak.providers.models import ProviderProfile
from chamak.providers.queries import IS_ASSIGNABLE

IS_UNASSIGNED = build_status_condition(BookingStatus.REQUESTED)
HAS_COVERAGE = (
    exists()
    .where(IS_ASSIGNABLE, ProviderProfile.pincodes.contains(array([Booking.pincode])))
    .correlate(Booking)
)

SELECT_QUEUE_ITEMS = SELECT_SUMMARIES.add_columns(
    case((IS_CUSTOMER_VISIBLE, func.coalesce(Customer.org_name, Customer.name))).label(
        "customer_name"
    ),
    HAS_COVERAGE.label("has_coverage"),
).join(Customer, Customer.id == Booking.customer_id)


def build_today_condition(context: UserContext) -> ColumnElement[bool]:
    return and_(Booking.date == context.today, Booking.status != BookingStatus.CANCELLED)


async def get_queue_counts(context: UserContext) -> QueueCounts:
    escalations = await select_open_escalations(context)
    counts = {
        "to_assign": select(func.count()).where(IS_UNASSIGNED),
        "attention": select(func.count(escalations.c.id.distinct())),
        "today": select(func.count()).where(build_today_condition(context)),
    }
    statement = select(*(count.scalar_subquery().label(name) for name, count in counts.items()))
    return QueueCounts.model_validate((await context.db.execute(statement)).one())


async def list_queue(context: UserContext, query: QueueQuery) -> Page[QueueItem]:
    """The `all` view is sorted by descending date, and the others by ascending date."""
    statement = SELECT_QUEUE_ITEMS
    sort_key: list[SQLColumnExpression[Any]] = [Booking.date, Booking.number]
    if query.view == "to_assign":
        statement = statement.where(IS_UNASSIGNED)
    elif query.view == "today":
        statement = statement.where(build_today_condition(context))
    elif query.view == "attention":
        columns = (await select_open_escalations(context)).c
        escalated = select(columns.date, columns.number, columns.id).distinct().subquery()
        statement = statement.join(escalated, escalated.c.id == Booking.id)
        # Sorting by the subquery's columns keeps the planner from scanning all bookings by date.
        sort_key = [escalated.c.date, escalated.c.number]
    if query.search:
        statement = statement.where(await build_search_condition(context, query.search))
    rows, next_cursor = await fetch_page(
        context.db, statement, query, sort_key, descending=query.view == "all"
    )
    escalations = await get_escalations(context, [row.id for row in rows])
    items = [
        QueueItem(**build_summary_fields(context, row), escalations=escalations[row.id])
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
