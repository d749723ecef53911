from unittest.mock import Mock

import pytest
from typer.testing import CliRunner

from chamak.cli import cli
from dev import scenarios
from dev.databases import create_temporary_database

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///unused",
    "SESSION_SECRET": "8f14e45fceea167a5a36dedd4bea2543c9f0f895",
    "GOOGLE_CLIENT_IDS": "web.apps.googleusercontent.com,ios.apps.googleusercontent.com",
    "STORAGE_URL": "memory://unused",
}


@pytest.fixture
def run_uvicorn(monkeypatch):
    run_uvicorn = Mock()
    monkeypatch.setattr("uvicorn.run", run_uvicorn)
    return run_uvicorn


@pytest.fixture
def run_command(database_url, db):
    return lambda *arguments: CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})


def test_serve_starts_with_valid_settings(run_uvicorn, database_url):
    CliRunner().invoke(cli, ["serve"], env=VALID_ENVIRONMENT | {"DATABASE_URL": database_url})

    run_uvicorn.assert_called_once()


def test_serve_refuses_unmigrated_database(run_uvicorn):
    with create_temporary_database("base") as url:
        result = CliRunner().invoke(cli, ["serve"], env=VALID_ENVIRONMENT | {"DATABASE_URL": url})

    assert "Run `chamak migrate` first" in result.output


def test_serve_refuses_unusable_storage(run_uvicorn, database_url, tmp_path):
    (tmp_path / "file").touch()
    environment = {"DATABASE_URL": database_url, "STORAGE_URL": str(tmp_path / "file")}

    result = CliRunner().invoke(cli, ["serve"], env=VALID_ENVIRONMENT | environment)

    assert "Cannot use the storage at STORAGE_URL" in result.output


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SESSION_SECRET", None),
        ("SESSION_SECRET", "changeme"),
        ("SESSION_SECRET", "a" * 64),
        ("GOOGLE_CLIENT_IDS", None),
        ("GOOGLE_CLIENT_IDS", ","),
        ("GOOGLE_CLIENT_IDS", "your-client-id"),
    ],
)
def test_serve_refuses_missing_or_placeholder_setting(run_uvicorn, name, value):
    result = CliRunner().invoke(cli, ["serve"], env=VALID_ENVIRONMENT | {name: value})

    assert result.exit_code == 1
    assert name in result.output


def test_serve_does_not_print_refused_secret(run_uvicorn):
    environment = VALID_ENVIRONMENT | {"SESSION_SECRET": "short-secret"}

    assert "short-secret" not in CliRunner().invoke(cli, ["serve"], env=environment).output


def test_migrate_succeeds_on_current_schema(run_command):
    assert run_command("migrate").exit_code == 0


def test_grant_admin_applies_at_first_sign_in(run_command, client):
    run_command("grant-admin", "Owner@Example.com")

    owner = scenarios.sign_in_user(client, "owner@example.com")

    assert owner.fetch_json("GET", "/me")["role"] == "admin"


def test_grant_admin_promotes_existing_account(run_command, customer):
    run_command("grant-admin", customer.email)

    assert customer.fetch_json("GET", "/me")["role"] == "admin"


def test_grant_admin_refuses_malformed_email(run_command):
    assert "'owner' is not an email address" in run_command("grant-admin", "owner").output


def test_grant_admin_refuses_account_with_active_booking(run_command, customer, booking):
    assert "has an active booking" in run_command("grant-admin", customer.email).output


def test_revoke_admin_makes_account_a_customer(run_command, admin):
    run_command("grant-admin", "second@example.com")

    run_command("revoke-admin", admin.email)

    assert admin.fetch_json("GET", "/me")["role"] == "customer"


def test_revoke_admin_refuses_last_admin(run_command, admin):
    assert "is the last admin" in run_command("revoke-admin", admin.email).output
