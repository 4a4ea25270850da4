import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.api_user import read_error, read_json
from tests.support.messages import build_message_body, list_bodies, post_message, send_message


def test_list_messages_returns_the_newest_first(rider, driver, ride_request):
    send_message(rider, ride_request["id"], "First")
    send_message(driver, ride_request["id"], "Second")

    assert list_bodies(driver, ride_request["id"]) == ["Second", "First"]


def test_request_and_its_rides_share_one_chat(rider, driver, ride_request):
    send_message(rider, ride_request["id"], "Before the yes")

    ride = driver.get_ride(driver.accept_request(ride_request)["rides"][0])

    assert list_bodies(driver, ride["requestId"]) == ["Before the yes"]


def test_new_message_does_not_shift_the_next_page(rider, ride_request):
    for body in "abcd":
        send_message(rider, ride_request["id"], body)
    page = read_json(rider.get("/messages", params={"requestId": ride_request["id"], "limit": 2}))

    send_message(rider, ride_request["id"], "e")

    assert list_bodies(rider, ride_request["id"], cursor=page["nextCursor"]) == ["b", "a"]


def test_concurrent_messages_have_one_order_for_both_members(rider, driver, ride_request):
    with ThreadPoolExecutor() as executor:
        list(executor.map(send_message, [rider, driver] * 8, [ride_request["id"]] * 16))

    messages = rider.list_items("/messages", requestId=ride_request["id"])
    assert messages == driver.list_items("/messages", requestId=ride_request["id"])
    assert [message["sequence"] for message in messages] == list(range(16, 0, -1))


def test_sent_at_increases_when_the_clock_goes_back(rider, ride_request, clock):
    first = send_message(rider, ride_request["id"])
    clock.advance(seconds=-30)

    second = send_message(rider, ride_request["id"])

    assert second["sentAt"] > first["sentAt"]


def test_repeated_send_returns_the_stored_message(rider, ride_request):
    body = build_message_body(ride_request["id"])

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: rider.post("/messages", json=body), range(4)))

    messages = rider.list_items("/messages", requestId=ride_request["id"])
    assert [read_json(response) for response in responses] == messages * 4


def test_send_returns_409_for_the_id_of_another_users_message(rider, driver, ride_request):
    body = build_message_body(ride_request["id"])
    rider.post("/messages", json=body)

    assert read_error(driver.post("/messages", json=body)) == (409, "id_conflict")


@pytest.mark.parametrize("character", ["a", "🚗", "e\u0301"])
def test_send_accepts_1000_code_points(rider, ride_request, character):
    assert len(send_message(rider, ride_request["id"], character * 1000)["body"]) == 1000


@pytest.mark.parametrize("character", ["a", "🚗"])
def test_send_returns_422_for_1001_code_points(rider, ride_request, character):
    response = post_message(rider, ride_request["id"], character * 1001)

    assert read_error(response) == (422, "text_too_long")


def test_send_returns_422_for_a_blank_body(rider, ride_request):
    assert read_error(post_message(rider, ride_request["id"], " \n\x00")) == (422, "required")


def test_body_keeps_its_line_breaks_and_markup(rider, ride_request):
    body = "<b>¿Ya?</b>\n{name} 100% '; --"

    send_message(rider, ride_request["id"], body)

    assert list_bodies(rider, ride_request["id"]) == [body]


def test_send_returns_429_past_60_messages_a_minute(rider, ride_request):
    for _ in range(60):
        send_message(rider, ride_request["id"])

    assert read_error(post_message(rider, ride_request["id"])) == (429, "rate_limited")


def test_chat_routes_return_404_to_the_other_rider_in_the_car(ride, second_rider, second_ride):
    request_id = ride["requestId"]

    responses = [
        second_rider.get("/messages", params={"requestId": request_id}),
        post_message(second_rider, request_id),
        second_rider.get(f"/chats/{request_id}"),
        second_rider.post(f"/chats/{request_id}/read", json={"sequence": 1}),
    ]

    assert [response.status_code for response in responses] == [404] * 4


def test_send_returns_422_for_an_unpaired_surrogate(client, rider, ride_request):
    content = json.dumps(build_message_body(ride_request["id"], "\ud83d"))
    headers = {**rider.headers, "Content-Type": "application/json"}

    response = client.post("/messages", content=content, headers=headers)

    assert read_error(response) == (422, "invalid_value")
