"""Deletes an account. Its neighbors keep their rides and amounts, with a null user."""

from sqlalchemy import delete, or_, update
from sqlalchemy.orm import Session

from esquina.auth.sessions import revoke_sessions
from esquina.core.settings import Settings
from esquina.matching.scans import lock_scan_queue
from esquina.ride_requests.models import RideRequest
from esquina.ride_requests.queries import build_participant_filter
from esquina.use_cases.cancel_commitments import cancel_user_commitments
from esquina.users.models import User
from esquina.users.photos import delete_photo


def delete_account(session: Session, settings: Settings, user: User) -> None:
    lock_scan_queue(session)
    cancel_user_commitments(session, user.id)
    session.execute(update(RideRequest).where(RideRequest.from_user_id == user.id).values(note=""))
    _delete_requests_with_deleted_neighbors(session, user)
    revoke_sessions(session, user)
    delete_photo(session, settings, user)
    # Foreign keys delete the user's trips, messages, notifications and blocks.
    session.execute(delete(User).where(User.id == user.id))


def _delete_requests_with_deleted_neighbors(session: Session, user: User) -> None:
    """Nobody would be left to read these requests and their rides."""
    is_neighbor_deleted = or_(RideRequest.from_user_id.is_(None), RideRequest.to_user_id.is_(None))
    session.execute(
        delete(RideRequest).where(build_participant_filter(user.id), is_neighbor_deleted)
    )
