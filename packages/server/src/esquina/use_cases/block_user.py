"""Blocks a neighbor, silently and in both directions."""

from uuid import UUID

from sqlalchemy.orm import Session

from esquina.notifications.service import expire_notifications_between
from esquina.use_cases.cancel_commitments import cancel_shared_commitments
from esquina.users.blocks import create_block, get_neighbor
from esquina.users.locks import lock_users
from esquina.users.models import User


def block_user(session: Session, user: User, neighbor_id: UUID) -> None:
    lock_users(session, user.id, neighbor_id)
    neighbor = get_neighbor(session, user, neighbor_id)
    expire_notifications_between(session, user.id, neighbor.id)
    cancel_shared_commitments(session, user.id, neighbor.id)
    create_block(session, user, neighbor)
