import pytest

from dev import scenarios


@pytest.fixture
def path(completed_booking):
    return f"/bookings/{completed_booking['id']}/payment"


def list_unpaid_references(admin, **params):
    page = admin.fetch_json("GET", "/admin/unpaid-bookings", params=params)
    return [item["reference"] for item in page["items"]]


def test_unpaid_booking_offers_encoded_upi_link(admin, customer, completed_booking, path):
    details = scenarios.BUSINESS_DETAILS | {"legalName": "Sun & Co"}
    admin.fetch_json("PUT", "/admin/business", details)

    assert customer.fetch_json("GET", path)["upi"]["url"] == (
        "upi://pay?pa=chamak@example&pn=Sun%20%26%20Co&am=1298.00&cu=INR"
        f"&tn={completed_booking['reference']}"
    )


def test_cash_record_clears_amount_due(customer, provider, path):
    provider.fetch_json("POST", f"{path}/cash")

    payment = customer.fetch_json("GET", path)

    assert (payment["amountDue"], payment["method"], payment["paidOn"]) == (0, "cash", "2027-01-20")


def test_cash_record_after_transfer_returns_409(admin, provider, path):
    admin.fetch_json("PUT", f"/admin{path}", {"method": "upi"})

    assert provider.send_request("POST", f"{path}/cash").json()["code"] == "already_paid"


def test_paid_booking_leaves_unpaid_list(admin, path):
    admin.fetch_json("PUT", f"/admin{path}", {"method": "bank_transfer"})

    assert list_unpaid_references(admin) == []


def test_deleted_record_returns_booking_to_unpaid_list(admin, provider, completed_booking, path):
    provider.fetch_json("POST", f"{path}/cash")

    admin.fetch_json("DELETE", f"/admin{path}")

    assert list_unpaid_references(admin) == [completed_booking["reference"]]


def test_unpaid_search_accepts_reference_in_lower_case(admin, completed_booking):
    reference = completed_booking["reference"]

    assert list_unpaid_references(admin, reference=reference.lower()) == [reference]


def test_payment_date_in_future_returns_422(admin, path):
    response = admin.send_request("PUT", f"/admin{path}", {"method": "upi", "paidOn": "2027-01-21"})

    assert response.json()["code"] == "payment_date_in_future"


def test_cash_record_before_completion_is_refused(provider, started_booking):
    response = provider.send_request("POST", f"/bookings/{started_booking['id']}/payment/cash")

    assert response.json()["code"] == "payment_not_due"
