import pytest

from tests.support.api_user import read_json
from tests.support.messages import (
    build_message_body,
    get_chat,
    list_bodies,
    mark_read,
    send_message,
)


@pytest.fixture
def offer(driver, driver_trip, rider_trip):
    return driver.send_request(driver_trip, rider_trip, note="I have room")


@pytest.fixture
def replace_request(rider, rider_trip, driver_trip):
    def send_replacement(request, **overrides):
        return rider.send_request(
            rider_trip, driver_trip, replacesRequestId=request["id"], **overrides
        )

    return send_replacement


def list_events(user, request, *fields):
    events = get_chat(user, request["id"])["events"]
    return [tuple(event[field] for field in fields) for event in events]


def test_conversation_continues_in_the_replacement(driver, rider, offer, replace_request):
    send_message(driver, offer["id"], "First")

    replacement = replace_request(offer)
    send_message(rider, replacement["id"], "Second")

    assert list_bodies(rider, replacement["id"]) == ["Second", "First"]


def test_only_unread_messages_count_in_the_replacement(driver, rider, offer, replace_request):
    mark_read(rider, send_message(driver, offer["id"]))
    send_message(driver, offer["id"])

    replacement = replace_request(offer)

    assert read_json(rider.get("/badges"))["unreadChats"] == [
        {"requestId": replacement["id"], "unreadCount": 1, "tab": "requests"}
    ]


def test_replaced_request_leads_to_the_chat_of_the_last_replacement(driver, offer, replace_request):
    last_replacement = replace_request(replace_request(offer))

    assert get_chat(driver, offer["id"])["requestId"] == last_replacement["id"]


def test_message_to_a_replaced_request_reaches_its_replacement(driver, offer, replace_request):
    replacement = replace_request(offer)

    assert send_message(driver, offer["id"])["requestId"] == replacement["id"]


def test_message_repeated_after_the_replacement_is_stored_once(driver, offer, replace_request):
    body = build_message_body(offer["id"], "Hello")
    driver.post("/messages", json=body)
    replace_request(offer)

    read_json(driver.post("/messages", json=body))

    assert list_bodies(driver, offer["id"]) == ["Hello"]


def test_message_is_marked_read_through_the_replaced_request(driver, rider, offer, replace_request):
    message = send_message(driver, offer["id"])
    replace_request(offer)

    assert mark_read(rider, message)["unreadChats"] == []


def test_counter_proposal_follows_the_note_of_the_offer(driver, offer, replace_request):
    replacement = replace_request(offer, note="York is closer")

    assert list_events(driver, replacement, "kind", "actor", "note") == [
        ("request_note", "me", "I have room"),
        ("request_countered", "neighbor", None),
        ("request_note", "neighbor", "York is closer"),
    ]


def test_edit_of_an_own_request_adds_no_event(driver, ride_request, replace_request):
    assert list_events(driver, replace_request(ride_request), "kind") == []


def test_block_hides_the_note_of_the_replaced_offer(driver, rider, offer, replace_request):
    replacement = replace_request(offer)

    rider.put(f"/blocks/{driver.id}")

    assert ("I have room",) not in list_events(rider, replacement, "note")
