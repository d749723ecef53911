"""Crashes a real server process and a private PostgreSQL instance while clients write."""

import json
import time
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import suppress
from functools import partial
from uuid import uuid4

import httpx
import psycopg
import pytest
from websockets.sync.client import connect

from chamak.accounts.admins import grant_admin_role
from chamak.migrations import upgrade_database
from dev import scenarios
from dev.databases import open_session
from tests.faults.processes import ServerProcess, run_postgres_instance
from tests.faults.server import VISIT_TIME

RECOVERY_TIMEOUT_SECONDS = 120
RETRY_DELAY_SECONDS = 0.2
SITE_COUNT = 8
THREAD_COUNT = 4

COUNT_CUSTOMER_ROWS = """
    WITH owned AS (SELECT id FROM bookings WHERE customer_id = %s)
    SELECT
        (SELECT count(*) FROM owned) AS bookings,
        (SELECT count(*) FROM booking_events
            WHERE booking_id IN (TABLE owned) AND type = 'requested') AS requested_events,
        (SELECT count(*) FROM booking_events
            WHERE booking_id IN (TABLE owned) AND type = 'completed') AS completed_events,
        (SELECT count(*) FROM reports WHERE booking_id IN (TABLE owned)) AS reports,
        (SELECT count(*) FROM invoices WHERE booking_id IN (TABLE owned)) AS invoices
"""
# Each site has one reported booking and one new booking.
EXPECTED_ROW_COUNTS = {
    "bookings": 16,
    "requested_events": 16,
    "completed_events": 8,
    "reports": 8,
    "invoices": 8,
}


def retry_until_acknowledged(send_request):
    """Retry after a lost connection or a 503, and return the number of retries."""
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    retry_count = 0
    while time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            response = send_request()
            if response.status_code != 503:
                assert response.is_success, response.text
                return retry_count
        retry_count += 1
        time.sleep(RETRY_DELAY_SECONDS)
    raise TimeoutError(f"No acknowledgement within {RECOVERY_TIMEOUT_SECONDS} s")


def send_writes_with_fault(writes, inject_fault):
    """Call `inject_fault` while writes are in flight, and return the total number of retries."""
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        submit_write = partial(executor.submit, retry_until_acknowledged)
        futures = [submit_write(write) for write in writes[:-THREAD_COUNT]]
        wait(futures[:THREAD_COUNT])
        inject_fault()
        futures += [submit_write(write) for write in writes[-THREAD_COUNT:]]
        return sum(future.result() for future in futures)


def count_customer_rows(postgres, customer):
    with psycopg.connect(postgres.url, row_factory=psycopg.rows.dict_row) as connection:
        return connection.execute(COUNT_CUSTOMER_ROWS, [customer.id]).fetchone()


def receive_topics(socket):
    """Skip the heartbeats."""
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while not (topics := json.loads(socket.recv(deadline - time.monotonic()))["topics"]):
        continue
    return topics


@pytest.fixture(scope="module")
def postgres():
    with run_postgres_instance() as instance:
        upgrade_database(instance.url)
        with open_session(instance.url) as session:
            grant_admin_role(session, scenarios.ADMIN_EMAIL)
        yield instance


@pytest.fixture(scope="module")
def server(postgres, tmp_path_factory):
    server = ServerProcess(postgres.url, tmp_path_factory.mktemp("storage"))
    server.start()
    yield server
    server.kill()


@pytest.fixture
def client(server):
    """Replaces the in-process client, so that `customer` and the like use `server`."""
    with httpx.Client(
        base_url=f"http://127.0.0.1:{server.port}", timeout=60, trust_env=False
    ) as client:
        retry_until_acknowledged(partial(client.get, "/ready"))
        yield client


@pytest.fixture
def admin(client):
    return scenarios.sign_in_user(client, scenarios.ADMIN_EMAIL)


@pytest.fixture
def writes(client, admin, customer, provider):
    """Unsent requests that alternate between a new booking and the report of a started job."""
    admin.fetch_json("PUT", "/admin/business", scenarios.BUSINESS_DETAILS)
    service = scenarios.create_service(admin, name=f"Cleaning {uuid4().hex}")
    sites = [scenarios.create_site(customer, name=f"Roof {index}") for index in range(SITE_COUNT)]
    client.put("/dev/clock", json={"now": "2027-01-10T04:30Z"})
    jobs = [scenarios.create_booking(customer, site, service, "2027-01-20") for site in sites]
    client.put("/dev/clock", json={"now": VISIT_TIME})
    writes = []
    for site, job in zip(sites, jobs, strict=True):
        scenarios.assign_booking(admin, job, provider)
        scenarios.start_booking(provider, job)
        booking = scenarios.build_booking_body(customer, site, service, "2027-01-25")
        report = scenarios.build_report_body(provider, job)
        writes += [
            partial(customer.send_request, "POST", "/bookings", booking | {"id": str(uuid4())}),
            partial(provider.send_request, "POST", f"/bookings/{job['id']}/report", report),
        ]
    return writes


def test_acknowledged_writes_exist_once_after_server_is_killed(postgres, server, customer, writes):
    retry_count = send_writes_with_fault(writes, server.kill_and_restart)

    assert retry_count > 0
    assert count_customer_rows(postgres, customer) == EXPECTED_ROW_COUNTS


def test_acknowledged_writes_exist_once_after_database_crash(postgres, customer, writes):
    retry_count = send_writes_with_fault(writes, postgres.crash_and_restart)

    assert retry_count > 0
    assert count_customer_rows(postgres, customer) == EXPECTED_ROW_COUNTS


def test_open_socket_receives_changes_after_database_crash(
    postgres, server, client, admin, customer
):
    with connect(f"ws://127.0.0.1:{server.port}/live", proxy=None) as socket:
        socket.send(json.dumps({"token": customer.token}))
        socket.recv(RECOVERY_TIMEOUT_SECONDS)
        postgres.crash_and_restart()
        topics_after_reconnection = receive_topics(socket)
        retry_until_acknowledged(partial(client.get, "/ready"))

        scenarios.create_service(admin)

        assert "bookings" in topics_after_reconnection
        assert "services" in receive_topics(socket)
