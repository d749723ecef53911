from sqlalchemy import func, select

from chamak.bookings.listing import list_bookings
from chamak.bookings.schemas import BookingQuery
from chamak.business.service import get_slot_hours
from chamak.content.feed import find_latest_tip
from chamak.context import UserContext
from chamak.home.schemas import HomeResponse, SiteCounts
from chamak.reminders.models import Reminder
from chamak.reminders.schemas import ReminderResponse
from chamak.reminders.service import SELECT_REMINDERS
from chamak.sites.listing import (
    IS_REMINDER_UNBOOKED,
    build_filter_condition,
    build_ownership_condition,
)
from chamak.sites.schemas import SiteFilter

MAX_REMINDER_COUNT = 3


async def count_sites(context: UserContext) -> SiteCounts:
    filter_counts = [
        func.count().filter(build_filter_condition(context, site_filter)).label(site_filter)
        for site_filter in SiteFilter
    ]
    statement = select(func.count().label("total"), *filter_counts).where(
        build_ownership_condition(context)
    )
    return SiteCounts.model_validate((await context.db.execute(statement)).one())


async def list_next_reminders(context: UserContext) -> list[ReminderResponse]:
    rows = await context.db.execute(
        SELECT_REMINDERS.where(Reminder.owner_id == context.user_id, IS_REMINDER_UNBOOKED)
        .order_by(Reminder.due_date, Reminder.id)
        .limit(MAX_REMINDER_COUNT)
    )
    return [ReminderResponse.model_validate(row) for row in rows]


async def get_home(context: UserContext) -> HomeResponse:
    bookings = await list_bookings(context, BookingQuery(period="upcoming", limit=1))
    return HomeResponse(
        site_counts=await count_sites(context),
        next_booking=bookings.items[0] if bookings.items else None,
        reminders=await list_next_reminders(context),
        latest_tip=await find_latest_tip(context),
        slot_hours=await get_slot_hours(context),
    )
