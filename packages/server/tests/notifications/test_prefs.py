import pytest

from esquina.notifications.models import NotificationKind, NotificationType
from esquina.notifications.tasks import dispatch_notifications
from tests.support.api_user import read_json
from tests.support.notifications import list_titles, set_prefs

ALL_ENABLED = dict.fromkeys([*NotificationType, "email"], True)


def test_every_toggle_is_enabled_by_default(rider):
    assert read_json(rider.get("/prefs")) == ALL_ENABLED


def test_update_prefs_stores_the_toggles(rider):
    set_prefs(rider, settled=False, email=False)

    assert read_json(rider.get("/prefs")) == {**ALL_ENABLED, "settled": False, "email": False}


def test_update_prefs_leaves_other_users_unchanged(rider, driver):
    set_prefs(rider, match=False)

    assert read_json(driver.get("/prefs")) == ALL_ENABLED


@pytest.mark.parametrize("muted_type", NotificationType)
def test_toggle_mutes_the_pushes_of_its_type_only(runtime, notify_rider, rider, muted_type):
    set_prefs(rider, **{muted_type: False})
    for kind in NotificationKind:
        notify_rider(kind)

    dispatch_notifications(runtime)

    sent_types = {push_type for _, push_type, _ in runtime.push_gateway.sent_pushes}
    assert sent_types == set(NotificationType) - {muted_type}


def test_toggle_mutes_the_background_fetch(notify_rider, rider):
    set_prefs(rider, request=False)

    notify_rider()

    assert list_titles(rider) == []


def test_enabling_a_toggle_delivers_nothing_that_it_muted(runtime, notify_rider, rider):
    set_prefs(rider, request=False)
    notify_rider()
    dispatch_notifications(runtime)

    set_prefs(rider, request=True)

    assert list_titles(rider) == []


def test_muted_request_still_shows_in_the_app(driver, driver_trip, rider, rider_trip):
    set_prefs(driver, request=False)

    rider.send_request(rider_trip, driver_trip)

    assert read_json(driver.get("/badges"))["pendingRequestCount"] == 1
