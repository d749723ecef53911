"""Verifies Google ID tokens."""

from dataclasses import dataclass
from functools import partial
from typing import Protocol

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token
from starlette.concurrency import run_in_threadpool

from chamak.core.errors import UnauthorizedError, UnavailableError

CERTIFICATE_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60


@dataclass(frozen=True)
class Identity:
    sub: str
    email: str
    name: str


class IdentityVerifier(Protocol):
    async def verify_token(self, id_token: str) -> Identity: ...


class GoogleIdentityVerifier:
    def __init__(self, client_ids: list[str], session: requests.Session | None = None) -> None:
        self._client_ids = client_ids
        # google-auth requests the certificates on every call; CacheControl honours their max-age.
        transport = Request(session or CacheControl(requests.Session()))
        self._transport = partial(transport, timeout=CERTIFICATE_TIMEOUT_SECONDS)

    async def verify_token(self, id_token: str) -> Identity:
        try:
            claims = await run_in_threadpool(
                verify_oauth2_token, id_token, self._transport, self._client_ids, CLOCK_SKEW_SECONDS
            )
        except TransportError as error:
            raise UnavailableError("google_unavailable") from error
        except (GoogleAuthError, ValueError) as error:
            raise UnauthorizedError("google_token_invalid") from error
        if claims.get("email_verified") is not True:
            raise UnauthorizedError("google_email_unverified")
        return Identity(claims["sub"], claims["email"].lower(), claims.get("name", ""))
