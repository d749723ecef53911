from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from chamak.bookings.schemas import BookingSchedule
from chamak.catalogue.schemas import ServiceQuote
from chamak.core.schemas import ApiModel, CreateRequest

MAX_BATCH_SIZE = 500

BatchSize = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class BatchQuoteRequest(ApiModel):
    site_ids: Annotated[list[UUID], BatchSize]


class BatchQuote(ServiceQuote):
    """`billedKw`, `subtotal`, `gst` and `total` are the sums of the sites' own quotes."""

    site_totals: dict[UUID, int]


class BatchItem(BookingSchedule):
    site_id: UUID
    expected_total: int


class BatchCreate(CreateRequest):
    service_id: UUID
    scope_accepted: bool
    items: Annotated[list[BatchItem], BatchSize]


class BatchBooking(ApiModel):
    id: UUID
    site_id: UUID
    total: int


class BatchRefusal(ApiModel):
    site_id: UUID
    code: Literal["slot_taken", "site_not_found"]
    message: str


class BatchResult(ApiModel):
    """Each requested site is in one of the two lists, in the order of the request."""

    bookings: list[BatchBooking]
    refusals: list[BatchRefusal]
