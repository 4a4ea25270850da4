import pytest

from dev.fake_push_gateway import FakePushGateway, list_recorded_pushes
from esquina.notifications.models import NotificationKind
from esquina.notifications.tasks import dispatch_notifications
from tests.support.notifications import store_notifications


@pytest.fixture(autouse=True)
def use_fake_gateway(runtime):
    runtime.push_gateway = FakePushGateway(runtime.settings)


def test_recorded_pushes_are_filtered_by_email(runtime, rider, driver):
    store_notifications(runtime, rider, NotificationKind.RIDE_STARTED, driver)
    store_notifications(runtime, driver, NotificationKind.REQUEST_RECEIVED, rider)

    dispatch_notifications(runtime)

    assert [push.type for push in list_recorded_pushes(runtime, rider.email)] == ["setoff"]


def test_recorded_push_is_also_delivered(client, runtime, rider, driver):
    store_notifications(runtime, rider, NotificationKind.RIDE_STARTED, driver)
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "authenticate", "token": rider.token})
        socket.receive_json()

        dispatch_notifications(runtime)

        assert socket.receive_json()["notification"]["title"] == "Marisol set off"
