"""The invoice register: one CSV row per issued invoice."""

from datetime import date
from decimal import Decimal

from sqlalchemy import func, select
from starlette.concurrency import run_in_threadpool

from chamak.context import Context
from chamak.core.errors import InvalidInputError
from chamak.core.spreadsheets import encode_csv
from chamak.invoices.models import Invoice
from chamak.invoices.reading import SELECT_INVOICES, build_invoice_response
from chamak.invoices.schemas import InvoiceResponse
from chamak.payments.models import Payment

MAX_ROW_COUNT = 30_000
# Other requests run between two fetches.
FETCH_SIZE = 200

HEADER = [
    "Invoice number",
    "Invoice date",
    "Booking",
    "Recipient",
    "Recipient address",
    "Recipient GSTIN",
    "Place of supply",
    "Description",
    "SAC",
    "Taxable value",
    "CGST",
    "SGST",
    "UTGST",
    "IGST",
    "Total",
    "Payment method",
    "Paid on",
]


def build_register_row(invoice: InvoiceResponse, payment: Payment) -> list[object]:
    party = invoice.recipient
    amounts_paise = [
        invoice.taxable_paise,
        invoice.cgst_paise,
        invoice.sgst_paise,
        invoice.utgst_paise,
        invoice.igst_paise,
        invoice.total * 100,
    ]
    return [
        invoice.number,
        invoice.issued_on,
        invoice.reference,
        *([party.name, party.address, party.gstin] if party else [None] * 3),
        invoice.place_of_supply,
        invoice.description,
        invoice.sac,
        *(Decimal(paise).scaleb(-2) for paise in amounts_paise),
        payment.method or "unpaid",
        payment.paid_on,
    ]


async def export_register(context: Context, first_date: date, last_date: date) -> bytes:
    is_in_period = Invoice.issued_on.between(first_date, last_date)
    row_count = await context.db.execute(select(func.count()).where(is_in_period))
    if row_count.scalar_one() > MAX_ROW_COUNT:
        raise InvalidInputError("register_too_large", limit=f"{MAX_ROW_COUNT:,}")
    # A server-side cursor needs a transaction.
    await context.leave_autocommit()
    result = await context.db.stream(
        SELECT_INVOICES.add_columns(Payment)
        .join(Payment, Payment.booking_id == Invoice.booking_id)
        .where(is_in_period)
        .order_by(Invoice.financial_year, Invoice.sequence_number)
        .execution_options(yield_per=FETCH_SIZE)
    )
    rows = [
        build_register_row(build_invoice_response(row.Invoice, row.Booking), row.Payment)
        async for row in result
    ]
    return await run_in_threadpool(encode_csv, HEADER, rows)
