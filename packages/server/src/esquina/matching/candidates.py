"""The SQL part of matching: open trips with near ends, an overlapping window and a shared weekday.

The constants are inline because psycopg parses a statement anew on each execution if it has more
than 50 parameters or 4,096 bytes.
"""

from collections.abc import Iterator
from datetime import date
from math import cos, degrees, radians
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Executable,
    Integer,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    case,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from esquina.core.clock import get_local_date, get_now
from esquina.core.geometry import EARTH_RADIUS_MILES, PUBLIC_DECIMALS, Point
from esquina.core.statements import inline_constant
from esquina.matching.overlap import DAY_OFFSETS, MIN_OVERLAP_MINUTES
from esquina.rides.models import TripOccurrence
from esquina.trips.models import Role, Trip, TripStatus
from esquina.trips.route_grid import list_route_keys
from esquina.trips.schedule import MAX_WINDOW_MINUTES, MINUTES_PER_DAY, Schedule, shift_days
from esquina.users.visibility import build_not_blocked_filter

MATCH_RADIUS_MILES = 2.0


class MatchCriteria(NamedTuple):
    """The trip to match. Suggestions and date filters vary its role or schedule."""

    trip_id: UUID
    owner_id: UUID
    role: Role
    origin: Point
    destination: Point
    schedule: Schedule


class Candidate(NamedTuple):
    public_distance_miles: float
    """The sum over both ends, measured to the candidate's public points."""
    trip_id: UUID
    owner_id: UUID
    full_dates: list[date] | None
    """The dates on which the pair's driver has no seat."""
    start_minute: int
    end_minute: int
    day_mask: int
    single_date: date | None

    @property
    def schedule(self) -> Schedule:
        return Schedule(self.start_minute, self.end_minute, self.day_mask, self.single_date)


def build_criteria(trip: Trip) -> MatchCriteria:
    return MatchCriteria(
        trip.id, trip.owner_id, trip.role, trip.origin, trip.destination, trip.schedule
    )


def _build_distance(
    end_name: str, lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> ColumnElement[float]:
    """The SQL form of `calculate_distance_miles`, from the criteria's `end_name` point."""
    own_lat = bindparam(f"{end_name}_lat", type_=Double[float]())
    own_lng = bindparam(f"{end_name}_lng", type_=Double[float]())
    lat_term, lng_term = _build_haversine(lat - own_lat), _build_haversine(lng - own_lng)
    haversine = lat_term + func.cos(func.radians(own_lat)) * func.cos(func.radians(lat)) * lng_term
    half_angle = func.asin(func.sqrt(haversine), type_=Double[float]())
    return half_angle * inline_constant(2 * EARTH_RADIUS_MILES)


def _build_haversine(angle_degrees: ColumnElement[float]) -> ColumnElement[float]:
    half_angle = func.radians(angle_degrees) * inline_constant(0.5)
    return func.power(func.sin(half_angle), inline_constant(2))


def _build_near_filters(
    end_name: str, lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> list[ColumnElement[bool]]:
    """The bounding box excludes most rows before their distance is computed."""
    return [
        lat.between(bindparam(f"{end_name}_south"), bindparam(f"{end_name}_north")),
        lng.between(bindparam(f"{end_name}_west"), bindparam(f"{end_name}_east")),
        _build_distance(end_name, lat, lng) <= MATCH_RADIUS_MILES,
    ]


def _build_public_distance(
    end_name: str, lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> ColumnElement[float]:
    scale = inline_constant(10**PUBLIC_DECIMALS)
    public_lat = func.round(lat * scale, type_=Double[float]()) / scale
    public_lng = func.round(lng * scale, type_=Double[float]()) / scale
    return _build_distance(end_name, public_lat, public_lng)


def build_candidate_query(index_filter: ColumnElement[bool]) -> Executable:
    """`index_filter` selects the rows to examine; the other conditions decide the result."""
    origin = ("origin", Trip.origin_lat, Trip.origin_lng)
    destination = ("destination", Trip.dest_lat, Trip.dest_lng)
    driver_trip_id = case(
        (Trip.role == Role.DRIVER, Trip.id), else_=bindparam("own_trip_id", type_=Uuid())
    )
    full_dates = select(func.array_agg(TripOccurrence.ride_date)).where(
        TripOccurrence.trip_id == driver_trip_id,
        TripOccurrence.ride_date >= bindparam("today"),
        TripOccurrence.seats_available == inline_constant(0),
    )
    return select(
        _build_public_distance(*origin) + _build_public_distance(*destination),
        Trip.id,
        Trip.owner_id,
        full_dates.scalar_subquery(),
        Trip.start_minute,
        Trip.end_minute,
        Trip.day_mask,
        Trip.single_date,
    ).where(
        index_filter,
        Trip.status == inline_constant(TripStatus.OPEN),
        Trip.role == bindparam("role"),
        Trip.start_minute.between(bindparam("min_start_minute"), bindparam("max_start_minute")),
        Trip.end_minute >= bindparam("min_end_minute"),
        Trip.day_mask.bitwise_and(bindparam("day_mask")) != 0,
        *_build_near_filters(*origin),
        *_build_near_filters(*destination),
        Trip.owner_id != bindparam("owner_id"),
        build_not_blocked_filter(Trip.owner_id, bindparam("owner_id")),
    )


_NEARBY_QUERY = build_candidate_query(
    Trip.route_key == any_(bindparam("route_keys", type_=ARRAY(Integer)))
)


def find_candidates(session: Session, criteria: MatchCriteria) -> list[Candidate]:
    route_keys = list_route_keys(_build_box(criteria.origin), _build_box(criteria.destination))
    return run_candidate_query(session, _NEARBY_QUERY, criteria, route_keys=route_keys)


def run_candidate_query(
    session: Session, query: Executable, criteria: MatchCriteria, **index_parameters: object
) -> list[Candidate]:
    parameters: dict[str, Any] = {
        **index_parameters,
        **_build_end_parameters("origin", criteria.origin),
        **_build_end_parameters("destination", criteria.destination),
        "own_trip_id": criteria.trip_id,
        "owner_id": criteria.owner_id,
        "role": criteria.role.opposite,
        "today": get_local_date(get_now()),
    }
    return [
        Candidate._make(row)
        for window_parameters in _iterate_window_parameters(criteria.schedule)
        for row in session.execute(query, parameters | window_parameters).all()
    ]


def _build_box(center: Point) -> tuple[Point, Point]:
    """Return the southwest and northeast corners of a box that contains the match radius."""
    lat_radius = degrees(MATCH_RADIUS_MILES / EARTH_RADIUS_MILES)
    lng_radius = lat_radius / cos(radians(center.lat + lat_radius))
    return (
        Point(center.lat - lat_radius, center.lng - lng_radius),
        Point(center.lat + lat_radius, center.lng + lng_radius),
    )


def _build_end_parameters(end_name: str, point: Point) -> dict[str, float]:
    southwest, northeast = _build_box(point)
    return {
        f"{end_name}_lat": point.lat,
        f"{end_name}_lng": point.lng,
        f"{end_name}_south": southwest.lat,
        f"{end_name}_west": southwest.lng,
        f"{end_name}_north": northeast.lat,
        f"{end_name}_east": northeast.lng,
    }


def _iterate_window_parameters(schedule: Schedule) -> Iterator[dict[str, int]]:
    """Yield the bounds of an overlapping window for each day on which one can start."""
    for day_offset in DAY_OFFSETS:
        offset_minutes = day_offset * MINUTES_PER_DAY
        min_end_minute = schedule.start_minute + MIN_OVERLAP_MINUTES - offset_minutes
        min_start_minute = min_end_minute - MAX_WINDOW_MINUTES
        max_start_minute = schedule.end_minute - MIN_OVERLAP_MINUTES - offset_minutes
        if max_start_minute >= 0 and min_start_minute < MINUTES_PER_DAY:
            yield {
                "min_start_minute": min_start_minute,
                "max_start_minute": max_start_minute,
                "min_end_minute": min_end_minute,
                "day_mask": shift_days(schedule, day_offset).day_mask,
            }
