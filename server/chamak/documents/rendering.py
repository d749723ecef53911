"""What a child process runs. Only a child imports fpdf2, which takes 22 MB of memory."""

from dataclasses import dataclass

from chamak.bookings.schemas import BookingDetail
from chamak.core.messages import Language, translate_message
from chamak.invoices.schemas import InvoiceResponse
from chamak.reports.schemas import ReportResponse


@dataclass(frozen=True)
class ReportContent:
    booking: BookingDetail
    report: ReportResponse
    before_photos: list[bytes]
    after_photos: list[bytes]
    language: Language

    def translate_label(self, name: str) -> str:
        return translate_message(f"report_pdf_{name}", self.language)


def render_invoice(invoice: InvoiceResponse) -> bytes:
    from chamak.documents.invoice_pdf import draw_invoice

    return draw_invoice(invoice)


def render_report(content: ReportContent) -> bytes:
    from chamak.documents.report_pdf import draw_report

    return draw_report(content)
