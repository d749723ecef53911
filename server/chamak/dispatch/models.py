"""The indexes that the queue reads. Dispatch has no table of its own."""

from sqlalchemy import Index, text

from chamak.bookings.models import ACTIVE_CONDITION, Booking
from chamak.reports.models import Rating

UNRESOLVED_LOW_RATING_CONDITION = text("stars <= 2 AND resolved_at IS NULL")

Index(
    "ix_bookings_queue",
    Booking.status,
    Booking.date,
    Booking.number,
    postgresql_where=ACTIVE_CONDITION,
)
Index("ix_bookings_pincode_date_number", Booking.pincode, Booking.date, Booking.number)
Index("ix_bookings_open_incident", Booking.id, postgresql_where=text("has_open_incident"))
Index(
    "ix_ratings_unresolved_low", Rating.booking_id, postgresql_where=UNRESOLVED_LOW_RATING_CONDITION
)
