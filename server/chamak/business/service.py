from datetime import time

from sqlalchemy.dialects.postgresql import insert

from chamak.business.models import BUSINESS_ID, Business, SlotHours
from chamak.business.schemas import (
    BusinessDetails,
    OperatorContact,
    PublicSettings,
    SlotHoursSettings,
)
from chamak.context import Context
from chamak.core.database import Base
from chamak.core.schemas import ApiModel
from chamak.live.events import broadcast_change

# Panels must not be washed while hot, so no default slot covers midday.
DEFAULT_SLOT_HOURS = SlotHoursSettings(
    morning_start=time(7), morning_end=time(11), afternoon_start=time(15), afternoon_end=time(18)
)


async def upsert_single_row(context: Context, model: type[Base], body: ApiModel) -> None:
    values = body.model_dump()
    statement = insert(model).values(id=BUSINESS_ID, **values)
    await context.db.execute(statement.on_conflict_do_update(index_elements=["id"], set_=values))
    await broadcast_change(context, ["business"])


async def find_business(context: Context) -> Business | None:
    return await context.db.get(Business, BUSINESS_ID)


async def save_business(context: Context, body: BusinessDetails) -> None:
    await upsert_single_row(context, Business, body)


async def get_slot_hours(context: Context) -> SlotHoursSettings:
    slot_hours = await context.db.get(SlotHours, BUSINESS_ID)
    return SlotHoursSettings.model_validate(slot_hours) if slot_hours else DEFAULT_SLOT_HOURS


async def save_slot_hours(context: Context, body: SlotHoursSettings) -> None:
    await upsert_single_row(context, SlotHours, body)


async def get_public_settings(context: Context) -> PublicSettings:
    business = await find_business(context)
    return PublicSettings(
        contact=OperatorContact.model_validate(business) if business else None,
        slot_hours=await get_slot_hours(context),
    )
