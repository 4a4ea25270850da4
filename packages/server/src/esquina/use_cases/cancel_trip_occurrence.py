"""Takes one date out of a driver's trip, and puts it back."""

from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.errors import ApiError
from esquina.ride_requests.queries import build_trip_filter, lock_pending_requests
from esquina.ride_requests.transitions import withdraw_dates
from esquina.rides.errors import OCCURRENCE_NOT_FOUND
from esquina.rides.models import ACTIVE_STATES, TripOccurrence
from esquina.rides.occurrences import get_or_create_occurrence
from esquina.rides.queries import list_occurrence_rides
from esquina.rides.transitions import cancel_rides
from esquina.trips.models import Role
from esquina.trips.schedule import get_first_open_date, list_bookable_dates
from esquina.trips.service import enqueue_match_scan, get_own_trip
from esquina.users.locks import lock_users
from esquina.users.models import User


def cancel_trip_occurrence(session: Session, driver: User, trip_id: UUID, ride_date: date) -> None:
    """Close `ride_date` to requests, and cancel its rides with notice."""
    _lock_occurrence(session, driver, trip_id, ride_date).is_cancelled = True
    for request in lock_pending_requests(session, build_trip_filter([trip_id])):
        withdraw_dates(session, request, [ride_date], withdrawn_by=driver.id)
    rides = list_occurrence_rides(session, trip_id, ride_date)
    active_rides = [ride for ride in rides if ride.state in ACTIVE_STATES]
    cancel_rides(session, active_rides, cancelled_by=driver.id)


def restore_trip_occurrence(session: Session, driver: User, trip_id: UUID, ride_date: date) -> None:
    """Open `ride_date` to new requests. Its cancelled rides stay cancelled."""
    occurrence = _lock_occurrence(session, driver, trip_id, ride_date)
    if occurrence.is_cancelled:
        occurrence.is_cancelled = False
        enqueue_match_scan(session, trip_id)


def _lock_occurrence(
    session: Session, driver: User, trip_id: UUID, ride_date: date
) -> TripOccurrence:
    lock_users(session, driver.id)
    trip = get_own_trip(session, driver, trip_id)
    now = get_now()
    if trip.role is Role.RIDER or ride_date < get_first_open_date(trip.start_minute, now):
        raise ApiError(OCCURRENCE_NOT_FOUND)
    # A stored occurrence can have rides on a weekday that was removed from the trip.
    if occurrence := session.get(TripOccurrence, (trip.id, ride_date)):
        return occurrence
    if ride_date not in list_bookable_dates(trip.schedule, now):
        raise ApiError(OCCURRENCE_NOT_FOUND)
    return get_or_create_occurrence(session, trip, ride_date)
