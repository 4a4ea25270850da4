"""Tries each interpretation of a query as typed, then with one typo, then falls back to an area."""

from collections.abc import Iterator
from dataclasses import replace
from typing import NamedTuple

from sqlalchemy.orm import Session

from esquina.geocoding.models import PlaceKind
from esquina.geocoding.schemas import GeocodeResultPage
from esquina.geocoding.search.addresses import find_addresses
from esquina.geocoding.search.candidate import Candidate
from esquina.geocoding.search.localities import LocalityResolver, SearchScope
from esquina.geocoding.search.places import build_place_candidate, find_places
from esquina.geocoding.search.query_cleanup import CONNECTOR, Words
from esquina.geocoding.search.query_parser import (
    Interpretation,
    ParsedQuery,
    guess_street_pairs,
    parse_address,
    parse_query,
    split_street_names,
)
from esquina.geocoding.search.ranking import build_results, rank_candidates
from esquina.geocoding.search.streets import find_intersections_by_name, find_streets
from esquina.geocoding.street_names import parse_street_name


class _ScopedSubject(NamedTuple):
    subject: Words
    scope: SearchScope


def search_gazetteer(session: Session, text: str) -> GeocodeResultPage:
    query = parse_query(text)
    for allow_typo in (False, True):
        scoped_subjects = list(_resolve_scopes(session, query, allow_typo=allow_typo))
        for subject, scope in scoped_subjects:
            if scope.is_outside:
                return _build_page(session, [], scope, is_outside=True)
            candidates, is_outside = find_places(session, subject, allow_typo=allow_typo)
            candidates += _find_on_streets(session, subject, scope, allow_typo=allow_typo)
            candidates = rank_candidates(session, candidates, scope)
            is_outside = is_outside and not scope.localities
            if candidates or is_outside:
                return _build_page(session, candidates, scope, is_outside=is_outside)

    subject, scope = max(scoped_subjects, key=lambda item: len(item.scope.localities))
    return _build_page(session, _find_fallbacks(session, subject, scope), scope)


def _resolve_scopes(
    session: Session, query: ParsedQuery, *, allow_typo: bool
) -> Iterator[_ScopedSubject]:
    """Yield the plausible interpretations, the most literal first."""
    resolver = LocalityResolver(session, query, allow_typo=allow_typo)
    literal, *inferred = query.interpretations
    names = literal.locality_names
    if query.zip_code and resolver.find_locality(literal.subject):
        # "Los Angeles, CA 90042" has no subject.
        yield _ScopedSubject((), resolver.build_scope((), (literal.subject, *names)))
        return

    known = [item for item in inferred if resolver.find_locality(item.locality_names[0])]
    interpretations = [literal, *known]
    if names and not resolver.find_locality(names[0]):
        # The comma of "Sunset, Alvarado" is a connector.
        interpretations.append(Interpretation((*literal.subject, CONNECTOR, *names[0]), names[1:]))
    if not known:
        # The words after the suffix of "200 Spring St Springfield" are an unknown locality.
        interpretations += [item for item in inferred if parse_street_name(item.subject).suffix][:1]
    for item in interpretations:
        scope = resolver.build_scope(item.subject, item.locality_names)
        if allow_typo or not scope.has_unknown_locality:
            yield _ScopedSubject(item.subject, scope)


def _find_on_streets(
    session: Session, subject: Words, scope: SearchScope, *, allow_typo: bool
) -> list[Candidate]:
    street_names = split_street_names(subject)
    if not street_names:
        return []
    if len(street_names) > 1:
        return find_intersections_by_name(session, *street_names[:2], allow_typo=allow_typo)
    (words,) = street_names
    if address := parse_address(words):
        candidates = find_addresses(session, *address, allow_typo=allow_typo)
        if len(parse_street_name(words).base_words) == 1:
            # "120 Court" is an address on Court St, or the street 120th Ct.
            candidates += find_streets(session, words, scope, allow_typo=allow_typo)
        return candidates
    return find_streets(session, words, scope, allow_typo=allow_typo) or [
        replace(candidate, lacks_connector=True)
        for pair in guess_street_pairs(words)
        if allow_typo or not _resembles_street_and_city(*pair)
        for candidate in find_intersections_by_name(session, *pair, allow_typo=allow_typo)
    ]


def _resembles_street_and_city(first_words: Words, last_words: Words) -> bool:
    """Whether only the first name has a suffix, as in "Colorado Blvd Pasadena"."""
    return bool(parse_street_name(first_words).suffix) and not parse_street_name(last_words).suffix


def _find_fallbacks(session: Session, subject: Words, scope: SearchScope) -> list[Candidate]:
    """Return where to start placing a pin: the typed localities, and the known typed streets."""
    address = parse_address(subject)
    street_names = [address[1]] if address else split_street_names(subject)[:2]
    streets = [
        candidate
        for words in street_names
        for candidate in find_streets(session, words, scope, allow_typo=False)
    ]
    places = scope.list_places()
    return [
        *(build_place_candidate(place) for place in places if place.kind is not PlaceKind.REGION),
        *rank_candidates(session, streets, scope),
        *(build_place_candidate(place) for place in places if place.kind is PlaceKind.REGION),
    ]


def _build_page(
    session: Session, candidates: list[Candidate], scope: SearchScope, *, is_outside: bool = False
) -> GeocodeResultPage:
    items = build_results(session, candidates, scope)
    return GeocodeResultPage(items=items, is_outside_service_area=is_outside)
