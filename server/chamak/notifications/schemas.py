from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from chamak.core.pagination import PageQuery
from chamak.core.schemas import ApiModel
from chamak.notifications.models import NotificationType

MAX_ID = 2**53

NotificationId = Annotated[int, Field(ge=0, le=MAX_ID)]


class InboxQuery(ApiModel):
    # False on a phone whose notification permission is denied.
    include_reminders: bool = True


class NotificationQuery(InboxQuery, PageQuery):
    pass


class NotificationResponse(ApiModel):
    id: int
    type: NotificationType
    subject_id: UUID | None
    title: str
    body: str
    # The id of the system notification. A reminder shares it with its on-device schedule.
    push_id: str
    is_read: bool
    created_at: datetime


class UnreadCount(ApiModel):
    count: int


class ReadAllRequest(ApiModel):
    """`lastId` is the newest entry on screen, so that a later one stays unread."""

    last_id: NotificationId


class PushTokenRequest(ApiModel):
    token: Annotated[str, Field(pattern=r"^[\x21-\x7e]{1,255}$")]
