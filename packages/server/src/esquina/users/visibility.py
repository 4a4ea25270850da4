"""Who can see whom. A block hides both users from each other; a suspension hides one from all."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    bindparam,
    exists,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from esquina.core.statements import IdExpression
from esquina.users.models import Block, User


def build_not_blocked_filter(
    user_id: SQLColumnExpression[UUID], viewer_id: IdExpression
) -> ColumnElement[bool]:
    return user_id.not_in(
        union_all(
            select(Block.blocked_id).where(Block.blocker_id == viewer_id),
            select(Block.blocker_id).where(Block.blocked_id == viewer_id),
        )
    )


def build_visible_user_filter(viewer_id: IdExpression) -> ColumnElement[bool]:
    return and_(User.suspended_at.is_(None), build_not_blocked_filter(User.id, viewer_id))


_IS_USER_VISIBLE_QUERY = select(
    exists().where(
        User.id == bindparam("user_id"), build_visible_user_filter(bindparam("viewer_id"))
    )
)


def is_user_visible(session: Session, user_id: UUID | None, viewer_id: UUID) -> bool:
    parameters = {"user_id": user_id, "viewer_id": viewer_id}
    return session.scalars(_IS_USER_VISIBLE_QUERY, parameters).one()
