"""Replaces the gazetteer's streets with those of a Census TIGER/Line EDGES file."""

import re
from collections.abc import Iterable, Iterator
from functools import cache
from pathlib import Path

from sqlalchemy.orm import Session

from esquina.core.geometry import Point
from esquina.geocoding.loading.bundled_streets import read_bundled_streets
from esquina.geocoding.loading.census_file import (
    CensusFileError,
    CensusRecord,
    ProgressCallback,
    read_census_records,
)
from esquina.geocoding.loading.places import replace_places
from esquina.geocoding.loading.street_network import (
    AddressRange,
    StreetCounts,
    StreetEdge,
    replace_streets,
)
from esquina.geocoding.loading.tables import lock_gazetteer
from esquina.geocoding.normalization import split_words
from esquina.geocoding.street_names import parse_street_name

# Other feature classes, such as freeways, ramps and alleys, are no place to meet.
_SECONDARY_ROAD = "S1200"
_LOCAL_ROAD = "S1400"
_MAIN_STREET_SUFFIXES = ("blvd", "hwy")
# The first number of "120", "A12" or "2048-99".
_HOUSE_NUMBER = re.compile(r"\D*(\d{1,6})(?!\d)")


def import_census_streets(
    session: Session, path: Path, report_progress: ProgressCallback
) -> StreetCounts:
    """Raises `CensusFileError` at any point of the import, so the caller must roll back."""
    lock_gazetteer(session)
    replace_places(session)
    edges = _build_street_edges(read_census_records(path, report_progress))
    counts = replace_streets(session, edges, is_approximate=False)
    if counts.street_count == 0:
        raise CensusFileError(f"{path.name} has no named streets")
    return counts


def _build_street_edges(records: Iterable[CensusRecord]) -> Iterator[StreetEdge]:
    # The Census classes most arterials as local roads, so the bundled list marks them instead.
    main_street_keys = {_get_key_and_suffix(street.name) for street in read_bundled_streets()}
    points_by_node_id: dict[int, Point] = {}
    for record in filter(_is_named_street, records):
        fields, path = record
        search_key, suffix = _get_key_and_suffix(fields["FULLNAME"])
        nodes = [
            points_by_node_id.setdefault(fields["TNIDF"], path[0]),
            points_by_node_id.setdefault(fields["TNIDT"], path[-1]),
        ]
        yield StreetEdge(
            fields["FULLNAME"],
            is_main_street=(
                fields["MTFCC"] == _SECONDARY_ROAD
                or suffix in _MAIN_STREET_SUFFIXES
                or (search_key, suffix) in main_street_keys
            ),
            nodes=nodes,
            samples=nodes[:1],
            address_ranges=list(_read_address_ranges(record)),
        )


def _is_named_street(record: CensusRecord) -> bool:
    return (
        record.fields["ROADFLG"] == "Y"
        and record.fields["MTFCC"] in (_SECONDARY_ROAD, _LOCAL_ROAD)
        and bool(record.fields["FULLNAME"])
        and len(record.path) > 1
    )


@cache
def _get_key_and_suffix(street_name: str) -> tuple[str, str | None]:
    parsed_name = parse_street_name(split_words(street_name))
    return parsed_name.search_key, parsed_name.suffix


def _read_address_ranges(record: CensusRecord) -> Iterator[AddressRange]:
    for side in "LR":
        from_match = _HOUSE_NUMBER.match(record.fields[f"{side}FROMADD"])
        to_match = _HOUSE_NUMBER.match(record.fields[f"{side}TOADD"])
        if from_match and to_match:
            zip_code = record.fields[f"ZIP{side}"] or None
            yield AddressRange(int(from_match[1]), int(to_match[1]), zip_code, record.path)
