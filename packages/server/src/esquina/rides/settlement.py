"""Marks ended rides as settled, and undoes that. No money moves."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.errors import ApiError
from esquina.notifications.models import NotificationKind
from esquina.rides import errors
from esquina.rides.balances import calculate_net_amount
from esquina.rides.events import publish_ride_state
from esquina.rides.models import Ride, RideState
from esquina.rides.queries import lock_own_rides
from esquina.rides.transitions import group_rides_by_neighbor, notify_neighbors
from esquina.users.models import User
from esquina.users.visibility import is_user_visible


def settle_rides(session: Session, user: User, ride_ids: Collection[UUID]) -> Sequence[Ride]:
    rides = lock_own_rides(session, user, ride_ids)
    if any(ride.state is RideState.CANCELLED for ride in rides):
        raise ApiError(errors.RIDE_CANCELLED)
    if any(ride.state is not RideState.ENDED for ride in rides):
        raise ApiError(errors.RIDE_NOT_ENDED)
    now = get_now()
    unsettled_rides = [ride for ride in rides if ride.settled_at is None]
    for ride in unsettled_rides:
        ride.settled_at, ride.settled_by_role = now, ride.get_role(user.id)
    _publish_change(session, NotificationKind.RIDE_SETTLED, unsettled_rides, user)
    return rides


def unsettle_rides(session: Session, user: User, ride_ids: Collection[UUID]) -> Sequence[Ride]:
    rides = lock_own_rides(session, user, ride_ids)
    settled_rides = [ride for ride in rides if ride.settled_at]
    if any(ride.settled_by_role is not ride.get_role(user.id) for ride in settled_rides):
        raise ApiError(errors.SETTLED_BY_NEIGHBOR)
    for ride in settled_rides:
        ride.settled_at, ride.settled_by_role = None, None
    _publish_change(session, NotificationKind.SETTLEMENT_UNDONE, settled_rides, user)
    return rides


def _publish_change(
    session: Session, kind: NotificationKind, rides: Sequence[Ride], user: User
) -> None:
    for neighbor_id, shared_rides in group_rides_by_neighbor(rides, user.id).items():
        recipient_ids: list[UUID | None] = [user.id]
        if is_user_visible(session, neighbor_id, user.id):
            recipient_ids.append(neighbor_id)
            amount = abs(calculate_net_amount(shared_rides, user.id))
            notify_neighbors(session, kind, shared_rides, user.id, amount)
        # One event is enough: it makes the app refetch every ride that it shows.
        publish_ride_state(session, shared_rides[0], *recipient_ids)
