import pytest

from tests.support.api_user import MONDAY, TUESDAY, book_rides, complete_ride

RETURN_ROUTE = {
    "originLat": 34.029,
    "originLng": -118.471,
    "destLat": 34.119,
    "destLng": -118.197,
    "windowStart": "17:00",
    "windowEnd": "17:30",
}


@pytest.fixture
def driver(create_user):
    return create_user("Marisol", license_plate="8ABC123")


def test_driver_sees_the_other_rides_of_the_occurrence(driver, ride, second_ride):
    assert [other["id"] for other in driver.get_ride(ride)["otherRides"]] == [second_ride["id"]]


def test_rider_sees_nothing_of_another_rider(rider, ride, second_ride):
    assert rider.get_ride(ride)["otherRides"] == []
    assert rider.get(f"/rides/{second_ride['id']}").status_code == 404


def test_accepted_rider_sees_the_license_plate(ride):
    assert ride["licensePlate"] == "8ABC123"


@pytest.mark.parametrize("path", ["/matches", "/requests"])
def test_license_plate_is_hidden_before_acceptance(rider, ride_request, path):
    response_text = rider.get(path).text

    assert "Marisol" in response_text
    assert "8ABC123" not in response_text


def test_license_plate_is_hidden_after_cancellation(rider, ride):
    assert rider.change_ride(ride, "cancel")["licensePlate"] is None


def test_profile_counts_completed_rides_and_rides_together(driver, rider, ride, second_ride):
    complete_ride(driver, ride)

    profile = rider.get_ride(ride)["neighbor"]

    assert (profile["completedRideCount"], profile["ridesTogetherCount"]) == (2, 1)


def test_profile_shows_the_join_month_without_the_day(ride):
    assert ride["neighbor"]["joinedMonth"] == "2027-01-01"


@pytest.mark.parametrize(("day_count", "expected_flag"), [(6, True), (7, False)])
def test_profile_is_active_for_a_week_after_the_app_was_opened(
    driver, rider, ride, clock, day_count, expected_flag
):
    driver.get("/me")

    clock.advance(days=day_count)

    assert rider.get_ride(ride)["neighbor"]["isActiveThisWeek"] is expected_flag


def test_only_a_day_with_a_ride_out_and_none_back_is_flagged(
    driver, driver_trip, rider, rider_trip
):
    book_rides(driver, driver_trip, rider, rider_trip, rideDates=[MONDAY, TUESDAY])
    driver_return_trip = driver.post_trip("driver", **RETURN_ROUTE)
    rider_return_trip = rider.post_trip("rider", **RETURN_ROUTE)
    book_rides(driver, driver_return_trip, rider, rider_return_trip, meetTime="17:10")

    flagged_rides = [ride for ride in rider.list_items("/rides") if ride["isReturnRideMissing"]]

    assert [ride["rideDate"] for ride in flagged_rides] == [TUESDAY]


def test_driver_is_never_flagged_for_a_missing_return_ride(driver, ride):
    assert driver.get_ride(ride)["isReturnRideMissing"] is False
