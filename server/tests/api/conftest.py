import pytest

from dev import scenarios


@pytest.fixture
def users_by_role(admin, customer, provider):
    return {"admin": admin, "customer": customer, "provider": provider}


@pytest.fixture
def resource_ids(business, admin, customer, provider, site, service, completed_booking):
    """The id of one row of each kind, owned by `customer` or `provider` where it has an owner."""
    customer.fetch_json("POST", "/assistant", {"text": "How often should I clean?"})
    return {
        "booking_id": completed_booking["id"],
        "chat_message_id": customer.fetch_json("GET", "/assistant/messages")["items"][0]["id"],
        "content_id": scenarios.create_tip(admin)["id"],
        "id_document_id": scenarios.upload_photo(provider, "id_document"),
        "notification_id": customer.fetch_json("GET", "/notifications")["items"][0]["id"],
        "provider_id": provider.id,
        "service_id": service["id"],
        "site_id": site["id"],
        "ticket_id": scenarios.create_ticket(customer)["id"],
        "upload_id": scenarios.upload_photo(customer, "ticket_photo"),
        "user_id": provider.id,
    }
