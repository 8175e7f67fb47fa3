"""Maps every failure to the JSON body `{code, message, field?}`."""

import logging
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sightline.database import UNAVAILABILITY_ERRORS
from sightline.errors import ApiError, ErrorCode
from sightline.schemas import Schema

logger = logging.getLogger(__name__)


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    field: str | None = None


DOCUMENTED_ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The request failed and can be retried."},
}

FRAMEWORK_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def build_error_response(
    code: ErrorCode, *, field: str | None = None, message: str | None = None
) -> Response:
    body = ErrorResponse(code=code, message=message or code.message, field=field)
    headers = {"WWW-Authenticate": "Bearer"} if code is ErrorCode.UNAUTHENTICATED else None
    return JSONResponse(body.model_dump(exclude_none=True), code.status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return build_error_response(error.code, field=error.field)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(_request: Request, error: RequestValidationError) -> Response:
        # FastAPI's default response repeats the input, which can contain a plate.
        detail = error.errors()[0]
        field = next((part for part in detail["loc"][1:] if isinstance(part, str)), None)
        return build_error_response(ErrorCode.INVALID_INPUT, field=field, message=detail["msg"])

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> Response:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_INPUT)
        response = build_error_response(code)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_incomplete_body(_request: Request, _error: ClientDisconnect) -> Response:
        return build_error_response(ErrorCode.INVALID_INPUT)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        return build_error_response(ErrorCode.INTERNAL_ERROR)

    async def handle_database_outage(_request: Request, error: Exception) -> Response:
        logger.error("The database is unavailable: %s", error)
        return build_error_response(ErrorCode.DATABASE_UNAVAILABLE)

    for error_type in UNAVAILABILITY_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)


class PayloadTooLargeMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses error handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == ErrorCode.PAYLOAD_TOO_LARGE.status_code:
                is_replaced = True
                await build_error_response(ErrorCode.PAYLOAD_TOO_LARGE)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_message)
