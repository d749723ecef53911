from typing import Annotated

from fastapi import APIRouter, Query

from chamak.context import AsCustomer
from chamak.core.pagination import Page, PageQuery
from chamak.reminders import service
from chamak.reminders.schemas import ReminderResponse

router = APIRouter(tags=["reminders"])


@router.get("/reminders")
async def list_reminders(
    context: AsCustomer, query: Annotated[PageQuery, Query()]
) -> Page[ReminderResponse]:
    return await service.list_reminders(context, query)
