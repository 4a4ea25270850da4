"""Finds intersections and streets. Each name is resolved to streets before the pair is joined."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from esquina.core.statements import inline_constant
from esquina.geocoding.intersections import (
    INTERSECTIONS_WITH_STREETS,
    CrossStreet,
    format_intersection_label,
)
from esquina.geocoding.models import Street, StreetSection
from esquina.geocoding.schemas import GeocodePrecision
from esquina.geocoding.search.candidate import MAX_CANDIDATE_COUNT, Candidate
from esquina.geocoding.search.localities import SearchScope
from esquina.geocoding.search.query_cleanup import Words
from esquina.geocoding.search.spelling import build_keys_condition, join_keys
from esquina.geocoding.search.street_matcher import (
    MAX_MISMATCH_COUNT,
    StreetMatcher,
    build_street_condition,
)

_INTERSECTIONS_QUERY = (
    INTERSECTIONS_WITH_STREETS.where(
        build_street_condition(Street), build_street_condition(CrossStreet, "cross_street")
    )
    .order_by(func.length(Street.search_key + CrossStreet.search_key))
    .limit(inline_constant(MAX_CANDIDATE_COUNT))
)
_SECTIONS_QUERY = (
    select(Street, StreetSection)
    .join(StreetSection, StreetSection.street_id == Street.id)
    .where(build_street_condition(Street))
    .order_by(
        build_keys_condition(StreetSection.area_name, "area_names").desc(),
        func.length(Street.search_key),
        StreetSection.sample_count.desc(),
    )
    .limit(inline_constant(MAX_CANDIDATE_COUNT))
)


def find_intersections_by_name(
    session: Session, street_words: Words, cross_street_words: Words, *, allow_typo: bool
) -> list[Candidate]:
    matcher = StreetMatcher(street_words, allow_typo=allow_typo)
    cross_matcher = StreetMatcher(cross_street_words, allow_typo=allow_typo)
    parameters = matcher.build_parameters() | cross_matcher.build_parameters("cross_street")
    rows = session.execute(_INTERSECTIONS_QUERY, parameters)
    return [
        Candidate(
            format_intersection_label(street, cross_street),
            intersection.point,
            GeocodePrecision.INTERSECTION,
            max(matcher.grade_match(street), cross_matcher.grade_match(cross_street)),
            street.is_approximate,
            priority=0 if intersection.is_on_main_street else 1,
        )
        for intersection, street, cross_street in rows
        if matcher.count_mismatches(street) + cross_matcher.count_mismatches(cross_street)
        <= MAX_MISMATCH_COUNT
    ]


def find_streets(
    session: Session, words: Words, scope: SearchScope, *, allow_typo: bool
) -> list[Candidate]:
    """Return a candidate for each area that a matching street runs through, longest first."""
    matcher = StreetMatcher(words, allow_typo=allow_typo, min_prefix_length=3)
    area_names = join_keys(locality.place.name for locality in scope.localities)
    rows = session.execute(_SECTIONS_QUERY, matcher.build_parameters() | {"area_names": area_names})
    return [
        Candidate(
            street.short_name,
            section.point,
            GeocodePrecision.STREET,
            matcher.grade_match(street),
            priority=-section.sample_count,
        )
        for street, section in rows
    ]
