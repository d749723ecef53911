import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from dev.scenarios import SITE_FIELDS


def send_raw_json(user, method, path, content):
    headers = {"Content-Type": "application/json"}
    return user.send_request(method, path, content=content, headers=headers)


def test_nan_returns_422(customer):
    content = json.dumps(SITE_FIELDS | {"capacityKw": float("nan")})

    assert send_raw_json(customer, "POST", "/sites", content).status_code == 422


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(r'{"name": "\ud800"}', id="lone surrogate"),
        pytest.param(r'{"name": "Riya\u0000"}', id="null character"),
        pytest.param('{"name": ', id="truncated JSON"),
    ],
)
def test_unstorable_body_returns_422(customer, content):
    assert send_raw_json(customer, "PATCH", "/me", content).status_code == 422


def test_null_character_in_cursor_returns_422(customer):
    cursor = urlsafe_b64encode(json.dumps(["\x00", str(uuid4())]).encode()).decode()

    assert customer.send_request("GET", "/sites", params={"cursor": cursor}).status_code == 422


def test_unknown_route_returns_error_body(client):
    assert client.get("/absent").json() == {
        "code": "not_found",
        "message": "We could not find that.",
    }


def test_field_error_uses_request_language(customer):
    headers = {"Accept-Language": "hi"}

    response = customer.send_request("PATCH", "/me", {"phone": "123"}, headers=headers)

    assert response.json()["fields"] == {"phone": "10 अंकों का भारतीय मोबाइल नंबर डालें।"}
