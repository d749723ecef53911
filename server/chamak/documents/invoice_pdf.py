"""Draws a tax invoice. It is always in English, the language of the operator's tax records."""

from chamak.documents.layout import (
    BODY,
    DETAIL,
    HEADING,
    LABEL,
    MARGIN,
    STRONG,
    TINT_COLOR,
    Document,
    Paragraph,
    format_long_date,
    format_paise,
)
from chamak.invoices.schemas import InvoiceParty, InvoiceResponse

TOTALS_INDENT = 96


def describe_party(label: str, party: InvoiceParty | None) -> list[Paragraph]:
    if party is None:
        return [(label, LABEL), ("Removed at the customer's request", DETAIL)]
    return [
        (label, LABEL),
        (party.name, STRONG),
        (party.address, BODY),
        (party.state, BODY),
        (f"GSTIN {party.gstin}" if party.gstin else "Not registered for GST", BODY),
    ]


def write_line_item(document: Document, invoice: InvoiceResponse) -> None:
    document.write_value_row("DESCRIPTION", "TAXABLE VALUE", LABEL, indent=0)
    top = document.y
    document.write_paragraph(format_paise(invoice.taxable_paise), STRONG, align="R")
    document.set_y(top)
    document.write_paragraph(invoice.description, STRONG, width=130)
    visit_date = format_long_date(invoice.visit_date)
    document.write_paragraph(f"SAC {invoice.sac} · Visit on {visit_date}", DETAIL)


def write_totals(document: Document, invoice: InvoiceResponse) -> None:
    rows = [("Taxable value", invoice.taxable_paise)]
    rows += [(f"{line.head} at {line.rate_percent}%", line.paise) for line in invoice.tax_lines]
    for label, paise in rows:
        document.write_value_row(label, format_paise(paise), BODY, indent=TOTALS_INDENT)
    document.ln(2)
    document.set_fill_color(TINT_COLOR)
    left, width = MARGIN + TOTALS_INDENT - 3, document.epw - TOTALS_INDENT + 6
    document.rect(left, document.y, width, 12, "F", round_corners=True, corner_radius=2)
    document.ln(2.8)
    total = format_paise(invoice.total * 100)
    document.write_value_row("Total", total, HEADING, indent=TOTALS_INDENT)
    document.ln(4)


def draw_invoice(invoice: InvoiceResponse) -> bytes:
    if not (invoice.number and invoice.issued_on and invoice.supplier):
        raise ValueError(f"The invoice of {invoice.reference} is pending and cannot be rendered")
    document = Document("Tax invoice", invoice.number, invoice.model_dump_json())
    document.write_columns(
        [("INVOICE NUMBER", LABEL), (invoice.number, STRONG)],
        [("DATE OF ISSUE", LABEL), (format_long_date(invoice.issued_on), STRONG)],
        [("BOOKING", LABEL), (invoice.reference, STRONG)],
        [("PLACE OF SUPPLY", LABEL), (invoice.place_of_supply, STRONG)],
    )
    document.draw_rule()
    document.write_columns(
        describe_party("SUPPLIER", invoice.supplier), describe_party("BILLED TO", invoice.recipient)
    )
    document.draw_rule()
    write_line_item(document, invoice)
    document.draw_rule()
    document.reserve_height(80)
    write_totals(document, invoice)
    document.draw_rule()
    document.write_columns(
        [("REVERSE CHARGE", LABEL), ("Tax is not payable on reverse charge.", BODY)],
        [
            ("AUTHORISED SIGNATORY", LABEL),
            (invoice.signatory, STRONG),
            (f"For {invoice.supplier.name}", BODY),
        ],
    )
    return bytes(document.output())
