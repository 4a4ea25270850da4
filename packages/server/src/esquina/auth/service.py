"""The steps of the authorization code flow, from the app's request to its session token."""

from collections.abc import Mapping

from joserfc.errors import JoseError
from sqlalchemy import select
from sqlalchemy.orm import Session

from esquina.auth.errors import ACCOUNT_SUSPENDED, INVALID_GRANT
from esquina.auth.oidc.client import CLIENT_ID
from esquina.auth.oidc.id_tokens import verify_id_token
from esquina.auth.oidc.server import BrowserSession, Issuer, IssuerRequest
from esquina.auth.schemas import SessionCreate
from esquina.auth.sessions import create_session_token
from esquina.core.errors import ApiError
from esquina.core.settings import Settings
from esquina.users.models import User


def validate_authorization_request(
    session: Session, settings: Settings, parameters: Mapping[str, str]
) -> None:
    """Raise `OAuth2Error` for a wrong client, redirect URI, scope, nonce or PKCE challenge."""
    request = IssuerRequest(settings, parameters)
    Issuer(session, settings).get_consent_grant(request, session=BrowserSession(None))


def authorize_user(
    session: Session, settings: Settings, parameters: Mapping[str, str], user: User
) -> str:
    """Issue an authorization code for `user`, and return the URL that takes it to the app."""
    issuer = Issuer(session, settings)
    request = IssuerRequest(settings, parameters)
    grant = issuer.get_consent_grant(request, session=BrowserSession(user))
    return issuer.create_authorization_response(request, user, grant).headers["Location"]


def redeem_authorization_code(session: Session, settings: Settings, result: SessionCreate) -> str:
    """Exchange the code and its PKCE verifier for an ID token, and that for a session token."""
    parameters = {
        "grant_type": "authorization_code",
        "client_id": CLIENT_ID,
        "code": result.code,
        "code_verifier": result.code_verifier,
        "redirect_uri": result.redirect_uri,
    }
    response = Issuer(session, settings).create_token_response(IssuerRequest(settings, parameters))
    if "error" in response.body:
        raise ApiError(INVALID_GRANT)
    try:
        subject = verify_id_token(settings, response.body["id_token"], result.nonce)
    except JoseError as error:
        raise ApiError(INVALID_GRANT) from error

    user = session.scalars(select(User).where(User.auth_subject == subject)).one()
    if user.suspended_at:
        raise ApiError(ACCOUNT_SUSPENDED, operator_email=settings.operator_email)
    return create_session_token(session, settings, user)
