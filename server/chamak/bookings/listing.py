"""Reads bookings as list rows."""

from datetime import date
from functools import cache
from typing import Any

from sqlalchemy import Row, bindparam, case, func, select
from sqlalchemy.orm import aliased

from chamak.accounts.models import Role, User
from chamak.bookings.calendar import get_change_deadline
from chamak.bookings.models import (
    ACTIVE_STATUSES,
    IS_ACTIVE,
    Booking,
    BookingEventType,
    BookingStatus,
)
from chamak.bookings.queries import build_role_condition
from chamak.bookings.references import encode_reference
from chamak.bookings.schemas import BookingListItem, BookingQuery, SiteAccess
from chamak.bookings.transitions import TRANSITIONS
from chamak.context import USER_ID, UserContext
from chamak.core.messages import select_translation
from chamak.core.pagination import Page, Paginator
from chamak.providers.models import ProviderProfile, ProviderStatus
from chamak.sites.models import Site

BookingRow = Row[*tuple[Any, ...]]

Customer = aliased(User, name="customer")
Provider = aliased(User, name="provider")

IS_CUSTOMER_VISIBLE = Customer.deletion_requested_at.is_(None)
IS_PROVIDER_VISIBLE = Provider.deletion_requested_at.is_(None)

SELECT_SUMMARIES = (
    select(
        Booking.id,
        Booking.number,
        Booking.site_id,
        Booking.site_name,
        Booking.service_id,
        Booking.service_name,
        Booking.service_name_hi,
        Booking.service_kind,
        Booking.capacity_kw,
        Booking.date,
        Booking.slot,
        Booking.status,
        Booking.subtotal,
        Booking.gst,
        Booking.total,
        Booking.pincode,
        Booking.provider_id,
        case((IS_PROVIDER_VISIBLE, ProviderProfile.business_name)).label("provider_name"),
        func.coalesce(ProviderProfile.status == ProviderStatus.VERIFIED, False).label(
            "provider_verified"
        ),
    )
    .outerjoin(Provider, Provider.id == Booking.provider_id)
    .outerjoin(ProviderProfile, ProviderProfile.user_id == Booking.provider_id)
)

SELECT_SUMMARIES_WITH_ACCESS = (
    SELECT_SUMMARIES.add_columns(
        Booking.address,
        Site.lat,
        Site.lng,
        Site.access_notes,
        case((IS_CUSTOMER_VISIBLE, func.coalesce(Site.contact_name, Customer.name))).label(
            "contact_name"
        ),
        case((IS_CUSTOMER_VISIBLE, func.coalesce(Site.contact_phone, Customer.phone))).label(
            "contact_phone"
        ),
    )
    .join(Site, Site.id == Booking.site_id)
    .join(Customer, Customer.id == Booking.customer_id)
)


def is_cancellable(context: UserContext, status: BookingStatus, visit_date: date) -> bool:
    if status not in TRANSITIONS[BookingEventType.CANCELLED].sources:
        return False
    if context.role is Role.CUSTOMER:
        return get_change_deadline(visit_date, context.today) is not None
    return context.role is Role.ADMIN


def is_site_access_visible(context: UserContext, status: BookingStatus) -> bool:
    return context.role is not Role.PROVIDER or status in ACTIVE_STATUSES


def build_summary_fields(context: UserContext, row: BookingRow) -> dict[str, Any]:
    """Return the `BookingSummary` fields of a row that extends SELECT_SUMMARIES."""
    fields = row._asdict()
    fields["reference"] = encode_reference(fields["number"])
    fields["can_cancel"] = is_cancellable(context, fields["status"], fields["date"])
    fields["service_name"] = select_translation(
        context.language, fields["service_name"], fields["service_name_hi"]
    )
    return fields


def build_list_item(context: UserContext, row: BookingRow) -> BookingListItem:
    fields = build_summary_fields(context, row)
    if context.role is Role.PROVIDER and is_site_access_visible(context, row.status):
        fields["site_access"] = SiteAccess.model_validate(fields)
    return BookingListItem.model_validate(fields)


@cache
def get_paginator(
    role: Role, period: str | None, status: BookingStatus | None, *, has_site_filter: bool
) -> Paginator:
    """Upcoming bookings are sorted by ascending date, and all others by descending date."""
    statement = SELECT_SUMMARIES_WITH_ACCESS if role is Role.PROVIDER else SELECT_SUMMARIES
    conditions = [build_role_condition(role, USER_ID)]
    if period:
        conditions.append(IS_ACTIVE if period == "upcoming" else ~IS_ACTIVE)
    if status:
        conditions.append(Booking.status == status)
    if has_site_filter:
        conditions.append(Booking.site_id == bindparam("site_id"))
    sort_key = [Booking.date, Booking.number]
    return Paginator(statement.where(*conditions), sort_key, descending=period != "upcoming")


async def list_bookings(context: UserContext, query: BookingQuery) -> Page[BookingListItem]:
    paginator = get_paginator(
        context.role, query.period, query.status, has_site_filter=query.site_id is not None
    )
    # The rows hold no ORM objects, so the session's connection can read them at less cost.
    rows, next_cursor = await paginator.fetch_page(
        await context.db.connection(), query, user_id=context.user_id, site_id=query.site_id
    )
    return Page(items=[build_list_item(context, row) for row in rows], next_cursor=next_cursor)
