from datetime import date

from esquina.core.i18n import Locale
from esquina.notifications.models import NotificationKind as Kind
from esquina.notifications.tasks import send_alert_mails, send_digest_mails
from tests.support.notifications import store_notifications


def send_all_mails(runtime, clock):
    clock.advance(minutes=1)
    send_alert_mails(runtime)
    clock.advance(days=1)
    send_digest_mails(runtime)
    return runtime.mailer.sent_mails


def test_mail_is_in_the_recipients_language(runtime, clock, create_user, driver):
    store_notifications(runtime, create_user(locale=Locale.ES), Kind.RIDE_STARTED, driver)

    [mail] = send_all_mails(runtime, clock)

    assert mail.subject == "Marisol ya viene en camino"


def test_simultaneous_cancellations_share_a_mail_with_every_date(runtime, clock, notify_rider):
    notify_rider(Kind.RIDE_CANCELLED, ride_date=date(2027, 1, 11))
    notify_rider(Kind.RIDE_CANCELLED, ride_date=date(2027, 1, 12))

    [mail] = send_all_mails(runtime, clock)

    assert "Mon, Jan 11" in mail.text_body
    assert "Tue, Jan 12" in mail.text_body


def test_daily_mail_names_five_matches_and_counts_the_rest(runtime, clock, create_user, rider):
    for name in ["Ana", "Beto", "Carla", "Dani", "Eli", "Fer", "Gabi"]:
        store_notifications(runtime, rider, Kind.MATCH_FOUND, create_user(name))

    [mail] = send_all_mails(runtime, clock)

    assert mail.text_body.count("is going your way.") == 5
    assert "More neighbors going your way: 2." in mail.text_body


def test_daily_mail_lists_two_settlements_of_the_same_amount(runtime, clock, notify_rider):
    notify_rider(Kind.RIDE_SETTLED, count=2)

    [mail] = send_all_mails(runtime, clock)

    assert mail.text_body.count("Marisol marked $1.46 settled.") == 2


def test_html_body_escapes_a_name(runtime, clock, create_user, rider):
    store_notifications(runtime, rider, Kind.RIDE_STARTED, create_user("<b>Ana"))

    [mail] = send_all_mails(runtime, clock)

    assert "&lt;b&gt;Ana" in mail.html_body
    assert "<b>Ana" not in mail.html_body


def test_request_is_not_mailed_after_its_cancellation(runtime, clock, rider, ride_request):
    rider.post(f"/requests/{ride_request['id']}/cancel")
    clock.advance(seconds=3)
    send_alert_mails(runtime)

    [mail] = send_all_mails(runtime, clock)

    assert mail.subject == "The request with Jordan was cancelled, and 1 more"
