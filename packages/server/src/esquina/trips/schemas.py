import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from esquina.core.geometry import STORED_DECIMALS, Point, round_point
from esquina.core.pagination import Page
from esquina.core.schemas import Latitude, Longitude, Money, PlaceLabel, Schema, WallTime
from esquina.trips.models import Role, TripStatus

DayIndex = Annotated[int, Field(ge=0, le=6, description="0 is Sunday.")]


class RouteInput(Schema):
    origin_lat: Latitude
    origin_lng: Longitude
    dest_lat: Latitude
    dest_lng: Longitude

    @property
    def origin(self) -> Point:
        return round_point(Point(self.origin_lat, self.origin_lng), STORED_DECIMALS)

    @property
    def destination(self) -> Point:
        return round_point(Point(self.dest_lat, self.dest_lng), STORED_DECIMALS)


class TripWindow(Schema):
    window_start: WallTime
    window_end: WallTime


class TripSchedule(TripWindow):
    """Has either `days` or `date`."""

    days: list[DayIndex] | None = Field(default=None, max_length=7)
    date: dt.date | None = None


class TripUpdate(RouteInput, TripSchedule):
    role: Role
    origin_label: PlaceLabel
    dest_label: PlaceLabel
    seats_total: int | None = Field(default=None, ge=1, le=6)


class ReturnTripCreate(TripWindow):
    """A window that starts no later than the outbound window is on the following day."""

    id: UUID


class TripCreate(TripUpdate):
    id: UUID
    return_trip: ReturnTripCreate | None = None


class PublicTrip(TripSchedule):
    """A trip as anyone but its owner sees it: area names, and points at two decimals."""

    id: UUID
    role: Role
    origin_area: str
    origin_lat: float
    origin_lng: float
    dest_area: str
    dest_lat: float
    dest_lng: float
    polyline: str
    distance_miles: float


class Trip(TripUpdate):
    """A trip as its owner sees it."""

    id: UUID
    owner_id: UUID
    origin_area: str
    dest_area: str
    polyline: str
    distance_miles: float
    status: TripStatus
    outbound_trip_id: UUID | None
    """Set on a return trip."""
    upcoming_ride_count: int
    pending_request_count: int
    is_route_locked: bool
    """Whether upcoming or live rides prevent a change of role or route."""
    created_at: dt.datetime


class TripPage(Page[Trip]):
    pass


class TripEstimate(Schema):
    distance_miles: float
    cost_total: Money
    """At the caller's mpg and fuel price."""


class TripOccurrence(Schema):
    ride_date: dt.date
    seats_booked: int
    seats_available: int
    is_cancelled: bool
    rider_names: list[str]
    """The first names of the riders who are notified if the date is cancelled."""


class TripOccurrencePage(Page[TripOccurrence]):
    pass
