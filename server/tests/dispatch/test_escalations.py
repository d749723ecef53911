import pytest
from sqlalchemy import update

from chamak.bookings.models import Booking
from dev.scenarios import assign_booking, start_booking
from tests.dispatch.steps import (
    delete_account,
    get_admin_booking,
    list_queue,
    rate_booking,
    report_rain,
    revoke_provider,
    send_admin_action,
)
from tests.responses import get_refusal


def list_escalations(admin):
    return [kind for item in list_queue(admin, view="attention") for kind in item["escalations"]]


def resolve_escalations(admin, booking, **fields):
    return send_admin_action(admin, booking, "resolve", note="Spoke to both", **fields)


@pytest.mark.parametrize(
    ("now", "expected"),
    [("2027-01-18T23:59+05:30", []), ("2027-01-19T00:00+05:30", ["unassigned"])],
)
def test_unassigned_escalates_on_day_before_visit(admin, booking, set_clock, now, expected):
    set_clock(now)

    assert list_escalations(admin) == expected


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-01-20T10:59+05:30", []),
        ("2027-01-20T11:00+05:30", ["not_started"]),
        ("2027-01-21T06:00+05:30", ["not_started"]),
    ],
)
def test_no_show_escalates_at_end_of_slot(admin, assigned_booking, set_clock, now, expected):
    set_clock(now)

    assert list_escalations(admin) == expected


@pytest.mark.parametrize(
    ("now", "expected"),
    [("2027-01-19T23:59+05:30", ["started_early"]), ("2027-01-20T00:01+05:30", [])],
)
def test_start_escalates_before_date_in_india(
    admin, provider, assigned_booking, set_clock, now, expected
):
    set_clock(now)

    start_booking(provider, assigned_booking)

    assert list_escalations(admin) == expected


def test_no_show_escalates_without_assignment_time(admin, assigned_booking, db, set_clock):
    db.execute(update(Booking).values(assigned_at=None))
    db.commit()

    set_clock("2027-01-20T11:00+05:30")

    assert list_escalations(admin) == ["not_started"]


def test_started_job_escalates_after_its_date(admin, started_booking, set_clock):
    set_clock("2027-01-21T00:00+05:30")

    assert list_escalations(admin) == ["not_finished"]


def test_incident_escalates(admin, provider, assigned_booking):
    report_rain(provider, assigned_booking)

    assert list_escalations(admin) == ["incident"]


@pytest.mark.parametrize(("stars", "expected"), [(2, ["low_rating"]), (3, [])])
def test_rating_escalates_at_two_stars(admin, customer, completed_booking, stars, expected):
    rate_booking(customer, completed_booking, stars)

    assert list_escalations(admin) == expected


def test_started_job_escalates_when_provider_is_revoked(admin, provider, started_booking):
    revoke_provider(admin, provider)

    assert list_escalations(admin) == ["provider_unavailable"]


def test_started_job_escalates_when_either_account_is_deleted(
    admin, customer, provider, started_booking
):
    delete_account(customer)
    delete_account(provider)

    assert list_escalations(admin) == ["provider_unavailable", "customer_deleted"]


def test_deleted_customer_stays_escalated_after_reverted_start(admin, customer, started_booking):
    delete_account(customer)

    send_admin_action(admin, started_booking, "revert-start", reason="Customer left")

    assert list_escalations(admin) == ["customer_deleted"]


def test_reschedule_clears_incident(admin, provider, assigned_booking):
    report_rain(provider, assigned_booking)

    schedule = {"date": "2027-01-22", "slot": "morning"}
    admin.fetch_json("POST", f"/bookings/{assigned_booking['id']}/reschedule", schedule)

    assert list_escalations(admin) == []


def test_reassignment_clears_no_show(admin, other_provider, assigned_booking, set_clock):
    set_clock("2027-01-20T12:00+05:30")

    assign_booking(admin, assigned_booking, other_provider)

    assert list_escalations(admin) == []


def test_replacement_provider_escalates_on_next_day(
    admin, other_provider, assigned_booking, set_clock
):
    set_clock("2027-01-20T12:00+05:30")
    assign_booking(admin, assigned_booking, other_provider)

    set_clock("2027-01-21T00:00+05:30")

    assert list_escalations(admin) == ["not_started"]


def test_resolution_clears_low_rating(admin, customer, completed_booking):
    rate_booking(customer, completed_booking, 1)

    resolve_escalations(admin, completed_booking)

    assert list_escalations(admin) == []


def test_resolution_records_note_as_event(admin, provider, assigned_booking):
    report_rain(provider, assigned_booking)

    resolve_escalations(admin, assigned_booking)

    event = get_admin_booking(admin, assigned_booking)["history"][-1]
    assert (event["type"], event["reason"]) == ("escalation_resolved", "Spoke to both")


def test_resolution_does_not_cover_later_escalation(admin, provider, assigned_booking, set_clock):
    start_booking(provider, assigned_booking)
    resolve_escalations(admin, assigned_booking)

    set_clock("2027-01-21T06:00+05:30")

    assert list_escalations(admin) == ["not_finished"]


def test_resolution_keeps_escalation_that_admin_did_not_see(admin, provider, assigned_booking):
    start_booking(provider, assigned_booking)
    report_rain(provider, assigned_booking)

    resolve_escalations(admin, assigned_booking, escalations=["started_early"])

    assert list_escalations(admin) == ["incident"]


def test_resolved_escalation_returns_after_decline(admin, provider, booking, set_clock):
    set_clock("2027-01-19T09:00+05:30")
    resolve_escalations(admin, booking)
    assign_booking(admin, booking, provider)

    provider.fetch_json("POST", f"/bookings/{booking['id']}/decline", {"reason": "Unwell"})

    assert list_escalations(admin) == ["unassigned"]


def test_second_resolution_returns_409(admin, provider, assigned_booking):
    report_rain(provider, assigned_booking)
    resolve_escalations(admin, assigned_booking)

    response = resolve_escalations(admin, assigned_booking)

    assert get_refusal(response) == (409, "escalation_already_cleared")
