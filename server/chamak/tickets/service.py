"""Creates and changes tickets."""

from uuid import UUID, uuid4

from sqlalchemy import exists, select

from chamak.accounts.models import Role
from chamak.assistant.history import list_recent_messages
from chamak.assistant.models import ChatRole
from chamak.bookings.models import Booking, BookingEvent
from chamak.context import UserContext
from chamak.core.errors import InvalidInputError, NotFoundError
from chamak.core.idempotency import compute_request_digest, find_retried_id
from chamak.emails.models import EmailType
from chamak.emails.queue import queue_email
from chamak.live.events import publish_change
from chamak.notifications.models import NotificationType
from chamak.notifications.service import create_notification, notify_admins
from chamak.tickets.models import Ticket, TicketMessage, TicketSender, TicketStatus
from chamak.tickets.queries import build_ticket_condition
from chamak.tickets.schemas import TicketCreate, TicketMessageCreate
from chamak.uploads.models import UploadPurpose
from chamak.uploads.service import attach_uploads

PREVIEW_LENGTH = 140
COPIED_CHAT_MESSAGE_COUNT = 10


def build_preview(message: str) -> str:
    return " ".join(message.split())[:PREVIEW_LENGTH]


async def lock_ticket(context: UserContext, ticket_id: UUID) -> Ticket:
    ticket = await context.db.scalar(
        select(Ticket)
        .where(Ticket.id == ticket_id, build_ticket_condition(context))
        .with_for_update(key_share=True)
    )
    if ticket is None:
        raise NotFoundError("ticket_not_found")
    return ticket


async def check_booking_party(context: UserContext, booking_id: UUID) -> None:
    """Accept the booking's customer, and any provider who holds or once held the job."""
    is_customer = exists().where(Booking.id == booking_id, Booking.customer_id == context.user_id)
    was_provider = exists().where(
        BookingEvent.booking_id == booking_id, BookingEvent.provider_id == context.user_id
    )
    if not await context.db.scalar(select(is_customer | was_provider)):
        raise InvalidInputError("booking_not_found", field="bookingId")


async def copy_chat(context: UserContext, ticket: Ticket, last_message_id: UUID) -> None:
    for message in await list_recent_messages(context, COPIED_CHAT_MESSAGE_COUNT, last_message_id):
        is_question = message.role is ChatRole.USER
        context.db.add(
            TicketMessage(
                ticket_id=ticket.id,
                author_id=context.user_id if is_question else None,
                sender=TicketSender.USER if is_question else TicketSender.ASSISTANT,
                body=message.body,
                created_at=message.created_at,
            )
        )
        # One insert per message assigns `number` in the order of the chat.
        await context.db.flush()


def set_status(context: UserContext, ticket: Ticket, status: TicketStatus) -> None:
    if ticket.status is not status:
        ticket.status = status
        ticket.status_changed_at = context.now


async def publish_ticket_change(context: UserContext, ticket: Ticket) -> None:
    await publish_change(context, ["tickets"], user_ids=[ticket.user_id], to_admins=True)


async def notify_of_reply(context: UserContext, ticket: Ticket, message: str) -> None:
    reply_type, subject = NotificationType.TICKET_REPLY, ticket.subject
    if context.role is not Role.ADMIN:
        await notify_admins(context, reply_type, ticket.id, subject=subject)
        return
    await create_notification(context, ticket.user_id, reply_type, ticket.id, subject=subject)
    await queue_email(
        context, ticket.user_id, EmailType.TICKET_REPLY, ticket.id, subject=subject, message=message
    )


async def append_message(
    context: UserContext, ticket: Ticket, body: TicketMessageCreate, message_id: UUID
) -> None:
    is_support = context.role is Role.ADMIN
    await attach_uploads(
        context,
        body.photo_ids,
        UploadPurpose.TICKET_PHOTO,
        field="photoIds",
        reader_id=ticket.user_id,
    )
    context.db.add(
        TicketMessage(
            id=message_id,
            request_digest=compute_request_digest(context.user_id, body),
            ticket_id=ticket.id,
            author_id=context.user_id,
            sender=TicketSender.SUPPORT if is_support else TicketSender.USER,
            body=body.message,
            photo_ids=list(dict.fromkeys(body.photo_ids)),
            created_at=context.now,
        )
    )
    set_status(context, ticket, TicketStatus.ANSWERED if is_support else TicketStatus.OPEN)
    ticket.last_message_at = context.now
    ticket.last_message_preview = build_preview(body.message)
    ticket.is_unread_by_user = is_support
    ticket.is_unread_by_support = not is_support
    await publish_ticket_change(context, ticket)


async def create_ticket(context: UserContext, body: TicketCreate) -> UUID:
    if retried_id := await find_retried_id(context.db, Ticket, context.user_id, body):
        return retried_id
    if body.booking_id:
        await check_booking_party(context, body.booking_id)
    ticket = Ticket(
        id=body.id or uuid4(),
        request_digest=compute_request_digest(context.user_id, body),
        user_id=context.user_id,
        booking_id=body.booking_id,
        subject=body.subject,
        status=TicketStatus.OPEN,
        status_changed_at=context.now,
        last_message_at=context.now,
        last_message_preview=build_preview(body.message),
        created_at=context.now,
    )
    context.db.add(ticket)
    await context.db.flush()
    if body.chat_message_id:
        await copy_chat(context, ticket, body.chat_message_id)
    await append_message(context, ticket, body, uuid4())
    await notify_admins(context, NotificationType.TICKET_CREATED, ticket.id, subject=ticket.subject)
    return ticket.id


async def create_reply(context: UserContext, ticket: Ticket, body: TicketMessageCreate) -> UUID:
    if retried_id := await find_retried_id(context.db, TicketMessage, context.user_id, body):
        return retried_id
    message_id = body.id or uuid4()
    await append_message(context, ticket, body, message_id)
    await notify_of_reply(context, ticket, body.message)
    return message_id


async def mark_ticket_read(context: UserContext, ticket: Ticket) -> None:
    if context.role is Role.ADMIN:
        ticket.is_unread_by_support = False
    else:
        ticket.is_unread_by_user = False


async def close_ticket(context: UserContext, ticket: Ticket) -> None:
    set_status(context, ticket, TicketStatus.CLOSED)
    ticket.is_unread_by_support = False
    await publish_ticket_change(context, ticket)
