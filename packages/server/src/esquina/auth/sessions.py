"""Session tokens: a JWT that names a revocable `AuthSession` row."""

from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from esquina.auth.errors import UNAUTHENTICATED
from esquina.auth.events import SessionRevokedEvent
from esquina.auth.models import AuthSession
from esquina.core.errors import ApiError
from esquina.core.outbox import publish_event
from esquina.core.settings import Settings
from esquina.users.models import User

_ALGORITHM = "HS256"
_AUDIENCE = "esquina-api"

_SESSION_USER_QUERY = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"), User.suspended_at.is_(None))
)


def create_session_token(session: Session, settings: Settings, user: User) -> str:
    auth_session = AuthSession(user_id=user.id)
    session.add(auth_session)
    session.flush()
    claims = {"aud": _AUDIENCE, "sub": user.auth_subject, "sid": str(auth_session.id)}
    return jwt.encode(claims, _load_signing_key(settings), _ALGORITHM)


def decode_session_token(settings: Settings, token: str) -> UUID:
    """Return the ID of the `AuthSession` that `token` names, without a database query."""
    try:
        claims = jwt.decode(token, _load_signing_key(settings), [_ALGORITHM], audience=_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise ApiError(UNAUTHENTICATED) from error
    return UUID(claims["sid"])


def get_session_user(session: Session, auth_session_id: UUID) -> User:
    user = session.scalar(_SESSION_USER_QUERY, {"auth_session_id": auth_session_id})
    if user is None:
        raise ApiError(UNAUTHENTICATED)
    return user


def revoke_session(session: Session, user: User, auth_session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
    publish_event(session, SessionRevokedEvent(auth_session_id=auth_session_id), user.id)


def revoke_sessions(session: Session, user: User) -> None:
    session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    publish_event(session, SessionRevokedEvent(), user.id)


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), _ALGORITHM)
