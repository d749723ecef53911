"""The files that are rendered when an email is sent."""

from collections.abc import Awaitable, Callable
from uuid import UUID

from chamak.context import Context
from chamak.emails.mailer import Attachment
from chamak.emails.models import EmailType

# Receives the email's `subject_id`, and returns None to send the email without a file.
AttachmentRenderer = Callable[[Context, UUID], Awaitable[Attachment | None]]

ATTACHMENT_RENDERERS: dict[EmailType, AttachmentRenderer] = {}
