from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.errors import ApiError
from esquina.trips.errors import TRIP_NOT_FOUND
from esquina.trips.models import Trip, TripStatus
from esquina.trips.service import find_return_trip
from esquina.use_cases.cancel_commitments import (
    cancel_trip_requests,
    cancel_upcoming_trip_rides,
    lock_user_and_neighbors,
)
from esquina.users.models import User


def delete_trip(session: Session, owner: User, trip_id: UUID) -> None:
    """Cancel the trip's pending requests and upcoming rides. Live and past rides remain."""
    lock_user_and_neighbors(session, owner.id)
    trip = session.get(Trip, trip_id)
    if trip is None or trip.owner_id != owner.id:
        raise ApiError(TRIP_NOT_FOUND)
    if trip.deleted_at is None:
        cancel_trip_requests(session, trip)
        cancel_upcoming_trip_rides(session, trip)
        trip.status, trip.deleted_at = TripStatus.ARCHIVED, get_now()
        if return_trip := find_return_trip(session, owner, trip):
            return_trip.outbound_trip_id = None
