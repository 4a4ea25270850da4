"""What a block, a suspension and an account deletion have in common: the driver disappears."""

import pytest

from esquina.worker import PERIODIC_TASKS
from tests.support.api_user import (
    MONDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
    book_rides,
    build_request_body,
    complete_ride,
    read_json,
)
from tests.support.messages import post_message, send_message
from tests.support.moderation import run_command
from tests.support.photos import upload_photo

DRIVER_POINT = {"lat": 34.13579, "lng": -118.19753}


@pytest.fixture
def driver(create_user):
    return create_user("Marisol", car_model="CR-V", license_plate="8KLM204")


@pytest.fixture
def rides(driver, driver_trip, rider, rider_trip, clock):
    """An ended, a live and a scheduled ride, with a message and a pending offer from the driver."""
    ride_dates = [MONDAY, TUESDAY, WEDNESDAY]
    booked_rides = book_rides(driver, driver_trip, rider, rider_trip, rideDates=ride_dates)
    ended_ride, live_ride, _ = booked_rides
    clock.move_to(f"{MONDAY} 07:00")
    complete_ride(driver, ended_ride)
    clock.move_to(f"{TUESDAY} 07:00")
    driver.change_ride(live_ride, "start")
    driver.put(f"/rides/{live_ride['id']}/location", json=DRIVER_POINT).raise_for_status()
    send_message(driver, live_ride["requestId"], "On my way")
    driver.send_request(driver_trip, rider_trip, rideDates=[THURSDAY], note="I have room")
    return booked_rides


@pytest.fixture(params=["driver_blocks", "rider_blocks", "suspension", "deletion"])
def hide_driver(request, driver, rider, runtime):
    return {
        "driver_blocks": lambda: driver.put(f"/blocks/{rider.id}"),
        "rider_blocks": lambda: rider.put(f"/blocks/{driver.id}"),
        "suspension": lambda: run_command(runtime, "accounts", "suspend", driver.email),
        "deletion": lambda: driver.delete("/me"),
    }[request.param]


def read_every_endpoint(user, trips, ride):
    """Return the bodies of every GET route, with `trips[0]` as the user's own trip."""
    ids = {"myTripId": trips[0]["id"], "rideId": ride["id"], "requestId": ride["requestId"]}
    bodies = [user.get("/rides", params={"scope": "past"}).text]
    for path, operations in user.client.app.openapi()["paths"].items():
        # A blocker's own list of blocks has to name the blocked user.
        if "get" in operations and path != "/blocks":
            for trip in trips:
                values = {**ids, "tripId": trip["id"], "userId": user.id}
                bodies.append(user.get(path.format_map(values), params=values).text)
    return "".join(bodies)


def test_no_endpoint_shows_the_driver(rides, hide_driver, driver, rider, driver_trip, rider_trip):
    details = [driver.id, driver_trip["id"], "Marisol", "CR-V", "8KLM204"]
    details += ["On my way", "I have room", str(DRIVER_POINT["lat"])]

    def list_visible_details():
        bodies = read_every_endpoint(rider, [rider_trip, driver_trip], rides[1])
        return [detail for detail in details if detail in bodies]

    assert list_visible_details() == details
    hide_driver()
    assert list_visible_details() == []


def test_no_push_or_mail_names_the_driver(rides, hide_driver, driver, runtime, clock):
    hide_driver()

    for _ in range(2):
        for run_task in PERIODIC_TASKS:
            run_task(runtime)
        clock.advance(days=1)

    mails = [mail for mail in runtime.mailer.sent_mails if mail.recipient != driver.email]
    assert "Marisol" not in repr([runtime.push_gateway.sent_pushes, mails])


def test_no_ride_stays_upcoming(rides, hide_driver, rider):
    hide_driver()

    assert rider.list_items("/rides") == []


def test_pending_request_is_cancelled(ride_request, hide_driver, rider):
    hide_driver()

    assert rider.get_request(ride_request)["status"] == "cancelled"


def test_ended_ride_keeps_its_amount(rides, hide_driver, rider):
    hide_driver()

    ride = rider.get_ride(rides[0])
    assert (ride["neighbor"], ride["shareEach"]) == (None, rides[0]["shareEach"])


def test_chat_takes_no_message(ride, hide_driver, rider):
    hide_driver()

    assert post_message(rider, ride["requestId"]).json()["code"] == "chat_read_only"


def test_new_request_returns_404(driver_trip, rider_trip, hide_driver, rider):
    hide_driver()

    response = rider.post("/requests", json=build_request_body(rider_trip, driver_trip))
    assert response.status_code == 404


def test_badges_count_nothing_from_the_driver(rides, hide_driver, rider, second_rider):
    hide_driver()

    assert read_json(rider.get("/badges")) == read_json(second_rider.get("/badges"))


@pytest.mark.parametrize("hide_driver", ["driver_blocks", "suspension", "deletion"], indirect=True)
def test_photo_url_stops_working(hide_driver, driver, client):
    url = upload_photo(driver)

    hide_driver()

    assert client.get(url).status_code == 404
