import pytest

from chamak.reports.models import Report
from dev import scenarios


def list_pending_user_ids(admin):
    return [item["userId"] for item in admin.fetch_json("GET", "/admin/deletions")["items"]]


@pytest.mark.parametrize(
    ("instant", "expected_pending_count"), [("2027-02-03T18:29Z", 1), ("2027-02-03T18:31Z", 0)]
)
def test_job_purges_from_day_25_in_india(
    client, admin, customer, set_clock, instant, expected_pending_count
):
    customer.fetch_json("POST", "/me/deletion")
    set_clock(instant)

    client.post("/dev/jobs/run")

    assert len(list_pending_user_ids(admin)) == expected_pending_count


def test_same_google_account_starts_empty_after_purge(client, admin, customer, site):
    customer.fetch_json("POST", "/me/deletion")
    admin.fetch_json("POST", f"/admin/deletions/{customer.id}/purge")

    returning_customer = scenarios.sign_in_user(client, customer.email)

    assert returning_customer.fetch_json("GET", "/sites")["items"] == []


def test_account_without_request_cannot_be_purged(admin, customer):
    assert admin.send_request("POST", f"/admin/deletions/{customer.id}/purge").status_code == 404


def test_early_purge_is_refused_during_started_job(admin, customer, started_booking):
    customer.fetch_json("POST", "/me/deletion")

    response = admin.send_request("POST", f"/admin/deletions/{customer.id}/purge")

    assert response.json()["code"] == "purge_has_active_booking"


def test_report_submitted_after_purge_is_purged_by_next_run(
    client, customer, provider, started_booking, set_clock, db
):
    customer.fetch_json("POST", "/me/deletion")
    set_clock("2027-02-14T04:30Z")
    client.post("/dev/jobs/run")
    scenarios.complete_booking(provider, started_booking)

    client.post("/dev/jobs/run")

    assert db.get(Report, started_booking["id"]) is None
