"""Closes the rides that nobody ended, and asks about those that nobody started."""

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.notifications.models import NotificationKind
from esquina.rides import timing
from esquina.rides.events import publish_ride_state
from esquina.rides.models import DriverLocation, Ride, RideState
from esquina.rides.queries import build_state_filter, lock_rides
from esquina.rides.transitions import cancel_rides, end_rides, notify_neighbors, reset_rides
from esquina.trips.models import Trip


def end_abandoned_rides(session: Session) -> None:
    """End the live rides that have timed out. One whose `meet_at` is still ahead is reset."""
    now = get_now()
    last_point_at = select(DriverLocation.updated_at).where(DriverLocation.ride_id == Ride.id)
    last_activity_at = func.greatest(Ride.started_at, last_point_at.scalar_subquery())
    is_abandoned = or_(
        last_activity_at <= now - timing.LOCATION_SILENCE_TIMEOUT,
        Ride.started_at <= now - timing.MAX_LIVE_DURATION,
    )
    rides = lock_rides(session, build_state_filter(RideState.LIVE), is_abandoned)
    end_rides(session, [ride for ride in rides if ride.meet_at <= now])
    for ride in rides:
        if ride.meet_at > now:
            _reset_or_cancel_ride(session, ride)


def cancel_unconfirmed_rides(session: Session) -> None:
    deadline = get_now() - timing.CONFIRMATION_DELAY - timing.CONFIRMATION_TIMEOUT
    rides = lock_rides(
        session, build_state_filter(RideState.SCHEDULED), Ride.window_end_at <= deadline
    )
    cancel_rides(session, rides, cancelled_by=None)


def request_ride_confirmations(session: Session) -> None:
    now = get_now()
    rides = lock_rides(
        session,
        build_state_filter(RideState.SCHEDULED),
        Ride.window_end_at <= now - timing.CONFIRMATION_DELAY,
        Ride.confirmation_requested_at.is_(None),
    )
    for ride in rides:
        ride.confirmation_requested_at = now
        publish_ride_state(session, ride, *ride.user_ids)
        for user_id in filter(None, ride.user_ids):
            notify_neighbors(session, NotificationKind.RIDE_UNCONFIRMED, [ride], user_id)


def _reset_or_cancel_ride(session: Session, ride: Ride) -> None:
    """Deleting a trip leaves its live ride, which must not become scheduled again."""
    is_deleted = Trip.deleted_at.is_not(None)
    owner_id = session.scalar(select(Trip.owner_id).where(Trip.id.in_(ride.trip_ids), is_deleted))
    if owner_id:
        cancel_rides(session, [ride], cancelled_by=owner_id)
    else:
        reset_rides(session, [ride])
