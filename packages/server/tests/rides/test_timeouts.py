import pytest

from esquina.rides import tasks
from tests.support.api_user import MONDAY, read_error, read_json

POINT = {"lat": 34.1, "lng": -118.2}
THREE_HOURS_AFTER_WINDOW = f"{MONDAY} 10:30"


def confirm_ride(user, ride, did_ride):
    return user.post(f"/rides/{ride['id']}/confirm", json={"didRide": did_ride})


@pytest.mark.parametrize(("minutes", "expected_state"), [(179, "live"), (180, "ended")])
def test_ride_without_points_ends_three_hours_after_its_start(
    runtime, driver, ride, clock, minutes, expected_state
):
    driver.change_ride(ride, "start")
    clock.advance(minutes=minutes)

    tasks.end_abandoned_rides(runtime)

    assert driver.get_ride(ride)["state"] == expected_state


@pytest.mark.parametrize(("minutes", "expected_state"), [(119, "live"), (120, "ended")])
def test_recent_point_keeps_a_ride_live_for_at_most_four_hours(
    runtime, driver, ride, clock, minutes, expected_state
):
    driver.change_ride(ride, "start")
    clock.advance(hours=2)
    driver.put(f"/rides/{ride['id']}/location", json=POINT)
    clock.advance(minutes=minutes)

    tasks.end_abandoned_rides(runtime)

    assert driver.get_ride(ride)["state"] == expected_state


@pytest.mark.parametrize(("local_time", "expected_flag"), [("10:29", False), ("10:30", True)])
def test_unstarted_ride_needs_confirmation_three_hours_after_its_window(
    rider, ride, clock, local_time, expected_flag
):
    clock.move_to(f"{MONDAY} {local_time}")

    assert rider.get_ride(ride)["needsConfirmation"] is expected_flag


def test_both_users_are_asked_once(runtime, driver, rider, ride, clock, list_notification_kinds):
    clock.move_to(THREE_HOURS_AFTER_WINDOW)

    tasks.request_ride_confirmations(runtime)
    tasks.request_ride_confirmations(runtime)

    assert list_notification_kinds(driver).count("ride_unconfirmed") == 1
    assert list_notification_kinds(rider).count("ride_unconfirmed") == 1


@pytest.mark.parametrize(("did_ride", "expected_state"), [(True, "ended"), (False, "cancelled")])
def test_answer_ends_or_cancels_the_ride(rider, ride, clock, did_ride, expected_state):
    clock.move_to(THREE_HOURS_AFTER_WINDOW)

    assert read_json(confirm_ride(rider, ride, did_ride))["state"] == expected_state


def test_neighbor_is_not_asked_after_an_answer(runtime, driver, rider, ride, clock):
    clock.move_to(THREE_HOURS_AFTER_WINDOW)
    tasks.request_ride_confirmations(runtime)

    confirm_ride(rider, ride, did_ride=True)

    assert "ride_unconfirmed" not in [item["kind"] for item in driver.list_items("/notifications")]


def test_confirmed_ride_keeps_its_share(rider, ride, second_rider, second_ride, clock):
    clock.move_to(THREE_HOURS_AFTER_WINDOW)

    confirm_ride(rider, ride, did_ride=True)
    confirm_ride(second_rider, second_ride, did_ride=False)

    assert rider.get_ride(ride)["shareEach"] == "2.05"


def test_ride_cannot_be_confirmed_ahead_of_time(driver, ride):
    assert read_error(confirm_ride(driver, ride, did_ride=True)) == (409, "ride_not_ended")


def test_ride_that_needs_confirmation_cannot_be_started(driver, ride, clock):
    clock.move_to(THREE_HOURS_AFTER_WINDOW)

    assert read_error(driver.post(f"/rides/{ride['id']}/start")) == (409, "ride_overdue")


@pytest.mark.parametrize(("day_count", "expected_state"), [(6, "scheduled"), (7, "cancelled")])
def test_seven_days_without_an_answer_cancel_the_ride(
    runtime, rider, ride, clock, day_count, expected_state
):
    clock.move_to(THREE_HOURS_AFTER_WINDOW)
    clock.advance(days=day_count)

    tasks.cancel_unconfirmed_rides(runtime)

    assert rider.get_ride(ride)["state"] == expected_state
