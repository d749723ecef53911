import pytest

from dev.scenarios import SERVICE_FIELDS, create_booking
from tests.responses import get_refusal

REASON = {"reason": "Plans changed"}
NEW_SCHEDULE = {"date": "2027-01-25", "slot": "afternoon"}


def send_action(user, booking, action, body=None):
    return user.send_request("POST", f"/bookings/{booking['id']}/{action}", body)


def test_cancel_succeeds_at_2359_two_days_before_visit(customer, booking, set_clock):
    set_clock("2027-01-18T23:59+05:30")

    cancelled = send_action(customer, booking, "cancel", REASON).json()

    assert (cancelled["status"], cancelled["cancelReason"]) == ("cancelled", "Plans changed")


@pytest.mark.parametrize(("action", "body"), [("cancel", REASON), ("reschedule", NEW_SCHEDULE)])
def test_change_returns_409_at_0001_on_day_before_visit(customer, booking, set_clock, action, body):
    set_clock("2027-01-19T00:01+05:30")

    response = send_action(customer, booking, action, body)

    assert get_refusal(response) == (409, "change_deadline_passed")


def test_admin_cancels_after_deadline(admin, booking, set_clock):
    set_clock("2027-01-21T04:30Z")

    assert send_action(admin, booking, "cancel", REASON).json()["status"] == "cancelled"


def test_cancel_requires_reason(customer, booking):
    assert send_action(customer, booking, "cancel", {"reason": " "}).status_code == 422


def test_cancel_returns_409_for_started_visit(admin, started_booking):
    response = send_action(admin, started_booking, "cancel", REASON)

    assert get_refusal(response) == (409, "booking_is_in_progress")


def test_reschedule_keeps_quote_after_price_change(admin, customer, service, booking):
    admin.fetch_json("PUT", f"/admin/services/{service['id']}", SERVICE_FIELDS | {"basePrice": 900})

    moved = send_action(customer, booking, "reschedule", NEW_SCHEDULE).json()

    assert (moved["date"], moved["slot"], moved["total"]) == ("2027-01-25", "afternoon", 1298)


def test_reschedule_keeps_provider(customer, assigned_booking):
    moved = send_action(customer, assigned_booking, "reschedule", NEW_SCHEDULE).json()

    assert (moved["status"], moved["providerName"]) == ("assigned", "Sunline Services")


def test_reschedule_returns_409_for_taken_slot(customer, site, service, booking):
    create_booking(customer, site, service, "2027-01-25", "afternoon")

    response = send_action(customer, booking, "reschedule", NEW_SCHEDULE)

    assert get_refusal(response) == (409, "slot_taken")


def test_retried_reschedule_to_tomorrow_records_one_event(customer, booking):
    schedule = {"date": "2027-01-11", "slot": "morning"}
    send_action(customer, booking, "reschedule", schedule)

    events = send_action(customer, booking, "reschedule", schedule).json()["events"]

    assert [event["type"] for event in events] == ["requested", "rescheduled"]


def test_only_admin_reschedules_to_today(admin, customer, booking):
    schedule = {"date": "2027-01-10", "slot": "afternoon"}

    assert send_action(customer, booking, "reschedule", schedule).status_code == 422
    assert send_action(admin, booking, "reschedule", schedule).status_code == 200


def test_booking_dates_start_today_for_admin_only(admin, customer):
    assert admin.fetch_json("GET", "/booking-dates")["items"][0]["date"] == "2027-01-10"
    assert customer.fetch_json("GET", "/booking-dates")["items"][0]["date"] == "2027-01-11"


def test_repeated_start_succeeds(provider, started_booking):
    assert send_action(provider, started_booking, "start").json()["status"] == "in_progress"


def test_decline_returns_booking_to_requested(customer, provider, assigned_booking):
    send_action(provider, assigned_booking, "decline", REASON)

    booking = customer.fetch_json("GET", f"/bookings/{assigned_booking['id']}")

    assert (booking["status"], booking["providerId"]) == ("requested", None)
