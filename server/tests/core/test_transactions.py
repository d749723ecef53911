from sqlalchemy import func, select

from chamak.context import open_context


def test_connection_returns_to_transactions_after_a_read(client, customer):
    runtime = client.app.state.runtime

    async def count_transaction_ids():
        async with open_context(runtime) as context:
            return len({await context.db.scalar(select(func.txid_current())) for _ in range(2)})

    for _ in range(runtime.settings.database_pool_size):
        customer.fetch_json("GET", "/me")

    assert client.portal.call(count_transaction_ids) == 1
