from esquina.notifications.tasks import dispatch_notifications, send_alert_mails
from tests.support.messages import build_message_body, mark_read, send_message
from tests.support.notifications import list_titles


def test_message_is_pushed_to_a_recipient_without_a_socket(runtime, rider, driver, ride_request):
    send_message(driver, ride_request["id"], "On my way")

    dispatch_notifications(runtime)

    user_id, push_type, payload = runtime.push_gateway.sent_pushes[-1]
    assert (str(user_id), push_type, payload.body) == (rider.id, "message", "On my way")


def test_repeated_send_stores_one_notification(rider, driver, ride_request):
    body = build_message_body(ride_request["id"])

    driver.post("/messages", json=body)
    driver.post("/messages", json=body)

    assert list_titles(rider) == ["Marisol sent you a message"]


def test_notification_truncates_a_long_message(rider, driver, ride_request):
    send_message(driver, ride_request["id"], "a" * 1000)

    assert rider.list_items("/notifications")[0]["body"] == "a" * 159 + "…"


def test_read_message_is_not_mailed(runtime, rider, driver, ride_request, clock):
    mark_read(rider, send_message(driver, ride_request["id"]))
    clock.advance(minutes=1)

    send_alert_mails(runtime)

    assert rider.email not in [mail.recipient for mail in runtime.mailer.sent_mails]
