from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.messages.chat_events import list_chat_events
from esquina.messages.chats import ChatContext
from esquina.messages.schemas import Chat, ChatMeeting
from esquina.ride_requests.queries import find_replaced_request
from esquina.rides.public_users import load_public_users
from esquina.trips.schedule import convert_to_instant
from esquina.users.models import User


def present_chat(session: Session, viewer: User, chat: ChatContext) -> Chat:
    return Chat(
        request_id=chat.ride_request.id,
        request_status=chat.ride_request.get_status(get_now()),
        my_role=chat.viewer_role,
        neighbor=load_public_users(session, viewer.id, [chat.neighbor_id]).get(chat.neighbor_id),
        is_read_only=chat.is_read_only,
        meeting=_present_meeting(chat),
        events=list_chat_events(chat, find_replaced_request(session, chat.ride_request)),
    )


def _present_meeting(chat: ChatContext) -> ChatMeeting:
    if ride := chat.current_ride:
        return ChatMeeting(
            meet_label=ride.meet_label, meet_at=ride.meet_at, ride_id=ride.id, ride_state=ride.state
        )
    ride_request = chat.ride_request
    ride_dates = ride_request.list_unexpired_dates(get_now()) or ride_request.ride_dates[-1:]
    meet_at = convert_to_instant(ride_dates[0], ride_request.meet_minute)
    return ChatMeeting(meet_label=ride_request.meet_label, meet_at=meet_at)
