"""Requests that the dispatch tests share."""

from dev.scenarios import create_booking, create_site


def list_queue(admin, **params):
    return admin.fetch_json("GET", "/admin/queue", params=params)["items"]


def list_queue_ids(admin, **params):
    return [item["id"] for item in list_queue(admin, **params)]


def get_admin_booking(admin, booking):
    return admin.fetch_json("GET", f"/admin/bookings/{booking['id']}")


def send_admin_action(admin, booking, action, **body):
    return admin.send_request("POST", f"/admin/bookings/{booking['id']}/{action}", body)


def book_new_site(customer, service, visit_date="2027-01-20", slot="morning", **site_fields):
    return create_booking(customer, create_site(customer, **site_fields), service, visit_date, slot)


def revoke_provider(admin, provider):
    admin.fetch_json("POST", f"/admin/providers/{provider.id}/reject", {"note": "Missed visits"})


def delete_account(user):
    user.fetch_json("POST", "/me/deletion")


def rate_booking(customer, booking, stars):
    customer.fetch_json("POST", f"/bookings/{booking['id']}/rating", {"stars": stars})


def report_rain(provider, booking):
    provider.fetch_json("POST", f"/bookings/{booking['id']}/incidents", {"reason": "rain"})
