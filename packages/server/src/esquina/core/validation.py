"""Converts Pydantic's validation errors to localized `ApiError`s."""

from collections.abc import Sequence

from pydantic_core import ErrorDetails

from esquina.core.errors import INVALID_VALUE, ApiError, ErrorType

_REQUIRED = ErrorType(status=422, code="required", en="This is required.", es="Falta este dato.")

# Keyed by Pydantic's error type. The placeholders are the keys of that error's context.
_ERROR_TYPES = {
    "missing": _REQUIRED,
    "string_too_short": ErrorType(
        status=422,
        code="text_too_short",
        en="Use at least {min_length} characters.",
        es="Escribe al menos {min_length} caracteres.",
    ),
    "string_too_long": ErrorType(
        status=422,
        code="text_too_long",
        en="Use at most {max_length:,} characters.",
        es="Escribe como máximo {max_length:,} caracteres.",
    ),
    "too_short": ErrorType(
        status=422,
        code="too_few_items",
        en="Choose at least {min_length}.",
        es="Elige al menos {min_length}.",
    ),
    "too_long": ErrorType(
        status=422,
        code="too_many_items",
        en="Choose at most {max_length:,}.",
        es="Elige como máximo {max_length:,}.",
    ),
    "greater_than_equal": ErrorType(
        status=422,
        code="number_too_small",
        en="Enter {ge} or more.",
        es="Escribe {ge} o más.",
    ),
    "less_than_equal": ErrorType(
        status=422,
        code="number_too_large",
        en="Enter {le} or less.",
        es="Escribe {le} o menos.",
    ),
}


def convert_validation_error(details: ErrorDetails, field_path: Sequence[str | int]) -> ApiError:
    """`field_path` is the error's location within the body or the query string."""
    context = details.get("ctx", {})
    is_blank = details["type"] == "string_too_short" and context["min_length"] == 1
    error_type = _REQUIRED if is_blank else _ERROR_TYPES.get(details["type"], INVALID_VALUE)
    field = ".".join(part for part in field_path if isinstance(part, str))
    return ApiError(error_type, field or None, **context)
