"""Creates a completed booking's invoice, and gives it the next number."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from chamak.accounts.models import User
from chamak.bookings.models import Booking
from chamak.business.models import Business
from chamak.business.service import find_business
from chamak.context import Context
from chamak.emails.models import EmailType
from chamak.emails.queue import queue_email
from chamak.invoices.models import Invoice, InvoiceCounter
from chamak.live.events import publish_change

FINANCIAL_YEAR_START_MONTH = 4
PENDING_BATCH_SIZE = 100


def get_financial_year(day: date) -> int:
    return day.year if day.month >= FINANCIAL_YEAR_START_MONTH else day.year - 1


async def allocate_sequence_number(context: Context, financial_year: int) -> int:
    """The counter row stays locked until commit, so concurrent completions take turns."""
    result = await context.db.execute(
        insert(InvoiceCounter)
        .values(financial_year=financial_year, last_sequence_number=1)
        .on_conflict_do_update(
            index_elements=[InvoiceCounter.financial_year],
            set_={"last_sequence_number": InvoiceCounter.last_sequence_number + 1},
        )
        .returning(InvoiceCounter.last_sequence_number)
    )
    return result.scalar_one()


async def issue_invoice(context: Context, invoice: Invoice, business: Business) -> None:
    financial_year = get_financial_year(context.today)
    invoice.sequence_number = await allocate_sequence_number(context, financial_year)
    invoice.financial_year = financial_year
    invoice.issued_on = context.today
    invoice.supplier_name = business.legal_name
    invoice.supplier_address = business.address
    invoice.supplier_state = business.state
    invoice.supplier_gstin = business.gstin
    invoice.signatory = business.signatory
    await queue_email(
        context, None, EmailType.INVOICE_COPY, invoice.booking_id, number=invoice.number
    )


async def create_invoice(context: Context, booking: Booking) -> None:
    """The invoice stays pending until the operator has entered its business details."""
    customer = await context.db.get_one(User, booking.customer_id)
    invoice = Invoice(
        booking_id=booking.id,
        created_at=context.now,
        recipient_name=booking.billing_name or customer.org_name or customer.name,
        recipient_address=f"{booking.address} {booking.pincode}",
        recipient_gstin=booking.gstin,
    )
    context.db.add(invoice)
    if business := await find_business(context):
        await issue_invoice(context, invoice, business)


async def issue_pending_batch(context: Context) -> int:
    """Issue the oldest pending invoices, and return their count."""
    business = await find_business(context)
    if business is None:
        return 0
    result = await context.db.execute(
        select(Invoice, Booking.customer_id)
        .join(Booking, Booking.id == Invoice.booking_id)
        .where(Invoice.issued_on.is_(None))
        .order_by(Invoice.created_at)
        .limit(PENDING_BATCH_SIZE)
        .with_for_update(of=Invoice, skip_locked=True)
    )
    rows = result.all()
    for invoice, customer_id in rows:
        await issue_invoice(context, invoice, business)
        await queue_email(
            context,
            customer_id,
            EmailType.INVOICE_ISSUED,
            invoice.booking_id,
            number=invoice.number,
        )
        await publish_change(context, ["bookings"], user_ids=[customer_id])
    return len(rows)
