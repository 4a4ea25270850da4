"""Row locks on users, which serialize the writes that depend on a user's other rows."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from esquina.users.models import User


def lock_users(session: Session, *user_ids: UUID | None) -> None:
    """Lock `user_ids` until the transaction ends.

    To avoid deadlocks, a transaction locks users first, in one call, and ride requests second.
    The lock on a driver also covers that driver's trip occurrences and rides.
    """
    session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
