from uuid import UUID

from sqlalchemy import select

from chamak.bookings.models import Booking
from chamak.bookings.queries import build_visibility_condition
from chamak.bookings.references import encode_reference
from chamak.context import UserContext
from chamak.core.errors import NotFoundError
from chamak.core.states import State
from chamak.invoices.models import Invoice
from chamak.invoices.schemas import InvoiceParty, InvoiceResponse
from chamak.invoices.tax import split_gst

SELECT_INVOICES = select(Invoice, Booking).join(Booking, Booking.id == Invoice.booking_id)


def build_party(
    name: str | None, address: str | None, state: State | None, gstin: str | None
) -> InvoiceParty | None:
    if not (name and address and state):
        return None
    return InvoiceParty(name=name, address=address, state=state, gstin=gstin)


def build_invoice_response(invoice: Invoice, booking: Booking) -> InvoiceResponse:
    supplier = build_party(
        invoice.supplier_name,
        invoice.supplier_address,
        invoice.supplier_state,
        invoice.supplier_gstin,
    )
    tax_lines = split_gst(booking.gst, supplier.state, booking.state) if supplier else []
    paise_by_head = {line.head: line.paise for line in tax_lines}
    return InvoiceResponse(
        booking_id=booking.id,
        reference=encode_reference(booking.number),
        status="issued" if invoice.number else "pending",
        number=invoice.number,
        issued_on=invoice.issued_on,
        supplier=supplier,
        signatory=invoice.signatory,
        recipient=build_party(
            invoice.recipient_name,
            invoice.recipient_address,
            booking.state,
            invoice.recipient_gstin,
        ),
        description=f"{booking.service_name}, {booking.billed_kw} kW",
        visit_date=booking.date,
        sac=booking.sac,
        place_of_supply=booking.state,
        taxable_paise=booking.subtotal * 100,
        tax_lines=tax_lines,
        cgst_paise=paise_by_head.get("CGST", 0),
        sgst_paise=paise_by_head.get("SGST", 0),
        utgst_paise=paise_by_head.get("UTGST", 0),
        igst_paise=paise_by_head.get("IGST", 0),
        gst=booking.gst,
        total=booking.total,
    )


async def get_invoice(context: UserContext, booking_id: UUID) -> InvoiceResponse:
    statement = SELECT_INVOICES.where(Booking.id == booking_id, build_visibility_condition(context))
    row = (await context.db.execute(statement)).first()
    if row is None:
        raise NotFoundError("invoice_not_found")
    return build_invoice_response(row.Invoice, row.Booking)
