import pytest

from dev import scenarios


def list_site_names(customer, **params):
    return [site["name"] for site in customer.fetch_json("GET", "/sites", params=params)["items"]]


def test_list_sites_omits_sites_of_other_customers(site, other_customer):
    assert list_site_names(other_customer) == []


@pytest.mark.parametrize("search", ["SHOP", "market", "560034"])
def test_search_matches_name_address_and_pincode(customer, site, search):
    scenarios.create_site(customer, name="Shop", address="48 Market Street", pincode="560034")

    assert list_site_names(customer, search=search) == ["Shop"]


def test_search_treats_percent_sign_as_text(customer, site):
    assert list_site_names(customer, search="%") == []


def test_site_without_any_visit_is_due(customer, site):
    assert list_site_names(customer, filter="due") == ["Home rooftop"]


def test_booked_site_is_not_due(customer, booking):
    assert list_site_names(customer, filter="due") == []


def test_booked_filter_omits_unbooked_site(customer, booking):
    scenarios.create_site(customer, name="Shop")

    assert list_site_names(customer, filter="booked") == ["Home rooftop"]


def test_completed_site_has_due_date_after_its_interval(customer, site, completed_booking):
    overview = customer.fetch_json("GET", f"/sites/{site['id']}")

    assert (overview["nextDueDate"], overview["nextDueKind"]) == ("2027-04-20", "cleaning")


@pytest.mark.parametrize(
    ("site_filter", "today", "expected_names"),
    [
        ("due", "2027-04-05", []),
        ("due", "2027-04-06", ["Home rooftop"]),
        ("overdue", "2027-04-20", []),
        ("overdue", "2027-04-21", ["Home rooftop"]),
    ],
)
def test_filter_boundary_for_due_date_of_20_april(
    customer, completed_booking, set_clock, site_filter, today, expected_names
):
    set_clock(f"{today}T04:30Z")

    assert list_site_names(customer, filter=site_filter) == expected_names


def test_booked_inspection_leaves_cleaning_overdue(
    admin, customer, site, completed_booking, set_clock
):
    set_clock("2027-05-01T04:30Z")
    inspection = scenarios.create_service(admin, kind="inspection")
    scenarios.create_booking(customer, site, inspection, "2027-05-05")

    assert list_site_names(customer, filter="overdue") == ["Home rooftop"]


def test_issues_filter_lists_site_whose_latest_report_has_issues(
    customer, provider, started_booking
):
    scenarios.create_site(customer, name="Shop")
    scenarios.complete_booking(provider, started_booking, issues="Loose clip")

    assert list_site_names(customer, filter="issues") == ["Home rooftop"]


def test_later_report_without_issues_clears_site_issues(
    admin, customer, provider, site, service, started_booking
):
    scenarios.complete_booking(provider, started_booking, issues="Loose clip")
    follow_up = scenarios.create_booking(customer, site, service, "2027-01-25")
    scenarios.complete_booking(provider, scenarios.assign_booking(admin, follow_up, provider))

    assert list_site_names(customer, filter="issues") == []


def test_name_order_compares_numbers_by_value(customer):
    for name in ("School 10", "school 9", "School 100"):
        scenarios.create_site(customer, name=name)

    assert list_site_names(customer) == ["school 9", "School 10", "School 100"]


def test_name_order_continues_across_pages(customer):
    for name in ("School 10", "School 9"):
        scenarios.create_site(customer, name=name)

    cursor = customer.fetch_json("GET", "/sites?limit=1")["nextCursor"]

    assert list_site_names(customer, cursor=cursor) == ["School 10"]


def test_due_date_order_continues_across_pages(customer, service, completed_booking):
    booked_site = scenarios.create_site(customer, name="Annexe")
    scenarios.create_booking(customer, booked_site, service, "2027-01-25")
    scenarios.create_site(customer, name="Shop")

    first_page = customer.fetch_json("GET", "/sites", params={"sort": "due", "limit": 1})
    later_names = list_site_names(customer, sort="due", cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["name"], *later_names] == ["Shop", "Home rooftop", "Annexe"]
