"""Cancels the pending requests and the rides of a trip, a user or two neighbors."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import Session

from esquina.ride_requests import queries as request_queries
from esquina.ride_requests.transitions import cancel_requests
from esquina.rides import queries as ride_queries
from esquina.rides.models import ACTIVE_STATES, Ride, RideState
from esquina.rides.transitions import cancel_rides, end_rides
from esquina.trips.models import Trip
from esquina.users.locks import lock_users


def lock_user_and_neighbors(session: Session, user_id: UUID) -> None:
    """Lock `user_id` together with everyone who shares an active ride with them."""
    rides = ride_queries.find_rides(session, _build_active_ride_filter(user_id))
    lock_users(session, user_id, *(ride.get_neighbor_id(user_id) for ride in rides))


def cancel_trip_requests(session: Session, trip: Trip) -> None:
    trip_filter = request_queries.build_trip_filter([trip.id])
    requests = request_queries.lock_pending_requests(session, trip_filter)
    cancel_requests(session, requests, cancelled_by=trip.owner_id)


def cancel_upcoming_trip_rides(session: Session, trip: Trip) -> None:
    rides = ride_queries.lock_rides(
        session, ride_queries.build_trip_filter([trip.id]), ride_queries.build_upcoming_filter()
    )
    cancel_rides(session, rides, cancelled_by=trip.owner_id)


def cancel_user_commitments(session: Session, user_id: UUID) -> None:
    """End the user's live rides, and cancel their other rides and requests with notice."""
    lock_user_and_neighbors(session, user_id)
    user_filter = request_queries.build_participant_filter(user_id)
    requests = request_queries.lock_pending_requests(session, user_filter)
    cancel_requests(session, requests, cancelled_by=user_id)
    rides = ride_queries.lock_rides(session, _build_active_ride_filter(user_id))
    end_rides(session, [ride for ride in rides if ride.state is RideState.LIVE])
    scheduled_rides = [ride for ride in rides if ride.state is RideState.SCHEDULED]
    cancel_rides(session, scheduled_rides, cancelled_by=user_id)


def cancel_shared_commitments(session: Session, user_id: UUID, neighbor_id: UUID) -> None:
    """Cancel the requests and active rides between two users, without a notification."""
    lock_users(session, user_id, neighbor_id)
    requests = request_queries.lock_pending_requests(
        session,
        request_queries.build_participant_filter(user_id),
        request_queries.build_participant_filter(neighbor_id),
    )
    cancel_requests(session, requests, cancelled_by=None)
    rides = ride_queries.find_rides(
        session, _build_active_ride_filter(user_id), _build_active_ride_filter(neighbor_id)
    )
    cancel_rides(session, rides, cancelled_by=None)


def _build_active_ride_filter(user_id: UUID) -> ColumnElement[bool]:
    return and_(ride_queries.build_participant_filter([user_id]), Ride.state.in_(ACTIVE_STATES))
