from uuid import UUID

import pytest
from sqlalchemy import func, select

from esquina.notifications.models import Notification, NotificationKind
from esquina.notifications.service import NotificationDraft, create_notifications
from esquina.notifications.tasks import delete_expired_notifications
from tests.support.api_user import read_error, read_json
from tests.support.notifications import (
    acknowledge_notifications,
    list_titles,
    sign_in_another_device,
)

OFFER_TITLE = "Marisol offered you a seat"


def count_rows(runtime):
    with runtime.begin_transaction() as session:
        return session.scalar(select(func.count()).select_from(Notification))


def test_list_notifications_returns_only_the_callers(notify_rider, rider, driver):
    notify_rider()

    assert (list_titles(rider), list_titles(driver)) == ([OFFER_TITLE], [])


def test_rolled_back_transaction_stores_no_notification(runtime, rider, driver):
    draft = NotificationDraft(
        user_id=UUID(rider.id), kind=NotificationKind.MATCH_FOUND, neighbor_id=UUID(driver.id)
    )

    def fail_after_storing():
        with runtime.begin_transaction() as session:
            create_notifications(session, draft)
            raise RuntimeError

    with pytest.raises(RuntimeError):
        fail_after_storing()

    assert count_rows(runtime) == 0


def test_acknowledged_notification_leaves_the_list(notify_rider, rider):
    notify_rider()

    acknowledge_notifications(rider, rider.list_items("/notifications"))

    assert list_titles(rider) == []


def test_acknowledge_is_idempotent(notify_rider, rider):
    notify_rider()
    notifications = rider.list_items("/notifications")
    acknowledge_notifications(rider, notifications)

    acknowledge_notifications(rider, notifications)

    assert list_titles(rider) == []


def test_each_device_gets_a_notification_that_another_acknowledged(runtime, notify_rider, rider):
    second_device = sign_in_another_device(runtime, rider)
    notify_rider()

    acknowledge_notifications(rider, rider.list_items("/notifications"))

    assert list_titles(second_device) == [OFFER_TITLE]


def test_new_device_gets_nothing_from_before_its_sign_in(runtime, notify_rider, rider):
    notify_rider()

    assert list_titles(sign_in_another_device(runtime, rider)) == []


def test_pages_return_notifications_with_one_timestamp_once_each(notify_rider, rider):
    notify_rider(count=5)

    first_page = read_json(rider.get("/notifications", params={"limit": 3}))
    second_page = rider.list_items("/notifications", limit=3, cursor=first_page["nextCursor"])

    ids = [item["id"] for item in [*first_page["items"], *second_page]]
    assert len(ids) == len(set(ids)) == 5


def test_list_notifications_returns_422_for_a_malformed_cursor(rider):
    response = rider.get("/notifications", params={"cursor": "abc"})

    assert read_error(response) == (422, "invalid_value")


def test_set_off_notification_expires_after_two_hours(notify_rider, rider, clock):
    notify_rider(NotificationKind.RIDE_STARTED)
    notify_rider(NotificationKind.OFFER_RECEIVED)

    clock.advance(hours=2)

    assert list_titles(rider) == [OFFER_TITLE]


def test_cleanup_deletes_only_old_notifications(runtime, notify_rider, rider, clock):
    notify_rider()
    acknowledge_notifications(rider, rider.list_items("/notifications"))
    clock.advance(days=8)
    notify_rider()

    delete_expired_notifications(runtime)

    assert count_rows(runtime) == 1
