from datetime import date

import pytest

from esquina.core.i18n import Locale
from esquina.notifications.models import NotificationKind
from tests.support.notifications import list_titles, store_notifications

EXPECTED_TYPES = {
    "match_found": "match",
    "request_received": "request",
    "offer_received": "request",
    "request_accepted": "response",
    "request_partly_accepted": "response",
    "request_partly_declined": "response",
    "request_declined": "response",
    "request_cancelled": "response",
    "request_expired": "response",
    "ride_cancelled": "response",
    "ride_unconfirmed": "response",
    "message_received": "message",
    "ride_started": "setoff",
    "ride_settled": "settled",
    "settlement_undone": "settled",
}


@pytest.fixture
def list_every_kind(runtime, create_user, driver):
    def list_notifications(locale):
        user = create_user(locale=locale)
        for kind in NotificationKind:
            store_notifications(runtime, user, kind, driver)
        return {item["kind"]: item for item in user.list_items("/notifications")}

    return list_notifications


def test_every_kind_belongs_to_one_of_the_six_types(list_every_kind):
    types = {kind: item["type"] for kind, item in list_every_kind(Locale.EN).items()}

    assert types == EXPECTED_TYPES


@pytest.mark.parametrize("field", ["title", "body"])
def test_no_kind_has_the_same_text_in_both_languages(list_every_kind, field):
    english, spanish = list_every_kind(Locale.EN), list_every_kind(Locale.ES)

    assert [kind for kind in NotificationKind if english[kind][field] == spanish[kind][field]] == []


@pytest.mark.parametrize(
    ("locale", "expected_body"),
    [
        (Locale.EN, "Your ride on Mon, Jan 11 is cancelled."),
        (Locale.ES, "Se canceló tu viaje del lunes 11 de enero."),
    ],
)
def test_date_is_written_with_its_weekday(list_every_kind, locale, expected_body):
    assert list_every_kind(locale)["ride_cancelled"]["body"] == expected_body


def test_spanish_amount_has_the_us_format(list_every_kind):
    assert list_every_kind(Locale.ES)["ride_settled"]["title"] == "Marisol marcó $1.46 como pagado"


def test_braces_in_a_name_stay_text(runtime, create_user, rider):
    store_notifications(runtime, rider, NotificationKind.RIDE_STARTED, create_user("{amount}"))

    assert list_titles(rider) == ["{amount} set off"]


def test_notification_about_several_rides_has_their_count(notify_rider, rider):
    notify_rider(NotificationKind.RIDE_CANCELLED, ride_count=3)

    [notification] = rider.list_items("/notifications")

    assert notification["body"] == "3 rides are cancelled, starting Mon, Jan 11."


def test_partial_acceptance_lists_its_dates_in_spanish(notify_rider, rider):
    rider.patch("/me", json={"locale": "es"})
    notify_rider(
        NotificationKind.REQUEST_PARTLY_ACCEPTED,
        accepted_dates=[date(2027, 1, 11), date(2027, 1, 14)],
        unaccepted_dates=[date(2027, 1, 12)],
    )

    [notification] = rider.list_items("/notifications")

    assert notification["body"] == "No hay viaje el martes 12. Se ven el lunes 11 y jueves 14."


def test_text_follows_a_later_change_of_language(notify_rider, rider):
    notify_rider(NotificationKind.RIDE_STARTED)

    rider.patch("/me", json={"locale": "es"})

    assert list_titles(rider) == ["Marisol ya viene en camino"]
