"""A post is retried with the same IDs, after a lost response and an edit."""

from uuid import uuid4

import pytest

from tests.support.api_user import build_trip_body, read_error, read_json

LATER_WINDOW = {"windowStart": "18:00", "windowEnd": "18:30"}


@pytest.fixture
def posted_body(rider):
    return_trip = {"id": str(uuid4()), "windowStart": "17:00", "windowEnd": "17:45"}
    body = build_trip_body("rider", returnTrip=return_trip)
    post_trip(rider, body)
    return body


def post_trip(user, body, **changes):
    return read_json(user.post("/trips", json=body | changes))


def list_trip_values(user, field):
    return [trip[field] for trip in user.list_items("/trips")]


def test_unchanged_retry_changes_neither_trip(rider, posted_body):
    expected_trips = rider.list_items("/trips")

    post_trip(rider, posted_body)

    assert rider.list_items("/trips") == expected_trips


def test_retry_saves_new_days_to_both_trips(rider, posted_body):
    post_trip(rider, posted_body, days=[2, 4])

    assert list_trip_values(rider, "days") == [[2, 4], [2, 4]]


def test_retry_starts_the_return_trip_at_the_new_destination(rider, posted_body):
    post_trip(rider, posted_body, destLabel="UCLA", destLat=34.069, destLng=-118.445)

    assert list_trip_values(rider, "originLabel") == [posted_body["originLabel"], "UCLA"]


def test_retry_saves_the_new_return_window(rider, posted_body):
    post_trip(rider, posted_body, returnTrip=posted_body["returnTrip"] | LATER_WINDOW)

    assert list_trip_values(rider, "windowStart") == ["07:00", "18:00"]


def test_retry_without_the_return_trip_deletes_it(rider, posted_body):
    post_trip(rider, posted_body, returnTrip=None)

    assert list_trip_values(rider, "id") == [posted_body["id"]]


def test_retry_restores_the_return_trip_that_an_earlier_retry_deleted(rider, posted_body):
    post_trip(rider, posted_body, returnTrip=None)

    post_trip(rider, posted_body)

    assert list_trip_values(rider, "status") == ["open", "open"]


def test_retry_of_a_separate_return_trip_saves_its_new_window(rider, posted_body):
    body = posted_body["returnTrip"] | LATER_WINDOW

    rider.post(f"/trips/{posted_body['id']}/return", json=body)

    assert list_trip_values(rider, "windowStart") == ["07:00", "18:00"]


def test_return_trip_with_the_id_of_another_trip_returns_409(rider, rider_trip, driver_trip):
    body = {"id": driver_trip["id"], **LATER_WINDOW}

    response = rider.post(f"/trips/{rider_trip['id']}/return", json=body)

    assert read_error(response) == (409, "id_conflict")
