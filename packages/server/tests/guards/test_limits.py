"""The rate limits and input lengths in docs/limits.md. The others are tested with their domains."""

from uuid import uuid4

import pytest

from esquina.auth import sign_in_codes
from esquina.geocoding.router import SEARCH_RATE_LIMIT
from esquina.matching.router import MATCH_RATE_LIMIT
from esquina.messages.service import MESSAGE_RATE_LIMIT
from esquina.moderation.router import REPORT_RATE_LIMIT
from esquina.ride_requests.router import REQUEST_RATE_LIMIT
from esquina.rides.router import LOCATION_RATE_LIMIT, SETTLEMENT_RATE_LIMIT
from esquina.trips.router import OCCURRENCE_RATE_LIMIT, TRIP_SAVE_RATE_LIMIT
from esquina.users.router import BLOCK_RATE_LIMIT, PHOTO_RATE_LIMIT
from tests.guards.operations import OPERATIONS, build_body, build_parameters, call_operation
from tests.support.api_user import MONDAY, read_error
from tests.support.sign_in import SignInFlow


@pytest.mark.parametrize(
    ("operation_id", "rate_limit", "max_count"),
    [
        ("searchPlaces", SEARCH_RATE_LIMIT, 600),
        ("reverseGeocode", SEARCH_RATE_LIMIT, 600),
        ("listIntersections", SEARCH_RATE_LIMIT, 600),
        ("listMatches", MATCH_RATE_LIMIT, 600),
        ("listMatchSuggestions", MATCH_RATE_LIMIT, 600),
        ("getMatch", MATCH_RATE_LIMIT, 600),
        ("createTrip", TRIP_SAVE_RATE_LIMIT, 60),
        ("createReturnTrip", TRIP_SAVE_RATE_LIMIT, 60),
        ("updateTrip", TRIP_SAVE_RATE_LIMIT, 60),
        ("resumeTrip", TRIP_SAVE_RATE_LIMIT, 60),
        ("cancelTripOccurrence", OCCURRENCE_RATE_LIMIT, 200),
        ("restoreTripOccurrence", OCCURRENCE_RATE_LIMIT, 200),
        ("settleRide", SETTLEMENT_RATE_LIMIT, 120),
        ("unsettleRide", SETTLEMENT_RATE_LIMIT, 120),
        ("settleBalance", SETTLEMENT_RATE_LIMIT, 120),
        ("unsettleBalance", SETTLEMENT_RATE_LIMIT, 120),
        ("createRequest", REQUEST_RATE_LIMIT, 40),
        ("sendMessage", MESSAGE_RATE_LIMIT, 60),
        ("updateDriverLocation", LOCATION_RATE_LIMIT, 120),
        ("uploadPhoto", PHOTO_RATE_LIMIT, 30),
        ("blockUser", BLOCK_RATE_LIMIT, 100),
        ("createReport", REPORT_RATE_LIMIT, 20),
        ("createRequestReport", REPORT_RATE_LIMIT, 20),
    ],
)
def test_first_call_past_a_rate_limit_returns_a_localized_429(
    operation_id, rate_limit, max_count, scenario, runtime
):
    driver = scenario.driver
    driver.headers["Accept-Language"] = "es"
    for _ in range(max_count - 1 - count_uses(runtime, rate_limit, driver)):
        runtime.rate_limiter.enforce_limit(rate_limit, driver.id)

    last_response, refusal = (call_operation(driver, operation_id, scenario) for _ in range(2))

    assert last_response.status_code != 429
    assert read_error(refusal) == (429, "rate_limited")
    assert refusal.json()["message"].startswith("Son demasiados intentos")


def count_uses(runtime, rate_limit, user):
    return int(runtime.redis.get(f"LIMITS:{rate_limit.key_for(user.id)}") or 0)


def test_21st_sign_in_code_of_a_day_is_refused(client, monkeypatch):
    monkeypatch.setattr(sign_in_codes, "ADDRESS_BURST_LIMIT", sign_in_codes.IP_ADDRESS_LIMIT)

    statuses = [SignInFlow(client).send_code().status_code for _ in range(21)]

    assert statuses == [200] * 20 + [429]


@pytest.mark.parametrize(
    ("operation_id", "field", "unit", "max_length"),
    [
        ("updateProfile", "firstName", "a", 30),
        ("updateProfile", "carModel", "a", 30),
        ("createTrip", "originLabel", "a", 200),
        ("createRequest", "note", "a", 200),
        ("createRequest", "rideDates", [MONDAY], 31),
        ("sendMessage", "body", "a", 1000),
        ("createReport", "details", "a", 1000),
        ("settleBalance", "rideIds", [str(uuid4())], 1000),
        ("acknowledgeNotifications", "ids", [str(uuid4())], 500),
    ],
)
def test_input_past_its_length_is_refused_with_the_limit(
    operation_id, field, unit, max_length, scenario
):
    method, path, _ = OPERATIONS[operation_id]
    body = build_body(operation_id, build_parameters(operation_id, scenario))

    response = scenario.driver.request(method, path, json={**body, field: unit * (max_length + 1)})

    assert (response.status_code, response.json()["field"]) == (422, field)
    assert f"at most {max_length:,}" in response.json()["message"]


def test_page_of_more_than_100_items_is_refused(rider):
    assert read_error(rider.get("/matches", params={"limit": 101})) == (422, "number_too_large")
