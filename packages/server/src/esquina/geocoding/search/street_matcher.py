"""Resolves a typed street name to stored streets, and grades how well each one matches."""

from sqlalchemy import ColumnElement, Text, and_, bindparam, or_

from esquina.geocoding.models import Street
from esquina.geocoding.search.query_cleanup import Words
from esquina.geocoding.search.spelling import (
    MatchQuality,
    build_keys_condition,
    build_prefix_condition,
    join_keys,
    list_typo_corrections,
)
from esquina.geocoding.street_names import parse_street_name
from esquina.geocoding.vocabulary import STREET_ALIASES, STREET_SUFFIXES

# A query with more mismatches than this names a street that the gazetteer lacks.
MAX_MISMATCH_COUNT = 1

_SPANISH_ARTICLES = ("la", "el")
_WORDS_AFTER_NAME = ("and", *STREET_SUFFIXES)


def build_street_condition(street: type[Street], alias: str = "street") -> ColumnElement[bool]:
    """`StreetMatcher.build_parameters`, with the same `alias`, gives the parameters' values."""
    suffix = bindparam(f"{alias}_suffix", type_=Text())
    return and_(
        build_keys_condition(street.search_key, f"{alias}_keys")
        | build_prefix_condition(street.search_key, f"{alias}_prefix"),
        or_(street.suffix == suffix, suffix.is_(None)),
    )


class StreetMatcher:
    def __init__(self, words: Words, *, allow_typo: bool, min_prefix_length: int = 2) -> None:
        self._name = parse_street_name(words)
        key = self._name.search_key
        self._exact_keys = [key, STREET_ALIASES.get(key, key)]
        self._partial_keys = _list_partial_keys(words)
        is_word = not self._name.is_sequential
        self._prefix = key if is_word and len(key) >= min_prefix_length else None
        self._typo_keys = list_typo_corrections(key) if is_word and allow_typo else []

    def build_parameters(self, alias: str = "street") -> dict[str, str | None]:
        return {
            f"{alias}_keys": join_keys([*self._exact_keys, *self._partial_keys, *self._typo_keys]),
            f"{alias}_prefix": self._prefix,
            # "Sunset Ave" can mean Sunset Blvd, but "6th Ave" is never 6th St.
            f"{alias}_suffix": self._name.suffix if self._name.is_sequential else None,
        }

    def has_other_direction(self, street: Street) -> bool:
        return _are_different(self._name.direction, street.direction)

    def lacks_typed_direction(self, street: Street) -> bool:
        return bool(self._name.direction and not street.direction)

    def count_mismatches(self, street: Street) -> int:
        """Count how many of the typed direction, base name and suffix `street` contradicts."""
        return (
            self.has_other_direction(street)
            + (self._grade_search_key(street.search_key) is MatchQuality.MISMATCH)
            + _are_different(self._name.suffix, street.suffix)
        )

    def grade_match(self, street: Street) -> MatchQuality:
        if self.count_mismatches(street):
            return MatchQuality.MISMATCH
        return self._grade_search_key(street.search_key)

    def _grade_search_key(self, search_key: str) -> MatchQuality:
        if search_key in self._exact_keys:
            return MatchQuality.EXACT
        has_prefix = self._prefix is not None and search_key.startswith(self._prefix)
        # A typed suffix ends the name: "Park Ave" is not the start of "Parkman Ave".
        if (has_prefix and not self._name.suffix) or search_key in self._partial_keys:
            return MatchQuality.PREFIX
        return MatchQuality.MISMATCH


def _list_partial_keys(words: Words) -> list[str]:
    """Return the keys without an article ("la Vermont") or a half-typed word ("York boul")."""
    if len(words) < 2:
        return []
    variants = []
    if words[0] in _SPANISH_ARTICLES:
        variants.append(words[1:])
    if any(word.startswith(words[-1]) for word in _WORDS_AFTER_NAME):
        variants.append((*words[:-1], "st"))
    keys = [parse_street_name(variant).search_key for variant in variants]
    return [STREET_ALIASES.get(key, key) for key in keys]


def _are_different(typed_value: str | None, stored_value: str | None) -> bool:
    return bool(typed_value and stored_value and typed_value != stored_value)
