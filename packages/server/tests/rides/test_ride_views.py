import pytest

from tests.support.api_user import complete_ride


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
