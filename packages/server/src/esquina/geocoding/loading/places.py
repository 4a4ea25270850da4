"""Loads the bundled areas, landmarks and ZIP codes."""

from collections.abc import Iterator
from dataclasses import dataclass
from heapq import nsmallest
from math import dist

from sqlalchemy.orm import Session

from esquina.core.geometry import METERS_PER_MILE, Point
from esquina.geocoding.data_files import DATA_DIRECTORY, read_csv_rows, split_list_field
from esquina.geocoding.loading.tables import replace_rows
from esquina.geocoding.models import PlaceKind
from esquina.geocoding.normalization import build_place_key, normalize_place_words, split_words
from esquina.geocoding.projection import project_point
from esquina.geocoding.service_area import is_in_service_area

_DEFAULT_RADIUS_MILES = 1.5
_RADIUS_MILES_BY_KIND = {PlaceKind.DISTRICT: 4.0, PlaceKind.REGION: 28.0}
# ZIP codes are larger where they are sparse, so one reaches as far as its nth nearest neighbor.
_ZIP_NEIGHBOR_COUNT = 4


@dataclass(frozen=True)
class _PlaceRecord:
    kind: PlaceKind
    name: str
    aliases: list[str]
    points: list[Point]
    radius_miles: float = _DEFAULT_RADIUS_MILES


def replace_places(session: Session) -> None:
    places = [*_read_areas(), *_read_landmarks(), *_read_zip_codes()]
    place_rows = (
        (place_id, place.kind.value, place.name, *place.points[0], place.radius_miles)
        for place_id, place in enumerate(places)
    )
    name_rows = (
        (place_id, search_key, words)
        for place_id, place in enumerate(places)
        for search_key, words in _build_search_names(place).items()
    )
    point_rows = (
        (place.name, *point)
        for place in places
        if place.kind in (PlaceKind.CITY, PlaceKind.NEIGHBORHOOD)
        for point in dict.fromkeys(place.points)
    )
    replace_rows(session, "places", "id, kind, name, lat, lng, radius_miles", place_rows)
    replace_rows(session, "place_names", "place_id, search_key, words", name_rows)
    replace_rows(session, "area_points", "area_name, lat, lng", point_rows)


def _build_search_names(place: _PlaceRecord) -> dict[str, str]:
    """Return the space-separated words of the name and of each alias, by search key."""
    word_lists = [split_words(name) for name in [place.name, *place.aliases]]
    return {build_place_key(words): " ".join(normalize_place_words(words)) for words in word_lists}


def _read_areas() -> Iterator[_PlaceRecord]:
    for row in read_csv_rows(DATA_DIRECTORY / "areas.csv"):
        kind = PlaceKind(row["kind"])
        points = [Point(*map(float, point.split())) for point in split_list_field(row["points"])]
        radius_miles = _RADIUS_MILES_BY_KIND.get(kind, _DEFAULT_RADIUS_MILES)
        yield _PlaceRecord(
            kind, row["name"], split_list_field(row["aliases"]), points, radius_miles
        )


def _read_landmarks() -> Iterator[_PlaceRecord]:
    for row in read_csv_rows(DATA_DIRECTORY / "landmarks.csv"):
        aliases = split_list_field(row["aliases"])
        yield _PlaceRecord(PlaceKind.LANDMARK, row["name"], aliases, [_parse_point(row)])


def _read_zip_codes() -> Iterator[_PlaceRecord]:
    rows = read_csv_rows(DATA_DIRECTORY / "zip_codes.csv")
    centroids = [project_point(_parse_point(row)) for row in rows]
    for row, centroid in zip(rows, centroids, strict=True):
        point = _parse_point(row)
        kind = PlaceKind.ZIP if is_in_service_area(point) else PlaceKind.OUTSIDE
        distances = (dist(centroid, other) for other in centroids if other != centroid)
        radius_miles = nsmallest(_ZIP_NEIGHBOR_COUNT, distances)[-1] / METERS_PER_MILE
        yield _PlaceRecord(
            kind, row["zip_code"], [], [point], max(radius_miles, _DEFAULT_RADIUS_MILES)
        )


def _parse_point(row: dict[str, str]) -> Point:
    return Point(float(row["lat"]), float(row["lng"]))
