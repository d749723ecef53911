from uuid import uuid4

from chamak.bookings.models import Booking
from dev import scenarios
from dev.scenarios import SITE_FIELDS
from tests.concurrency import run_behind_row_lock
from tests.dispatch.steps import send_admin_action
from tests.responses import get_refusal


def update_site(customer, site, **fields):
    return customer.send_request("PATCH", f"/sites/{site['id']}", fields)


def delete_site(customer, site):
    return customer.send_request("DELETE", f"/sites/{site['id']}")


def get_booking(customer, booking):
    return customer.fetch_json("GET", f"/bookings/{booking['id']}")


def test_create_site_defaults_state_from_pincode(customer):
    assert scenarios.create_site(customer, pincode="403001")["state"] == "Goa"


def test_create_site_keeps_corrected_state(customer):
    assert scenarios.create_site(customer, state="Kerala")["state"] == "Kerala"


def test_create_site_asks_for_state_when_pincode_has_none(customer):
    response = customer.send_request("POST", "/sites", SITE_FIELDS | {"pincode": "999999"})

    assert get_refusal(response) == (422, "state_required")


def test_create_site_refuses_latitude_without_longitude(customer):
    response = customer.send_request("POST", "/sites", SITE_FIELDS | {"lat": 12.9})

    assert response.json()["code"] == "gps_point_incomplete"


def test_retried_create_adds_one_site(customer):
    site_id = str(uuid4())
    scenarios.create_site(customer, id=site_id)

    scenarios.create_site(customer, id=site_id)

    assert len(customer.fetch_json("GET", "/sites")["items"]) == 1


def test_create_site_returns_409_for_id_of_other_customer(site, other_customer):
    response = other_customer.send_request("POST", "/sites", SITE_FIELDS | {"id": site["id"]})

    assert response.status_code == 409


def test_get_pincode_returns_its_state(customer):
    assert customer.fetch_json("GET", "/pincodes/194101") == {"state": "Ladakh"}


def test_update_site_clears_optional_field_with_blank_text(customer):
    site = scenarios.create_site(customer, contactName="Gopal")

    assert update_site(customer, site, contactName="").json()["contactName"] is None


def test_pincode_change_updates_state(customer, site):
    assert update_site(customer, site, pincode="500001").json()["state"] == "Telangana"


def test_pincode_change_returns_409_outside_assigned_provider_coverage(
    customer, site, assigned_booking
):
    response = update_site(customer, site, pincode="110001")

    assert get_refusal(response) == (409, "pincode_not_covered")


def test_pincode_change_during_assignment_is_refused(db, admin, customer, provider, site, booking):
    assignment, edit = run_behind_row_lock(
        db,
        Booking,
        booking["id"],
        lambda: send_admin_action(admin, booking, "assign", providerId=provider.id),
        lambda: update_site(customer, site, pincode="110001"),
    )

    assert (assignment.status_code, edit.status_code) == (200, 409)


def test_unassigned_booking_follows_pincode_change(customer, site, booking):
    update_site(customer, site, pincode="110001")

    assert get_booking(customer, booking)["pincode"] == "110001"


def test_capacity_change_keeps_confirmed_quote(customer, site, booking):
    update_site(customer, site, capacityKw=50)

    assert get_booking(customer, booking)["total"] == 1298


def test_address_change_keeps_address_of_past_booking(customer, site, completed_booking):
    update_site(customer, site, address="9 Hill Road, Bengaluru")

    site_access = get_booking(customer, completed_booking)["siteAccess"]
    assert site_access["address"] == "12 Lake Road, Bengaluru"


def test_interval_change_moves_due_date(customer, site, completed_booking):
    update_site(customer, site, cleaningIntervalDays=30)

    assert customer.fetch_json("GET", f"/sites/{site['id']}")["nextDueDate"] == "2027-02-19"


def test_delete_site_returns_409_that_names_active_booking(customer, site, assigned_booking):
    response = delete_site(customer, site)

    assert response.status_code == 409
    assert assigned_booking["reference"] in response.json()["message"]


def test_deleted_site_leaves_list(customer, site):
    delete_site(customer, site)

    assert customer.fetch_json("GET", "/sites")["items"] == []


def test_deleted_site_keeps_past_booking_readable(customer, site, completed_booking):
    delete_site(customer, site)

    assert get_booking(customer, completed_booking)["siteName"] == "Home rooftop"


def test_deleted_site_has_no_reminders(customer, site, completed_booking):
    delete_site(customer, site)

    assert customer.fetch_json("GET", "/reminders")["items"] == []
