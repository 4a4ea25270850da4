"""Index conditions for a search key that is complete, still being typed, or mistyped."""

from collections.abc import Iterable
from enum import IntEnum
from string import ascii_lowercase

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Text, bindparam, func

from esquina.core.statements import build_any_filter

_MIN_TYPO_KEY_LENGTH = 4
_MAX_TYPO_KEY_LENGTH = 30
_KEY_SEPARATOR = "\n"


class MatchQuality(IntEnum):
    """Best first."""

    EXACT = 0
    PREFIX = 1
    MISMATCH = 2
    """The name has a typo, or a direction or suffix other than the typed one."""


def list_typo_corrections(search_key: str) -> list[str]:
    """Return every key at one deletion, transposition, substitution or insertion of a letter.

    Looking these up costs the same in any size of gazetteer, and finds the transpositions
    ("yrok", "sunest") that share too few trigrams with the real name.
    """
    if not (
        search_key.isalpha() and _MIN_TYPO_KEY_LENGTH <= len(search_key) <= _MAX_TYPO_KEY_LENGTH
    ):
        return []
    corrections = set()
    for index in range(len(search_key) + 1):
        head, tail = search_key[:index], search_key[index:]
        corrections.update([head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]])
        for letter in ascii_lowercase:
            corrections.update([head + letter + tail[1:], head + letter + tail])
    return list(corrections)


def join_keys(keys: Iterable[str]) -> str:
    """Hundreds of typo corrections are quicker to send as one string than as an array."""
    return _KEY_SEPARATOR.join(keys)


def build_keys_condition(
    column: SQLColumnExpression[str], parameter_name: str
) -> ColumnElement[bool]:
    """The parameter's value is the result of `join_keys`."""
    keys = func.string_to_array(bindparam(parameter_name), _KEY_SEPARATOR, type_=ARRAY(Text))
    return build_any_filter(column, keys)


def build_prefix_condition(
    column: SQLColumnExpression[str], parameter_name: str
) -> ColumnElement[bool]:
    """A range, since LIKE cannot use the index in a prepared statement. "~" sorts after "z"."""
    prefix = bindparam(parameter_name, type_=Text())
    return column.between(prefix, prefix + "~")
