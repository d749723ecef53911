def list_visits(page):
    return [(job["date"], job["slot"]) for job in page["items"]]


def test_upcoming_jobs_are_paged_by_date_and_slot(provider, create_job):
    create_job("2027-01-12")
    create_job("2027-01-11", "afternoon")
    create_job("2027-01-11")

    first_page = provider.fetch_json("GET", "/jobs?limit=1")
    second_page = provider.fetch_json("GET", "/jobs", params={"cursor": first_page["nextCursor"]})

    assert list_visits(first_page) == [("2027-01-11", "morning")]
    assert list_visits(second_page) == [("2027-01-11", "afternoon"), ("2027-01-12", "morning")]


def test_completed_job_carries_its_rating(provider, customer, completed_booking):
    rating = {"stars": 4, "comment": "Careful work"}
    customer.fetch_json("POST", f"/bookings/{completed_booking['id']}/rating", rating)

    [job] = provider.fetch_json("GET", "/jobs?period=completed")["items"]

    assert job["rating"] == {"stars": 4, "comment": "Careful work"}


def test_counts_cover_today_and_next_six_days(provider, create_job, set_clock):
    for date in ("2027-01-11", "2027-01-12", "2027-01-18", "2027-01-19"):
        create_job(date)
    set_clock("2027-01-12T04:30Z")

    assert provider.fetch_json("GET", "/job-counts") == {"todayCount": 1, "weekCount": 2}


def test_list_excludes_jobs_of_other_provider(other_provider, assigned_booking):
    assert other_provider.fetch_json("GET", "/jobs")["items"] == []


def test_revoked_provider_sees_no_jobs(admin, provider, started_booking):
    admin.fetch_json("POST", f"/admin/providers/{provider.id}/reject", {"note": "Expired ID"})

    assert provider.fetch_json("GET", "/jobs")["items"] == []
