"""The SQLAlchemy base class, column conventions and engine."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import URL, DateTime, Enum, Index, MetaData, Text, event, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from chamak.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text(),
        list[str]: ARRAY(Text()),
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=64,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_trigram_index(*column_names: str, name: str | None = None) -> Index:
    """Return an index that serves ILIKE '%text%' on each column."""
    operator_classes = dict.fromkeys(column_names, "gin_trgm_ops")
    return Index(name, *column_names, postgresql_using="gin", postgresql_ops=operator_classes)


def escape_like(text: str) -> str:
    """Make `text` match only itself in a LIKE pattern."""
    return text.replace("\\", "\\\\").replace("%", "\\%").replace("_", "\\_")


def build_driver_url(database_url: str) -> URL:
    """Return `database_url` with psycopg 3 as its driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def disable_jit(connection: DBAPIConnection, _: object) -> None:
    """On large tables, PostgreSQL would spend seconds compiling a query that takes milliseconds."""
    connection.cursor().execute("SET jit = off")
    connection.commit()


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    event.listen(engine.sync_engine, "connect", disable_jit)
    return engine
