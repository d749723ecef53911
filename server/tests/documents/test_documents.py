from io import BytesIO

from pypdf import PdfReader

from chamak.documents.layout import list_script_fonts
from dev import scenarios
from tests.responses import get_refusal


def read_pdf(user, booking, name):
    return PdfReader(BytesIO(user.send_request("GET", f"/bookings/{booking['id']}/{name}").content))


def test_invoice_pdf_has_every_mandatory_field(business, customer, completed_booking):
    text = read_pdf(customer, completed_booking, "invoice.pdf").pages[0].extract_text()

    expected_texts = [
        "CH/26-27/000001",
        "20 January 2027",
        "GSTIN 29AAPFU0939F1ZR",
        "Riya Sharma",
        "12 Lake Road, Bengaluru 560001",
        "SAC 998539",
        "₹1,100.00",
        "CGST at 9%",
        "₹1,298.00",
        "reverse charge",
        "Kavya Nair",
    ]
    assert [expected for expected in expected_texts if expected not in text] == []


def test_pending_invoice_has_no_pdf(customer, completed_booking):
    response = customer.send_request("GET", f"/bookings/{completed_booking['id']}/invoice.pdf")

    assert get_refusal(response) == (409, "invoice_pending")


def test_report_pdf_keeps_markup_in_notes_as_text(customer, provider, started_booking):
    scenarios.complete_booking(provider, started_booking, notes="<b>Done</b> **today** {nb}")

    text = read_pdf(customer, started_booking, "report.pdf").pages[0].extract_text()

    assert "<b>Done</b> **today** {nb}" in text


def test_fonts_follow_scripts_in_text():
    assert list_script_fonts("₹5 छत ಮನೆ 🙂") == ["NotoSansDevanagari", "NotoSansKannada"]


def test_completion_email_carries_invoice_and_report(business, client, adapters, completed_booking):
    client.post("/dev/jobs/run")

    [email] = [email for email in adapters.mailer.sent_emails if "completed" in email.subject]
    assert [file.name for file in email.attachments] == [
        "invoice-CH-26-27-000001.pdf",
        f"service-report-{completed_booking['reference']}.pdf",
    ]
