from chamak.accounts.models import User
from tests.concurrency import run_behind_row_lock
from tests.dispatch.steps import send_admin_action


def test_update_cannot_grant_admin(customer):
    response = customer.send_request("PATCH", "/me", {"role": "admin"})

    assert response.status_code == 422


def test_sign_in_ignores_requested_role(client):
    body = {"idToken": "dev:new@example.com", "role": "admin"}

    assert client.post("/auth/google", json=body).json()["user"]["role"] == "customer"


def test_customer_without_active_booking_can_become_provider(customer):
    assert customer.fetch_json("PATCH", "/me", {"role": "provider"})["role"] == "provider"


def test_customer_with_active_booking_cannot_switch_role(customer, booking):
    response = customer.send_request("PATCH", "/me", {"role": "provider"})

    assert response.json()["code"] == "role_has_active_bookings"


def test_provider_with_assigned_job_cannot_switch_role(provider, assigned_booking):
    response = provider.send_request("PATCH", "/me", {"role": "customer"})

    assert response.json()["code"] == "role_has_active_bookings"


def test_assignment_during_role_switch_is_refused(db, admin, provider, booking):
    switch, assignment = run_behind_row_lock(
        db,
        User,
        provider.id,
        lambda: provider.send_request("PATCH", "/me", {"role": "customer"}),
        lambda: send_admin_action(admin, booking, "assign", providerId=provider.id),
    )

    assert (switch.status_code, assignment.status_code) == (200, 409)


def test_admin_cannot_switch_role(admin):
    response = admin.send_request("PATCH", "/me", {"role": "customer"})

    assert response.json()["code"] == "admin_role_fixed"
