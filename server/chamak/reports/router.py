from uuid import UUID

from fastapi import APIRouter

from chamak.bookings.detail import get_booking_detail
from chamak.bookings.schemas import BookingDetail
from chamak.context import AsCustomer, AsProvider
from chamak.reports import service
from chamak.reports.schemas import RatingCreate, ReportCreate

router = APIRouter(tags=["reports"])


@router.post("/bookings/{booking_id}/report")
async def submit_report(context: AsProvider, booking_id: UUID, body: ReportCreate) -> BookingDetail:
    await service.submit_report(context, booking_id, body)
    return await get_booking_detail(context, booking_id)


@router.post("/bookings/{booking_id}/rating")
async def rate_booking(context: AsCustomer, booking_id: UUID, body: RatingCreate) -> BookingDetail:
    await service.rate_booking(context, booking_id, body)
    return await get_booking_detail(context, booking_id)
