"""Converts every failure into the `{code, message, fields?}` envelope."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from weirline.database import DATABASE_ERRORS, is_database_unavailable
from weirline.errors import (
    BAD_REQUEST,
    INTERNAL_ERROR,
    METHOD_NOT_ALLOWED,
    NOT_FOUND,
    UNAVAILABLE,
    VALIDATION_FAILED,
    ApiError,
    InvalidValueError,
)
from weirline.localization import Language, LocalizedText, parse_accept_language
from weirline.schemas import ApiModel

logger = logging.getLogger(__name__)

REQUIRED = LocalizedText(en="This is required.", zh="此项必填。")
NOT_A_NUMBER = LocalizedText(en="Enter a number.", zh="请输入数字。")
NOT_AN_INTEGER = LocalizedText(en="Enter a whole number.", zh="请输入整数。")
INVALID_VALUE = LocalizedText(en="This value is not valid.", zh="该值无效。")
TEXT_BY_PYDANTIC_ERROR_TYPE = {
    "missing": REQUIRED,
    "string_too_short": REQUIRED,
    "string_too_long": LocalizedText(
        en="Use at most {max_length} characters.", zh="最多 {max_length} 个字符。"
    ),
    "too_long": LocalizedText(en="Send at most {max_length} items.", zh="最多 {max_length} 项。"),
    "greater_than_equal": LocalizedText(en="Enter {ge:g} or more.", zh="不能小于 {ge:g}。"),
    "less_than_equal": LocalizedText(en="Enter {le:g} or less.", zh="不能大于 {le:g}。"),
    "float_parsing": NOT_A_NUMBER,
    "float_type": NOT_A_NUMBER,
    "finite_number": NOT_A_NUMBER,
    "int_parsing": NOT_AN_INTEGER,
    "int_from_float": NOT_AN_INTEGER,
    "extra_forbidden": LocalizedText(en="This field is not known.", zh="未知字段。"),
    "json_invalid": LocalizedText(en="The body is not valid JSON.", zh="请求内容不是有效的 JSON。"),
}


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def describe_validation_error(error: Mapping[str, Any], language: Language) -> str:
    """Return the user-facing message for one entry of a Pydantic error list."""
    context = error.get("ctx", {})
    if isinstance(context.get("error"), InvalidValueError):
        text: LocalizedText = context["error"].text
    else:
        text = TEXT_BY_PYDANTIC_ERROR_TYPE.get(error["type"], INVALID_VALUE)
    return text.render(language, **context)


def get_request_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language"))


def build_error_response(request: Request, error: ApiError) -> JSONResponse:
    message = error.render_message(get_request_language(request))
    field = error.error_type.field
    body = ErrorResponse(
        code=error.error_type.code, message=message, fields={field: message} if field else None
    )
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if isinstance(error, ApiError):
            return build_error_response(request, error)
        api_error = ApiError({404: NOT_FOUND, 405: METHOD_NOT_ALLOWED}.get(error.status_code, BAD_REQUEST))
        api_error.headers = error.headers
        return build_error_response(request, api_error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        language = get_request_language(request)
        fields = {
            format_field_path(entry): describe_validation_error(entry, language)
            for entry in error.errors()[:50]
        }
        message = next(iter(fields.values())) if len(fields) == 1 else VALIDATION_FAILED.render(language)
        body = ErrorResponse(code=VALIDATION_FAILED.code, message=message, fields=fields)
        return JSONResponse(body.model_dump(), VALIDATION_FAILED.status_code)

    @app.exception_handler(ClientDisconnect)
    async def handle_client_disconnect(request: Request, error: ClientDisconnect) -> JSONResponse:
        """An interrupted upload is routine on a mobile link, so it is not logged as a failure."""
        return build_error_response(request, ApiError(BAD_REQUEST))

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        if not is_database_unavailable(error):
            raise error
        logger.warning("Database unavailable: %s", type(error).__name__)
        return build_error_response(request, ApiError(UNAVAILABLE, retry_after_s=5))

    for error_class in DATABASE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(request, ApiError(INTERNAL_ERROR))


def format_field_path(error: Mapping[str, Any]) -> str:
    """Join the location of `error` without its prefix ("body", "query"). Lone surrogates become "?"."""
    # The location of a syntax error ends in a character offset, which names no field.
    location = error["loc"][:1] if error["type"] == "json_invalid" else error["loc"]
    path = ".".join(str(segment) for segment in location[1:]) or str(location[0])
    return path.encode(errors="replace").decode()
