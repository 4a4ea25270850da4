from typing import Literal
from uuid import UUID

from esquina.core.schemas import Schema


class SessionRevokedEvent(Schema):
    """Tells every API process to close a session's sockets. It is never forwarded to an app."""

    type: Literal["session.revoked"] = "session.revoked"
    auth_session_id: UUID | None = None
    """None revokes all of the user's sessions."""
