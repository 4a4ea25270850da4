from datetime import date, datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from esquina.core.pagination import Page, PageQuery
from esquina.core.schemas import Latitude, Longitude, Money, PlaceLabel, Schema
from esquina.rides.models import RideState
from esquina.rides.public_users import PublicUser
from esquina.trips.models import Role

MAX_RIDES_PER_SETTLEMENT = 1000


class RideListScope(StrEnum):
    """`upcoming` is scheduled and live rides, soonest first; `past` is the rest, latest first."""

    UPCOMING = auto()
    PAST = auto()


class RideActionScope(StrEnum):
    """`occurrence` applies a driver's action to all of that day's riders."""

    RIDE = auto()
    OCCURRENCE = auto()


class RideQuery(PageQuery):
    scope: RideListScope = RideListScope.UPCOMING


class Stops(Schema):
    meet_label: PlaceLabel
    meet_lat: Latitude
    meet_lng: Longitude
    drop_off_label: PlaceLabel | None = None
    drop_off_lat: Latitude | None = None
    drop_off_lng: Longitude | None = None


class CostSplit(Schema):
    mpg: float
    fuel_price_per_gal: Money
    wear_per_mile: Money
    fuel_cost: Money
    wear_cost: Money
    rider_count: int
    driver_share: Money
    max_share: Money
    """What the rider owes if every other rider cancels before the ride starts."""


class RideColumns(Stops):
    """The fields of `Ride` that are the same for both of its users."""

    id: UUID
    request_id: UUID
    ride_date: date
    """The date of the driver's window. Display `meetAt`, which can be after midnight."""
    meet_at: datetime
    origin_area: str
    dest_area: str
    state: RideState
    started_at: datetime | None
    ended_at: datetime | None
    cancelled_by_role: Role | None
    distance_miles: float
    cost_total: Money
    share_each: Money
    settled_at: datetime | None


class Ride(RideColumns):
    driver_id: UUID | None
    driver_trip_id: UUID | None
    rider_id: UUID | None
    role: Role
    """The caller's role."""
    neighbor: PublicUser | None
    license_plate: str | None
    """The driver's plate, for the rider of a scheduled or live ride."""
    my_trip_id: UUID | None
    my_trip_date: date
    early_start_before: datetime
    """The app asks for confirmation before it starts the ride earlier than this."""
    needs_confirmation: bool
    is_return_ride_missing: bool
    cost_split: CostSplit
    settled: bool
    settled_by: UUID | None


class RideDetail(Ride):
    other_rides: list[Ride]
    """For the driver, the occurrence's other rides that are not cancelled. Empty for a rider."""


class RidePage(Page[Ride]):
    pass


class RideConfirmation(Schema):
    did_ride: bool


class RideSummary(Schema):
    ride_count: int
    miles_shared: float
    money_saved: Money


class BalanceRide(Schema):
    id: UUID
    role: Role
    meet_at: datetime
    dest_area: str
    share_each: Money


class Balance(Schema):
    id: UUID
    """The neighbor's ID or, for a former member, the ID of the first ride's request."""
    neighbor: PublicUser | None
    amount: Money
    """Positive when the neighbor owes the caller, negative when the caller owes the neighbor."""
    rides: list[BalanceRide]


class BalancePage(Page[Balance]):
    pass


class Settlement(Schema):
    ride_ids: list[UUID] = Field(min_length=1, max_length=MAX_RIDES_PER_SETTLEMENT)


class DriverLocationUpdate(Schema):
    lat: Latitude
    lng: Longitude
    heading: float | None = Field(default=None, ge=0, le=360)


class DriverLocation(DriverLocationUpdate):
    ride_id: UUID
    updated_at: datetime
    age_seconds: int
    """The time since `updated_at`, so that a client does not depend on its own clock's offset."""
    has_arrived: bool
    """Stays true once the driver has reached the meeting point."""
    eta_minutes: int | None
    progress: float
    """The fraction of the distance from the first point to the meeting point that is covered."""
    polyline: str | None


class DriverLocationStatus(Schema):
    location: DriverLocation | None


class RideStateEvent(Schema):
    """A ride was created, or its state, share or settlement changed."""

    type: Literal["ride.state"] = "ride.state"
    ride_id: UUID
    request_id: UUID
    state: RideState


class DriverLocationEvent(Schema):
    type: Literal["driver.location"] = "driver.location"
    location: DriverLocation
