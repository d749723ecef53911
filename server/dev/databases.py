"""Creates and drops databases on the DATABASE_URL server."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import NullPool, create_engine, make_url
from sqlalchemy.orm import Session

from chamak.core.database import CONNECT_TIMEOUT_SECONDS, build_driver_url
from chamak.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql:///chamak_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        replace_database_name(database_url, "postgres"),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def create_database_if_absent(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new database that is migrated to `revision` and dropped on exit."""
    database_url = replace_database_name(get_database_url(), f"chamak_test_{uuid4().hex}")
    create_database_if_absent(database_url)
    try:
        upgrade_database(database_url, revision)
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def open_session(database_url: str) -> Iterator[Session]:
    engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
    with Session(engine) as session, session.begin():
        yield session
