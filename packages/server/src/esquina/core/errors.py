"""Refusals that reach the user. Each domain declares its own `ErrorType`s in `errors.py`."""

from dataclasses import dataclass

from esquina.core.i18n import Locale, LocalizedText
from esquina.core.schemas import Schema


class ErrorBody(Schema):
    code: str
    message: str
    field: str | None = None


@dataclass(frozen=True, kw_only=True)
class ErrorType(LocalizedText):
    status: int
    code: str


class ApiError(Exception):
    """`field` is the camelCase path of the input at fault; `values` fill the message."""

    def __init__(self, error_type: ErrorType, field: str | None = None, **values: object) -> None:
        super().__init__(error_type.code)
        self.error_type = error_type
        self.field = field
        self.values = values

    def build_body(self, locale: Locale) -> ErrorBody:
        message = self.error_type.render(locale, **self.values)
        return ErrorBody(code=self.error_type.code, message=message, field=self.field)


INVALID_VALUE = ErrorType(
    status=422,
    code="invalid_value",
    en="That doesn’t look right. Check it and try again.",
    es="Algo no cuadra. Revísalo e inténtalo de nuevo.",
)
NOT_FOUND = ErrorType(
    status=404,
    code="not_found",
    en="We couldn’t find that.",
    es="No encontramos lo que buscas.",
)
ID_CONFLICT = ErrorType(
    status=409,
    code="id_conflict",
    en="We couldn’t save that. Go back and try again.",
    es="No pudimos guardarlo. Regresa e inténtalo de nuevo.",
)
BODY_TOO_LARGE = ErrorType(
    status=413,
    code="body_too_large",
    en="That is too large to send.",
    es="Eso pesa demasiado para enviarlo.",
)
RATE_LIMITED = ErrorType(
    status=429,
    code="rate_limited",
    en="That’s too many in a row. Try again in {minutes} min.",
    es="Son demasiados intentos seguidos. Inténtalo de nuevo en {minutes} min.",
)
INTERNAL_ERROR = ErrorType(
    status=500,
    code="internal_error",
    en="Something went wrong on our side. Try again.",
    es="Algo falló de nuestro lado. Inténtalo de nuevo.",
)
SERVICE_UNAVAILABLE = ErrorType(
    status=503,
    code="service_unavailable",
    en="Esquina can’t do that right now. Try again in a moment.",
    es="Esquina no puede hacerlo ahora. Inténtalo en un momento.",
)
