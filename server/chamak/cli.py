"""The `chamak` command."""

import asyncio
import gc
import json
from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypeVar

import typer
import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError
from sqlalchemy import create_engine
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from chamak.accounts.admins import AdminChangeError, grant_admin_role, revoke_admin_role
from chamak.adapters import create_production_adapters
from chamak.core.database import build_driver_url
from chamak.core.errors import UnavailableError
from chamak.core.logs import LOGGING_CONFIG
from chamak.core.settings import DatabaseSettings, Settings
from chamak.core.storage import Storage
from chamak.main import create_api, create_app
from chamak.migrations import has_pending_migrations, upgrade_database

MAX_SOCKET_MESSAGE_BYTES = 4096
# A worker answers no health check during its imports. On a busy host they exceed uvicorn's
# default of 5 s, and every new worker would be killed.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60
# The default is so low that the objects of running requests trigger and survive every collection.
ALLOCATIONS_PER_COLLECTION = 20_000

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{'_'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None


@contextmanager
def report_command_errors() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.orig}") from None
    except AdminChangeError as error:
        raise SystemExit(str(error)) from None


@contextmanager
def open_session() -> Iterator[Session]:
    engine = create_engine(build_driver_url(load_settings(DatabaseSettings).database_url))
    with report_command_errors(), Session(engine) as session, session.begin():
        yield session
    engine.dispose()


def check_dependencies(settings: Settings) -> None:
    """Exit with a one-line reason, instead of starting a server that cannot answer."""
    with report_command_errors():
        if has_pending_migrations(settings.database_url):
            raise SystemExit("The database schema is out of date. Run `chamak migrate` first.")
    try:
        asyncio.run(Storage(settings.storage_url).create_root())
    except UnavailableError as error:
        raise SystemExit(f"Cannot use the storage at STORAGE_URL: {error.__cause__}") from None


def tune_garbage_collector() -> None:
    """Exempt the imported modules from collection, because scanning them pauses all requests."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    app = create_app(settings, create_production_adapters(settings))
    tune_garbage_collector()
    return app


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API."""
    check_dependencies(load_settings(Settings))
    uvicorn.run(
        "chamak.cli:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        log_config=LOGGING_CONFIG,
        # uvicorn's access log holds query strings. RequestLogMiddleware replaces it.
        access_log=False,
        # Socket messages are tiny, and a compression context costs memory for each socket.
        ws_per_message_deflate=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
    )


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the latest schema."""
    with report_command_errors():
        upgrade_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


@cli.command("grant-admin")
def grant_admin(email: str) -> None:
    """Make the Google account EMAIL an admin, before or after its first sign-in."""
    with open_session() as session:
        grant_admin_role(session, email)
    typer.echo(f"{email} is an admin.")


@cli.command("revoke-admin")
def revoke_admin(email: str) -> None:
    """Make the admin EMAIL a customer."""
    with open_session() as session:
        revoke_admin_role(session, email)
    typer.echo(f"{email} is no longer an admin.")


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
