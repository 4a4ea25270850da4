import polyline
import pytest

from tests.support.api_user import MONDAY, TUESDAY, WEDNESDAY, book_rides, read_error, read_json


def list_matched_trip_ids(user, **params):
    return [match["trip"]["id"] for match in user.list_items("/matches", **params)]


def get_match(user, own_trip, other_trip):
    return read_json(user.get(f"/matches/{own_trip['id']}/{other_trip['id']}"))


def get_availability(match):
    return {option["rideDate"]: option["availability"] for option in match["dateOptions"]}


def test_driver_and_rider_see_each_other(driver, driver_trip, rider, rider_trip):
    assert list_matched_trip_ids(rider) == [driver_trip["id"]]
    assert list_matched_trip_ids(driver) == [rider_trip["id"]]


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        pytest.param({"originLat": 34.147}, 1, id="origins 1.93 mi apart"),
        pytest.param({"originLat": 34.148}, 0, id="origins 2.004 mi apart"),
        pytest.param({"destLng": -118.437}, 1, id="destinations 1.95 mi apart"),
        pytest.param({"destLng": -118.436}, 0, id="destinations 2.004 mi apart"),
        pytest.param({"windowStart": "07:20", "windowEnd": "08:00"}, 1, id="10 min overlap"),
        pytest.param({"windowStart": "07:21", "windowEnd": "08:00"}, 0, id="9 min overlap"),
        pytest.param({"days": [5, 6]}, 1, id="one shared day"),
        pytest.param({"days": [0, 6]}, 0, id="no shared day"),
        pytest.param({"date": TUESDAY}, 1, id="date on a shared day"),
        pytest.param({"date": "2027-01-16"}, 0, id="date on another day"),
    ],
)
def test_match_conditions_include_their_bounds(rider, driver_trip, overrides, expected_count):
    rider.post_trip("rider", **overrides)

    assert len(list_matched_trip_ids(rider)) == expected_count


@pytest.mark.parametrize(("rider_day", "expected_count"), [(2, 1), (1, 0)])
def test_window_across_midnight_matches_the_next_day(driver, rider, rider_day, expected_count):
    driver.post_trip("driver", windowStart="23:30", windowEnd="00:30", days=[1])
    rider.post_trip("rider", windowStart="00:00", windowEnd="00:30", days=[rider_day])

    assert len(list_matched_trip_ids(rider)) == len(list_matched_trip_ids(driver)) == expected_count


def test_user_does_not_match_their_own_trip(driver, driver_trip):
    driver.post_trip("rider")

    assert list_matched_trip_ids(driver) == []


def test_two_riders_do_not_match(rider, rider_trip, second_rider_trip):
    assert list_matched_trip_ids(rider) == []


def test_past_single_date_matches_nobody(driver, rider, rider_trip, clock):
    driver.post_trip("driver", date=MONDAY)

    clock.move_to(f"{MONDAY} 07:30")

    assert list_matched_trip_ids(rider) == []


def test_seats_are_counted_per_date(driver, rider, rider_trip, second_rider, second_rider_trip):
    driver_trip = driver.post_trip("driver", seatsTotal=1)
    book_rides(driver, driver_trip, rider, rider_trip, rideDates=[TUESDAY])

    availability = get_availability(get_match(second_rider, second_rider_trip, driver_trip))

    assert list_matched_trip_ids(second_rider) == [driver_trip["id"]]
    assert (availability[TUESDAY], availability[WEDNESDAY]) == ("full", "available")


def test_trip_without_a_seat_on_a_shared_date_is_no_match(driver, rider, rider_trip, second_rider):
    driver_trip = driver.post_trip("driver", seatsTotal=1)
    book_rides(driver, driver_trip, rider, rider_trip, rideDates=[TUESDAY])

    second_rider.post_trip("rider", date=TUESDAY)

    assert list_matched_trip_ids(second_rider) == []


@pytest.mark.parametrize(
    ("schedule", "expected_status"), [({"date": MONDAY}, "full"), ({"days": [1]}, "open")]
)
def test_trip_is_full_only_while_no_date_has_a_seat(
    driver, rider, rider_trip, schedule, expected_status
):
    book_rides(driver, driver.post_trip("driver", seatsTotal=1, **schedule), rider, rider_trip)

    assert driver.list_items("/trips")[0]["status"] == expected_status


def test_date_with_a_ride_is_marked_as_booked(rider, rider_trip, driver_trip, ride):
    assert get_availability(get_match(rider, rider_trip, driver_trip))[MONDAY] == "booked"


def test_date_beyond_the_weekly_horizon_is_marked_as_too_early(rider, driver_trip):
    rider_trip = rider.post_trip("rider", date="2027-03-01")

    assert get_availability(get_match(rider, rider_trip, driver_trip)) == {
        "2027-03-01": "too_early"
    }


def test_pages_list_the_nearest_match_first(create_user, rider, rider_trip):
    far, near, middle = (
        create_user().post_trip("driver", originLat=lat)["id"] for lat in (34.14, 34.12, 34.13)
    )

    first_page = read_json(rider.get("/matches", params={"limit": 2}))

    assert [match["trip"]["id"] for match in first_page["items"]] == [near, middle]
    assert list_matched_trip_ids(rider, cursor=first_page["nextCursor"]) == [far]


def test_malformed_cursor_returns_422(rider):
    assert read_error(rider.get("/matches", params={"cursor": "é"})) == (422, "invalid_value")


def test_date_filter_lists_only_drivers_on_that_date(create_user, rider, rider_trip):
    create_user().post_trip("driver", days=[1])
    tuesday_trip = create_user().post_trip("driver", days=[2])

    trip_ids = list_matched_trip_ids(rider, tripId=rider_trip["id"], date=TUESDAY)

    assert trip_ids == [tuesday_trip["id"]]


def test_match_shows_points_at_two_decimals(rider, rider_trip, driver_trip):
    trip = get_match(rider, rider_trip, driver_trip)["trip"]

    assert (trip["originLat"], trip["originLng"]) == (34.12, -118.2)


def test_match_polyline_runs_between_the_public_points(rider, rider_trip, driver_trip):
    points = polyline.decode(get_match(rider, rider_trip, driver_trip)["trip"]["polyline"])

    assert (points[0], points[-1]) == ((34.12, -118.2), (34.03, -118.47))


def test_distance_band_comes_from_the_public_point(driver, rider, rider_trip):
    # The stored origin is 1.04 miles from the rider's, and the public one 0.78 miles.
    driver_trip = driver.post_trip("driver", originLat=34.134)

    assert get_match(rider, rider_trip, driver_trip)["originDistance"] == "under_one_mile"


def test_list_order_comes_from_the_public_points(create_user, rider):
    rider.post_trip("rider", originLat=34.12, originLng=-118.2)
    # By stored origin they are 0.54 and 0.97 miles away; by public origin, 0.90 and 0.69 miles.
    second = create_user().post_trip("driver", originLat=34.126, originLng=-118.206)
    first = create_user().post_trip("driver", originLat=34.134, originLng=-118.2)

    assert list_matched_trip_ids(rider) == [first["id"], second["id"]]


def test_match_shows_the_shared_window(rider, driver_trip):
    rider_trip = rider.post_trip("rider", windowStart="07:15", windowEnd="08:00")

    match = get_match(rider, rider_trip, driver_trip)

    assert (match["sharedWindowStart"], match["sharedWindowEnd"]) == ("07:15", "07:30")


def test_match_shows_the_request_that_awaits_an_answer(
    driver, driver_trip, rider_trip, ride_request
):
    match = get_match(driver, driver_trip, rider_trip)

    assert match["pendingRequest"] == {"id": ride_request["id"], "isIncoming": True}


def test_trip_that_is_no_match_is_not_found(rider, driver_trip):
    rider_trip = rider.post_trip("rider", originLat=34.0)

    response = rider.get(f"/matches/{rider_trip['id']}/{driver_trip['id']}")

    assert read_error(response) == (404, "match_not_found")
