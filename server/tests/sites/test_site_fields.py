from decimal import Decimal

import pytest
from pydantic import ValidationError

from chamak.core.states import find_pincode_state
from chamak.sites.schemas import SiteCreate
from dev.scenarios import SITE_FIELDS


def parse_site(**fields):
    return SiteCreate.model_validate(SITE_FIELDS | fields)


def get_error_code(**fields):
    with pytest.raises(ValidationError) as raised:
        parse_site(**fields)
    return raised.value.errors()[0]["type"]


@pytest.mark.parametrize(
    "phone",
    [
        "9876543210",
        "+91 98765 43210",
        "+91-98765-43210",
        "09876543210",
        "919876543210",
        "९८७६५४३२१०",
        "\u202a+91 98765 43210\u202c",
    ],
)
def test_phone_is_stored_as_ten_digits(phone):
    assert parse_site(contactPhone=phone).contact_phone == "9876543210"


def test_phone_that_starts_with_91_is_unchanged():
    assert parse_site(contactPhone="9123456789").contact_phone == "9123456789"


@pytest.mark.parametrize("phone", ["0000000000", "987654321", "080 2345 6789", "+1 415 555 2671"])
def test_phone_that_is_no_indian_mobile_is_refused(phone):
    assert get_error_code(contactPhone=phone) == "phone_invalid"


@pytest.mark.parametrize(
    ("pincode", "expected"), [("560 001", "560001"), ("५६०००१", "560001"), ("110098", "110098")]
)
def test_pincode_is_stored_as_six_digits(pincode, expected):
    assert parse_site(pincode=pincode).pincode == expected


@pytest.mark.parametrize("pincode", ["012345", "56000", "5600011", "56OOO1"])
def test_malformed_pincode_is_refused(pincode):
    assert get_error_code(pincode=pincode) == "pincode_invalid"


@pytest.mark.parametrize(
    ("pincode", "expected"),
    [
        ("500001", "Telangana"),
        ("518001", "Andhra Pradesh"),
        ("403001", "Goa"),
        ("194101", "Ladakh"),
    ],
)
def test_state_follows_pincode_prefix(pincode, expected):
    assert find_pincode_state(pincode) == expected


@pytest.mark.parametrize(
    ("capacity", "expected"),
    [("5.5", "5.5"), (" 5.50 ", "5.5"), ("5.5 kW", "5.5"), ("1,200", "1200"), (10000, "10000")],
)
def test_capacity_is_stored_as_decimal(capacity, expected):
    assert parse_site(capacityKw=capacity).capacity_kw == Decimal(expected)


@pytest.mark.parametrize("capacity", ["0", "10000.01", -1])
def test_capacity_outside_range_is_refused(capacity):
    assert get_error_code(capacityKw=capacity) == "capacity_out_of_range"


@pytest.mark.parametrize("capacity", ["5,5", "5 MW", "NaN", "", True])
def test_capacity_that_is_no_number_of_kw_is_refused(capacity):
    assert get_error_code(capacityKw=capacity) == "capacity_invalid"


@pytest.mark.parametrize(
    ("gstin", "expected"),
    [("29aapfu0939f1zr", "29AAPFU0939F1ZR"), ("38AAPFU0939F1ZS", "38AAPFU0939F1ZS")],
)
def test_valid_gstin_is_stored_in_upper_case(gstin, expected):
    assert parse_site(gstin=gstin).gstin == expected


def test_gstin_with_wrong_check_character_is_refused():
    assert get_error_code(gstin="27AAPFU0939F1ZO") == "gstin_checksum_invalid"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("panelCount", 0, "greater_than_equal"),
        ("panelCount", 50_001, "less_than_equal"),
        ("cleaningIntervalDays", 7, "greater_than_equal"),
        ("cleaningIntervalDays", 366, "less_than_equal"),
    ],
)
def test_count_outside_range_is_refused(field, value, expected_code):
    assert get_error_code(**{field: value}) == expected_code
