from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock
from uuid import UUID

import pytest

from esquina.core.push import PushDeliveryError
from esquina.notifications.models import NotificationKind
from esquina.notifications.tasks import dispatch_notifications
from tests.support.notifications import list_titles


def dispatch_every_minute(runtime, clock, run_count):
    for _ in range(run_count):
        dispatch_notifications(runtime)
        clock.advance(minutes=1)


def list_sent_ids(runtime):
    return [payload.id for _, _, payload in runtime.push_gateway.sent_pushes]


def test_dispatch_sends_the_recipient_type_and_text(runtime, notify_rider, rider):
    notify_rider(NotificationKind.RIDE_STARTED)

    dispatch_notifications(runtime)

    [(user_id, push_type, payload)] = runtime.push_gateway.sent_pushes
    assert (user_id, push_type, payload.title) == (UUID(rider.id), "setoff", "Marisol set off")


def test_repeated_dispatch_sends_a_notification_once(runtime, notify_rider, clock):
    notify_rider()

    dispatch_every_minute(runtime, clock, run_count=2)

    assert len(list_sent_ids(runtime)) == 1


def test_concurrent_workers_send_3000_notifications_once_each(runtime, notify_rider):
    notify_rider(NotificationKind.MATCH_FOUND, count=3000)

    with ThreadPoolExecutor() as executor:
        list(executor.map(dispatch_notifications, [runtime] * 3))

    sent_ids = list_sent_ids(runtime)
    assert len(sent_ids) == len(set(sent_ids)) == 3000


def test_failed_push_is_not_retried_before_its_delay(runtime, notify_rider):
    notify_rider()
    runtime.push_gateway.send = Mock(side_effect=PushDeliveryError)

    dispatch_notifications(runtime)
    dispatch_notifications(runtime)

    assert runtime.push_gateway.send.call_count == 1


def test_third_retry_delivers_the_push(runtime, notify_rider, clock):
    notify_rider()
    runtime.push_gateway.is_reachable = False
    dispatch_every_minute(runtime, clock, run_count=3)

    runtime.push_gateway.is_reachable = True
    dispatch_notifications(runtime)

    assert len(list_sent_ids(runtime)) == 1


def test_push_is_dropped_after_the_third_retry(runtime, notify_rider, clock):
    notify_rider()
    runtime.push_gateway.send = Mock(side_effect=PushDeliveryError)

    dispatch_every_minute(runtime, clock, run_count=8)

    assert runtime.push_gateway.send.call_count == 4


def test_dropped_push_stays_in_the_devices_list(runtime, notify_rider, rider, clock):
    notify_rider()
    runtime.push_gateway.is_reachable = False

    dispatch_every_minute(runtime, clock, run_count=5)

    assert list_titles(rider) == ["Marisol offered you a seat"]


def test_batch_is_sent_again_after_the_worker_exits_mid_task(runtime, notify_rider, monkeypatch):
    notify_rider(count=3)
    with monkeypatch.context() as patch:
        patch.setattr(runtime.push_gateway, "send", Mock(side_effect=[None, SystemExit]))
        with pytest.raises(SystemExit):
            dispatch_notifications(runtime)

    dispatch_notifications(runtime)

    assert len(list_sent_ids(runtime)) == 3
