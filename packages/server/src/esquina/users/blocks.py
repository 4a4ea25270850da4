"""Stores blocks. `visibility` applies them, and `use_cases.block_user` cancels what was agreed."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from esquina.core.errors import NOT_FOUND, ApiError
from esquina.users.models import Block, User
from esquina.users.photo_urls import rotate_photo_signing_key
from esquina.users.schemas import BlockedUser


def get_neighbor(session: Session, user: User, neighbor_id: UUID) -> User:
    """Return another user who has a profile, even one who has blocked `user`."""
    neighbor = session.get(User, neighbor_id)
    if neighbor is None or neighbor.first_name is None or neighbor.id == user.id:
        raise ApiError(NOT_FOUND)
    return neighbor


def create_block(session: Session, blocker: User, blocked: User) -> None:
    statement = insert(Block).values(blocker_id=blocker.id, blocked_id=blocked.id)
    session.execute(statement.on_conflict_do_nothing())
    if blocker.photo_signing_key:
        # Revokes the photo URL that `blocked` already holds.
        rotate_photo_signing_key(blocker)


def delete_block(session: Session, blocker: User, blocked_id: UUID) -> None:
    session.execute(
        delete(Block).where(Block.blocker_id == blocker.id, Block.blocked_id == blocked_id)
    )


def list_blocked_users(session: Session, blocker: User) -> list[BlockedUser]:
    rows = session.execute(
        select(User.id.label("user_id"), User.first_name, Block.created_at.label("blocked_at"))
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker.id)
        .order_by(Block.created_at.desc())
    )
    return [BlockedUser.model_validate(row) for row in rows]
