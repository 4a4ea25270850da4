from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.errors import ApiError
from esquina.ride_requests.queries import build_trip_filter, load_trip_pairs, lock_pending_requests
from esquina.ride_requests.transitions import cancel_requests
from esquina.rides.occurrences import resize_occurrences
from esquina.rides.queries import list_committed_rides
from esquina.trips import service
from esquina.trips.errors import TRIP_LOCKED
from esquina.trips.models import Trip, TripStatus
from esquina.trips.schemas import TripUpdate
from esquina.trips.validation import validate_trip
from esquina.users.locks import lock_users
from esquina.users.models import User


def update_trip(session: Session, owner: User, trip_id: UUID, body: TripUpdate) -> Trip:
    """Apply `body`. Agreed rides never move; pending requests that no longer fit are cancelled."""
    lock_users(session, owner.id)
    trip = service.lock_own_trip(session, owner, trip_id)
    validate_trip(body)
    changed_field = _find_changed_locked_field(trip, body)
    if changed_field and list_committed_rides(session, [trip.id]):
        raise ApiError(TRIP_LOCKED, changed_field)
    if trip.status is TripStatus.ARCHIVED:
        service.validate_trip_count(session, owner)
        trip.status = TripStatus.OPEN

    service.apply_trip_fields(session, trip, body)
    if trip.seats_total:
        resize_occurrences(session, trip, trip.seats_total)
    _revalidate_pending_requests(session, trip)
    service.enqueue_match_scan(session, trip.id)
    return trip


def _find_changed_locked_field(trip: Trip, body: TripUpdate) -> str | None:
    if body.role is not trip.role:
        return "role"
    if body.origin != trip.origin:
        return "originLabel"
    if body.destination != trip.destination:
        return "destLabel"
    return None


def _revalidate_pending_requests(session: Session, trip: Trip) -> None:
    now = get_now()
    requests = lock_pending_requests(session, build_trip_filter([trip.id]))
    pairs = load_trip_pairs(session, requests)
    for request in requests:
        pair = pairs.get(request.id)
        ride_dates = request.list_unexpired_dates(now)
        if (
            pair
            and pair.includes_minute(request.meet_minute)
            and set(ride_dates).issubset(pair.list_shared_dates())
        ):
            request.set_dates(ride_dates, pair.driver_trip.start_minute)
        else:
            cancel_requests(session, [request], cancelled_by=trip.owner_id)
