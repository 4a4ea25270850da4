from tests.support.api_user import read_json


def change_trip(user, trip, action, **params):
    return read_json(user.post(f"/trips/{trip['id']}/{action}", params=params))


def test_paused_trip_matches_nobody(driver, driver_trip, rider, rider_trip):
    change_trip(driver, driver_trip, "pause")

    assert rider.list_items("/matches") == driver.list_items("/matches") == []


def test_resumed_trip_matches_again(driver, driver_trip, rider, rider_trip):
    change_trip(driver, driver_trip, "pause")

    change_trip(driver, driver_trip, "resume")

    assert len(rider.list_items("/matches")) == 1


def test_pause_cancels_pending_requests_with_notice(
    driver, driver_trip, rider, ride_request, list_notification_kinds
):
    change_trip(driver, driver_trip, "pause")

    assert list_notification_kinds(rider) == ["request_cancelled"]


def test_pause_keeps_agreed_rides(driver, driver_trip, rider, ride):
    change_trip(driver, driver_trip, "pause")

    assert rider.get_ride(ride)["state"] == "scheduled"


def test_pause_can_cancel_agreed_rides_with_notice(
    driver, driver_trip, rider, ride, list_notification_kinds
):
    change_trip(driver, driver_trip, "pause", cancelRides=True)

    assert rider.get_ride(ride)["state"] == "cancelled"
    assert list_notification_kinds(rider)[-1] == "ride_cancelled"
