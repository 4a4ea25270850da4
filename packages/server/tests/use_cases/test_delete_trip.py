from uuid import uuid4

from tests.support.api_user import MONDAY, TUESDAY, book_rides, complete_ride, read_error


def delete_trip(user, trip):
    assert user.delete(f"/trips/{trip['id']}").status_code == 204


def test_deleted_trip_leaves_the_owners_list(driver, driver_trip):
    delete_trip(driver, driver_trip)

    assert driver.list_items("/trips") == []


def test_deleted_trip_matches_nobody(driver, driver_trip, rider, rider_trip):
    delete_trip(driver, driver_trip)

    assert rider.list_items("/matches") == []


def test_delete_cancels_a_pending_request_with_one_notification(
    driver, driver_trip, rider, ride_request, list_notification_kinds
):
    delete_trip(driver, driver_trip)
    delete_trip(driver, driver_trip)

    assert rider.get_request(ride_request)["status"] == "cancelled"
    assert list_notification_kinds(rider) == ["request_cancelled"]


def test_delete_cancels_upcoming_rides_with_one_notification(
    driver, driver_trip, rider, rider_trip, list_notification_kinds
):
    rides = book_rides(driver, driver_trip, rider, rider_trip, rideDates=[MONDAY, TUESDAY])

    delete_trip(rider, rider_trip)

    assert [driver.get_ride(ride)["state"] for ride in rides] == ["cancelled", "cancelled"]
    assert list_notification_kinds(driver).count("ride_cancelled") == 1


def test_ended_ride_remains_in_history(driver, driver_trip, rider, ride):
    complete_ride(driver, ride)

    delete_trip(driver, driver_trip)

    assert [item["state"] for item in rider.list_items("/rides", scope="past")] == ["ended"]


def test_live_ride_can_still_be_ended(driver, driver_trip, ride):
    driver.change_ride(ride, "start")

    delete_trip(driver, driver_trip)

    assert driver.change_ride(ride, "end")["state"] == "ended"


def build_return_body():
    return {"id": str(uuid4()), "windowStart": "17:00", "windowEnd": "17:30"}


def test_trip_back_loses_its_link_to_a_deleted_outbound_trip(rider):
    outbound_trip = rider.post_trip("rider", returnTrip=build_return_body())

    delete_trip(rider, outbound_trip)

    assert [trip["outboundTripId"] for trip in rider.list_items("/trips")] == [None]


def test_retry_does_not_restore_a_trip_back_that_was_replaced(rider, rider_trip):
    path, first_body = f"/trips/{rider_trip['id']}/return", build_return_body()
    rider.post(path, json=first_body).raise_for_status()
    delete_trip(rider, first_body)
    rider.post(path, json=build_return_body()).raise_for_status()

    assert read_error(rider.post(path, json=first_body)) == (409, "return_trip_exists")
