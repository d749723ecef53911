import pytest
from pydantic import ValidationError

from chamak.business.schemas import BusinessDetails, SlotHoursSettings
from dev.scenarios import BUSINESS_DETAILS

SLOT_HOURS = {
    "morningStart": "06:30:00",
    "morningEnd": "10:00:00",
    "afternoonStart": "16:00:00",
    "afternoonEnd": "18:30:00",
}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("+91 98765 43210", "9876543210"),
        ("080-23456789", "080 2345 6789"),
        ("+91 11 2345 6789", "011 2345 6789"),
        ("18001234567", "1800 123 4567"),
        ("१८०० १२३ ४५६७", "1800 123 4567"),
    ],
)
def test_phone_accepts_mobile_landline_and_toll_free_numbers(text, expected):
    assert BusinessDetails.model_validate(BUSINESS_DETAILS | {"phone": text}).phone == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"phone": "23456789"},
        {"phone": "+1 415 555 2671"},
        {"phone": "call us"},
        {"gstin": "27AAPFU0939F1ZO"},
        {"email": "help"},
        {"upiId": "chamak@bank&am=1"},
    ],
)
def test_invalid_business_field_is_refused(fields):
    with pytest.raises(ValidationError):
        BusinessDetails.model_validate(BUSINESS_DETAILS | fields)


@pytest.mark.parametrize(
    "fields", [{"morningEnd": "06:30"}, {"morningEnd": "16:30"}, {"afternoonEnd": "18:30Z"}]
)
def test_empty_overlapping_or_zoned_slot_is_refused(fields):
    with pytest.raises(ValidationError, match="slot_hours_unordered"):
        SlotHoursSettings.model_validate(SLOT_HOURS | fields)


def test_second_save_replaces_business_details(admin):
    admin.fetch_json("PUT", "/admin/business", BUSINESS_DETAILS)

    admin.fetch_json("PUT", "/admin/business", BUSINESS_DETAILS | {"upiId": ""})

    assert admin.fetch_json("GET", "/admin/business")["business"]["upiId"] is None


def test_public_settings_show_only_operator_contact(client, admin):
    admin.fetch_json("PUT", "/admin/business", BUSINESS_DETAILS)

    assert client.get("/settings").json()["contact"] == {
        "legalName": "Chamak Solar Care Pvt Ltd",
        "phone": "9876500000",
        "email": "help@example.com",
    }


def test_saved_slot_hours_replace_defaults(client, admin):
    admin.fetch_json("PUT", "/admin/slot-hours", SLOT_HOURS)

    assert client.get("/settings").json()["slotHours"] == SLOT_HOURS
