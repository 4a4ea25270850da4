"""Splits a street name, stored or typed, into its direction, base name and suffix."""

from collections.abc import Sequence
from dataclasses import dataclass

from esquina.geocoding.normalization import normalize_words
from esquina.geocoding.vocabulary import DIRECTIONS, LEADING_STREET_WORDS, STREET_SUFFIXES


@dataclass(frozen=True)
class StreetName:
    base_words: tuple[str, ...]
    direction: str | None
    suffix: str | None

    @property
    def search_key(self) -> str:
        """The base name without spaces, so "Labrea" equals "La Brea"."""
        return "".join(self.base_words)

    @property
    def is_sequential(self) -> bool:
        """Whether the name is a number or letter, where one changed character is another street."""
        identifier_words = [word for word in self.base_words if word != "avenue"]
        return all(_is_number_or_letter(word) for word in identifier_words)


def parse_street_name(words: Sequence[str]) -> StreetName:
    """A word is a direction or suffix only if a base name remains: "West Blvd", "Avenue S"."""
    base_words = [word for word in words if word != "jr"]
    direction = suffix = None
    if len(base_words) > 1 and base_words[-1] in DIRECTIONS and not _is_lettered_avenue(base_words):
        direction = DIRECTIONS[base_words.pop()]
    if len(base_words) > 1 and base_words[-1] in STREET_SUFFIXES:
        suffix = STREET_SUFFIXES[base_words.pop()]
    if len(base_words) > 1 and base_words[0] in DIRECTIONS:
        direction = DIRECTIONS[base_words.pop(0)]
    if len(base_words) > 1 and base_words[0] in LEADING_STREET_WORDS:
        if STREET_SUFFIXES[base_words[0]] == "ave" and _is_number_or_letter(base_words[1]):
            base_words[0] = "avenue"
        else:
            suffix = STREET_SUFFIXES[base_words.pop(0)]
    if len(base_words) > 1 and base_words[0] == "st":
        base_words[0] = "saint"
    if len(base_words) == 3 and len(base_words[1]) == 1 and base_words[2].isalpha():
        del base_words[1]  # A middle initial, as in "Cesar E Chavez".
    return StreetName(tuple(normalize_words(base_words)), direction, suffix)


def _is_number_or_letter(word: str) -> bool:
    return len(word) == 1 or not word.isalpha()


def _is_lettered_avenue(words: Sequence[str]) -> bool:
    *leading_words, street_word, letter = words
    return (
        len(letter) == 1
        and STREET_SUFFIXES.get(street_word) == "ave"
        and all(word in DIRECTIONS for word in leading_words)
    )
