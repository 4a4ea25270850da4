"""Detects the days on which a rider has a ride out and none back."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.geometry import Point, calculate_distance_miles
from esquina.rides.models import Ride, RideState
from esquina.rides.queries import list_rides_since
from esquina.trips.models import Trip
from esquina.trips.service import list_own_trips
from esquina.users.models import User

# Long enough for a double shift, and too short to reach the next day's return ride.
RETURN_RIDE_PERIOD = timedelta(hours=20)
# A rider who has already ridden out needs a ride back until about the end of a shift.
FLAG_PERIOD = timedelta(hours=12)


def find_rides_without_return(session: Session, user: User, rides: Sequence[Ride]) -> set[UUID]:
    """Return the IDs of the current `rides` that take `user` out, with no ride back."""
    since = get_now() - FLAG_PERIOD
    candidates = [
        ride
        for ride in rides
        if ride.rider_id == user.id
        and ride.state is not RideState.CANCELLED
        and ride.meet_at > since
    ]
    if not candidates:
        return set()
    trips = list_own_trips(session, user)
    outbound_trip_ids = {trip.id for trip in trips if _is_outbound(trip, trips, user)}
    meet_times = [
        ride.meet_at
        for ride in list_rides_since(session, since, user.id)
        if outbound_trip_ids.isdisjoint(ride.trip_ids)
    ]
    return {
        ride.id
        for ride in candidates
        if ride.rider_trip_id in outbound_trip_ids
        and not any(ride.meet_at < time <= ride.meet_at + RETURN_RIDE_PERIOD for time in meet_times)
    }


def _is_outbound(trip: Trip, own_trips: Sequence[Trip], owner: User) -> bool:
    """A linked pair of trips states its direction; any other trip is outbound if it leaves home."""
    if trip.outbound_trip_id or owner.home_lat is None or owner.home_lng is None:
        return False
    if any(other.outbound_trip_id == trip.id for other in own_trips):
        return True
    home = Point(owner.home_lat, owner.home_lng)
    origin_miles = calculate_distance_miles(home, trip.origin)
    return origin_miles <= calculate_distance_miles(home, trip.destination)
