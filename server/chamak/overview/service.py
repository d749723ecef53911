"""The figures of the admin's Manage tab."""

from datetime import date, timedelta

from sqlalchemy import exists, func, literal_column, select

from chamak.bookings.models import Booking, BookingStatus
from chamak.bookings.totals import BookingTotal, sum_booking_counts
from chamak.business.service import find_business
from chamak.catalogue.models import Service
from chamak.context import Context
from chamak.core.pagination import Page, PageQuery, fetch_page
from chamak.overview.schemas import CoverageGap, Overview, SetupStatus, WeekTotals
from chamak.providers.models import ProviderProfile
from chamak.providers.queries import IS_ASSIGNABLE

WEEK_COUNT = 8

IS_COMPLETED = BookingTotal.status == BookingStatus.COMPLETED

SELECT_DAILY_TOTALS = (
    select(
        BookingTotal.date,
        sum_booking_counts(BookingTotal.status != BookingStatus.CANCELLED).label("booking_count"),
        sum_booking_counts(IS_COMPLETED).label("completed_count"),
        func.coalesce(func.sum(BookingTotal.subtotal).filter(IS_COMPLETED), 0).label("revenue"),
    )
).group_by(BookingTotal.date)

DEMAND = (
    select(
        Booking.pincode,
        func.min(Booking.state).label("state"),
        func.count().label("booking_count"),
        func.min(Booking.date).label("earliest_date"),
    )
    # A literal, because a prepared statement cannot match a partial index by parameter.
    .where(Booking.status == literal_column("'requested'"))
    .group_by(Booking.pincode)
    .subquery()
)
COVERAGE = (
    select(func.unnest(ProviderProfile.pincodes).label("pincode")).where(IS_ASSIGNABLE).subquery()
)
SELECT_COVERAGE_GAPS = select(DEMAND).where(~exists().where(COVERAGE.c.pincode == DEMAND.c.pincode))


async def get_setup_status(context: Context) -> SetupStatus:
    has_business = await find_business(context) is not None
    kinds = list(await context.db.scalars(select(Service.kind).where(Service.active).distinct()))
    has_provider = bool(await context.db.scalar(select(exists().where(IS_ASSIGNABLE))))
    return SetupStatus(
        has_business=has_business,
        active_service_kinds=sorted(kinds),
        has_provider=has_provider,
        is_complete=has_business and bool(kinds) and has_provider,
    )


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


async def get_overview(context: Context) -> Overview:
    """Return the last `WEEK_COUNT` weeks, Monday to Sunday, ending with the current one."""
    end_date = get_week_start(context.today) + timedelta(weeks=1)
    start_dates = [end_date - timedelta(weeks=offset) for offset in range(WEEK_COUNT, 0, -1)]
    weeks = {
        start_date: WeekTotals(start_date=start_date, booking_count=0, completed_count=0, revenue=0)
        for start_date in start_dates
    }
    statement = SELECT_DAILY_TOTALS.where(
        BookingTotal.date >= start_dates[0], BookingTotal.date < end_date
    )
    for day in await context.db.execute(statement):
        week = weeks[get_week_start(day.date)]
        week.booking_count += day.booking_count
        week.completed_count += day.completed_count
        week.revenue += int(day.revenue)
    return Overview(weeks=list(weeks.values()))


async def list_coverage_gaps(context: Context, query: PageQuery) -> Page[CoverageGap]:
    """List the pincodes whose requested bookings no provider can take, most bookings first."""
    sort_key = [DEMAND.c.booking_count, DEMAND.c.pincode]
    rows, next_cursor = await fetch_page(
        context.db, SELECT_COVERAGE_GAPS, query, sort_key, descending=True
    )
    return Page(items=[CoverageGap.from_row(row) for row in rows], next_cursor=next_cursor)
