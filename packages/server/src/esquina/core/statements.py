"""Parts for the frequent statements, which are built once, at import, with named parameters.

SQLAlchemy takes longer to build a statement than PostgreSQL takes to run an indexed one.
"""

from collections.abc import Collection
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    cast,
    literal_column,
    select,
)

from esquina.core.clock import get_now

IdExpression = UUID | SQLColumnExpression[UUID]
IdCollection = Collection[UUID] | BindParameter[Any]

NOW = bindparam("now", callable_=get_now, type_=DateTime(timezone=True))
"""The time at which the statement is executed."""


def inline_constant(value: StrEnum | float) -> ColumnElement[Any]:
    """Write `value` into the SQL text, where a cached plan can match it to a partial index."""
    return literal_column(f"'{value}'" if isinstance(value, StrEnum) else repr(value))


def build_any_filter(
    column: SQLColumnExpression[Any], array: ColumnElement[Any]
) -> ColumnElement[bool]:
    """Return `column = ANY(array)`, which has one cached plan for arrays of any length."""
    # The subquery hides the elements, which PostgreSQL would otherwise plan for, one by one.
    return column == any_(cast(select(array).scalar_subquery(), array.type))


def build_any_id_filter(
    column: SQLColumnExpression[UUID | None], parameter_name: str
) -> ColumnElement[bool]:
    return build_any_filter(column, bindparam(parameter_name, type_=ARRAY(Uuid)))
