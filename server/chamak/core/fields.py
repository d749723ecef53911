"""Field types that several request bodies share. Each accepts input as people type or paste it."""

import re
import unicodedata
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, BeforeValidator, StringConstraints
from pydantic_core import PydanticCustomError
from stdnum import luhn

GSTIN_ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ"
GSTIN_PATTERN = re.compile(r"[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z][A-Z][0-9A-Z]")
MOBILE_NUMBER_PATTERN = re.compile(r"[6-9][0-9]{9}")
PINCODE_PATTERN = re.compile(r"[1-9][0-9]{5}")
INDIA_CALLING_CODE = 91


def normalize_numeric_text(text: str) -> str:
    """Convert digits of any script to ASCII, and drop whitespace and invisible format marks."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in text
        if not character.isspace() and unicodedata.category(character) != "Cf"
    )


def parse_phone(text: str) -> str:
    try:
        number = phonenumbers.parse(normalize_numeric_text(text), "IN")
    except phonenumbers.NumberParseException:
        raise PydanticCustomError("phone_invalid", "phone is not parseable") from None
    digits = str(number.national_number)
    is_mobile = (
        number.country_code == INDIA_CALLING_CODE
        and MOBILE_NUMBER_PATTERN.fullmatch(digits)
        and phonenumbers.number_type(number) != phonenumbers.PhoneNumberType.FIXED_LINE
    )
    if not is_mobile:
        raise PydanticCustomError("phone_invalid", "phone is not an Indian mobile number")
    return digits


def parse_pincode(text: str) -> str:
    pincode = normalize_numeric_text(text).replace("-", "")
    if not PINCODE_PATTERN.fullmatch(pincode):
        raise PydanticCustomError("pincode_invalid", "pincode must be 6 digits")
    return pincode


def parse_gstin(text: str) -> str:
    # stdnum's own GSTIN validator rejects state code 38 (Ladakh), so only its checksum is used.
    gstin = normalize_numeric_text(text).upper()
    if not GSTIN_PATTERN.fullmatch(gstin):
        raise PydanticCustomError("gstin_invalid", "gstin does not match the GSTIN format")
    if not luhn.is_valid(gstin, GSTIN_ALPHABET):
        raise PydanticCustomError("gstin_checksum_invalid", "gstin has a wrong check character")
    return gstin


def reject_null_character(text: str) -> str:
    """PostgreSQL cannot store U+0000."""
    if "\x00" in text:
        raise PydanticCustomError("text_has_null_character", "text contains U+0000")
    return text


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def limit_text(max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=1, max_length=max_length)


StorableText = AfterValidator(reject_null_character)
BlankAsNone = BeforeValidator(convert_blank_to_none)

ShortText = Annotated[str, limit_text(120), StorableText]
MediumText = Annotated[str, limit_text(500), StorableText]
LongText = Annotated[str, limit_text(4000), StorableText]
Phone = Annotated[str, limit_text(40), AfterValidator(parse_phone)]
Pincode = Annotated[str, limit_text(20), AfterValidator(parse_pincode)]
Gstin = Annotated[str, limit_text(30), AfterValidator(parse_gstin)]

OptionalShortText = Annotated[ShortText | None, BlankAsNone]
OptionalMediumText = Annotated[MediumText | None, BlankAsNone]
OptionalLongText = Annotated[LongText | None, BlankAsNone]
OptionalPhone = Annotated[Phone | None, BlankAsNone]
OptionalGstin = Annotated[Gstin | None, BlankAsNone]
