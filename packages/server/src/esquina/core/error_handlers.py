"""Gives every failed HTTP request the same localized `ErrorBody`."""

from collections.abc import Mapping
from dataclasses import replace

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from starlette.exceptions import HTTPException

from esquina.core import errors
from esquina.core.database import DATABASE_UNAVAILABLE_ERRORS
from esquina.core.errors import ApiError
from esquina.core.i18n import parse_locale
from esquina.core.validation import convert_validation_error

logger = structlog.get_logger()

_ERROR_TYPES_BY_STATUS = {404: errors.NOT_FOUND, 413: errors.BODY_TOO_LARGE}


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(request, error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        details = error.errors()[0]
        return build_error_response(request, convert_validation_error(details, details["loc"][1:]))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        error_type = _ERROR_TYPES_BY_STATUS.get(error.status_code, errors.INVALID_VALUE)
        api_error = ApiError(replace(error_type, status=error.status_code))
        return build_error_response(request, api_error, error.headers)

    async def handle_outage(request: Request, error: Exception) -> JSONResponse:
        logger.warning("dependency_unavailable", error_class=type(error).__name__)
        return build_error_response(request, ApiError(errors.SERVICE_UNAVAILABLE))

    for error_class in (RedisError, *DATABASE_UNAVAILABLE_ERRORS):
        app.add_exception_handler(error_class, handle_outage)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(request, ApiError(errors.INTERNAL_ERROR))


def build_error_response(
    request: Request, error: ApiError, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = error.build_body(parse_locale(request.headers.get("accept-language")))
    return JSONResponse(body.model_dump(), error.error_type.status, headers)
