"""The S3 and SMTP addresses are loopback sockets that these tests hold."""

import os
import socket
from dataclasses import replace
from pathlib import Path

import fsspec
import pytest

from chamak.core.storage import S3_CLIENT_CONFIG, Storage
from chamak.emails.jobs import send_queued_emails
from chamak.emails.mailer import SmtpMailer
from dev import scenarios
from tests.responses import get_refusal
from tests.uploads.steps import send_upload


@pytest.fixture
def server_socket():
    """Bound but not listening, so it refuses connections."""
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        yield server_socket


@pytest.fixture
def use_unreachable_s3(client, server_socket, monkeypatch):
    for name in [name for name in os.environ if name.startswith("AWS_")]:
        monkeypatch.delenv(name)
    environment = {
        "AWS_ENDPOINT_URL": f"http://127.0.0.1:{server_socket.getsockname()[1]}",
        "AWS_ACCESS_KEY_ID": "dummy",
        "AWS_SECRET_ACCESS_KEY": "dummy",
        "AWS_DEFAULT_REGION": "ap-south-1",
        "AWS_EC2_METADATA_DISABLED": "true",
        "AWS_CONFIG_FILE": os.devnull,
        "AWS_SHARED_CREDENTIALS_FILE": os.devnull,
        "no_proxy": "127.0.0.1",
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    # A cached instance would keep the endpoint of the previous test.
    fsspec.get_filesystem_class("s3").clear_instance_cache()
    return lambda: monkeypatch.setattr(client.app.state.runtime, "storage", Storage("s3://chamak"))


def count_connections(server_socket):
    server_socket.setblocking(False)
    connection_count = 0
    while True:
        try:
            server_socket.accept()[0].close()
        except BlockingIOError:
            return connection_count
        connection_count += 1


def test_upload_to_unreachable_s3_returns_503(customer, use_unreachable_s3):
    use_unreachable_s3()

    assert get_refusal(send_upload(customer)) == (503, "storage_unavailable")


def test_download_from_unreachable_s3_returns_503(customer, use_unreachable_s3):
    upload_id = scenarios.upload_photo(customer, "ticket_photo")
    use_unreachable_s3()

    response = customer.send_request("GET", f"/uploads/{upload_id}")

    assert get_refusal(response) == (503, "storage_unavailable")


def test_download_from_unresponsive_s3_returns_503_after_two_attempts(
    customer, server_socket, use_unreachable_s3, monkeypatch
):
    upload_id = scenarios.upload_photo(customer, "ticket_photo")
    monkeypatch.setitem(S3_CLIENT_CONFIG, "read_timeout", 0.1)
    server_socket.listen(32)
    use_unreachable_s3()

    response = customer.send_request("GET", f"/uploads/{upload_id}")

    assert get_refusal(response) == (503, "storage_unavailable")
    assert count_connections(server_socket) == 2


def test_upload_to_unresponsive_s3_returns_503(
    customer, server_socket, use_unreachable_s3, monkeypatch
):
    monkeypatch.setattr("chamak.core.storage.FILE_WRITE_TIMEOUT_SECONDS", 0.5)
    server_socket.listen()
    use_unreachable_s3()

    assert get_refusal(send_upload(customer)) == (503, "storage_unavailable")


def test_upload_to_missing_storage_directory_returns_503(customer, settings):
    Path(settings.storage_url).rmdir()

    assert get_refusal(send_upload(customer)) == (503, "storage_unavailable")


@pytest.mark.parametrize("prefix", ["/uploads", "/content-media"])
def test_download_waits_for_storage_without_database_connection(client, admin, monkeypatch, prefix):
    upload_id = scenarios.upload_photo(admin, "content_media")
    scenarios.create_tip(admin, thumbnailId=upload_id)
    runtime = client.app.state.runtime

    async def report_connection_count(key):
        return str(runtime.engine.pool.checkedout()).encode()

    monkeypatch.setattr(runtime.storage, "read_file", report_connection_count)

    assert admin.send_request("GET", f"{prefix}/{upload_id}?size=thumbnail").text == "0"


def test_email_is_sent_once_after_smtp_outage(
    client, settings, adapters, server_socket, booking, set_clock
):
    runtime = client.app.state.runtime
    smtp_settings = {
        "smtp_host": "127.0.0.1",
        "smtp_port": server_socket.getsockname()[1],
        "smtp_sender": "bookings@example.com",
    }
    mailer = SmtpMailer(settings.model_copy(update=smtp_settings))
    runtime.adapters = replace(adapters, mailer=mailer)
    client.portal.call(send_queued_emails, runtime)

    runtime.adapters = adapters
    set_clock("2027-01-10T04:31Z")
    client.portal.call(send_queued_emails, runtime)

    assert [email.subject for email in adapters.mailer.sent_emails] == [
        f"Booking {booking['reference']} confirmed for 20 January"
    ]
