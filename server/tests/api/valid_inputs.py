"""The ids and values that a request needs to succeed, and that the OpenAPI file cannot state."""

from dataclasses import dataclass

from dev import scenarios
from dev.pictures import create_blank_photo
from dev.scenarios import BUSINESS_DETAILS, SITE_FIELDS, ApiUser

VISIT_DATE = "2027-02-01"
REEL_FIELDS = {"type": "reel", "videoUrl": "https://example.com/dust.mp4"}
SITE_FILE = b"Name,Type,Capacity,Panels,Roof,Address,Pincode\nShop,home,5,10,rcc,Hill Road,560001"
SLOT_HOURS = {
    "morningStart": "06:30",
    "morningEnd": "10:00",
    "afternoonStart": "16:00",
    "afternoonEnd": "18:30",
}

# Each replaces the generated value of its name, on every route that has one.
VALUES_BY_NAME = {
    **{name: BUSINESS_DETAILS[name] for name in ("accountsEmail", "email", "gstin", "phone")},
    "capacityKw": 6,
    "checklistHi": None,
    "contactPhone": "9876543210",
    "cursor": None,
    "expected": None,
    "expectedProviderId": None,
    "idToken": "dev:new@example.com",
    "paidOn": "2027-01-20",
    "photoIds": [],
    "pincode": SITE_FIELDS["pincode"],
    "pincodes": [SITE_FIELDS["pincode"]],
    "thumbnailId": None,
    "videoId": None,
}


@dataclass
class ValidInputs:
    admin: ApiUser
    customer: ApiUser
    provider: ApiUser
    service: dict

    def create_booking(self):
        site = scenarios.create_site(self.customer)
        return scenarios.create_booking(self.customer, site, self.service, VISIT_DATE)

    def create_assigned_job(self):
        return scenarios.assign_booking(self.admin, self.create_booking(), self.provider)

    def create_started_job(self):
        return scenarios.start_booking(self.provider, self.create_assigned_job())

    def create_completed_job(self):
        return scenarios.complete_booking(self.provider, self.create_assigned_job())

    def create_job_with_incident(self):
        job = self.create_assigned_job()
        self.provider.fetch_json("POST", f"/bookings/{job['id']}/incidents", {"reason": "rain"})
        return job

    def create_provider_with_changes(self):
        provider = scenarios.create_verified_provider(self.admin)
        scenarios.submit_application(provider, businessName="Sunline Pro")
        return provider

    def create_deleted_user(self):
        user = scenarios.sign_in_user(self.admin.client)
        user.fetch_json("POST", "/me/deletion")
        return user

    def create_published_photo(self):
        upload_id = scenarios.upload_photo(self.admin, "content_media")
        scenarios.create_tip(self.admin, thumbnailId=upload_id)
        return upload_id

    def build_booking_body(self):
        site = scenarios.create_site(self.customer)
        return scenarios.build_booking_body(self.customer, site, self.service, VISIT_DATE)

    def create_values(self, route, user):
        """Return path parameters and fields for one call of `route` by `user`.

        A call that consumes or changes a row gets a new one.
        """
        match route.split():
            case ["POST", "/sites"]:
                return {"lat": 12.9, "lng": 77.6}
            case ["PATCH" | "DELETE", "/sites/{site_id}"]:
                return {"site_id": scenarios.create_site(user, lat=12.9, lng=77.6)["id"]}
            case ["POST", "/sites/import"]:
                return {"file": SITE_FILE}
            case ["POST", "/uploads"]:
                return {"purpose": "ticket_photo", "file": create_blank_photo()}
            case ["GET", "/uploads/{upload_id}"]:
                return {"upload_id": scenarios.upload_photo(user, "ticket_photo")}
            case ["POST", "/bookings"]:
                return self.build_booking_body()
            case ["POST", "/bookings/batch"]:
                return {"scopeAccepted": True, "items": [self.build_booking_body()]}
            case ["POST", "/bookings/batch/quotes"]:
                return {"siteIds": [scenarios.create_site(user)["id"]]}
            case [_, "/admin/queue/assign" | "/admin/queue/providers"]:
                return {"bookingIds": [self.create_booking()["id"]]}
            case ["POST", "/admin/bookings/{booking_id}/assign" | "/bookings/{booking_id}/cancel"]:
                return {"booking_id": self.create_booking()["id"]}
            case ["POST", "/bookings/{booking_id}/reschedule"]:
                return {"booking_id": self.create_booking()["id"], "date": "2027-02-02"}
            case [
                "POST",
                "/bookings/{booking_id}/decline"
                | "/bookings/{booking_id}/incidents"
                | "/bookings/{booking_id}/start",
            ]:
                return {"booking_id": self.create_assigned_job()["id"]}
            case ["POST", "/admin/bookings/{booking_id}/revert-start"]:
                return {"booking_id": self.create_started_job()["id"]}
            case ["POST", "/admin/bookings/{booking_id}/resolve"]:
                job = self.create_job_with_incident()
                return {"booking_id": job["id"], "escalations": ["incident"]}
            case ["POST", "/bookings/{booking_id}/report"]:
                job = self.create_started_job()
                report = scenarios.build_report_body(user, job)
                del report["notes"]
                return {"booking_id": job["id"], **report}
            case ["POST", "/bookings/{booking_id}/rating"]:
                return {"booking_id": self.create_completed_job()["id"]}
            case ["POST", "/notifications/{notification_id}/read"]:
                [newest, *_] = user.fetch_json("GET", "/notifications")["items"]
                return {"notification_id": newest["id"]}
            case ["POST", "/tickets"]:
                return {"chatMessageId": None}
            case [_, path] if path.startswith("/tickets/"):
                requester = self.customer if user is self.admin else user
                return {"ticket_id": scenarios.create_ticket(requester)["id"]}
            case ["PUT", "/me/provider-profile"]:
                return {"idDocumentId": scenarios.upload_photo(user, "id_document")}
            case ["POST", path] if path.startswith("/admin/providers/"):
                return {"user_id": self.create_provider_with_changes().id, "note": "Checked"}
            case ["POST", "/admin/deletions/{user_id}/purge"]:
                return {"user_id": self.create_deleted_user().id}
            case ["PUT", "/admin/services/{service_id}"]:
                return {"service_id": scenarios.create_service(user)["id"]}
            case ["PUT", "/admin/slot-hours"]:
                return SLOT_HOURS
            case ["POST", "/admin/content"]:
                return REEL_FIELDS
            case ["PUT", "/admin/content/{content_id}"]:
                return {"content_id": scenarios.create_tip(user)["id"], **REEL_FIELDS}
            case ["DELETE", "/admin/content/{content_id}"]:
                return {"content_id": scenarios.create_tip(user)["id"]}
            case ["GET", path] if "/content-media/" in path:
                return {"upload_id": self.create_published_photo()}
        return {}
