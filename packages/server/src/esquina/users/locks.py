"""Row locks on users, which serialize the writes that depend on a user's other rows."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from esquina.core.statements import build_any_id_filter
from esquina.users.models import User

CALLER_ID_KEY = "caller_id"
"""The key in `Session.info` of the user on whose request the transaction runs."""

_LOCK_QUERY = (
    select(User.id, User.suspended_at)
    .where(build_any_id_filter(User.id, "user_ids"))
    .order_by(User.id)
    .with_for_update(key_share=True)
)


class CallerRemovedError(Exception):
    """The caller was deleted or suspended after the transaction had authenticated them."""


def lock_users(session: Session, *user_ids: UUID | None) -> None:
    """Lock `user_ids` until the transaction ends.

    To avoid deadlocks, a transaction locks users first, in one call, and ride requests second.
    The lock on a driver also covers that driver's trip occurrences and rides.
    """
    rows = session.execute(_LOCK_QUERY, {"user_ids": list(user_ids)})
    active_ids = {user_id for user_id, suspended_at in rows if suspended_at is None}
    caller_id = session.info.get(CALLER_ID_KEY)
    if caller_id and caller_id in set(user_ids) - active_ids:
        raise CallerRemovedError
