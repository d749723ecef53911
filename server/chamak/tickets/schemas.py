import datetime as dt
from uuid import UUID

from pydantic import Field

from chamak.accounts.models import Role
from chamak.core.fields import LongText, ShortText
from chamak.core.pagination import PageQuery
from chamak.core.schemas import ApiModel, CreateRequest
from chamak.tickets.models import TicketSender, TicketStatus

MAX_PHOTO_COUNT = 4


class TicketMessageCreate(CreateRequest):
    message: LongText
    photo_ids: list[UUID] = Field(default=[], max_length=MAX_PHOTO_COUNT)


class TicketCreate(TicketMessageCreate):
    """With `chatMessageId`, the thread starts with the assistant chat up to that message."""

    subject: ShortText
    booking_id: UUID | None = None
    chat_message_id: UUID | None = None


class InboxQuery(PageQuery):
    status: TicketStatus = TicketStatus.OPEN


class TicketBooking(ApiModel):
    id: UUID
    reference: str
    service_name: str
    date: dt.date
    # False for a job that is no longer assigned to the provider who wrote the ticket.
    can_open: bool


class TicketRequester(ApiModel):
    name: str
    phone: str | None
    role: Role


class TicketResponse(ApiModel):
    id: UUID
    subject: str
    status: TicketStatus
    status_changed_at: dt.datetime
    last_message_at: dt.datetime
    last_message_preview: str
    is_unread: bool
    created_at: dt.datetime
    booking: TicketBooking | None
    # Null once the account has asked for deletion.
    requester: TicketRequester | None


class TicketMessageResponse(ApiModel):
    id: UUID
    sender: TicketSender
    author_name: str | None
    body: str
    photo_ids: list[UUID]
    created_at: dt.datetime
