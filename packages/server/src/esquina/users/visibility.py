"""Who can see whom. A block hides both users from each other; a suspension hides one from all."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, select, union_all
from sqlalchemy.orm import Session

from esquina.users.models import Block, User

UserIdExpression = UUID | SQLColumnExpression[UUID]


def build_not_blocked_filter(
    user_id: SQLColumnExpression[UUID], viewer_id: UserIdExpression
) -> ColumnElement[bool]:
    return user_id.not_in(
        union_all(
            select(Block.blocked_id).where(Block.blocker_id == viewer_id),
            select(Block.blocker_id).where(Block.blocked_id == viewer_id),
        )
    )


def build_visible_user_filter(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    return and_(User.suspended_at.is_(None), build_not_blocked_filter(User.id, viewer_id))


def is_user_visible(session: Session, user_id: UUID | None, viewer_id: UUID) -> bool:
    statement = select(exists().where(User.id == user_id, build_visible_user_filter(viewer_id)))
    return session.scalars(statement).one()
