"""Deletes an account. Its neighbors keep their rides and amounts, with a null user."""

from sqlalchemy import delete
from sqlalchemy.orm import Session

from esquina.auth.sessions import revoke_sessions
from esquina.core.settings import Settings
from esquina.users.models import User
from esquina.users.photos import delete_photo


def delete_account(session: Session, settings: Settings, user: User) -> None:
    revoke_sessions(session, user)
    delete_photo(session, settings, user)
    # Foreign keys delete the user's trips, messages, notifications and blocks.
    session.execute(delete(User).where(User.id == user.id))
