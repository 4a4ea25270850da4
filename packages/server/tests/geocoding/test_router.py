"""Pin naming, intersection suggestions, and who may call the geocoding routes."""

import pytest

from esquina.geocoding.router import SEARCH_RATE_LIMIT
from tests.support.api_user import read_error, read_json

NEAR_YORK_AND_AVENUE_50 = {"lat": 34.1216, "lng": -118.2069}
ANGELES_FOREST = {"lat": 34.33, "lng": -118.0}
ANAHEIM = {"lat": 33.8366, "lng": -117.9143}
ROUTES = pytest.mark.parametrize(
    "path",
    ["/geocode?q=DTLA", "/geocode/reverse?lat=34&lng=-118", "/intersections?lat=34&lng=-118"],
)


def list_intersections(user, point):
    return read_json(user.get("/intersections", params=point))["items"]


def test_reverse_geocode_names_nearest_intersection_and_area(rider):
    result = read_json(rider.get("/geocode/reverse", params=NEAR_YORK_AND_AVENUE_50))

    assert (result["label"], result["area"]) == ("York Blvd & Avenue 50", "Highland Park")


def test_reverse_geocode_names_area_when_no_intersection_is_near(rider):
    result = read_json(rider.get("/geocode/reverse", params=ANGELES_FOREST))

    assert (result["label"], result["nearestIntersection"]) == ("Angeles National Forest", None)


def test_reverse_geocode_names_nothing_outside_county(rider):
    assert read_json(rider.get("/geocode/reverse", params=ANAHEIM)) == {
        "label": None,
        "area": None,
        "nearestIntersection": None,
        "isInServiceArea": False,
    }


def test_intersections_are_listed_by_walking_time(rider):
    items = list_intersections(rider, NEAR_YORK_AND_AVENUE_50)

    walking_minutes = [item["walkingMinutes"] for item in items]
    assert (items[0]["label"], walking_minutes[0]) == ("York Blvd & Avenue 50", 1)
    assert walking_minutes == sorted(walking_minutes)


def test_intersection_where_both_streets_change_prefix_is_listed_once(rider):
    items = list_intersections(rider, {"lat": 34.0522, "lng": -118.2437})

    street_pairs = [set(item["label"].split(" & ")) for item in items]
    assert street_pairs.count({"1st St", "Main St"}) == 1


def test_intersections_are_empty_when_none_is_within_walking_distance(rider):
    assert list_intersections(rider, ANGELES_FOREST) == []


@ROUTES
def test_route_returns_401_to_visitor(client, path):
    assert client.get(path).status_code == 401


@ROUTES
def test_route_serves_user_without_profile(create_user, path):
    user = create_user(None, home_label=None, home_area=None, home_lat=None, home_lng=None)

    assert user.get(path).status_code == 200


@pytest.mark.parametrize("lat", ["91", "nan", "north"])
def test_reverse_geocode_returns_422_for_invalid_latitude(rider, lat):
    response = rider.get("/geocode/reverse", params={"lat": lat, "lng": -118})

    assert (response.status_code, response.json()["field"]) == (422, "lat")


def test_search_returns_422_for_query_over_200_characters(rider):
    assert read_error(rider.get("/geocode", params={"q": "a" * 201})) == (422, "text_too_long")


def test_search_returns_429_past_rate_limit(rider, runtime):
    for _ in range(SEARCH_RATE_LIMIT.amount):
        runtime.rate_limiter.enforce_limit(SEARCH_RATE_LIMIT, rider.id)

    assert read_error(rider.get("/geocode?q=DTLA")) == (429, "rate_limited")
