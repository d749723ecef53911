from dev import scenarios


def test_empty_database_needs_every_setup_step(admin):
    assert admin.fetch_json("GET", "/admin/setup") == {
        "hasBusiness": False,
        "activeServiceKinds": [],
        "hasProvider": False,
        "isComplete": False,
    }


def test_setup_is_complete_with_business_one_service_and_provider(admin, service, provider):
    admin.fetch_json("PUT", "/admin/business", scenarios.BUSINESS_DETAILS)

    assert admin.fetch_json("GET", "/admin/setup")["isComplete"] is True


def test_week_counts_uncancelled_bookings_and_sums_completed_subtotals(
    admin, customer, site, service, completed_booking
):
    scenarios.create_booking(customer, site, service, "2027-01-24")
    cancelled = scenarios.create_booking(customer, site, service, "2027-01-23")
    customer.fetch_json("POST", f"/bookings/{cancelled['id']}/cancel", {"reason": "Away"})

    assert admin.fetch_json("GET", "/admin/overview")["weeks"][-1] == {
        "startDate": "2027-01-18",
        "bookingCount": 2,
        "completedCount": 1,
        "revenue": 1100,
    }


def test_rescheduled_booking_counts_in_its_new_week(admin, booking, set_clock):
    schedule = {"date": "2027-01-27", "slot": "morning"}
    admin.fetch_json("POST", f"/bookings/{booking['id']}/reschedule", schedule)
    set_clock("2027-01-25T04:30Z")

    weeks = admin.fetch_json("GET", "/admin/overview")["weeks"]

    assert [week["bookingCount"] for week in weeks[-2:]] == [0, 1]


def test_week_starts_on_monday_in_india(admin, set_clock):
    set_clock("2027-01-10T18:31Z")

    assert admin.fetch_json("GET", "/admin/overview")["weeks"][-1]["startDate"] == "2027-01-11"


def test_coverage_gaps_page_through_uncovered_pincodes_by_demand(
    admin, customer, service, provider, booking
):
    for pincode in ("110001", "570001", "110001"):
        site = scenarios.create_site(customer, pincode=pincode)
        scenarios.create_booking(customer, site, service, "2027-01-20")

    first_page = admin.fetch_json("GET", "/admin/coverage-gaps", params={"limit": 1})
    query = {"cursor": first_page["nextCursor"]}
    second_page = admin.fetch_json("GET", "/admin/coverage-gaps", params=query)

    gaps = first_page["items"] + second_page["items"]
    assert [(gap["pincode"], gap["state"], gap["bookingCount"]) for gap in gaps] == [
        ("110001", "Delhi", 2),
        ("570001", "Karnataka", 1),
    ]
