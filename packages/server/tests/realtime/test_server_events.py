from esquina.matching.tasks import notify_new_matches
from esquina.notifications.models import NotificationKind
from esquina.notifications.redis_push_gateway import RedisPushGateway
from esquina.notifications.tasks import dispatch_notifications
from esquina.realtime import connection
from tests.support.messages import send_message
from tests.support.notifications import set_prefs, sign_in_another_device, store_notifications


def test_match_event_ignores_the_match_toggle(runtime, open_socket, driver, driver_trip, rider):
    set_prefs(driver, match=False)
    socket = open_socket(driver)

    rider.post_trip("rider")
    notify_new_matches(runtime)

    assert socket.receive_frame() == {"type": "match"}


def test_request_event_reaches_the_recipient(open_socket, driver, driver_trip, rider, rider_trip):
    socket = open_socket(driver)

    ride_request = rider.send_request(rider_trip, driver_trip)

    assert socket.receive_frame("request")["requestId"] == ride_request["id"]


def test_response_event_reaches_the_requester(open_socket, driver, rider, ride_request):
    socket = open_socket(rider)

    driver.accept_request(ride_request)

    assert socket.receive_frame("response")["status"] == "accepted"


def test_ride_state_event_reaches_the_rider(open_socket, driver, rider, ride):
    socket = open_socket(rider)

    driver.change_ride(ride, "start")

    assert socket.receive_frame("ride.state")["state"] == "live"


def test_message_event_reaches_both_members(open_socket, driver, rider, ride_request):
    sockets = [open_socket(driver), open_socket(rider)]

    message = send_message(rider, ride_request["id"])

    expected_frame = {"type": "message", "message": message}
    assert [socket.receive_frame() for socket in sockets] == [expected_frame, expected_frame]


def test_message_event_skips_the_other_rider_in_the_car(
    open_socket, driver, ride, second_rider, second_ride
):
    socket = open_socket(second_rider)

    send_message(driver, ride["requestId"], "For Jordan")
    send_message(driver, second_ride["requestId"], "For Ana")

    assert socket.receive_frame()["message"]["body"] == "For Ana"


def test_message_event_ignores_the_message_toggle(open_socket, driver, rider, ride_request):
    set_prefs(driver, message=False)
    socket = open_socket(driver)

    message = send_message(rider, ride_request["id"])

    assert socket.receive_frame()["message"] == message


def test_production_gateway_reaches_each_device(open_socket, runtime, rider, driver):
    sockets = [open_socket(rider), open_socket(sign_in_another_device(runtime, rider))]
    runtime.push_gateway = RedisPushGateway(runtime.settings)
    store_notifications(runtime, rider, NotificationKind.RIDE_STARTED, driver)

    dispatch_notifications(runtime)

    notifications = [socket.receive_frame("notification")["notification"] for socket in sockets]
    assert notifications == rider.list_items("/notifications") * 2


def test_idle_socket_gets_heartbeats(open_socket, rider, monkeypatch):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.05)

    socket = open_socket(rider)

    assert [socket.receive_frame(), socket.receive_frame()] == [{"type": "heartbeat"}] * 2


def test_plain_http_request_returns_426(client):
    assert client.get("/ws").status_code == 426


def test_openapi_document_lists_every_frame(client):
    schemas = client.app.openapi()["components"]["schemas"]

    frame_types = {
        name: " ".join(sorted(schemas[name]["discriminator"]["mapping"]))
        for name in ["ClientFrame", "ServerFrame"]
    }

    assert frame_types == {
        "ClientFrame": "authenticate location.update message.send",
        "ServerFrame": (
            "driver.location error heartbeat match message notification ready request response"
            " ride.state"
        ),
    }
