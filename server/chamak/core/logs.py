"""Logging for `chamak serve`. A line carries its request id, and nothing that a user sent."""

import logging
from contextvars import ContextVar
from secrets import token_hex
from time import perf_counter
from traceback import format_tb
from types import TracebackType
from typing import Any

import psycopg
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = b"x-request-id"
REQUEST_ID_BYTES = 8

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)

logger = logging.getLogger("chamak.requests")
current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


def describe_error(error: BaseException) -> str:
    """Return the class and codes of `error`, but not its message, which can quote user input."""
    details: list[object] = [f"{type(error).__module__}.{type(error).__qualname__}"]
    if isinstance(error, psycopg.Error):
        details += [error.sqlstate, error.diag.constraint_name]
    elif isinstance(error, OSError):
        details.append(error.errno)
    elif isinstance(reply_code := getattr(error, "code", None), int):
        details.append(reply_code)
    return " ".join(str(detail) for detail in details if detail)


class RedactingFormatter(logging.Formatter):
    """Adds the request id, and writes tracebacks without exception messages."""

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        # Another handler's formatter may have cached the unredacted traceback here.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        errors: list[BaseException] = []
        error = exception_info[1]
        while error is not None and error not in errors:
            errors.append(error)
            error = error.__cause__ or error.__context__
        return "\n".join(
            "".join(format_tb(item.__traceback__)) + describe_error(item)
            for item in reversed(errors)
        )


class SocketHandshakeFilter(logging.Filter):
    """Drops uvicorn's handshake lines, which hold the client's IP address and query string."""

    def filter(self, record: logging.LogRecord) -> bool:
        return '"WebSocket ' not in str(record.msg)


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"socket_handshakes": {"()": SocketHandshakeFilter}},
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s %(request_id)s %(name)s %(message)s",
        }
    },
    "handlers": {
        "stderr": {
            "class": "logging.StreamHandler",
            "formatter": "redacting",
            "filters": ["socket_handshakes"],
        }
    },
    # Other libraries stay at WARNING, because their INFO lines quote URLs.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {"chamak": {"level": "INFO"}, "uvicorn.error": {"level": "INFO"}},
}


class RequestLogMiddleware:
    """Gives each request an id, returns it as a header, and logs one line for the request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = token_hex(REQUEST_ID_BYTES)
        # Not reset: uvicorn logs an unhandled exception in this task after the call returns.
        current_request_id.set(request_id)
        start_time = perf_counter()
        status = "-"

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                header = (REQUEST_ID_HEADER, request_id.encode())
                message["headers"] = [*message.get("headers", ()), header]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            # The route's template, because a path or a query string can hold personal data.
            template = getattr(scope.get("route"), "path", "-")
            milliseconds = (perf_counter() - start_time) * 1000
            logger.info("%s %s %s %.0fms", scope["method"], template, status, milliseconds)
