import json
import time

import pytest
from websockets.exceptions import ConnectionClosed

from dev.servers import find_free_port, wait_until
from esquina.app import create_app
from esquina.core.outbox import get_user_channel
from esquina.realtime import event_listener, subscription
from tests.support.doubles import RecordingMailer, RecordingPushGateway
from tests.support.sockets import connect_socket, run_socket_server

# 200 events of this size exceed the kernel's socket buffers, so the server has to queue.
LARGE_EVENT_BYTES = 100_000


def publish_events(runtime, user, event_count, padding_bytes=0):
    for index in range(event_count):
        event = {"type": "test", "index": index, "padding": " " * padding_bytes}
        runtime.redis.publish(get_user_channel(user.id), json.dumps(event))


@pytest.fixture
def wait_for_listener(socket_app, socket_url):
    def wait_until_connected():
        wait_until(lambda: socket_app.state.event_listener.is_connected)

    yield wait_until_connected
    wait_until_connected()


def test_redis_disconnect_closes_sockets_with_1013(open_socket, runtime, rider, wait_for_listener):
    socket = open_socket(rider)

    runtime.redis.client_kill_filter(_type="pubsub")

    assert socket.receive_close_code() == 1013


def test_events_resume_after_redis_reconnects(open_socket, runtime, rider, wait_for_listener):
    first_socket = open_socket(rider)
    runtime.redis.client_kill_filter(_type="pubsub")
    first_socket.receive_close_code()
    wait_for_listener()
    second_socket = open_socket(rider)

    publish_events(runtime, rider, event_count=1)

    assert second_socket.receive_frame()["index"] == 0


def test_app_started_without_redis_closes_sockets_with_1013(settings, rider):
    update = {"redis_url": f"redis://127.0.0.1:{find_free_port()}/0"}
    app = create_app(settings.model_copy(update=update), RecordingPushGateway(), RecordingMailer())

    with run_socket_server(app) as url, connect_socket(url) as socket:
        socket.send_frame("authenticate", token=rider.token)

        assert socket.receive_close_code() == 1013


def test_socket_stays_open_across_redis_pings(open_socket, runtime, rider, driver, monkeypatch):
    monkeypatch.setattr(event_listener, "PING_INTERVAL_SECONDS", 0.05)
    socket = open_socket(rider)
    publish_events(runtime, driver, event_count=1)
    time.sleep(0.5)

    publish_events(runtime, rider, event_count=1)

    assert socket.receive_frame()["index"] == 0


def test_burst_of_3000_events_arrives_complete_and_in_order(open_socket, runtime, rider):
    socket = open_socket(rider)

    publish_events(runtime, rider, event_count=3000)

    assert [socket.receive_frame()["index"] for _ in range(3000)] == list(range(3000))


def test_slow_client_loses_no_event(open_socket, runtime, rider):
    socket = open_socket(rider)

    publish_events(runtime, rider, event_count=200, padding_bytes=LARGE_EVENT_BYTES)

    assert [socket.receive_frame()["index"] for _ in range(200)] == list(range(200))


def test_slow_client_does_not_block_another(open_socket, runtime, rider, driver):
    open_socket(rider)
    driver_socket = open_socket(driver)
    publish_events(runtime, rider, event_count=200, padding_bytes=LARGE_EVENT_BYTES)

    publish_events(runtime, driver, event_count=1)

    assert driver_socket.receive_frame()["padding"] == ""


def test_full_queue_closes_the_socket_without_a_gap(
    open_socket, runtime, rider, driver, monkeypatch
):
    monkeypatch.setattr(subscription, "MAX_QUEUED_FRAME_COUNT", 5)
    slow_socket, other_socket = open_socket(rider), open_socket(driver)
    publish_events(runtime, rider, event_count=200, padding_bytes=LARGE_EVENT_BYTES)
    publish_events(runtime, driver, event_count=1)
    other_socket.receive_frame()

    indexes = []
    with pytest.raises(ConnectionClosed):
        indexes.extend(slow_socket.receive_frame()["index"] for _ in range(200))

    assert indexes == list(range(len(indexes)))


def test_socket_over_the_per_user_limit_closes_the_oldest(open_socket, rider):
    sockets = [open_socket(rider) for _ in range(event_listener.MAX_SOCKET_COUNT_PER_USER + 1)]

    assert sockets[0].receive_close_code() == 4429
