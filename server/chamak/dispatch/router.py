from uuid import UUID

from fastapi import APIRouter

from chamak.bookings import actions
from chamak.bookings.detail import get_booking_detail
from chamak.bookings.schemas import BookingDetail
from chamak.bookings.transitions import lock_booking
from chamak.context import AsAdmin
from chamak.dispatch.schemas import AssignRequest

router = APIRouter(tags=["dispatch"])


@router.post("/admin/bookings/{booking_id}/assign")
async def assign_booking(context: AsAdmin, booking_id: UUID, body: AssignRequest) -> BookingDetail:
    await actions.assign_booking(context, await lock_booking(context, booking_id), body.provider_id)
    return await get_booking_detail(context, booking_id)
