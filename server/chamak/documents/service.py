"""Loads the data of a document and renders it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from chamak.bookings.detail import get_booking_detail
from chamak.bookings.schemas import BookingDetail
from chamak.context import Context, UserContext
from chamak.core.errors import ConflictError, NotFoundError
from chamak.core.processes import run_in_process
from chamak.documents.rendering import ReportContent, render_invoice, render_report
from chamak.documents.responses import PdfFile
from chamak.invoices.schemas import InvoiceResponse
from chamak.reports.schemas import ReportResponse
from chamak.uploads.models import Upload


@dataclass(frozen=True)
class StoredReport:
    booking: BookingDetail
    report: ReportResponse
    before_keys: list[str]
    after_keys: list[str]


async def create_invoice_pdf(invoice: InvoiceResponse) -> PdfFile:
    if invoice.number is None:
        raise ConflictError("invoice_pending")
    name = f"invoice-{invoice.number.replace('/', '-')}.pdf"
    return PdfFile(name, await run_in_process(render_invoice, invoice))


async def list_file_keys(context: Context, upload_ids: list[UUID]) -> list[str]:
    uploads = await context.db.scalars(select(Upload).where(Upload.id.in_(upload_ids)))
    file_keys = {upload.id: upload.file_key for upload in uploads}
    return [file_keys[upload_id] for upload_id in upload_ids if upload_id in file_keys]


async def load_report(context: UserContext, booking_id: UUID) -> StoredReport:
    booking = await get_booking_detail(context, booking_id)
    if booking.report is None:
        raise NotFoundError("report_not_found")
    return StoredReport(
        booking=booking,
        report=booking.report,
        before_keys=await list_file_keys(context, booking.report.before_photos),
        after_keys=await list_file_keys(context, booking.report.after_photos),
    )


async def create_report_pdf(context: Context, stored: StoredReport) -> PdfFile:
    """Needs no database connection."""
    storage = context.runtime.storage
    content = ReportContent(
        booking=stored.booking,
        report=stored.report,
        before_photos=[await storage.read_file(key) for key in stored.before_keys],
        after_photos=[await storage.read_file(key) for key in stored.after_keys],
        language=context.language,
    )
    name = f"service-report-{stored.booking.reference}.pdf"
    return PdfFile(name, await run_in_process(render_report, content))
