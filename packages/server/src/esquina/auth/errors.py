from esquina.core.errors import ErrorType

UNAUTHENTICATED = ErrorType(
    status=401,
    code="unauthenticated",
    en="Sign in to continue.",
    es="Inicia sesión para continuar.",
)
INVALID_GRANT = ErrorType(
    status=400,
    code="invalid_grant",
    en="That sign-in didn’t go through. Sign in again.",
    es="No se pudo completar el inicio de sesión. Inténtalo de nuevo.",
)
ACCOUNT_SUSPENDED = ErrorType(
    status=403,
    code="account_suspended",
    en="This account is suspended. To ask about it, write to {operator_email}.",
    es="Esta cuenta está suspendida. Si tienes dudas, escribe a {operator_email}.",
)
INVALID_EMAIL = ErrorType(
    status=422,
    code="invalid_email",
    en="Enter a full email address, like name@example.com.",
    es="Escribe un correo completo, como nombre@ejemplo.com.",
)
MAIL_NOT_SENT = ErrorType(
    status=503,
    code="mail_not_sent",
    en="We couldn’t send your code. Check the address and try again in a moment.",
    es="No pudimos enviar tu código. Revisa el correo e inténtalo en un momento.",
)
MALFORMED_SIGN_IN_CODE = ErrorType(
    status=422,
    code="malformed_sign_in_code",
    en="Enter the 6 digits from the email.",
    es="Escribe los 6 dígitos que vienen en el correo.",
)
INCORRECT_SIGN_IN_CODE = ErrorType(
    status=422,
    code="incorrect_sign_in_code",
    en="That code isn’t right. Use the one in our latest email.",
    es="Ese código no es correcto. Usa el de nuestro correo más reciente.",
)
EXPIRED_SIGN_IN_CODE = ErrorType(
    status=422,
    code="expired_sign_in_code",
    en="That code has expired. Send a new one.",
    es="Ese código ya venció. Pide uno nuevo.",
)
TOO_MANY_ATTEMPTS = ErrorType(
    status=429,
    code="too_many_attempts",
    en="Too many wrong tries. Send a new code.",
    es="Fueron demasiados intentos. Pide un código nuevo.",
)
