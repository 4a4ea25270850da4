"""Separates the words that locate a place from its unit, half number, state and ZIP code."""

import re
from typing import NamedTuple

from esquina.geocoding.normalization import fold_text
from esquina.geocoding.vocabulary import DIRECTIONS

CONNECTOR = "&"

Words = tuple[str, ...]

_HOUSE_NUMBER_EXTRAS = re.compile(r"^\s*#?\s*(\d+)(?:[\s-]+[13]/[24]|-?[a-d]|-\d+)(?=\s)")
_FRACTION_CHARACTERS = re.compile("[¼½¾]")
_DOTTED_INITIAL = re.compile(r"\b([a-z])\.(?=[a-z]\b)")
_UNIT_WORDS = (
    "apt|apartment|apto|apartamento|depto|departamento|unit|unidad|suite|ste|"
    "bldg|building|fl|floor|piso|rm|room|spc|space"
)
_UNIT = re.compile(
    rf"\b\d+(?:st|nd|rd|th)\s+(?:floor|fl)\b"
    rf"|(?:\b(?:{_UNIT_WORDS})\.?\s*)?#\s*[\w-]*"
    rf"|\b(?:{_UNIT_WORDS})(?:[\s.]*\d[\w-]*|[\s.]+[a-z](?:-?\d+)?\b)"
)
_COUNTRY = re.compile(r"[\s,]+(?:usa?|united states|estados unidos|ee\.? ?uu)\W*$")
_HOUSE_NUMBER_COMMA_OR_STATE = re.compile(r"^\s*\d+\s|,|\b(?:az|nv|ny|tx)\s*$")
_ZIP_CODE = re.compile(r"\b(\d{5})(?:-\d{0,4}|\s?\d{4})?\W*$")
_PARTIAL_ZIP_CODE = re.compile(r"(,.*|\bca)\s9\d{0,3}$")
_INTERSECTION_PREFIX = re.compile(
    r"^\W*(?:(?:at|on|en) )?(?:(?:the|la|el) )?"
    r"(?:(?:corner|intersection) of|(?:esquina|esq\.?|cruce)(?: de)?) "
)
_TOKEN = re.compile(r"[a-z0-9]+|[&/\\@+]")
_CONNECTOR_PHRASE = re.compile(r"\bcerca del?\b")
_CONNECTORS = frozenset(
    {*"&/\\@+", "and", "at", "between", "by", "near", "y", "con", "entre", "esquina", "esq"}
)
_STATE_NAMES = frozenset({"ca", "calif", "california", "nv"})


class CleanQuery(NamedTuple):
    parts: list[Words]
    """The words between commas, with every connector spelled as `CONNECTOR`."""
    zip_code: str | None


def clean_query(text: str) -> CleanQuery:
    text = fold_text(_FRACTION_CHARACTERS.sub(" ", text))
    text = _HOUSE_NUMBER_EXTRAS.sub(r"\1", _DOTTED_INITIAL.sub(r"\1", text))
    text = _COUNTRY.sub("", _UNIT.sub(",", _INTERSECTION_PREFIX.sub("", text)))
    zip_match = _find_zip_code(text)
    text = text[: zip_match.start()] if zip_match else _PARTIAL_ZIP_CODE.sub(r"\1", text)

    parts = [words for part in text.split(",") if (words := _split_tokens(part))]
    if parts and _ends_with_state([word for part in parts for word in part]):
        parts[-1] = parts[-1][:-1]
    return CleanQuery([part for part in parts if part], zip_match[1] if zip_match else None)


def lacks_street_name(words: Words) -> bool:
    """Whether the next word must be a street's name, as after "200 N" or "Western &"."""
    remaining_words = list(words)
    if remaining_words and remaining_words[-1] in DIRECTIONS:
        remaining_words.pop()
    if len(remaining_words) == 1 and remaining_words[0].isdigit():
        return True
    return not remaining_words or remaining_words[-1] == CONNECTOR


def _find_zip_code(text: str) -> re.Match[str] | None:
    """California's ZIP codes start with 9, so "Ventura Blvd 14630" ends with a house number."""
    match = _ZIP_CODE.search(text)
    if match is None or match[1].startswith("9"):
        return match
    return match if _HOUSE_NUMBER_COMMA_OR_STATE.search(text[: match.start()]) else None


def _split_tokens(part: str) -> Words:
    tokens = _TOKEN.findall(_CONNECTOR_PHRASE.sub(CONNECTOR, part))
    return tuple(CONNECTOR if token in _CONNECTORS else token for token in tokens)


def _ends_with_state(words: list[str]) -> bool:
    return words[-1] in _STATE_NAMES and not lacks_street_name(tuple(words[:-1]))
