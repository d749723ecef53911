"""first_release_data.sql matches revision 0001, and must not change with later revisions."""

from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from pathlib import Path

import psycopg
import pytest
from alembic import command
from sqlalchemy import select, text

from chamak.bookings.models import Booking
from chamak.bookings.totals import BookingTotal
from chamak.migrations import build_alembic_config, has_pending_migrations, upgrade_database
from chamak.reports.models import Report
from dev.databases import create_temporary_database, open_session
from tests.concurrency import wait_for_lock_waiters

FIRST_REVISION = "0001"
FIRST_RELEASE_DATA = Path(__file__).with_name("first_release_data.sql")


@pytest.fixture(scope="module")
def upgraded_url():
    with create_temporary_database(FIRST_REVISION) as url:
        with psycopg.connect(url) as connection:
            connection.execute(FIRST_RELEASE_DATA.read_bytes())
        upgrade_database(url)
        yield url


def test_upgrade_keeps_bookings_of_first_release(upgraded_url):
    with open_session(upgraded_url) as session:
        bookings = session.scalars(select(Booking).order_by(Booking.date))

        assert [(booking.status, booking.total) for booking in bookings] == [
            ("completed", 1298),
            ("requested", 1298),
        ]


def test_upgrade_keeps_report_of_first_release(upgraded_url):
    with open_session(upgraded_url) as session:
        report = session.scalars(select(Report)).one()

        assert report.notes == "All panels done. The system restarted normally."


def test_upgrade_totals_bookings_of_first_release(upgraded_url):
    with open_session(upgraded_url) as session:
        totals = session.scalars(select(BookingTotal).order_by(BookingTotal.date))

        assert [(total.status, total.booking_count, total.subtotal) for total in totals] == [
            ("completed", 1, 1100),
            ("requested", 1, 1100),
        ]


def test_upgrade_takes_assignment_time_from_events():
    with create_temporary_database(FIRST_REVISION) as url:
        with psycopg.connect(url) as connection:
            connection.execute(FIRST_RELEASE_DATA.read_bytes())
            connection.execute("UPDATE public.bookings SET status = 'assigned' WHERE number = 1")

        upgrade_database(url)

        with open_session(url) as session:
            assigned_at = session.scalar(select(Booking.assigned_at).where(Booking.number == 1))
        assert assigned_at == datetime.fromisoformat("2027-01-10 15:07:05.889499+00")


@pytest.mark.parametrize(
    ("first_statement", "second_statement"),
    [
        ("SELECT FROM sites FOR NO KEY UPDATE", "SELECT FROM bookings"),
        ("UPDATE provider_profiles SET status = 'rejected'", "SELECT FROM bookings"),
    ],
)
def test_upgrade_does_not_deadlock_with_running_request(first_statement, second_statement):
    with create_temporary_database(FIRST_REVISION) as url, ThreadPoolExecutor(1) as executor:
        with open_session(url) as request:
            request.execute(text(first_statement))
            upgrade = executor.submit(upgrade_database, url)
            wait_for_lock_waiters(request, 1)
            request.execute(text(second_statement))
        upgrade.result()

        assert not has_pending_migrations(url)


def test_upgraded_schema_matches_models(upgraded_url):
    """Runs `alembic check`, which raises if a model change has no migration."""
    command.check(build_alembic_config(upgraded_url))


def test_newer_schema_needs_no_migration():
    with create_temporary_database(FIRST_REVISION) as url:
        with psycopg.connect(url) as connection:
            connection.execute("UPDATE alembic_version SET version_num = 'next_release'")

        assert not has_pending_migrations(url)
