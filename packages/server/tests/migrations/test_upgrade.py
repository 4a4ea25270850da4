from pathlib import Path

import pytest
from sqlalchemy import inspect, text

from dev.servers import create_temporary_database
from esquina.core.database import create_database_engine
from esquina.core.settings import DatabaseSettings
from esquina.migrations.runner import upgrade_database

REVISION_0006_ROWS_PATH = Path(__file__).with_name("revision_0006_rows.sql")


@pytest.fixture
def engine():
    with create_temporary_database() as url:
        empty_engine = create_database_engine(DatabaseSettings(database_url=url))
        yield empty_engine
        empty_engine.dispose()


def build_table_queries(engine):
    """Return, for each table, a query for the columns that it has now."""
    return [
        f"SELECT {', '.join(column['name'] for column in columns)} FROM {table_name} ORDER BY 1"
        for (_, table_name), columns in inspect(engine).get_multi_columns().items()
        if table_name != "alembic_version"
    ]


def read_rows(engine, queries):
    with engine.connect() as connection:
        return [row for query in queries for row in connection.execute(text(query))]


def test_database_at_revision_0006_upgrades_with_all_its_rows(engine):
    upgrade_database(engine, "0006")
    with engine.begin() as connection:
        connection.exec_driver_sql(REVISION_0006_ROWS_PATH.read_text(encoding="utf-8"))
    queries = build_table_queries(engine)
    expected_rows = read_rows(engine, queries)

    upgrade_database(engine)

    assert len(expected_rows) >= 16
    assert read_rows(engine, queries) == expected_rows
