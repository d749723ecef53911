"""A customer's booking history as CSV, in the request's language."""

from collections.abc import Sequence
from datetime import date

from starlette.concurrency import run_in_threadpool

from chamak.bookings.listing import SELECT_SUMMARIES, BookingRow
from chamak.bookings.models import Booking
from chamak.bookings.references import encode_reference
from chamak.context import UserContext
from chamak.core.errors import InvalidInputError
from chamak.core.messages import Language, select_translation, translate_message
from chamak.core.spreadsheets import encode_csv

MAX_ROW_COUNT = 50_000


def encode_history(rows: Sequence[BookingRow], language: Language) -> bytes:
    return encode_csv(
        translate_message("history_header", language).split(","),
        (
            [
                encode_reference(row.number),
                row.date,
                translate_message(f"history_{row.slot}", language),
                row.site_name,
                row.address,
                row.pincode,
                float(row.capacity_kw),
                select_translation(language, row.service_name, row.service_name_hi),
                translate_message(f"history_{row.status}", language),
                row.provider_name,
                row.subtotal,
                row.gst,
                row.total,
            ]
            for row in rows
        ),
    )


async def export_history(context: UserContext, first_date: date, last_date: date) -> bytes:
    result = await context.db.execute(
        SELECT_SUMMARIES.add_columns(Booking.address)
        .where(Booking.customer_id == context.user_id, Booking.date.between(first_date, last_date))
        .order_by(Booking.date, Booking.number)
        .limit(MAX_ROW_COUNT + 1)
    )
    rows = result.all()
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidInputError("history_too_large", limit=f"{MAX_ROW_COUNT:,}")
    return await run_in_threadpool(encode_history, rows, context.language)
