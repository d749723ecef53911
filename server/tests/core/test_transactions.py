import asyncio

from sqlalchemy import func, select

from chamak.context import open_context
from tests.responses import get_refusal


def test_connection_returns_to_transactions_after_a_read(client, customer):
    runtime = client.app.state.runtime

    async def count_transaction_ids():
        async with open_context(runtime) as context:
            return len({await context.db.scalar(select(func.txid_current())) for _ in range(2)})

    for _ in range(runtime.settings.database_pool_size):
        customer.fetch_json("GET", "/me")

    assert client.portal.call(count_transaction_ids) == 1


def test_connection_checkout_timeout_returns_503(client, customer, monkeypatch):
    monkeypatch.setattr("chamak.context.CHECKOUT_TIMEOUT_SECONDS", 0.01)
    held_lock = asyncio.Lock()
    client.portal.call(held_lock.acquire)
    monkeypatch.setattr(client.app.state.runtime, "checkout_lock", held_lock)

    response = customer.send_request("GET", "/me")

    assert get_refusal(response) == (503, "database_unavailable")
