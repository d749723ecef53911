from sqlalchemy import select

from chamak.notifications.models import PushToken
from dev import scenarios


def list_entries(user, **options):
    return user.fetch_json("GET", "/notifications", **options)["items"]


def list_titles(user):
    return [entry["title"] for entry in list_entries(user)]


def count_unread(user):
    return user.fetch_json("GET", "/notifications/unread-count")["count"]


def test_new_booking_notifies_admin(admin, booking):
    entry = list_entries(admin)[0]

    assert (entry["type"], entry["subjectId"]) == ("booking_requested", booking["id"])


def test_customer_is_not_notified_of_own_booking(customer, booking):
    assert list_entries(customer) == []


def test_assignment_gives_provider_new_job(provider, assigned_booking):
    entry = list_entries(provider)[0]

    assert entry["title"] == "New job"
    assert entry["body"] == "Panel cleaning at Home rooftop on 20 January, morning."


def test_notification_is_rendered_in_language_of_reader(customer, assigned_booking):
    entry = list_entries(customer, headers={"Accept-Language": "hi"})[0]

    assert entry["body"] == "सत्यापित प्रोवाइडर 20 जनवरी की सुबह Home rooftop पर आएँगे।"


def test_reassignment_reaches_customer_as_one_notification(
    admin, customer, other_provider, assigned_booking
):
    scenarios.assign_booking(admin, assigned_booking, other_provider)

    assert list_titles(customer) == ["Provider assigned", "Provider assigned"]


def test_reassignment_tells_former_provider(admin, provider, other_provider, assigned_booking):
    scenarios.assign_booking(admin, assigned_booking, other_provider)

    assert list_titles(provider)[0] == "Job removed"


def test_decline_notifies_admin(admin, provider, assigned_booking):
    provider.fetch_json("POST", f"/bookings/{assigned_booking['id']}/decline", {"reason": "Ill"})

    assert list_titles(admin)[0] == "Provider declined a job"


def test_cancellation_notifies_provider(customer, provider, assigned_booking):
    customer.fetch_json("POST", f"/bookings/{assigned_booking['id']}/cancel", {"reason": "Away"})

    assert list_titles(provider)[0] == "Booking cancelled"


def test_reschedule_tells_provider_new_date(customer, provider, assigned_booking):
    body = {"date": "2027-01-22", "slot": "afternoon"}

    customer.fetch_json("POST", f"/bookings/{assigned_booking['id']}/reschedule", body)

    expected = "Panel cleaning at Home rooftop is now on 22 January, afternoon."
    assert list_entries(provider)[0]["body"] == expected


def test_customer_is_notified_of_each_step_newest_first(customer, completed_booking):
    expected = ["Your report is ready", "Work has started", "Provider assigned"]

    assert list_titles(customer) == expected


def test_application_notifies_admin(client, admin):
    scenarios.submit_application(scenarios.sign_in_user(client, role="provider"))

    assert list_titles(admin) == ["Provider to review"]


def test_rejection_gives_provider_the_note(admin, provider):
    admin.fetch_json("POST", f"/admin/providers/{provider.id}/reject", {"note": "ID is {blurred}"})

    assert list_entries(provider)[0]["body"] == "ID is {blurred}"


def test_inbox_hides_notifications_of_former_role(provider):
    provider.fetch_json("PATCH", "/me", {"role": "customer"})

    assert list_entries(provider) == []


def test_reading_entry_lowers_unread_count(customer, started_booking):
    customer.fetch_json("POST", f"/notifications/{list_entries(customer)[0]['id']}/read")

    assert count_unread(customer) == 1


def test_mark_all_read_leaves_later_entry_unread(customer, started_booking):
    customer.fetch_json("POST", "/notifications/read", {"lastId": list_entries(customer)[1]["id"]})

    assert [entry["isRead"] for entry in list_entries(customer)] == [False, True]


def test_push_token_moves_to_next_account_on_same_phone(db, customer, other_customer):
    customer.fetch_json("POST", "/push-tokens", {"token": "installation-1"})

    other_customer.fetch_json("POST", "/push-tokens", {"token": "installation-1"})

    assert [str(user_id) for user_id in db.scalars(select(PushToken.user_id))] == [
        other_customer.id
    ]
