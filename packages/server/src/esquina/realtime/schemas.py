"""The socket's frames. Each is one JSON object, discriminated by `type`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from esquina.core.errors import ErrorBody
from esquina.core.schemas import Schema
from esquina.matching.schemas import MatchEvent
from esquina.messages.schemas import MessageCreate, MessageEvent
from esquina.notifications.schemas import NotificationEvent
from esquina.ride_requests.schemas import RequestEvent, ResponseEvent
from esquina.rides.schemas import DriverLocationEvent, DriverLocationUpdate, RideStateEvent


class AuthenticateFrame(Schema):
    """The client's first frame, which keeps the session token out of the URL."""

    type: Literal["authenticate"]
    token: str


class MessageSendFrame(MessageCreate):
    """Answered with a `message` event, or with an `error` frame that has this `id`."""

    type: Literal["message.send"]


class LocationUpdateFrame(DriverLocationUpdate):
    """The driver's position, for all of their live rides."""

    type: Literal["location.update"]


class ReadyFrame(Schema):
    """The server's first frame. The socket carries every event that is published after it."""

    type: Literal["ready"] = "ready"
    heartbeat_interval_seconds: float


class HeartbeatFrame(Schema):
    """Sent when the server has sent nothing else for one heartbeat interval. It needs no reply."""

    type: Literal["heartbeat"] = "heartbeat"


class ErrorFrame(Schema):
    """The refusal of a client frame. The socket stays open."""

    type: Literal["error"] = "error"
    error: ErrorBody
    message_id: UUID | None = None
    """The `id` of the refused `message.send`."""


class ClientFrame(
    RootModel[
        Annotated[
            AuthenticateFrame | MessageSendFrame | LocationUpdateFrame, Field(discriminator="type")
        ]
    ]
):
    pass


class ServerFrame(
    RootModel[
        Annotated[
            ReadyFrame
            | HeartbeatFrame
            | ErrorFrame
            | MatchEvent
            | MessageEvent
            | RequestEvent
            | ResponseEvent
            | RideStateEvent
            | DriverLocationEvent
            | NotificationEvent,
            Field(discriminator="type"),
        ]
    ]
):
    pass


class SocketProtocol(Schema):
    """Never sent: it puts the frames of both directions into the OpenAPI document."""

    client_frame: ClientFrame
    server_frame: ServerFrame
