"""Loads the data of a document and renders it."""

from uuid import UUID

from sqlalchemy import select

from chamak.bookings.detail import get_booking_detail
from chamak.context import Context, UserContext
from chamak.core.errors import ConflictError, NotFoundError
from chamak.core.processes import run_in_process
from chamak.documents.rendering import ReportContent, render_invoice, render_report
from chamak.documents.responses import PdfFile
from chamak.invoices.schemas import InvoiceResponse
from chamak.uploads.models import Upload


async def create_invoice_pdf(invoice: InvoiceResponse) -> PdfFile:
    if invoice.number is None:
        raise ConflictError("invoice_pending")
    name = f"invoice-{invoice.number.replace('/', '-')}.pdf"
    return PdfFile(name, await run_in_process(render_invoice, invoice))


async def read_photos(context: Context, upload_ids: list[UUID]) -> list[bytes]:
    uploads = await context.db.scalars(select(Upload).where(Upload.id.in_(upload_ids)))
    return [
        await context.runtime.storage.read_file(upload.file_key)
        for upload in sorted(uploads, key=lambda upload: upload_ids.index(upload.id))
    ]


async def load_report_content(context: UserContext, booking_id: UUID) -> ReportContent:
    booking = await get_booking_detail(context, booking_id)
    if booking.report is None:
        raise NotFoundError("report_not_found")
    return ReportContent(
        booking=booking,
        report=booking.report,
        before_photos=await read_photos(context, booking.report.before_photos),
        after_photos=await read_photos(context, booking.report.after_photos),
        language=context.language,
    )


async def create_report_pdf(content: ReportContent) -> PdfFile:
    name = f"service-report-{content.booking.reference}.pdf"
    return PdfFile(name, await run_in_process(render_report, content))
