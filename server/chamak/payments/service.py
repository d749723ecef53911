from urllib.parse import quote, urlencode
from uuid import UUID

from sqlalchemy import case, false, func, select

from chamak.accounts.models import Role, User
from chamak.bookings.models import Booking
from chamak.bookings.queries import build_visibility_condition
from chamak.bookings.references import decode_reference, encode_reference
from chamak.business.service import find_business
from chamak.context import Context, UserContext
from chamak.core.errors import ConflictError, InvalidInputError, NotFoundError
from chamak.core.pagination import Page, fetch_page
from chamak.live.events import publish_change
from chamak.notifications.models import NotificationType
from chamak.notifications.service import create_notification
from chamak.payments.models import Payment, PaymentMethod
from chamak.payments.schemas import (
    PaymentRecord,
    PaymentResponse,
    UnpaidBooking,
    UnpaidQuery,
    UpiDetails,
)

SELECT_UNPAID = (
    select(
        Payment.booking_id,
        Payment.due_since,
        Booking.number,
        Booking.site_name,
        Booking.total.label("amount_due"),
        case((User.deletion_requested_at.is_(None), func.coalesce(User.org_name, User.name))).label(
            "customer_name"
        ),
    )
    .join(Booking, Booking.id == Payment.booking_id)
    .join(User, User.id == Booking.customer_id)
    .where(Payment.method.is_(None))
)


def create_unpaid_payment(context: Context, booking: Booking) -> None:
    context.db.add(Payment(booking_id=booking.id, due_since=context.today))


async def get_payment(
    context: UserContext, booking_id: UUID, *, lock: bool = False
) -> tuple[Payment, Booking]:
    statement = (
        select(Payment, Booking)
        .join(Booking, Booking.id == Payment.booking_id)
        .where(Booking.id == booking_id, build_visibility_condition(context))
    )
    result = await context.db.execute(statement.with_for_update(of=Payment) if lock else statement)
    row = result.first()
    if row is None:
        raise NotFoundError("payment_not_due")
    return row.Payment, row.Booking


async def find_upi_details(context: Context, booking: Booking) -> UpiDetails | None:
    business = await find_business(context)
    if business is None or business.upi_id is None:
        return None
    parameters = {
        "pa": business.upi_id,
        "pn": business.legal_name,
        "am": f"{booking.total}.00",
        "cu": "INR",
        "tn": encode_reference(booking.number),
    }
    # UPI apps read neither "+" as a space nor "%40" as "@".
    query = urlencode(parameters, safe="@", quote_via=quote)
    return UpiDetails(id=business.upi_id, url=f"upi://pay?{query}")


async def build_payment_response(
    context: UserContext, payment: Payment, booking: Booking
) -> PaymentResponse:
    is_payer = context.role is Role.CUSTOMER and payment.method is None
    is_provider = context.role is Role.PROVIDER
    return PaymentResponse(
        total=booking.total,
        amount_due=0 if payment.method else booking.total,
        method=payment.method,
        paid_on=payment.paid_on,
        transaction_reference=None if is_provider else payment.transaction_reference,
        upi=await find_upi_details(context, booking) if is_payer else None,
    )


async def save_record(
    context: UserContext, payment: Payment, booking: Booking, record: PaymentRecord | None
) -> None:
    """Replace the record of the locked `payment`. None marks it unpaid."""
    if record and record.paid_on and record.paid_on > context.today:
        raise InvalidInputError("payment_date_in_future", field="paidOn")
    if record and payment.method is None:
        await create_notification(
            context,
            booking.customer_id,
            NotificationType.PAYMENT_RECORDED,
            booking.id,
            reference=encode_reference(booking.number),
            amount=booking.total,
        )
    payment.method = record.method if record else None
    payment.paid_on = (record.paid_on or context.today) if record else None
    payment.transaction_reference = record.transaction_reference if record else None
    payment.recorded_by_id = context.user_id
    party_ids = [booking.customer_id, *filter(None, [booking.provider_id])]
    await publish_change(context, ["bookings"], user_ids=party_ids, to_admins=True)


async def record_cash(context: UserContext, payment: Payment, booking: Booking) -> None:
    """Recording cash twice succeeds, so that a retry is safe."""
    if payment.method is None:
        await save_record(context, payment, booking, PaymentRecord(method=PaymentMethod.CASH))
    elif payment.method is not PaymentMethod.CASH:
        raise ConflictError("already_paid")


async def list_unpaid_bookings(context: Context, query: UnpaidQuery) -> Page[UnpaidBooking]:
    statement = SELECT_UNPAID
    if query.reference:
        number = decode_reference(query.reference)
        statement = statement.where(false() if number is None else Booking.number == number)
    rows, next_cursor = await fetch_page(
        context.db, statement, query, [Payment.due_since, Payment.booking_id]
    )
    items = [
        UnpaidBooking.model_validate(row._asdict() | {"reference": encode_reference(row.number)})
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
