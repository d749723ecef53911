from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from chamak.core.fields import OptionalShortText
from chamak.core.pagination import PageQuery
from chamak.core.schemas import ApiModel
from chamak.payments.models import PaymentMethod


class PaymentRecord(ApiModel):
    method: PaymentMethod
    paid_on: date | None = Field(default=None, description="Defaults to today.")
    transaction_reference: OptionalShortText = None


class UpiDetails(ApiModel):
    id: str
    url: str


class PaymentResponse(ApiModel):
    total: int
    amount_due: int
    method: PaymentMethod | None
    paid_on: date | None
    transaction_reference: str | None
    # Present for the customer of an unpaid booking, once the operator has set a UPI ID.
    upi: UpiDetails | None


class UnpaidQuery(PageQuery):
    reference: Annotated[str, Field(max_length=100)] | None = None


class UnpaidBooking(ApiModel):
    booking_id: UUID
    reference: str
    site_name: str
    customer_name: str | None
    due_since: date
    amount_due: int
