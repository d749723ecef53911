from uuid import uuid4

from dev.scenarios import (
    assign_booking,
    create_booking,
    create_verified_provider,
    sign_in_user,
    submit_application,
)
from tests.concurrency import run_concurrently
from tests.dispatch.steps import (
    book_new_site,
    delete_account,
    rate_booking,
    revoke_provider,
    send_admin_action,
)
from tests.responses import get_refusal

SUNLINE_FIRST = ["Sunline Services", "Brightroof Care"]


def list_candidate_names(admin, booking):
    items = admin.fetch_json("GET", f"/admin/bookings/{booking['id']}/providers")["items"]
    return [item["businessName"] for item in items]


def assign_batch(admin, bookings, **fields):
    body = {"bookingIds": [booking["id"] for booking in bookings], **fields}
    results = admin.fetch_json("POST", "/admin/queue/assign", body)["results"]
    return [result["refusal"] or result["providerName"] for result in results]


def decline_booking(provider, booking):
    provider.fetch_json("POST", f"/bookings/{booking['id']}/decline", {"reason": "Too far"})


def revert_start(admin, booking):
    return send_admin_action(admin, booking, "revert-start", reason="Started by mistake").json()


def test_candidates_are_verified_and_cover_pincode(client, admin, provider, booking):
    create_verified_provider(admin, businessName="Delhi Solar", pincodes=["110001"])
    submit_application(sign_in_user(client, role="provider"), businessName="Applicant")

    assert list_candidate_names(admin, booking) == ["Sunline Services"]


def test_candidate_with_job_in_same_slot_ranks_lower(
    admin, customer, service, provider, other_provider, booking
):
    assign_booking(admin, book_new_site(customer, service), other_provider)
    assign_booking(admin, book_new_site(customer, service, slot="afternoon"), provider)

    assert list_candidate_names(admin, booking) == SUNLINE_FIRST


def test_candidate_who_served_site_ranks_higher(
    admin, customer, site, service, other_provider, completed_booking
):
    booking = create_booking(customer, site, service, "2027-01-25")

    assert list_candidate_names(admin, booking) == SUNLINE_FIRST


def test_rated_candidate_ranks_above_unrated(
    admin, customer, service, other_provider, completed_booking
):
    rate_booking(customer, completed_booking, 5)

    booking = book_new_site(customer, service, "2027-01-25")

    assert list_candidate_names(admin, booking) == SUNLINE_FIRST


def test_candidate_who_declined_ranks_last(admin, provider, other_provider, booking):
    assign_booking(admin, booking, other_provider)

    decline_booking(other_provider, booking)

    assert list_candidate_names(admin, booking) == SUNLINE_FIRST


def test_assign_refuses_provider_outside_pincode(admin, booking):
    provider = create_verified_provider(admin, pincodes=["110001"])

    response = send_admin_action(admin, booking, "assign", providerId=provider.id)

    assert get_refusal(response) == (409, "provider_not_eligible")


def test_assign_refuses_past_date(admin, provider, booking, set_clock):
    set_clock("2027-01-21T00:00+05:30")

    response = send_admin_action(admin, booking, "assign", providerId=provider.id)

    assert get_refusal(response) == (409, "booking_date_passed")


def test_assign_without_expectation_replaces_provider(admin, other_provider, assigned_booking):
    booking = assign_booking(admin, assigned_booking, other_provider)

    assert booking["providerName"] == "Brightroof Care"


def test_concurrent_assignments_have_one_winner(admin, provider, other_provider, booking):
    def assign_to(user):
        return send_admin_action(
            admin, booking, "assign", providerId=user.id, expectedProviderId=None
        )

    responses = run_concurrently(lambda: assign_to(provider), lambda: assign_to(other_provider))

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_outdated_assignment_names_current_provider(admin, other_provider, assigned_booking):
    response = send_admin_action(
        admin, assigned_booking, "assign", providerId=other_provider.id, expectedProviderId=None
    )

    assert response.json()["message"] == (
        "Another admin has just assigned this booking to Sunline Services."
    )


def test_retried_assignment_adds_no_event(admin, provider, assigned_booking):
    response = send_admin_action(
        admin, assigned_booking, "assign", providerId=provider.id, expectedProviderId=None
    )

    assert [event["type"] for event in response.json()["events"]] == ["requested", "assigned"]


def test_batch_reports_each_result(admin, customer, service, other_provider, assigned_booking):
    bookings = [
        assigned_booking,
        book_new_site(customer, service, pincode="571201"),
        {"id": str(uuid4())},
        book_new_site(customer, service),
    ]

    assert assign_batch(admin, bookings, providerId=other_provider.id) == [
        "Another admin has just assigned this booking to Sunline Services.",
        "Choose a verified provider who covers pincode 571201.",
        "This booking is no longer available to you.",
        "Brightroof Care",
    ]


def test_batch_without_provider_spreads_slot_load(
    admin, customer, service, provider, other_provider, booking
):
    bookings = [booking, book_new_site(customer, service)]

    assert assign_batch(admin, bookings) == ["Brightroof Care", "Sunline Services"]


def test_batch_without_provider_skips_provider_who_declined(admin, provider, assigned_booking):
    decline_booking(provider, assigned_booking)

    assert assign_batch(admin, [assigned_booking]) == [
        "Every provider in pincode 560001 has declined this booking."
    ]


def test_batch_candidates_rank_by_covered_bookings(
    admin, customer, service, other_provider, booking
):
    create_verified_provider(admin, pincodes=["560001", "571201"])
    booking_ids = [booking["id"], book_new_site(customer, service, pincode="571201")["id"]]

    page = admin.fetch_json("GET", "/admin/queue/providers", params={"bookingIds": booking_ids})

    assert [item["coveredBookingCount"] for item in page["items"]] == [2, 1]


def test_revert_start_keeps_provider(admin, provider, started_booking):
    booking = revert_start(admin, started_booking)

    assert (booking["status"], booking["providerId"]) == ("assigned", provider.id)


def test_revert_start_requeues_job_of_revoked_provider(admin, provider, started_booking):
    revoke_provider(admin, provider)

    booking = revert_start(admin, started_booking)

    assert (booking["status"], booking["providerId"]) == ("requested", None)


def test_revert_start_requeues_job_of_deleted_provider(admin, provider, started_booking):
    delete_account(provider)

    assert revert_start(admin, started_booking)["status"] == "requested"
