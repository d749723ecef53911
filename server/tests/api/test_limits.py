from time import monotonic

import pytest

from dev.fakes import DEV_TOKEN_PREFIX
from dev.scenarios import upload_photo
from tests.api.openapi_inputs import iterate_inputs

HINDI = {"Accept-Language": "hi"}
# Any of these restricts the length of a string.
STRING_BOUNDS = {"maxLength", "enum", "const", "format", "pattern", "contentMediaType"}


def rename_user(user, **options):
    return user.send_request("PATCH", "/me", {"name": "Riya"}, **options)


def test_every_text_input_has_a_maximum_length():
    unbounded_names = {
        name
        for _, name, schema in iterate_inputs()
        if schema.get("type") == "string" and not STRING_BOUNDS & schema.keys()
    }

    # parse_capacity bounds this number, which may be sent as text.
    assert unbounded_names == {"capacityKw"}


def test_every_list_input_has_a_maximum_length():
    unbounded_inputs = [
        (route, name)
        for route, name, schema in iterate_inputs()
        if schema.get("type") == "array" and "maxItems" not in schema
    ]

    assert unbounded_inputs == []


@pytest.mark.parametrize(
    "content",
    [pytest.param(b" " * 300_000, id="declared"), pytest.param([b" " * 300_000], id="chunked")],
)
def test_oversized_body_gets_413_in_request_language(customer, content):
    response = customer.send_request("PATCH", "/me", content=content, headers=HINDI)

    assert response.status_code == 413
    assert response.json() == {"code": "request_too_large", "message": "यह भेजने के लिए बहुत बड़ा है।"}


def test_sign_in_over_the_rate_gets_429(client, settings):
    settings.max_sign_ins_per_minute = 2
    id_tokens = ["invalid", *[f"{DEV_TOKEN_PREFIX}riya@example.com"] * 2]

    responses = [client.post("/auth/google", json={"idToken": token}) for token in id_tokens]

    assert [response.status_code for response in responses] == [401, 200, 429]


class TestWriteRate:
    @pytest.fixture(autouse=True)
    def exhaust_write_rate(self, customer, other_customer, settings):
        settings.max_writes_per_minute = 1
        rename_user(customer).raise_for_status()

    def test_next_write_gets_429_in_request_language(self, customer):
        response = rename_user(customer, headers=HINDI)

        assert response.status_code == 429
        assert response.json() == {
            "code": "rate_limit_reached",
            "message": "बहुत जल्दी-जल्दी कोशिश हुई है। एक मिनट रुककर फिर कोशिश करें।",
        }

    def test_write_succeeds_a_minute_later(self, customer, monkeypatch):
        later = monotonic() + 60
        monkeypatch.setattr("chamak.core.rate_limits.monotonic", lambda: later)

        assert rename_user(customer).status_code == 200

    def test_read_succeeds(self, customer):
        assert customer.send_request("GET", "/me").status_code == 200

    def test_write_of_another_user_succeeds(self, other_customer):
        assert rename_user(other_customer).status_code == 200


class TestUploadQuota:
    def test_upload_over_the_quota_gets_413(self, customer, settings):
        settings.max_uploads_per_user = 1
        upload_photo(customer, "ticket_photo")

        with pytest.raises(RuntimeError, match=r"413.*upload_quota_reached"):
            upload_photo(customer, "ticket_photo")

    def test_photo_of_a_ticket_counts(self, customer, settings):
        settings.max_uploads_per_user = 1
        photo_id = upload_photo(customer, "ticket_photo")
        ticket = {"subject": "Streaks", "message": "Row 2", "photoIds": [photo_id]}
        customer.fetch_json("POST", "/tickets", ticket)

        with pytest.raises(RuntimeError, match=r"413.*upload_quota_reached"):
            upload_photo(customer, "ticket_photo")

    def test_photos_of_a_submitted_report_do_not_count(self, provider, completed_booking, settings):
        settings.max_uploads_per_user = 1

        assert upload_photo(provider, "report_photo")
