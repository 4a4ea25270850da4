import pytest
from sqlalchemy import func, select, text, update

from esquina.rides.models import DriverLocation, Ride, RideState
from esquina.rides.tasks import delete_orphaned_locations
from tests.support.api_user import MEET_FIELDS, read_error, read_json

MEET_POINT = {"lat": MEET_FIELDS["meetLat"], "lng": MEET_FIELDS["meetLng"]}
ONE_MILE_AWAY = {**MEET_POINT, "lat": MEET_FIELDS["meetLat"] + 0.0145}
TWO_MILES_AWAY = {**MEET_POINT, "lat": MEET_FIELDS["meetLat"] + 0.029}


@pytest.fixture
def live_ride(driver, ride):
    return driver.change_ride(ride, "start")


def send_point(user, ride, point):
    return user.put(f"/rides/{ride['id']}/location", json=point)


def get_location(user, ride):
    return read_json(user.get(f"/rides/{ride['id']}/location"))["location"]


def count_location_rows(runtime):
    with runtime.begin_transaction() as session:
        return session.scalar(select(func.count()).select_from(DriverLocation))


def test_ride_has_no_location_until_the_driver_sends_one(rider, live_ride):
    assert get_location(rider, live_ride) is None


def test_rider_sees_the_drivers_latest_point(driver, rider, live_ride):
    send_point(driver, live_ride, TWO_MILES_AWAY)
    send_point(driver, live_ride, ONE_MILE_AWAY)

    assert get_location(rider, live_ride).items() >= ONE_MILE_AWAY.items()


def test_point_states_its_age(driver, rider, live_ride, clock):
    send_point(driver, live_ride, TWO_MILES_AWAY)

    clock.advance(seconds=90)

    assert get_location(rider, live_ride)["ageSeconds"] == 90


def test_eta_follows_from_the_straight_line_distance(driver, rider, live_ride):
    send_point(driver, live_ride, TWO_MILES_AWAY)

    assert get_location(rider, live_ride)["etaMinutes"] == 7


def test_progress_counts_from_the_first_point(driver, rider, live_ride):
    send_point(driver, live_ride, TWO_MILES_AWAY)
    send_point(driver, live_ride, ONE_MILE_AWAY)

    assert get_location(rider, live_ride)["progress"] == pytest.approx(0.5)


def test_eta_does_not_return_after_the_driver_has_arrived(driver, rider, live_ride):
    send_point(driver, live_ride, MEET_POINT)
    send_point(driver, live_ride, TWO_MILES_AWAY)

    location = get_location(rider, live_ride)

    assert (location["hasArrived"], location["etaMinutes"]) == (True, None)


def test_one_point_reaches_every_rider_of_the_occurrence(driver, ride, second_rider, second_ride):
    driver.change_ride(ride, "start")

    send_point(driver, ride, ONE_MILE_AWAY)

    assert get_location(second_rider, second_ride).items() >= ONE_MILE_AWAY.items()


def test_rider_cannot_upload_a_point(rider, live_ride):
    assert read_error(send_point(rider, live_ride, MEET_POINT)) == (403, "driver_only")


def test_point_before_set_off_is_refused(driver, ride):
    assert read_error(send_point(driver, ride, MEET_POINT)) == (409, "ride_not_live")


@pytest.mark.parametrize("action", ["end", "cancel"])
def test_location_row_is_deleted_when_the_ride_is_over(runtime, driver, live_ride, action):
    assert send_point(driver, live_ride, ONE_MILE_AWAY).status_code == 204

    driver.change_ride(live_ride, action)

    assert count_location_rows(runtime) == 0


def test_point_after_the_end_does_not_recreate_the_row(runtime, driver, live_ride):
    driver.change_ride(live_ride, "end")

    send_point(driver, live_ride, ONE_MILE_AWAY)

    assert count_location_rows(runtime) == 0


@pytest.mark.parametrize(
    ("state", "expected_row_count"), [(RideState.ENDED, 0), (RideState.LIVE, 1)]
)
def test_cleanup_deletes_only_the_points_of_rides_that_are_not_live(
    runtime, driver, live_ride, state, expected_row_count
):
    send_point(driver, live_ride, ONE_MILE_AWAY)
    with runtime.begin_transaction() as session:
        session.execute(update(Ride).values(state=state))

    delete_orphaned_locations(runtime)

    assert count_location_rows(runtime) == expected_row_count


def test_location_table_is_unlogged(runtime):
    query = text("SELECT relpersistence FROM pg_class WHERE relname = 'driver_locations'")
    with runtime.begin_transaction() as session:
        assert session.scalar(query) == "u"
