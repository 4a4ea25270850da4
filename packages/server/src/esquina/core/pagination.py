"""Keyset pagination. A cursor is the sort key of a page's last item, as base64 JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from esquina.core.errors import INVALID_VALUE, ApiError
from esquina.core.schemas import Schema

ItemT = TypeVar("ItemT")
SortKeyT = TypeVar("SortKeyT")


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=300)
    limit: int = Field(default=20, ge=1, le=100)


def decode_cursor(cursor: str, sort_key_adapter: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ApiError(INVALID_VALUE, "cursor") from error


def split_page(
    rows: Sequence[ItemT], limit: int, get_sort_key: Callable[[ItemT], object]
) -> tuple[Sequence[ItemT], str | None]:
    """Return the first `limit` of `rows`, and a cursor if `rows` holds more than that."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()
