from typing import Annotated

from fastapi import APIRouter, Query

from chamak.context import AsUser
from chamak.core.pagination import Page
from chamak.notifications import inbox
from chamak.notifications.schemas import (
    InboxQuery,
    NotificationId,
    NotificationQuery,
    NotificationResponse,
    PushTokenRequest,
    ReadAllRequest,
    UnreadCount,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    context: AsUser, query: Annotated[NotificationQuery, Query()]
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(context, query)


@router.get("/notifications/unread-count")
async def count_unread_notifications(
    context: AsUser, query: Annotated[InboxQuery, Query()]
) -> UnreadCount:
    return UnreadCount(count=await inbox.count_unread_notifications(context, query))


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(context: AsUser, body: ReadAllRequest) -> None:
    await inbox.mark_all_notifications_read(context, body.last_id)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(context: AsUser, notification_id: NotificationId) -> None:
    await inbox.mark_notification_read(context, notification_id)


@router.post("/push-tokens", status_code=204)
async def save_push_token(context: AsUser, body: PushTokenRequest) -> None:
    await inbox.save_push_token(context, body.token)
