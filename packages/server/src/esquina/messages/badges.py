"""The counts on the app's tabs."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from esquina.messages.models import Message
from esquina.messages.schemas import Badges, BadgeTab, UnreadChat
from esquina.ride_requests.models import RequestStatus, RideRequest
from esquina.ride_requests.queries import build_pending_filter
from esquina.users.models import User
from esquina.users.visibility import build_visible_user_filter


def get_badges(session: Session, user: User) -> Badges:
    return Badges(
        pending_request_count=_count_pending_requests(session, user),
        unread_chats=_list_unread_chats(session, user),
    )


def _count_pending_requests(session: Session, user: User) -> int:
    statement = select(func.count()).where(
        RideRequest.to_user_id == user.id, build_pending_filter()
    )
    return session.scalars(statement).one()


def _list_unread_chats(session: Session, user: User) -> list[UnreadChat]:
    rows = session.execute(
        select(RideRequest.id, RideRequest.status, func.count())
        .join_from(Message, RideRequest)
        .join(User, User.id == Message.sender_id)
        .where(
            Message.recipient_id == user.id, ~Message.is_read, build_visible_user_filter(user.id)
        )
        .group_by(RideRequest.id)
        .order_by(func.max(Message.sent_at).desc())
    )
    return [
        UnreadChat(
            request_id=request_id,
            unread_count=unread_count,
            tab=BadgeTab.RIDES if status is RequestStatus.ACCEPTED else BadgeTab.REQUESTS,
        )
        for request_id, status, unread_count in rows
    ]
