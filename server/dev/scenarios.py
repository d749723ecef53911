"""Drives the HTTP API as its users do. The sample data and the tests share these steps."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import uuid4

from httpx2 import Client

from dev.fakes import DEV_TOKEN_PREFIX
from dev.pictures import create_blank_photo

ADMIN_EMAIL = "admin@example.com"

Json = dict[str, Any]

BUSINESS_DETAILS: Json = {
    "legalName": "Chamak Solar Care Pvt Ltd",
    "address": "4 Residency Road, Bengaluru 560025",
    "state": "Karnataka",
    "gstin": "29AAPFU0939F1ZR",
    "signatory": "Kavya Nair",
    "phone": "9876500000",
    "email": "help@example.com",
    "accountsEmail": "accounts@example.com",
    "upiId": "chamak@example",
}
SITE_FIELDS: Json = {
    "name": "Home rooftop",
    "type": "residential",
    "capacityKw": 5.5,
    "panelCount": 10,
    "roofType": "rcc",
    "address": "12 Lake Road, Bengaluru",
    "pincode": "560001",
}
SERVICE_FIELDS: Json = {
    "name": "Panel cleaning",
    "kind": "cleaning",
    "basePrice": 500,
    "perKwPrice": 100,
    "inclusions": ["Soft-water wash of every panel"],
    "scope": "Covers panel glass and frames.",
}
TICKET_FIELDS: Json = {"subject": "Gate is locked", "message": "Please call before you come."}
TIP_FIELDS: Json = {
    "type": "tip",
    "title": "Wash early",
    "body": "Use soft water.",
    "isPublished": True,
}


@dataclass
class ApiUser:
    """A signed-in user of the API."""

    client: Client
    id: str
    email: str
    token: str

    def send_request(self, method: str, path: str, json: object = None, **options: Any) -> Any:  # noqa: ANN401
        """Return the response, whatever its status."""
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.client.request(method, path, json=json, headers=headers, **options)

    def fetch_json(self, method: str, path: str, json: object = None, **options: Any) -> Any:  # noqa: ANN401
        """Return the body of a successful response."""
        response = self.send_request(method, path, json, **options)
        if not response.is_success:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json() if response.content else None


def sign_in_user(client: Client, email: str | None = None, **profile: object) -> ApiUser:
    """Sign in and complete onboarding. The default `email` is a new account."""
    email = email or f"{uuid4().hex}@example.com"
    session = client.post("/auth/google", json={"idToken": DEV_TOKEN_PREFIX + email}).json()
    user = ApiUser(client, session["user"]["id"], email, session["token"])
    user.fetch_json("PATCH", "/me", {"name": "Riya Sharma", "phone": "9876543210", **profile})
    return user


def build_upload_form(purpose: str, content: bytes, content_type: str = "image/jpeg") -> Json:
    """Return the request options of POST /uploads."""
    return {"data": {"purpose": purpose}, "files": {"file": ("upload", content, content_type)}}


def upload_photo(user: ApiUser, purpose: str, content: bytes | None = None) -> str:
    form = build_upload_form(purpose, content or create_blank_photo())
    return str(user.fetch_json("POST", "/uploads", **form)["id"])


def upload_video(admin: ApiUser, content: bytes) -> str:
    form = build_upload_form("content_media", content, "video/mp4")
    return str(admin.fetch_json("POST", "/uploads", **form)["id"])


def submit_application(provider: ApiUser, **fields: object) -> Json:
    application = {
        "businessName": "Sunline Services",
        "pincodes": ["560001"],
        "experienceYears": 6,
        "idDocumentId": upload_photo(provider, "id_document"),
    }
    return dict(provider.fetch_json("PUT", "/me/provider-profile", application | fields))


def create_verified_provider(admin: ApiUser, email: str | None = None, **fields: object) -> ApiUser:
    provider = sign_in_user(
        admin.client, email, role="provider", name="Suresh Kumar", phone="9845012345"
    )
    submit_application(provider, **fields)
    admin.fetch_json("POST", f"/admin/providers/{provider.id}/approve", {})
    return provider


def create_service(admin: ApiUser, **fields: object) -> Json:
    return dict(admin.fetch_json("POST", "/admin/services", SERVICE_FIELDS | fields))


def create_tip(admin: ApiUser, **fields: object) -> Json:
    return dict(admin.fetch_json("POST", "/admin/content", TIP_FIELDS | fields))


def create_site(customer: ApiUser, **fields: object) -> Json:
    return dict(customer.fetch_json("POST", "/sites", SITE_FIELDS | fields))


def create_ticket(user: ApiUser, **fields: object) -> Json:
    return dict(user.fetch_json("POST", "/tickets", TICKET_FIELDS | fields))


def send_reply(user: ApiUser, ticket: Json, message: str = "Noted.", **fields: object) -> Json:
    path = f"/tickets/{ticket['id']}/messages"
    return dict(user.fetch_json("POST", path, {"message": message, **fields}))


def build_booking_body(
    customer: ApiUser, site: Json, service: Json, visit_date: date | str, slot: str = "morning"
) -> Json:
    quotes = customer.fetch_json("GET", f"/sites/{site['id']}/quotes")["items"]
    return {
        "siteId": site["id"],
        "serviceId": service["id"],
        "date": str(visit_date),
        "slot": slot,
        "scopeAccepted": True,
        "expectedTotal": next(
            item["total"] for item in quotes if item["serviceId"] == service["id"]
        ),
    }


def create_booking(
    customer: ApiUser, site: Json, service: Json, visit_date: date | str, slot: str = "morning"
) -> Json:
    body = build_booking_body(customer, site, service, visit_date, slot)
    return dict(customer.fetch_json("POST", "/bookings", body))


def assign_booking(admin: ApiUser, booking: Json, provider: ApiUser) -> Json:
    path = f"/admin/bookings/{booking['id']}/assign"
    return dict(admin.fetch_json("POST", path, {"providerId": provider.id}))


def start_booking(provider: ApiUser, booking: Json) -> Json:
    return dict(provider.fetch_json("POST", f"/bookings/{booking['id']}/start"))


def build_report_body(provider: ApiUser, booking: Json, **fields: object) -> Json:
    items = provider.fetch_json("GET", f"/bookings/{booking['id']}")["checklistItems"]
    return {
        "checklist": [{"item": item, "ok": True} for item in items],
        "beforePhotos": [upload_photo(provider, "report_photo")],
        "afterPhotos": [upload_photo(provider, "report_photo")],
        "notes": "All panels done. The system restarted normally.",
        **fields,
    }


def complete_booking(provider: ApiUser, booking: Json, **fields: object) -> Json:
    """Start the assigned `booking` if necessary, and submit its report."""
    start_booking(provider, booking)
    body = build_report_body(provider, booking, **fields)
    return dict(provider.fetch_json("POST", f"/bookings/{booking['id']}/report", body))
