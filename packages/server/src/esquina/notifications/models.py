from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from esquina.core.clock import get_now
from esquina.core.database import Model


class NotificationKind(StrEnum):
    """What happened. Each kind has its own text and belongs to one of the six types."""

    MATCH_FOUND = auto()
    REQUEST_RECEIVED = auto()
    OFFER_RECEIVED = auto()
    REQUEST_ACCEPTED = auto()
    REQUEST_DECLINED = auto()
    REQUEST_CANCELLED = auto()
    REQUEST_EXPIRED = auto()
    RIDE_CANCELLED = auto()
    RIDE_UNCONFIRMED = auto()
    MESSAGE_RECEIVED = auto()
    RIDE_STARTED = auto()
    RIDE_SETTLED = auto()
    SETTLEMENT_UNDONE = auto()


class Notification(Model):
    __tablename__ = "notifications"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    neighbor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    trip_id: Mapped[UUID | None]
    my_trip_id: Mapped[UUID | None]
    request_id: Mapped[UUID | None]
    ride_id: Mapped[UUID | None]
    ride_date: Mapped[date | None]
    amount: Mapped[Decimal | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
