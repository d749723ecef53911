"""Loads sample data through the real API, dated relative to today."""

from fastapi.testclient import TestClient
from sqlalchemy import delete

from chamak.core.settings import Settings
from chamak.emails.models import QueuedEmail
from dev.app import create_dev_app
from dev.databases import open_session
from dev.fakes import FakeAdapters
from dev.sample_data.accounts import create_sample_accounts
from dev.sample_data.bookings import create_sample_bookings
from dev.sample_data.dispatch import create_sample_dispatch
from dev.sample_data.learn import create_sample_content
from dev.sample_data.manage import create_sample_manage_data
from dev.sample_data.payments import create_sample_payments
from dev.sample_data.tickets import create_sample_tickets


def load_sample_data(settings: Settings) -> None:
    adapters = FakeAdapters()
    with TestClient(create_dev_app(settings, adapters)) as client:
        sample = create_sample_accounts(client, adapters.clock)
        create_sample_bookings(sample)
        create_sample_dispatch(sample)
        create_sample_payments(sample)
        create_sample_tickets(sample)
        create_sample_content(sample)
        create_sample_manage_data(sample)
    # Sending the history's email would spend the server's first seconds on rendering PDFs.
    with open_session(settings.database_url) as session:
        session.execute(delete(QueuedEmail))
