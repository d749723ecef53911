def create_incident(provider, booking, **body):
    return provider.send_request("POST", f"/bookings/{booking['id']}/incidents", body)


def list_incident_reasons(user, booking, language="en"):
    headers = {"Accept-Language": language}
    events = user.fetch_json("GET", f"/bookings/{booking['id']}", headers=headers)["events"]
    return [event["reason"] for event in events if event["type"] == "incident"]


def test_incident_leaves_status_unchanged(provider, started_booking):
    response = create_incident(provider, started_booking, reason="rain")

    assert response.json()["status"] == "in_progress"


def test_reason_is_in_language_of_reader(provider, customer, admin, assigned_booking):
    create_incident(provider, assigned_booking, reason="no_water", note="Tank: empty")

    assert list_incident_reasons(admin, assigned_booking) == ["No water: Tank: empty"]
    assert list_incident_reasons(customer, assigned_booking, "hi") == ["पानी नहीं है: Tank: empty"]


def test_retry_records_one_incident(provider, assigned_booking):
    create_incident(provider, assigned_booking, reason="rain")
    create_incident(provider, assigned_booking, reason="rain")

    assert list_incident_reasons(provider, assigned_booking) == ["Rain"]


def test_same_reason_on_next_day_is_new_incident(provider, assigned_booking, set_clock):
    create_incident(provider, assigned_booking, reason="rain")
    set_clock("2027-01-11T04:30Z")
    create_incident(provider, assigned_booking, reason="rain")

    assert list_incident_reasons(provider, assigned_booking) == ["Rain", "Rain"]


def test_incident_on_completed_job_returns_409(provider, completed_booking):
    assert create_incident(provider, completed_booking, reason="rain").status_code == 409
