from tests.support.api_user import MONDAY, TUESDAY, book_rides, build_request_body, read_error


def change_occurrence(user, trip, action, ride_date=MONDAY):
    return user.post(f"/trips/{trip['id']}/occurrences/{ride_date}/{action}")


def test_cancelled_date_cancels_only_its_own_rides(driver, driver_trip, rider, rider_trip):
    rides = book_rides(driver, driver_trip, rider, rider_trip, rideDates=[MONDAY, TUESDAY])

    change_occurrence(driver, driver_trip, "cancel")

    assert [rider.get_ride(ride)["state"] for ride in rides] == ["cancelled", "scheduled"]


def test_booked_date_stays_listed_after_its_weekday_is_removed(driver, driver_trip, ride):
    driver.put(f"/trips/{driver_trip['id']}", json={**driver_trip, "days": [2]})

    occurrence = driver.list_items(f"/trips/{driver_trip['id']}/occurrences")[0]

    assert (occurrence["rideDate"], occurrence["riderNames"]) == (MONDAY, ["Jordan"])


def test_booked_date_can_be_cancelled_after_its_weekday_is_removed(
    driver, driver_trip, rider, ride
):
    driver.put(f"/trips/{driver_trip['id']}", json={**driver_trip, "days": [2]})

    change_occurrence(driver, driver_trip, "cancel")

    assert rider.get_ride(ride)["state"] == "cancelled"


def test_booked_rider_is_notified(driver, driver_trip, rider, ride, list_notification_kinds):
    change_occurrence(driver, driver_trip, "cancel")

    assert list_notification_kinds(rider)[-1] == "ride_cancelled"


def test_cancelled_date_is_withdrawn_from_pending_requests(driver, driver_trip, rider, rider_trip):
    request = rider.send_request(rider_trip, driver_trip, rideDates=[MONDAY, TUESDAY])

    change_occurrence(driver, driver_trip, "cancel")

    assert rider.get_request(request)["rideDates"] == [TUESDAY]


def test_cancelled_date_cannot_be_requested(driver, driver_trip, rider, rider_trip):
    change_occurrence(driver, driver_trip, "cancel")

    response = rider.post("/requests", json=build_request_body(rider_trip, driver_trip))

    assert read_error(response) == (409, "no_seat_available")


def test_restored_date_can_be_requested(driver, driver_trip, rider, rider_trip):
    change_occurrence(driver, driver_trip, "cancel")

    change_occurrence(driver, driver_trip, "restore")

    assert rider.send_request(rider_trip, driver_trip)["status"] == "pending"


def test_date_outside_the_schedule_is_not_found(driver, driver_trip):
    response = change_occurrence(driver, driver_trip, "cancel", "2027-01-16")

    assert read_error(response) == (404, "occurrence_not_found")


def test_occurrence_names_only_the_riders_of_its_date(driver, driver_trip, rider, ride):
    rider_name = rider.get("/me").json()["profile"]["firstName"]

    occurrences = driver.list_items(f"/trips/{driver_trip['id']}/occurrences")

    names_by_date = {item["rideDate"]: item["riderNames"] for item in occurrences}
    assert (names_by_date[MONDAY], names_by_date[TUESDAY]) == ([rider_name], [])


def test_sender_is_notified_of_a_date_that_the_recipient_skips(
    driver, driver_trip, rider, rider_trip
):
    rider.send_request(rider_trip, driver_trip, rideDates=[MONDAY, TUESDAY])

    driver.post(f"/trips/{driver_trip['id']}/occurrences/{MONDAY}/cancel").raise_for_status()

    [notification] = rider.list_items("/notifications")
    assert notification["body"] == "No ride on Mon 11."
