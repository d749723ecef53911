from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from chamak.accounts.models import Role
from chamak.context import AsAdmin, AsUser, UserContext, require_role
from chamak.core.pagination import Page, PageQuery
from chamak.tickets import queries, service
from chamak.tickets.schemas import (
    InboxQuery,
    TicketCreate,
    TicketMessageCreate,
    TicketMessageResponse,
    TicketResponse,
)

router = APIRouter(tags=["tickets"])

AsRequester = Annotated[
    UserContext, Depends(require_role(Role.CUSTOMER, Role.PROVIDER), scope="function")
]


@router.get("/tickets")
async def list_tickets(
    context: AsUser, query: Annotated[PageQuery, Query()]
) -> Page[TicketResponse]:
    return await queries.list_own_tickets(context, query)


@router.post("/tickets", status_code=201)
async def create_ticket(context: AsRequester, body: TicketCreate) -> TicketResponse:
    return await queries.get_ticket(context, await service.create_ticket(context, body))


@router.get("/tickets/{ticket_id}")
async def get_ticket(context: AsUser, ticket_id: UUID) -> TicketResponse:
    return await queries.get_ticket(context, ticket_id)


@router.get("/tickets/{ticket_id}/messages")
async def list_ticket_messages(
    context: AsUser, ticket_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[TicketMessageResponse]:
    return await queries.list_messages(context, ticket_id, query)


@router.post("/tickets/{ticket_id}/messages", status_code=201)
async def create_ticket_message(
    context: AsUser, ticket_id: UUID, body: TicketMessageCreate
) -> TicketMessageResponse:
    ticket = await service.lock_ticket(context, ticket_id)
    return await queries.get_message(context, await service.create_reply(context, ticket, body))


@router.post("/tickets/{ticket_id}/read", status_code=204)
async def mark_ticket_read(context: AsUser, ticket_id: UUID) -> None:
    await service.mark_ticket_read(context, await service.lock_ticket(context, ticket_id))


@router.post("/tickets/{ticket_id}/close")
async def close_ticket(context: AsUser, ticket_id: UUID) -> TicketResponse:
    await service.close_ticket(context, await service.lock_ticket(context, ticket_id))
    return await queries.get_ticket(context, ticket_id)


@router.get("/admin/tickets")
async def list_inbox_tickets(
    context: AsAdmin, query: Annotated[InboxQuery, Query()]
) -> Page[TicketResponse]:
    return await queries.list_inbox_tickets(context, query)
