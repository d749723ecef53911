"""Reads tickets and their messages."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, case, select, true

from chamak.accounts.models import Role, User
from chamak.bookings.models import Booking
from chamak.bookings.queries import build_visibility_condition
from chamak.bookings.references import encode_reference
from chamak.context import UserContext
from chamak.core.errors import NotFoundError
from chamak.core.messages import select_translation
from chamak.core.pagination import Page, PageQuery, fetch_page
from chamak.tickets.models import Ticket, TicketMessage, TicketStatus
from chamak.tickets.schemas import (
    InboxQuery,
    TicketBooking,
    TicketMessageResponse,
    TicketRequester,
    TicketResponse,
)

TicketRow = Row[*tuple[Any, ...]]

IS_USER_VISIBLE = User.deletion_requested_at.is_(None)

SELECT_MESSAGES = select(
    TicketMessage.id,
    TicketMessage.sender,
    case((IS_USER_VISIBLE, User.name)).label("author_name"),
    TicketMessage.body,
    TicketMessage.photo_ids,
    TicketMessage.created_at,
).outerjoin(User, User.id == TicketMessage.author_id)


def build_ticket_condition(context: UserContext) -> ColumnElement[bool]:
    return true() if context.role is Role.ADMIN else Ticket.user_id == context.user_id


def select_tickets(context: UserContext) -> Select[*tuple[Any, ...]]:
    is_admin = context.role is Role.ADMIN
    is_unread = Ticket.is_unread_by_support if is_admin else Ticket.is_unread_by_user
    return (
        select(
            Ticket.id,
            Ticket.subject,
            Ticket.status,
            Ticket.status_changed_at,
            Ticket.last_message_at,
            Ticket.last_message_preview,
            is_unread.label("is_unread"),
            Ticket.created_at,
            IS_USER_VISIBLE.label("is_requester_visible"),
            User.name,
            User.phone,
            User.role,
            Ticket.booking_id,
            Booking.number,
            Booking.service_name,
            Booking.service_name_hi,
            Booking.date,
            build_visibility_condition(context).label("is_booking_visible"),
        )
        .join(User, User.id == Ticket.user_id)
        .outerjoin(Booking, Booking.id == Ticket.booking_id)
        .where(build_ticket_condition(context))
    )


def build_ticket_booking(context: UserContext, row: TicketRow) -> TicketBooking:
    return TicketBooking(
        id=row.booking_id,
        reference=encode_reference(row.number),
        service_name=select_translation(context.language, row.service_name, row.service_name_hi),
        date=row.date,
        can_open=bool(row.is_booking_visible),
    )


def build_ticket(context: UserContext, row: TicketRow) -> TicketResponse:
    return TicketResponse(
        **row._asdict(),
        booking=build_ticket_booking(context, row) if row.booking_id else None,
        requester=TicketRequester.from_row(row) if row.is_requester_visible else None,
    )


def build_ticket_page(
    context: UserContext, rows: Sequence[TicketRow], next_cursor: str | None
) -> Page[TicketResponse]:
    return Page(items=[build_ticket(context, row) for row in rows], next_cursor=next_cursor)


async def get_ticket(context: UserContext, ticket_id: UUID) -> TicketResponse:
    row = (await context.db.execute(select_tickets(context).where(Ticket.id == ticket_id))).first()
    if row is None:
        raise NotFoundError("ticket_not_found")
    return build_ticket(context, row)


async def list_own_tickets(context: UserContext, query: PageQuery) -> Page[TicketResponse]:
    statement = select_tickets(context).where(Ticket.user_id == context.user_id)
    sort_key = (Ticket.last_message_at, Ticket.id)
    rows, next_cursor = await fetch_page(context.db, statement, query, sort_key, descending=True)
    return build_ticket_page(context, rows, next_cursor)


async def list_inbox_tickets(context: UserContext, query: InboxQuery) -> Page[TicketResponse]:
    """Open tickets are sorted by longest wait, and the others by latest change."""
    rows, next_cursor = await fetch_page(
        context.db,
        select_tickets(context).where(Ticket.status == query.status),
        query,
        [Ticket.status_changed_at, Ticket.id],
        descending=query.status is not TicketStatus.OPEN,
    )
    return build_ticket_page(context, rows, next_cursor)


async def get_message(context: UserContext, message_id: UUID) -> TicketMessageResponse:
    result = await context.db.execute(SELECT_MESSAGES.where(TicketMessage.id == message_id))
    return TicketMessageResponse.from_row(result.one())


async def list_messages(
    context: UserContext, ticket_id: UUID, query: PageQuery
) -> Page[TicketMessageResponse]:
    """Newest first."""
    await get_ticket(context, ticket_id)
    statement = SELECT_MESSAGES.where(TicketMessage.ticket_id == ticket_id)
    rows, next_cursor = await fetch_page(
        context.db, statement, query, [TicketMessage.number], descending=True
    )
    items = [TicketMessageResponse.from_row(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
