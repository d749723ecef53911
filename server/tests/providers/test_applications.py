import pytest
from pydantic import ValidationError

from chamak.providers.schemas import ProviderApplication
from dev.scenarios import sign_in_user, submit_application, upload_photo

FIELDS = {
    "businessName": "Sunline Services",
    "pincodes": ["560001"],
    "experienceYears": 6,
    "idDocumentId": "00000000-0000-4000-8000-000000000000",
}


def get_profile(provider):
    return provider.fetch_json("GET", "/me/provider-profile")["profile"]


def edit_profile(provider, **fields):
    return provider.fetch_json("PUT", "/me/provider-profile", get_profile(provider) | fields)


@pytest.fixture
def applicant(client):
    return sign_in_user(client, role="provider")


def test_pincodes_are_normalized_and_deduplicated():
    pincodes = ["560002", "560 001", "५६०००१"]

    assert ProviderApplication(**FIELDS | {"pincodes": pincodes}).pincodes == ["560001", "560002"]


@pytest.mark.parametrize(
    "fields",
    [{"pincodes": []}, {"pincodes": ["012345"]}, {"businessName": " "}, {"experienceYears": 61}],
)
def test_invalid_application_is_refused(fields):
    with pytest.raises(ValidationError):
        ProviderApplication(**FIELDS | fields)


def test_first_application_is_pending(applicant):
    assert submit_application(applicant)["status"] == "pending"


def test_applicant_cannot_set_own_status(applicant):
    assert submit_application(applicant, status="verified")["status"] == "pending"


def test_resubmission_after_rejection_is_pending(admin, applicant):
    submit_application(applicant)
    admin.fetch_json("POST", f"/admin/providers/{applicant.id}/reject", {"note": "Blurred ID"})

    profile = edit_profile(applicant, idDocumentId=upload_photo(applicant, "id_document"))

    assert (profile["status"], profile["reviewNote"]) == ("pending", None)


def test_verified_provider_edits_pincodes_without_review(provider):
    profile = edit_profile(provider, pincodes=["110001"])

    assert (profile["status"], profile["pincodes"]) == ("verified", ["110001"])


def test_new_name_waits_for_review(provider):
    profile = edit_profile(provider, businessName="Sunline Solar")

    assert profile["status"] == "verified"
    assert profile["businessName"] == "Sunline Services"
    assert profile["pendingBusinessName"] == "Sunline Solar"


def test_new_document_takes_effect_on_approval(admin, provider):
    document_id = upload_photo(provider, "id_document")
    assert edit_profile(provider, idDocumentId=document_id)["idDocumentId"] != document_id

    admin.fetch_json("POST", f"/admin/providers/{provider.id}/approve", {})

    assert get_profile(provider)["idDocumentId"] == document_id


def test_restoring_name_withdraws_pending_change(provider):
    edit_profile(provider, businessName="Sunline Solar")

    assert edit_profile(provider, businessName="Sunline Services")["pendingBusinessName"] is None
