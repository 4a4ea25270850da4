"""Sockets connect to a second app instance, so every event from a REST call crosses Redis."""

from contextlib import ExitStack

import pytest

from esquina.app import create_app
from tests.support.doubles import RecordingMailer, RecordingPushGateway
from tests.support.sockets import connect_socket, run_socket_server


@pytest.fixture(scope="module")
def socket_app(settings):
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
