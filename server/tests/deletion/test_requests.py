from sqlalchemy import select

from chamak.notifications.models import Notification, PushToken
from dev import scenarios


def test_effects_count_bookings_that_would_be_cancelled(customer, booking):
    assert customer.fetch_json("GET", "/me/deletion") == {
        "cancelledBookingCount": 1,
        "returnedJobCount": 0,
        "purgeDate": "2027-02-04",
        "isLastAdmin": False,
    }


def test_deletion_ends_session(customer):
    customer.fetch_json("POST", "/me/deletion")

    assert customer.send_request("GET", "/me").status_code == 401


def test_deletion_removes_push_tokens(customer, db):
    customer.fetch_json("POST", "/push-tokens", {"token": "installation-1"})

    customer.fetch_json("POST", "/me/deletion")

    assert db.scalars(select(PushToken)).all() == []


def test_deletion_cancels_booking_despite_change_deadline(admin, customer, booking, set_clock):
    set_clock("2027-01-19T10:00Z")

    customer.fetch_json("POST", "/me/deletion")

    assert admin.fetch_json("GET", f"/bookings/{booking['id']}")["status"] == "cancelled"


def test_deletion_records_cancellation_in_history(admin, customer, booking):
    customer.fetch_json("POST", "/me/deletion")

    event = admin.fetch_json("GET", f"/admin/bookings/{booking['id']}")["history"][-1]

    assert (event["type"], event["actorRole"]) == ("cancelled", "customer")


def test_started_job_continues_without_customer_contact(customer, provider, started_booking):
    customer.fetch_json("POST", "/me/deletion")

    job = provider.fetch_json("GET", f"/bookings/{started_booking['id']}")

    assert (job["status"], job["customerName"]) == ("in_progress", None)
    assert job["siteAccess"]["contactPhone"] is None


def test_provider_deletion_returns_assigned_job_to_queue(customer, provider, assigned_booking):
    provider.fetch_json("POST", "/me/deletion")

    booking = customer.fetch_json("GET", f"/bookings/{assigned_booking['id']}")

    assert (booking["status"], booking["providerName"]) == ("requested", None)


def test_last_admin_cannot_delete_account(admin):
    assert admin.send_request("POST", "/me/deletion").json()["code"] == "last_admin"


def test_deletion_notifies_admin(admin, customer):
    customer.fetch_json("POST", "/me/deletion")

    [notification] = admin.fetch_json("GET", "/notifications")["items"]

    assert notification["type"] == "deletion_requested"


def test_deletion_sends_admin_no_notification_per_booking(admin, customer, booking):
    customer.fetch_json("POST", "/me/deletion")

    items = admin.fetch_json("GET", "/notifications")["items"]

    assert [item["type"] for item in items] == ["deletion_requested", "booking_requested"]


def test_deletion_notifies_provider_of_cancelled_job(customer, provider, assigned_booking):
    customer.fetch_json("POST", "/me/deletion")

    notification = provider.fetch_json("GET", "/notifications")["items"][0]

    assert notification["type"] == "booking_cancelled"
    assert notification["subjectId"] == assigned_booking["id"]


def test_deletion_is_acknowledged_by_email(client, customer, adapters):
    customer.fetch_json("POST", "/me/deletion")

    client.post("/dev/jobs/run")

    assert [email.subject for email in adapters.mailer.sent_emails] == [
        "Your Chamak account is closed"
    ]


def test_sign_in_is_refused_with_purge_date_and_contact(client, admin, customer):
    admin.fetch_json("PUT", "/admin/business", scenarios.BUSINESS_DETAILS)
    customer.fetch_json("POST", "/me/deletion")

    response = client.post("/auth/google", json={"idToken": f"dev:{customer.email}"})

    assert response.status_code == 409
    assert response.json()["message"] == (
        "This account was deleted. Its data will be erased on 4 February 2027, and you can then "
        "start afresh. For help, call 9876500000 or write to help@example.com."
    )


def test_no_reminder_is_sent_after_deletion(client, customer, completed_booking, set_clock, db):
    set_clock("2027-04-12T04:30Z")
    customer.fetch_json("POST", "/me/deletion")
    set_clock("2027-04-13T04:30Z")

    client.post("/dev/jobs/run")

    assert db.scalars(select(Notification).where(Notification.type == "reminder")).all() == []


def test_public_page_escapes_operator_text(client, admin):
    details = scenarios.BUSINESS_DETAILS | {"legalName": "<b>Sun & Co</b>"}
    admin.fetch_json("PUT", "/admin/business", details)

    assert "&lt;b&gt;Sun &amp; Co&lt;/b&gt;" in client.get("/privacy").text


def test_public_page_explains_deletion_before_setup(client):
    assert "Delete my account" in client.get("/privacy").text
