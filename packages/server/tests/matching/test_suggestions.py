import pytest


def list_suggestions(user, trip):
    return user.list_items("/matches/suggestions", tripId=trip["id"])


@pytest.mark.parametrize(
    ("window_start", "window_end", "expected_shifts"),
    [
        ("07:30", "08:00", [-15]),
        ("07:45", "08:15", [-30]),
        ("06:30", "07:00", [15]),
        ("08:00", "08:30", []),
    ],
)
def test_smallest_shift_of_up_to_30_minutes_is_suggested(
    rider, driver_trip, window_start, window_end, expected_shifts
):
    trip = rider.post_trip("rider", windowStart=window_start, windowEnd=window_end)

    shifts = [suggestion["shiftMinutes"] for suggestion in list_suggestions(rider, trip)]

    assert shifts == expected_shifts


def test_shift_across_midnight_is_suggested(driver, rider):
    driver.post_trip("driver", windowStart="23:30", windowEnd="00:00", days=[1])
    trip = rider.post_trip("rider", windowStart="00:00", windowEnd="00:30", days=[2])

    [suggestion] = list_suggestions(rider, trip)

    assert (suggestion["shiftMinutes"], suggestion["schedule"]["days"]) == (-15, [1])


def test_suggestion_holds_a_count_and_the_changed_trip_but_no_person(rider, driver_trip):
    trip = rider.post_trip("rider", windowStart="07:30", windowEnd="08:00", days=[1])

    assert list_suggestions(rider, trip) == [
        {
            "myTripId": trip["id"],
            "kind": "shift_window",
            "shiftMinutes": -15,
            "neighborCount": 1,
            "role": "rider",
            "schedule": {"windowStart": "07:15", "windowEnd": "07:45", "days": [1], "date": None},
        }
    ]


def test_driver_is_told_how_many_neighbors_also_drive(create_user, driver, driver_trip):
    for neighbor in (create_user(), create_user()):
        neighbor.post_trip("driver", days=[1])
        neighbor.post_trip("driver", days=[2])

    [suggestion] = list_suggestions(driver, driver_trip)

    assert (suggestion["kind"], suggestion["neighborCount"]) == ("ride_instead", 2)


def test_shift_that_adds_no_neighbor_is_not_suggested(rider, rider_trip, driver_trip):
    assert list_suggestions(rider, rider_trip) == []


def test_suggestions_cover_every_open_trip_without_a_trip_id(rider, driver_trip):
    early_trip = rider.post_trip("rider", windowStart="06:30", windowEnd="07:00")
    late_trip = rider.post_trip("rider", windowStart="07:30", windowEnd="08:00")

    suggestions = rider.list_items("/matches/suggestions")

    assert [item["myTripId"] for item in suggestions] == [early_trip["id"], late_trip["id"]]


def test_riding_instead_is_not_suggested_while_a_ride_locks_the_role(
    create_user, driver, driver_trip, ride
):
    create_user().post_trip("driver")

    assert list_suggestions(driver, driver_trip) == []
