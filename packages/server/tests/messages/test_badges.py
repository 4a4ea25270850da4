from tests.support.api_user import MONDAY, read_json
from tests.support.messages import mark_read, send_message


def get_badges(user):
    return read_json(user.get("/badges"))


def test_pending_request_counts_only_for_its_recipient(driver, rider, ride_request):
    assert [get_badges(user)["pendingRequestCount"] for user in (driver, rider)] == [1, 0]


def test_expired_request_does_not_count_without_a_worker(driver, ride_request, clock):
    clock.move_to(f"{MONDAY} 07:00")

    assert get_badges(driver)["pendingRequestCount"] == 0


def test_pending_requests_chat_counts_under_the_requests_tab(driver, rider, ride_request):
    send_message(rider, ride_request["id"])
    send_message(rider, ride_request["id"])

    assert get_badges(driver)["unreadChats"] == [
        {"requestId": ride_request["id"], "unreadCount": 2, "tab": "requests"}
    ]


def test_accepted_requests_chat_counts_under_the_rides_tab(driver, rider, ride):
    send_message(rider, ride["requestId"])

    assert get_badges(driver)["unreadChats"][0]["tab"] == "rides"


def test_own_message_is_not_unread(rider, ride_request):
    send_message(rider, ride_request["id"])

    assert get_badges(rider)["unreadChats"] == []


def test_mark_read_clears_the_badge(driver, rider, ride_request):
    mark_read(driver, send_message(rider, ride_request["id"]))

    assert get_badges(driver)["unreadChats"] == []


def test_mark_read_leaves_later_messages_unread(driver, rider, ride_request):
    first_message = send_message(rider, ride_request["id"])
    send_message(rider, ride_request["id"])

    assert mark_read(driver, first_message)["unreadChats"][0]["unreadCount"] == 1


def test_senders_mark_read_leaves_the_recipients_badge(driver, rider, ride_request):
    mark_read(rider, send_message(rider, ride_request["id"]))

    assert get_badges(driver)["unreadChats"][0]["unreadCount"] == 1
