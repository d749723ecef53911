"""Reads sites with their due dates and visits. docs/rules/sites.md defines each filter."""

from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, bindparam, case, exists, func, or_, select

from chamak.bookings.models import IS_ACTIVE, Booking
from chamak.context import TODAY, USER_ID, UserContext
from chamak.core.database import escape_like
from chamak.core.errors import NotFoundError
from chamak.core.pagination import Page, Paginator
from chamak.reminders.models import Reminder
from chamak.sites.models import Site
from chamak.sites.schemas import SiteFilter, SiteOverview, SiteQuery

DUE_WINDOW_DAYS = 14


def build_ownership_condition(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return (Site.owner_id == user_id) & Site.deleted_at.is_(None)


IS_OWN_SITE = build_ownership_condition(USER_ID)
IS_BOOKED = Site.id.in_(select(Booking.site_id).where(Booking.customer_id == USER_ID, IS_ACTIVE))
NEEDS_FIRST_VISIT = Site.last_serviced_at.is_(None) & ~IS_BOOKED

# With a condition on the customer too, the planner can scan all of their bookings for each site.
IS_REMINDER_UNBOOKED = ~exists().where(
    Booking.site_id == Reminder.site_id,
    Booking.service_kind == Reminder.service_kind,
    IS_ACTIVE,
)
SELECT_REMINDED_SITES = select(Reminder.site_id).where(
    Reminder.owner_id == USER_ID, IS_REMINDER_UNBOOKED
)

FILTER_CONDITIONS = {
    SiteFilter.DUE: or_(
        NEEDS_FIRST_VISIT,
        Site.id.in_(SELECT_REMINDED_SITES.where(Reminder.due_date <= TODAY + DUE_WINDOW_DAYS)),
    ),
    SiteFilter.OVERDUE: Site.id.in_(SELECT_REMINDED_SITES.where(Reminder.due_date < TODAY)),
    SiteFilter.BOOKED: IS_BOOKED,
    SiteFilter.ISSUES: Site.has_issues.is_(True),
}
MATCHES_SEARCH = or_(
    *(column.ilike(bindparam("pattern")) for column in (Site.name, Site.address, Site.pincode))
)

SELECT_NEXT_REMINDER = (
    select(Reminder.due_date)
    .where(Reminder.site_id == Site.id, IS_REMINDER_UNBOOKED)
    .order_by(Reminder.due_date, Reminder.service_kind)
    .limit(1)
)
SELECT_OVERVIEWS = select(
    *Site.__table__.columns,
    SELECT_NEXT_REMINDER.label("next_due_date"),
    SELECT_NEXT_REMINDER.with_only_columns(Reminder.service_kind).label("next_due_kind"),
    select(func.min(Booking.date))
    .where(Booking.site_id == Site.id, IS_ACTIVE)
    .label("next_visit_date"),
).where(IS_OWN_SITE)
SELECT_OVERVIEW = SELECT_OVERVIEWS.where(Site.id == bindparam("site_id"))


@cache
def get_paginator(site_filter: SiteFilter | None, sort: str, *, has_search: bool) -> Paginator:
    statement = SELECT_OVERVIEWS
    if has_search:
        statement = statement.where(MATCHES_SEARCH)
    if site_filter:
        statement = statement.where(FILTER_CONDITIONS[site_filter])
    sort_key: list[Any] = [Site.sort_name, Site.id]
    if sort == "due":
        default_due_date = case((NEEDS_FIRST_VISIT, TODAY), else_=date.max)
        sort_key.insert(0, func.coalesce(SELECT_NEXT_REMINDER.scalar_subquery(), default_due_date))
    return Paginator(statement, sort_key)


async def list_sites(context: UserContext, query: SiteQuery) -> Page[SiteOverview]:
    paginator = get_paginator(query.filter, query.sort, has_search=bool(query.search))
    rows, next_cursor = await paginator.fetch_page(
        context.db, query, **context.parameters, pattern=f"%{escape_like(query.search or '')}%"
    )
    return Page(items=[SiteOverview.from_row(row) for row in rows], next_cursor=next_cursor)


async def get_site_overview(context: UserContext, site_id: UUID) -> SiteOverview:
    result = await context.db.execute(SELECT_OVERVIEW, context.parameters | {"site_id": site_id})
    row = result.first()
    if row is None:
        raise NotFoundError("site_not_found")
    return SiteOverview.from_row(row)
