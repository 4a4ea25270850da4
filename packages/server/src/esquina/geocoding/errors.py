from esquina.core.errors import ErrorType

OUTSIDE_SERVICE_AREA = ErrorType(
    status=422,
    code="outside_service_area",
    en="Not available here yet",
    es="Todavía no llegamos aquí",
)
