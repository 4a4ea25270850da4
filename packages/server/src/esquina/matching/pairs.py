"""Two trips that go the same way, and the dates on which they can be booked."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from functools import cached_property
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from esquina.core.clock import get_local_date, get_now
from esquina.core.errors import ApiError
from esquina.core.geometry import calculate_distance_miles
from esquina.core.statements import build_any_id_filter, inline_constant
from esquina.matching.candidates import MATCH_RADIUS_MILES
from esquina.matching.errors import MATCH_NOT_FOUND
from esquina.matching.overlap import Overlap, find_overlap, list_shared_dates
from esquina.matching.schemas import DateAvailability, DateOption
from esquina.rides.booking import Booking
from esquina.rides.models import Ride, RideState
from esquina.rides.occurrences import count_available_seats, load_occurrences
from esquina.trips.cost import build_cost_basis, calculate_max_share
from esquina.trips.models import Role, Trip, TripStatus
from esquina.trips.schedule import WEEKLY_BOOKING_HORIZON, convert_to_instant
from esquina.trips.service import load_trips
from esquina.users.visibility import is_user_visible

_BOOKED_RIDER_DATES_QUERY = select(Ride.rider_trip_id, Ride.rider_date).where(
    build_any_id_filter(Ride.rider_trip_id, "trip_ids"),
    Ride.rider_date >= bindparam("first_date"),
    Ride.state != inline_constant(RideState.CANCELLED),
)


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


class AvailabilityCalendar:
    """The seats and existing rides of several pairs, loaded with at most two queries."""

    def __init__(self, session: Session, pairs: Collection[TripPair]) -> None:
        self._session = session
        self._rider_trip_ids = list({pair.rider_trip.id for pair in pairs})
        self._now = get_now()
        self._occurrences = load_occurrences(session, {pair.driver_trip.id for pair in pairs})

    def list_date_options(self, pair: TripPair) -> list[DateOption]:
        return [
            DateOption(ride_date=ride_date, availability=self._get_availability(pair, ride_date))
            for ride_date in pair.list_shared_dates()
        ]

    def list_available_dates(self, pair: TripPair) -> list[date]:
        return [
            ride_date
            for ride_date in pair.list_shared_dates()
            if self._get_availability(pair, ride_date) is DateAvailability.AVAILABLE
        ]

    def count_next_free_seats(self, pair: TripPair) -> int:
        """Return the free seats on the first shared date that has any."""
        seat_counts = (
            count_available_seats(pair.driver_trip, ride_date, self._occurrences)
            for ride_date in pair.list_shared_dates()
        )
        return next(filter(None, seat_counts), 0)

    @cached_property
    def _booked_rider_dates(self) -> Collection[tuple[UUID | None, date]]:
        first_date = get_local_date(self._now) - timedelta(days=1)
        parameters = {"trip_ids": self._rider_trip_ids, "first_date": first_date}
        return set(self._session.execute(_BOOKED_RIDER_DATES_QUERY, parameters))

    def _get_availability(self, pair: TripPair, ride_date: date) -> DateAvailability:
        if (pair.rider_trip.id, pair.get_rider_date(ride_date)) in self._booked_rider_dates:
            return DateAvailability.BOOKED
        if not count_available_seats(pair.driver_trip, ride_date, self._occurrences):
            return DateAvailability.FULL
        if not pair.is_within_booking_horizon(ride_date, self._now):
            return DateAvailability.TOO_EARLY
        return DateAvailability.AVAILABLE
