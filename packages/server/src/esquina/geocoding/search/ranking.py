"""Orders candidates, merges duplicates, and states how far each result can be trusted."""

from collections.abc import Iterable

from sqlalchemy.orm import Session

from esquina.core.geometry import Point, calculate_distance_miles
from esquina.geocoding.areas import list_area_names
from esquina.geocoding.schemas import GeocodePrecision, GeocodeResult
from esquina.geocoding.search.candidate import Candidate
from esquina.geocoding.search.localities import SearchScope
from esquina.geocoding.search.spelling import MatchQuality
from esquina.geocoding.service_area import is_in_service_area

MAX_RESULT_COUNT = 8

# Breaks ties between namesakes: "1st & Broadway" most often means the one Downtown.
_CITY_HALL = Point(34.0537, -118.2427)
_SAME_LOCATION_MILES = 0.25
_POINT_PRECISIONS = (GeocodePrecision.ADDRESS, GeocodePrecision.INTERSECTION)
_PIN_PRECISIONS = (GeocodePrecision.STREET, GeocodePrecision.AREA, GeocodePrecision.ZIP)


def rank_candidates(
    session: Session, candidates: Iterable[Candidate], scope: SearchScope
) -> list[Candidate]:
    """Return those of `candidates` that are in `scope`, best first."""
    typed_names = {locality.place.name for locality in scope.localities}
    in_scope = [
        candidate
        for candidate in _merge_duplicates(candidates)
        if candidate.zip_code in typed_names or scope.contains_point(candidate.point)
    ]
    points = [candidate.point for candidate in in_scope] if typed_names else []
    area_names_by_point = dict(zip(points, list_area_names(session, points), strict=True))

    def build_sort_key(candidate: Candidate) -> tuple[float, ...]:
        return (
            candidate.quality,
            candidate.lacks_connector,
            candidate.precision not in _POINT_PRECISIONS,
            candidate.precision is GeocodePrecision.STREET,
            candidate.zip_code not in typed_names,
            area_names_by_point.get(candidate.point) not in typed_names,
            candidate.lacks_typed_direction,
            candidate.is_approximate,
            scope.calculate_distance_miles(candidate.point),
            candidate.priority,
            calculate_distance_miles(candidate.point, _CITY_HALL),
        )

    matches = [item for item in in_scope if item.quality is not MatchQuality.MISMATCH]
    return sorted(matches or in_scope, key=build_sort_key)


def build_results(
    session: Session, candidates: list[Candidate], scope: SearchScope
) -> list[GeocodeResult]:
    """Return the first of `candidates` that differ in label or area."""
    candidates = [
        item for item in candidates[: 2 * MAX_RESULT_COUNT] if is_in_service_area(item.point)
    ]
    area_names = list_area_names(session, [candidate.point for candidate in candidates])
    results: dict[tuple[str, str], GeocodeResult] = {}
    for candidate, area_name in zip(candidates, area_names, strict=True):
        is_uncertain = candidate.quality is MatchQuality.MISMATCH or scope.has_unknown_locality
        result = GeocodeResult(
            label=candidate.label,
            area=candidate.area_name or area_name,
            lat=candidate.point.lat,
            lng=candidate.point.lng,
            precision=candidate.precision,
            is_approximate=candidate.is_approximate or is_uncertain,
            needs_pin=candidate.precision in _PIN_PRECISIONS,
        )
        results.setdefault((result.label, result.area), result)
    return list(results.values())[:MAX_RESULT_COUNT]


def _merge_duplicates(candidates: Iterable[Candidate]) -> list[Candidate]:
    """Keep the best candidate of each label and location, such as of a block's two sides."""
    candidates_by_label: dict[str, list[Candidate]] = {}
    for candidate in sorted(candidates, key=lambda item: (item.quality, item.priority)):
        namesakes = candidates_by_label.setdefault(candidate.label, [])
        distances = (calculate_distance_miles(candidate.point, item.point) for item in namesakes)
        if all(distance > _SAME_LOCATION_MILES for distance in distances):
            namesakes.append(candidate)
    return [candidate for namesakes in candidates_by_label.values() for candidate in namesakes]
