"""Confirms new bookings. A batch uses the same two steps as a single booking."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from chamak.bookings.calendar import check_date_is_bookable
from chamak.bookings.insertion import encode_bytea, insert_bookings
from chamak.bookings.models import Booking, BookingStatus
from chamak.bookings.schemas import BookingCreate
from chamak.bookings.snapshots import copy_service_fields, copy_site_fields
from chamak.catalogue.models import Service
from chamak.catalogue.pricing import calculate_quote
from chamak.catalogue.service import require_active_service
from chamak.context import UserContext
from chamak.core.errors import ConflictError, DomainError, InvalidInputError, NotFoundError
from chamak.core.idempotency import compute_request_digest, find_retried_id
from chamak.sites.listing import IS_OWN_SITE
from chamak.sites.models import Site

LOCK_SITE_WITH_SERVICE = (
    select(Site, Service)
    .outerjoin(Service, Service.id == bindparam("service_id"))
    .where(IS_OWN_SITE, Site.id == bindparam("site_id"))
    .with_for_update(key_share=True, of=Site)
)


def build_booking_row(
    context: UserContext, body: BookingCreate, site: Site, service: Service
) -> dict[str, Any]:
    """Check `body` against the current quote, and return the booking's column values."""
    if not body.scope_accepted:
        raise InvalidInputError("scope_not_accepted", field="scopeAccepted")
    check_date_is_bookable(body.date, context.today, context.role)
    quote = calculate_quote(service.base_price, service.per_kw_price, site.capacity_kw)
    if quote.total != body.expected_total:
        raise ConflictError("quote_changed")
    return {
        **copy_site_fields(site),
        **copy_service_fields(service),
        "id": body.id or uuid4(),
        "request_digest": encode_bytea(compute_request_digest(context.user_id, body)),
        "customer_id": context.user_id,
        "site_id": site.id,
        "service_id": service.id,
        "date": body.date,
        "slot": body.slot,
        "status": BookingStatus.REQUESTED,
        "scope_accepted": True,
        "capacity_kw": site.capacity_kw,
        "billed_kw": quote.billed_kw,
        "subtotal": quote.subtotal,
        "gst": quote.gst,
        "total": quote.total,
        "created_at": context.now,
    }


async def book_free_slot(context: UserContext, body: BookingCreate) -> UUID:
    parameters = context.parameters | {"site_id": body.site_id, "service_id": body.service_id}
    row = (await context.db.execute(LOCK_SITE_WITH_SERVICE, parameters)).first()
    if row is None:
        raise NotFoundError("site_not_found")
    site, service = row.Site, require_active_service(row.Service)
    bookings = await insert_bookings(context, [build_booking_row(context, body, site, service)])
    if not bookings:
        raise ConflictError("slot_taken", field="slot")
    return bookings[0].id


async def create_booking(context: UserContext, body: BookingCreate) -> UUID:
    """Look for an earlier attempt only after a refusal, which saves a new booking two queries.

    `book_free_slot` refuses every retry, because `insert_bookings` skips an id that exists.
    """
    try:
        return await book_free_slot(context, body)
    except DomainError:
        if retried_id := await find_retried_id(context.db, Booking, context.user_id, body):
            return retried_id
        raise
