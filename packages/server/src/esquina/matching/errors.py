from esquina.core.errors import ErrorType

MATCH_NOT_FOUND = ErrorType(
    status=404,
    code="match_not_found",
    en="This trip is no longer going your way.",
    es="Esta ruta ya no va por tu rumbo.",
)
