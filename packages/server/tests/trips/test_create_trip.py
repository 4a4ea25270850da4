import pytest

from esquina.core.i18n import Locale
from esquina.trips.service import MAX_TRIPS_PER_USER
from esquina.trips.tasks import archive_past_trips
from tests.support.api_user import (
    HIGHLAND_PARK,
    MONDAY,
    SANTA_MONICA,
    build_trip_body,
    read_error,
    read_json,
)

ANAHEIM = {"originLat": 33.836, "originLng": -117.914}


def test_trip_is_named_by_its_areas(driver_trip):
    assert (driver_trip["originArea"], driver_trip["destArea"]) == ("Highland Park", "Santa Monica")


def test_trip_ends_are_stored_at_three_decimals(rider):
    trip = rider.post_trip("rider", originLat=34.118849, originLng=-118.196612)

    assert (trip["originLat"], trip["originLng"]) == (34.119, -118.197)


def test_label_loses_extra_spaces_and_control_characters(rider):
    trip = rider.post_trip("rider", originLabel="  5420   York\x00 Blvd\n")

    assert trip["originLabel"] == "5420 York Blvd"


def test_rider_trip_has_no_seats(rider):
    assert rider.post_trip("rider", seatsTotal=3)["seatsTotal"] is None


def test_repeated_post_creates_one_trip(rider, rider_trip):
    rider.post_trip("rider", id=rider_trip["id"])

    assert len(rider.list_items("/trips")) == 1


def test_post_with_the_id_of_another_users_trip_returns_409(rider, driver_trip):
    response = rider.post("/trips", json=build_trip_body("rider", id=driver_trip["id"]))

    assert read_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("overrides", "expected_code", "expected_field"),
    [
        (ANAHEIM, "outside_service_area", "originLabel"),
        ({"destLat": 34.171, "destLng": -118.838}, "outside_service_area", "destLabel"),
        ({"destLat": 34.119, "destLng": -118.197}, "trip_too_short", "destLabel"),
        ({"windowEnd": "07:14"}, "invalid_window", "windowEnd"),
        ({"windowEnd": "09:01"}, "invalid_window", "windowEnd"),
        ({"windowEnd": "06:30"}, "invalid_window", "windowEnd"),
        ({"windowStart": "25:00"}, "invalid_value", "windowStart"),
        ({"days": []}, "days_required", "days"),
        ({"days": [1], "date": MONDAY}, "days_required", "days"),
        ({"days": [7]}, "number_too_large", "days"),
        ({"date": "2027-01-10"}, "date_in_past", "date"),
        ({"date": "0001-01-01"}, "date_in_past", "date"),
        ({"date": "2027-04-11"}, "date_too_far", "date"),
        ({"seatsTotal": None}, "seats_required", "seatsTotal"),
        ({"seatsTotal": 7}, "number_too_large", "seatsTotal"),
        ({"originLabel": "   "}, "required", "originLabel"),
    ],
)
def test_invalid_trip_is_refused_under_its_field(driver, overrides, expected_code, expected_field):
    error = driver.post("/trips", json=build_trip_body("driver", **overrides)).json()

    assert (error["code"], error["field"]) == (expected_code, expected_field)


@pytest.mark.parametrize(
    "overrides",
    [
        {"windowEnd": "07:15"},
        {"windowEnd": "09:00"},
        {"windowStart": "23:30", "windowEnd": "00:30"},
        {"date": "2027-04-10"},
    ],
)
def test_trip_at_a_limit_is_saved(driver, overrides):
    assert driver.post_trip("driver", **overrides).items() >= overrides.items()


def test_refusal_is_in_the_callers_language(create_user):
    user = create_user(locale=Locale.ES)

    response = user.post("/trips", json=build_trip_body("rider", days=[]))

    assert response.json()["message"] == "Elige días de la semana o una sola fecha."


def test_late_evening_trip_is_ahead_although_the_utc_date_has_changed(rider, clock):
    clock.move_to("2027-02-01 18:30")

    trip = rider.post_trip("rider", date="2027-02-01", windowStart="23:00", windowEnd="23:30")

    assert trip["status"] == "open"


def test_user_without_a_profile_cannot_post(create_user):
    response = create_user(first_name=None).post("/trips", json=build_trip_body("rider"))

    assert read_error(response) == (409, "profile_required")


def test_trip_beyond_the_limit_is_refused(rider):
    for _ in range(MAX_TRIPS_PER_USER):
        rider.post_trip("rider")

    response = rider.post("/trips", json=build_trip_body("rider"))

    assert read_error(response) == (409, "trip_limit_reached")


def test_single_date_trip_is_archived_once_its_window_has_passed(rider, clock):
    rider.post_trip("rider", date=MONDAY)

    clock.move_to(f"{MONDAY} 07:30")

    assert rider.list_items("/trips")[0]["status"] == "archived"


def test_archived_trips_do_not_count_toward_the_limit(rider, clock, runtime):
    for _ in range(MAX_TRIPS_PER_USER):
        rider.post_trip("rider", date=MONDAY)
    clock.move_to(f"{MONDAY} 07:30")

    archive_past_trips(runtime)

    assert rider.post_trip("rider")["status"] == "open"


def test_archive_task_keeps_a_trip_whose_window_is_still_open(rider, clock, runtime):
    rider.post_trip("rider", date=MONDAY, windowStart="23:30", windowEnd="00:30")
    clock.move_to("2027-01-12 00:10")

    archive_past_trips(runtime)

    assert rider.list_items("/trips")[0]["status"] == "open"


def test_another_users_trip_is_not_found(rider, driver_trip):
    assert read_error(rider.get(f"/trips/{driver_trip['id']}")) == (404, "trip_not_found")


def test_estimate_uses_the_callers_mpg(create_user):
    response = create_user(mpg=50).get("/trips/estimate", params=HIGHLAND_PARK | SANTA_MONICA)

    assert read_json(response) == {"distanceMiles": 21.1, "costTotal": "4.14"}
