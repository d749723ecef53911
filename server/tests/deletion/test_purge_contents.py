"""A customer and a provider use every feature. Then every table and stored file is searched.

Every free-text value contains its author's marker, so a new feature needs only one more call here.
"""

from dataclasses import dataclass
from pathlib import Path

import pytest
from sqlalchemy import Text, cast, select

from chamak.bookings.models import Booking
from chamak.core.database import Base
from chamak.sites.models import Site
from dev import scenarios
from dev.scenarios import ApiUser

CUSTOMER_MARKER = "Qustomer"
PROVIDER_MARKER = "Zrovider"
CUSTOMER_VALUES = [CUSTOMER_MARKER, "9811122233", "9844455566", "38AAPFU0939F1ZS", "12.3456"]
PROVIDER_VALUES = [PROVIDER_MARKER, "9877788899"]


@dataclass
class History:
    customer: ApiUser
    provider: ApiUser
    completed_booking: dict


def find_table_matches(db, values):
    matches = set()
    for table in Base.metadata.sorted_tables:
        for row in db.execute(select(*(cast(column, Text) for column in table.columns))):
            for column, text in zip(table.columns, row, strict=True):
                if any(value.lower() in (text or "").lower() for value in values):
                    matches.add(str(column))
    return matches


def list_stored_files(settings):
    return [path for path in Path(settings.storage_url).rglob("*") if path.is_file()]


def delete_and_purge(admin, user):
    user.fetch_json("POST", "/me/deletion")
    admin.fetch_json("POST", f"/admin/deletions/{user.id}/purge")


def use_support(admin, user, marker):
    user.fetch_json("POST", "/push-tokens", {"token": f"{marker}-installation"})
    photo_ids = [scenarios.upload_photo(user, "ticket_photo")]
    body = {"subject": f"{marker} subject", "message": f"{marker} message", "photoIds": photo_ids}
    ticket = user.fetch_json("POST", "/tickets", body)
    photo_ids = [scenarios.upload_photo(admin, "ticket_photo")]
    reply = {"message": f"Dear {marker}", "photoIds": photo_ids}
    admin.fetch_json("POST", f"/tickets/{ticket['id']}/messages", reply)
    scenarios.upload_photo(user, "ticket_photo")


def create_customer_site(customer):
    return scenarios.create_site(
        customer,
        name="Qustomer roof",
        address="7 Qustomer Street",
        lat=12.3456,
        lng=77.5,
        contactName="Qustomer caretaker",
        contactPhone="9844455566",
        accessNotes="Qustomer gate code",
        billingName="Qustomer Traders",
        gstin="38AAPFU0939F1ZS",
    )


def import_customer_site(customer):
    content = (
        "Name,Type,Capacity (kW),Panel count,Roof type,Address,Pincode\n"
        "Qustomer shop,commercial,8,16,rcc,9 Qustomer Lane,560001\n"
    )
    customer.fetch_json("POST", "/sites/import", files={"file": ("sites.csv", content)})


def create_provider(admin):
    provider = scenarios.create_verified_provider(
        admin, "zrovider@example.com", businessName="Zrovider Solar"
    )
    provider.fetch_json("PATCH", "/me", {"name": "Zrovider Singh", "phone": "9877788899"})
    scenarios.submit_application(provider, businessName="Zrovider Renamed")
    return provider


def interrupt_and_cancel_booking(admin, customer, provider, booking):
    path = f"/bookings/{booking['id']}"
    scenarios.assign_booking(admin, booking, provider)
    provider.fetch_json("POST", f"{path}/decline", {"reason": "Zrovider is ill"})
    scenarios.assign_booking(admin, booking, provider)
    scenarios.start_booking(provider, booking)
    provider.fetch_json("POST", f"{path}/incidents", {"reason": "rain", "note": "Zrovider is wet"})
    admin.fetch_json("POST", f"/admin{path}/revert-start", {"reason": "Zrovider called Qustomer"})
    customer.fetch_json("POST", f"{path}/reschedule", {"date": "2027-01-26", "slot": "morning"})
    customer.fetch_json("POST", f"{path}/cancel", {"reason": "Qustomer missed Zrovider"})


@pytest.fixture
def history(client, admin, service):
    admin.fetch_json("PUT", "/admin/business", scenarios.BUSINESS_DETAILS)
    customer = scenarios.sign_in_user(
        client, "qustomer@example.com", name="Qustomer Rao", phone="9811122233", orgName="Qustomer"
    )
    provider = create_provider(admin)
    site = create_customer_site(customer)
    import_customer_site(customer)
    bookings = [
        scenarios.create_booking(customer, site, service, f"2027-01-{day}") for day in (20, 21, 22)
    ]
    scenarios.assign_booking(admin, bookings[0], provider)
    scenarios.complete_booking(
        provider, bookings[0], notes="Washed by Zrovider Singh, 9877788899", issues="Tell Qustomer"
    )
    payment = {"method": "upi", "transactionReference": "qustomer@bank"}
    admin.fetch_json("PUT", f"/admin/bookings/{bookings[0]['id']}/payment", payment)
    rating = {"stars": 2, "comment": "Qustomer waited for Zrovider"}
    customer.fetch_json("POST", f"/bookings/{bookings[0]['id']}/rating", rating)
    interrupt_and_cancel_booking(admin, customer, provider, bookings[1])
    scenarios.assign_booking(admin, bookings[2], provider)
    customer.fetch_json("POST", "/assistant", {"text": "How often does Qustomer wash panels?"})
    use_support(admin, customer, CUSTOMER_MARKER)
    use_support(admin, provider, PROVIDER_MARKER)
    return History(customer, provider, bookings[0])


def test_search_finds_personal_data_before_purge(history, db):
    assert find_table_matches(db, CUSTOMER_VALUES) >= {
        "users.email",
        "sites.lat",
        "invoices.recipient_name",
        "chat_messages.body",
        "notifications.params",
        "queued_emails.params",
    }


def test_customer_purge_leaves_no_personal_data_in_any_table(admin, history, db):
    delete_and_purge(admin, history.customer)

    assert find_table_matches(db, CUSTOMER_VALUES) == set()


def test_provider_purge_leaves_no_personal_data_in_any_table(admin, history, db):
    delete_and_purge(admin, history.provider)

    assert find_table_matches(db, PROVIDER_VALUES) == set()


def test_purge_of_both_parties_leaves_no_stored_file(admin, history, settings):
    delete_and_purge(admin, history.provider)
    delete_and_purge(admin, history.customer)

    assert list_stored_files(settings) == []


def test_purge_clears_request_digests(admin, customer, booking, db):
    delete_and_purge(admin, customer)

    assert db.execute(select(Site.request_digest, Booking.request_digest).join(Booking)).all() == [
        (None, None)
    ]


def test_completed_booking_keeps_date_service_and_amounts(admin, history):
    delete_and_purge(admin, history.provider)
    delete_and_purge(admin, history.customer)

    booking = admin.fetch_json("GET", f"/bookings/{history.completed_booking['id']}")

    assert (booking["date"], booking["serviceName"]) == ("2027-01-20", "Panel cleaning")
    assert (booking["subtotal"], booking["gst"], booking["total"]) == (1100, 198, 1298)


def test_invoice_keeps_number_after_customer_purge(admin, history):
    delete_and_purge(admin, history.customer)

    invoice = admin.fetch_json("GET", f"/bookings/{history.completed_booking['id']}/invoice")

    assert invoice["number"] == "CH/26-27/000001"


def test_provider_purge_keeps_customer_report_and_photos(admin, history):
    delete_and_purge(admin, history.provider)

    booking = history.customer.fetch_json("GET", f"/bookings/{history.completed_booking['id']}")

    assert (booking["providerName"], booking["report"]["notes"]) == (None, "Washed by —, —")
    photo_path = f"/uploads/{booking['report']['afterPhotos'][0]}"
    assert history.customer.send_request("GET", photo_path).status_code == 200
