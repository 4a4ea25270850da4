from uuid import uuid4

import pytest

from tests.support.api_user import MONDAY, TUESDAY, book_rides, read_error, read_json

RETURN_WINDOW = {"windowStart": "17:00", "windowEnd": "17:30"}
NIGHT_SHIFT = {"windowStart": "22:00", "windowEnd": "22:30"}


def get_trip(user, trip):
    return read_json(user.get(f"/trips/{trip['id']}"))


def post_round_trip(user, role="driver", **overrides):
    return_body = {"id": str(uuid4()), **RETURN_WINDOW}
    return user.post_trip(role, returnTrip=return_body, **overrides), get_trip(user, return_body)


def update_trip(user, trip, *, is_linked=True, **changes):
    params = {"updateLinkedTrip": is_linked}
    return user.put(f"/trips/{trip['id']}", params=params, json={**trip, **changes})


@pytest.mark.parametrize(
    ("changes", "expected_changes"),
    [
        ({"role": "rider"}, {"role": "rider", "seatsTotal": None}),
        ({"seatsTotal": 1}, {"seatsTotal": 1}),
        ({"days": [1, 6]}, {"days": [1, 6]}),
        ({"days": None, "date": TUESDAY}, {"days": None, "date": TUESDAY}),
        ({"originLabel": "Gym", "originLat": 34.1}, {"destLabel": "Gym", "destLat": 34.1}),
        ({"destLabel": "Lab", "destLat": 34.05}, {"originLabel": "Lab", "originLat": 34.05}),
    ],
)
def test_return_trip_gets_the_change(driver, changes, expected_changes):
    outbound, return_trip = post_round_trip(driver)

    read_json(update_trip(driver, outbound, **changes))

    assert get_trip(driver, return_trip).items() >= {**RETURN_WINDOW, **expected_changes}.items()


def test_return_trip_is_unchanged_without_the_option(driver):
    outbound, return_trip = post_round_trip(driver)

    read_json(update_trip(driver, outbound, is_linked=False, days=[6]))

    assert get_trip(driver, return_trip) == return_trip


def test_return_trip_keeps_its_own_days_when_only_the_seats_change(driver):
    outbound, return_trip = post_round_trip(driver)
    read_json(update_trip(driver, return_trip, is_linked=False, days=[1]))

    read_json(update_trip(driver, outbound, seatsTotal=1))

    assert get_trip(driver, return_trip)["days"] == [1]


def test_return_trip_keeps_its_own_role_when_only_the_seats_change(driver):
    outbound, return_trip = post_round_trip(driver)
    read_json(update_trip(driver, return_trip, is_linked=False, role="rider"))

    read_json(update_trip(driver, outbound, seatsTotal=1))

    assert get_trip(driver, return_trip)["role"] == "rider"


@pytest.mark.parametrize(
    ("return_days", "expected_days"), [([1, 2, 3], [1, 2, 3]), ([1, 5], [1]), ([5], [5])]
)
def test_removing_friday_adds_no_day_to_the_return_trip(driver, return_days, expected_days):
    outbound, return_trip = post_round_trip(driver)
    read_json(update_trip(driver, return_trip, is_linked=False, days=return_days))

    read_json(update_trip(driver, outbound, days=[1, 2, 3, 4]))

    assert get_trip(driver, return_trip)["days"] == expected_days


@pytest.mark.parametrize("edit_order", [(0, 1), (1, 0)])
def test_change_to_a_night_shift_moves_the_return_to_the_following_days(driver, edit_order):
    trips = post_round_trip(driver)
    windows = NIGHT_SHIFT, {"windowStart": "06:00", "windowEnd": "06:30"}

    for index in edit_order:
        read_json(update_trip(driver, get_trip(driver, trips[index]), **windows[index]))

    assert [get_trip(driver, trip)["days"] for trip in trips] == [[1, 2, 3, 4, 5], [2, 3, 4, 5, 6]]


def test_change_from_a_night_shift_moves_the_return_to_the_same_days(driver):
    outbound, return_trip = post_round_trip(driver, **NIGHT_SHIFT)

    read_json(update_trip(driver, outbound, windowStart="07:00", windowEnd="07:30"))

    assert get_trip(driver, return_trip)["days"] == [1, 2, 3, 4, 5]


def test_return_from_a_night_shift_gets_the_following_days(driver):
    outbound, return_trip = post_round_trip(driver, **NIGHT_SHIFT)

    read_json(update_trip(driver, outbound, days=[6]))

    assert get_trip(driver, return_trip)["days"] == [0]


def test_outbound_trip_to_a_night_shift_gets_the_preceding_days(driver):
    outbound, return_trip = post_round_trip(driver, **NIGHT_SHIFT)

    read_json(update_trip(driver, return_trip, days=[0]))

    assert get_trip(driver, outbound)["days"] == [6]


def test_outbound_trip_that_has_passed_is_unchanged(driver, clock):
    outbound, return_trip = post_round_trip(driver, date=MONDAY)
    clock.move_to(f"{MONDAY} 12:00")

    read_json(update_trip(driver, return_trip, date=TUESDAY))

    assert get_trip(driver, outbound)["date"] == MONDAY


def test_ride_on_the_return_trip_refuses_a_new_role_for_both(driver, rider):
    outbound, return_trip = post_round_trip(driver)
    _, rider_return_trip = post_round_trip(rider, "rider")
    book_rides(driver, return_trip, rider, rider_return_trip, meetTime="17:10")

    response = update_trip(driver, outbound, role="rider")

    assert read_error(response) == (409, "linked_trip_locked")
    assert get_trip(driver, outbound)["role"] == "driver"
