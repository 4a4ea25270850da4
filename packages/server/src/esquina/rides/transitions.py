"""Ends, cancels and resets rides that the caller has locked and found to be active."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from esquina.core.clock import get_local_date, get_now
from esquina.notifications.models import NotificationKind
from esquina.notifications.service import (
    NotificationDraft,
    create_notifications,
    expire_ride_notifications,
)
from esquina.rides.events import publish_ride_state
from esquina.rides.models import DriverLocation, Ride, RideState
from esquina.rides.occurrences import recount_occurrence


def end_rides(session: Session, rides: Sequence[Ride]) -> None:
    for ride in rides:
        ride.state, ride.ended_at = RideState.ENDED, get_now()
    _complete_transition(session, rides)


def cancel_rides(session: Session, rides: Sequence[Ride], cancelled_by: UUID | None) -> None:
    """Cancel `rides`. Their other users are notified unless `cancelled_by` is None."""
    for ride in rides:
        ride.state, ride.cancelled_at = RideState.CANCELLED, get_now()
        ride.cancelled_by_role = ride.get_role(cancelled_by) if cancelled_by else None
        ride.share_each = Decimal(0)
    _complete_transition(session, rides)
    if cancelled_by:
        notify_neighbors(session, NotificationKind.RIDE_CANCELLED, rides, cancelled_by)


def reset_rides(session: Session, rides: Sequence[Ride]) -> None:
    """Return live `rides` to the scheduled state, from which the driver can start them again."""
    for ride in rides:
        ride.state = RideState.SCHEDULED
    _complete_transition(session, rides)
    # Last, because `_complete_transition` reads `started_at` to expire the set-off notification.
    for ride in rides:
        ride.started_at = ride.driver_arrived_at = None


def group_rides_by_neighbor(rides: Iterable[Ride], user_id: UUID) -> dict[UUID | None, list[Ride]]:
    groups: dict[UUID | None, list[Ride]] = defaultdict(list)
    for ride in rides:
        groups[ride.get_neighbor_id(user_id)].append(ride)
    return groups


def notify_neighbors(
    session: Session,
    kind: NotificationKind,
    rides: Iterable[Ride],
    user_id: UUID,
    amount: Decimal | None = None,
) -> None:
    """Send one notification to each neighbor who shares any of `rides` with `user_id`."""
    drafts = (
        NotificationDraft(
            user_id=neighbor_id,
            kind=kind,
            neighbor_id=user_id,
            request_id=shared_rides[0].request_id,
            ride_id=shared_rides[0].id,
            ride_date=get_local_date(shared_rides[0].meet_at),
            ride_count=len(shared_rides),
            amount=amount,
        )
        for neighbor_id, shared_rides in group_rides_by_neighbor(rides, user_id).items()
    )
    create_notifications(session, *drafts)


def _complete_transition(session: Session, rides: Sequence[Ride]) -> None:
    for ride in rides:
        session.execute(delete(DriverLocation).where(DriverLocation.ride_id == ride.id))
        if ride.started_at or ride.confirmation_requested_at:
            expire_ride_notifications(session, ride.id, ride.user_ids)
        recount_occurrence(session, ride)
        publish_ride_state(session, ride, *ride.user_ids)
