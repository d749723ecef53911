def fetch_detail(user, booking):
    return user.fetch_json("GET", f"/bookings/{booking['id']}")


def test_detail_returns_404_for_other_customer(other_customer, booking):
    assert other_customer.send_request("GET", f"/bookings/{booking['id']}").status_code == 404


def test_detail_returns_404_for_other_provider(other_provider, assigned_booking):
    response = other_provider.send_request("GET", f"/bookings/{assigned_booking['id']}")

    assert response.status_code == 404


def test_detail_states_change_deadline(booking):
    assert (booking["canCancel"], booking["changeDeadline"]) == (True, "2027-01-18")


def test_customer_cannot_cancel_on_day_before_visit(customer, booking, set_clock):
    set_clock("2027-01-19T00:01+05:30")

    assert fetch_detail(customer, booking)["canCancel"] is False


def test_customer_sees_provider_once_assigned(customer, assigned_booking):
    detail = fetch_detail(customer, assigned_booking)

    assert (detail["providerName"], detail["providerVerified"]) == ("Sunline Services", True)
    assert detail["providerPhone"] == "9845012345"


def test_customer_loses_provider_phone_after_completion(customer, completed_booking):
    assert fetch_detail(customer, completed_booking)["providerPhone"] is None


def test_customer_sees_submitted_report(customer, completed_booking):
    report = fetch_detail(customer, completed_booking)["report"]

    assert report["notes"] == "All panels done. The system restarted normally."


def test_provider_sees_address_of_active_job(provider, assigned_booking):
    site_access = fetch_detail(provider, assigned_booking)["siteAccess"]

    assert site_access["address"] == "12 Lake Road, Bengaluru"


def test_provider_loses_customer_details_after_completion(provider, completed_booking):
    detail = fetch_detail(provider, completed_booking)

    assert (detail["siteAccess"], detail["customerName"], detail["customerPhone"]) == (None,) * 3


def test_admin_sees_both_phones_after_completion(admin, completed_booking):
    detail = fetch_detail(admin, completed_booking)

    assert (detail["customerPhone"], detail["providerPhone"]) == ("9876543210", "9845012345")


def test_only_admin_sees_reason_for_decline(admin, customer, provider, assigned_booking):
    provider.fetch_json("POST", f"/bookings/{assigned_booking['id']}/decline", {"reason": "Ill"})

    assert fetch_detail(admin, assigned_booking)["events"][-1]["reason"] == "Ill"
    assert fetch_detail(customer, assigned_booking)["events"][-1]["reason"] is None
