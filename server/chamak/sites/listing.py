"""Reads sites with their due dates and visits. docs/rules/sites.md defines each filter."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, case, exists, func, or_, select, true

from chamak.bookings.models import IS_ACTIVE, Booking
from chamak.context import UserContext
from chamak.core.errors import NotFoundError
from chamak.core.pagination import Page, fetch_page
from chamak.reminders.models import Reminder
from chamak.sites.models import Site
from chamak.sites.schemas import SiteFilter, SiteOverview, SiteQuery

DUE_WINDOW = timedelta(days=14)

# With a condition on the customer too, the planner can scan all of their bookings for each site.
IS_REMINDER_UNBOOKED = ~exists().where(
    Booking.site_id == Reminder.site_id,
    Booking.service_kind == Reminder.service_kind,
    IS_ACTIVE,
)
IS_SITE_BOOKED = exists().where(Booking.site_id == Site.id, IS_ACTIVE)
NEEDS_FIRST_VISIT = Site.last_serviced_at.is_(None) & ~IS_SITE_BOOKED

NEXT_REMINDER = (
    select(Reminder.due_date, Reminder.service_kind)
    .where(Reminder.site_id == Site.id, IS_REMINDER_UNBOOKED)
    .order_by(Reminder.due_date, Reminder.service_kind)
    .limit(1)
    .lateral("next_reminder")
)
NEXT_VISIT_DATE = (
    select(func.min(Booking.date)).where(Booking.site_id == Site.id, IS_ACTIVE).scalar_subquery()
)

SELECT_OVERVIEWS = (
    select(
        *Site.__table__.columns,
        NEXT_REMINDER.c.due_date.label("next_due_date"),
        NEXT_REMINDER.c.service_kind.label("next_due_kind"),
        NEXT_VISIT_DATE.label("next_visit_date"),
    )
    .select_from(Site)
    .outerjoin(NEXT_REMINDER, true())
)


def build_ownership_condition(context: UserContext) -> ColumnElement[bool]:
    return (Site.owner_id == context.user_id) & Site.deleted_at.is_(None)


def build_due_by_condition(context: UserContext, last_date: date) -> ColumnElement[bool]:
    return Site.id.in_(
        select(Reminder.site_id).where(
            Reminder.owner_id == context.user_id,
            Reminder.due_date <= last_date,
            IS_REMINDER_UNBOOKED,
        )
    )


def build_filter_condition(context: UserContext, site_filter: SiteFilter) -> ColumnElement[bool]:
    is_booked = Site.id.in_(
        select(Booking.site_id).where(Booking.customer_id == context.user_id, IS_ACTIVE)
    )
    match site_filter:
        case SiteFilter.DUE:
            needs_first_visit = Site.last_serviced_at.is_(None) & ~is_booked
            return needs_first_visit | build_due_by_condition(context, context.today + DUE_WINDOW)
        case SiteFilter.OVERDUE:
            return build_due_by_condition(context, context.today - timedelta(days=1))
        case SiteFilter.BOOKED:
            return is_booked
        case SiteFilter.ISSUES:
            return Site.has_issues.is_(True)


def build_search_condition(search: str) -> ColumnElement[bool]:
    columns = (Site.name, Site.address, Site.pincode)
    return or_(*(column.icontains(search, autoescape=True) for column in columns))


async def list_sites(context: UserContext, query: SiteQuery) -> Page[SiteOverview]:
    conditions = [build_ownership_condition(context)]
    if query.search:
        conditions.append(build_search_condition(query.search))
    if query.filter:
        conditions.append(build_filter_condition(context, query.filter))
    sort_key: list[Any] = [Site.name, Site.id]
    if query.sort == "due":
        default_due_date = case((NEEDS_FIRST_VISIT, context.today), else_=date.max)
        sort_key.insert(0, func.coalesce(NEXT_REMINDER.c.due_date, default_due_date))
    rows, next_cursor = await fetch_page(
        context.db, SELECT_OVERVIEWS.where(*conditions), query, sort_key
    )
    return Page(items=[SiteOverview.model_validate(row) for row in rows], next_cursor=next_cursor)


async def get_site_overview(context: UserContext, site_id: UUID) -> SiteOverview:
    statement = SELECT_OVERVIEWS.where(build_ownership_condition(context), Site.id == site_id)
    row = (await context.db.execute(statement)).first()
    if row is None:
        raise NotFoundError("site_not_found")
    return SiteOverview.model_validate(row)
