import logging
import re
from io import StringIO

import pytest
from aiosmtplib import SMTPRecipientRefused
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.exc import DataError

from chamak.core.logs import LOGGING_CONFIG, RedactingFormatter, SocketHandshakeFilter

PHONE = "9876543210"
EMAIL = "riya@example.com"

logger = logging.getLogger("chamak.test")


@pytest.fixture
def log_output(caplog):
    """What the server's loggers write, in the format of `chamak serve`."""
    caplog.set_level(logging.INFO, "chamak")
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(RedactingFormatter(LOGGING_CONFIG["formatters"]["redacting"]["fmt"]))
    handler.addFilter(SocketHandshakeFilter())
    logging.getLogger().addHandler(handler)
    yield handler.stream
    logging.getLogger().removeHandler(handler)


def test_request_line_has_the_id_of_the_response_header(client, log_output):
    request_id = client.get("/health").headers["X-Request-ID"]

    assert f"INFO {request_id} chamak.requests GET /health 200" in log_output.getvalue()


def test_request_ids_are_distinct(client):
    first, second = client.get("/health"), client.get("/health")

    assert first.headers["X-Request-ID"] != second.headers["X-Request-ID"]


@pytest.mark.parametrize(
    ("path", "expected_message"),
    [
        (f"/sites?search={PHONE}", "GET /sites 200"),
        ("/pincodes/560001", "GET /pincodes/{pincode} 200"),
        (f"/{PHONE}", "GET - 404"),
    ],
)
def test_request_line_holds_only_the_route_template(customer, log_output, path, expected_message):
    customer.send_request("GET", path)

    assert re.fullmatch(
        rf"[\d :,-]+ INFO \w+ chamak.requests {re.escape(expected_message)} \d+ms\n",
        log_output.getvalue(),
    )


def test_500_response_has_a_request_id(client, adapters, log_output, monkeypatch):
    monkeypatch.setattr(adapters.clock, "get_now", lambda: 1 / 0)

    response = TestClient(client.app, raise_server_exceptions=False).get("/ready")

    request_id = response.headers["X-Request-ID"]
    assert f"{request_id} chamak.requests GET /ready 500" in log_output.getvalue()


def test_database_error_is_logged_without_its_value(db, log_output):
    try:
        db.execute(text("SELECT CAST(:phone AS uuid)"), {"phone": PHONE})
    except DataError:
        logger.exception("Query failed")

    assert "psycopg.errors.InvalidTextRepresentation 22P02" in log_output.getvalue()
    assert PHONE not in log_output.getvalue()


def test_smtp_error_is_logged_without_its_recipient(log_output):
    error = SMTPRecipientRefused(550, f"No mailbox for {EMAIL}", EMAIL)

    logger.error("Delivery failed", exc_info=error)

    assert log_output.getvalue().endswith("failed\naiosmtplib.errors.SMTPRecipientRefused 550\n")


def test_socket_handshake_is_not_logged(log_output):
    logger.info('%s - "WebSocket %s" [accepted]', "203.0.113.7:4000", "/live?token=secret")

    assert log_output.getvalue() == ""
