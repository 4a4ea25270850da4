"""Totals over a user's ended rides: what is owed per neighbor, and what was saved."""

from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from esquina.rides import schemas
from esquina.rides.models import Ride, RideState
from esquina.rides.public_users import load_public_users
from esquina.rides.queries import build_participant_filter, find_rides
from esquina.users.models import User


def calculate_net_amount(rides: Iterable[Ride], user_id: UUID) -> Decimal:
    """Return the shares that `user_id` is owed as a driver, less those owed as a rider."""
    shares = (ride.share_each if ride.driver_id == user_id else -ride.share_each for ride in rides)
    return sum(shares, Decimal(0))


def list_balances(session: Session, user: User) -> list[schemas.Balance]:
    rides = find_rides(
        session,
        build_participant_filter([user.id]),
        Ride.state == RideState.ENDED,
        Ride.settled_at.is_(None),
    )
    neighbors = load_public_users(
        session, user.id, (ride.get_neighbor_id(user.id) for ride in rides)
    )
    ride_groups: dict[UUID, list[Ride]] = defaultdict(list)
    for ride in rides:
        # Deleted accounts have no ID. Grouping by request keeps two of them from being netted.
        ride_groups[ride.get_neighbor_id(user.id) or ride.request_id].append(ride)
    return [
        schemas.Balance(
            # No response may contain the ID of a blocked or suspended neighbor.
            id=group_key if group_key in neighbors else balance_rides[0].request_id,
            neighbor=neighbors.get(group_key),
            amount=calculate_net_amount(balance_rides, user.id),
            rides=[_build_balance_ride(ride, user) for ride in balance_rides],
        )
        for group_key, balance_rides in ride_groups.items()
    ]


def summarize_rides(session: Session, user: User) -> schemas.RideSummary:
    """Sum the ended occurrences. The saving on each is its total less the user's own part."""
    saving = case(
        (Ride.driver_id == user.id, Ride.share_each), else_=Ride.cost_total - Ride.share_each
    )
    occurrence_key = case((Ride.driver_id == user.id, Ride.driver_trip_id), else_=Ride.id)
    occurrences = (
        select(func.max(Ride.distance_miles).label("miles"), func.sum(saving).label("saving"))
        .where(build_participant_filter([user.id]), Ride.state == RideState.ENDED)
        .group_by(occurrence_key, Ride.ride_date)
        .subquery()
    )
    ride_count, miles, money_saved = session.execute(
        select(func.count(), func.sum(occurrences.c.miles), func.sum(occurrences.c.saving))
    ).one()
    return schemas.RideSummary(
        ride_count=ride_count, miles_shared=miles or 0, money_saved=money_saved or Decimal(0)
    )


def _build_balance_ride(ride: Ride, user: User) -> schemas.BalanceRide:
    return schemas.BalanceRide(
        id=ride.id,
        role=ride.get_role(user.id),
        meet_at=ride.meet_at,
        dest_area=ride.dest_area,
        share_each=ride.share_each,
    )
