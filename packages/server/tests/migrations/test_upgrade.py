from pathlib import Path

import pytest
from sqlalchemy import bindparam, func, inspect, select, text, update

from dev.servers import create_temporary_database
from esquina.core.clock import get_now
from esquina.core.database import create_database_engine
from esquina.core.settings import DatabaseSettings
from esquina.migrations.runner import upgrade_database
from esquina.trips.models import Trip

REVISION_0006_ROWS_PATH = Path(__file__).with_name("revision_0006_rows.sql")


@pytest.fixture
def engine():
    """A database at revision 0006, with rows."""
    with create_temporary_database() as url:
        database_engine = create_database_engine(DatabaseSettings(database_url=url))
        upgrade_database(database_engine, "0006")
        with database_engine.begin() as connection:
            connection.exec_driver_sql(REVISION_0006_ROWS_PATH.read_text(encoding="utf-8"))
        yield database_engine
        database_engine.dispose()


def build_table_queries(engine):
    """Return, for each table, a query for the columns that it has now."""
    return {
        table_name: f"SELECT {', '.join(column['name'] for column in columns)} FROM {table_name}"
        for (_, table_name), columns in inspect(engine).get_multi_columns().items()
        if table_name != "alembic_version"
    }


def read_rows(engine, queries):
    with engine.connect() as connection:
        return {
            table_name: sorted(connection.execute(text(query)), key=repr)
            for table_name, query in queries.items()
        }


def test_fixture_has_rows_in_every_table(engine):
    rows_by_table = read_rows(engine, build_table_queries(engine))

    assert [table_name for table_name, rows in rows_by_table.items() if not rows] == []


@pytest.mark.parametrize("revision", ["0006", "0008", "0009"])
def test_database_upgrades_with_all_its_rows(engine, revision):
    upgrade_database(engine, revision)
    queries = build_table_queries(engine)
    expected_rows = read_rows(engine, queries)

    upgrade_database(engine)

    assert read_rows(engine, queries) == expected_rows


@pytest.mark.parametrize(("is_deleted", "expected_link_count"), [(True, 0), (False, 1)])
def test_upgrade_unlinks_only_the_trip_back_of_a_deleted_trip(
    engine, is_deleted, expected_link_count
):
    upgrade_database(engine, "0010")
    with engine.begin() as connection:
        outbound_id, return_id = connection.scalars(text("SELECT id FROM trips LIMIT 2"))
        update_trip = update(Trip).where(Trip.id == bindparam("trip_id"))
        deleted_at = get_now() if is_deleted else None
        connection.execute(update_trip, {"trip_id": outbound_id, "deleted_at": deleted_at})
        connection.execute(update_trip, {"trip_id": return_id, "outbound_trip_id": outbound_id})

    upgrade_database(engine)

    with engine.connect() as connection:
        assert connection.scalar(select(func.count(Trip.outbound_trip_id))) == expected_link_count
