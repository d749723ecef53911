from contextlib import suppress
from datetime import time
from typing import Annotated, Self

import phonenumbers
from pydantic import AfterValidator, EmailStr, StringConstraints, WithJsonSchema, model_validator
from pydantic_core import PydanticCustomError

from chamak.core.fields import (
    BlankAsNone,
    Gstin,
    MediumText,
    ShortText,
    limit_text,
    normalize_numeric_text,
    parse_phone,
)
from chamak.core.schemas import ApiModel
from chamak.core.states import State


def parse_business_phone(text: str) -> str:
    """Return a mobile number as 10 digits, and any other number as it is dialled in India."""
    with suppress(PydanticCustomError):
        return parse_phone(text)
    with suppress(phonenumbers.NumberParseException):
        number = phonenumbers.parse(normalize_numeric_text(text), "IN")
        if phonenumbers.is_valid_number_for_region(number, "IN") and not number.extension:
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)
    raise PydanticCustomError("business_phone_invalid", "phone is not an Indian phone number")


BusinessPhone = Annotated[str, limit_text(40), AfterValidator(parse_business_phone)]
UpiId = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9._-]{2,100}@[A-Za-z]{2,64}$")
]
# JSON Schema's `time` format requires a UTC offset, which a slot hour does not have.
LocalTime = Annotated[
    time, WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]"})
]


class BusinessDetails(ApiModel):
    legal_name: ShortText
    address: MediumText
    state: State
    gstin: Gstin
    signatory: ShortText
    phone: BusinessPhone
    email: EmailStr
    accounts_email: EmailStr
    upi_id: Annotated[UpiId | None, BlankAsNone] = None


class BusinessLookup(ApiModel):
    """`business` is null until an admin saves the details."""

    business: BusinessDetails | None


class SlotHoursSettings(ApiModel):
    morning_start: LocalTime
    morning_end: LocalTime
    afternoon_start: LocalTime
    afternoon_end: LocalTime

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
