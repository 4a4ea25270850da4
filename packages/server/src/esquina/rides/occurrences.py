"""Seats and shares of one driver's trip on one date. Writers hold the lock on the driver."""

from collections.abc import Collection, Mapping, Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from esquina.core.clock import get_local_date, get_now
from esquina.core.errors import ApiError
from esquina.core.statements import build_any_id_filter
from esquina.rides.errors import SEATS_BELOW_BOOKED
from esquina.rides.events import publish_ride_state
from esquina.rides.models import Ride, RideState, TripOccurrence
from esquina.rides.queries import list_committed_rides, list_occurrence_rides
from esquina.trips.cost import calculate_cost_split
from esquina.trips.models import Trip
from esquina.trips.schedule import convert_to_instant
from esquina.trips.service import enqueue_match_scan

# A ride that meets further than this from its trip's edited window is a separate drive.
WINDOW_TOLERANCE = timedelta(minutes=30)

OccurrenceMap = Mapping[tuple[UUID, date], TripOccurrence]

_OCCURRENCES_QUERY = select(TripOccurrence).where(
    build_any_id_filter(TripOccurrence.trip_id, "trip_ids"),
    TripOccurrence.ride_date >= bindparam("first_date"),
)


def load_occurrences(session: Session, trip_ids: Collection[UUID]) -> OccurrenceMap:
    """Return the stored occurrences from yesterday on, whose window may cross into today."""
    if not trip_ids:
        return {}
    first_date = get_local_date(get_now()) - timedelta(days=1)
    parameters = {"trip_ids": list(trip_ids), "first_date": first_date}
    occurrences = session.scalars(_OCCURRENCES_QUERY, parameters)
    return {(occurrence.trip_id, occurrence.ride_date): occurrence for occurrence in occurrences}


def count_available_seats(trip: Trip, ride_date: date, occurrences: OccurrenceMap) -> int:
    occurrence = occurrences.get((trip.id, ride_date))
    return occurrence.seats_available if occurrence else trip.seats_total or 0


def get_or_create_occurrence(session: Session, trip: Trip, ride_date: date) -> TripOccurrence:
    occurrence = session.get(TripOccurrence, (trip.id, ride_date))
    if occurrence is None:
        occurrence = TripOccurrence(
            trip_id=trip.id, ride_date=ride_date, seats_total=trip.seats_total
        )
        session.add(occurrence)
        session.flush()
    return occurrence


def set_rider_count(ride: Ride, rider_count: int) -> None:
    split = calculate_cost_split(ride.cost_basis, rider_count)
    ride.rider_count, ride.cost_total, ride.share_each = rider_count, split.total, split.rider_share


def recount_occurrence(session: Session, ride: Ride) -> None:
    """Update the seats and shares of the occurrence of `ride`, after `ride` has changed."""
    trip = session.get_one(Trip, ride.driver_trip_id)
    occurrence = session.get_one(TripOccurrence, (ride.driver_trip_id, ride.ride_date))
    rides = list_occurrence_rides(session, occurrence.trip_id, occurrence.ride_date)
    if occurrence.seats_available == 0 and len(rides) < occurrence.seats_booked:
        enqueue_match_scan(session, occurrence.trip_id)
    occurrence.seats_booked = len(rides)
    occurrence.has_departed = any(other.state is not RideState.SCHEDULED for other in rides)
    if occurrence.has_departed:
        return
    occurrence.seats_total = _count_total_seats(trip, rides)
    for other in rides:
        if other.rider_count != len(rides):
            set_rider_count(other, len(rides))
            publish_ride_state(session, other, *other.user_ids)


def resize_occurrences(session: Session, trip: Trip, seats_total: int) -> None:
    """Apply `seats_total` to the occurrences of `trip` that are still ahead."""
    now = get_now()
    committed_rides = list_committed_rides(session, [trip.id])
    for occurrence in load_occurrences(session, [trip.id]).values():
        window_end_at = convert_to_instant(occurrence.ride_date, trip.end_minute)
        if occurrence.seats_booked <= seats_total:
            rides = [ride for ride in committed_rides if ride.ride_date == occurrence.ride_date]
            occurrence.seats_total = max(occurrence.seats_booked, _count_total_seats(trip, rides))
        elif window_end_at > now and not occurrence.has_departed:
            raise ApiError(
                SEATS_BELOW_BOOKED,
                "seatsTotal",
                seat_count=occurrence.seats_booked,
                ride_date=occurrence.ride_date,
            )


def _count_total_seats(trip: Trip, rides: Sequence[Ride]) -> int:
    """An occurrence whose `rides` were agreed under another window takes no further rider."""
    if all(_is_near_window(ride, trip) for ride in rides):
        return max(len(rides), trip.seats_total or 0)
    return len(rides)


def _is_near_window(ride: Ride, trip: Trip) -> bool:
    start_at = convert_to_instant(ride.ride_date, trip.start_minute)
    end_at = convert_to_instant(ride.ride_date, trip.end_minute)
    return start_at - WINDOW_TOLERANCE <= ride.meet_at <= end_at + WINDOW_TOLERANCE
