from dev import scenarios


def test_home_counts_sites_under_each_filter(customer, service, completed_booking, set_clock):
    set_clock("2027-05-01T04:30Z")
    scenarios.create_site(customer, name="Annexe")
    shop = scenarios.create_site(customer, name="Shop")
    scenarios.create_booking(customer, shop, service, "2027-05-05")

    counts = customer.fetch_json("GET", "/home")["siteCounts"]

    assert counts == {"total": 3, "due": 2, "overdue": 1, "booked": 1, "issues": 0}


def test_home_returns_earliest_active_booking(customer, site, service, booking):
    scenarios.create_booking(customer, site, service, "2027-01-15")

    assert customer.fetch_json("GET", "/home")["nextBooking"]["date"] == "2027-01-15"


def test_home_lists_reminder_after_completion(customer, completed_booking):
    [reminder] = customer.fetch_json("GET", "/home")["reminders"]

    assert (reminder["siteName"], reminder["dueDate"]) == ("Home rooftop", "2027-04-20")


def test_home_omits_reminder_that_is_already_booked(customer, site, service, completed_booking):
    scenarios.create_booking(customer, site, service, "2027-03-01")

    assert customer.fetch_json("GET", "/home")["reminders"] == []


def test_home_omits_data_of_other_customers(other_customer, booking):
    home = other_customer.fetch_json("GET", "/home")

    assert (home["siteCounts"]["total"], home["nextBooking"]) == (0, None)
