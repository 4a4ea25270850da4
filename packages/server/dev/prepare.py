"""Gets the development database ready: `python -m dev.prepare`."""

import shutil
import sys
from typing import Annotated

import psycopg
import typer
from psycopg import sql
from sqlalchemy import make_url
from sqlalchemy.orm import Session

from dev.seed.loader import load_seed_data
from dev.settings import DevEnvironment, create_dev_settings
from esquina.core.database import CONNECT_TIMEOUT_SECONDS, create_database_engine
from esquina.geocoding.loading.bundled import load_bundled_gazetteer
from esquina.migrations.runner import upgrade_database


def prepare_database(
    reset: Annotated[bool, typer.Option(help="First drop the database and its files.")] = False,
    seed: Annotated[bool, typer.Option(help="Add sample neighbors to an empty database.")] = True,
) -> None:
    """Create and migrate the database at DATABASE_URL, and load the gazetteer and seed data."""
    environment = DevEnvironment()
    try:
        _create_database(environment, reset=reset)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        sys.exit(
            "PostgreSQL must be running at DATABASE_URL, with a role that can create databases "
            f"(`createuser --createdb $USER`): {str(error).splitlines()[0]}"
        )

    engine = create_database_engine(create_dev_settings(environment))
    upgrade_database(engine)
    with Session(engine) as session, session.begin():
        load_bundled_gazetteer(session)
        if seed:
            load_seed_data(session)
    engine.dispose()
    typer.echo(f"The database {environment.database_name} is ready.")


def _create_database(environment: DevEnvironment, *, reset: bool) -> None:
    server_url = make_url(environment.database_url).set("postgresql", database="postgres")
    name = environment.database_name
    with psycopg.connect(
        server_url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    ) as connection:
        if reset:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))
            shutil.rmtree(environment.data_directory, ignore_errors=True)
    environment.data_directory.mkdir(parents=True, exist_ok=True)


if __name__ == "__main__":
    typer.run(prepare_database)
