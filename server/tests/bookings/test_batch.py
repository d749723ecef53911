from uuid import uuid4

import pytest
from sqlalchemy import event, select

from chamak.emails.models import QueuedEmail
from dev.scenarios import create_booking, create_site
from tests.concurrency import run_concurrently
from tests.responses import get_refusal


def build_body(service, sites):
    items = [
        {"siteId": site["id"], "date": "2027-01-20", "slot": "morning", "expectedTotal": 1298}
        for site in sites
    ]
    return {"id": str(uuid4()), "serviceId": service["id"], "scopeAccepted": True, "items": items}


def send_batch(customer, body):
    return customer.send_request("POST", "/bookings/batch", body)


def list_bookings(customer):
    return customer.fetch_json("GET", "/bookings?period=upcoming")["items"]


@pytest.fixture
def sites(customer):
    return [create_site(customer, name=name) for name in ("East", "North", "West")]


@pytest.fixture
def body(service, sites):
    return build_body(service, sites)


@pytest.fixture
def count_statements(client):
    def count_statements(call):
        engine = client.app.state.runtime.engine.sync_engine
        statements = []

        def record_statement(connection, cursor, statement, *_):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement)
        call()
        event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_statements


def test_quote_sums_separately_rounded_site_quotes(customer, service, site):
    shop = create_site(customer, capacityKw=2.5)

    [quote] = customer.fetch_json(
        "POST", "/bookings/batch/quotes", {"siteIds": [site["id"], shop["id"]]}
    )["items"]

    assert (quote["billedKw"], quote["subtotal"], quote["gst"]) == (9, 1900, 342)
    assert (quote["total"], quote["siteTotals"]) == (2242, {site["id"]: 1298, shop["id"]: 944})


def test_quote_returns_404_for_site_of_other_customer(other_customer, site):
    body = {"siteIds": [site["id"]]}

    assert other_customer.send_request("POST", "/bookings/batch/quotes", body).status_code == 404


def test_batch_books_each_site_on_its_own_date(customer, body):
    body["items"][0]["date"] = "2027-01-22"

    send_batch(customer, body)

    assert [(item["siteName"], item["date"]) for item in list_bookings(customer)] == [
        ("North", "2027-01-20"),
        ("West", "2027-01-20"),
        ("East", "2027-01-22"),
    ]


def test_taken_slot_refuses_only_its_site(customer, service, sites, body):
    create_booking(customer, sites[1], service, "2027-01-20")

    result = send_batch(customer, body).json()

    assert [item["siteId"] for item in result["bookings"]] == [sites[0]["id"], sites[2]["id"]]
    assert [(item["siteId"], item["code"]) for item in result["refusals"]] == [
        (sites[1]["id"], "slot_taken")
    ]


def test_batch_refuses_sites_of_other_customer(other_customer, body):
    result = send_batch(other_customer, body).json()

    assert [item["code"] for item in result["refusals"]] == ["site_not_found"] * 3


def test_changed_quote_books_nothing(customer, body):
    body["items"][2]["expectedTotal"] = 1000

    response = send_batch(customer, body)

    assert get_refusal(response) == (409, "quote_changed")
    assert list_bookings(customer) == []


def test_concurrent_retries_return_same_bookings(customer, body):
    first, second = run_concurrently(*[lambda: send_batch(customer, body).json()] * 2)

    assert first == second
    assert len(first["bookings"]) == 3


def test_retry_with_different_date_returns_409(customer, body):
    send_batch(customer, body)
    body["items"][0]["date"] = "2027-01-22"

    assert send_batch(customer, body).json()["code"] == "id_reused"


def test_repeated_site_returns_422(customer, service, site):
    assert send_batch(customer, build_body(service, [site, site])).status_code == 422


def test_batch_of_501_sites_returns_422(customer, service):
    sites = [{"id": str(uuid4())} for _ in range(501)]

    assert send_batch(customer, build_body(service, sites)).status_code == 422


def test_batch_queues_one_email(customer, body, db):
    send_batch(customer, body)

    assert db.scalars(select(QueuedEmail.type)).all() == ["batch_confirmed"]


def test_batch_notifies_admin_once(admin, customer, body):
    send_batch(customer, body)

    notifications = admin.fetch_json("GET", "/notifications")["items"]

    assert [item["type"] for item in notifications] == ["batch_requested"]


def test_statement_count_does_not_grow_with_site_count(customer, service, count_statements):
    sites = [create_site(customer, billingName=name) for name in ["Trust", None] * 4]

    small_count = count_statements(lambda: send_batch(customer, build_body(service, sites[:2])))
    large_count = count_statements(lambda: send_batch(customer, build_body(service, sites[2:])))

    assert large_count == small_count
