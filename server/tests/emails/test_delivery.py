"""These tests send through a real SMTP server on the loopback interface."""

from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import func, select

from chamak.context import open_context
from chamak.emails.jobs import send_queued_emails
from chamak.emails.mailer import SmtpMailer
from chamak.emails.models import EmailType, QueuedEmail
from chamak.emails.queue import queue_email
from dev import scenarios
from dev.network import find_free_port
from tests.concurrency import run_concurrently


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.recipients = []
        self.is_refusing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients.extend(envelope.rcpt_tos)
        return "250 OK"


@pytest.fixture(autouse=True)
def smtp(client, settings, adapters):
    controller = Controller(
        RecordingHandler(), "127.0.0.1", find_free_port(), server_hostname="localhost"
    )
    controller.start()
    smtp_settings = {
        "smtp_host": controller.hostname,
        "smtp_port": controller.port,
        "smtp_security": "none",
        "smtp_sender": "bookings@example.com",
    }
    mailer = SmtpMailer(settings.model_copy(update=smtp_settings))
    client.app.state.runtime.adapters = replace(adapters, mailer=mailer)
    yield controller.handler
    controller.stop()


def run_email_job(client):
    client.portal.call(send_queued_emails, client.app.state.runtime)


def commit_email(client, *arguments, **params):
    async def commit():
        async with open_context(client.app.state.runtime) as context:
            await queue_email(context, *arguments, **params)

    client.portal.call(commit)


def count_queued_emails(db):
    return db.scalar(select(func.count(QueuedEmail.id)))


def test_booking_confirmation_reaches_customer(client, smtp, customer, booking):
    run_email_job(client)

    assert smtp.recipients == [customer.email]
    assert smtp.messages[0]["Subject"] == f"Booking {booking['reference']} confirmed for 20 January"


def test_email_uses_language_of_recipient(client, smtp, customer, booking):
    customer.fetch_json("PATCH", "/me", {"language": "hi"})

    run_email_job(client)

    assert smtp.messages[0]["Subject"] == f"20 जनवरी के लिए बुकिंग {booking['reference']} पक्की हुई"


def test_approval_is_emailed_to_provider(client, smtp, provider):
    run_email_job(client)

    assert [message["Subject"] for message in smtp.messages] == [
        "Sunline Services is verified on Chamak"
    ]


def test_markup_in_site_name_stays_plain_text(client, smtp, customer, service):
    site = scenarios.create_site(customer, name="<b>{{ roof }}</b>")
    scenarios.create_booking(customer, site, service, "2027-01-20")

    run_email_job(client)

    assert "Site: <b>{{ roof }}</b>" in smtp.messages[0].get_body(("plain",)).get_content()


def test_line_break_in_subject_adds_no_recipient(client, smtp, customer):
    subject = "Help\r\nBcc: other@example.com"
    commit_email(client, customer.id, EmailType.TICKET_REPLY, subject=subject, message="Done")

    run_email_job(client)

    assert smtp.recipients == [customer.email]


def test_encoded_word_in_subject_stays_text(client, smtp, customer):
    subject = "=?utf-8?q?paid?="
    commit_email(client, customer.id, EmailType.TICKET_REPLY, subject=subject, message="Done")

    run_email_job(client)

    assert smtp.messages[0]["Subject"] == "Support replied: =?utf-8?q?paid?="


def test_refused_email_is_retried_after_a_minute(client, smtp, booking, set_clock):
    smtp.is_refusing = True
    run_email_job(client)
    smtp.is_refusing = False

    set_clock("2027-01-10T04:31Z")
    run_email_job(client)

    assert len(smtp.messages) == 1


def test_email_is_dropped_after_20_failed_attempts(client, db, smtp, booking, set_clock):
    smtp.is_refusing = True

    for day in range(11, 31):
        set_clock(f"2027-01-{day}T04:30Z")
        run_email_job(client)

    assert count_queued_emails(db) == 0


def test_concurrent_jobs_send_email_once(client, smtp, booking):
    run_concurrently(lambda: run_email_job(client), lambda: run_email_job(client))

    assert len(smtp.messages) == 1


def test_deleted_account_receives_only_acknowledgement(client, smtp, customer, booking):
    customer.fetch_json("POST", "/me/deletion")

    run_email_job(client)

    assert [message["Subject"] for message in smtp.messages] == ["Your Chamak account is closed"]


def test_accounts_address_receives_invoice(client, smtp, admin, completed_booking):
    admin.fetch_json("PUT", "/admin/business", scenarios.BUSINESS_DETAILS)

    run_email_job(client)

    [attachment] = smtp.messages[smtp.recipients.index("accounts@example.com")].iter_attachments()
    assert attachment.get_filename() == "invoice-CH-26-27-000001.pdf"
    assert attachment.get_content().startswith(b"%PDF-")


def test_nothing_is_queued_without_smtp_server(client, db, adapters, customer, site, service):
    client.app.state.runtime.adapters = replace(adapters, mailer=None)

    scenarios.create_booking(customer, site, service, "2027-01-20")

    assert count_queued_emails(db) == 0
