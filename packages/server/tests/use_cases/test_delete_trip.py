from tests.support.api_user import MONDAY, TUESDAY, book_rides, complete_ride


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
