from esquina.core.errors import ErrorType

UNAUTHENTICATED = ErrorType(
    status=401,
    code="unauthenticated",
    en="Sign in to continue.",
    es="Inicia sesión para continuar.",
)
