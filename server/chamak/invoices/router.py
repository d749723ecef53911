from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from chamak.context import AsAdmin, AsCustomerOrAdmin
from chamak.core.spreadsheets import CSV_RESPONSES, CsvResponse
from chamak.invoices import reading
from chamak.invoices.register import export_register
from chamak.invoices.schemas import InvoiceResponse

router = APIRouter(tags=["invoices"])


@router.get("/bookings/{booking_id}/invoice")
async def get_invoice(context: AsCustomerOrAdmin, booking_id: UUID) -> InvoiceResponse:
    return await reading.get_invoice(context, booking_id)


@router.get("/admin/invoices.csv", response_class=Response, responses=CSV_RESPONSES)
async def export_invoice_register(
    context: AsAdmin,
    first_date: Annotated[date, Query(alias="from")],
    last_date: Annotated[date, Query(alias="to")],
) -> CsvResponse:
    return CsvResponse(await export_register(context, first_date, last_date))
