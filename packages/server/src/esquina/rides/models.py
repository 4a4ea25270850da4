from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import FetchedValue, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from esquina.core.database import Model
from esquina.core.geometry import Point
from esquina.trips.cost import CostBasis
from esquina.trips.models import Role


class RideState(StrEnum):
    SCHEDULED = auto()
    LIVE = auto()
    ENDED = auto()
    CANCELLED = auto()


ACTIVE_STATES = (RideState.SCHEDULED, RideState.LIVE)
FINAL_STATES = (RideState.ENDED, RideState.CANCELLED)
SEAT_HOLDING_STATES = (*ACTIVE_STATES, RideState.ENDED)


class TripOccurrence(Model):
    """One date of a driver's trip. A date that has no row has all of its seats available."""

    __tablename__ = "trip_occurrences"

    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id"), primary_key=True)
    ride_date: Mapped[date] = mapped_column(primary_key=True)
    seats_total: Mapped[int]
    seats_booked: Mapped[int] = mapped_column(default=0)
    has_departed: Mapped[bool] = mapped_column(default=False)
    is_cancelled: Mapped[bool] = mapped_column(default=False)
    seats_available: Mapped[int] = mapped_column(
        server_default=FetchedValue(), server_onupdate=FetchedValue()
    )


class StopColumns:
    """The meeting point and optional drop-off point, which a request passes on to its rides."""

    meet_label: Mapped[str]
    meet_lat: Mapped[float]
    meet_lng: Mapped[float]
    drop_off_label: Mapped[str | None]
    drop_off_lat: Mapped[float | None]
    drop_off_lng: Mapped[float | None]

    @property
    def meet_point(self) -> Point:
        return Point(self.meet_lat, self.meet_lng)


class Ride(StopColumns, Model):
    """One rider on one date. User and trip references become null when an account is deleted."""

    __tablename__ = "rides"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    request_id: Mapped[UUID]
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    rider_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    driver_trip_id: Mapped[UUID | None] = mapped_column(ForeignKey("trips.id"))
    rider_trip_id: Mapped[UUID | None] = mapped_column(ForeignKey("trips.id"))
    ride_date: Mapped[date]
    rider_date: Mapped[date]
    """The date of the rider's window. Around midnight it can differ from `ride_date`."""
    origin_area: Mapped[str]
    dest_area: Mapped[str]
    meet_at: Mapped[datetime]
    arrive_at: Mapped[datetime]
    """An estimate, used only to detect overlapping rides."""
    window_end_at: Mapped[datetime]
    state: Mapped[RideState]
    started_at: Mapped[datetime | None]
    driver_arrived_at: Mapped[datetime | None]
    confirmation_requested_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    cancelled_by_role: Mapped[Role | None]
    distance_miles: Mapped[Decimal]
    mpg: Mapped[Decimal]
    fuel_price_per_gal: Mapped[Decimal]
    rider_count: Mapped[int]
    cost_total: Mapped[Decimal]
    share_each: Mapped[Decimal]
    settled_at: Mapped[datetime | None]
    settled_by_role: Mapped[Role | None]

    @property
    def cost_basis(self) -> CostBasis:
        return CostBasis(self.distance_miles, self.mpg, self.fuel_price_per_gal)

    @property
    def user_ids(self) -> tuple[UUID | None, UUID | None]:
        return self.driver_id, self.rider_id

    @property
    def trip_ids(self) -> tuple[UUID | None, UUID | None]:
        return self.driver_trip_id, self.rider_trip_id

    def get_role(self, user_id: UUID) -> Role:
        return Role.DRIVER if user_id == self.driver_id else Role.RIDER

    def get_neighbor_id(self, user_id: UUID) -> UUID | None:
        return self.rider_id if user_id == self.driver_id else self.driver_id


class DriverLocation(Model):
    """The driver's latest point. The row exists only while its ride is live."""

    __tablename__ = "driver_locations"

    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    heading: Mapped[float | None]
    initial_distance_miles: Mapped[float]
    updated_at: Mapped[datetime]
