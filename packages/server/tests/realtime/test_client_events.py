import pytest

from esquina.core.i18n import Locale
from esquina.realtime import connection
from tests.support.messages import build_message_body, list_bodies, send_message

POINT = {"lat": 34.115, "lng": -118.19}


def test_message_send_is_confirmed_by_a_message_event(open_socket, rider, ride_request):
    socket = open_socket(rider)
    body = build_message_body(ride_request["id"])

    socket.send_frame("message.send", **body)

    assert socket.receive_frame("message")["message"]["id"] == body["id"]


def test_message_repeated_over_the_socket_is_stored_once(open_socket, rider, ride_request):
    body = build_message_body(ride_request["id"], "Hi")
    rider.post("/messages", json=body)
    socket = open_socket(rider)

    socket.send_frame("message.send", **body)
    socket.receive_frame("message")

    assert list_bodies(rider, ride_request["id"]) == ["Hi"]


def test_messages_arrive_in_the_order_sent(open_socket, rider, driver, ride_request):
    rider_socket, driver_socket = open_socket(rider), open_socket(driver)
    bodies = [str(index) for index in range(10)]

    for body in bodies:
        rider_socket.send_frame("message.send", **build_message_body(ride_request["id"], body))

    assert [driver_socket.receive_frame()["message"]["body"] for _ in bodies] == bodies


def test_1000_escaped_emoji_fit_in_a_frame(open_socket, rider, ride_request):
    socket = open_socket(rider)

    socket.send_frame("message.send", **build_message_body(ride_request["id"], "🚗" * 1000))

    assert socket.receive_frame()["message"]["body"] == "🚗" * 1000


def test_validation_error_has_the_message_id(open_socket, rider, ride_request):
    socket = open_socket(rider)
    body = build_message_body(ride_request["id"], "a" * 1001)

    socket.send_frame("message.send", **body)

    assert socket.receive_frame() == {
        "type": "error",
        "messageId": body["id"],
        "error": {
            "code": "text_too_long",
            "message": "Use at most 1,000 characters.",
            "field": "body",
        },
    }


def test_message_to_another_users_chat_is_refused(open_socket, second_rider, ride_request):
    socket = open_socket(second_rider)
    body = build_message_body(ride_request["id"])

    socket.send_frame("message.send", **body)

    frame = socket.receive_frame()
    assert (frame["messageId"], frame["error"]["code"]) == (body["id"], "request_not_found")


def test_refusal_uses_a_language_chosen_after_connecting(open_socket, rider, driver, ride_request):
    driver.post(f"/requests/{ride_request['id']}/decline")
    socket = open_socket(rider)
    rider.patch("/me", json={"locale": "es"})

    socket.send_frame("message.send", **build_message_body(ride_request["id"]))

    assert socket.receive_frame("error")["error"]["message"] == "Este chat ya está cerrado."


def test_socket_and_rest_share_the_message_rate_limit(open_socket, rider, ride_request):
    for _ in range(60):
        send_message(rider, ride_request["id"])
    socket = open_socket(rider)

    socket.send_frame("message.send", **build_message_body(ride_request["id"]))

    assert socket.receive_frame("error")["error"]["code"] == "rate_limited"


def test_drivers_location_update_reaches_the_rider(open_socket, driver, rider, ride):
    driver.change_ride(ride, "start")
    rider_socket = open_socket(rider)

    open_socket(driver).send_frame("location.update", **POINT)

    assert POINT.items() <= rider_socket.receive_frame("driver.location")["location"].items()


def test_riders_location_update_reaches_nobody(open_socket, driver, rider, ride):
    driver.change_ride(ride, "start")
    driver_socket, rider_socket = open_socket(driver), open_socket(rider)

    rider_socket.send_frame("location.update", **POINT)
    rider_socket.send_frame("message.send", **build_message_body(ride["requestId"]))

    assert driver_socket.receive_frame()["type"] == "message"


@pytest.mark.parametrize(
    "frame",
    [
        "",
        "[]",
        "{}",
        "[" * 5000,
        '{"type": "unknown"}',
        '{"type": "authenticate", "token": "again"}',
        '{"type": "location.update", "lat": NaN, "lng": 0}',
        '{"type": "message.send", "id": 1, "body": "\\ud800"}',
    ],
    ids=lambda frame: frame[:30],
)
def test_malformed_frame_is_answered_with_an_error(open_socket, rider, frame):
    socket = open_socket(rider)

    socket.connection.send(frame)

    assert socket.receive_frame()["error"]["code"] == "invalid_value"


def test_binary_frame_closes_the_socket_with_1003(open_socket, rider):
    socket = open_socket(rider)

    socket.connection.send(b"{}")

    assert socket.receive_close_code() == 1003


def test_oversized_frame_closes_the_socket_with_1009(open_socket, rider):
    socket = open_socket(rider)

    socket.connection.send(" " * (connection.MAX_FRAME_BYTES + 1))

    assert socket.receive_close_code() == 1009


def test_exceeding_the_frame_rate_closes_the_socket_with_4429(open_socket, driver, monkeypatch):
    monkeypatch.setattr(connection, "MAX_FRAME_COUNT_PER_MINUTE", 5)
    socket = open_socket(driver)

    for _ in range(6):
        socket.send_frame("location.update", **POINT)

    assert socket.receive_close_code() == 4429


def test_oversized_frame_is_refused_in_the_users_language(open_socket, create_user):
    socket = open_socket(create_user(locale=Locale.ES))

    socket.connection.send(" " * (connection.MAX_FRAME_BYTES + 1))

    assert socket.receive_close_frame().reason == "Eso pesa demasiado para enviarlo."


def test_excess_frame_is_refused_in_the_users_language(open_socket, create_user, monkeypatch):
    monkeypatch.setattr(connection, "MAX_FRAME_COUNT_PER_MINUTE", 1)
    socket = open_socket(create_user(locale=Locale.ES))

    for _ in range(2):
        socket.send_frame("location.update", **POINT)

    assert socket.receive_close_frame().reason.startswith("Son demasiados intentos")
