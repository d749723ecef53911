"""The server's links to the outside. The dev entry and the tests pass stand-ins instead."""

from dataclasses import dataclass

from chamak.accounts.identity import GoogleIdentityVerifier, IdentityVerifier
from chamak.assistant.engines import AssistantEngine, create_assistant_engine
from chamak.core.clock import Clock, SystemClock
from chamak.core.settings import Settings
from chamak.emails.mailer import Mailer, SmtpMailer


@dataclass(frozen=True)
class Adapters:
    assistant: AssistantEngine
    clock: Clock
    identity_verifier: IdentityVerifier
    # None while the operator has configured no SMTP server.
    mailer: Mailer | None


def create_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        assistant=create_assistant_engine(settings),
        clock=SystemClock(),
        identity_verifier=GoogleIdentityVerifier(settings.google_client_ids),
        mailer=SmtpMailer(settings) if settings.smtp_host else None,
    )
