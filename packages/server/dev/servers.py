"""A temporary database and Redis server for one test or benchmark process."""

import os
import socket
import subprocess
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url
from sqlalchemy.orm import Session

from esquina.core.database import create_database_engine
from esquina.core.settings import DatabaseSettings
from esquina.geocoding.loading.bundled import load_bundled_gazetteer
from esquina.migrations.runner import upgrade_database


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 20) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate still false after {timeout_seconds} s"
        time.sleep(0.02)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the PostgreSQL server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
    admin_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    database_name = f"esquina_test_{uuid4().hex[:12]}"
    with psycopg.connect(admin_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
    try:
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
    finally:
        with psycopg.connect(admin_url, autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


@contextmanager
def create_migrated_database() -> Iterator[str]:
    """Yield the URL of a migrated database that holds only the bundled gazetteer."""
    with create_temporary_database() as database_url:
        engine = create_database_engine(DatabaseSettings(database_url=database_url))
        upgrade_database(engine)
        with Session(engine) as session, session.begin():
            load_bundled_gazetteer(session)
        engine.dispose()
        yield database_url


@contextmanager
def run_redis_server(port: int | None = None) -> Iterator[str]:
    """Yield the URL of a Redis server on the loopback `port`, by default a free one."""
    port = port or find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with subprocess.Popen(command, stdout=subprocess.DEVNULL) as process:
        try:
            wait_until(lambda: is_port_open(port))
            yield f"redis://127.0.0.1:{port}/0"
        finally:
            process.terminate()
