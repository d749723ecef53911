"""Sends email through the operator's SMTP server."""

from collections.abc import Sequence
from dataclasses import dataclass
from email.charset import Charset
from io import BytesIO
from itertools import repeat
from typing import Protocol

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail
from starlette.datastructures import Headers, UploadFile

from chamak.core.settings import Settings
from chamak.documents.responses import PDF_MEDIA_TYPE, PdfFile

SMTP_TIMEOUT_SECONDS = 20
MAX_ENCODED_WORD_LENGTH = 66


@dataclass(frozen=True)
class Email:
    address: str
    subject: str
    body: str
    attachments: Sequence[PdfFile] = ()


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None: ...


def build_upload_file(attachment: PdfFile) -> UploadFile:
    headers = Headers({"content-type": PDF_MEDIA_TYPE})
    return UploadFile(BytesIO(attachment.content), filename=attachment.name, headers=headers)


def encode_subject(subject: str) -> str:
    """Encode `subject` by RFC 2047, so that an encoded word typed by a user stays literal."""
    words = Charset("utf-8").header_encode_lines(subject, repeat(MAX_ENCODED_WORD_LENGTH))
    return " ".join(filter(None, words))


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.smtp_sender or "",
                MAIL_FROM_NAME="Chamak",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_email(self, email: Email) -> None:
        # The body is plain text, so markup that a user typed is never interpreted.
        message = MessageSchema(
            recipients=[NameEmail("", email.address)],
            subject=encode_subject(email.subject),
            body=email.body,
            subtype=MessageType.plain,
            attachments=[build_upload_file(attachment) for attachment in email.attachments],
            headers={"Auto-Submitted": "auto-generated"},
        )
        await self.client.send_message(message)
