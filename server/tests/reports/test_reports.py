from uuid import uuid4

import pytest

from dev.scenarios import (
    assign_booking,
    build_report_body,
    complete_booking,
    create_service,
    upload_photo,
)
from tests.concurrency import run_concurrently
from tests.responses import get_refusal


def send_report(provider, booking, body):
    return provider.send_request("POST", f"/bookings/{booking['id']}/report", body)


def list_due_dates(customer):
    return [item["dueDate"] for item in customer.fetch_json("GET", "/reminders")["items"]]


@pytest.fixture
def body(provider, started_booking):
    """A valid report for `started_booking`."""
    return build_report_body(provider, started_booking)


def test_report_completes_booking(customer, provider, started_booking, body):
    send_report(provider, started_booking, body)

    booking = customer.fetch_json("GET", f"/bookings/{started_booking['id']}")

    assert booking["status"] == "completed"
    assert booking["report"]["afterPhotos"] == body["afterPhotos"]


def test_completion_sets_last_serviced_date(customer, site, completed_booking):
    assert customer.fetch_json("GET", f"/sites/{site['id']}")["lastServicedAt"] == "2027-01-20"


def test_later_cleaning_replaces_reminder(customer, provider, create_job):
    complete_booking(provider, create_job("2027-01-15"))
    complete_booking(provider, create_job("2027-03-01"))

    assert list_due_dates(customer) == ["2027-05-30"]


def test_late_report_of_earlier_cleaning_keeps_reminder(customer, provider, create_job):
    complete_booking(provider, create_job("2027-03-01"))
    complete_booking(provider, create_job("2027-01-15"))

    assert list_due_dates(customer) == ["2027-05-30"]


def test_inspection_does_not_postpone_cleaning(admin, customer, provider, create_job):
    inspection = create_service(admin, name="Health check", kind="inspection")
    complete_booking(provider, create_job("2027-01-15"))
    complete_booking(provider, create_job("2027-03-01", service=inspection))

    assert list_due_dates(customer) == ["2027-04-15", "2027-05-30"]


def test_retry_after_lost_response_returns_stored_report(provider, started_booking, body):
    first_response = send_report(provider, started_booking, body)

    retry_response = send_report(provider, started_booking, body | {"notes": "Edited"})

    assert retry_response.json() == first_response.json()


def test_concurrent_retries_complete_job_once(customer, provider, started_booking, body):
    responses = run_concurrently(*[lambda: send_report(provider, started_booking, body)] * 2)

    assert [response.status_code for response in responses] == [200, 200]
    assert list_due_dates(customer) == ["2027-04-20"]
    assert provider.fetch_json("GET", "/me/provider-profile")["profile"]["completedJobCount"] == 1


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"beforePhotos": []}, "beforePhotos"),
        ({"afterPhotos": []}, "afterPhotos"),
        ({"checklist": []}, "checklist"),
        ({"notes": "  "}, "notes"),
    ],
)
def test_missing_part_returns_422(provider, started_booking, body, fields, expected_field):
    response = send_report(provider, started_booking, body | fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


def test_failed_item_needs_issue_text(provider, started_booking, body):
    body["checklist"][0]["ok"] = False

    assert get_refusal(send_report(provider, started_booking, body)) == (422, "issues_required")


def test_hindi_answers_are_read_in_english(provider, started_booking, body):
    path = f"/bookings/{started_booking['id']}"
    items = provider.fetch_json("GET", path, headers={"Accept-Language": "hi"})["checklistItems"]
    answers = [{"item": item, "ok": index > 0} for index, item in enumerate(items)]

    response = send_report(
        provider, started_booking, body | {"checklist": answers, "issues": "Dent"}
    )

    assert response.json()["report"]["checklist"][0] == body["checklist"][0] | {"ok": False}


def test_report_before_start_returns_409(provider, assigned_booking):
    response = send_report(
        provider, assigned_booking, build_report_body(provider, assigned_booking)
    )

    assert get_refusal(response) == (409, "booking_is_assigned")


def test_report_after_reassignment_returns_409(admin, provider, other_provider, assigned_booking):
    body = build_report_body(provider, assigned_booking)
    assign_booking(admin, assigned_booking, other_provider)

    assert get_refusal(send_report(provider, assigned_booking, body)) == (409, "job_reassigned")


def test_report_for_job_of_other_provider_returns_404(other_provider, started_booking, body):
    assert send_report(other_provider, started_booking, body).status_code == 404


def test_id_document_is_refused_as_photo(provider, started_booking, body):
    body["afterPhotos"] = [upload_photo(provider, "id_document")]

    assert get_refusal(send_report(provider, started_booking, body)) == (422, "upload_missing")


def test_refused_report_leaves_its_photos_usable(provider, started_booking, body):
    send_report(provider, started_booking, body | {"afterPhotos": [str(uuid4())]})

    assert send_report(provider, started_booking, body).status_code == 200
