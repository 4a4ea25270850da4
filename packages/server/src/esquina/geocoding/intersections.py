"""Intersections near a point: suggestions for a meeting, and the name of a map pin."""

from math import ceil

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, aliased

from esquina.core.geometry import Point, calculate_distance_miles
from esquina.core.statements import inline_constant
from esquina.geocoding import schemas
from esquina.geocoding.areas import get_area_name, list_area_names
from esquina.geocoding.models import Intersection, Street
from esquina.geocoding.service_area import is_in_service_area

MAX_SUGGESTION_COUNT = 5
MAX_SUGGESTION_DISTANCE_MILES = 0.8
MAX_PIN_LABEL_DISTANCE_MILES = 0.25
# 3 mph, along streets that are 1.25 times as long as the straight line.
WALKING_MINUTES_PER_MILE = 25

# A divided road or a change of directional prefix stores one intersection as several rows.
_CANDIDATE_ROW_COUNT = 4 * MAX_SUGGESTION_COUNT

CrossStreet = aliased(Street, name="cross_streets")
INTERSECTIONS_WITH_STREETS = (
    select(Intersection, Street, CrossStreet)
    .join_from(Intersection, Street, Street.id == Intersection.street_id)
    .join(CrossStreet, CrossStreet.id == Intersection.cross_street_id)
)
_NEAREST_QUERY = (
    INTERSECTIONS_WITH_STREETS.where(Intersection.is_canonical)
    .order_by(Intersection.build_distance_order(bindparam("lat"), bindparam("lng")))
    .limit(inline_constant(_CANDIDATE_ROW_COUNT))
)
_NEAREST_ON_MAIN_STREET_QUERY = _NEAREST_QUERY.where(Intersection.is_on_main_street)


def format_intersection_label(street: Street, cross_street: Street) -> str:
    return f"{street.short_name} & {cross_street.short_name}"


def find_nearest_intersections(session: Session, point: Point) -> list[schemas.Intersection]:
    """Return intersections near `point`, nearest first, on main streets if there are any."""
    return _find_intersections(
        session, point, MAX_SUGGESTION_DISTANCE_MILES, main_streets_only=True
    ) or _find_intersections(session, point, MAX_SUGGESTION_DISTANCE_MILES)


def reverse_geocode(session: Session, point: Point) -> schemas.ReverseGeocodeResult:
    if not is_in_service_area(point):
        return schemas.ReverseGeocodeResult(
            label=None, area=None, nearest_intersection=None, is_in_service_area=False
        )
    area_name = get_area_name(session, point)
    nearest = next(iter(_find_intersections(session, point, MAX_PIN_LABEL_DISTANCE_MILES)), None)
    return schemas.ReverseGeocodeResult(
        label=nearest.label if nearest else area_name,
        area=area_name,
        nearest_intersection=nearest,
        is_in_service_area=True,
    )


def _find_intersections(
    session: Session, point: Point, max_distance_miles: float, *, main_streets_only: bool = False
) -> list[schemas.Intersection]:
    query = _NEAREST_ON_MAIN_STREET_QUERY if main_streets_only else _NEAREST_QUERY
    rows = session.execute(query, point._asdict()).all()
    area_names = list_area_names(session, [intersection.point for intersection, _, _ in rows])

    intersections_by_label: dict[str, schemas.Intersection] = {}
    for (intersection, street, cross_street), area_name in zip(rows, area_names, strict=True):
        label = format_intersection_label(street, cross_street)
        reversed_label = format_intersection_label(cross_street, street)
        distance_miles = calculate_distance_miles(point, intersection.point)
        is_duplicate = label in intersections_by_label or reversed_label in intersections_by_label
        if distance_miles <= max_distance_miles and not is_duplicate:
            intersections_by_label[label] = schemas.Intersection(
                label=label,
                area=area_name,
                lat=intersection.lat,
                lng=intersection.lng,
                walking_minutes=max(1, ceil(distance_miles * WALKING_MINUTES_PER_MILE)),
                is_approximate=street.is_approximate,
            )
    return list(intersections_by_label.values())[:MAX_SUGGESTION_COUNT]
