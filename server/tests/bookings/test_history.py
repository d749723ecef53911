import csv
from io import StringIO

from chamak.bookings import history
from dev.scenarios import create_booking, create_site

JANUARY_PATH = "/bookings.csv?from=2027-01-01&to=2027-01-31"


def fetch_rows(customer, **options):
    content = customer.send_request("GET", JANUARY_PATH, **options).content
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"))))


def test_history_row_describes_booking(customer, completed_booking):
    assert fetch_rows(customer) == [
        {
            "Reference": completed_booking["reference"],
            "Date": "2027-01-20",
            "Time": "Morning",
            "Site": "Home rooftop",
            "Address": "12 Lake Road, Bengaluru",
            "Pincode": "560001",
            "Capacity (kW)": "5.5",
            "Service": "Panel cleaning",
            "Status": "Completed",
            "Provider": "Sunline Services",
            "Subtotal (₹)": "1100",
            "GST (₹)": "198",
            "Total (₹)": "1298",
        }
    ]


def test_history_ends_on_last_date_of_period(customer, site, service):
    create_booking(customer, site, service, "2027-01-31")
    create_booking(customer, site, service, "2027-02-01")

    assert [row["Date"] for row in fetch_rows(customer)] == ["2027-01-31"]


def test_site_named_like_formula_stays_text(customer, service):
    create_booking(customer, create_site(customer, name="=1+1"), service, "2027-01-20")

    assert fetch_rows(customer)[0]["Site"] == "'=1+1"


def test_history_uses_language_of_request(customer, booking):
    [row] = fetch_rows(customer, headers={"Accept-Language": "hi"})

    assert (row["समय"], row["कुल (₹)"]) == ("सुबह", "1298")


def test_history_excludes_bookings_of_other_customer(other_customer, booking):
    assert fetch_rows(other_customer) == []


def test_history_over_row_limit_returns_422(customer, booking, monkeypatch):
    monkeypatch.setattr(history, "MAX_ROW_COUNT", 0)

    assert customer.send_request("GET", JANUARY_PATH).json()["code"] == "history_too_large"
