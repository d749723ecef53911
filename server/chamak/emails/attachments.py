"""The files that are rendered when an email is sent. Their subject is a booking."""

from uuid import UUID

from chamak.accounts.models import Role
from chamak.bookings.models import Booking
from chamak.context import Context, UserContext
from chamak.documents.responses import PdfFile
from chamak.documents.service import create_invoice_pdf, create_report_pdf, load_report
from chamak.emails.models import EmailType
from chamak.invoices.reading import get_invoice

TYPES_WITH_ATTACHMENTS = {
    EmailType.BOOKING_COMPLETED,
    EmailType.INVOICE_ISSUED,
    EmailType.INVOICE_COPY,
}


async def render_attachments(
    context: Context, email_type: EmailType, booking_id: UUID | None
) -> list[PdfFile]:
    if email_type not in TYPES_WITH_ATTACHMENTS or booking_id is None:
        return []
    booking = await context.db.get_one(Booking, booking_id)
    reader = UserContext(**vars(context), user_id=booking.customer_id, role=Role.CUSTOMER)
    invoice = await get_invoice(reader, booking_id)
    files = [await create_invoice_pdf(invoice)] if invoice.number else []
    if email_type is EmailType.BOOKING_COMPLETED:
        files.append(await create_report_pdf(reader, await load_report(reader, booking_id)))
    return files
