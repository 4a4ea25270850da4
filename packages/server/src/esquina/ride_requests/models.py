from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Date, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from esquina.core.clock import get_now
from esquina.core.database import Model
from esquina.rides.models import StopColumns
from esquina.trips.models import Role
from esquina.trips.schedule import convert_to_instant, get_first_open_date


class RequestStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    CANCELLED = auto()
    EXPIRED = auto()


class RideRequest(StopColumns, Model):
    """A rider's request or a driver's offer. References become null when an account is deleted."""

    __tablename__ = "ride_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    from_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    to_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    from_trip_id: Mapped[UUID | None] = mapped_column(ForeignKey("trips.id"))
    to_trip_id: Mapped[UUID | None] = mapped_column(ForeignKey("trips.id"))
    from_role: Mapped[Role]
    origin_area: Mapped[str]
    dest_area: Mapped[str]
    meet_minute: Mapped[int]
    """Minutes from midnight of a ride date; exceeds a day when the meeting is after midnight."""
    note: Mapped[str]
    ride_dates: Mapped[list[date]] = mapped_column(ARRAY(Date))
    driver_start_minute: Mapped[int]
    status: Mapped[RequestStatus]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    """When the request left the pending status."""
    replaced_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("ride_requests.id"))
    """The request that cancelled this one and took over its chat."""

    @property
    def user_ids(self) -> tuple[UUID | None, UUID | None]:
        return self.from_user_id, self.to_user_id

    @property
    def trip_ids(self) -> tuple[UUID | None, UUID | None]:
        return self.from_trip_id, self.to_trip_id

    def get_neighbor_id(self, user_id: UUID | None) -> UUID | None:
        return self.to_user_id if user_id == self.from_user_id else self.from_user_id

    def get_status(self, now: datetime) -> RequestStatus:
        """Return the status at `now`, whether or not the expiry task has run."""
        is_expired = self.status is RequestStatus.PENDING and self.expires_at <= now
        return RequestStatus.EXPIRED if is_expired else self.status

    def list_unexpired_dates(self, now: datetime) -> list[date]:
        first_date = get_first_open_date(self.driver_start_minute, now)
        return [ride_date for ride_date in self.ride_dates if ride_date >= first_date]

    def set_dates(self, ride_dates: list[date], driver_start_minute: int) -> None:
        """Each date expires at the start of the driver's window, and the request with the last."""
        self.ride_dates, self.driver_start_minute = ride_dates, driver_start_minute
        self.expires_at = convert_to_instant(max(ride_dates), driver_start_minute)
