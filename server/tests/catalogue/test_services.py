from decimal import Decimal
from uuid import uuid4

import pytest

from chamak.catalogue.pricing import calculate_quote
from chamak.catalogue.schemas import ServiceFields
from chamak.catalogue.service import build_service_values
from chamak.core.errors import InvalidInputError
from dev import scenarios
from dev.scenarios import SERVICE_FIELDS


def build_values(**fields):
    return build_service_values(ServiceFields.model_validate(SERVICE_FIELDS | fields))


@pytest.mark.parametrize(
    ("base_price", "per_kw_price", "capacity_kw", "expected"),
    [(500, 100, "5.5", (1100, 198, 1298)), (525, 100, "0.001", (625, 113, 738))],
)
def test_quote_rounds_capacity_up_and_gst_half_up(base_price, per_kw_price, capacity_kw, expected):
    quote = calculate_quote(base_price, per_kw_price, Decimal(capacity_kw))

    assert (quote.subtotal, quote.gst, quote.total) == expected


@pytest.mark.parametrize(
    ("kind", "expected"),
    [("cleaning", "998539"), ("inspection", "998346"), ("preventive", "998719")],
)
def test_sac_defaults_by_kind(kind, expected):
    assert build_values(kind=kind)["sac"] == expected


def test_duplicate_checklist_item_is_refused():
    with pytest.raises(InvalidInputError, match="checklist_has_duplicates"):
        build_values(checklist=["Washed", "Washed"])


@pytest.mark.parametrize("hindi_items", [["धोया"], ["धोया", "धोया"], ["धोया", "धोया", "सुखाया"]])
def test_hindi_checklist_needs_one_distinct_item_per_english_item(hindi_items):
    with pytest.raises(InvalidInputError, match="checklist_translation_mismatch"):
        build_values(checklist=["Washed", "Dried"], checklistHi=hindi_items)


def test_example_quote_applies_price_rule(admin):
    query = {"basePrice": 500, "perKwPrice": 100, "capacityKw": 6}

    assert admin.fetch_json("GET", "/admin/example-quote", params=query)["total"] == 1298


def test_inactive_service_is_hidden_from_customers(admin, customer, service):
    admin.fetch_json("PUT", f"/admin/services/{service['id']}", service | {"active": False})

    assert customer.fetch_json("GET", "/services")["items"] == []


def test_hindi_request_falls_back_to_english_per_field(admin, customer):
    scenarios.create_service(admin, nameHi="पैनल की सफ़ाई")

    [item] = customer.fetch_json("GET", "/services", headers={"Accept-Language": "hi"})["items"]

    assert (item["name"], item["scope"]) == ("पैनल की सफ़ाई", "Covers panel glass and frames.")


def test_retried_create_stores_one_service(admin):
    service_id = str(uuid4())
    scenarios.create_service(admin, id=service_id)

    scenarios.create_service(admin, id=service_id)

    assert len(admin.fetch_json("GET", "/admin/services")["items"]) == 1
