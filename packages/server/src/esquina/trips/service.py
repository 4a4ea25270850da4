"""Reads and writes trips. Changes that affect requests or rides are in `use_cases`."""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import Session, joinedload

from esquina.core.clock import get_local_date, get_now
from esquina.core.errors import ApiError
from esquina.core.outbox import TaskName, enqueue_task
from esquina.core.statements import build_any_id_filter
from esquina.geocoding.areas import get_area_name
from esquina.trips import errors
from esquina.trips.cost import estimate_road_miles
from esquina.trips.models import MatchScan, Role, Trip, TripStatus
from esquina.trips.round_trip_days import shift_to_return_days
from esquina.trips.route_grid import calculate_route_key
from esquina.trips.schedule import (
    build_schedule,
    has_schedule_ended,
    list_day_indexes,
)
from esquina.trips.schemas import ReturnTripCreate, TripCreate, TripUpdate, TripWindow
from esquina.trips.validation import parse_schedule, validate_trip, validate_window
from esquina.users.locks import lock_users
from esquina.users.models import User

MAX_TRIPS_PER_USER = 20
ARCHIVED_TRIP_VISIBILITY = timedelta(days=7)

_OWN_TRIPS_QUERY = (
    select(Trip)
    .where(
        Trip.owner_id == bindparam("owner_id"),
        Trip.deleted_at.is_(None),
        or_(Trip.single_date.is_(None), Trip.single_date >= bindparam("oldest_date")),
    )
    .order_by(Trip.status == TripStatus.ARCHIVED, Trip.start_minute, Trip.created_at)
)
_TRIPS_WITH_OWNERS_QUERY = (
    select(Trip)
    .where(build_any_id_filter(Trip.id, "trip_ids"))
    .options(joinedload(Trip.owner, innerjoin=True))
)


def get_own_trip(session: Session, owner: User, trip_id: UUID) -> Trip:
    trip = session.get(Trip, trip_id)
    if trip is None or trip.owner_id != owner.id or trip.deleted_at:
        raise ApiError(errors.TRIP_NOT_FOUND)
    return trip


def lock_own_trip(session: Session, owner: User, trip_id: UUID) -> Trip:
    """Like `get_own_trip`, with a row lock that excludes `archive_past_trips`."""
    trip = get_own_trip(session, owner, trip_id)
    # `refresh` would discard the caller's pending changes to `trip`.
    session.flush()
    session.refresh(trip, with_for_update={"key_share": True})
    return trip


def list_own_trips(session: Session, owner: User) -> Sequence[Trip]:
    """Return the owner's trips by departure time, followed by the recently archived ones."""
    oldest_date = get_local_date(get_now()) - ARCHIVED_TRIP_VISIBILITY
    parameters = {"owner_id": owner.id, "oldest_date": oldest_date}
    return session.scalars(_OWN_TRIPS_QUERY, parameters).all()


def load_trips(session: Session, trip_ids: Iterable[UUID | None]) -> dict[UUID | None, Trip]:
    """Return the trips, with their owners, by ID."""
    unique_ids = list(set(trip_ids))
    if not unique_ids:
        return {}
    trips = session.scalars(_TRIPS_WITH_OWNERS_QUERY, {"trip_ids": unique_ids})
    return {trip.id: trip for trip in trips}


def find_return_trip(session: Session, owner: User, outbound: Trip) -> Trip | None:
    trips = list_own_trips(session, owner)
    return next((trip for trip in trips if trip.outbound_trip_id == outbound.id), None)


def find_linked_trip(session: Session, owner: User, trip: Trip) -> Trip | None:
    """Return the return trip of `trip`, or its outbound trip."""
    for other in list_own_trips(session, owner):
        if other.outbound_trip_id == trip.id or other.id == trip.outbound_trip_id:
            return other
    return None


def create_trip(session: Session, owner: User, body: TripCreate) -> Trip:
    """Store the outbound trip of `body`. The caller holds the lock on `owner`."""
    validate_trip(body)
    return _insert_trip(session, owner, Trip(id=body.id), body)


def create_return_trip(
    session: Session,
    owner: User,
    outbound_trip_id: UUID,
    body: ReturnTripCreate,
    window_field: str = "windowEnd",
) -> Trip:
    """The caller holds the lock on `owner`."""
    outbound = get_own_trip(session, owner, outbound_trip_id)
    if outbound.outbound_trip_id or find_return_trip(session, owner, outbound):
        raise ApiError(errors.RETURN_TRIP_EXISTS)
    fields = build_return_trip_fields(outbound, body, window_field)
    return _insert_trip(session, owner, Trip(id=body.id, outbound_trip_id=outbound.id), fields)


def build_return_trip_fields(outbound: Trip, window: TripWindow, window_field: str) -> TripUpdate:
    """Reverse `outbound`. An invalid `window` is reported under `window_field`."""
    days = outbound.single_date or list_day_indexes(outbound.day_mask)
    schedule = build_schedule(window.window_start, window.window_end, days)
    validate_window(schedule, window_field)
    schedule = shift_to_return_days(outbound.schedule, schedule)
    if has_schedule_ended(schedule, get_now()):
        raise ApiError(errors.DATE_IN_PAST, window_field)
    return TripUpdate(
        role=outbound.role,
        origin_label=outbound.dest_label,
        origin_lat=outbound.dest_lat,
        origin_lng=outbound.dest_lng,
        dest_label=outbound.origin_label,
        dest_lat=outbound.origin_lat,
        dest_lng=outbound.origin_lng,
        window_start=window.window_start,
        window_end=window.window_end,
        days=schedule.weekly_day_indexes,
        date=schedule.single_date,
        seats_total=outbound.seats_total,
    )


def apply_trip_fields(session: Session, trip: Trip, body: TripUpdate) -> None:
    """Copy a validated `body` to `trip`, with the columns that derive from it."""
    trip.origin_area = get_area_name(session, body.origin)
    trip.dest_area = get_area_name(session, body.destination)
    trip.origin_label, trip.dest_label = body.origin_label, body.dest_label
    trip.origin_lat, trip.origin_lng = body.origin
    trip.dest_lat, trip.dest_lng = body.destination
    trip.route_key = calculate_route_key(body.origin, body.destination)
    trip.distance_miles = estimate_road_miles(body.origin, body.destination)
    trip.schedule = parse_schedule(body)
    trip.role = body.role
    trip.seats_total = body.seats_total if body.role is Role.DRIVER else None


def resume_trip(session: Session, owner: User, trip_id: UUID) -> Trip:
    lock_users(session, owner.id)
    trip = get_own_trip(session, owner, trip_id)
    if trip.status is TripStatus.PAUSED:
        trip.status = TripStatus.OPEN
        enqueue_match_scan(session, trip.id)
    return trip


def validate_trip_count(session: Session, owner: User) -> None:
    """Raise unless `owner` can have one more trip that is not archived."""
    trips = list_own_trips(session, owner)
    if sum(trip.status is not TripStatus.ARCHIVED for trip in trips) >= MAX_TRIPS_PER_USER:
        raise ApiError(errors.TRIP_LIMIT_REACHED, limit=MAX_TRIPS_PER_USER)


def enqueue_match_scan(session: Session, trip_id: UUID) -> None:
    """Have the worker notify the new matches of `trip_id`, so that the request does not wait."""
    session.add(MatchScan(trip_id=trip_id))
    enqueue_task(session, TaskName.NOTIFY_NEW_MATCHES)


def archive_past_trips(session: Session) -> None:
    now = get_now()
    query = select(Trip).where(
        Trip.single_date <= get_local_date(now), Trip.status != TripStatus.ARCHIVED
    )
    for trip in session.scalars(query.with_for_update(key_share=True, skip_locked=True)):
        if has_schedule_ended(trip.schedule, now):
            trip.status = TripStatus.ARCHIVED


def _insert_trip(session: Session, owner: User, trip: Trip, fields: TripUpdate) -> Trip:
    if owner.first_name is None:
        raise ApiError(errors.PROFILE_REQUIRED)
    validate_trip_count(session, owner)
    trip.owner_id, trip.status = owner.id, TripStatus.OPEN
    apply_trip_fields(session, trip, fields)
    session.add(trip)
    session.flush()
    enqueue_match_scan(session, trip.id)
    return trip
