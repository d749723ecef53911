"""The capacity field, in kW."""

import re
from decimal import ROUND_UP, Decimal
from typing import Annotated

from pydantic import BeforeValidator, PlainSerializer
from pydantic_core import PydanticCustomError

from chamak.core.fields import normalize_numeric_text

MAX_CAPACITY_KW = 10_000
CAPACITY_PRECISION = Decimal("0.001")
CAPACITY_PATTERN = re.compile(
    r"(?P<number>-?(?:[1-9][0-9]{0,2}(?:,[0-9]{3})+|[0-9]+|(?=\.[0-9]))(?:\.[0-9]+)?)(?:kwp?)?",
    re.IGNORECASE,
)


def parse_capacity(value: object) -> Decimal:
    match = CAPACITY_PATTERN.fullmatch(normalize_numeric_text(str(value)))
    if match is None:
        raise PydanticCustomError("capacity_invalid", "capacityKw is not a decimal number")
    capacity = Decimal(match["number"].replace(",", ""))
    if not 0 < capacity <= MAX_CAPACITY_KW:
        raise PydanticCustomError("capacity_out_of_range", "capacityKw is out of range")
    return capacity.quantize(CAPACITY_PRECISION, ROUND_UP)


CapacityInput = Annotated[
    Decimal, BeforeValidator(parse_capacity, json_schema_input_type=float | str)
]
Capacity = Annotated[Decimal, PlainSerializer(float, return_type=float, when_used="json")]
