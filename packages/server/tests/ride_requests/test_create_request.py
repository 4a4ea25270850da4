import pytest

from tests.support.api_user import MONDAY, TUESDAY, build_request_body, read_error, read_json

LONG_BEACH_MEETING = {"meetLat": 33.775, "meetLng": -118.185}
LONG_BEACH_DROP_OFF = {"dropOffLabel": "7th St", "dropOffLat": 33.775, "dropOffLng": -118.185}


def test_request_waits_for_an_answer_and_books_nothing(rider, ride_request):
    assert ride_request["status"] == "pending"
    assert rider.list_items("/rides") == []


def test_request_is_incoming_for_the_recipient_only(driver, rider, ride_request):
    assert len(driver.list_items("/requests", direction="incoming")) == 1
    assert rider.list_items("/requests", direction="incoming") == []


def test_offer_notifies_the_rider(driver, driver_trip, rider, rider_trip, list_notification_kinds):
    driver.send_request(driver_trip, rider_trip)

    assert list_notification_kinds(rider) == ["offer_received"]


def test_repeated_request_creates_one_request_and_one_notification(
    driver, driver_trip, rider, rider_trip, ride_request, list_notification_kinds
):
    rider.send_request(rider_trip, driver_trip, id=ride_request["id"])

    assert len(driver.list_items("/requests")) == 1
    assert list_notification_kinds(driver) == ["request_received"]


@pytest.mark.parametrize(
    "changes",
    [{"meetTime": "07:20"}, {"rideDates": [TUESDAY]}, {"note": "Hi"}, {"meetLat": 34.12}],
)
def test_repeated_id_with_other_terms_returns_409(
    driver_trip, rider, rider_trip, ride_request, changes
):
    body = build_request_body(rider_trip, driver_trip, id=ride_request["id"], **changes)

    assert read_error(rider.post("/requests", json=body)) == (409, "id_conflict")


def test_repeated_request_is_compared_after_normalization(driver_trip, rider, rider_trip):
    terms = {"note": " Hi  there ", "rideDates": [TUESDAY, MONDAY], "meetLat": 34.12130000123457}
    request = rider.send_request(rider_trip, driver_trip, **terms)

    assert rider.send_request(rider_trip, driver_trip, id=request["id"], **terms) == request


def test_sender_replaces_their_own_request(driver, driver_trip, rider, rider_trip, ride_request):
    rider.send_request(
        rider_trip, driver_trip, meetTime="07:20", replacesRequestId=ride_request["id"]
    )

    assert [(item["meetTime"], item["status"]) for item in driver.list_items("/requests")] == [
        ("07:20", "pending"),
        ("07:10", "cancelled"),
    ]


def test_driver_cannot_replace_the_riders_request(driver, driver_trip, rider_trip, ride_request):
    body = build_request_body(driver_trip, rider_trip, replacesRequestId=ride_request["id"])

    assert read_error(driver.post("/requests", json=body)) == (409, "request_already_received")


def test_dates_are_sorted_and_deduplicated(rider, rider_trip, driver_trip):
    request = rider.send_request(rider_trip, driver_trip, rideDates=[TUESDAY, MONDAY, TUESDAY])

    assert request["rideDates"] == [MONDAY, TUESDAY]


@pytest.mark.parametrize(
    ("overrides", "expected_code", "expected_field"),
    [
        ({"meetTime": "06:59"}, "meet_time_outside_window", "meetTime"),
        ({"meetTime": "07:31"}, "meet_time_outside_window", "meetTime"),
        ({"rideDates": []}, "too_few_items", "rideDates"),
        ({"rideDates": ["2027-01-16"]}, "date_not_shared", "rideDates"),
        ({"rideDates": ["2027-01-08"]}, "date_not_shared", "rideDates"),
        ({"rideDates": ["2027-02-08"]}, "date_beyond_horizon", "rideDates"),
        ({"note": "a" * 201}, "text_too_long", "note"),
        ({"meetLat": 33.836, "meetLng": -117.914}, "outside_service_area", "meetLabel"),
        ({"dropOffLabel": "Colorado Ave & 26th St"}, "invalid_value", "dropOffLabel"),
        (LONG_BEACH_MEETING, "meet_point_off_route", "meetLabel"),
        (LONG_BEACH_DROP_OFF, "drop_off_point_off_route", "dropOffLabel"),
    ],
)
def test_invalid_request_is_refused_under_its_field(
    rider, rider_trip, driver_trip, overrides, expected_code, expected_field
):
    body = build_request_body(rider_trip, driver_trip, **overrides)

    error = rider.post("/requests", json=body).json()

    assert (error["code"], error["field"]) == (expected_code, expected_field)


def test_off_route_refusal_has_the_distance_from_the_senders_own_origin(rider, driver_trip):
    rider_trip = rider.post_trip("rider", originLat=34.14)
    body = build_request_body(rider_trip, driver_trip, **LONG_BEACH_MEETING)

    assert "25 miles from your start" in rider.post("/requests", json=body).json()["message"]


@pytest.mark.parametrize(
    ("lat", "lng"),
    [(34.146, -118.145), (34.035, -118.27), (34.01, -118.496)],
    ids=["behind_the_origin", "beside_the_route", "past_the_destination"],
)
def test_meet_point_near_the_route_is_accepted(rider, rider_trip, driver_trip, lat, lng):
    body = build_request_body(rider_trip, driver_trip, meetLat=lat, meetLng=lng)

    assert rider.post("/requests", json=body).status_code == 201


def test_long_trip_allows_a_meet_point_on_a_highway_around_the_mountains(driver, rider):
    lancaster = {"originLat": 34.69, "originLng": -118.14}
    downtown = {"destLat": 34.05, "destLng": -118.25}
    driver_trip = driver.post_trip("driver", **lancaster, **downtown)
    rider_trip = rider.post_trip("rider", **lancaster, **downtown)
    body = build_request_body(rider_trip, driver_trip, meetLat=34.335, meetLng=-118.507)

    assert rider.post("/requests", json=body).status_code == 201


def test_request_between_trips_that_do_not_match_is_refused(rider, driver_trip):
    far_trip = rider.post_trip("rider", originLat=34.0)

    response = rider.post("/requests", json=build_request_body(far_trip, driver_trip))

    assert read_error(response) == (404, "match_not_found")


def test_request_from_another_users_trip_is_refused(second_rider, rider_trip, driver_trip):
    response = second_rider.post("/requests", json=build_request_body(rider_trip, driver_trip))

    assert read_error(response) == (404, "trip_not_found")


def test_second_request_for_a_pair_is_refused(rider, rider_trip, driver_trip, ride_request):
    response = rider.post("/requests", json=build_request_body(rider_trip, driver_trip))

    assert read_error(response) == (409, "request_already_sent")


def test_offer_while_a_request_waits_points_to_that_request(
    driver, driver_trip, rider_trip, ride_request
):
    response = driver.post("/requests", json=build_request_body(driver_trip, rider_trip))

    assert read_error(response) == (409, "request_already_received")
    assert driver.get_request(ride_request)["status"] == "pending"


def test_rider_replaces_an_offer_with_their_own_request(driver, driver_trip, rider, rider_trip):
    offer = driver.send_request(driver_trip, rider_trip)

    rider.send_request(rider_trip, driver_trip, meetTime="07:20", replacesRequestId=offer["id"])

    assert [(item["meetTime"], item["status"]) for item in driver.list_items("/requests")] == [
        ("07:20", "pending"),
        ("07:10", "cancelled"),
    ]


def test_replaced_offer_names_its_replacement(driver, driver_trip, rider, rider_trip):
    offer = driver.send_request(driver_trip, rider_trip)

    request = rider.send_request(rider_trip, driver_trip, replacesRequestId=offer["id"])

    assert driver.get_request(offer)["replacedById"] == request["id"]


def test_expired_request_does_not_prevent_a_new_one(
    rider, rider_trip, driver_trip, ride_request, clock
):
    clock.move_to(f"{MONDAY} 07:00")

    assert rider.send_request(rider_trip, driver_trip, rideDates=[TUESDAY])["status"] == "pending"


def test_pending_request_holds_no_seat(driver, rider, rider_trip, second_rider, second_rider_trip):
    driver_trip = driver.post_trip("driver", seatsTotal=1)
    rider.send_request(rider_trip, driver_trip)

    assert second_rider.send_request(second_rider_trip, driver_trip)["status"] == "pending"


def test_request_for_a_date_that_has_a_ride_is_refused(rider, rider_trip, driver_trip, ride):
    response = rider.post("/requests", json=build_request_body(rider_trip, driver_trip))

    assert read_error(response) == (409, "ride_conflict")


def test_pages_list_pending_requests_before_newer_answered_ones(driver, ride_request, second_ride):
    first_page = read_json(driver.get("/requests", params={"limit": 1}))
    second_page = driver.list_items("/requests", cursor=first_page["nextCursor"])

    statuses = [request["status"] for request in first_page["items"] + second_page]

    assert statuses == ["pending", "accepted"]
