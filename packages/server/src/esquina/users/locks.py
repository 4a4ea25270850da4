"""Row locks on users, which serialize the writes that depend on a user's other rows."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from esquina.users.models import User

CALLER_ID_KEY = "caller_id"
"""The key in `Session.info` of the user on whose request the transaction runs."""


class CallerRemovedError(Exception):
    """The caller was deleted or suspended after the transaction had authenticated them."""


def lock_users(session: Session, *user_ids: UUID | None) -> None:
    """Lock `user_ids` until the transaction ends.

    To avoid deadlocks, a transaction locks users first, in one call, and ride requests second.
    The lock on a driver also covers that driver's trip occurrences and rides.
    """
    rows = session.execute(
        select(User.id, User.suspended_at)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    active_ids = {user_id for user_id, suspended_at in rows if suspended_at is None}
    caller_id = session.info.get(CALLER_ID_KEY)
    if caller_id and caller_id in set(user_ids) - active_ids:
        raise CallerRemovedError
