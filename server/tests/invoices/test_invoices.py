import csv
from io import StringIO

import pytest

from chamak.core.states import State
from chamak.invoices.tax import split_gst
from dev import scenarios
from tests.concurrency import run_concurrently


@pytest.fixture
def assign_job(admin, customer, provider, service):
    def assign_job(date="2027-01-20", service=service, **site_fields):
        site = scenarios.create_site(customer, **site_fields)
        booking = scenarios.create_booking(customer, site, service, date)
        return scenarios.assign_booking(admin, booking, provider)

    return assign_job


def get_invoice(user, booking):
    return user.fetch_json("GET", f"/bookings/{booking['id']}/invoice")


def test_tax_in_operator_state_is_split_in_paise(business, admin, customer, provider, assign_job):
    booking = assign_job(service=scenarios.create_service(admin, basePrice=1050, perKwPrice=0))

    invoice = get_invoice(customer, scenarios.complete_booking(provider, booking))

    assert (invoice["cgstPaise"], invoice["sgstPaise"], invoice["igstPaise"]) == (9450, 9450, 0)
    assert invoice["total"] == 1239


def test_tax_in_another_state_is_igst():
    [line] = split_gst(198, State.KARNATAKA, State.GOA)

    assert (line.head, line.rate_percent, line.paise) == ("IGST", 18, 19800)


@pytest.mark.parametrize(
    ("state", "expected_head"), [(State.LADAKH, "UTGST"), (State.DELHI, "SGST")]
)
def test_union_territory_has_utgst_only_without_legislature(state, expected_head):
    assert [line.head for line in split_gst(198, state, state)] == ["CGST", expected_head]


def test_numbering_restarts_at_midnight_on_1_april_in_india(
    business, customer, provider, assign_job, set_clock
):
    first_job, second_job = assign_job(), assign_job()

    set_clock("2027-03-31T18:29Z")
    scenarios.complete_booking(provider, first_job)
    set_clock("2027-03-31T18:31Z")
    scenarios.complete_booking(provider, second_job)

    assert get_invoice(customer, first_job)["number"] == "CH/26-27/000001"
    assert get_invoice(customer, second_job)["number"] == "CH/27-28/000001"


def test_concurrent_completions_get_consecutive_numbers(
    business, admin, customer, provider, other_provider, assign_job
):
    jobs = [(assignee, assign_job()) for assignee in [provider, other_provider] * 2]
    for assignee, booking in jobs:
        scenarios.assign_booking(admin, booking, assignee)

    run_concurrently(*[lambda job=job: scenarios.complete_booking(*job) for job in jobs])

    numbers = sorted(get_invoice(customer, booking)["number"][-2:] for _, booking in jobs)
    assert numbers == ["01", "02", "03", "04"]


def test_repeated_report_consumes_no_number(business, customer, provider, assign_job):
    booking = scenarios.start_booking(provider, assign_job())
    body = scenarios.build_report_body(provider, booking)
    for _ in range(2):
        provider.fetch_json("POST", f"/bookings/{booking['id']}/report", body)

    next_booking = scenarios.complete_booking(provider, assign_job())

    assert get_invoice(customer, next_booking)["number"] == "CH/26-27/000002"


def test_invoice_is_pending_without_business_details(customer, completed_booking):
    invoice = get_invoice(customer, completed_booking)

    assert (invoice["status"], invoice["number"]) == ("pending", None)


def test_saving_business_details_issues_pending_invoice(admin, customer, completed_booking):
    admin.fetch_json("PUT", "/admin/business", scenarios.BUSINESS_DETAILS)

    assert get_invoice(customer, completed_booking)["number"] == "CH/26-27/000001"


def test_later_edits_leave_issued_invoice_unchanged(
    business, admin, customer, site, completed_booking
):
    issued_invoice = get_invoice(customer, completed_booking)

    admin.fetch_json("PUT", "/admin/business", scenarios.BUSINESS_DETAILS | {"legalName": "New"})
    customer.fetch_json("PATCH", "/me", {"name": "Riya Verma"})
    customer.fetch_json("PATCH", f"/sites/{site['id']}", {"pincode": "403001"})

    assert get_invoice(customer, completed_booking) == issued_invoice


def test_register_keeps_formula_in_billing_name_as_text(business, admin, provider, assign_job):
    scenarios.complete_booking(provider, assign_job(billingName="=1+1"))

    response = admin.send_request("GET", "/admin/invoices.csv?from=2027-01-10&to=2027-01-10")

    [row] = csv.DictReader(StringIO(response.content.decode("utf-8-sig")))
    assert (row["Recipient"], row["CGST"], row["Total"]) == ("'=1+1", "99.00", "1298.00")


def test_register_omits_invoices_outside_period(business, admin, completed_booking):
    response = admin.send_request("GET", "/admin/invoices.csv?from=2027-01-21&to=2027-01-31")

    assert "CH/26-27" not in response.text
