"""Stand-ins for the server's adapters."""

from collections import deque
from dataclasses import dataclass, field
from datetime import UTC, datetime

from chamak.accounts.identity import Identity
from chamak.adapters import Adapters
from chamak.core.errors import UnauthorizedError
from chamak.emails.mailer import Email
from dev.assistant import SwitchableAssistant

DEV_TOKEN_PREFIX = "dev:"


class AdjustableClock:
    def __init__(self) -> None:
        self.fixed_now: datetime | None = None

    def get_now(self) -> datetime:
        return self.fixed_now or datetime.now(UTC)


class FakeIdentityVerifier:
    """Accepts the ID token `dev:<email>`."""

    async def verify_token(self, id_token: str) -> Identity:
        email = id_token.removeprefix(DEV_TOKEN_PREFIX).lower()
        if not id_token.startswith(DEV_TOKEN_PREFIX) or "@" not in email or not email.isprintable():
            raise UnauthorizedError("google_token_invalid")
        return Identity(sub=DEV_TOKEN_PREFIX + email, email=email, name="")


class FakeMailer:
    """Keeps the latest emails in memory."""

    def __init__(self) -> None:
        self.sent_emails: deque[Email] = deque(maxlen=200)

    async def send_email(self, email: Email) -> None:
        self.sent_emails.append(email)


@dataclass(frozen=True)
class FakeAdapters(Adapters):
    assistant: SwitchableAssistant = field(default_factory=SwitchableAssistant)
    clock: AdjustableClock = field(default_factory=AdjustableClock)
    identity_verifier: FakeIdentityVerifier = field(default_factory=FakeIdentityVerifier)
    mailer: FakeMailer = field(default_factory=FakeMailer)
