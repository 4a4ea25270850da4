"""The service area: the outline of Los Angeles County, with a tolerance for its coarseness."""

from functools import cache

import shapely

from esquina.core.errors import ApiError
from esquina.core.geometry import Point
from esquina.geocoding.data_files import DATA_DIRECTORY
from esquina.geocoding.errors import OUTSIDE_SERVICE_AREA
from esquina.geocoding.projection import project_geometry, project_point

TOLERANCE_METERS = 500


def is_in_service_area(point: Point) -> bool:
    return _read_county_outline().distance(shapely.Point(project_point(point))) <= TOLERANCE_METERS


def validate_service_area(point: Point, field: str) -> None:
    """Raise a 422 for the input `field` if `point` is outside the service area."""
    if not is_in_service_area(point):
        raise ApiError(OUTSIDE_SERVICE_AREA, field)


@cache
def _read_county_outline() -> shapely.geometry.base.BaseGeometry:
    return project_geometry(shapely.from_geojson((DATA_DIRECTORY / "county.geojson").read_bytes()))
