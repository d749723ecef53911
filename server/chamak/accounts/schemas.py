from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from chamak.accounts.models import Role
from chamak.core.fields import OptionalShortText, Phone, ShortText, limit_text
from chamak.core.messages import Language
from chamak.core.schemas import ApiModel


class SignInRequest(ApiModel):
    id_token: Annotated[str, limit_text(4096)]


class UserUpdate(ApiModel):
    """An absent or null field stays unchanged, except that a null `orgName` clears it."""

    role: Literal["customer", "provider"] | None = None
    name: ShortText | None = None
    phone: Phone | None = None
    org_name: OptionalShortText = None
    language: Language | None = None
    reminders_enabled: bool | None = None


class UserResponse(ApiModel):
    id: UUID
    email: str
    role: Role
    name: str
    phone: str | None
    org_name: str | None
    language: Language
    reminders_enabled: bool
    created_at: datetime


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
