from uuid import uuid4

from sqlalchemy import select

from esquina.notifications.models import DeviceToken
from esquina.notifications.tasks import send_alert_mails
from tests.support.api_user import read_error
from tests.support.notifications import acknowledge_notifications, list_titles

INSTALLATION_ID = str(uuid4())


def register_device(user, token=INSTALLATION_ID):
    return user.post("/devices", json={"token": token, "platform": "android"})


def list_devices(runtime):
    with runtime.begin_transaction() as session:
        devices = session.scalars(select(DeviceToken))
        return [(str(device.token), str(device.user_id)) for device in devices]


def test_register_device_passes_the_token_to_the_gateway(runtime, rider):
    register_device(rider)

    assert runtime.push_gateway.registered_tokens == [INSTALLATION_ID]


def test_session_keeps_only_its_latest_device(runtime, rider):
    register_device(rider, str(uuid4()))

    register_device(rider)

    assert list_devices(runtime) == [(INSTALLATION_ID, rider.id)]


def test_register_device_returns_422_for_a_malformed_token(rider):
    assert read_error(register_device(rider, "abc")) == (422, "invalid_value")


def test_sign_out_unregisters_the_device(runtime, rider):
    register_device(rider)

    rider.delete("/auth/session")

    assert list_devices(runtime) == []


def test_next_account_takes_over_the_device_after_an_offline_sign_out(runtime, rider, driver):
    register_device(rider)

    register_device(driver)

    assert list_devices(runtime) == [(INSTALLATION_ID, driver.id)]


def test_next_account_gets_nothing_of_the_last(notify_rider, rider, second_rider):
    register_device(rider)
    notify_rider()

    register_device(second_rider)

    assert list_titles(second_rider) == []


def test_acknowledgement_stops_the_mail_after_a_sign_out(runtime, clock, notify_rider, rider):
    notify_rider()
    acknowledge_notifications(rider, rider.list_items("/notifications"))
    rider.delete("/auth/session")
    clock.advance(minutes=1)

    send_alert_mails(runtime)

    assert runtime.mailer.sent_mails == []
