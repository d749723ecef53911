from sqlalchemy import func, select

from chamak.bookings.listing import list_bookings
from chamak.bookings.schemas import BookingQuery
from chamak.business.service import get_slot_hours
from chamak.content.feed import find_latest_tip
from chamak.context import USER_ID, UserContext
from chamak.home.schemas import HomeResponse, SiteCounts
from chamak.reminders.models import Reminder
from chamak.reminders.schemas import ReminderResponse
from chamak.reminders.service import SELECT_REMINDERS
from chamak.sites.listing import FILTER_CONDITIONS, IS_OWN_SITE, IS_REMINDER_UNBOOKED

MAX_REMINDER_COUNT = 3

SELECT_SITE_COUNTS = select(
    func.count().label("total"),
    *(func.count().filter(condition).label(name) for name, condition in FILTER_CONDITIONS.items()),
).where(IS_OWN_SITE)

SELECT_NEXT_REMINDERS = (
    SELECT_REMINDERS.where(Reminder.owner_id == USER_ID, IS_REMINDER_UNBOOKED)
    .order_by(Reminder.due_date, Reminder.id)
    .limit(MAX_REMINDER_COUNT)
)


async def get_home(context: UserContext) -> HomeResponse:
    bookings = await list_bookings(context, BookingQuery(period="upcoming", limit=1))
    site_counts = await context.db.execute(SELECT_SITE_COUNTS, context.parameters)
    reminders = await context.db.execute(SELECT_NEXT_REMINDERS, context.parameters)
    return HomeResponse(
        site_counts=SiteCounts.from_row(site_counts.one()),
        next_booking=bookings.items[0] if bookings.items else None,
        reminders=[ReminderResponse.from_row(row) for row in reminders],
        latest_tip=await find_latest_tip(context),
        slot_hours=await get_slot_hours(context),
    )
