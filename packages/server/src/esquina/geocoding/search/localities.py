"""Resolves the city, neighborhood or ZIP code that a query ends with."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from itertools import groupby

from sqlalchemy import Executable, or_, select
from sqlalchemy.orm import Session

from esquina.core.geometry import Point, calculate_distance_miles
from esquina.geocoding.models import AreaPoint, Place, PlaceKind, PlaceName
from esquina.geocoding.normalization import build_place_key
from esquina.geocoding.search.query_cleanup import CONNECTOR, Words
from esquina.geocoding.search.query_parser import ParsedQuery, parse_address
from esquina.geocoding.search.spelling import (
    build_keys_condition,
    build_prefix_condition,
    join_keys,
    list_typo_corrections,
)

_COUNTY_ZIP_PREFIXES = (*map(str, range(900, 919)), "935")
_MIN_PREFIX_LENGTH = 4
# Shorter names are one edit from common words, as "Brea" is from "bread".
_MIN_OUTSIDE_TYPO_LENGTH = 6


@dataclass(frozen=True)
class Locality:
    place: Place
    points: list[Point]

    def calculate_distance_miles(self, point: Point) -> float:
        return min(calculate_distance_miles(point, own_point) for own_point in self.points)

    def contains_point(self, point: Point) -> bool:
        return self.calculate_distance_miles(point) <= self.place.radius_miles


@dataclass(frozen=True)
class SearchScope:
    """Where one interpretation of the query says that its subject is."""

    localities: list[Locality]
    """The typed ones that are in the county, starting with the ZIP code."""
    is_outside: bool
    has_unknown_locality: bool

    def calculate_distance_miles(self, point: Point) -> float:
        return sum(locality.calculate_distance_miles(point) for locality in self.localities)

    def contains_point(self, point: Point) -> bool:
        """One locality is enough, since postal cities and ZIP codes often disagree with areas."""
        return not self.localities or any(item.contains_point(point) for item in self.localities)

    def list_places(self) -> list[Place]:
        """A ZIP code goes last if it is centered outside the typed city."""
        places = [locality.place for locality in self.localities]
        return sorted(
            places,
            key=lambda place: (
                place.kind is PlaceKind.ZIP
                and not all(locality.contains_point(place.point) for locality in self.localities)
            ),
        )


class LocalityResolver:
    """Looks up the localities of all interpretations of a query in one SQL statement."""

    def __init__(self, session: Session, query: ParsedQuery, *, allow_typo: bool) -> None:
        names = {name for item in query.interpretations for name in item.locality_names}
        if query.zip_code:
            names.add(query.interpretations[0].subject)
        keys = [build_place_key(name) for name in names]
        self._zip_code = query.zip_code
        self._corrections_by_key = {
            key: list_typo_corrections(key)
            for key in keys
            if allow_typo and len(key) >= _MIN_PREFIX_LENGTH
        }
        keys += [query.zip_code] if query.zip_code else []
        self._localities_by_key = self._load_localities(session, keys) if keys else {}

    def find_locality(self, name: Words) -> Locality | None:
        key = build_place_key(name)
        if key in self._localities_by_key or key not in self._corrections_by_key:
            return self._localities_by_key.get(key)
        matches_by_id = {
            locality.place.id: locality
            for stored_key, locality in self._localities_by_key.items()
            if stored_key.startswith(key) or stored_key in self._corrections_by_key[key]
            if locality.place.kind is not PlaceKind.OUTSIDE
        }
        return matches_by_id.popitem()[1] if len(matches_by_id) == 1 else None

    def build_scope(self, subject: Words, names: Sequence[Words]) -> SearchScope:
        zip_locality = self._localities_by_key.get(self._zip_code or "")
        known = [item for item in [zip_locality, *map(self.find_locality, names)] if item]
        inside = [item for item in known if item.place.kind is not PlaceKind.OUTSIDE]
        specific = [item for item in inside if item.place.kind is not PlaceKind.REGION]
        has_outside_zip = bool(
            self._zip_code and not self._zip_code.startswith(_COUNTY_ZIP_PREFIXES)
        )
        # After a lone street, as in "Sepulveda, Venutra", a name can be its cross street.
        is_subject_complete = CONNECTOR in subject or parse_address(subject) is not None
        has_outside_typo = is_subject_complete and any(map(self._is_outside_typo, names))
        is_recognized = bool(known) or has_outside_zip or has_outside_typo
        return SearchScope(
            localities=specific or inside,
            is_outside=is_recognized and not inside,
            has_unknown_locality=not is_recognized and bool(names or self._zip_code),
        )

    def _is_outside_typo(self, name: Words) -> bool:
        """The first letter must be right, so that the street Montana is not the city Fontana."""
        key = build_place_key(name)
        return len(key) >= _MIN_OUTSIDE_TYPO_LENGTH and any(
            locality.place.kind is PlaceKind.OUTSIDE
            and stored_key[0] == key[0]
            and stored_key in self._corrections_by_key.get(key, [])
            for stored_key, locality in self._localities_by_key.items()
        )

    def _load_localities(self, session: Session, keys: list[str]) -> dict[str, Locality]:
        corrections = [key for values in self._corrections_by_key.values() for key in values]
        prefixes = {f"prefix_{index}": key for index, key in enumerate(self._corrections_by_key)}
        parameters = {"keys": join_keys(keys + corrections), **prefixes}
        rows = session.execute(_build_locality_query(*prefixes), parameters)
        return {
            search_key: Locality(
                place, [place.point, *(Point(row.lat, row.lng) for row in group if row.lat)]
            )
            for (search_key, place), group in groupby(rows, lambda row: (row[0], row[1]))
        }


@cache
def _build_locality_query(*prefix_parameter_names: str) -> Executable:
    name_condition = or_(
        build_keys_condition(PlaceName.search_key, "keys"),
        *(build_prefix_condition(PlaceName.search_key, name) for name in prefix_parameter_names),
    )
    return (
        select(PlaceName.search_key, Place, AreaPoint.lat, AreaPoint.lng)
        .join_from(PlaceName, Place, Place.id == PlaceName.place_id)
        .outerjoin(AreaPoint, AreaPoint.area_name == Place.name)
        .where(name_condition, Place.kind != PlaceKind.LANDMARK)
        .order_by(PlaceName.search_key, Place.id)
    )
