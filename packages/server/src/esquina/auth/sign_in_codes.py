"""The emailed 6-digit code that proves ownership of an address.

A code belongs to one address and one authorization request, identified by its PKCE challenge, so
nobody else can replace it or use up its attempts.
"""

import hmac
import re
import secrets
from datetime import timedelta

import structlog
from email_validator import EmailNotValidError, validate_email
from limits import RateLimitItemPerDay, RateLimitItemPerHour, RateLimitItemPerMinute
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from esquina.auth import errors
from esquina.auth.hashing import compute_keyed_hash
from esquina.auth.models import SignInCode
from esquina.core.clock import get_now
from esquina.core.errors import ApiError, ErrorType
from esquina.core.i18n import Locale, LocalizedText
from esquina.core.mail import Mail, MailDeliveryError
from esquina.core.mail_rendering import render_mail
from esquina.core.runtime import Runtime
from esquina.core.settings import Settings

logger = structlog.get_logger()

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5

ADDRESS_BURST_LIMIT = RateLimitItemPerMinute(5, 15, namespace="sign-in-address")
ADDRESS_DAILY_LIMIT = RateLimitItemPerDay(20, namespace="sign-in-address")
IP_ADDRESS_LIMIT = RateLimitItemPerHour(100, namespace="sign-in-ip")

_SUBJECT = LocalizedText(en="{code} is your Esquina code", es="{code} es tu código de Esquina")
_HEADING = LocalizedText(en="Here’s your sign-in code", es="Aquí está tu código para entrar")
_INSTRUCTIONS = LocalizedText(
    en="Enter it on the sign-in page within {minutes} minutes.",
    es="Escríbelo en la página de inicio de sesión. Vence en {minutes} minutos.",
)
_FOOTER = LocalizedText(
    en="Don’t share this code with anyone. If you didn’t ask for it, you can ignore this email.",
    es="No compartas este código con nadie. Si no lo pediste, puedes ignorar este correo.",
)


def normalize_email(text: str) -> str:
    try:
        result = validate_email(text.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ApiError(errors.INVALID_EMAIL, "email") from error
    return f"{result.local_part}@{result.ascii_domain}".lower()


def send_sign_in_code(
    runtime: Runtime, *, email: str, code_challenge: str, locale: Locale, ip_address: str
) -> None:
    """Mail a new code. Never reads `users`, so known and unknown addresses get the same answer."""
    settings = runtime.settings
    address_hash = compute_keyed_hash(settings, "rate-limit", email)
    runtime.rate_limiter.enforce_limit(IP_ADDRESS_LIMIT, ip_address)
    runtime.rate_limiter.enforce_limit(ADDRESS_BURST_LIMIT, address_hash)
    runtime.rate_limiter.enforce_limit(ADDRESS_DAILY_LIMIT, address_hash)

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    # Sent first: a failure keeps the previous code valid, and SMTP holds no database connection.
    try:
        runtime.mailer.send(_render_code_mail(email, code, locale))
    except MailDeliveryError as error:
        logger.warning("sign_in_mail_failed", reason=str(error))
        raise ApiError(errors.MAIL_NOT_SENT) from error

    lookup_hash = _compute_lookup_hash(settings, email, code_challenge)
    columns = {
        "code_hash": _compute_code_hash(settings, lookup_hash, code),
        "failed_attempt_count": 0,
        "expires_at": get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    with runtime.begin_transaction() as session:
        session.execute(
            insert(SignInCode)
            .values(lookup_hash=lookup_hash, **columns)
            .on_conflict_do_update(index_elements=[SignInCode.lookup_hash], set_=columns)
        )


def consume_sign_in_code(
    session: Session, settings: Settings, *, email: str, code_challenge: str, typed_code: str
) -> ErrorType | None:
    """Delete the code if `typed_code` matches it, and otherwise return the reason.

    Raising would roll back the count of failed attempts.
    """
    code = re.sub(r"[^0-9]", "", typed_code)
    if len(code) != CODE_LENGTH:
        return errors.MALFORMED_SIGN_IN_CODE
    lookup_hash = _compute_lookup_hash(settings, email, code_challenge)
    stored = session.get(SignInCode, lookup_hash, with_for_update=True)
    if stored is None or stored.expires_at <= get_now():
        return errors.EXPIRED_SIGN_IN_CODE
    if stored.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        return errors.TOO_MANY_ATTEMPTS
    if hmac.compare_digest(stored.code_hash, _compute_code_hash(settings, lookup_hash, code)):
        session.delete(stored)
        return None
    stored.failed_attempt_count += 1
    has_attempts_left = stored.failed_attempt_count < MAX_FAILED_ATTEMPTS
    return errors.INCORRECT_SIGN_IN_CODE if has_attempts_left else errors.TOO_MANY_ATTEMPTS


def _compute_lookup_hash(settings: Settings, email: str, code_challenge: str) -> str:
    return compute_keyed_hash(settings, "sign-in-lookup", email, code_challenge)


def _compute_code_hash(settings: Settings, lookup_hash: str, code: str) -> str:
    return compute_keyed_hash(settings, "sign-in-code", lookup_hash, code)


def _render_code_mail(email: str, code: str, locale: Locale) -> Mail:
    return render_mail(
        recipient=email,
        locale=locale,
        subject=_SUBJECT.render(locale, code=code),
        heading=_HEADING.render(locale),
        paragraphs=[_INSTRUCTIONS.render(locale, minutes=CODE_LIFETIME_MINUTES)],
        code=code,
        footer=_FOOTER.render(locale),
    )
