from uuid import uuid4

import pytest

from tests.support.api_user import MONDAY, THURSDAY, book_rides, read_json

NEXT_MONDAY, NEXT_THURSDAY = "2027-01-18", "2027-01-21"


@pytest.fixture
def rides(driver, driver_trip, rider, rider_trip):
    return book_rides(driver, driver_trip, rider, rider_trip, rideDates=[MONDAY, THURSDAY])


def list_suggested_dates(user):
    return [item["terms"]["rideDates"] for item in user.list_items("/requests/repeat-suggestions")]


def send_suggestion(user):
    [suggestion] = user.list_items("/requests/repeat-suggestions")
    return read_json(user.post("/requests", json={**suggestion["terms"], "id": str(uuid4())}))


def test_suggestion_repeats_the_booked_weekdays_a_week_later(rider, rides):
    assert list_suggested_dates(rider) == [[NEXT_MONDAY, NEXT_THURSDAY]]


def test_sent_suggestion_still_needs_an_answer(rider, rides):
    assert send_suggestion(rider)["status"] == "pending"


def test_nothing_is_suggested_while_a_request_is_pending(driver, rider, rides):
    send_suggestion(rider)

    assert list_suggested_dates(rider) == list_suggested_dates(driver) == []


def test_suggestion_keeps_a_weekday_that_was_cancelled_once(rider, rides):
    rider.change_ride(rides[1], "cancel")

    assert list_suggested_dates(rider) == [[NEXT_MONDAY, NEXT_THURSDAY]]


def test_suggestion_omits_a_date_that_the_driver_skips(driver, driver_trip, rider, rides):
    driver.post(f"/trips/{driver_trip['id']}/occurrences/{NEXT_MONDAY}/cancel")

    assert list_suggested_dates(rider) == [[NEXT_THURSDAY]]


def test_suggestion_moves_past_a_week_without_rides(rider, rides, clock):
    clock.move_to("2027-01-22 12:00")

    assert list_suggested_dates(rider) == [["2027-01-25", "2027-01-28"]]


def test_nothing_is_suggested_for_a_paused_trip(driver, driver_trip, rider, rides):
    driver.post(f"/trips/{driver_trip['id']}/pause")

    assert list_suggested_dates(rider) == []
