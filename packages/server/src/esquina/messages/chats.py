"""Loads a chat for one of its two members, and decides whether it still takes messages."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.ride_requests.models import RequestStatus, RideRequest
from esquina.ride_requests.queries import get_request, lock_request
from esquina.rides.models import Ride, RideState
from esquina.rides.queries import build_ride_query
from esquina.rides.timing import needs_confirmation
from esquina.trips.models import Role
from esquina.users.models import User
from esquina.users.visibility import is_user_visible

READ_ONLY_DELAY = timedelta(hours=48)

_REQUEST_RIDES_QUERY = build_ride_query(Ride.request_id == bindparam("request_id"))


@dataclass(frozen=True)
class ChatContext:
    ride_request: RideRequest
    rides: Sequence[Ride]
    """Earliest first."""
    viewer_role: Role
    neighbor_id: UUID | None
    """None when the other member is deleted, blocked or suspended."""

    @property
    def is_read_only(self) -> bool:
        if self.neighbor_id is None or self.ride_request.status is RequestStatus.DECLINED:
            return True
        # A scheduled, live or unsettled ride has neither timestamp.
        closing_times = [ride.cancelled_at or ride.settled_at for ride in self.rides]
        closing_times.append(self.ride_request.closed_at or self.ride_request.expires_at)
        cutoff = get_now() - READ_ONLY_DELAY
        return all(closed_at is not None and closed_at <= cutoff for closed_at in closing_times)

    @property
    def current_ride(self) -> Ride | None:
        """The live ride, else the next one, else the last that was not cancelled, else the last."""
        now = get_now()
        kept_rides = [ride for ride in self.rides if ride.state is not RideState.CANCELLED]
        live_rides = [ride for ride in kept_rides if ride.state is RideState.LIVE]
        upcoming_rides = [
            ride
            for ride in kept_rides
            if ride.state is RideState.SCHEDULED and not needs_confirmation(ride, now)
        ]
        return next(iter([*live_rides, *upcoming_rides, *kept_rides[-1:], *self.rides[-1:]]), None)


def get_chat(session: Session, viewer: User, request_id: UUID) -> ChatContext:
    """For a replaced request, return the chat of its last replacement."""
    ride_request = get_request(session, viewer, request_id)
    while ride_request.replaced_by_id:
        ride_request = get_request(session, viewer, ride_request.replaced_by_id)
    return _load_context(session, viewer, ride_request)


def lock_chat(session: Session, viewer: User, request_id: UUID) -> ChatContext:
    """Like `get_chat`, but serializes with both members' messages, blocks and account deletions."""
    ride_request = lock_request(session, viewer, request_id)
    while ride_request.replaced_by_id:
        ride_request = lock_request(session, viewer, ride_request.replaced_by_id)
    return _load_context(session, viewer, ride_request)


def _load_context(session: Session, viewer: User, ride_request: RideRequest) -> ChatContext:
    is_sender = ride_request.from_user_id == viewer.id
    is_driver = is_sender == (ride_request.from_role is Role.DRIVER)
    neighbor_id = ride_request.get_neighbor_id(viewer.id)
    return ChatContext(
        ride_request=ride_request,
        rides=session.scalars(_REQUEST_RIDES_QUERY, {"request_id": ride_request.id}).all(),
        viewer_role=Role.DRIVER if is_driver else Role.RIDER,
        neighbor_id=neighbor_id if is_user_visible(session, neighbor_id, viewer.id) else None,
    )
