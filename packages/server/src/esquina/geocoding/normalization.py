"""Normalization that stored names and typed text share, so that their spellings compare equal."""

import re
import unicodedata
from collections.abc import Sequence

from esquina.geocoding.vocabulary import ABBREVIATIONS, DIRECTIONS, ORDINALS, TENS_DIGITS

_APOSTROPHES = re.compile("['`\u00b4\u02bc\u2018\u2019]")
_COMBINING_MARKS = re.compile("[\u0300-\u036f]")
_WORD = re.compile(r"[a-z0-9]+")
_NUMERIC_ORDINAL = re.compile(r"^(\d+)(?:st?|nd?|rd?|th?|e?ra|da|ta|ma|va|na)$")
_LEADING_PLACE_WORDS = {"n": "north", "s": "south", "e": "east", "w": "west", "st": "saint"}


def fold_text(text: str) -> str:
    """Return `text` in lowercase, without accents or apostrophes."""
    decomposed_text = unicodedata.normalize("NFKD", _APOSTROPHES.sub("", text))
    return _COMBINING_MARKS.sub("", decomposed_text).casefold()


def split_words(text: str) -> list[str]:
    """Return the alphanumeric words of `text`. No wildcard or operator character survives."""
    return _WORD.findall(fold_text(text))


def normalize_words(words: Sequence[str]) -> list[str]:
    """Expand abbreviations, and turn ordinals ("26th", "twenty sixth") into plain numbers."""
    normalized_words: list[str] = []
    for word in words:
        if word in ORDINALS and normalized_words and normalized_words[-1] in TENS_DIGITS:
            normalized_words[-1] = TENS_DIGITS[normalized_words[-1]] + ORDINALS[word]
        else:
            normalized_words.append(
                ORDINALS.get(word) or ABBREVIATIONS.get(word) or _NUMERIC_ORDINAL.sub(r"\1", word)
            )
    return normalized_words


def normalize_place_words(words: Sequence[str]) -> list[str]:
    """Like `normalize_words`, and expand the first word of "N Hollywood" or "St Francis"."""
    normalized_words = normalize_words([word for word in words if word != "and"])
    if len(normalized_words) > 1:
        first_word = DIRECTIONS.get(normalized_words[0], normalized_words[0])
        normalized_words[0] = _LEADING_PLACE_WORDS.get(first_word, first_word)
    return normalized_words


def build_place_key(words: Sequence[str]) -> str:
    """Return a search key. It has no spaces, so "Silverlake" equals "Silver Lake"."""
    return "".join(normalize_place_words(words))
