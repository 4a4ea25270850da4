from datetime import datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from esquina.core.pagination import Page
from esquina.core.schemas import Schema
from esquina.notifications.models import DevicePlatform, NotificationKind, NotificationType

MAX_ACKNOWLEDGED_ID_COUNT = 500


class NotificationSubject(StrEnum):
    """What a tap opens.

    `match` takes `tripId` and `myTripId`; `request` and `chat` take `requestId`; `ride` and
    `settlement` take `rideId`.
    """

    MATCH = auto()
    REQUEST = auto()
    CHAT = auto()
    RIDE = auto()
    SETTLEMENT = auto()


class PushNotification(Schema):
    """An alert in its recipient's language. The same `id` can arrive more than once."""

    id: UUID
    type: NotificationType
    kind: NotificationKind
    title: str
    body: str
    subject: NotificationSubject
    trip_id: UUID | None
    my_trip_id: UUID | None
    request_id: UUID | None
    ride_id: UUID | None
    created_at: datetime


class PushNotificationPage(Page[PushNotification]):
    pass


class NotificationEvent(Schema):
    type: Literal["notification"] = "notification"
    notification: PushNotification


class NotificationAcknowledgement(Schema):
    ids: list[UUID] = Field(max_length=MAX_ACKNOWLEDGED_ID_COUNT)


class DeviceRegistration(Schema):
    token: UUID
    """The app's installation ID."""
    platform: DevicePlatform


class NotificationPrefs(Schema):
    match: bool
    request: bool
    response: bool
    message: bool
    setoff: bool
    settled: bool
    email: bool
    """Whether notifications that no device acknowledges are mailed."""
