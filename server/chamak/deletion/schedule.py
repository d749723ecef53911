"""When a deleted account is purged."""

from datetime import date, datetime, time, timedelta

from babel.dates import format_date

from chamak.core.clock import INDIA_TIMEZONE, to_business_date
from chamak.core.messages import Language

# Five days under the promised 30, which leaves time to recover from an outage.
PURGE_DELAY = timedelta(days=25)


def get_purge_date(requested_at: datetime) -> date:
    return to_business_date(requested_at) + PURGE_DELAY


def format_purge_date(requested_at: datetime, language: Language) -> str:
    return format_date(get_purge_date(requested_at), "d MMMM y", language)


def get_purge_cutoff(today: date) -> datetime:
    """Return the instant before which a request is due for its purge on `today`."""
    return datetime.combine(today - PURGE_DELAY + timedelta(days=1), time.min, INDIA_TIMEZONE)
