import pytest

from tests.support.api_user import MONDAY, TUESDAY, book_rides, complete_ride, read_error
from tests.support.messages import get_chat, list_bodies, post_message, send_message


@pytest.fixture
def is_read_only_after(rider, clock):
    def is_read_only(request_id, **duration):
        clock.advance(**duration)
        return get_chat(rider, request_id)["isReadOnly"]

    return is_read_only


@pytest.fixture
def rides(driver, driver_trip, rider, rider_trip):
    return book_rides(driver, driver_trip, rider, rider_trip, rideDates=[MONDAY, TUESDAY])


def test_chat_has_the_neighbor_and_the_viewers_role(rider, driver, ride_request):
    chats = [get_chat(user, ride_request["id"]) for user in (rider, driver)]

    assert [(chat["neighbor"]["firstName"], chat["myRole"]) for chat in chats] == [
        ("Marisol", "rider"),
        ("Jordan", "driver"),
    ]


def test_meeting_of_a_pending_request_is_its_proposal(driver, ride_request):
    assert get_chat(driver, ride_request["id"])["meeting"] == {
        "meetLabel": "York Blvd & Avenue 50",
        "meetAt": "2027-01-11T15:10:00Z",
        "rideId": None,
        "rideState": None,
    }


def test_meeting_is_the_live_ride(rider, driver, rides):
    driver.change_ride(rides[0], "start")

    meeting = get_chat(rider, rides[0]["requestId"])["meeting"]

    assert (meeting["rideId"], meeting["rideState"]) == (rides[0]["id"], "live")


def test_meeting_is_the_next_ride_after_one_ends(rider, driver, rides):
    complete_ride(driver, rides[0])

    assert get_chat(rider, rides[0]["requestId"])["meeting"]["rideId"] == rides[1]["id"]


def test_meeting_skips_a_past_ride_that_never_started(rider, rides, clock):
    clock.move_to(f"{MONDAY} 18:00")

    assert get_chat(rider, rides[0]["requestId"])["meeting"]["rideId"] == rides[1]["id"]


def test_decline_closes_the_chat_at_once(rider, driver, ride_request):
    driver.post(f"/requests/{ride_request['id']}/decline")

    assert get_chat(rider, ride_request["id"])["isReadOnly"]
    assert read_error(post_message(rider, ride_request["id"])) == (409, "chat_read_only")


def test_read_only_chat_keeps_its_messages(rider, driver, ride_request):
    send_message(driver, ride_request["id"], "Sorry")

    driver.post(f"/requests/{ride_request['id']}/decline")

    assert list_bodies(rider, ride_request["id"]) == ["Sorry"]


def test_chat_closes_48_hours_after_a_cancelled_request(rider, ride_request, is_read_only_after):
    rider.post(f"/requests/{ride_request['id']}/cancel")

    assert not is_read_only_after(ride_request["id"], hours=47)
    assert is_read_only_after(ride_request["id"], hours=1)


def test_chat_closes_48_hours_after_expiry_without_a_worker(
    ride_request, is_read_only_after, clock
):
    clock.move_to(f"{MONDAY} 07:00")

    assert not is_read_only_after(ride_request["id"], hours=47)
    assert is_read_only_after(ride_request["id"], hours=1)


def test_chat_closes_48_hours_after_a_cancelled_ride(rider, ride, is_read_only_after):
    rider.change_ride(ride, "cancel")

    assert not is_read_only_after(ride["requestId"], hours=47)
    assert is_read_only_after(ride["requestId"], hours=1)


def test_chat_closes_48_hours_after_settlement(rider, driver, ride, is_read_only_after, clock):
    complete_ride(driver, ride)
    clock.advance(days=5)
    rider.change_ride(ride, "settle")

    assert not is_read_only_after(ride["requestId"], hours=47)
    assert is_read_only_after(ride["requestId"], hours=1)


def test_chat_stays_open_while_a_ride_is_scheduled(rider, rides, is_read_only_after):
    rider.change_ride(rides[0], "cancel")

    assert not is_read_only_after(rides[0]["requestId"], days=3)


def test_chat_stays_open_while_a_ride_is_unsettled(driver, ride, is_read_only_after):
    complete_ride(driver, ride)

    assert not is_read_only_after(ride["requestId"], days=30)
