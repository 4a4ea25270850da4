from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from esquina.notifications.models import NotificationKind as Kind
from esquina.notifications.tasks import send_alert_mails, send_digest_mails
from tests.support.notifications import acknowledge_notifications, set_prefs, store_notifications

REQUEST_ID = uuid4()


@pytest.fixture
def count_mails_after(runtime, clock):
    """Advance the clock, run both mail tasks, and return the number of mails sent so far."""

    def count_mails(**duration):
        clock.advance(**duration)
        send_alert_mails(runtime)
        send_digest_mails(runtime)
        return len(runtime.mailer.sent_mails)

    return count_mails


@pytest.mark.parametrize("kind", [Kind.RIDE_STARTED, Kind.RIDE_CANCELLED, Kind.REQUEST_CANCELLED])
def test_set_off_and_cancellation_are_mailed_within_seconds(notify_rider, count_mails_after, kind):
    notify_rider(kind)

    assert count_mails_after(seconds=3) == 1


@pytest.mark.parametrize(
    "kind",
    [
        Kind.REQUEST_RECEIVED,
        Kind.OFFER_RECEIVED,
        Kind.REQUEST_ACCEPTED,
        Kind.REQUEST_PARTLY_ACCEPTED,
        Kind.REQUEST_DECLINED,
        Kind.REQUEST_EXPIRED,
        Kind.MESSAGE_RECEIVED,
    ],
)
def test_request_answer_and_message_are_mailed_after_a_minute(
    notify_rider, count_mails_after, kind
):
    notify_rider(kind)

    assert [count_mails_after(seconds=45), count_mails_after(seconds=15)] == [0, 1]


def test_matches_and_settlements_share_one_daily_mail(notify_rider, count_mails_after):
    notify_rider(Kind.MATCH_FOUND)
    count_at_18_00 = count_mails_after(hours=6)
    notify_rider(Kind.RIDE_SETTLED)

    assert [count_at_18_00, count_mails_after(hours=1)] == [0, 1]


def test_match_after_the_daily_mail_waits_for_the_next_day(notify_rider, count_mails_after, clock):
    clock.move_to("2027-01-10 20:00")
    notify_rider(Kind.MATCH_FOUND)

    assert [count_mails_after(hours=22), count_mails_after(hours=1)] == [0, 1]


def test_daily_mail_keeps_its_wall_time_when_dst_starts(notify_rider, count_mails_after, clock):
    clock.move_to("2027-03-13 20:00")
    notify_rider(Kind.MATCH_FOUND)
    clock.move_to("2027-03-14 18:58")

    assert [count_mails_after(minutes=1), count_mails_after(minutes=1)] == [0, 1]


def test_notification_is_mailed_once(notify_rider, count_mails_after):
    notify_rider()

    assert [count_mails_after(minutes=1), count_mails_after(days=1)] == [1, 1]


def test_acknowledged_notification_is_not_mailed(notify_rider, count_mails_after, rider):
    notify_rider()

    acknowledge_notifications(rider, rider.list_items("/notifications"))

    assert count_mails_after(days=1) == 0


def test_another_users_acknowledgement_is_ignored(notify_rider, count_mails_after, rider, driver):
    notify_rider()

    acknowledge_notifications(driver, rider.list_items("/notifications"))

    assert count_mails_after(minutes=1) == 1


@pytest.mark.parametrize("pref_type", ["email", "request"])
def test_disabled_toggle_stops_the_mail(notify_rider, count_mails_after, rider, pref_type):
    set_prefs(rider, **{pref_type: False})

    notify_rider()

    assert count_mails_after(days=1) == 0


def test_chat_gets_at_most_one_mail_in_15_minutes(notify_rider, count_mails_after):
    notify_rider(Kind.MESSAGE_RECEIVED, request_id=REQUEST_ID)
    count_mails_after(minutes=1)

    notify_rider(Kind.MESSAGE_RECEIVED, request_id=REQUEST_ID)

    assert [count_mails_after(minutes=14), count_mails_after(minutes=1)] == [1, 2]


def test_chat_mail_covers_messages_that_were_not_yet_due(notify_rider, count_mails_after, clock):
    notify_rider(Kind.MESSAGE_RECEIVED, request_id=REQUEST_ID)
    clock.advance(seconds=50)
    notify_rider(Kind.MESSAGE_RECEIVED, request_id=REQUEST_ID)

    assert [count_mails_after(seconds=10), count_mails_after(hours=1)] == [1, 1]


def test_chat_limit_does_not_delay_another_chat(notify_rider, count_mails_after):
    notify_rider(Kind.MESSAGE_RECEIVED, request_id=REQUEST_ID)
    count_mails_after(minutes=1)

    notify_rider(Kind.MESSAGE_RECEIVED, request_id=uuid4())

    assert count_mails_after(minutes=1) == 2


def test_chat_limit_does_not_delay_a_set_off(notify_rider, count_mails_after):
    notify_rider(Kind.MESSAGE_RECEIVED, request_id=REQUEST_ID)
    count_mails_after(minutes=1)

    notify_rider(Kind.RIDE_STARTED, request_id=REQUEST_ID)

    assert count_mails_after(seconds=3) == 2


def test_mail_is_sent_after_a_long_smtp_outage(runtime, notify_rider, count_mails_after):
    notify_rider()
    runtime.mailer.is_reachable = False
    for _ in range(10):
        count_mails_after(hours=1)

    runtime.mailer.is_reachable = True

    assert count_mails_after(minutes=30) == 1


def test_concurrent_workers_mail_each_user_once(
    runtime, create_user, driver, count_mails_after, clock
):
    for _ in range(10):
        store_notifications(runtime, create_user(), Kind.RIDE_STARTED, driver)
    clock.advance(seconds=3)

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_alert_mails, [runtime] * 4))

    assert count_mails_after() == 10
