from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from esquina.core.pagination import Page, PageQuery
from esquina.core.schemas import NORMALIZE_TEXT, Money, Schema
from esquina.ride_requests.models import RequestStatus
from esquina.rides.models import RideState
from esquina.rides.public_users import PublicUser
from esquina.trips.models import Role

MAX_MESSAGE_LENGTH = 1000

MessageSequence = Annotated[int, Field(ge=0, le=2**31 - 1)]


class MessageCreate(Schema):
    id: UUID
    request_id: UUID
    body: Annotated[
        str, StringConstraints(min_length=1, max_length=MAX_MESSAGE_LENGTH), NORMALIZE_TEXT
    ]
    """The length counts Unicode code points, after trimming and NFC normalization."""


class Message(Schema):
    id: UUID
    request_id: UUID
    sequence: int
    """The message's position in its chat, the same for both people. `sentAt` has this order too."""
    sender_id: UUID
    body: str
    sent_at: datetime


class MessagePage(Page[Message]):
    pass


class MessageQuery(PageQuery):
    request_id: UUID


class MessageEvent(Schema):
    """Goes to both people, so it also confirms a `message.send`. It can arrive more than once."""

    type: Literal["message"] = "message"
    message: Message


class ChatEventKind(StrEnum):
    REQUEST_NOTE = auto()
    REQUEST_COUNTERED = auto()
    REQUEST_ACCEPTED = auto()
    REQUEST_DECLINED = auto()
    REQUEST_CANCELLED = auto()
    REQUEST_EXPIRED = auto()
    RIDE_STARTED = auto()
    RIDE_ENDED = auto()
    RIDE_CONFIRMED = auto()
    RIDE_CANCELLED = auto()
    RIDE_SETTLED = auto()


class ChatActor(StrEnum):
    ME = auto()
    NEIGHBOR = auto()


class ChatEvent(Schema):
    """Something that happened to the request or its rides, shown among the messages by time."""

    id: str
    kind: ChatEventKind
    occurred_at: datetime
    actor: ChatActor | None = None
    """Null where nobody acted, or the server does not record who did."""
    ride_dates: list[date] = Field(default_factory=list)
    note: str | None = None
    """Only for `request_note`."""
    amount: Money | None = None
    """Only for `ride_settled`."""


class ChatMeeting(Schema):
    """The live ride, else the next, else the last; without rides, what the request proposes."""

    meet_label: str
    meet_at: datetime
    ride_id: UUID | None = None
    ride_state: RideState | None = None


class Chat(Schema):
    request_id: UUID
    """Differs from the ID in the path when that request was replaced."""
    request_status: RequestStatus
    my_role: Role
    neighbor: PublicUser | None
    """Null for a former member."""
    is_read_only: bool
    meeting: ChatMeeting
    events: list[ChatEvent]
    """Oldest first."""


class ChatReadMarker(Schema):
    sequence: MessageSequence
    """The newest message that the user has seen."""


class BadgeTab(StrEnum):
    REQUESTS = auto()
    RIDES = auto()


class UnreadChat(Schema):
    request_id: UUID
    unread_count: int
    tab: BadgeTab


class Badges(Schema):
    pending_request_count: int
    """Incoming requests that await the user's answer."""
    unread_chats: list[UnreadChat]
