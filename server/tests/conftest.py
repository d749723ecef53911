"""Each test calls the real application over HTTP, on an empty, migrated PostgreSQL database."""

from datetime import datetime

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, text
from sqlalchemy.orm import Session

from chamak.accounts.admins import grant_admin_role
from chamak.core.database import Base, build_driver_url
from chamak.core.rate_limits import RateLimiter
from chamak.core.storage import Storage
from dev import scenarios
from dev.app import create_dev_app, create_dev_settings
from dev.databases import create_temporary_database, get_database_name, open_session
from dev.fakes import FakeAdapters

# 10:00 on Sunday 10 January 2027 in India.
START_TIME = "2027-01-10T04:30Z"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        # No test reads this database after a crash, so a commit need not wait for the disk.
        with open_session(url) as session:
            name = get_database_name(url)
            session.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(build_driver_url(database_url))
    yield engine
    engine.dispose()


@pytest.fixture
def db(engine):
    """A session for what the API cannot arrange or show. Every table is emptied afterwards."""
    with Session(engine) as session:
        yield session
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def settings(database_url, db, tmp_path):
    return create_dev_settings(database_url, tmp_path / "storage", run_jobs=False)


@pytest.fixture
def adapters():
    return FakeAdapters()


@pytest.fixture
def set_clock(adapters):
    def set_clock(instant):
        adapters.clock.fixed_now = datetime.fromisoformat(instant)

    return set_clock


@pytest.fixture(scope="session")
def shared_client(database_url, tmp_path_factory):
    """Started once, because compiling the routes and SQL takes longer than a test takes to run."""
    settings = create_dev_settings(database_url, tmp_path_factory.mktemp("storage"), run_jobs=False)
    with TestClient(create_dev_app(settings, FakeAdapters())) as client:
        yield client


@pytest.fixture
def client(shared_client, settings, adapters, set_clock):
    """Uses this test's `settings`, `adapters` and storage directory."""
    set_clock(START_TIME)
    runtime = shared_client.app.state.runtime
    runtime.settings = settings
    runtime.adapters = adapters
    runtime.rate_limiter = RateLimiter()
    runtime.storage = Storage(settings.storage_url)
    shared_client.portal.call(runtime.storage.create_root)
    return shared_client


@pytest.fixture
def admin(client, db):
    grant_admin_role(db, scenarios.ADMIN_EMAIL)
    db.commit()
    return scenarios.sign_in_user(
        client, scenarios.ADMIN_EMAIL, name="Kavya Nair", phone="9876500000"
    )


@pytest.fixture
def customer(client):
    return scenarios.sign_in_user(client)


@pytest.fixture
def other_customer(client):
    return scenarios.sign_in_user(client, name="Arjun Mehta", phone="9123456789")


@pytest.fixture
def provider(admin):
    """Sunline Services, verified for pincode 560001."""
    return scenarios.create_verified_provider(admin)


@pytest.fixture
def other_provider(admin):
    return scenarios.create_verified_provider(admin, businessName="Brightroof Care")


@pytest.fixture
def business(admin):
    return admin.fetch_json("PUT", "/admin/business", scenarios.BUSINESS_DETAILS)


@pytest.fixture
def service(admin):
    """A cleaning at 500 rupees plus 100 per kW."""
    return scenarios.create_service(admin)


@pytest.fixture
def site(customer):
    """5.5 kW in pincode 560001."""
    return scenarios.create_site(customer)


@pytest.fixture
def booking(customer, site, service):
    """Requested for the morning of 20 January 2027."""
    return scenarios.create_booking(customer, site, service, "2027-01-20")


@pytest.fixture
def assigned_booking(admin, booking, provider):
    return scenarios.assign_booking(admin, booking, provider)


@pytest.fixture
def started_booking(assigned_booking, provider, set_clock):
    set_clock("2027-01-20T02:00Z")
    return scenarios.start_booking(provider, assigned_booking)


@pytest.fixture
def completed_booking(started_booking, provider):
    return scenarios.complete_booking(provider, started_booking)


@pytest.fixture
def create_job(admin, customer, site, service, provider):
    """Book `site` and assign the booking to `provider`."""

    def create_job(date, slot="morning", service=service):
        booking = scenarios.create_booking(customer, site, service, date, slot)
        return scenarios.assign_booking(admin, booking, provider)

    return create_job
