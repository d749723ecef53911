from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from chamak.bookings.detail import get_booking_detail
from chamak.bookings.schemas import BookingDetail
from chamak.bookings.transitions import lock_booking
from chamak.context import AsProvider
from chamak.core.pagination import Page
from chamak.jobs import service
from chamak.jobs.schemas import IncidentCreate, JobCounts, JobListItem, JobQuery

router = APIRouter(tags=["jobs"])


@router.get("/jobs")
async def list_jobs(context: AsProvider, query: Annotated[JobQuery, Query()]) -> Page[JobListItem]:
    return await service.list_jobs(context, query)


@router.get("/job-counts")
async def get_job_counts(context: AsProvider) -> JobCounts:
    return await service.count_jobs(context)


@router.post("/bookings/{booking_id}/incidents")
async def create_incident(
    context: AsProvider, booking_id: UUID, body: IncidentCreate
) -> BookingDetail:
    await service.create_incident(context, await lock_booking(context, booking_id), body)
    return await get_booking_detail(context, booking_id)
