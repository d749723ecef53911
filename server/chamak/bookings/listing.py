"""Reads bookings as list rows."""

from typing import Any

from sqlalchemy import Row, case, func, select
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
from chamak.bookings.queries import build_visibility_condition
from chamak.bookings.references import encode_reference
from chamak.bookings.schemas import BookingListItem, BookingQuery, SiteAccess
from chamak.bookings.transitions import TRANSITIONS
from chamak.context import UserContext
from chamak.core.messages import select_translation
from chamak.core.pagination import Page, fetch_page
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


def is_cancellable(context: UserContext, row: BookingRow) -> bool:
    if row.status not in TRANSITIONS[BookingEventType.CANCELLED].sources:
        return False
    if context.role is Role.CUSTOMER:
        return get_change_deadline(row.date, context.today) is not None
    return context.role is Role.ADMIN


def is_site_access_visible(context: UserContext, status: BookingStatus) -> bool:
    return context.role is not Role.PROVIDER or status in ACTIVE_STATUSES


def build_summary_fields(context: UserContext, row: BookingRow) -> dict[str, Any]:
    """Return the `BookingSummary` fields of a row that extends SELECT_SUMMARIES."""
    return row._asdict() | {
        "reference": encode_reference(row.number),
        "service_name": select_translation(context.language, row.service_name, row.service_name_hi),
        "can_cancel": is_cancellable(context, row),
    }


def build_list_item(context: UserContext, row: BookingRow) -> BookingListItem:
    fields = build_summary_fields(context, row)
    if context.role is Role.PROVIDER and is_site_access_visible(context, row.status):
        fields["site_access"] = SiteAccess.model_validate(row)
    return BookingListItem.model_validate(fields)


async def list_bookings(context: UserContext, query: BookingQuery) -> Page[BookingListItem]:
    """Upcoming bookings are sorted by ascending date, and all others by descending date."""
    statement = SELECT_SUMMARIES_WITH_ACCESS if context.role is Role.PROVIDER else SELECT_SUMMARIES
    conditions = [build_visibility_condition(context)]
    if query.period:
        conditions.append(IS_ACTIVE if query.period == "upcoming" else ~IS_ACTIVE)
    if query.status:
        conditions.append(Booking.status == query.status)
    if query.site_id:
        conditions.append(Booking.site_id == query.site_id)
    rows, next_cursor = await fetch_page(
        context.db,
        statement.where(*conditions),
        query,
        [Booking.date, Booking.number],
        descending=query.period != "upcoming",
    )
    return Page(items=[build_list_item(context, row) for row in rows], next_cursor=next_cursor)
