"""A refusal names the date of the meeting, which after midnight follows the driver's date."""

import pytest

from tests.support.api_user import MONDAY, TUESDAY, book_rides, build_request_body

DRIVER_SCHEDULE = {"windowStart": "23:30", "windowEnd": "00:30", "days": [1]}
RIDER_SCHEDULE = {"windowStart": "00:00", "windowEnd": "00:30", "days": [2]}
MEET_TIME = "00:10"


@pytest.fixture
def driver_trip(driver):
    return driver.post_trip("driver", seatsTotal=1, **DRIVER_SCHEDULE)


@pytest.fixture
def rider_trip(rider):
    return rider.post_trip("rider", **RIDER_SCHEDULE)


def post_request(rider, rider_trip, driver_trip, ride_date):
    body = build_request_body(rider_trip, driver_trip, meetTime=MEET_TIME, rideDates=[ride_date])
    return rider.post("/requests", json=body).json()


def test_full_date_is_named_by_its_meeting(driver, driver_trip, rider, rider_trip, second_rider):
    second_trip = second_rider.post_trip("rider", **RIDER_SCHEDULE)
    book_rides(driver, driver_trip, second_rider, second_trip, meetTime=MEET_TIME)

    error = post_request(rider, rider_trip, driver_trip, MONDAY)

    assert error["message"] == "The car is full that day (Tue, Jan 12)."


def test_conflicting_date_is_named_by_its_meeting(driver, driver_trip, rider, rider_trip):
    book_rides(driver, driver_trip, rider, rider_trip, meetTime=MEET_TIME)

    error = post_request(rider, rider_trip, driver_trip, MONDAY)

    assert error["message"] == "One of you already has a ride at that time on Tue, Jan 12."


def test_unshared_date_is_named_by_its_meeting(driver_trip, rider, rider_trip):
    error = post_request(rider, rider_trip, driver_trip, TUESDAY)

    assert error["message"] == "Wed, Jan 13 has passed or isn’t a day you both travel."


def test_unrequested_date_is_named_by_its_meeting(driver, driver_trip, rider, rider_trip):
    request = rider.send_request(rider_trip, driver_trip, meetTime=MEET_TIME)

    response = driver.post(f"/requests/{request['id']}/accept", json={"rideDates": [TUESDAY]})

    assert response.json()["message"] == "Wed, Jan 13 is no longer part of this request."


def test_accept_returns_422_for_the_maximum_date(driver, driver_trip, rider, rider_trip):
    request = rider.send_request(rider_trip, driver_trip, meetTime=MEET_TIME)

    response = driver.post(f"/requests/{request['id']}/accept", json={"rideDates": ["9999-12-31"]})

    assert response.status_code == 422
