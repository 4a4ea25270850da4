"""A driver's trip and a rider's trip whose ends and windows match."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_local_date, get_now
from esquina.core.errors import ApiError
from esquina.core.geometry import calculate_distance_miles
from esquina.matching.candidates import MATCH_RADIUS_MILES
from esquina.matching.errors import MATCH_NOT_FOUND
from esquina.matching.overlap import Overlap, find_overlap, list_shared_dates
from esquina.rides.booking import Booking
from esquina.trips.cost import build_cost_basis, calculate_max_share
from esquina.trips.models import Role, Trip, TripStatus
from esquina.trips.schedule import WEEKLY_BOOKING_HORIZON, convert_to_instant
from esquina.trips.service import load_trips
from esquina.users.visibility import is_user_visible


@dataclass(frozen=True)
class TripPair:
    driver_trip: Trip
    rider_trip: Trip
    overlap: Overlap

    def get_own_trip(self, user_id: UUID) -> Trip:
        return self.driver_trip if self.driver_trip.owner_id == user_id else self.rider_trip

    def get_neighbor_trip(self, user_id: UUID) -> Trip:
        return self.rider_trip if self.driver_trip.owner_id == user_id else self.driver_trip

    def list_shared_dates(self) -> list[date]:
        return list_shared_dates(self.driver_trip.schedule, self.rider_trip.schedule, get_now())

    def includes_minute(self, minute: int) -> bool:
        return self.overlap.start_minute <= minute <= self.overlap.end_minute

    def is_within_booking_horizon(self, ride_date: date, now: datetime) -> bool:
        if self.driver_trip.single_date and self.rider_trip.single_date:
            return True
        return ride_date <= get_local_date(now) + WEEKLY_BOOKING_HORIZON

    def get_rider_date(self, ride_date: date) -> date:
        return ride_date + self.overlap.rider_date_offset

    def calculate_max_share(self) -> Decimal:
        basis = build_cost_basis(self.driver_trip.distance_miles, self.driver_trip.owner)
        return calculate_max_share(basis)

    def build_booking(self, ride_date: date, meet_minute: int) -> Booking:
        return Booking(
            driver_trip=self.driver_trip,
            rider_trip=self.rider_trip,
            ride_date=ride_date,
            rider_date=self.get_rider_date(ride_date),
            meet_at=convert_to_instant(ride_date, meet_minute),
        )


def build_trip_pair(trip: Trip | None, other_trip: Trip | None) -> TripPair | None:
    """Return None unless both trips are open, with opposite roles, near ends and an overlap."""
    if trip is None or other_trip is None or trip.role is other_trip.role:
        return None
    if trip.status is not TripStatus.OPEN or other_trip.status is not TripStatus.OPEN:
        return None
    origin_miles = calculate_distance_miles(trip.origin, other_trip.origin)
    destination_miles = calculate_distance_miles(trip.destination, other_trip.destination)
    if max(origin_miles, destination_miles) > MATCH_RADIUS_MILES:
        return None
    driver_trip, rider_trip = (trip, other_trip) if trip.role is Role.DRIVER else (other_trip, trip)
    overlap = find_overlap(driver_trip.schedule, rider_trip.schedule)
    return TripPair(driver_trip, rider_trip, overlap) if overlap else None


def get_trip_pair(session: Session, own_trip: Trip, other_trip_id: UUID) -> TripPair:
    """Return the pair if the trips match apart from seats; otherwise the other trip is hidden."""
    other_trip = load_trips(session, [other_trip_id]).get(other_trip_id)
    if other_trip is None or not is_user_visible(session, other_trip.owner_id, own_trip.owner_id):
        raise ApiError(MATCH_NOT_FOUND)
    pair = build_trip_pair(own_trip, other_trip)
    if pair is None or not pair.list_shared_dates():
        raise ApiError(MATCH_NOT_FOUND)
    return pair
