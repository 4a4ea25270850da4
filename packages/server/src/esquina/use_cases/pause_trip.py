from uuid import UUID

from sqlalchemy.orm import Session

from esquina.trips.models import Trip, TripStatus
from esquina.trips.service import get_own_trip
from esquina.use_cases.cancel_commitments import (
    cancel_trip_requests,
    cancel_upcoming_trip_rides,
    lock_user_and_neighbors,
)
from esquina.users.models import User


def pause_trip(session: Session, owner: User, trip_id: UUID, should_cancel_rides: bool) -> Trip:
    """Take the trip out of matching and cancel its pending requests."""
    lock_user_and_neighbors(session, owner.id)
    trip = get_own_trip(session, owner, trip_id)
    if trip.status is TripStatus.OPEN:
        cancel_trip_requests(session, trip)
        trip.status = TripStatus.PAUSED
    if should_cancel_rides:
        cancel_upcoming_trip_rides(session, trip)
    return trip
