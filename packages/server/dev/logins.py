"""Test logins, which skip the emailed code."""

import secrets
from typing import Annotated, NamedTuple

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse

from esquina.auth.schemas import SessionToken
from esquina.auth.service import authorize_user
from esquina.auth.sessions import create_session_token
from esquina.auth.sign_in_codes import normalize_email
from esquina.auth.sign_in_pages import get_sign_in_locale
from esquina.core.i18n import Locale, LocalizedText
from esquina.core.runtime import CurrentRuntime
from esquina.core.schemas import Schema
from esquina.users.service import get_or_create_user

router = APIRouter(prefix="/dev", include_in_schema=False)


class Login(NamedTuple):
    name: str
    email: str
    description: LocalizedText


TEST_LOGINS = [
    Login(
        "Jordan",
        "jordan@example.org",
        LocalizedText(en="Rides, has history", es="Busca aventón"),
    ),
    Login("Marisol", "marisol@example.org", LocalizedText(en="Drives", es="Maneja")),
    Login("Lupe", "lupe@example.org", LocalizedText(en="Uses Spanish", es="Usa español")),
]


class DevSessionCreate(Schema):
    email: str


@router.post("/sessions")
def create_dev_session(login: DevSessionCreate, runtime: CurrentRuntime) -> SessionToken:
    """Return a token for the account with `email`, which is created if there is none."""
    with runtime.begin_transaction() as session:
        user = get_or_create_user(session, normalize_email(login.email), Locale.EN)
        return SessionToken(token=create_session_token(session, runtime.settings, user))


@router.post("/authorize")
def authorize_test_login(
    request: Request, runtime: CurrentRuntime, email: Annotated[str, Form()] = ""
) -> Response:
    """Finish the sign-in page's request as `email`, or as a new account if it is blank."""
    email = normalize_email(email or f"new-{secrets.token_hex(3)}@example.org")
    with runtime.begin_transaction() as session:
        user = get_or_create_user(session, email, get_sign_in_locale(request))
        redirect_url = authorize_user(session, runtime.settings, request.query_params, user)
    return RedirectResponse(redirect_url, 303)
