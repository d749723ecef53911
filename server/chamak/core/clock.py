"""The business clock. Business dates are calendar dates in India."""

from datetime import UTC, date, datetime, timedelta, timezone
from typing import Protocol

INDIA_TIMEZONE = timezone(timedelta(hours=5, minutes=30), "IST")


class Clock(Protocol):
    def get_now(self) -> datetime: ...


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def to_business_date(instant: datetime) -> date:
    return instant.astimezone(INDIA_TIMEZONE).date()
