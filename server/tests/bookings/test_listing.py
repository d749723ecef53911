from dev.scenarios import create_booking, create_site


def list_dates(user, **params):
    return [item["date"] for item in user.fetch_json("GET", "/bookings", params=params)["items"]]


def test_upcoming_keeps_active_booking_after_its_date(customer, booking, set_clock):
    set_clock("2027-02-01T04:30Z")

    assert list_dates(customer, period="upcoming") == ["2027-01-20"]


def test_completed_booking_moves_to_past(customer, completed_booking):
    assert list_dates(customer, period="upcoming") == []
    assert list_dates(customer, period="past") == ["2027-01-20"]


def test_cursor_continues_after_last_row(customer, site, service):
    for date in ("2027-01-13", "2027-01-11", "2027-01-12"):
        create_booking(customer, site, service, date)
    first_page = customer.fetch_json("GET", "/bookings?period=upcoming&limit=2")

    assert list_dates(customer, period="upcoming", cursor=first_page["nextCursor"]) == [
        "2027-01-13"
    ]


def test_malformed_cursor_returns_422(customer):
    assert customer.send_request("GET", "/bookings?cursor=abc").status_code == 422


def test_site_filter_excludes_other_sites(customer, booking, service):
    shop = create_site(customer, name="Shop roof")
    create_booking(customer, shop, service, "2027-01-15")

    assert list_dates(customer, siteId=shop["id"]) == ["2027-01-15"]


def test_list_excludes_bookings_of_other_customer(other_customer, booking):
    assert list_dates(other_customer) == []


def test_list_excludes_jobs_of_other_provider(other_provider, assigned_booking):
    assert list_dates(other_provider) == []


def test_active_job_lists_site_phone(provider, assigned_booking):
    [job] = provider.fetch_json("GET", "/bookings")["items"]

    assert job["siteAccess"]["contactPhone"] == "9876543210"


def test_completed_job_hides_site_access(provider, completed_booking):
    [job] = provider.fetch_json("GET", "/bookings")["items"]

    assert job["siteAccess"] is None
