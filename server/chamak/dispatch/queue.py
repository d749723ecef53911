"""The admin's lists of bookings, and their counts."""

from sqlalchemy import and_, case, exists, func, select
from sqlalchemy.dialects.postgresql import array

from chamak.bookings.listing import (
    IS_CUSTOMER_VISIBLE,
    SELECT_SUMMARIES,
    Customer,
    build_summary_fields,
)
from chamak.bookings.models import Booking, BookingStatus
from chamak.bookings.totals import BookingTotal, sum_booking_counts
from chamak.context import TODAY, UserContext
from chamak.core.pagination import Page, Paginator
from chamak.dispatch.escalations import (
    ESCALATIONS,
    IS_UNASSIGNED,
    OPEN_ESCALATIONS,
    bind_escalations,
)
from chamak.dispatch.schemas import QueueCounts, QueueItem, QueueQuery
from chamak.dispatch.search import build_search_condition
from chamak.providers.models import ProviderProfile
from chamak.providers.queries import IS_ASSIGNABLE

IS_TODAY = and_(Booking.date == TODAY, Booking.status != BookingStatus.CANCELLED)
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
    ESCALATIONS,
).join(Customer, Customer.id == Booking.customer_id)

ESCALATED = select(OPEN_ESCALATIONS).distinct().subquery()

SELECT_COUNTS = select(
    sum_booking_counts(BookingTotal.status == BookingStatus.REQUESTED).label("to_assign"),
    select(func.count()).select_from(ESCALATED).label("attention"),
    sum_booking_counts(
        (BookingTotal.date == TODAY) & (BookingTotal.status != BookingStatus.CANCELLED)
    ).label("today"),
)

VISIT_ORDER = [Booking.date, Booking.number]
PAGINATORS = {
    "to_assign": Paginator(SELECT_QUEUE_ITEMS.where(IS_UNASSIGNED), VISIT_ORDER),
    "today": Paginator(SELECT_QUEUE_ITEMS.where(IS_TODAY), VISIT_ORDER),
    # Sorting by the subquery's columns keeps the planner from scanning all bookings by date.
    "attention": Paginator(
        SELECT_QUEUE_ITEMS.join(ESCALATED, ESCALATED.c.number == Booking.number),
        [ESCALATED.c.date, ESCALATED.c.number],
    ),
    "all": Paginator(SELECT_QUEUE_ITEMS, VISIT_ORDER, descending=True),
}


async def get_queue_counts(context: UserContext) -> QueueCounts:
    counts = await context.db.execute(SELECT_COUNTS, await bind_escalations(context))
    return QueueCounts.from_row(counts.one())


async def list_queue(context: UserContext, query: QueueQuery) -> Page[QueueItem]:
    paginator = PAGINATORS[query.view]
    if query.search:
        condition = await build_search_condition(context, query.search)
        paginator = paginator.copy_with_condition(condition)
    parameters = await bind_escalations(context)
    rows, next_cursor = await paginator.fetch_page(context.db, query, **parameters)
    items = [QueueItem.model_validate(build_summary_fields(context, row)) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
