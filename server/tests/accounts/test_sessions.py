from datetime import UTC, datetime

import jwt
import pytest

from chamak.accounts.admins import grant_admin_role, revoke_admin_role
from chamak.accounts.tokens import load_signing_key

FUTURE = datetime(2100, 1, 1, tzinfo=UTC)
PAST = datetime(2020, 1, 1, tzinfo=UTC)


@pytest.fixture
def sign_claims(settings):
    return lambda **claims: jwt.encode(claims, load_signing_key(settings.session_secret), "HS256")


def test_expired_token_returns_401(customer, sign_claims):
    customer.token = sign_claims(sub=customer.id, exp=PAST)

    assert customer.send_request("GET", "/me").status_code == 401


def test_token_signed_with_another_secret_returns_401(customer):
    key = jwt.Key.load("another-secret-of-more-than-32-characters", "HS256")
    customer.token = jwt.encode({"sub": customer.id, "exp": FUTURE}, key, "HS256")

    assert customer.send_request("GET", "/me").status_code == 401


def test_token_without_signature_returns_401(customer):
    header = jwt.utils.base64url_encode(b'{"alg":"none"}').decode()
    customer.token = f"{header}.{customer.token.split('.')[1]}."

    assert customer.send_request("GET", "/me").status_code == 401


def test_admin_claim_in_token_grants_nothing(customer, sign_claims):
    customer.token = sign_claims(sub=customer.id, role="admin", exp=FUTURE)

    assert customer.send_request("GET", "/admin/services").status_code == 403


def test_revoked_admin_loses_access_with_existing_token(admin, db):
    grant_admin_role(db, "second@example.com")
    revoke_admin_role(db, admin.email)
    db.commit()

    assert admin.send_request("GET", "/admin/services").status_code == 403


def test_refresh_issues_token_with_current_role(customer, settings):
    customer.fetch_json("PATCH", "/me", {"role": "provider"})

    token = customer.fetch_json("POST", "/auth/refresh")["token"]

    key = load_signing_key(settings.session_secret)
    assert jwt.decode(token, key, ["HS256"])["role"] == "provider"


def test_second_sign_in_returns_same_account(client, customer):
    session = client.post("/auth/google", json={"idToken": f"dev:{customer.email}"}).json()

    assert session["user"]["id"] == customer.id
