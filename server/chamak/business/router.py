from fastapi import APIRouter

from chamak.business import service
from chamak.business.schemas import (
    BusinessDetails,
    BusinessLookup,
    PublicSettings,
    SlotHoursSettings,
)
from chamak.context import AsAdmin, AsAnyone
from chamak.invoices.issuing import issue_pending_batch

router = APIRouter(tags=["business"])


@router.get("/settings")
async def get_public_settings(context: AsAnyone) -> PublicSettings:
    return await service.get_public_settings(context)


@router.get("/admin/business")
async def get_business(context: AsAdmin) -> BusinessLookup:
    return BusinessLookup.model_validate({"business": await service.find_business(context)})


@router.put("/admin/business")
async def save_business(context: AsAdmin, body: BusinessDetails) -> BusinessDetails:
    await service.save_business(context, body)
    await issue_pending_batch(context)
    return body


@router.put("/admin/slot-hours")
async def save_slot_hours(context: AsAdmin, body: SlotHoursSettings) -> SlotHoursSettings:
    await service.save_slot_hours(context, body)
    return body
