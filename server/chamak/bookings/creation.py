"""Confirms a new booking."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid4

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from chamak.bookings.calendar import check_date_is_bookable
from chamak.bookings.models import UNIQUE_SLOT_INDEX, Booking, BookingEventType, BookingStatus
from chamak.bookings.schemas import BookingCreate
from chamak.bookings.snapshots import copy_service_fields, copy_site_fields
from chamak.bookings.transitions import record_event
from chamak.catalogue.pricing import calculate_quote
from chamak.catalogue.service import get_active_service
from chamak.context import UserContext
from chamak.core.errors import ConflictError, InvalidInputError
from chamak.core.idempotency import compute_request_digest, find_retried_id
from chamak.sites.service import get_site


@contextmanager
def report_slot_conflict() -> Iterator[None]:
    """Convert a violation of the one-booking-per-slot index to a 409."""
    try:
        yield
    except IntegrityError as error:
        cause = error.orig
        if isinstance(cause, UniqueViolation) and cause.diag.constraint_name == UNIQUE_SLOT_INDEX:
            raise ConflictError("slot_taken", field="slot") from None
        raise


async def create_booking(context: UserContext, body: BookingCreate) -> UUID:
    if retried_id := await find_retried_id(context.db, Booking, context.user_id, body):
        return retried_id
    site = await get_site(context, body.site_id, lock=True)
    if not body.scope_accepted:
        raise InvalidInputError("scope_not_accepted", field="scopeAccepted")
    check_date_is_bookable(body.date, context.today, context.role)
    service = await get_active_service(context, body.service_id)
    quote = calculate_quote(service.base_price, service.per_kw_price, site.capacity_kw)
    if quote.total != body.expected_total:
        raise ConflictError("quote_changed")
    booking = Booking(
        **copy_site_fields(site),
        **copy_service_fields(service),
        id=body.id or uuid4(),
        request_digest=compute_request_digest(context.user_id, body),
        customer_id=context.user_id,
        site_id=site.id,
        service_id=service.id,
        date=body.date,
        slot=body.slot,
        status=BookingStatus.REQUESTED,
        scope_accepted=True,
        capacity_kw=site.capacity_kw,
        billed_kw=quote.billed_kw,
        subtotal=quote.subtotal,
        gst=quote.gst,
        total=quote.total,
        created_at=context.now,
    )
    context.db.add(booking)
    with report_slot_conflict():
        await context.db.flush()
    await record_event(context, booking, BookingEventType.REQUESTED)
    return booking.id
