"""Quotes and books one service for many sites, in a constant number of queries."""

from collections.abc import Collection, Sequence
from typing import Literal
from uuid import UUID, uuid4, uuid5

from sqlalchemy import select

from chamak.bookings.batch_schemas import (
    BatchBooking,
    BatchCreate,
    BatchQuote,
    BatchRefusal,
    BatchResult,
)
from chamak.bookings.creation import build_booking_row
from chamak.bookings.insertion import insert_bookings
from chamak.bookings.models import Booking
from chamak.bookings.schemas import BookingCreate
from chamak.catalogue.pricing import calculate_quote
from chamak.catalogue.schemas import ServiceResponse
from chamak.catalogue.service import get_active_service, list_active_services
from chamak.context import UserContext
from chamak.core.errors import ConflictError, InvalidInputError, NotFoundError
from chamak.core.idempotency import compute_request_digest
from chamak.core.messages import translate_message
from chamak.sites.models import Site
from chamak.sites.service import select_own_sites


def sum_quotes(service: ServiceResponse, sites: Sequence[Site]) -> BatchQuote:
    quotes = {
        site.id: calculate_quote(service.base_price, service.per_kw_price, site.capacity_kw)
        for site in sites
    }
    return BatchQuote(
        service_id=service.id,
        service=service,
        base_price=service.base_price,
        per_kw_price=service.per_kw_price,
        billed_kw=sum(quote.billed_kw for quote in quotes.values()),
        subtotal=sum(quote.subtotal for quote in quotes.values()),
        gst=sum(quote.gst for quote in quotes.values()),
        total=sum(quote.total for quote in quotes.values()),
        site_totals={site_id: quote.total for site_id, quote in quotes.items()},
    )


async def list_batch_quotes(context: UserContext, site_ids: list[UUID]) -> list[BatchQuote]:
    sites = (await context.db.scalars(select_own_sites(context).where(Site.id.in_(site_ids)))).all()
    if len(sites) != len(set(site_ids)):
        raise NotFoundError("site_not_found")
    return [sum_quotes(service, sites) for service in await list_active_services(context)]


def split_batch(body: BatchCreate) -> dict[UUID, BookingCreate]:
    """Return one request per site id. A retry of the batch yields the same booking ids."""
    batch_id = body.id or uuid4()
    requests = {
        item.site_id: BookingCreate(
            **dict(item),
            id=uuid5(batch_id, str(item.site_id)),
            service_id=body.service_id,
            scope_accepted=body.scope_accepted,
        )
        for item in body.items
    }
    if len(requests) != len(body.items):
        raise InvalidInputError("batch_repeats_site", field="items")
    return requests


async def lock_sites(context: UserContext, site_ids: Collection[UUID]) -> Sequence[Site]:
    """Lock in the order of the ids, so that overlapping batches cannot deadlock."""
    statement = select_own_sites(context).where(Site.id.in_(site_ids)).order_by(Site.id)
    return (await context.db.scalars(statement.with_for_update(key_share=True))).all()


async def find_retried_bookings(
    context: UserContext, requests: list[BookingCreate]
) -> dict[UUID, Booking]:
    """Return, by site id, the bookings that an earlier attempt at `requests` created."""
    digests = {request.id: compute_request_digest(context.user_id, request) for request in requests}
    bookings = (await context.db.scalars(select(Booking).where(Booking.id.in_(digests)))).all()
    if any(booking.request_digest != digests[booking.id] for booking in bookings):
        raise ConflictError("id_reused")
    return {booking.site_id: booking for booking in bookings}


def build_refusal(context: UserContext, site_id: UUID, *, site_exists: bool) -> BatchRefusal:
    code: Literal["slot_taken", "site_not_found"] = (
        "slot_taken" if site_exists else "site_not_found"
    )
    message = translate_message(code, context.language)
    return BatchRefusal(site_id=site_id, code=code, message=message)


async def create_batch(context: UserContext, body: BatchCreate) -> BatchResult:
    """A taken slot or a missing site refuses that site only. Any other refusal books nothing."""
    requests = split_batch(body)
    # The locks also make a concurrent retry wait for the first attempt.
    sites = {site.id: site for site in await lock_sites(context, requests.keys())}
    bookings = await find_retried_bookings(context, [requests[site_id] for site_id in sites])
    if new_site_ids := [key for key in requests if key in sites and key not in bookings]:
        service = await get_active_service(context, body.service_id)
        rows = [
            build_booking_row(context, requests[site_id], sites[site_id], service)
            for site_id in new_site_ids
        ]
        bookings |= {booking.site_id: booking for booking in await insert_bookings(context, rows)}
    return BatchResult(
        bookings=[
            BatchBooking.model_validate(bookings[site_id])
            for site_id in requests
            if site_id in bookings
        ],
        refusals=[
            build_refusal(context, site_id, site_exists=site_id in sites)
            for site_id in requests
            if site_id not in bookings
        ],
    )
