from uuid import uuid4

from tests.support.api_user import MONDAY, TUESDAY, build_trip_body, read_error, read_json

NIGHT_SHIFT = {"windowStart": "22:00", "windowEnd": "22:30"}


def build_return_body(window_start="17:00", window_end="17:45"):
    return {"id": str(uuid4()), "windowStart": window_start, "windowEnd": window_end}


def post_round_trip(user, return_body, **overrides):
    user.post_trip("rider", returnTrip=return_body, **overrides)
    return read_json(user.get(f"/trips/{return_body['id']}"))


def test_return_trip_swaps_the_ends(rider):
    trip = post_round_trip(rider, build_return_body())

    assert (trip["originArea"], trip["destArea"]) == ("Santa Monica", "Highland Park")


def test_return_trip_runs_on_the_same_days_in_its_own_window(rider):
    trip = post_round_trip(rider, build_return_body())

    assert (trip["windowStart"], trip["days"]) == ("17:00", [1, 2, 3, 4, 5])


def test_weekly_return_from_a_night_shift_is_on_the_following_days(rider):
    trip = post_round_trip(rider, build_return_body("06:30", "07:00"), **NIGHT_SHIFT, days=[5, 6])

    assert trip["days"] == [0, 6]


def test_single_return_from_a_night_shift_is_on_the_following_date(rider):
    trip = post_round_trip(rider, build_return_body("06:30", "07:00"), **NIGHT_SHIFT, date=MONDAY)

    assert trip["date"] == TUESDAY


def test_invalid_return_window_is_reported_under_its_own_field(rider):
    body = build_trip_body("rider", returnTrip=build_return_body("17:00", "17:05"))

    assert rider.post("/trips", json=body).json()["field"] == "returnTrip.windowEnd"


def test_invalid_return_window_saves_neither_trip(rider):
    body = build_trip_body("rider", returnTrip=build_return_body("17:00", "17:05"))

    rider.post("/trips", json=body)

    assert rider.list_items("/trips") == []


def test_return_trip_can_be_added_later(rider, rider_trip):
    trip = read_json(rider.post(f"/trips/{rider_trip['id']}/return", json=build_return_body()))

    assert trip["outboundTripId"] == rider_trip["id"]


def test_second_return_trip_is_refused(rider):
    trip = rider.post_trip("rider", returnTrip=build_return_body())

    response = rider.post(f"/trips/{trip['id']}/return", json=build_return_body())

    assert read_error(response) == (409, "return_trip_exists")


def test_return_trip_cannot_get_a_return_trip(rider):
    trip = post_round_trip(rider, build_return_body())

    response = rider.post(f"/trips/{trip['id']}/return", json=build_return_body("07:00", "07:30"))

    assert read_error(response) == (409, "return_trip_exists")
