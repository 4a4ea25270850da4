from tests.support.api_user import MONDAY, THURSDAY, TUESDAY, book_rides, complete_ride
from tests.support.messages import get_chat


def list_events(user, request_id, *fields):
    events = get_chat(user, request_id)["events"]
    return [tuple(event[field] for field in fields) for event in events]


def test_note_is_the_senders_first_event(driver, driver_trip, rider, rider_trip):
    request_id = rider.send_request(rider_trip, driver_trip, note="Hi!")["id"]

    assert list_events(rider, request_id, "actor", "note") == [("me", "Hi!")]
    assert list_events(driver, request_id, "actor", "note") == [("neighbor", "Hi!")]


def test_acceptance_lists_only_the_accepted_dates(driver, driver_trip, rider, rider_trip):
    request = rider.send_request(rider_trip, driver_trip, rideDates=[MONDAY, TUESDAY, THURSDAY])

    driver.accept_request(request, rideDates=[MONDAY, THURSDAY])

    assert list_events(rider, request["id"], "kind", "rideDates") == [
        ("request_accepted", [MONDAY, THURSDAY])
    ]


def test_decline_is_the_recipients_event(driver, rider, ride_request):
    driver.post(f"/requests/{ride_request['id']}/decline")

    assert list_events(rider, ride_request["id"], "kind", "actor") == [
        ("request_declined", "neighbor")
    ]


def test_settled_ride_has_its_events_in_order(driver, rider, ride):
    complete_ride(driver, ride)
    rider.change_ride(ride, "settle")

    assert list_events(rider, ride["requestId"], "kind", "actor", "amount") == [
        ("request_accepted", "neighbor", None),
        ("ride_started", "neighbor", None),
        ("ride_ended", None, None),
        ("ride_settled", "me", ride["shareEach"]),
    ]


def test_ride_that_never_started_is_confirmed_instead_of_ended(rider, ride, clock):
    clock.move_to(f"{TUESDAY} 09:00")

    rider.post(f"/rides/{ride['id']}/confirm", json={"didRide": True})

    assert list_events(rider, ride["requestId"], "kind", "rideDates")[1:] == [
        ("ride_confirmed", [MONDAY])
    ]


def test_undoing_a_settlement_removes_its_event(driver, rider, ride):
    complete_ride(driver, ride)
    rider.change_ride(ride, "settle")

    rider.change_ride(ride, "unsettle")

    assert list_events(rider, ride["requestId"], "kind")[-1] == ("ride_ended",)


def test_rides_cancelled_together_share_one_event(driver, driver_trip, rider, rider_trip):
    rides = book_rides(driver, driver_trip, rider, rider_trip, rideDates=[MONDAY, TUESDAY])

    driver.delete(f"/trips/{driver_trip['id']}")

    assert list_events(rider, rides[0]["requestId"], "kind", "actor", "rideDates")[1:] == [
        ("ride_cancelled", "neighbor", [MONDAY, TUESDAY])
    ]
