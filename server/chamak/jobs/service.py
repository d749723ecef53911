"""A provider's view of the bookings assigned to them."""

from datetime import timedelta

from sqlalchemy import func, select

from chamak.accounts.models import Role
from chamak.bookings.listing import SELECT_SUMMARIES_WITH_ACCESS, build_list_item
from chamak.bookings.models import (
    IS_ACTIVE,
    Booking,
    BookingEvent,
    BookingEventType,
    BookingStatus,
    Slot,
)
from chamak.bookings.queries import build_role_condition, build_visibility_condition
from chamak.bookings.transitions import apply_transition
from chamak.context import USER_ID, UserContext
from chamak.core.clock import to_business_date
from chamak.core.pagination import Page, Paginator
from chamak.jobs.incident_reasons import encode_incident_reason
from chamak.jobs.schemas import IncidentCreate, JobCounts, JobListItem, JobQuery
from chamak.reports.models import Rating

SELECT_JOBS = (
    SELECT_SUMMARIES_WITH_ACCESS.add_columns(Rating)
    .outerjoin(Rating, Rating.booking_id == Booking.id)
    .where(build_role_condition(Role.PROVIDER, USER_ID))
)
VISIT_ORDER = [Booking.date, Booking.slot == Slot.AFTERNOON, Booking.number]
PAGINATORS = {
    "upcoming": Paginator(SELECT_JOBS.where(IS_ACTIVE), VISIT_ORDER),
    "completed": Paginator(
        SELECT_JOBS.where(Booking.status == BookingStatus.COMPLETED), VISIT_ORDER, descending=True
    ),
}


async def list_jobs(context: UserContext, query: JobQuery) -> Page[JobListItem]:
    paginator = PAGINATORS[query.period]
    rows, next_cursor = await paginator.fetch_page(context.db, query, **context.parameters)
    items = [JobListItem(**dict(build_list_item(context, row)), rating=row.Rating) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def count_jobs(context: UserContext) -> JobCounts:
    statement = select(
        func.count().filter(Booking.date == context.today).label("today_count"),
        func.count().label("week_count"),
    ).where(
        build_visibility_condition(context),
        IS_ACTIVE,
        Booking.date.between(context.today, context.today + timedelta(days=6)),
    )
    return JobCounts.from_row((await context.db.execute(statement)).one())


async def create_incident(context: UserContext, booking: Booking, body: IncidentCreate) -> None:
    """Repeating the booking's latest event on the same day adds nothing, so a retry is safe."""
    reason = encode_incident_reason(body)
    latest_event = await context.db.scalar(
        select(BookingEvent)
        .where(BookingEvent.booking_id == booking.id)
        .order_by(BookingEvent.id.desc())
        .limit(1)
    )
    is_retry = (
        latest_event is not None
        and latest_event.type is BookingEventType.INCIDENT
        and latest_event.reason == reason
        and to_business_date(latest_event.created_at) == context.today
    )
    if not is_retry:
        await apply_transition(context, booking, BookingEventType.INCIDENT, reason)
