"""The state changes that a ride's users make. Repeating one changes nothing more."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.errors import ApiError
from esquina.notifications.models import NotificationKind
from esquina.rides import errors
from esquina.rides.events import publish_ride_state
from esquina.rides.models import ACTIVE_STATES, Ride, RideState
from esquina.rides.occurrences import recount_occurrence
from esquina.rides.queries import (
    build_state_filter,
    find_rides,
    list_occurrence_rides,
    lock_own_rides,
)
from esquina.rides.schemas import RideActionScope
from esquina.rides.timing import needs_confirmation
from esquina.rides.transitions import cancel_rides, end_rides, notify_neighbors
from esquina.users.models import User

_ERRORS_BY_STATE = {
    RideState.SCHEDULED: errors.RIDE_NOT_LIVE,
    RideState.LIVE: errors.RIDE_NOT_ENDED,
    RideState.ENDED: errors.RIDE_ENDED,
    RideState.CANCELLED: errors.RIDE_CANCELLED,
}


def start_ride(session: Session, driver: User, ride_id: UUID) -> Ride:
    """Start every ride of the occurrence that `ride_id` belongs to."""
    ride = _lock_ride_as_driver(session, driver, ride_id)
    if ride.state is not RideState.SCHEDULED:
        return _require_state(ride, RideState.LIVE)
    now = get_now()
    if needs_confirmation(ride, now):
        raise ApiError(errors.RIDE_OVERDUE)
    if find_rides(session, Ride.driver_id == driver.id, build_state_filter(RideState.LIVE)):
        raise ApiError(errors.OTHER_RIDE_LIVE)

    rides = _select_rides(session, driver, ride, RideActionScope.OCCURRENCE, [RideState.SCHEDULED])
    for started_ride in rides:
        started_ride.state, started_ride.started_at = RideState.LIVE, now
        publish_ride_state(session, started_ride, *started_ride.user_ids)
    recount_occurrence(session, ride)
    notify_neighbors(session, NotificationKind.RIDE_STARTED, rides, driver.id)
    return ride


def end_ride(session: Session, driver: User, ride_id: UUID, scope: RideActionScope) -> Ride:
    ride = _lock_ride_as_driver(session, driver, ride_id)
    rides = _select_rides(session, driver, ride, scope, [RideState.LIVE])
    if not rides:
        return _require_state(ride, RideState.ENDED)
    end_rides(session, rides)
    return ride


def cancel_ride(session: Session, user: User, ride_id: UUID, scope: RideActionScope) -> Ride:
    [ride] = lock_own_rides(session, user, [ride_id])
    rides = _select_rides(session, user, ride, scope, ACTIVE_STATES)
    if not rides:
        return _require_state(ride, RideState.CANCELLED)
    cancel_rides(session, rides, cancelled_by=user.id)
    return ride


def confirm_ride_completion(session: Session, user: User, ride_id: UUID, did_ride: bool) -> Ride:
    """End or cancel a ride that was never started."""
    [ride] = lock_own_rides(session, user, [ride_id])
    if ride.state is not RideState.SCHEDULED:
        return _require_state(ride, RideState.ENDED if did_ride else RideState.CANCELLED)
    if not needs_confirmation(ride, get_now()):
        raise ApiError(errors.RIDE_NOT_ENDED)
    if did_ride:
        end_rides(session, [ride])
    else:
        cancel_rides(session, [ride], cancelled_by=None)
    return ride


def _lock_ride_as_driver(session: Session, user: User, ride_id: UUID) -> Ride:
    [ride] = lock_own_rides(session, user, [ride_id])
    if ride.driver_id != user.id:
        raise ApiError(errors.DRIVER_ONLY)
    return ride


def _select_rides(
    session: Session, user: User, ride: Ride, scope: RideActionScope, states: Sequence[RideState]
) -> list[Ride]:
    """Return the rides in `scope` that are in one of `states`. A rider's scope is their own."""
    rides: Sequence[Ride] = [ride]
    if scope is RideActionScope.OCCURRENCE and ride.driver_id == user.id:
        rides = list_occurrence_rides(session, ride.driver_trip_id, ride.ride_date)
    return [candidate for candidate in rides if candidate.state in states]


def _require_state(ride: Ride, state: RideState) -> Ride:
    if ride.state is not state:
        raise ApiError(_ERRORS_BY_STATE[ride.state])
    return ride
