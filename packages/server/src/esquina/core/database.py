"""The SQLAlchemy base class and engine. The migrations define the schema; models only map it."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from sqlalchemy import DateTime, Engine, Enum, Text, create_engine, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import DeclarativeBase

from esquina.core.settings import DatabaseSettings, validate_environment

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 8
DATABASE_UNAVAILABLE_ERRORS = (OperationalError, PoolTimeoutError)
# The default page cost of 4 is a spinning disk's, and prefers scanning a small table to its index.
_SESSION_OPTIONS = "-c timezone=UTC -c random_page_cost=1.1"


class Model(DeclarativeBase):
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            values_callable=lambda enum_class: [member.value for member in enum_class],
        ),
    }


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Bound parameters hold coordinates and message bodies, which must not reach the logs.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": _SESSION_OPTIONS},
    )


@contextmanager
def connect_database() -> Iterator[Engine]:
    """Yield a command's engine for DATABASE_URL, or exit with one line that names the cause."""
    validate_environment(DatabaseSettings)
    engine = create_database_engine(DatabaseSettings())
    try:
        engine.connect().close()
    except OperationalError as error:
        cause = str(error.orig).partition("\n")[0]
        raise SystemExit(f"Cannot connect to DATABASE_URL: {cause}") from None
    try:
        yield engine
    finally:
        engine.dispose()
