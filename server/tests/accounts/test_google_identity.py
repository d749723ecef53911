"""Verifies real RS256 tokens against a certificate that a stub transport serves."""

import asyncio
import json
import time
from datetime import UTC, datetime
from io import BytesIO

import pytest
import requests
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from google.auth import crypt, jwt

from chamak.accounts.identity import GoogleIdentityVerifier, Identity
from chamak.core.errors import DomainError

CLIENT_ID = "chamak.apps.googleusercontent.com"
KEY_ID = "key-1"
GOOGLE_KEY = rsa.generate_private_key(65537, 2048)
OTHER_KEY = rsa.generate_private_key(65537, 2048)


def create_certificate_body():
    name = x509.Name.from_rfc4514_string("CN=test")
    validity = (datetime(2020, 1, 1, tzinfo=UTC), datetime(2100, 1, 1, tzinfo=UTC))
    builder = x509.CertificateBuilder(name, name, GOOGLE_KEY.public_key(), 1, *validity)
    pem = builder.sign(GOOGLE_KEY, hashes.SHA256()).public_bytes(serialization.Encoding.PEM)
    return json.dumps({KEY_ID: pem.decode()}).encode()


class CertificateTransport(requests.adapters.BaseAdapter):
    def __init__(self, status_code=200, body=None, error=None):
        self.status_code = status_code
        self.body = body or create_certificate_body()
        self.error = error

    def send(self, request, **options):
        if self.error:
            raise self.error
        response = requests.Response()
        response.status_code = self.status_code
        response.raw = BytesIO(self.body)
        return response

    def close(self):
        pass


def create_id_token(key=GOOGLE_KEY, header=None, **overrides):
    """An override of None omits that claim."""
    now = int(time.time())
    claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": "1089",
        "email": "Riya@Example.com",
        "email_verified": True,
        "name": "Riya Sharma",
        "iat": now,
        "exp": now + 3600,
    } | overrides
    claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(crypt.RSASigner(key), claims, {"kid": KEY_ID} | (header or {})).decode()


def verify_token(id_token, transport=None):
    session = requests.Session()
    for scheme in ("http://", "https://"):
        session.mount(scheme, transport or CertificateTransport())
    return asyncio.run(GoogleIdentityVerifier([CLIENT_ID], session).verify_token(id_token))


def get_refusal(id_token, transport=None):
    with pytest.raises(DomainError) as caught:
        verify_token(id_token, transport)
    return caught.value.status_code, caught.value.code


def test_valid_token_returns_identity_with_lowercase_email():
    assert verify_token(create_id_token()) == Identity("1089", "riya@example.com", "Riya Sharma")


def test_token_issued_30_seconds_ahead_is_accepted():
    assert verify_token(create_id_token(iat=int(time.time()) + 30)).sub == "1089"


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"aud": "other.apps.googleusercontent.com"}, id="other audience"),
        pytest.param({"iss": "https://issuer.example"}, id="other issuer"),
        pytest.param({"iat": 1_600_000_000, "exp": 1_600_003_600}, id="expired"),
        pytest.param({"key": OTHER_KEY}, id="other signing key"),
        pytest.param({"header": {"kid": "key-2"}}, id="unknown key id"),
        pytest.param({"header": {"kid": ["key-1"]}}, id="key id is a list"),
        pytest.param({"header": {"alg": "none"}}, id="no algorithm"),
        pytest.param({"header": {"alg": "ES256"}}, id="algorithm of another key type"),
        pytest.param({"header": {"alg": {}}}, id="algorithm is an object"),
    ],
)
def test_invalid_token_returns_401(overrides):
    assert get_refusal(create_id_token(**overrides)) == (401, "google_token_invalid")


@pytest.mark.parametrize("id_token", ["text", "a.b.c", "W10.W10.W10", "टोकन.टोकन.टोकन"])
def test_malformed_token_returns_401(id_token):
    assert get_refusal(id_token) == (401, "google_token_invalid")


@pytest.mark.parametrize("email_verified", [False, None, "false"])
def test_unverified_email_returns_401(email_verified):
    id_token = create_id_token(email_verified=email_verified)

    assert get_refusal(id_token) == (401, "google_email_unverified")


@pytest.mark.parametrize(
    "failure",
    [{"error": requests.ConnectionError()}, {"error": requests.Timeout()}, {"status_code": 500}],
)
def test_failed_certificate_request_returns_503(failure):
    transport = CertificateTransport(**failure)

    assert get_refusal(create_id_token(), transport) == (503, "google_unavailable")
