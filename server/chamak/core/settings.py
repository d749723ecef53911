"""Operator settings, read from environment variables."""

from typing import Annotated, Literal

from pydantic import EmailStr, Field, HttpUrl, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
GOOGLE_CLIENT_ID_SUFFIX = ".apps.googleusercontent.com"


class DatabaseSettings(BaseSettings):
    """The subset that the `migrate` and admin commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    session_secret: SecretStr
    google_client_ids: Annotated[list[str], NoDecode]
    storage_url: str
    run_jobs: bool = True
    # Per client IP address. A mobile network puts many phones behind one address.
    max_sign_ins_per_minute: int = Field(default=120, ge=1)
    # Per user, for every method except GET.
    max_writes_per_minute: int = Field(default=600, ge=1)
    max_uploads_per_user: int = Field(default=2000, ge=1)
    # The base URL of an OpenAI-compatible API, such as http://models.internal:8080/v1.
    assistant_url: HttpUrl | None = None
    assistant_model: str = "default"
    assistant_api_key: SecretStr = SecretStr("")
    smtp_host: str = ""
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr | None = Field(default=None, validate_default=True)

    @field_validator("smtp_sender")
    @classmethod
    def check_smtp_sender(cls, sender: str | None, info: ValidationInfo) -> str | None:
        if sender is None and info.data.get("smtp_host"):
            raise ValueError("is required when SMTP_HOST is set")
        return sender

    @field_validator("session_secret")
    @classmethod
    def check_session_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate it with `openssl rand -hex 32`"
            )
        return secret

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def parse_google_client_ids(cls, value: str | list[str]) -> list[str]:
        client_ids = value.replace(",", " ").split() if isinstance(value, str) else value
        if not client_ids or not all(item.endswith(GOOGLE_CLIENT_ID_SUFFIX) for item in client_ids):
            raise ValueError(f"must list OAuth client ids that end in {GOOGLE_CLIENT_ID_SUFFIX}")
        return client_ids
