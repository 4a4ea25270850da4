"""Removes the codes of sign-ins that were never finished."""

from sqlalchemy import delete

from esquina.auth.models import AuthorizationCode, SignInCode
from esquina.auth.oidc.server import AUTHORIZATION_CODE_LIFETIME
from esquina.core.clock import get_now
from esquina.core.runtime import Runtime


def delete_expired_codes(runtime: Runtime) -> None:
    now = get_now()
    issued_before = now - AUTHORIZATION_CODE_LIFETIME
    with runtime.begin_transaction() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        session.execute(
            delete(AuthorizationCode).where(AuthorizationCode.created_at <= issued_before)
        )
