"""Escalations and a provider's requested change, for the admin's Queue and Providers tabs."""

from dev import scenarios
from dev.pictures import create_id_card_photo
from dev.sample_data.accounts import SampleAccounts, create_provider
from dev.sample_data.bookings import book_visit, upload_roof_photo

PINCODES = ["560001", "560038", "560066"]


def create_sample_dispatch(sample: SampleAccounts) -> None:
    admin = sample.admin
    sample.set_clock(-30)
    provider = create_provider(
        admin.client,
        "kiran@example.com",
        "Kiran Reddy",
        "9448067890",
        businessName="Kiran Solar Works",
        pincodes=PINCODES,
        experienceYears=3,
    )
    admin.fetch_json("POST", f"/admin/providers/{provider.id}/approve", {})
    customer = scenarios.sign_in_user(
        admin.client, "farhan@example.com", name="Farhan Ali", phone="9611023456"
    )
    site = scenarios.create_site(
        customer,
        name="Palm Grove villa",
        capacityKw=10,
        panelCount=18,
        address="31 Palm Grove, Whitefield, Bengaluru",
        pincode="560066",
    )

    rated = book_visit(sample, customer, site, "cleaning", -3, provider)
    sample.set_clock(-3, 9)
    scenarios.complete_booking(
        provider,
        rated,
        beforePhotos=[upload_roof_photo(provider, is_dusty=True)],
        afterPhotos=[upload_roof_photo(provider, is_dusty=False)],
    )
    rating = {"stars": 2, "comment": "They came late and left streaks on two panels."}
    customer.fetch_json("POST", f"/bookings/{rated['id']}/rating", rating)

    blocked = book_visit(sample, customer, site, "inspection", 0, provider, "afternoon")
    sample.set_clock(0, 9)
    provider.fetch_json("PUT", f"/bookings/{blocked['id']}/opened")
    incident = {"reason": "no_access", "note": "The terrace is locked and the owner is away."}
    provider.fetch_json("POST", f"/bookings/{blocked['id']}/incidents", incident)

    scenarios.submit_application(
        provider,
        businessName="Kiran Green Energy",
        pincodes=PINCODES,
        experienceYears=3,
        idDocumentId=scenarios.upload_photo(provider, "id_document", create_id_card_photo()),
    )
