"""Fixtures for tests against the real app, PostgreSQL and Redis."""

import logging
from contextlib import ExitStack, redirect_stdout
from io import StringIO
from uuid import uuid4

import pytest
import structlog
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import select, text

from dev.servers import create_migrated_database, run_redis_server
from esquina.app import create_app
from esquina.auth.sessions import create_session_token
from esquina.core.i18n import Locale
from esquina.core.logs import configure_logging
from esquina.core.settings import Settings
from esquina.notifications.models import Notification
from esquina.users.models import User
from tests.support.api_user import ApiUser, book_rides
from tests.support.clock import Clock, parse_local_time
from tests.support.doubles import RecordingMailer, RecordingPushGateway
from tests.support.sockets import connect_socket, run_socket_server

# Deleting from these cascades to every other table that tests write, but not to the gazetteer.
ROOT_TABLES = ["reports", "ride_requests", "sign_in_codes", "users"]


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    with run_redis_server() as redis_url:
        yield Settings(
            _env_file=None,
            database_url=database_url,
            redis_url=redis_url,
            public_url="https://esquina.example.org",
            secret_key="test-secret-key-with-at-least-32-characters",
            photo_directory=tmp_path_factory.mktemp("photos"),
            operator_email="operator@example.org",
        )


@pytest.fixture(scope="session")
def shared_client(settings):
    app = create_app(settings, RecordingPushGateway(), RecordingMailer())
    with TestClient(app, base_url=settings.public_url) as test_client:
        yield test_client


@pytest.fixture
def clock():
    with time_machine.travel(parse_local_time("2027-01-10 12:00")) as traveller:
        yield Clock(traveller)


@pytest.fixture
def runtime(shared_client, clock):
    """The app's runtime, with no user data and with new test doubles."""
    app_runtime = shared_client.app.state.runtime
    app_runtime.mailer = RecordingMailer()
    app_runtime.push_gateway = RecordingPushGateway()
    app_runtime.redis.flushall()
    with app_runtime.begin_transaction() as session:
        for table_name in ROOT_TABLES:
            session.execute(text(f"DELETE FROM {table_name}"))
    return app_runtime


@pytest.fixture
def client(shared_client, runtime):
    """A visitor who is not signed in."""
    shared_client.cookies.clear()
    return shared_client


@pytest.fixture(scope="module")
def socket_app(settings):
    """A second app instance, so that every event from a REST call crosses Redis."""
    return create_app(settings, RecordingPushGateway(), RecordingMailer())


@pytest.fixture(scope="module")
def socket_url(socket_app):
    with run_socket_server(socket_app) as url:
        yield url


@pytest.fixture
def open_socket(socket_url, runtime):
    """Open a socket, authenticated as `user` if one is given."""
    with ExitStack() as stack:

        def open_client(user=None):
            socket = stack.enter_context(connect_socket(socket_url))
            if user:
                socket.authenticate(user)
            return socket

        yield open_client


@pytest.fixture
def log_output(monkeypatch):
    """Receives what a production process would write to its standard output."""
    monkeypatch.setattr(logging.root, "handlers", [])
    with redirect_stdout(StringIO()) as output:
        configure_logging()
    yield output
    logging.captureWarnings(False)
    structlog.reset_defaults()


@pytest.fixture
def create_user(client, runtime):
    def create_api_user(first_name="Carla", **columns):
        defaults = {
            "auth_subject": uuid4().hex,
            "email": f"{uuid4().hex}@example.org",
            "locale": Locale.EN,
            "home_label": "5420 York Blvd",
            "home_area": "Highland Park",
            "home_lat": 34.119,
            "home_lng": -118.197,
        }
        user = User(first_name=first_name, **{**defaults, **columns})
        with runtime.begin_transaction() as session:
            session.add(user)
            session.flush()
            return ApiUser(client, user, create_session_token(session, runtime.settings, user))

    return create_api_user


@pytest.fixture
def list_notification_kinds(runtime):
    def list_kinds(user):
        query = select(Notification.kind).where(Notification.user_id == user.id)
        with runtime.begin_transaction() as session:
            return list(session.scalars(query.order_by(Notification.created_at)))

    return list_kinds


@pytest.fixture
def driver(create_user):
    return create_user("Marisol", car_make="Honda", car_model="CR-V", car_color="silver")


@pytest.fixture
def rider(create_user):
    return create_user("Jordan")


@pytest.fixture
def second_rider(create_user):
    return create_user("Ana")


@pytest.fixture
def driver_trip(driver):
    return driver.post_trip("driver")


@pytest.fixture
def rider_trip(rider):
    return rider.post_trip("rider")


@pytest.fixture
def second_rider_trip(second_rider):
    return second_rider.post_trip("rider")


@pytest.fixture
def ride_request(rider, rider_trip, driver_trip):
    """The rider's pending request for Monday at 07:10."""
    return rider.send_request(rider_trip, driver_trip)


@pytest.fixture
def ride(driver, driver_trip, rider, rider_trip):
    """A scheduled ride on Monday at 07:10, as the rider sees it."""
    return book_rides(driver, driver_trip, rider, rider_trip)[0]


@pytest.fixture
def second_ride(driver, driver_trip, second_rider, second_rider_trip):
    """The second rider's ride in the same car as `ride`."""
    return book_rides(driver, driver_trip, second_rider, second_rider_trip)[0]
