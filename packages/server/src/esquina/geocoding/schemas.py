from enum import StrEnum, auto
from typing import Annotated

from pydantic import StringConstraints

from esquina.core.pagination import Page
from esquina.core.schemas import NORMALIZE_LINE, Latitude, Longitude, Schema


class GeocodePrecision(StrEnum):
    ADDRESS = auto()
    INTERSECTION = auto()
    LANDMARK = auto()
    STREET = auto()
    AREA = auto()
    ZIP = auto()


class GeocodeQuery(Schema):
    q: Annotated[str, StringConstraints(max_length=200), NORMALIZE_LINE]


class PointQuery(Schema):
    lat: Latitude
    lng: Longitude


class GeocodeResult(Schema):
    label: str
    area: str
    """The neighborhood or city. It equals `label` when the result is that area itself."""
    lat: float
    lng: float
    precision: GeocodePrecision
    is_approximate: bool
    """The user must see the point on the map, to confirm or move it."""
    needs_pin: bool
    """The point is only the middle of a street, area or ZIP code, so the user must place a pin."""


class GeocodeResultPage(Page[GeocodeResult]):
    is_outside_service_area: bool
    """The query names a known place outside the county. `items` may hold namesakes inside it."""


class Intersection(Schema):
    label: str
    """Two street names joined by ` & `, such as `York Blvd & Avenue 50`."""
    area: str
    lat: float
    lng: float
    walking_minutes: int
    is_approximate: bool


class IntersectionPage(Page[Intersection]):
    pass


class ReverseGeocodeResult(Schema):
    label: str | None
    """The nearest intersection if one is near, else the area. Null outside the service area."""
    area: str | None
    """Null outside the service area."""
    nearest_intersection: Intersection | None
    is_in_service_area: bool
