"""Bulk replacement of the gazetteer's tables, within the caller's transaction."""

from collections.abc import Iterable, Sequence
from typing import cast

import psycopg
from sqlalchemy import text
from sqlalchemy.orm import Session


def lock_gazetteer(session: Session) -> None:
    """Wait for any other load to commit. Searches are not blocked."""
    session.execute(text("LOCK TABLE streets IN EXCLUSIVE MODE"))


def replace_rows(
    session: Session, table_name: str, column_names: str, rows: Iterable[Sequence[object]]
) -> None:
    """Replace the table's content with `rows`, which are streamed through COPY."""
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor:
        # Unlike TRUNCATE, DELETE lets searches read the old rows until the commit.
        cursor.execute(f"DELETE FROM {table_name}")
        with cursor.copy(f"COPY {table_name} ({column_names}) FROM STDIN") as copy:
            for row in rows:
                copy.write_row(row)
        cursor.execute(f"ANALYZE {table_name}")
