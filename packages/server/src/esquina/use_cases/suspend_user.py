"""Suspends and reinstates accounts, on the operator's command."""

from sqlalchemy import update
from sqlalchemy.orm import Session

from esquina.auth.sessions import revoke_sessions
from esquina.core.clock import get_now
from esquina.notifications.models import Notification
from esquina.notifications.service import expire_notifications
from esquina.trips.models import Trip, TripStatus
from esquina.use_cases.cancel_commitments import cancel_user_commitments
from esquina.users.models import User


def suspend_user(session: Session, user: User) -> None:
    cancel_user_commitments(session, user.id)
    # The match query does not join users, so it is the pause that takes the trips out of it.
    session.execute(
        update(Trip)
        .where(Trip.owner_id == user.id, Trip.status == TripStatus.OPEN)
        .values(status=TripStatus.PAUSED)
    )
    expire_notifications(session, Notification.user_id == user.id)
    revoke_sessions(session, user)
    user.suspended_at = user.suspended_at or get_now()


def reinstate_user(user: User) -> None:
    """Let `user` sign in again. Their trips stay paused until they resume them."""
    user.suspended_at = None
