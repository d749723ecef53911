import datetime as dt
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from chamak.bookings import actions, batch, creation, listing
from chamak.bookings.batch_schemas import BatchCreate, BatchQuote, BatchQuoteRequest, BatchResult
from chamak.bookings.calendar import get_change_deadline, list_bookable_dates
from chamak.bookings.detail import get_booking_detail
from chamak.bookings.history import export_history
from chamak.bookings.schemas import (
    BookableDate,
    BookingCreate,
    BookingDetail,
    BookingListItem,
    BookingQuery,
    BookingSchedule,
    ReasonRequest,
)
from chamak.bookings.transitions import lock_booking
from chamak.context import AsCustomer, AsCustomerOrAdmin, AsProvider, AsUser
from chamak.core.pagination import Page
from chamak.core.spreadsheets import CSV_RESPONSES, CsvResponse

router = APIRouter(tags=["bookings"])


@router.get("/bookings")
async def list_bookings(
    context: AsUser, query: Annotated[BookingQuery, Query()]
) -> Page[BookingListItem]:
    return await listing.list_bookings(context, query)


@router.post("/bookings", status_code=201)
async def create_booking(context: AsCustomer, body: BookingCreate) -> BookingDetail:
    return await get_booking_detail(context, await creation.create_booking(context, body))


@router.post("/bookings/batch/quotes")
async def list_batch_quotes(context: AsCustomer, body: BatchQuoteRequest) -> Page[BatchQuote]:
    """A POST, because the site ids do not fit in a URL. It changes nothing."""
    return Page(items=await batch.list_batch_quotes(context, body.site_ids), next_cursor=None)


@router.post("/bookings/batch")
async def create_booking_batch(context: AsCustomer, body: BatchCreate) -> BatchResult:
    return await batch.create_batch(context, body)


@router.get("/bookings.csv", response_class=Response, responses=CSV_RESPONSES)
async def export_booking_history(
    context: AsCustomer,
    first_date: Annotated[dt.date, Query(alias="from")],
    last_date: Annotated[dt.date, Query(alias="to")],
) -> CsvResponse:
    return CsvResponse(await export_history(context, first_date, last_date))


@router.get("/booking-dates")
async def list_booking_dates(context: AsCustomerOrAdmin) -> Page[BookableDate]:
    items = [
        BookableDate(date=date, change_deadline=get_change_deadline(date, context.today))
        for date in list_bookable_dates(context.today, context.role)
    ]
    return Page(items=items, next_cursor=None)


@router.get("/bookings/{booking_id}")
async def get_booking(context: AsUser, booking_id: UUID) -> BookingDetail:
    return await get_booking_detail(context, booking_id)


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(
    context: AsCustomerOrAdmin, booking_id: UUID, body: ReasonRequest
) -> BookingDetail:
    await actions.cancel_booking(context, await lock_booking(context, booking_id), body.reason)
    return await get_booking_detail(context, booking_id)


@router.post("/bookings/{booking_id}/reschedule")
async def reschedule_booking(
    context: AsCustomerOrAdmin, booking_id: UUID, body: BookingSchedule
) -> BookingDetail:
    await actions.reschedule_booking(context, await lock_booking(context, booking_id), body)
    return await get_booking_detail(context, booking_id)


@router.post("/bookings/{booking_id}/start")
async def start_booking(context: AsProvider, booking_id: UUID) -> BookingDetail:
    await actions.start_booking(context, await lock_booking(context, booking_id))
    return await get_booking_detail(context, booking_id)


@router.post("/bookings/{booking_id}/decline", status_code=204)
async def decline_booking(context: AsProvider, booking_id: UUID, body: ReasonRequest) -> None:
    await actions.decline_booking(context, await lock_booking(context, booking_id), body.reason)
