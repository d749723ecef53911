"""Pays the older completed bookings, and leaves the recent ones unpaid."""

from dev.sample_data.accounts import SampleAccounts

UNPAID_DAYS = 30


def create_sample_payments(sample: SampleAccounts) -> None:
    sample.set_clock(0)
    cutoff_date = sample.get_date(-UNPAID_DAYS).isoformat()
    for booking in sample.admin.fetch_json("GET", "/admin/unpaid-bookings")["items"]:
        if booking["dueSince"] < cutoff_date:
            method = "cash" if booking["amountDue"] < 2000 else "bank_transfer"
            record = {"method": method, "paidOn": booking["dueSince"]}
            sample.admin.fetch_json(
                "PUT", f"/admin/bookings/{booking['bookingId']}/payment", record
            )
