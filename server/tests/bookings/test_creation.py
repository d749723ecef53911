from uuid import uuid4

import pytest

from dev.scenarios import (
    SERVICE_FIELDS,
    build_booking_body,
    create_booking,
    create_service,
    create_site,
)
from tests.concurrency import run_concurrently
from tests.responses import get_refusal


@pytest.fixture
def body(customer, site, service):
    return build_booking_body(customer, site, service, "2027-01-20")


def test_create_booking_returns_requested_status_and_quote(booking):
    assert booking["status"] == "requested"
    assert (booking["subtotal"], booking["gst"], booking["total"]) == (1100, 198, 1298)


def test_create_booking_rounds_gst_half_up(admin, customer, site):
    service = create_service(admin, basePrice=625, perKwPrice=0)

    booking = create_booking(customer, site, service, "2027-01-20")

    assert (booking["gst"], booking["total"]) == (113, 738)


def test_create_booking_stores_largest_site_at_highest_price(admin, customer):
    service = create_service(admin, basePrice=1_000_000, perKwPrice=1_000_000)
    site = create_site(customer, capacityKw=10_000)

    assert create_booking(customer, site, service, "2027-01-20")["total"] == 11_801_180_000


@pytest.mark.parametrize(
    ("date", "expected_status"),
    [("2027-01-11", 422), ("2027-01-12", 201), ("2027-03-12", 201), ("2027-03-13", 422)],
)
def test_booking_window_follows_date_in_india(customer, body, set_clock, date, expected_status):
    set_clock("2027-01-10T19:00Z")

    response = customer.send_request("POST", "/bookings", body | {"date": date})

    assert response.status_code == expected_status


def test_create_booking_requires_scope_agreement(customer, body):
    response = customer.send_request("POST", "/bookings", body | {"scopeAccepted": False})

    assert response.json()["code"] == "scope_not_accepted"


def test_create_booking_returns_409_for_stale_total(customer, body):
    response = customer.send_request("POST", "/bookings", body | {"expectedTotal": 1000})

    assert get_refusal(response) == (409, "quote_changed")


def test_concurrent_confirms_of_one_slot_have_one_winner(customer, body):
    responses = run_concurrently(*[lambda: customer.send_request("POST", "/bookings", body)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_slot_is_bookable_after_cancellation(customer, booking, body):
    customer.fetch_json("POST", f"/bookings/{booking['id']}/cancel", {"reason": "Away"})

    assert customer.send_request("POST", "/bookings", body).status_code == 201


def test_concurrent_retries_with_one_id_return_one_booking(customer, body):
    body["id"] = str(uuid4())

    bookings = run_concurrently(*[lambda: customer.fetch_json("POST", "/bookings", body)] * 3)

    assert len({booking["reference"] for booking in bookings}) == 1


def test_retry_after_price_change_returns_first_booking(admin, customer, service, body):
    body["id"] = str(uuid4())
    booking = customer.fetch_json("POST", "/bookings", body)
    admin.fetch_json("PUT", f"/admin/services/{service['id']}", SERVICE_FIELDS | {"basePrice": 900})

    assert customer.fetch_json("POST", "/bookings", body) == booking


def test_retry_after_cancellation_books_nothing(customer, body):
    body["id"] = str(uuid4())
    customer.fetch_json("POST", "/bookings", body)
    customer.fetch_json("POST", f"/bookings/{body['id']}/cancel", {"reason": "Travelling"})

    assert customer.fetch_json("POST", "/bookings", body)["status"] == "cancelled"


def test_retry_with_different_body_returns_409(customer, body):
    body["id"] = str(uuid4())
    customer.fetch_json("POST", "/bookings", body)

    response = customer.send_request("POST", "/bookings", body | {"slot": "afternoon"})

    assert get_refusal(response) == (409, "id_reused")


def test_id_of_other_customers_booking_returns_409(other_customer, service, booking):
    body = build_booking_body(other_customer, create_site(other_customer), service, "2027-01-20")

    response = other_customer.send_request("POST", "/bookings", body | {"id": booking["id"]})

    assert get_refusal(response) == (409, "id_reused")


def test_create_booking_copies_text_with_special_characters(admin, customer, site):
    inclusions = ['Panels, "frames" and {clips}', "NULL", "छत \\ सीढ़ी"]
    service = create_service(admin, inclusions=inclusions)

    assert create_booking(customer, site, service, "2027-01-20")["inclusions"] == inclusions


def test_price_change_leaves_confirmed_quote_unchanged(admin, customer, service, booking):
    admin.fetch_json("PUT", f"/admin/services/{service['id']}", SERVICE_FIELDS | {"basePrice": 900})

    assert customer.fetch_json("GET", f"/bookings/{booking['id']}")["total"] == 1298


def test_create_booking_refuses_inactive_service(admin, customer, service, body):
    admin.fetch_json("PUT", f"/admin/services/{service['id']}", SERVICE_FIELDS | {"active": False})

    assert customer.send_request("POST", "/bookings", body).json()["code"] == "service_unavailable"


def test_create_booking_returns_404_for_site_of_other_customer(other_customer, body):
    assert other_customer.send_request("POST", "/bookings", body).status_code == 404
