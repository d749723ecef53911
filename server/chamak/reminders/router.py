from typing import Annotated

from fastapi import APIRouter, Query

from chamak.context import AsCustomer
from chamak.core.pagination import Page, PageQuery
from chamak.reminders import pushes, service
from chamak.reminders.schemas import ReminderResponse, ScheduledPush

router = APIRouter(tags=["reminders"])


@router.get("/reminders")
async def list_reminders(
    context: AsCustomer, query: Annotated[PageQuery, Query()]
) -> Page[ReminderResponse]:
    return await service.list_reminders(context, query)


@router.get("/reminders/schedule")
async def list_scheduled_pushes(context: AsCustomer) -> Page[ScheduledPush]:
    return Page(items=await pushes.list_scheduled_pushes(context), next_cursor=None)
