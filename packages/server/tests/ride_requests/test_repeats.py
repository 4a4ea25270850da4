from uuid import uuid4

import pytest

from tests.support.api_user import FRIDAY, MONDAY, THURSDAY, book_rides, read_json

SATURDAY = "2027-01-16"
NEXT_SUNDAY, NEXT_MONDAY, NEXT_THURSDAY = "2027-01-17", "2027-01-18", "2027-01-21"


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


def test_suggestion_keeps_both_days_of_a_weekend(driver, rider):
    driver_trip = driver.post_trip("driver", days=[0, 6])
    rider_trip = rider.post_trip("rider", days=[0, 6])
    for ride_date in (SATURDAY, NEXT_SUNDAY):
        book_rides(driver, driver_trip, rider, rider_trip, rideDates=[ride_date])

    assert list_suggested_dates(rider) == [["2027-01-23", "2027-01-24"]]


def test_suggestion_keeps_a_request_that_spans_two_calendar_weeks(
    driver, driver_trip, rider, rider_trip
):
    book_rides(driver, driver_trip, rider, rider_trip, rideDates=[FRIDAY, NEXT_MONDAY])

    assert list_suggested_dates(rider) == [["2027-01-22", "2027-01-25"]]


def test_suggestion_omits_a_weekday_that_the_last_week_did_not_have(
    driver, driver_trip, rider, rider_trip, rides
):
    book_rides(driver, driver_trip, rider, rider_trip, rideDates=[NEXT_MONDAY])

    assert list_suggested_dates(rider) == [["2027-01-25"]]


def test_suggestion_moves_past_a_week_that_was_cancelled(driver, rider, rides):
    for ride in driver.accept_request(send_suggestion(rider))["rides"]:
        driver.change_ride(ride, "cancel")

    assert list_suggested_dates(rider) == [["2027-01-25", "2027-01-28"]]


def test_suggestion_omits_a_date_on_which_the_roles_are_swapped(driver, rider, rides):
    swapped_driver_trip, swapped_rider_trip = rider.post_trip("driver"), driver.post_trip("rider")
    book_rides(rider, swapped_driver_trip, driver, swapped_rider_trip, rideDates=[NEXT_MONDAY])

    assert sorted(list_suggested_dates(rider)) == [[NEXT_THURSDAY], ["2027-01-25"]]


def test_suggestion_for_a_meeting_after_midnight_books_the_same_time_a_week_later(driver, rider):
    driver_trip = driver.post_trip("driver", windowStart="23:30", windowEnd="00:30", days=[6])
    rider_trip = rider.post_trip("rider", windowStart="00:00", windowEnd="00:30", days=[0])
    book_rides(driver, driver_trip, rider, rider_trip, rideDates=[SATURDAY], meetTime="00:10")

    [ride] = driver.accept_request(send_suggestion(rider))["rides"]

    assert rider.get_ride(ride)["meetAt"] == "2027-01-24T08:10:00Z"
