"""Finds areas, landmarks and ZIP codes by name."""

from typing import NamedTuple

from sqlalchemy import bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from esquina.core.statements import inline_constant
from esquina.geocoding.models import Place, PlaceKind, PlaceName
from esquina.geocoding.normalization import normalize_place_words
from esquina.geocoding.schemas import GeocodePrecision
from esquina.geocoding.search.candidate import MAX_CANDIDATE_COUNT, Candidate
from esquina.geocoding.search.query_cleanup import CONNECTOR, Words
from esquina.geocoding.search.spelling import (
    MatchQuality,
    build_keys_condition,
    build_prefix_condition,
    join_keys,
    list_typo_corrections,
)
from esquina.geocoding.vocabulary import ABBREVIATIONS

_PRECISIONS_BY_KIND = {
    PlaceKind.LANDMARK: GeocodePrecision.LANDMARK,
    PlaceKind.ZIP: GeocodePrecision.ZIP,
}
# Not "la", which usually precedes a street: "la Ventura".
_ARTICLES = ("the", "el")
_AREA_KINDS = (PlaceKind.CITY, PlaceKind.NEIGHBORHOOD, PlaceKind.REGION)
_PRIORITIES_BY_KIND = {kind: index for index, kind in enumerate(PlaceKind)}

_PLACES_QUERY = (
    select(Place, PlaceName.search_key)
    .join(PlaceName, PlaceName.place_id == Place.id)
    .where(
        build_prefix_condition(PlaceName.search_key, "key")
        | build_keys_condition(PlaceName.search_key, "corrections")
        | PlaceName.words.bool_op("@@")(cast(bindparam("word_query"), TSQUERY))
    )
    .order_by(func.length(PlaceName.search_key), Place.id)
    .limit(inline_constant(MAX_CANDIDATE_COUNT))
)


class PlaceMatches(NamedTuple):
    candidates: list[Candidate]
    is_outside: bool
    """The words are the whole name of a place outside the county."""


def find_places(session: Session, subject: Words, *, allow_typo: bool) -> PlaceMatches:
    """Match the start of a name, or the starts of its words in any order."""
    typed_words = [word for word in subject if word != CONNECTOR]
    words = normalize_place_words(typed_words)
    if not words:
        return PlaceMatches([], is_outside=False)
    key = "".join(words)
    corrections = list_typo_corrections(key) if allow_typo else []
    terms = [f"{word}:*" for word in words]
    if typed_words[-1] in ABBREVIATIONS:
        # The "sta" of "Union Sta" is the start of Station, and not short for Santa.
        terms[-1] = f"({terms[-1]} | {typed_words[-1]}:*)"
    parameters = {
        "key": key,
        "corrections": join_keys(corrections),
        "word_query": " & ".join(terms),
    }
    rows = session.execute(_PLACES_QUERY, parameters).all()
    if not rows and subject[0] in _ARTICLES:
        name = tuple(word for word in subject if word not in _ARTICLES)
        return find_places(session, name, allow_typo=allow_typo)

    candidates = []
    for place, stored_key in rows:
        if stored_key == key:
            quality = MatchQuality.EXACT
        else:
            quality = MatchQuality.MISMATCH if stored_key in corrections else MatchQuality.PREFIX
        if place.kind is not PlaceKind.OUTSIDE:
            priority = _PRIORITIES_BY_KIND[place.kind] - len(PlaceKind) * stored_key.startswith(key)
            candidates.append(build_place_candidate(place, quality, priority))
    whole_keys = {key, *corrections}
    named_kinds = {place.kind for place, stored_key in rows if stored_key in whole_keys}
    return PlaceMatches(candidates, is_outside=named_kinds == {PlaceKind.OUTSIDE})


def build_place_candidate(
    place: Place, quality: MatchQuality = MatchQuality.EXACT, priority: int = 0
) -> Candidate:
    precision = _PRECISIONS_BY_KIND.get(place.kind, GeocodePrecision.AREA)
    area_name = place.name if place.kind in _AREA_KINDS else None
    return Candidate(
        place.name, place.point, precision, quality, priority=priority, area_name=area_name
    )
