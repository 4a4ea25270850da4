from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.rides import schemas
from esquina.rides.models import ACTIVE_STATES, Ride
from esquina.rides.public_users import load_public_users
from esquina.rides.queries import list_occurrence_rides
from esquina.rides.return_rides import find_rides_without_return
from esquina.rides.timing import EARLY_START_THRESHOLD, needs_confirmation
from esquina.trips.cost import WEAR_PER_MILE, calculate_cost_split, calculate_max_share
from esquina.trips.models import Role
from esquina.users.models import User


def present_ride_detail(session: Session, viewer: User, ride: Ride) -> schemas.RideDetail:
    rides = [ride]
    if ride.driver_id == viewer.id:
        occurrence_rides = list_occurrence_rides(session, ride.driver_trip_id, ride.ride_date)
        rides += [other for other in occurrence_rides if other is not ride]
    presented_ride, *other_rides = present_rides(session, viewer, rides)
    return schemas.RideDetail(**vars(presented_ride), other_rides=other_rides)


def present_rides(session: Session, viewer: User, rides: Sequence[Ride]) -> list[schemas.Ride]:
    now = get_now()
    neighbors = load_public_users(
        session, viewer.id, (ride.get_neighbor_id(viewer.id) for ride in rides)
    )
    license_plates = _load_license_plates(session, viewer, rides)
    ride_ids_without_return = find_rides_without_return(session, viewer, rides)

    presented_rides = []
    for ride in rides:
        role = ride.get_role(viewer.id)
        neighbor = neighbors.get(ride.get_neighbor_id(viewer.id))
        user_ids = {role: viewer.id, role.opposite: neighbor.id if neighbor else None}
        presented_rides.append(
            schemas.Ride(
                **vars(schemas.RideColumns.model_validate(ride)),
                driver_id=user_ids[Role.DRIVER],
                driver_trip_id=ride.driver_trip_id if user_ids[Role.DRIVER] else None,
                rider_id=user_ids[Role.RIDER],
                role=role,
                neighbor=neighbor,
                license_plate=license_plates.get(ride.id),
                my_trip_id=ride.driver_trip_id if role is Role.DRIVER else ride.rider_trip_id,
                my_trip_date=ride.ride_date if role is Role.DRIVER else ride.rider_date,
                early_start_before=ride.meet_at - EARLY_START_THRESHOLD,
                needs_confirmation=needs_confirmation(ride, now),
                is_return_ride_missing=ride.id in ride_ids_without_return,
                cost_split=_present_cost_split(ride),
                settled=ride.settled_at is not None,
                settled_by=user_ids[ride.settled_by_role] if ride.settled_by_role else None,
            )
        )
    return presented_rides


def _present_cost_split(ride: Ride) -> schemas.CostSplit:
    split = calculate_cost_split(ride.cost_basis, ride.rider_count)
    return schemas.CostSplit(
        mpg=float(ride.mpg),
        fuel_price_per_gal=ride.fuel_price_per_gal,
        wear_per_mile=WEAR_PER_MILE,
        fuel_cost=split.fuel_cost,
        wear_cost=split.wear_cost,
        rider_count=ride.rider_count,
        driver_share=split.driver_share,
        max_share=calculate_max_share(ride.cost_basis),
    )


def _load_license_plates(
    session: Session, viewer: User, rides: Sequence[Ride]
) -> dict[UUID, str | None]:
    """Return the driver's plate by ride ID, for the active rides in which `viewer` is the rider."""
    ride_ids = [
        ride.id for ride in rides if ride.rider_id == viewer.id and ride.state in ACTIVE_STATES
    ]
    if not ride_ids:
        return {}
    query = select(Ride.id, User.license_plate).join(User, User.id == Ride.driver_id)
    return dict(session.execute(query.where(Ride.id.in_(ride_ids))).all())
