"""Session JWTs. They use real time, not the business clock."""

from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

import jwt
from pydantic import SecretStr

from chamak.accounts.models import User
from chamak.core.errors import UnauthorizedError

ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=30)


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_session_token(user: User, secret: SecretStr) -> str:
    claims = {"sub": str(user.id), "role": user.role, "exp": datetime.now(UTC) + SESSION_LIFETIME}
    return jwt.encode(claims, load_signing_key(secret), ALGORITHM)


def decode_session_claims(token: str, secret: SecretStr) -> dict[str, Any]:
    try:
        return jwt.decode(
            token, load_signing_key(secret), [ALGORITHM], options={"require": ["exp", "sub"]}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("session_invalid") from None


def decode_session_token(token: str, secret: SecretStr) -> UUID:
    """Return the user id of a valid `token`."""
    return UUID(decode_session_claims(token, secret)["sub"])
