import re
from uuid import uuid4

from chamak.main import create_api


def test_update_cannot_grant_admin(customer):
    response = customer.send_request("PATCH", "/me", {"role": "admin"})

    assert response.status_code == 422


def test_sign_in_ignores_requested_role(client):
    body = {"idToken": "dev:new@example.com", "role": "admin"}

    assert client.post("/auth/google", json=body).json()["user"]["role"] == "customer"


def test_every_admin_route_returns_403_to_other_roles(customer, provider):
    admin_routes = [
        (method, re.sub(r"{\w+}", str(uuid4()), path))
        for path, operations in create_api().openapi()["paths"].items()
        for method in operations
        if path.startswith("/admin/")
    ]

    unguarded_routes = [
        route
        for route in admin_routes
        for user in (customer, provider)
        if user.send_request(*route).status_code != 403
    ]

    assert unguarded_routes == []


def test_customer_without_active_booking_can_become_provider(customer):
    assert customer.fetch_json("PATCH", "/me", {"role": "provider"})["role"] == "provider"


def test_customer_with_active_booking_cannot_switch_role(customer, booking):
    response = customer.send_request("PATCH", "/me", {"role": "provider"})

    assert response.json()["code"] == "role_has_active_bookings"


def test_provider_with_assigned_job_cannot_switch_role(provider, assigned_booking):
    response = provider.send_request("PATCH", "/me", {"role": "customer"})

    assert response.json()["code"] == "role_has_active_bookings"


def test_admin_cannot_switch_role(admin):
    response = admin.send_request("PATCH", "/me", {"role": "customer"})

    assert response.json()["code"] == "admin_role_fixed"
