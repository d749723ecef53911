"""Converts every exception to the API's error body, in the request's language."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from chamak.core.errors import DomainError
from chamak.core.messages import MESSAGES, Language, parse_accept_language, translate_message
from chamak.core.schemas import ApiModel

logger = logging.getLogger(__name__)

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "request_too_large"}


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused"},
    "5XX": {"model": ErrorResponse, "description": "The server could not answer"},
}


def get_request_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language", ""))


def translate_validation_error(error: Mapping[str, Any], language: Language) -> str:
    """Translate one Pydantic error, whose `type` doubles as the message code."""
    code = error["type"] if error["type"] in MESSAGES else "value_invalid"
    return translate_message(code, language, **error.get("ctx", {}))


def build_error_response(
    status_code: int, code: str, message: str, fields: dict[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, fields=fields)
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def build_generic_response(request: Request, status_code: int, code: str) -> JSONResponse:
    message = translate_message(code, get_request_language(request))
    return build_error_response(status_code, code, message)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        message = translate_message(error.code, get_request_language(request), **error.params)
        fields = {error.field: message} if error.field else None
        return build_error_response(error.status_code, error.code, message, fields)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        language = get_request_language(request)
        fields = {
            ".".join(map(str, detail["loc"][1:])): translate_validation_error(detail, language)
            for detail in error.errors()
        }
        return build_error_response(422, "validation_failed", next(iter(fields.values())), fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports a failure to write an upload's temporary file as a malformed body.
        if isinstance(error.__cause__, OSError):
            logger.error("Temporary directory unavailable: %r", error.__cause__)
            return build_generic_response(request, 503, "storage_unavailable")
        code = HTTP_ERROR_CODES.get(error.status_code, "request_malformed")
        response = build_generic_response(request, error.status_code, code)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", error)
        return build_generic_response(request, 503, "database_unavailable")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_generic_response(request, 500, "internal_error")
