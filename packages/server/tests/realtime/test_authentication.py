from sqlalchemy import delete

from esquina.auth.models import AuthSession
from esquina.realtime import connection
from esquina.use_cases.suspend_user import suspend_user
from esquina.users.models import User
from tests.support.messages import build_message_body, list_bodies, send_message
from tests.support.notifications import sign_in_another_device


def test_valid_token_is_answered_with_a_ready_frame(open_socket, rider):
    socket = open_socket()

    socket.send_frame("authenticate", token=rider.token)

    assert socket.receive_frame() == {"type": "ready", "heartbeatIntervalSeconds": 20}


def test_invalid_token_closes_the_socket_with_4401(open_socket):
    socket = open_socket()

    socket.send_frame("authenticate", token="not-a-token")

    assert socket.receive_close_code() == 4401


def test_event_before_authentication_closes_the_socket_with_4401(open_socket):
    socket = open_socket()

    socket.send_frame("location.update", lat=34.12, lng=-118.2)

    assert socket.receive_close_code() == 4401


def test_authentication_timeout_closes_the_socket_with_4408(open_socket, monkeypatch):
    monkeypatch.setattr(connection, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    assert open_socket().receive_close_code() == 4408


def test_signed_out_token_closes_the_socket_with_4401(open_socket, rider):
    rider.delete("/auth/session")
    socket = open_socket()

    socket.send_frame("authenticate", token=rider.token)

    assert socket.receive_close_code() == 4401


def test_sign_out_closes_an_open_socket(open_socket, rider):
    socket = open_socket(rider)

    rider.delete("/auth/session")

    assert socket.receive_close_code() == 4401


def test_sign_out_leaves_another_devices_socket_open(
    open_socket, runtime, rider, driver, ride_request
):
    socket = open_socket(sign_in_another_device(runtime, rider))

    rider.delete("/auth/session")
    message = send_message(driver, ride_request["id"])

    assert socket.receive_frame()["message"] == message


def test_account_deletion_closes_the_sockets_of_all_devices(open_socket, runtime, rider):
    sockets = [open_socket(rider), open_socket(sign_in_another_device(runtime, rider))]

    rider.delete("/me")

    assert [socket.receive_close_code() for socket in sockets] == [4401, 4401]


def test_suspension_closes_an_open_socket(open_socket, runtime, rider):
    socket = open_socket(rider)

    with runtime.begin_transaction() as session:
        suspend_user(session, session.get_one(User, rider.id))

    assert socket.receive_close_code() == 4401


def test_revoked_session_cannot_send_when_the_revocation_event_was_lost(
    open_socket, runtime, rider, driver, ride_request
):
    socket = open_socket(rider)
    with runtime.begin_transaction() as session:
        session.execute(delete(AuthSession).where(AuthSession.user_id == rider.id))

    socket.send_frame("message.send", **build_message_body(ride_request["id"]))

    assert socket.receive_close_code() == 4401
    assert list_bodies(driver, ride_request["id"]) == []
