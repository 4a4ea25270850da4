"""Each action's notification carries the IDs that the app needs to open its subject."""

from esquina.matching.tasks import notify_new_matches
from tests.support.api_user import MONDAY, TUESDAY, complete_ride
from tests.support.messages import send_message


def get_latest_fields(user, *fields):
    notification = user.list_items("/notifications")[-1]
    return tuple(notification[field] for field in fields)


def test_match_opens_the_neighbors_trip(runtime, driver_trip, rider, rider_trip):
    notify_new_matches(runtime)

    fields = get_latest_fields(rider, "subject", "tripId", "myTripId")

    assert fields == ("match", driver_trip["id"], rider_trip["id"])


def test_request_opens_the_request(driver, ride_request):
    assert get_latest_fields(driver, "subject", "requestId") == ("request", ride_request["id"])


def test_decline_opens_the_request(driver, rider, ride_request):
    driver.post(f"/requests/{ride_request['id']}/decline")

    assert get_latest_fields(rider, "subject", "requestId") == ("request", ride_request["id"])


def test_acceptance_opens_the_first_ride(rider, ride):
    assert get_latest_fields(rider, "subject", "rideId") == ("ride", ride["id"])


def test_partial_acceptance_opens_the_request(driver, driver_trip, rider, rider_trip):
    request = rider.send_request(rider_trip, driver_trip, rideDates=[MONDAY, TUESDAY])

    driver.accept_request(request, rideDates=[MONDAY])

    assert get_latest_fields(rider, "subject", "requestId") == ("request", request["id"])


def test_set_off_opens_the_ride(driver, rider, ride):
    driver.change_ride(ride, "start")

    assert get_latest_fields(rider, "type", "subject", "rideId") == ("setoff", "ride", ride["id"])


def test_cancellation_opens_the_ride(driver, rider, ride):
    rider.change_ride(ride, "cancel")

    assert get_latest_fields(driver, "subject", "rideId") == ("ride", ride["id"])


def test_message_opens_the_chat(driver, rider, ride):
    send_message(driver, ride["requestId"])

    assert get_latest_fields(rider, "subject", "requestId") == ("chat", ride["requestId"])


def test_settlement_opens_the_gas_split(driver, rider, ride):
    complete_ride(driver, ride)

    rider.change_ride(ride, "settle")

    assert get_latest_fields(driver, "subject", "rideId") == ("settlement", ride["id"])
