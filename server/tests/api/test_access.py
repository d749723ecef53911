import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from chamak.main import create_api
from dev import scenarios
from tests.api.openapi_inputs import iterate_inputs
from tests.api.route_table import ADMIN, CALLERS_BY_ROUTE, PUBLIC, SOCKET_ROUTES

# Their path parameter names something that has no owner.
UNOWNED_ROUTES = {
    "GET /content-media/{upload_id}",
    "GET /content/{content_id}",
    "GET /pincodes/{pincode}",
}
OWNED_ROUTES = [
    route
    for route, callers in CALLERS_BY_ROUTE.items()
    if "{" in route and callers != ADMIN and route not in UNOWNED_ROUTES
]
SCHEDULE = {"date": "2027-02-01", "slot": "morning"}
# Validation precedes the ownership check, so these routes need a valid body to reach it.
VALID_BODIES = {
    "PATCH /sites/{site_id}": {"name": "Renamed"},
    "POST /bookings/{booking_id}/cancel": {"reason": "Travelling"},
    "POST /bookings/{booking_id}/decline": {"reason": "Travelling"},
    "POST /bookings/{booking_id}/incidents": {"reason": "rain"},
    "POST /bookings/{booking_id}/rating": {"stars": 1},
    "POST /bookings/{booking_id}/report": {
        "checklist": [],
        "beforePhotos": [],
        "afterPhotos": [],
        "notes": "Done",
    },
    "POST /bookings/{booking_id}/reschedule": SCHEDULE,
    "POST /tickets/{ticket_id}/messages": {"message": "Hello"},
}


def get_status(user, route, path_ids=None):
    """Call `route` with `path_ids`, or with a random id for each path parameter."""
    method, template = route.split()
    path = template.format(**path_ids) if path_ids else re.sub(r"{\w+}", str(uuid4()), template)
    return user.send_request(method, path, VALID_BODIES.get(route)).status_code


def test_route_table_lists_every_route():
    routes = {
        f"{method} {route.path}"
        for route in iter_route_contexts(create_api().routes)
        for method in (route.methods or {"WEBSOCKET"}) - {"HEAD"}
    }

    assert routes == CALLERS_BY_ROUTE.keys() | SOCKET_ROUTES


def test_anonymous_caller_gets_401(client):
    routes = [route for route, callers in CALLERS_BY_ROUTE.items() if callers != PUBLIC]

    statuses = {
        route: client.request(*re.sub(r"{\w+}", str(uuid4()), route).split()).status_code
        for route in routes
    }

    assert statuses == dict.fromkeys(routes, 401)


@pytest.mark.parametrize("role", ["customer", "provider", "admin"])
def test_wrong_role_gets_403(users_by_role, role):
    routes = [route for route, callers in CALLERS_BY_ROUTE.items() if role not in callers]

    statuses = {route: get_status(users_by_role[role], route) for route in routes}

    assert statuses == dict.fromkeys(routes, 403)


def test_another_users_id_in_path_gets_404(other_customer, other_provider, resource_ids):
    statuses = {
        (role, route): get_status(user, route, resource_ids)
        for role, user in {"customer": other_customer, "provider": other_provider}.items()
        for route in OWNED_ROUTES
        if role in CALLERS_BY_ROUTE[route]
    }

    assert statuses == dict.fromkeys(statuses, 404)


def test_owner_reads_the_ids_that_others_cannot(customer, resource_ids):
    routes = [route for route in OWNED_ROUTES if route.startswith("GET ")]

    statuses = {route: get_status(customer, route, resource_ids) for route in routes}

    assert statuses == dict.fromkeys(routes, 200)


class TestAnotherUsersIdOutsidePath:
    def test_every_id_input_is_known(self):
        """A new entry needs a test in this class. `id` is the caller's own idempotency key."""
        inputs = {
            f"{route} {name}"
            for route, name, schema in iterate_inputs()
            if schema.get("format") == "uuid"
            and name not in ("id", "serviceId")
            and CALLERS_BY_ROUTE[route] != ADMIN
        }

        assert inputs == {
            "GET /bookings siteId",
            "POST /bookings siteId",
            "POST /bookings/batch siteId",
            "POST /bookings/batch/quotes siteIds",
            "POST /bookings/{booking_id}/report afterPhotos",
            "POST /bookings/{booking_id}/report beforePhotos",
            "POST /tickets bookingId",
            "POST /tickets chatMessageId",
            "POST /tickets photoIds",
            "POST /tickets/{ticket_id}/messages photoIds",
            "PUT /me/provider-profile idDocumentId",
        }

    def test_customer_gets_the_response_of_an_absent_id(self, other_customer, resource_ids):
        ticket = {"subject": "Question", "message": "Hello"}
        own_ticket_id = other_customer.fetch_json("POST", "/tickets", ticket)["id"]
        order = {"serviceId": resource_ids["service_id"], "scopeAccepted": True}

        def fetch_responses(ids):
            item = SCHEDULE | {"siteId": ids["site_id"], "expectedTotal": 1239}
            photos = {"photoIds": [ids["upload_id"]]}
            requests = [
                ("GET", f"/bookings?siteId={ids['site_id']}", None),
                ("POST", "/bookings", order | item),
                ("POST", "/bookings/batch", order | {"items": [item]}),
                ("POST", "/bookings/batch/quotes", {"siteIds": [ids["site_id"]]}),
                ("POST", "/tickets", ticket | {"bookingId": ids["booking_id"]}),
                ("POST", "/tickets", ticket | {"chatMessageId": ids["chat_message_id"]}),
                ("POST", "/tickets", ticket | photos),
                ("POST", f"/tickets/{own_ticket_id}/messages", ticket | photos),
            ]
            responses = [other_customer.send_request(*request) for request in requests]
            return [(item.status_code, item.text.replace(ids["site_id"], "")) for item in responses]

        absent_ids = {name: str(uuid4()) for name in resource_ids}

        assert fetch_responses(resource_ids) == fetch_responses(absent_ids)

    def test_id_document_is_refused(self, provider, other_provider):
        document_id = scenarios.upload_photo(provider, "id_document")

        with pytest.raises(RuntimeError, match=r"422.*upload_missing"):
            scenarios.submit_application(other_provider, idDocumentId=document_id)

    @pytest.mark.parametrize("field", ["beforePhotos", "afterPhotos"])
    def test_report_photo_is_refused(self, provider, other_provider, started_booking, field):
        photo_id = scenarios.upload_photo(other_provider, "report_photo")

        with pytest.raises(RuntimeError, match=r"422.*upload_missing"):
            scenarios.complete_booking(provider, started_booking, **{field: [photo_id]})
