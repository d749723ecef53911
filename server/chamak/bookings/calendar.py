"""The date rules of a booking."""

from datetime import date, timedelta

from chamak.core.errors import InvalidInputError

BOOKING_HORIZON_DAYS = 60
CHANGE_NOTICE = timedelta(days=2)


def list_bookable_dates(today: date) -> list[date]:
    return [today + timedelta(days=offset) for offset in range(1, BOOKING_HORIZON_DAYS + 1)]


def check_date_is_bookable(visit_date: date, today: date) -> None:
    if not 1 <= (visit_date - today).days <= BOOKING_HORIZON_DAYS:
        raise InvalidInputError("date_not_bookable", field="date", days=BOOKING_HORIZON_DAYS)


def get_change_deadline(visit_date: date, today: date) -> date | None:
    """Return the last day for the customer to cancel or reschedule, or None if it has passed."""
    deadline = visit_date - CHANGE_NOTICE
    return deadline if today <= deadline else None
