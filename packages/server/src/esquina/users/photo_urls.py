"""Signed, expiring photo URLs. Each photo has its own key, so replacing it revokes its URLs."""

import secrets
from datetime import timedelta

import jwt

from esquina.core.clock import get_now
from esquina.users.models import User

PHOTO_URL_LIFETIME = timedelta(days=2)
_ALGORITHM = "HS256"


def build_photo_url(user: User) -> str | None:
    """Return a path under the API's address. It changes once a day, so phones can cache it."""
    if user.photo_signing_key is None:
        return None
    issued_at = get_now().replace(hour=0, minute=0, second=0, microsecond=0)
    key = jwt.Key.from_secret(user.photo_signing_key, _ALGORITHM)
    token = jwt.encode({"exp": issued_at + PHOTO_URL_LIFETIME}, key, _ALGORITHM)
    return f"/users/{user.id}/photo?token={token}"


def rotate_photo_signing_key(user: User) -> None:
    user.photo_signing_key = secrets.token_urlsafe(32)


def is_photo_token_valid(user: User, token: str) -> bool:
    if user.photo_signing_key is None:
        return False
    try:
        jwt.decode(token, jwt.Key.from_secret(user.photo_signing_key, _ALGORITHM), [_ALGORITHM])
    except jwt.InvalidTokenError:
        return False
    return True
