"""The production gateway and mailer, with no app open."""

from uuid import UUID

import pytest

from dev.servers import find_free_port
from esquina.core.push import PushDeliveryError
from esquina.notifications.models import NotificationKind
from esquina.notifications.redis_push_gateway import RedisPushGateway
from esquina.notifications.schemas import PushNotification
from esquina.notifications.tasks import dispatch_notifications, send_alert_mails
from tests.support.messages import send_message
from tests.support.notifications import store_notifications
from tests.support.smtp import create_smtp_mailer, run_smtp_server


@pytest.fixture
def smtp_port(runtime):
    port = find_free_port()
    runtime.mailer = create_smtp_mailer(port)
    runtime.push_gateway = RedisPushGateway(runtime.settings)
    return port


@pytest.fixture
def smtp_server(smtp_port):
    with run_smtp_server(smtp_port) as server:
        yield server


def run_delivery_tasks(runtime, clock):
    dispatch_notifications(runtime)
    clock.advance(minutes=1)
    send_alert_mails(runtime)


def list_subjects(smtp_server, user):
    return [message["Subject"] for message in smtp_server.messages if message["To"] == user.email]


def test_unacknowledged_message_arrives_by_smtp(
    runtime, clock, smtp_server, driver, rider, ride_request
):
    send_message(driver, ride_request["id"])

    run_delivery_tasks(runtime, clock)

    assert list_subjects(smtp_server, rider) == ["Marisol sent you a message"]


def test_mails_hold_no_place_message_text_or_address(runtime, clock, smtp_server, driver, ride):
    send_message(driver, ride["requestId"], "Green backpack")
    driver.change_ride(ride, "start")

    run_delivery_tasks(runtime, clock)

    parts = [part for message in smtp_server.messages for part in message.walk()]
    text = " ".join(part.get_content() for part in parts if not part.is_multipart())
    private_values = ["backpack", "York", "Olympic", "Highland Park", "Santa Monica", driver.email]
    assert "Marisol sent you a message" in text
    assert [value for value in private_values if value in text] == []


def test_mail_arrives_once_the_smtp_server_is_back(runtime, clock, smtp_port, notify_rider, rider):
    notify_rider()
    run_delivery_tasks(runtime, clock)

    with run_smtp_server(smtp_port) as smtp_server:
        run_delivery_tasks(runtime, clock)

    assert list_subjects(smtp_server, rider) == ["Marisol offered you a seat"]


def test_refused_address_does_not_block_other_mails(
    runtime, clock, smtp_server, notify_rider, rider, driver
):
    smtp_server.refused_addresses.add(rider.email)
    notify_rider()
    store_notifications(runtime, driver, NotificationKind.REQUEST_RECEIVED, rider)

    run_delivery_tasks(runtime, clock)

    assert list_subjects(smtp_server, driver) == ["Jordan asked to ride with you"]


def test_gateway_raises_push_delivery_error_without_redis(settings, notify_rider, rider):
    notify_rider()
    payload = PushNotification.model_validate(rider.list_items("/notifications")[0])
    redis_url = f"redis://127.0.0.1:{find_free_port()}/0"
    gateway = RedisPushGateway(settings.model_copy(update={"redis_url": redis_url}))

    with pytest.raises(PushDeliveryError):
        gateway.send(UUID(rider.id), payload.type, payload)
