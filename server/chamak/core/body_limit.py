"""Gives the refusal of an oversized request the API's error body."""

from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from chamak.core.error_handlers import build_generic_response


def is_plain_text_413(message: Message) -> bool:
    return message.get("status") == 413 and (
        dict(message["headers"]).get(b"content-type", b"").startswith(b"text/plain")
    )


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 that Starlette's limiter sends outside the error handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                response = build_generic_response(Request(scope), 413, "request_too_large")
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace if scope["type"] == "http" else send)
