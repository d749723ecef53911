"""The development server: `python -m dev`."""

import os
import signal
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import psycopg
import typer
import uvicorn
from sqlalchemy import func, inspect, make_url, select

from chamak.accounts.admins import grant_admin_role
from chamak.accounts.models import User
from chamak.assistant.engines import create_assistant_engine
from chamak.migrations import upgrade_database
from dev import databases
from dev.app import create_dev_app, create_dev_settings
from dev.assistant import SwitchableAssistant
from dev.fakes import DEV_TOKEN_PREFIX, FakeAdapters
from dev.sample_data import load_sample_data
from dev.scenarios import ADMIN_EMAIL

STORAGE_ROOT = Path(__file__).parents[1] / ".dev-storage"


def refuse_real_accounts(database_url: str) -> None:
    with databases.open_session(database_url) as session:
        if inspect(session.connection()).has_table(User.__tablename__) and session.scalar(
            select(User.id).where(~User.google_sub.startswith(DEV_TOKEN_PREFIX)).limit(1)
        ):
            raise SystemExit(
                f"{make_url(database_url)} holds a real account, and the dev server accepts test "
                "logins. Set DATABASE_URL to another database."
            )


def serve_database(database_url: str, storage_directory: Path, host: str, *, empty: bool) -> None:
    with databases.open_session(database_url) as session:
        is_new = not session.scalar(select(func.count(User.id)))
        if is_new:
            grant_admin_role(session, ADMIN_EMAIL)
    if is_new and not empty:
        print("Loading sample data...", flush=True)
        load_sample_data(create_dev_settings(database_url, storage_directory, run_jobs=False))
    port = int(os.environ.get("PORT", "8000"))
    print(f"API server: http://localhost:{port}", flush=True)
    if host == "0.0.0.0":
        print("It accepts test logins from your local network, for your phone.", flush=True)
    settings = create_dev_settings(database_url, storage_directory, run_jobs=True)
    assistant = SwitchableAssistant(create_assistant_engine(settings))
    app = create_dev_app(settings, FakeAdapters(assistant=assistant))
    uvicorn.run(app, host=host, port=port, log_level="warning", timeout_graceful_shutdown=2)


def run_dev_server(
    temporary: Annotated[
        bool, typer.Option(help="Serve on loopback, from a database that is dropped on exit.")
    ] = False,
    empty: Annotated[bool, typer.Option(help="Load no sample data.")] = False,
    reset: Annotated[bool, typer.Option(help="Drop the dev database first.")] = False,
) -> None:
    # uvicorn re-raises SIGTERM after its shutdown; exiting by exception runs the clean-up below.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    database_url = databases.get_database_url()
    try:
        databases.connect_to_server(database_url).close()
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({cause}). Start it, or set "
            "DATABASE_URL to a server and a role that may create databases."
        ) from None
    if temporary:
        with databases.create_temporary_database() as url, TemporaryDirectory() as directory:
            serve_database(url, Path(directory), "127.0.0.1", empty=empty)
        return
    databases.create_database_if_absent(database_url)
    refuse_real_accounts(database_url)
    if reset:
        databases.drop_database(database_url)
        databases.create_database_if_absent(database_url)
    upgrade_database(database_url)
    storage_directory = STORAGE_ROOT / databases.get_database_name(database_url)
    serve_database(database_url, storage_directory, "0.0.0.0", empty=empty)


if __name__ == "__main__":
    typer.run(run_dev_server)
