from contextlib import contextmanager
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from starlette.websockets import WebSocketDisconnect

from chamak.accounts import tokens
from chamak.context import open_context
from chamak.live.events import publish_change
from dev import scenarios
from dev.app import create_dev_app

BOOKING_MESSAGE = {
    "topics": ["bookings", "home", "notifications", "providers", "reminders", "sites"]
}


@contextmanager
def open_socket(client, user):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"token": user.token})
        assert socket.receive_json() == {"topics": []}
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def publish_topic(client, topic, user, *, rolls_back=False):
    async def publish():
        async with open_context(client.app.state.runtime) as context:
            await publish_change(context, [topic], user_ids=[user.id])
            if rolls_back:
                await context.db.rollback()

    client.portal.call(publish)


def test_event_sent_through_one_process_reaches_socket_on_another(
    settings, adapters, admin, customer, provider, booking
):
    with (
        TestClient(create_dev_app(settings, adapters)) as other_process,
        open_socket(other_process, customer) as socket,
    ):
        scenarios.assign_booking(admin, booking, provider)

        assert socket.receive_json() == BOOKING_MESSAGE


def test_admin_receives_new_booking(client, admin, customer, site, service):
    with open_socket(client, admin) as socket:
        scenarios.create_booking(customer, site, service, "2027-01-20")

        assert socket.receive_json() == BOOKING_MESSAGE


def test_socket_receives_no_change_of_another_user(client, customer, other_customer):
    with open_socket(client, other_customer) as socket:
        publish_topic(client, "sites", customer)
        publish_topic(client, "tickets", other_customer)

        assert socket.receive_json() == {"topics": ["tickets"]}


def test_rolled_back_change_is_not_delivered(client, customer):
    with open_socket(client, customer) as socket:
        publish_topic(client, "sites", customer, rolls_back=True)
        publish_topic(client, "tickets", customer)

        assert socket.receive_json() == {"topics": ["tickets"]}


def test_open_socket_holds_no_database_connection(client, customer):
    with open_socket(client, customer):
        assert client.app.state.runtime.engine.pool.checkedout() == 0


@pytest.mark.parametrize("message", ['{"token": "expired"}', "not json", "[]"])
def test_socket_closes_with_4401_for_invalid_first_message(client, message):
    with client.websocket_connect("/live") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_socket_closes_with_4401_when_token_expires(client, monkeypatch):
    email = scenarios.sign_in_user(client).email
    monkeypatch.setattr(tokens, "SESSION_LIFETIME", timedelta(seconds=3))
    session = client.post("/auth/google", json={"idToken": f"dev:{email}"}).json()

    with client.websocket_connect("/live") as socket:
        socket.send_json({"token": session["token"]})
        socket.receive_json()

        assert receive_close_code(socket) == 4401


def test_socket_closes_with_4401_when_account_is_deleted(client, customer):
    with open_socket(client, customer) as socket:
        customer.fetch_json("POST", "/me/deletion")

        assert receive_close_code(socket) == 4401


def test_every_topic_is_sent_after_listener_reconnects(client, db, customer):
    with open_socket(client, customer) as socket:
        db.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query = 'LISTEN changes'"
            )
        )

        assert {"bookings", "content", "tickets"} <= set(socket.receive_json()["topics"])


def test_price_change_reaches_every_customer(client, admin, customer, service):
    with open_socket(client, customer) as socket:
        body = scenarios.SERVICE_FIELDS | {"basePrice": 600}
        admin.fetch_json("PUT", f"/admin/services/{service['id']}", body)

        assert "services" in socket.receive_json()["topics"]


def test_site_edit_reaches_assigned_provider(client, customer, provider, site, assigned_booking):
    with open_socket(client, provider) as socket:
        customer.fetch_json("PATCH", f"/sites/{site['id']}", {"accessNotes": "Use the side gate"})

        assert "bookings" in socket.receive_json()["topics"]
