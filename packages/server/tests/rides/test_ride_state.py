import pytest

from tests.support.api_user import MONDAY, TUESDAY, book_rides, complete_ride, read_error, read_json
from tests.support.notifications import list_titles


def list_states(user, *rides):
    return [user.get_ride(ride)["state"] for ride in rides]


def test_set_off_starts_every_ride_of_the_occurrence(driver, ride, second_ride):
    driver.change_ride(ride, "start")

    assert list_states(driver, ride, second_ride) == ["live", "live"]


def test_repeated_set_off_notifies_the_rider_once(driver, rider, ride, list_notification_kinds):
    driver.change_ride(ride, "start")
    driver.change_ride(ride, "start")

    assert list_notification_kinds(rider).count("ride_started") == 1


@pytest.mark.parametrize("action", ["end", "cancel"])
def test_set_off_is_not_delivered_once_the_ride_is_over(driver, rider, ride, action):
    driver.change_ride(ride, "start")
    assert "Marisol set off" in list_titles(rider)

    driver.change_ride(ride, action)

    assert "Marisol set off" not in list_titles(rider)


@pytest.mark.parametrize("action", ["start", "end"])
def test_rider_cannot_start_or_end_the_ride(rider, ride, action):
    assert read_error(rider.post(f"/rides/{ride['id']}/{action}")) == (403, "driver_only")


def test_set_off_is_early_until_an_hour_before_the_meeting(ride):
    assert ride["earlyStartBefore"] == f"{MONDAY}T14:10:00Z"


def test_driver_has_one_live_occurrence_at_a_time(driver, driver_trip, rider, rider_trip):
    monday, tuesday = book_rides(
        driver, driver_trip, rider, rider_trip, rideDates=[MONDAY, TUESDAY]
    )
    driver.change_ride(monday, "start")

    assert read_error(driver.post(f"/rides/{tuesday['id']}/start")) == (409, "other_ride_live")


@pytest.mark.parametrize(
    ("action", "scope", "expected_states"),
    [
        ("end", "ride", ["ended", "live"]),
        ("end", "occurrence", ["ended", "ended"]),
        ("cancel", "ride", ["cancelled", "live"]),
        ("cancel", "occurrence", ["cancelled", "cancelled"]),
    ],
)
def test_driver_acts_on_one_rider_or_on_all(
    driver, ride, second_ride, action, scope, expected_states
):
    driver.change_ride(ride, "start")

    driver.change_ride(ride, action, scope=scope)

    assert list_states(driver, ride, second_ride) == expected_states


def test_rider_cannot_cancel_another_riders_ride(driver, rider, ride, second_ride):
    rider.change_ride(ride, "cancel", scope="occurrence")

    assert list_states(driver, ride, second_ride) == ["cancelled", "scheduled"]


def test_cancel_affects_that_date_only(driver, driver_trip, rider, rider_trip):
    rides = book_rides(driver, driver_trip, rider, rider_trip, rideDates=[MONDAY, TUESDAY])

    driver.change_ride(rides[0], "cancel", scope="occurrence")

    assert list_states(rider, *rides) == ["cancelled", "scheduled"]


def test_cancel_frees_the_seat(driver, driver_trip, rider, ride):
    rider.change_ride(ride, "cancel")

    assert driver.list_items(f"/trips/{driver_trip['id']}/occurrences")[0]["seatsAvailable"] == 3


def test_repeated_cancel_notifies_the_neighbor_once(driver, rider, ride, list_notification_kinds):
    rider.change_ride(ride, "cancel")

    assert rider.change_ride(ride, "cancel")["state"] == "cancelled"
    assert list_notification_kinds(driver).count("ride_cancelled") == 1


def test_scheduled_ride_cannot_be_ended(driver, ride):
    assert read_error(driver.post(f"/rides/{ride['id']}/end")) == (409, "ride_not_live")


def test_ended_ride_cannot_be_cancelled(driver, rider, ride):
    complete_ride(driver, ride)

    assert read_error(rider.post(f"/rides/{ride['id']}/cancel")) == (409, "ride_ended")


def test_cancelled_ride_cannot_be_started(driver, rider, ride):
    rider.change_ride(ride, "cancel")

    assert read_error(driver.post(f"/rides/{ride['id']}/start")) == (409, "ride_cancelled")


def test_ended_ride_moves_from_upcoming_to_past(driver, rider, ride):
    complete_ride(driver, ride)

    assert rider.list_items("/rides", scope="upcoming") == []
    assert [item["id"] for item in rider.list_items("/rides", scope="past")] == [ride["id"]]


def test_upcoming_rides_are_paged_soonest_first(driver, driver_trip, rider, rider_trip):
    book_rides(driver, driver_trip, rider, rider_trip, rideDates=[MONDAY, TUESDAY])

    first_page = read_json(rider.get("/rides", params={"limit": 1}))
    second_page = rider.list_items("/rides", cursor=first_page["nextCursor"])

    assert [ride["rideDate"] for ride in first_page["items"] + second_page] == [MONDAY, TUESDAY]
