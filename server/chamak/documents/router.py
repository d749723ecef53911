from uuid import UUID

from fastapi import APIRouter, Response

from chamak.context import AsCustomerOrAdmin
from chamak.documents import service
from chamak.documents.responses import PDF_RESPONSES, build_pdf_response
from chamak.invoices.reading import get_invoice

router = APIRouter(tags=["documents"], responses=PDF_RESPONSES, default_response_class=Response)


@router.get("/bookings/{booking_id}/invoice.pdf")
async def download_invoice(context: AsCustomerOrAdmin, booking_id: UUID) -> Response:
    invoice = await get_invoice(context, booking_id)
    await context.release_connection()
    return build_pdf_response(await service.create_invoice_pdf(invoice))


@router.get("/bookings/{booking_id}/report.pdf")
async def download_report(context: AsCustomerOrAdmin, booking_id: UUID) -> Response:
    report = await service.load_report(context, booking_id)
    await context.release_connection()
    return build_pdf_response(await service.create_report_pdf(context, report))
