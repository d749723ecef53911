"""Two deletion requests, and bookings in pincodes that no provider covers."""

from dev import scenarios
from dev.sample_data.accounts import SampleAccounts

UNCOVERED_SITES = [
    ("Mill roof", "22 Industrial Area, Tumakuru", "572101"),
    ("Warehouse", "3 Market Yard, Tumakuru", "572101"),
    ("Showroom", "41 Bagalur Road, Hosur", "635109"),
]


def create_sample_manage_data(sample: SampleAccounts) -> None:
    client = sample.admin.client
    for email, role, day_offset in (
        ("deepak.joshi@example.com", "customer", -12),
        ("farhan.ali@example.com", "provider", -3),
    ):
        sample.set_clock(day_offset)
        scenarios.sign_in_user(client, email, role=role).fetch_json("POST", "/me/deletion")
    sample.set_clock(-1)
    owner = scenarios.sign_in_user(
        client, "mills@example.com", name="Lakshmi Reddy", phone="9448012345"
    )
    for index, (name, address, pincode) in enumerate(UNCOVERED_SITES):
        site = scenarios.create_site(
            owner, name=name, type="commercial", address=address, pincode=pincode
        )
        visit_date = sample.get_date(8 + index)
        scenarios.create_booking(owner, site, sample.services["cleaning"], visit_date)
