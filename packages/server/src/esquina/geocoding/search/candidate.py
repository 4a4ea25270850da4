from dataclasses import dataclass

from esquina.core.geometry import Point
from esquina.geocoding.schemas import GeocodePrecision
from esquina.geocoding.search.spelling import MatchQuality

# Bounds the work of a short prefix. Each query orders its rows so that the best ones are kept.
MAX_CANDIDATE_COUNT = 100


@dataclass(frozen=True)
class Candidate:
    """A gazetteer entry that matches the query, before ranking."""

    label: str
    point: Point
    precision: GeocodePrecision
    quality: MatchQuality = MatchQuality.EXACT
    is_approximate: bool = True
    priority: int = 0
    """Orders equally good matches of one precision, lowest first."""
    zip_code: str | None = None
    area_name: str | None = None
    """Set for a place that is its own area. Otherwise `point` decides."""
    lacks_connector: bool = False
    """An intersection that was typed without "and", as "Huntington Park" could be."""
    lacks_typed_direction: bool = False
    """The query has a direction, such as "E", and the street's name has none."""
