"""Points and distances on a spherical Earth."""

from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

import polyline

EARTH_RADIUS_MILES = 3958.8
METERS_PER_MILE = 1609.344
STORED_DECIMALS = 3
PUBLIC_DECIMALS = 2

_ARC_SEGMENT_COUNT = 16
_ARC_HEIGHT_RATIO = 0.12


class Point(NamedTuple):
    lat: float
    lng: float


def round_point(point: Point, decimals: int) -> Point:
    """Round as PostgreSQL's `round(value * scale) / scale` does, so that queries agree on ties."""
    scale = 10.0**decimals
    return Point(round(point.lat * scale) / scale, round(point.lng * scale) / scale)


def calculate_distance_miles(start: Point, end: Point) -> float:
    """Return the great-circle distance, by the haversine formula."""
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_MILES * asin(min(1, sqrt(haversine)))


def encode_arc(start: Point, end: Point) -> str:
    """Return an encoded polyline that curves from `start` to `end`, so it is not read as a road."""
    lat_span, lng_span = end.lat - start.lat, end.lng - start.lng
    points = []
    for index in range(_ARC_SEGMENT_COUNT + 1):
        fraction = index / _ARC_SEGMENT_COUNT
        height = 4 * _ARC_HEIGHT_RATIO * fraction * (1 - fraction)
        points.append(
            (
                start.lat + lat_span * fraction - lng_span * height,
                start.lng + lng_span * fraction + lat_span * height,
            )
        )
    return str(polyline.encode(points))
