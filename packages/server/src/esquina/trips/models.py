from datetime import date, datetime, time
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from esquina.core.clock import get_now
from esquina.core.database import Model
from esquina.core.geometry import Point
from esquina.trips.schedule import Schedule, convert_to_wall_time
from esquina.users.models import User


class Role(StrEnum):
    DRIVER = auto()
    RIDER = auto()

    @property
    def opposite(self) -> "Role":
        return Role.RIDER if self is Role.DRIVER else Role.DRIVER


class TripStatus(StrEnum):
    """`full` is never stored: it depends on the date, and is derived when a trip is read."""

    OPEN = auto()
    FULL = auto()
    PAUSED = auto()
    ARCHIVED = auto()


class Trip(Model):
    __tablename__ = "trips"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    role: Mapped[Role]
    origin_label: Mapped[str]
    origin_area: Mapped[str]
    origin_lat: Mapped[float]
    origin_lng: Mapped[float]
    dest_label: Mapped[str]
    dest_area: Mapped[str]
    dest_lat: Mapped[float]
    dest_lng: Mapped[float]
    route_key: Mapped[int]
    start_minute: Mapped[int]
    end_minute: Mapped[int]
    day_mask: Mapped[int]
    single_date: Mapped[date | None]
    seats_total: Mapped[int | None]
    distance_miles: Mapped[Decimal]
    status: Mapped[TripStatus]
    outbound_trip_id: Mapped[UUID | None] = mapped_column(ForeignKey("trips.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    deleted_at: Mapped[datetime | None]

    owner: Mapped[User] = relationship(lazy="raise_on_sql")

    @property
    def origin(self) -> Point:
        return Point(self.origin_lat, self.origin_lng)

    @property
    def destination(self) -> Point:
        return Point(self.dest_lat, self.dest_lng)

    @property
    def window_start(self) -> time:
        return convert_to_wall_time(self.start_minute)

    @property
    def window_end(self) -> time:
        return convert_to_wall_time(self.end_minute)

    @property
    def schedule(self) -> Schedule:
        return Schedule(self.start_minute, self.end_minute, self.day_mask, self.single_date)

    @schedule.setter
    def schedule(self, schedule: Schedule) -> None:
        self.start_minute, self.end_minute, self.day_mask, self.single_date = schedule


class MatchScan(Model):
    """A queue entry: the trip may have matches whose owners have not been notified yet."""

    __tablename__ = "match_scans"

    id: Mapped[int] = mapped_column(BigInteger, Identity(always=True), primary_key=True)
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"))
