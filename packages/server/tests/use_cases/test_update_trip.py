import pytest

from tests.support.api_user import MONDAY, complete_ride, read_error, read_json


def update_trip(user, trip, **changes):
    return user.put(f"/trips/{trip['id']}", json={**trip, **changes})


def count_monday_seats(driver, trip):
    return driver.list_items(f"/trips/{trip['id']}/occurrences")[0]["seatsAvailable"]


@pytest.mark.parametrize("changes", [{"role": "rider"}, {"originLat": 34.1}, {"destLat": 34.05}])
def test_role_and_route_are_locked_by_an_upcoming_ride(driver, driver_trip, ride, changes):
    assert read_error(update_trip(driver, driver_trip, **changes)) == (409, "trip_locked")


def test_route_is_unlocked_once_the_rides_have_ended(driver, driver_trip, ride):
    complete_ride(driver, ride)

    assert read_json(update_trip(driver, driver_trip, originLat=34.1))["originLat"] == 34.1


def test_seats_cannot_go_below_those_booked(driver, driver_trip, ride, second_ride):
    assert read_error(update_trip(driver, driver_trip, seatsTotal=1)) == (409, "seats_below_booked")


def test_new_seat_count_applies_to_a_booked_date(driver, driver_trip, ride):
    read_json(update_trip(driver, driver_trip, seatsTotal=1))

    assert count_monday_seats(driver, driver_trip) == 0


@pytest.mark.parametrize(
    ("window_start", "window_end", "expected_count"), [("07:30", "08:00", 2), ("10:00", "10:30", 0)]
)
def test_booked_date_takes_more_riders_only_near_its_agreed_time(
    driver, driver_trip, ride, window_start, window_end, expected_count
):
    read_json(update_trip(driver, driver_trip, windowStart=window_start, windowEnd=window_end))

    assert count_monday_seats(driver, driver_trip) == expected_count


def test_date_stays_closed_while_a_ride_has_the_earlier_time(
    driver, driver_trip, rider, ride, second_ride
):
    read_json(update_trip(driver, driver_trip, windowStart="10:00", windowEnd="10:30"))

    rider.change_ride(ride, "cancel")

    assert count_monday_seats(driver, driver_trip) == 0


def test_date_opens_once_no_ride_has_the_earlier_time(driver, driver_trip, rider, ride):
    read_json(update_trip(driver, driver_trip, windowStart="10:00", windowEnd="10:30"))

    rider.change_ride(ride, "cancel")

    assert count_monday_seats(driver, driver_trip) == 3


def test_new_schedule_does_not_move_an_agreed_ride(driver, driver_trip, rider, ride):
    read_json(update_trip(driver, driver_trip, windowStart="09:00", windowEnd="09:30", days=[6]))

    assert rider.get_ride(ride) == ride


@pytest.mark.parametrize(
    "changes", [{"windowStart": "07:15"}, {"days": [2]}, {"originLat": 34.0}, {"role": "rider"}]
)
def test_request_that_no_longer_fits_is_cancelled_with_notice(
    driver, driver_trip, rider, ride_request, list_notification_kinds, changes
):
    read_json(update_trip(driver, driver_trip, **changes))

    assert rider.get_request(ride_request)["status"] == "cancelled"
    assert list_notification_kinds(rider) == ["request_cancelled"]


def test_request_that_still_fits_stays_pending(driver, driver_trip, rider, ride_request):
    read_json(update_trip(driver, driver_trip, windowStart="06:30", days=[1]))

    assert rider.get_request(ride_request)["status"] == "pending"


def test_request_expires_at_the_drivers_new_window_start(
    driver, driver_trip, rider, ride_request, clock
):
    read_json(update_trip(driver, driver_trip, windowStart="06:30"))

    clock.move_to(f"{MONDAY} 06:30")

    assert rider.get_request(ride_request)["status"] == "expired"
