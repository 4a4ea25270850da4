"""Creates rides, after checking that there is a seat and that both users are free."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_local_date, get_now
from esquina.core.errors import ApiError
from esquina.core.geometry import calculate_distance_miles
from esquina.rides import errors
from esquina.rides.events import publish_ride_state
from esquina.rides.models import ACTIVE_STATES, Ride, RideState
from esquina.rides.occurrences import (
    count_available_seats,
    get_or_create_occurrence,
    load_occurrences,
    recount_occurrence,
    set_rider_count,
)
from esquina.rides.queries import list_occurrence_rides, list_rides_since
from esquina.rides.schemas import Stops
from esquina.rides.timing import estimate_travel_minutes
from esquina.trips.cost import build_cost_basis
from esquina.trips.models import Trip
from esquina.trips.schedule import convert_to_instant

RidesByUserId = Mapping[UUID | None, Sequence[Ride]]


@dataclass(frozen=True)
class Booking:
    """A proposed ride."""

    driver_trip: Trip
    rider_trip: Trip
    ride_date: date
    rider_date: date
    meet_at: datetime

    @property
    def arrive_at(self) -> datetime:
        miles = calculate_distance_miles(self.driver_trip.origin, self.driver_trip.destination)
        return self.meet_at + timedelta(minutes=estimate_travel_minutes(miles))


def validate_bookings(session: Session, bookings: Sequence[Booking]) -> None:
    """Raise for the first of `bookings`, all of one trip pair, that cannot become a ride."""
    driver_trip, rider_trip = bookings[0].driver_trip, bookings[0].rider_trip
    occurrences = load_occurrences(session, [driver_trip.id])
    rides = load_current_rides(session, [driver_trip, rider_trip])
    for booking in bookings:
        meet_date = get_local_date(booking.meet_at)
        if has_ride_conflict(booking, rides):
            raise ApiError(errors.RIDE_CONFLICT, "rideDates", meet_date=meet_date)
        if not count_available_seats(driver_trip, booking.ride_date, occurrences):
            raise ApiError(errors.NO_SEAT_AVAILABLE, "rideDates", meet_date=meet_date)


def load_current_rides(session: Session, trips: Iterable[Trip]) -> RidesByUserId:
    """Return the rides that a booking can conflict with, for each owner of `trips`."""
    owner_ids = {trip.owner_id for trip in trips}
    rides: dict[UUID | None, list[Ride]] = defaultdict(list)
    for ride in list_rides_since(session, get_now() - timedelta(days=1), *owner_ids):
        for user_id in ride.user_ids:
            rides[user_id].append(ride)
    return rides


def has_ride_conflict(booking: Booking, rides: RidesByUserId) -> bool:
    trips = booking.driver_trip, booking.rider_trip
    return any(_is_conflicting(booking, ride) for trip in trips for ride in rides[trip.owner_id])


def book_rides(
    session: Session, request_id: UUID, stops: Stops, bookings: Sequence[Booking]
) -> list[Ride]:
    validate_bookings(session, bookings)
    return [_create_ride(session, request_id, stops, booking) for booking in bookings]


def _is_conflicting(booking: Booking, ride: Ride) -> bool:
    if (ride.rider_trip_id, ride.rider_date) == (booking.rider_trip.id, booking.rider_date):
        return True
    if (ride.driver_trip_id, ride.ride_date) == (booking.driver_trip.id, booking.ride_date):
        return ride.rider_id == booking.rider_trip.owner_id
    return (
        ride.state in ACTIVE_STATES
        and booking.meet_at < ride.arrive_at
        and ride.meet_at < booking.arrive_at
    )


def _create_ride(session: Session, request_id: UUID, stops: Stops, booking: Booking) -> Ride:
    driver_trip = booking.driver_trip
    get_or_create_occurrence(session, driver_trip, booking.ride_date)
    other_rides = list_occurrence_rides(session, driver_trip.id, booking.ride_date)
    # Everyone in the car shares one total, so the occurrence's first ride fixes its basis.
    cost_basis = (
        other_rides[0].cost_basis
        if other_rides
        else build_cost_basis(driver_trip.distance_miles, driver_trip.owner)
    )
    ride = Ride(
        **vars(stops),
        **vars(cost_basis),
        request_id=request_id,
        driver_id=driver_trip.owner_id,
        rider_id=booking.rider_trip.owner_id,
        driver_trip_id=driver_trip.id,
        rider_trip_id=booking.rider_trip.id,
        ride_date=booking.ride_date,
        rider_date=booking.rider_date,
        origin_area=driver_trip.origin_area,
        dest_area=driver_trip.dest_area,
        meet_at=booking.meet_at,
        arrive_at=booking.arrive_at,
        window_end_at=convert_to_instant(booking.ride_date, driver_trip.end_minute),
        state=RideState.SCHEDULED,
    )
    set_rider_count(ride, len(other_rides) + 1)
    session.add(ride)
    recount_occurrence(session, ride)
    publish_ride_state(session, ride, *ride.user_ids)
    return ride
