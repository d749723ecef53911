from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from chamak.bookings.detail import get_booking_detail
from chamak.bookings.schemas import BookingDetail, ReasonRequest
from chamak.bookings.transitions import lock_booking
from chamak.context import AsAdmin, AsProvider
from chamak.core.pagination import Page
from chamak.dispatch import assignment, candidates, detail, escalations, queue
from chamak.dispatch.schemas import (
    AdminBookingDetail,
    AssignRequest,
    BatchAssignRequest,
    BatchAssignResponse,
    CandidateQuery,
    ProviderCandidate,
    QueueCounts,
    QueueItem,
    QueueQuery,
    ResolveRequest,
)

router = APIRouter(tags=["dispatch"])


@router.get("/admin/queue")
async def list_queue(context: AsAdmin, query: Annotated[QueueQuery, Query()]) -> Page[QueueItem]:
    return await queue.list_queue(context, query)


@router.get("/admin/queue/counts")
async def get_queue_counts(context: AsAdmin) -> QueueCounts:
    return await queue.get_queue_counts(context)


@router.get("/admin/queue/providers")
async def list_batch_providers(
    context: AsAdmin, query: Annotated[CandidateQuery, Query()]
) -> Page[ProviderCandidate]:
    items = await candidates.list_candidates(context, query.booking_ids)
    return Page(items=items, next_cursor=None)


@router.post("/admin/queue/assign")
async def assign_bookings(context: AsAdmin, body: BatchAssignRequest) -> BatchAssignResponse:
    return BatchAssignResponse(results=await assignment.assign_bookings(context, body))


@router.get("/admin/bookings/{booking_id}")
async def get_admin_booking(context: AsAdmin, booking_id: UUID) -> AdminBookingDetail:
    return await detail.get_admin_booking(context, booking_id)


@router.get("/admin/bookings/{booking_id}/providers")
async def list_booking_providers(context: AsAdmin, booking_id: UUID) -> Page[ProviderCandidate]:
    return Page(items=await candidates.list_candidates(context, [booking_id]), next_cursor=None)


@router.post("/admin/bookings/{booking_id}/assign")
async def assign_booking(context: AsAdmin, booking_id: UUID, body: AssignRequest) -> BookingDetail:
    await assignment.assign_booking(context, await lock_booking(context, booking_id), body)
    return await get_booking_detail(context, booking_id)


@router.post("/admin/bookings/{booking_id}/revert-start")
async def revert_start(context: AsAdmin, booking_id: UUID, body: ReasonRequest) -> BookingDetail:
    await assignment.revert_start(context, await lock_booking(context, booking_id), body.reason)
    return await get_booking_detail(context, booking_id)


@router.post("/admin/bookings/{booking_id}/resolve")
async def resolve_escalations(
    context: AsAdmin, booking_id: UUID, body: ResolveRequest
) -> BookingDetail:
    await escalations.resolve_escalations(context, await lock_booking(context, booking_id), body)
    return await get_booking_detail(context, booking_id)


@router.put("/bookings/{booking_id}/opened", status_code=204)
async def mark_assignment_opened(context: AsProvider, booking_id: UUID) -> None:
    await assignment.mark_assignment_opened(context, await lock_booking(context, booking_id))
