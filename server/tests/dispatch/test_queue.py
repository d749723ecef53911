from dev.scenarios import assign_booking
from tests.dispatch.steps import (
    book_new_site,
    delete_account,
    get_admin_booking,
    list_queue,
    list_queue_ids,
    report_rain,
)


def test_to_assign_lists_requested_bookings_by_date(admin, customer, service, assigned_booking):
    book_new_site(customer, service, "2027-01-25")
    book_new_site(customer, service, "2027-01-15")

    assert [item["date"] for item in list_queue(admin)] == ["2027-01-15", "2027-01-25"]


def test_counts_cover_each_view(admin, customer, service, assigned_booking, set_clock):
    book_new_site(customer, service, "2027-01-21")
    book_new_site(customer, service, "2027-01-25")
    set_clock("2027-01-20T02:00Z")

    counts = admin.fetch_json("GET", "/admin/queue/counts")

    assert counts == {"toAssign": 2, "attention": 1, "today": 1}


def test_attention_cursor_continues_after_last_row(admin, customer, service):
    book_new_site(customer, service, "2027-01-11")
    second = book_new_site(customer, service, "2027-01-11")
    cursor = admin.fetch_json("GET", "/admin/queue?view=attention&limit=1")["nextCursor"]

    assert list_queue_ids(admin, view="attention", cursor=cursor) == [second["id"]]


def test_coverage_follows_pincodes_of_any_provider(admin, customer, service, assigned_booking):
    book_new_site(customer, service, "2027-01-19")
    book_new_site(customer, service, "2027-01-18", pincode="571201")

    assert [item["hasCoverage"] for item in list_queue(admin, view="all")] == [True, True, False]


def test_search_matches_each_kind_of_text(
    admin, other_customer, service, assigned_booking, subtests
):
    book_new_site(other_customer, service, pincode="571201")
    reference = assigned_booking["reference"]

    for search in (
        reference,
        reference[3:].lower(),
        "sharma",
        "ri",
        "Sunline",
        "+91 98765-43210",
        "43210",
        "9845012345",
        "560 001",
        "५६०००१",
    ):
        with subtests.test(search):
            assert list_queue_ids(admin, view="all", search=search) == [assigned_booking["id"]]


def test_search_treats_wildcards_as_text(admin, booking):
    assert list_queue_ids(admin, search="%_%") == []


def test_search_lists_bookings_of_more_users_than_inline_limit(admin, booking, monkeypatch):
    monkeypatch.setattr("chamak.dispatch.search.MAX_INLINE_ID_COUNT", 0)

    assert list_queue_ids(admin, search="Sharma") == [booking["id"]]


def test_search_above_inline_limit_ignores_name_of_deleted_account(
    admin, customer, other_customer, booking, monkeypatch
):
    monkeypatch.setattr("chamak.dispatch.search.MAX_INLINE_ID_COUNT", 0)
    other_customer.fetch_json("PATCH", "/me", {"name": "Arjun Sharma"})
    delete_account(customer)

    assert list_queue_ids(admin, view="all", search="Sharma") == []


def test_search_ignores_name_of_deleted_account(admin, customer, booking):
    delete_account(customer)

    assert list_queue_ids(admin, view="all", search="Sharma") == []


def test_history_names_actors_providers_and_reasons(admin, provider, assigned_booking):
    report_rain(provider, assigned_booking)

    history = get_admin_booking(admin, assigned_booking)["history"]

    assert [(e["type"], e["actorName"], e["providerName"], e["reason"]) for e in history] == [
        ("requested", "Riya Sharma", None, None),
        ("assigned", "Kavya Nair", "Sunline Services", None),
        ("incident", "Suresh Kumar", "Sunline Services", "Rain"),
    ]


def test_history_hides_names_of_deleted_provider(admin, provider, started_booking):
    delete_account(provider)

    start = get_admin_booking(admin, started_booking)["history"][-1]

    assert (start["actorName"], start["providerName"]) == (None, None)


def test_admin_sees_when_provider_first_opened_job(admin, provider, assigned_booking, set_clock):
    for instant in ("2027-01-11T05:00Z", "2027-01-12T05:00Z"):
        set_clock(instant)
        provider.fetch_json("PUT", f"/bookings/{assigned_booking['id']}/opened")

    assert get_admin_booking(admin, assigned_booking)["providerOpenedAt"] == "2027-01-11T05:00:00Z"


def test_reassigned_job_is_not_opened(admin, provider, other_provider, assigned_booking):
    provider.fetch_json("PUT", f"/bookings/{assigned_booking['id']}/opened")

    assign_booking(admin, assigned_booking, other_provider)

    assert get_admin_booking(admin, assigned_booking)["providerOpenedAt"] is None
