from datetime import timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from chamak.bookings.models import IS_ACTIVE, Booking
from chamak.context import Context, UserContext
from chamak.core.pagination import Page, PageQuery, fetch_page
from chamak.reminders.models import Reminder
from chamak.reminders.schemas import ReminderResponse
from chamak.sites.models import Site

BOOKED_DATE = (
    select(func.min(Booking.date))
    .where(
        Booking.site_id == Reminder.site_id,
        Booking.service_kind == Reminder.service_kind,
        IS_ACTIVE,
    )
    .scalar_subquery()
)

SELECT_REMINDERS = select(
    Reminder.id,
    Reminder.site_id,
    Site.name.label("site_name"),
    Reminder.service_kind,
    Reminder.due_date,
    BOOKED_DATE.label("booked_date"),
).join(Site, Site.id == Reminder.site_id)


async def list_reminders(context: UserContext, query: PageQuery) -> Page[ReminderResponse]:
    rows, next_cursor = await fetch_page(
        context.db,
        SELECT_REMINDERS.where(Reminder.owner_id == context.user_id),
        query,
        [Reminder.due_date, Reminder.id],
    )
    items = [ReminderResponse.from_row(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def record_site_service(context: Context, site: Site, booking: Booking) -> None:
    """Apply a completed `booking` to its locked `site`. No date ever moves backwards."""
    site.last_serviced_at = max(booking.date, site.last_serviced_at or booking.date)
    dates = {
        "serviced_on": booking.date,
        "due_date": booking.date + timedelta(days=site.cleaning_interval_days),
    }
    await context.db.execute(
        insert(Reminder)
        .values(owner_id=site.owner_id, site_id=site.id, service_kind=booking.service_kind, **dates)
        .on_conflict_do_update(
            index_elements=[Reminder.site_id, Reminder.service_kind],
            set_=dates,
            where=Reminder.serviced_on < booking.date,
        )
    )


async def move_site_reminders(context: Context, site: Site) -> None:
    await context.db.execute(
        update(Reminder)
        .where(Reminder.site_id == site.id)
        .values(due_date=Reminder.serviced_on + site.cleaning_interval_days)
        .execution_options(synchronize_session=False)
    )


async def delete_site_reminders(context: Context, site: Site) -> None:
    await context.db.execute(delete(Reminder).where(Reminder.site_id == site.id))
