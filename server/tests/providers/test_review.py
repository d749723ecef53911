import pytest

from dev.scenarios import create_verified_provider, sign_in_user, submit_application
from tests.concurrency import run_concurrently
from tests.dispatch.steps import delete_account, revoke_provider
from tests.responses import get_refusal


@pytest.fixture
def applicant(client):
    applicant = sign_in_user(client, role="provider", name="Imran Shaikh", phone="9900112233")
    submit_application(applicant, businessName="Deccan Solar", pincodes=["570001"])
    return applicant


def send_decision(admin, provider, decision, **body):
    return admin.send_request("POST", f"/admin/providers/{provider.id}/{decision}", body)


def get_provider(admin, provider):
    return admin.fetch_json("GET", f"/admin/providers/{provider.id}")


def list_names(admin, **params):
    items = admin.fetch_json("GET", "/admin/providers", params=params)["items"]
    return [item["businessName"] for item in items]


def test_approval_verifies_applicant(admin, applicant):
    assert send_decision(admin, applicant, "approve").json()["status"] == "verified"


def test_rejection_without_note_returns_422(admin, applicant):
    response = send_decision(admin, applicant, "reject", note=" ")

    assert get_refusal(response) == (422, "review_note_required")


def test_applicant_reads_rejection_note(admin, applicant):
    send_decision(admin, applicant, "reject", note="The ID is blurred")

    profile = applicant.fetch_json("GET", "/me/provider-profile")["profile"]

    assert (profile["status"], profile["reviewNote"]) == ("rejected", "The ID is blurred")


def test_revocation_requeues_assigned_job(admin, customer, provider, assigned_booking):
    revoke_provider(admin, provider)

    booking = customer.fetch_json("GET", f"/bookings/{assigned_booking['id']}")

    assert (booking["status"], booking["providerId"]) == ("requested", None)


def test_revocation_ends_access_to_started_job(admin, provider, started_booking):
    revoke_provider(admin, provider)

    assert provider.send_request("GET", f"/bookings/{started_booking['id']}").status_code == 404


def test_approval_applies_pending_name_and_document(admin, provider):
    new_document_id = submit_application(provider, businessName="Sunline Pro")[
        "pendingIdDocumentId"
    ]

    profile = send_decision(admin, provider, "approve").json()

    assert (profile["businessName"], profile["idDocumentId"]) == ("Sunline Pro", new_document_id)


def test_declined_change_leaves_provider_verified_under_old_name(admin, provider):
    submit_application(provider, businessName="Sunline Pro")

    profile = send_decision(admin, provider, "decline-changes", note="Name differs").json()

    assert (profile["status"], profile["businessName"], profile["pendingBusinessName"]) == (
        "verified",
        "Sunline Services",
        None,
    )


def test_declining_without_pending_change_returns_409(admin, provider):
    response = send_decision(admin, provider, "decline-changes", note="Name differs")

    assert get_refusal(response) == (409, "provider_has_no_changes")


def test_approval_of_replaced_document_returns_409(admin, applicant):
    reviewed_profile = get_provider(admin, applicant)
    submit_application(applicant, businessName="Deccan Solar")

    response = send_decision(admin, applicant, "approve", expected=reviewed_profile)

    assert get_refusal(response) == (409, "provider_review_outdated")


def test_concurrent_decisions_have_one_winner(admin, applicant):
    body = {"note": "Checked", "expected": get_provider(admin, applicant)}

    responses = run_concurrently(
        lambda: send_decision(admin, applicant, "approve", **body),
        lambda: send_decision(admin, applicant, "reject", **body),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_review_lists_applications_and_changes_by_wait(
    admin, applicant, provider, other_provider, set_clock
):
    set_clock("2027-01-11T04:30Z")
    submit_application(other_provider, businessName="Brightroof Pro")

    assert list_names(admin, view="review") == ["Deccan Solar", "Brightroof Care"]


def test_counts_cover_each_view(admin, applicant, provider, other_provider):
    revoke_provider(admin, create_verified_provider(admin))

    counts = admin.fetch_json("GET", "/admin/provider-counts")

    assert counts == {"review": 1, "verified": 2, "rejected": 1}


def test_search_matches_each_kind_of_text(admin, applicant, provider, subtests):
    for search in ("deccan", "Imran", "99001 12233", "570001"):
        with subtests.test(search):
            assert list_names(admin, search=search) == ["Deccan Solar"]


def test_detail_counts_open_jobs(admin, provider, assigned_booking):
    detail = get_provider(admin, provider)

    assert (detail["assignedJobCount"], detail["startedJobCount"]) == (1, 0)


def test_detail_of_deleted_provider_returns_404(admin, provider):
    delete_account(provider)

    assert admin.send_request("GET", f"/admin/providers/{provider.id}").status_code == 404
