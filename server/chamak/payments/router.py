from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from chamak.context import AsAdmin, AsProvider, AsUser
from chamak.core.pagination import Page
from chamak.payments import service
from chamak.payments.schemas import PaymentRecord, PaymentResponse, UnpaidBooking, UnpaidQuery

router = APIRouter(tags=["payments"])


@router.get("/bookings/{booking_id}/payment")
async def get_payment(context: AsUser, booking_id: UUID) -> PaymentResponse:
    payment, booking = await service.get_payment(context, booking_id)
    return await service.build_payment_response(context, payment, booking)


@router.post("/bookings/{booking_id}/payment/cash")
async def record_cash_payment(context: AsProvider, booking_id: UUID) -> PaymentResponse:
    payment, booking = await service.get_payment(context, booking_id, lock=True)
    await service.record_cash(context, payment, booking)
    return await service.build_payment_response(context, payment, booking)


@router.put("/admin/bookings/{booking_id}/payment")
async def save_payment(context: AsAdmin, booking_id: UUID, body: PaymentRecord) -> PaymentResponse:
    payment, booking = await service.get_payment(context, booking_id, lock=True)
    await service.save_record(context, payment, booking, body)
    return await service.build_payment_response(context, payment, booking)


@router.delete("/admin/bookings/{booking_id}/payment")
async def delete_payment(context: AsAdmin, booking_id: UUID) -> PaymentResponse:
    payment, booking = await service.get_payment(context, booking_id, lock=True)
    await service.save_record(context, payment, booking, None)
    return await service.build_payment_response(context, payment, booking)


@router.get("/admin/unpaid-bookings")
async def list_unpaid_bookings(
    context: AsAdmin, query: Annotated[UnpaidQuery, Query()]
) -> Page[UnpaidBooking]:
    return await service.list_unpaid_bookings(context, query)
