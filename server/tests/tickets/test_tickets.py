from uuid import uuid4

import pytest

from dev import scenarios
from dev.scenarios import TICKET_FIELDS, create_ticket, send_reply
from tests.responses import get_refusal


def get_ticket(user, ticket):
    return user.fetch_json("GET", f"/tickets/{ticket['id']}")


def list_values(user, path, field):
    return [item[field] for item in user.fetch_json("GET", path)["items"]]


@pytest.fixture
def ticket(customer):
    return create_ticket(customer)


def test_new_ticket_is_open_and_unread_for_admin_only(ticket, admin):
    assert (ticket["status"], ticket["isUnread"]) == ("open", False)
    assert get_ticket(admin, ticket)["isUnread"] is True


def test_create_ticket_retry_returns_first_ticket(customer):
    ticket_id = str(uuid4())
    create_ticket(customer, id=ticket_id)

    create_ticket(customer, id=ticket_id)

    assert list_values(customer, "/tickets", "id") == [ticket_id]


def test_create_ticket_refuses_blank_subject(customer):
    response = customer.send_request("POST", "/tickets", TICKET_FIELDS | {"subject": "  "})

    assert response.json()["fields"] == {"subject": "This is required."}


def test_create_ticket_links_own_booking(customer, booking):
    ticket = create_ticket(customer, bookingId=booking["id"])

    assert ticket["booking"] == {
        "id": booking["id"],
        "reference": booking["reference"],
        "serviceName": "Panel cleaning",
        "date": "2027-01-20",
        "canOpen": True,
    }


def test_create_ticket_refuses_booking_of_another_customer(other_customer, booking):
    body = TICKET_FIELDS | {"bookingId": booking["id"]}

    response = other_customer.send_request("POST", "/tickets", body)

    assert get_refusal(response) == (422, "booking_not_found")


def test_provider_links_job_that_was_reassigned(admin, assigned_booking, provider, other_provider):
    scenarios.assign_booking(admin, assigned_booking, other_provider)

    ticket = create_ticket(provider, bookingId=assigned_booking["id"])

    assert ticket["booking"]["canOpen"] is False


def test_provider_without_application_creates_ticket(client):
    provider = scenarios.sign_in_user(client, role="provider")

    assert create_ticket(provider)["status"] == "open"


def test_create_ticket_refuses_photo_of_another_user(customer, other_customer):
    photo_id = scenarios.upload_photo(other_customer, "ticket_photo")

    response = customer.send_request("POST", "/tickets", TICKET_FIELDS | {"photoIds": [photo_id]})

    assert get_refusal(response) == (422, "upload_missing")


def test_customer_reads_photo_of_admin_reply(admin, customer, ticket):
    photo_id = scenarios.upload_photo(admin, "ticket_photo")

    send_reply(admin, ticket, photoIds=[photo_id])

    assert customer.send_request("GET", f"/uploads/{photo_id}").status_code == 200


def test_admin_reply_sets_answered_and_unread(admin, customer, ticket):
    send_reply(admin, ticket)

    answered = get_ticket(customer, ticket)

    assert (answered["status"], answered["isUnread"]) == ("answered", True)


def test_mark_read_clears_unread_marker(admin, customer, ticket):
    send_reply(admin, ticket)

    customer.fetch_json("POST", f"/tickets/{ticket['id']}/read")

    assert get_ticket(customer, ticket)["isUnread"] is False


def test_reply_retry_stores_one_message(customer, ticket):
    message_id = str(uuid4())
    send_reply(customer, ticket, id=message_id)

    send_reply(customer, ticket, id=message_id)

    bodies = list_values(customer, f"/tickets/{ticket['id']}/messages", "body")
    assert bodies == ["Noted.", "Please call before you come."]


@pytest.mark.parametrize("role", ["customer", "admin"])
def test_either_side_closes_ticket(request, ticket, role):
    user = request.getfixturevalue(role)

    assert user.fetch_json("POST", f"/tickets/{ticket['id']}/close")["status"] == "closed"


def test_user_reply_reopens_closed_ticket(customer, ticket):
    customer.fetch_json("POST", f"/tickets/{ticket['id']}/close")

    send_reply(customer, ticket)

    assert get_ticket(customer, ticket)["status"] == "open"


def test_new_ticket_notifies_admin(admin, customer):
    create_ticket(customer)

    assert list_values(admin, "/notifications", "type") == ["ticket_created"]


def test_admin_reply_notifies_user(admin, customer, ticket):
    send_reply(admin, ticket)

    assert list_values(customer, "/notifications", "type") == ["ticket_reply"]


def test_admin_reply_is_emailed(client, adapters, admin, ticket):
    send_reply(admin, ticket)

    client.post("/dev/jobs/run")

    subjects = [email.subject for email in adapters.mailer.sent_emails]
    assert subjects == ["Support replied: Gate is locked"]


def test_inbox_keeps_oldest_unanswered_first_after_follow_up(admin, customer, ticket, set_clock):
    set_clock("2027-01-10T05:00Z")
    create_ticket(customer, subject="Newer")
    set_clock("2027-01-10T06:00Z")
    send_reply(customer, ticket)

    assert list_values(admin, "/admin/tickets", "subject") == ["Gate is locked", "Newer"]


def test_inbox_filters_by_status(admin, customer, ticket):
    send_reply(admin, create_ticket(customer, subject="Answered"))

    assert list_values(admin, "/admin/tickets?status=answered", "subject") == ["Answered"]


def test_ticket_list_omits_tickets_of_another_user(other_customer, ticket):
    assert list_values(other_customer, "/tickets", "id") == []


def test_name_of_deleted_account_is_hidden(admin, customer, ticket):
    customer.fetch_json("POST", "/me/deletion")

    assert get_ticket(admin, ticket)["requester"] is None
    assert list_values(admin, f"/tickets/{ticket['id']}/messages", "authorName") == [None]
