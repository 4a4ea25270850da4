"""An equirectangular projection to meters, accurate to 1% across the county, for Shapely."""

from collections.abc import Iterable

import shapely
from shapely.affinity import scale
from shapely.geometry.base import BaseGeometry

from esquina.core.geometry import Point

_METERS_PER_DEGREE_LAT = 111_195
_METERS_PER_DEGREE_LNG = _METERS_PER_DEGREE_LAT * 0.828


def project_point(point: Point) -> tuple[float, float]:
    return point.lng * _METERS_PER_DEGREE_LNG, point.lat * _METERS_PER_DEGREE_LAT


def project_path(path: Iterable[Point]) -> shapely.LineString:
    return shapely.LineString([project_point(point) for point in path])


def project_geometry(geometry: BaseGeometry) -> BaseGeometry:
    """Project a geometry whose coordinates are (longitude, latitude), as in GeoJSON."""
    return scale(geometry, _METERS_PER_DEGREE_LNG, _METERS_PER_DEGREE_LAT, origin=(0, 0))


def unproject_point(x: float, y: float) -> Point:
    return Point(round(y / _METERS_PER_DEGREE_LAT, 5), round(x / _METERS_PER_DEGREE_LNG, 5))
