"""The app's WebSocket. docs/rules/notifications.md describes its protocol."""

import asyncio
from contextlib import suppress
from time import time

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from chamak.accounts.models import Role
from chamak.accounts.tokens import decode_session_claims
from chamak.context import authenticate_user, open_context
from chamak.core.errors import UnauthorizedError
from chamak.live.hub import Hub, Subscription
from chamak.runtime import Runtime

HANDSHAKE_TIMEOUT_SECONDS = 15
HEARTBEAT_INTERVAL_SECONDS = 25
# An admin receives every booking change, so a burst is merged into one message.
MIN_MESSAGE_INTERVAL_SECONDS = 0.4
CLOSE_UNAUTHORIZED = 4401

router = APIRouter()


class Handshake(BaseModel):
    token: str


async def receive_token(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return Handshake.model_validate_json(message.get("text") or "").token
    except ValidationError:
        raise UnauthorizedError("session_invalid") from None


async def send_topics(websocket: WebSocket, subscription: Subscription, expires_at: float) -> None:
    """Return when the subscription closes or the Unix time `expires_at` passes."""
    await websocket.send_json({"topics": []})
    while True:
        timeout_seconds = min(HEARTBEAT_INTERVAL_SECONDS, expires_at - time())
        topics = await subscription.take_topics(timeout_seconds)
        if subscription.is_closed or time() >= expires_at:
            return
        await websocket.send_json({"topics": topics})
        await asyncio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)


async def serve_socket(websocket: WebSocket, runtime: Runtime, hub: Hub) -> None:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        token = await receive_token(websocket)
        await hub.listening.wait()
    async with open_context(runtime) as context:
        user = await authenticate_user(context, token)
    expires_at = decode_session_claims(token, runtime.settings.session_secret)["exp"]
    with hub.subscribe_user(user.user_id, is_admin=user.role is Role.ADMIN) as subscription:
        # The app sends nothing after its token, so the next event is its disconnection.
        receiver = asyncio.create_task(websocket.receive())
        receiver.add_done_callback(lambda _: subscription.close())
        try:
            await send_topics(websocket, subscription, expires_at)
        finally:
            has_disconnected = receiver.done()
            receiver.cancel()
    if not has_disconnected:
        await websocket.close(CLOSE_UNAUTHORIZED)


@router.websocket("/live")
async def open_live_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(websocket, websocket.app.state.runtime, websocket.app.state.hub)
        except UnauthorizedError:
            await websocket.close(CLOSE_UNAUTHORIZED)
        except (TimeoutError, SQLAlchemyError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
