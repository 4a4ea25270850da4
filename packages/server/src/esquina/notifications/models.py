from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Date, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from esquina.auth.models import AuthSession
from esquina.core.database import Model

EMAIL_PREF_TYPE = "email"


class NotificationType(StrEnum):
    """The toggle in Settings, and the Android channel, that a notification belongs to."""

    MATCH = auto()
    REQUEST = auto()
    RESPONSE = auto()
    MESSAGE = auto()
    SETOFF = auto()
    SETTLED = auto()


class NotificationKind(StrEnum):
    """What happened. Each kind has its own text and belongs to one of the six types."""

    MATCH_FOUND = auto()
    REQUEST_RECEIVED = auto()
    OFFER_RECEIVED = auto()
    REQUEST_ACCEPTED = auto()
    REQUEST_PARTLY_ACCEPTED = auto()
    REQUEST_PARTLY_DECLINED = auto()
    REQUEST_DECLINED = auto()
    REQUEST_CANCELLED = auto()
    REQUEST_EXPIRED = auto()
    RIDE_CANCELLED = auto()
    RIDE_UNCONFIRMED = auto()
    MESSAGE_RECEIVED = auto()
    RIDE_STARTED = auto()
    RIDE_SETTLED = auto()
    SETTLEMENT_UNDONE = auto()


class DevicePlatform(StrEnum):
    ANDROID = auto()
    IOS = auto()


class Notification(Model):
    """`push_due_at` and `mail_due_at` are null once that channel has nothing left to do."""

    __tablename__ = "notifications"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    type: Mapped[NotificationType]
    neighbor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    trip_id: Mapped[UUID | None]
    my_trip_id: Mapped[UUID | None]
    request_id: Mapped[UUID | None]
    ride_id: Mapped[UUID | None]
    ride_date: Mapped[date | None]
    ride_count: Mapped[int]
    accepted_dates: Mapped[list[date] | None] = mapped_column(ARRAY(Date))
    unaccepted_dates: Mapped[list[date] | None] = mapped_column(ARRAY(Date))
    amount: Mapped[Decimal | None]
    message_id: Mapped[UUID | None]
    message_excerpt: Mapped[str | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    push_due_at: Mapped[datetime | None]
    push_failure_count: Mapped[int] = mapped_column(default=0)
    mail_due_at: Mapped[datetime | None]
    mail_failure_count: Mapped[int] = mapped_column(default=0)
    mailed_at: Mapped[datetime | None]


class NotificationReceipt(Model):
    """One signed-in device's acknowledgement of a notification."""

    __tablename__ = "notification_receipts"

    notification_id: Mapped[UUID] = mapped_column(ForeignKey(Notification.id), primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(primary_key=True)


class NotificationPref(Model):
    """A toggle: a `NotificationType` or `EMAIL_PREF_TYPE`. One without a row is enabled."""

    __tablename__ = "notification_prefs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)
    enabled: Mapped[bool]


class DeviceToken(Model):
    """An app installation. The row is deleted with its `AuthSession`."""

    __tablename__ = "device_tokens"

    token: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    auth_session_id: Mapped[UUID] = mapped_column(ForeignKey(AuthSession.id))
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[datetime]
