from datetime import time
from typing import Annotated, Self

from pydantic import EmailStr, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from chamak.core.fields import BlankAsNone, Gstin, MediumText, Phone, ShortText
from chamak.core.schemas import ApiModel
from chamak.core.states import State

UpiId = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9._-]{2,100}@[A-Za-z]{2,64}$")
]


class BusinessDetails(ApiModel):
    legal_name: ShortText
    address: MediumText
    state: State
    gstin: Gstin
    signatory: ShortText
    phone: Phone
    email: EmailStr
    accounts_email: EmailStr
    upi_id: Annotated[UpiId | None, BlankAsNone] = None


class BusinessLookup(ApiModel):
    """`business` is null until an admin saves the details."""

    business: BusinessDetails | None


class SlotHoursSettings(ApiModel):
    morning_start: time
    morning_end: time
    afternoon_start: time
    afternoon_end: time

    @model_validator(mode="after")
    def check_order(self) -> Self:
        times = [self.morning_start, self.morning_end, self.afternoon_start, self.afternoon_end]
        if any(value.tzinfo for value in times) or not times[0] < times[1] <= times[2] < times[3]:
            raise PydanticCustomError("slot_hours_unordered", "slot hours must be ascending")
        return self


class OperatorContact(ApiModel):
    legal_name: str
    phone: str
    email: str


class PublicSettings(ApiModel):
    contact: OperatorContact | None
    slot_hours: SlotHoursSettings
