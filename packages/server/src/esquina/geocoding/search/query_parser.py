"""Lists the ways to read a query. The gazetteer decides which of them names something real."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby

from esquina.geocoding.search.query_cleanup import CONNECTOR, Words, clean_query, lacks_street_name
from esquina.geocoding.vocabulary import DIRECTIONS, STREET_SUFFIXES

_MAX_HOUSE_NUMBER_DIGITS = 6
# These bound the number and size of the SQL statements that one query can cause.
_MAX_LOCALITY_WORD_COUNT = 5
_MAX_PART_COUNT = 5
_MAX_STREET_WORD_COUNT = 4
_STREET_NAME_PREFIXES = frozenset(
    {"avenida", "calle", "camino", "el", "la", "las", "los", "paseo", "san", "santa", "via"}
)


@dataclass(frozen=True)
class Interpretation:
    """A split of the query into what is sought (`subject`) and the areas that it is in."""

    subject: Words
    locality_names: tuple[Words, ...]


@dataclass(frozen=True)
class ParsedQuery:
    interpretations: list[Interpretation]
    """The first is split only at the typed commas. The rest follow, longest locality first."""
    zip_code: str | None


def parse_query(text: str) -> ParsedQuery:
    parts, zip_code = clean_query(text)
    if len(parts) > 1 and len(parts[0]) == 1 and _is_house_number(parts[0][0]):
        parts[:2] = [parts[0] + parts[1]]  # "200, Spring St"
    elif len(parts) > 1 and not parse_address(parts[0]) and parse_address(parts[1]):
        del parts[0]  # "City Hall, 200 Spring St"
    subject, *locality_names = parts[:_MAX_PART_COUNT] or [()]
    interpretations = [
        Interpretation(subject[:index], (subject[index:], *locality_names))
        for index in range(max(1, len(subject) - _MAX_LOCALITY_WORD_COUNT), len(subject))
        if CONNECTOR not in subject[index:] and _can_precede_locality(subject[:index])
    ]
    interpretations = [_drop_preposition(interpretation) for interpretation in interpretations]
    return ParsedQuery([Interpretation(subject, (*locality_names,)), *interpretations], zip_code)


def parse_address(subject: Words) -> tuple[int, Words] | None:
    """Return the house number and street of "200 Spring St" or "Spring 200"."""
    if CONNECTOR in subject or len(subject) < 2:
        return None
    if _is_house_number(subject[0]):
        return int(subject[0]), subject[1:]
    if _is_house_number(subject[-1]) and len(subject[-1]) > 2 and _has_street_name(subject[:-1]):
        return int(subject[-1]), subject[:-1]
    return None


def split_street_names(subject: Words) -> list[Words]:
    """Return the runs of words between connectors."""
    groups = groupby(subject, lambda word: word == CONNECTOR)
    return [tuple(words) for is_connector, words in groups if not is_connector]


def guess_street_pairs(subject: Words) -> Iterator[tuple[Words, Words]]:
    """Yield each way to read words without a connector as an intersection: "sunset alvarado"."""
    for index in range(1, min(len(subject), _MAX_STREET_WORD_COUNT + 1)):
        if _has_street_name(subject[:index]) and _has_street_name(subject[index:]):
            yield subject[:index], subject[index:]


def _can_precede_locality(words: Words) -> bool:
    """The word after "200 N" or "Wilshire & La" names a street, even if it is the city Brea."""
    return not lacks_street_name(words[:-1] if words[-1] in _STREET_NAME_PREFIXES else words)


def _drop_preposition(interpretation: Interpretation) -> Interpretation:
    *words, last_word = interpretation.subject
    if words and last_word in ("in", "en"):
        return Interpretation(tuple(words), interpretation.locality_names)
    return interpretation


def _is_house_number(word: str) -> bool:
    return word.isdigit() and len(word) <= _MAX_HOUSE_NUMBER_DIGITS


def _has_street_name(words: Words) -> bool:
    return len(words) > 1 or (words[0] not in STREET_SUFFIXES and words[0] not in DIRECTIONS)
