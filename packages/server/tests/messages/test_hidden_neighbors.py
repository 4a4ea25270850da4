"""A block in either direction, a suspension and an account deletion look alike to the rider."""

import pytest

from esquina.notifications.tasks import dispatch_notifications, send_alert_mails
from esquina.use_cases.suspend_user import suspend_user
from esquina.users.models import User
from tests.support.api_user import read_error, read_json
from tests.support.messages import get_chat, list_bodies, post_message, send_message
from tests.support.notifications import list_titles


def block_user(blocker, blocked):
    assert blocker.put(f"/blocks/{blocked.id}").is_success


def suspend_account(runtime, user):
    with runtime.begin_transaction() as session:
        suspend_user(session, session.get_one(User, user.id))


@pytest.fixture(params=["blocked", "blocker", "suspended", "deleted"])
def hide_driver(request, runtime, driver, rider):
    return {
        "blocked": lambda: block_user(rider, driver),
        "blocker": lambda: block_user(driver, rider),
        "suspended": lambda: suspend_account(runtime, driver),
        "deleted": lambda: driver.delete("/me"),
    }[request.param]


@pytest.fixture
def request_id(driver, driver_trip, rider, rider_trip):
    """The driver's offer, with a note and one message from each member."""
    offer = driver.send_request(driver_trip, rider_trip, note="Note from Marisol")
    send_message(driver, offer["id"], "From Marisol")
    send_message(rider, offer["id"], "From Jordan")
    return offer["id"]


def test_chat_is_read_only(rider, request_id, hide_driver):
    hide_driver()

    assert read_error(post_message(rider, request_id)) == (409, "chat_read_only")


def test_chat_holds_nothing_of_the_neighbor(rider, request_id, hide_driver):
    hide_driver()

    assert "Marisol" not in str(get_chat(rider, request_id))
    assert list_bodies(rider, request_id) == ["From Jordan"]


def test_chat_has_no_unread_badge(rider, request_id, hide_driver):
    hide_driver()

    assert read_json(rider.get("/badges"))["unreadChats"] == []


def test_no_channel_delivers_an_earlier_notification(
    runtime, clock, rider, request_id, hide_driver
):
    hide_driver()

    inbox = rider.list_items("/notifications")
    clock.advance(minutes=1)
    send_alert_mails(runtime)
    dispatch_notifications(runtime)

    deliveries = str([inbox, runtime.mailer.sent_mails, runtime.push_gateway.sent_pushes])
    assert "Marisol" not in deliveries
    assert "Jordan" not in deliveries


def test_unblock_does_not_restore_earlier_notifications(rider, driver, request_id):
    block_user(rider, driver)

    rider.delete(f"/blocks/{driver.id}")

    assert (list_titles(rider), list_titles(driver)) == ([], [])


def test_deleted_drivers_cancellation_arrives_without_a_name(driver, rider, ride):
    driver.delete("/me")

    assert list_titles(rider) == ["Ride cancelled"]


def test_suspended_drivers_cancellation_arrives_without_a_name(runtime, driver, rider, ride):
    suspend_account(runtime, driver)

    assert list_titles(rider) == ["Ride cancelled"]
