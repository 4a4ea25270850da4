"""The driver's latest point during a live ride, and the ETA that follows from it."""

from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.orm import Session

from esquina.core.clock import get_now
from esquina.core.errors import ApiError
from esquina.core.geometry import METERS_PER_MILE, Point, calculate_distance_miles, encode_arc
from esquina.core.outbox import publish_event
from esquina.rides import errors, schemas
from esquina.rides.models import DriverLocation, Ride, RideState
from esquina.rides.queries import build_ride_query, build_state_filter, get_ride
from esquina.rides.timing import estimate_travel_minutes
from esquina.users.locks import lock_users
from esquina.users.models import User

ARRIVAL_RADIUS_MILES = 120 / METERS_PER_MILE

_LIVE_RIDES_WITH_LOCATIONS_QUERY = (
    build_ride_query(Ride.driver_id == bindparam("driver_id"), build_state_filter(RideState.LIVE))
    .add_columns(DriverLocation)
    .outerjoin(DriverLocation)
)


def update_driver_location(
    session: Session, driver: User, update: schemas.DriverLocationUpdate
) -> None:
    """Store and publish `update` for each live ride that `driver` drives; drop it if none is."""
    lock_users(session, driver.id)
    now = get_now()
    rows = session.execute(_LIVE_RIDES_WITH_LOCATIONS_QUERY, {"driver_id": driver.id})
    for ride, stored_location in rows:
        distance_miles = calculate_distance_miles(Point(update.lat, update.lng), ride.meet_point)
        location = stored_location or DriverLocation(
            ride_id=ride.id, initial_distance_miles=distance_miles
        )
        location.lat, location.lng, location.heading = update.lat, update.lng, update.heading
        location.updated_at = now
        session.add(location)
        if ride.driver_arrived_at is None and distance_miles <= ARRIVAL_RADIUS_MILES:
            ride.driver_arrived_at = now
        event = schemas.DriverLocationEvent(location=_build_location_schema(ride, location))
        publish_event(session, event, *ride.user_ids)


def update_ride_location(
    session: Session, user: User, ride_id: UUID, update: schemas.DriverLocationUpdate
) -> None:
    """Like `update_driver_location`, but raises unless `user` is driving `ride_id`."""
    ride = get_ride(session, user, ride_id)
    if ride.driver_id != user.id:
        raise ApiError(errors.DRIVER_ONLY)
    if ride.state is not RideState.LIVE:
        raise ApiError(errors.RIDE_NOT_LIVE)
    update_driver_location(session, user, update)


def get_driver_location(
    session: Session, user: User, ride_id: UUID
) -> schemas.DriverLocation | None:
    ride = get_ride(session, user, ride_id)
    location = session.get(DriverLocation, ride.id)
    if location is None or ride.state is not RideState.LIVE:
        return None
    return _build_location_schema(ride, location)


def delete_orphaned_locations(session: Session) -> None:
    session.execute(
        delete(DriverLocation).where(
            DriverLocation.ride_id == Ride.id, Ride.state != RideState.LIVE
        )
    )


def _build_location_schema(ride: Ride, location: DriverLocation) -> schemas.DriverLocation:
    point = Point(location.lat, location.lng)
    distance_miles = calculate_distance_miles(point, ride.meet_point)
    has_arrived = ride.driver_arrived_at is not None
    initial_distance_miles = max(location.initial_distance_miles, ARRIVAL_RADIUS_MILES)
    return schemas.DriverLocation(
        ride_id=ride.id,
        lat=location.lat,
        lng=location.lng,
        heading=location.heading,
        updated_at=location.updated_at,
        age_seconds=int((get_now() - location.updated_at).total_seconds()),
        has_arrived=has_arrived,
        eta_minutes=None if has_arrived else estimate_travel_minutes(distance_miles),
        progress=1 if has_arrived else max(0, 1 - distance_miles / initial_distance_miles),
        polyline=None if has_arrived else encode_arc(point, ride.meet_point),
    )
