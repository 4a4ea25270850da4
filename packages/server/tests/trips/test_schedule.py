from datetime import date, time

import pytest

from esquina.trips.schedule import (
    build_schedule,
    convert_to_instant,
    get_day_index,
    list_bookable_dates,
    shift_window,
)
from tests.support.clock import parse_local_time

EVERY_DAY = build_schedule(time(7), time(7, 30), range(7))


@pytest.mark.parametrize(
    ("day", "expected_instant"),
    [
        (date(2027, 3, 12), "2027-03-12T15:30:00+00:00"),
        (date(2027, 3, 15), "2027-03-15T14:30:00+00:00"),
    ],
)
def test_wall_time_follows_daylight_saving_time(day, expected_instant):
    assert convert_to_instant(day, 7 * 60 + 30).isoformat() == expected_instant


def test_day_zero_is_sunday():
    assert get_day_index(date(2027, 1, 10)) == 0


def test_window_across_midnight_ends_on_the_next_day():
    schedule = build_schedule(time(23, 30), time(0, 30), date(2027, 1, 11))

    window_end_at = convert_to_instant(schedule.single_date, schedule.end_minute)

    assert window_end_at == parse_local_time("2027-01-12 00:30")


def test_weekly_trip_is_bookable_28_days_ahead():
    dates = list_bookable_dates(EVERY_DAY, parse_local_time("2027-01-10 12:00"))

    assert dates[-1] == date(2027, 2, 7)


@pytest.mark.parametrize(("local_time", "expected_day"), [("06:59", 10), ("07:00", 11)])
def test_date_is_bookable_until_its_window_starts(local_time, expected_day):
    dates = list_bookable_dates(EVERY_DAY, parse_local_time(f"2027-01-10 {local_time}"))

    assert dates[0] == date(2027, 1, expected_day)


def test_window_shifted_back_across_midnight_moves_to_the_day_before():
    sunday_after_midnight = build_schedule(time(0, 10), time(0, 40), [0])

    shifted = shift_window(sunday_after_midnight, -30)

    assert shifted == build_schedule(time(23, 40), time(0, 10), [6])
