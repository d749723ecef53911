from sqlalchemy import select

from chamak.bookings.totals import BookingTotal
from dev.scenarios import create_booking


def test_merge_leaves_one_exact_row_per_date_and_status(
    client, db, customer, site, service, assigned_booking
):
    create_booking(customer, site, service, "2027-01-20", "afternoon")

    client.post("/dev/jobs/run").raise_for_status()

    totals = db.scalars(select(BookingTotal).order_by(BookingTotal.status))
    assert [(total.status, total.booking_count, total.subtotal) for total in totals] == [
        ("assigned", 1, 1100),
        ("requested", 1, 1100),
    ]
