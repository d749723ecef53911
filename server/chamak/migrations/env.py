"""Alembic's entry point."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import chamak.routers  # noqa: F401  (importing the routers registers every model)
from chamak.core.database import Base, build_driver_url
from chamak.core.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    # One transaction would hold the table locks of all revisions, and deadlock with the requests of
    # a running server, which take them in either order.
    context.configure(
        connection=connection, target_metadata=Base.metadata, transaction_per_migration=True
    )
    with context.begin_transaction():
        context.run_migrations()
