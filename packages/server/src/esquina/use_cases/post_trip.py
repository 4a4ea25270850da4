"""Posts a trip. A retry after a lost response saves the edits made since the first attempt."""

from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.errors import ID_CONFLICT, ApiError
from esquina.trips import service
from esquina.trips.errors import RETURN_TRIP_EXISTS
from esquina.trips.models import Trip
from esquina.trips.schemas import ReturnTripCreate, TripCreate
from esquina.use_cases.cancel_commitments import lock_user_and_neighbors
from esquina.use_cases.delete_trip import delete_trip
from esquina.use_cases.update_trip import update_trip
from esquina.users.locks import lock_users
from esquina.users.models import User


def post_trip(session: Session, owner: User, body: TripCreate) -> Trip:
    # `delete_trip` needs the neighbors too, and users must be locked in one call.
    lock_user_and_neighbors(session, owner.id)
    stored_trip = session.get(Trip, body.id)
    if stored_trip is None:
        trip = service.create_trip(session, owner, body)
    elif stored_trip.owner_id != owner.id:
        raise ApiError(ID_CONFLICT)
    else:
        trip = update_trip(session, owner, body.id, body)
        if not body.return_trip and (return_trip := service.find_return_trip(session, owner, trip)):
            delete_trip(session, owner, return_trip.id)
    if body.return_trip:
        post_return_trip(session, owner, trip.id, body.return_trip, "returnTrip.windowEnd")
    return trip


def post_return_trip(
    session: Session,
    owner: User,
    outbound_trip_id: UUID,
    body: ReturnTripCreate,
    window_field: str = "windowEnd",
) -> Trip:
    lock_users(session, owner.id)
    stored_trip = session.get(Trip, body.id)
    if stored_trip is None:
        return service.create_return_trip(session, owner, outbound_trip_id, body, window_field)
    outbound = service.get_own_trip(session, owner, outbound_trip_id)
    if stored_trip.outbound_trip_id != outbound.id:
        raise ApiError(ID_CONFLICT)
    if service.find_return_trip(session, owner, outbound) not in (None, stored_trip):
        raise ApiError(RETURN_TRIP_EXISTS)
    # An earlier retry without `return_trip` may have deleted it.
    stored_trip.deleted_at = None
    fields = service.build_return_trip_fields(outbound, body, window_field)
    return update_trip(session, owner, body.id, fields)
