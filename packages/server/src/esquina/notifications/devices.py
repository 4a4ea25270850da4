"""Registers app installations."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.notifications.models import DeviceToken
from esquina.notifications.schemas import DeviceRegistration
from esquina.users.models import User


def register_device(
    session: Session, user: User, auth_session_id: UUID, registration: DeviceRegistration
) -> None:
    """Make `registration` the session's only device, taking its token from any earlier session."""
    session.execute(delete(DeviceToken).where(DeviceToken.auth_session_id == auth_session_id))
    columns = {
        "user_id": user.id,
        "auth_session_id": auth_session_id,
        "platform": registration.platform,
        "updated_at": get_now(),
    }
    session.execute(
        insert(DeviceToken)
        .values(token=registration.token, **columns)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=columns)
    )
