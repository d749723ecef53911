"""The date rules of a booking."""

from datetime import date, timedelta

from chamak.accounts.models import Role
from chamak.core.errors import InvalidInputError

BOOKING_HORIZON_DAYS = 60
CHANGE_NOTICE = timedelta(days=2)


def list_bookable_dates(today: date, role: Role) -> list[date]:
    """An admin can also move a visit to today, for example from the morning to the afternoon."""
    first_offset = 0 if role is Role.ADMIN else 1
    offsets = range(first_offset, BOOKING_HORIZON_DAYS + 1)
    return [today + timedelta(days=offset) for offset in offsets]


def check_date_is_bookable(visit_date: date, today: date, role: Role) -> None:
    if visit_date not in list_bookable_dates(today, role):
        raise InvalidInputError("date_not_bookable", field="date", days=BOOKING_HORIZON_DAYS)


def get_change_deadline(visit_date: date, today: date) -> date | None:
    """Return the last day for the customer to cancel or reschedule, or None if it has passed."""
    deadline = visit_date - CHANGE_NOTICE
    return deadline if today <= deadline else None
