import pytest
from sqlalchemy import select

from esquina.rides import tasks
from esquina.rides.models import DriverLocation
from tests.support.api_user import MEET_FIELDS, MONDAY, read_error, read_json

POINT = {"lat": 34.1, "lng": -118.2}
MEET_POINT = {"lat": MEET_FIELDS["meetLat"], "lng": MEET_FIELDS["meetLng"]}
BEFORE_MEETING = f"{MONDAY} 07:00"
THREE_HOURS_AFTER_WINDOW = f"{MONDAY} 10:30"


@pytest.fixture
def early_ride(driver, ride):
    """A ride that was started the day before its meeting time."""
    return driver.change_ride(ride, "start")


@pytest.fixture
def trigger_early_timeout(runtime, clock):
    def trigger_timeout():
        clock.move_to(BEFORE_MEETING)
        tasks.end_abandoned_rides(runtime)

    return trigger_timeout


def confirm_ride(user, ride, did_ride):
    return user.post(f"/rides/{ride['id']}/confirm", json={"didRide": did_ride})


@pytest.mark.parametrize(("minutes", "expected_state"), [(179, "live"), (180, "ended")])
def test_ride_without_points_ends_three_hours_after_its_start(
    runtime, driver, ride, clock, minutes, expected_state
):
    clock.move_to(BEFORE_MEETING)
    driver.change_ride(ride, "start")
    clock.advance(minutes=minutes)

    tasks.end_abandoned_rides(runtime)

    assert driver.get_ride(ride)["state"] == expected_state


@pytest.mark.parametrize(("minutes", "expected_state"), [(119, "live"), (120, "ended")])
def test_recent_point_keeps_a_ride_live_for_at_most_four_hours(
    runtime, driver, ride, clock, minutes, expected_state
):
    clock.move_to(BEFORE_MEETING)
    driver.change_ride(ride, "start")
    clock.advance(hours=2)
    driver.put(f"/rides/{ride['id']}/location", json=POINT)
    clock.advance(minutes=minutes)

    tasks.end_abandoned_rides(runtime)

    assert driver.get_ride(ride)["state"] == expected_state


@pytest.mark.parametrize(
    ("local_time", "expected_state"), [("07:09", "scheduled"), ("07:10", "ended")]
)
def test_timeout_before_the_meeting_time_returns_the_ride_to_scheduled(
    runtime, rider, early_ride, clock, local_time, expected_state
):
    clock.move_to(f"{MONDAY} {local_time}")

    tasks.end_abandoned_rides(runtime)

    assert rider.get_ride(early_ride)["state"] == expected_state


def test_early_timeout_is_published_to_both_users(
    driver, rider, early_ride, open_socket, trigger_early_timeout
):
    sockets = [open_socket(driver), open_socket(rider)]

    trigger_early_timeout()

    assert {socket.receive_frame("ride.state")["state"] for socket in sockets} == {"scheduled"}


def test_early_timeout_deletes_the_location(runtime, driver, early_ride, trigger_early_timeout):
    driver.put(f"/rides/{early_ride['id']}/location", json=POINT)

    trigger_early_timeout()

    with runtime.begin_transaction() as session:
        assert session.scalar(select(DriverLocation)) is None


def test_early_timeout_clears_the_start_time(rider, early_ride, trigger_early_timeout):
    trigger_early_timeout()

    assert rider.get_ride(early_ride)["startedAt"] is None


def test_early_timeout_recalculates_the_shares(
    rider, ride, second_rider, second_ride, early_ride, trigger_early_timeout
):
    second_rider.change_ride(second_ride, "cancel")

    trigger_early_timeout()

    assert rider.get_ride(ride)["costSplit"]["riderCount"] == 1


def test_ride_starts_again_after_an_early_timeout(driver, rider, early_ride, trigger_early_timeout):
    trigger_early_timeout()

    driver.change_ride(early_ride, "start")

    assert [item["kind"] for item in rider.list_items("/notifications")].count("ride_started") == 1


def test_early_timeout_clears_the_drivers_arrival(driver, rider, early_ride, trigger_early_timeout):
    location_path = f"/rides/{early_ride['id']}/location"
    driver.put(location_path, json=MEET_POINT)
    trigger_early_timeout()

    driver.change_ride(early_ride, "start")
    driver.put(location_path, json=POINT)

    assert read_json(rider.get(location_path))["location"]["hasArrived"] is False


@pytest.mark.parametrize("role", ["driver", "rider"])
def test_early_timeout_cancels_the_ride_of_a_deleted_trip(
    driver, driver_trip, rider, rider_trip, early_ride, trigger_early_timeout, role
):
    owner, trip = (driver, driver_trip) if role == "driver" else (rider, rider_trip)
    owner.delete(f"/trips/{trip['id']}")

    trigger_early_timeout()

    ride = rider.get_ride(early_ride)
    assert (ride["state"], ride["cancelledByRole"]) == ("cancelled", role)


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
