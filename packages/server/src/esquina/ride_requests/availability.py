"""Finds the dates of pending requests that an accept would refuse."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.matching.pairs import TripPair
from esquina.ride_requests.models import RideRequest
from esquina.rides.booking import has_ride_conflict, load_current_rides
from esquina.rides.occurrences import count_available_seats, load_occurrences


@dataclass
class UnavailableDates:
    full: list[date] = field(default_factory=list)
    booked: list[date] = field(default_factory=list)


def find_unavailable_dates(
    session: Session, requests: Sequence[RideRequest], pending_pairs: Mapping[UUID, TripPair]
) -> defaultdict[UUID, UnavailableDates]:
    """Return the dates by request ID. A request that is not in `pending_pairs` has none."""
    dates_by_request_id: defaultdict[UUID, UnavailableDates] = defaultdict(UnavailableDates)
    if not pending_pairs:
        return dates_by_request_id
    pairs = pending_pairs.values()
    occurrences = load_occurrences(session, {pair.driver_trip.id for pair in pairs})
    trips = [trip for pair in pairs for trip in (pair.driver_trip, pair.rider_trip)]
    rides = load_current_rides(session, trips)

    for request in requests:
        if (pair := pending_pairs.get(request.id)) is None:
            continue
        for ride_date in request.list_unexpired_dates(get_now()):
            if has_ride_conflict(pair.build_booking(ride_date, request.meet_minute), rides):
                dates_by_request_id[request.id].booked.append(ride_date)
            elif not count_available_seats(pair.driver_trip, ride_date, occurrences):
                dates_by_request_id[request.id].full.append(ride_date)
    return dates_by_request_id
