"""The counts on the app's tabs."""

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.orm import Session

from esquina.messages.models import Message
from esquina.messages.schemas import Badges, BadgeTab, UnreadChat
from esquina.ride_requests.models import RequestStatus, RideRequest
from esquina.ride_requests.queries import build_pending_filter
from esquina.users.models import User
from esquina.users.visibility import build_visible_user_filter

_USER_ID = bindparam("user_id", type_=Uuid())
_PENDING_REQUEST_COUNT_QUERY = select(func.count()).where(
    RideRequest.to_user_id == _USER_ID, build_pending_filter()
)
_UNREAD_CHATS_QUERY = (
    select(RideRequest.id, RideRequest.status, func.count())
    .join_from(Message, RideRequest)
    .join(User, User.id == Message.sender_id)
    .where(Message.recipient_id == _USER_ID, ~Message.is_read, build_visible_user_filter(_USER_ID))
    .group_by(RideRequest.id)
    .order_by(func.max(Message.sent_at).desc())
)


def get_badges(session: Session, user: User) -> Badges:
    request_count = session.scalars(_PENDING_REQUEST_COUNT_QUERY, {"user_id": user.id}).one()
    return Badges(
        pending_request_count=request_count, unread_chats=_list_unread_chats(session, user)
    )


def _list_unread_chats(session: Session, user: User) -> list[UnreadChat]:
    rows = session.execute(_UNREAD_CHATS_QUERY, {"user_id": user.id})
    return [
        UnreadChat(
            request_id=request_id,
            unread_count=unread_count,
            tab=BadgeTab.RIDES if status is RequestStatus.ACCEPTED else BadgeTab.REQUESTS,
        )
        for request_id, status, unread_count in rows
    ]
