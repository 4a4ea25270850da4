"""Finds a house number by interpolating along the address range that holds it."""

import polyline
from sqlalchemy import Integer, bindparam, func, select
from sqlalchemy.orm import Session

from esquina.core.geometry import Point
from esquina.core.statements import inline_constant
from esquina.geocoding.models import Street, StreetSegment
from esquina.geocoding.projection import project_path, unproject_point
from esquina.geocoding.schemas import GeocodePrecision
from esquina.geocoding.search.candidate import MAX_CANDIDATE_COUNT, Candidate
from esquina.geocoding.search.query_cleanup import Words
from esquina.geocoding.search.street_matcher import (
    MAX_MISMATCH_COUNT,
    StreetMatcher,
    build_street_condition,
)

# Ranges have gaps. A number within a block of one is placed at its end, as approximate.
_MAX_HOUSE_NUMBER_GAP = 100

_HOUSE_NUMBER = bindparam("house_number", type_=Integer())
_NUMBER_GAP = func.greatest(
    StreetSegment.low_number - _HOUSE_NUMBER, _HOUSE_NUMBER - StreetSegment.high_number, 0
).label("number_gap")
_SEGMENTS_QUERY = (
    select(Street, StreetSegment, _NUMBER_GAP)
    .join(StreetSegment, StreetSegment.street_id == Street.id)
    .where(
        build_street_condition(Street),
        StreetSegment.low_number <= _HOUSE_NUMBER + _MAX_HOUSE_NUMBER_GAP,
        StreetSegment.high_number >= _HOUSE_NUMBER - _MAX_HOUSE_NUMBER_GAP,
    )
    .order_by(func.length(Street.search_key), _NUMBER_GAP)
    .limit(inline_constant(MAX_CANDIDATE_COUNT))
)


def find_addresses(
    session: Session, house_number: int, street_words: Words, *, allow_typo: bool
) -> list[Candidate]:
    matcher = StreetMatcher(street_words, allow_typo=allow_typo)
    parameters = {**matcher.build_parameters(), "house_number": house_number}
    rows = session.execute(_SEGMENTS_QUERY, parameters)
    return [
        Candidate(
            f"{house_number} {street.name}",
            _interpolate_house_number(segment, house_number),
            GeocodePrecision.ADDRESS,
            matcher.grade_match(street),
            is_approximate=(
                street.is_approximate or gap > 0 or matcher.lacks_typed_direction(street)
            ),
            priority=2 * gap + _is_on_other_side(street, segment, house_number),
            zip_code=segment.zip_code,
            lacks_typed_direction=matcher.lacks_typed_direction(street),
        )
        for street, segment, gap in rows
        if matcher.count_mismatches(street) <= MAX_MISMATCH_COUNT
        # 5000 N Figueroa St and 5000 S Figueroa St are nine miles apart.
        and not matcher.has_other_direction(street)
    ]


def _is_on_other_side(street: Street, segment: StreetSegment, house_number: int) -> bool:
    """A Census range covers the odd or the even side of a block. A bundled one covers both."""
    return not street.is_approximate and segment.low_number % 2 != house_number % 2


def _interpolate_house_number(segment: StreetSegment, house_number: int) -> Point:
    number_span = segment.high_number - segment.low_number
    fraction = (house_number - segment.low_number) / number_span if number_span else 0.5
    line = project_path(Point(*vertex) for vertex in polyline.decode(segment.encoded_path))
    position = line.interpolate(min(max(fraction, 0), 1), normalized=True)
    return unproject_point(position.x, position.y)
