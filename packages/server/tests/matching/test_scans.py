from esquina.matching.tasks import notify_new_matches, rescan_full_trips
from tests.support.api_user import MONDAY, book_rides, read_json


def test_new_match_notifies_each_owner_once(
    runtime, driver, driver_trip, rider, rider_trip, list_notification_kinds
):
    notify_new_matches(runtime)

    assert list_notification_kinds(driver) == list_notification_kinds(rider) == ["match_found"]


def test_pair_that_matches_again_is_not_notified_again(
    runtime, driver, driver_trip, rider, rider_trip, list_notification_kinds
):
    for days in ([1], [0], [1]):
        read_json(rider.put(f"/trips/{rider_trip['id']}", json={**rider_trip, "days": days}))
        notify_new_matches(runtime)

    assert list_notification_kinds(driver) == ["match_found"]


def test_edit_that_creates_a_match_notifies(
    runtime, driver, driver_trip, rider, list_notification_kinds
):
    trip = rider.post_trip("rider", days=[0])
    notify_new_matches(runtime)

    read_json(rider.put(f"/trips/{trip['id']}", json={**trip, "days": [1]}))
    notify_new_matches(runtime)

    assert list_notification_kinds(driver) == ["match_found"]


def test_freed_seat_notifies_a_rider_who_had_no_match(
    runtime, driver, rider, rider_trip, second_rider, list_notification_kinds
):
    driver_trip = driver.post_trip("driver", seatsTotal=1, date=MONDAY)
    [ride] = book_rides(driver, driver_trip, rider, rider_trip)
    second_rider.post_trip("rider")
    notify_new_matches(runtime)
    assert list_notification_kinds(second_rider) == []

    rider.change_ride(ride, "cancel")
    notify_new_matches(runtime)

    assert list_notification_kinds(second_rider) == ["match_found"]


def test_date_that_becomes_bookable_notifies_a_rider_who_had_no_match(
    runtime, clock, driver, rider, rider_trip, second_rider, list_notification_kinds
):
    driver_trip = driver.post_trip("driver", seatsTotal=1, days=[1])
    mondays = [MONDAY, "2027-01-18", "2027-01-25", "2027-02-01"]
    book_rides(driver, driver_trip, rider, rider_trip, rideDates=mondays)
    second_rider.post_trip("rider")
    notify_new_matches(runtime)
    assert list_notification_kinds(second_rider) == []

    clock.move_to(f"{MONDAY} 01:00")
    rescan_full_trips(runtime)
    notify_new_matches(runtime)

    assert list_notification_kinds(second_rider) == ["match_found"]
