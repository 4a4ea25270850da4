from esquina.core.outbox import get_user_channel
from esquina.matching.tasks import notify_new_matches
from tests.support.api_user import MONDAY, TUESDAY, book_rides, complete_ride


def test_block_notifies_nobody(ride, driver, rider):
    driver.put(f"/blocks/{rider.id}")

    assert rider.list_items("/notifications") == driver.list_items("/notifications") == []


def test_block_keeps_the_drivers_other_rider(ride, second_ride, driver, rider, second_rider):
    driver.put(f"/blocks/{rider.id}")

    assert second_rider.get_ride(second_ride)["state"] == "scheduled"


def test_block_during_a_live_ride_leaves_the_other_riders_ride_unchanged(
    ride, second_ride, driver, rider, second_rider
):
    driver.change_ride(ride, "start")
    expected_ride = second_rider.get_ride(second_ride)

    rider.put(f"/blocks/{driver.id}").raise_for_status()

    assert second_rider.get_ride(second_ride) == expected_ride


def test_block_keeps_one_balance_across_requests(ride, driver, driver_trip, rider, rider_trip):
    [later_ride] = book_rides(driver, driver_trip, rider, rider_trip, rideDates=[TUESDAY])
    complete_ride(driver, ride)
    complete_ride(driver, later_ride)

    rider.put(f"/blocks/{driver.id}").raise_for_status()

    assert [balance["amount"] for balance in rider.list_items("/balances")] == ["-6.16"]


def test_blocked_rider_gets_no_location_event(ride, second_ride, driver, rider, runtime, clock):
    clock.move_to(f"{MONDAY} 07:00")
    driver.change_ride(ride, "start")
    driver.put(f"/blocks/{rider.id}")
    channel = get_user_channel(rider.id)

    with runtime.redis.pubsub() as subscription:
        subscription.subscribe(channel)
        subscription.get_message(timeout=5)
        point = {"lat": 34.13, "lng": -118.19}
        driver.put(f"/rides/{second_ride['id']}/location", json=point).raise_for_status()
        runtime.redis.publish(channel, "sentinel")

        assert subscription.get_message(timeout=5)["data"] == b"sentinel"


def test_new_trip_is_not_announced_to_a_blocked_user(rider_trip, driver, rider, runtime):
    driver.put(f"/blocks/{rider.id}")

    driver.post_trip("driver")
    notify_new_matches(runtime)

    assert rider.list_items("/notifications") == []


def test_unblock_restores_the_match(driver_trip, rider_trip, driver, rider):
    driver.put(f"/blocks/{rider.id}")

    driver.delete(f"/blocks/{rider.id}")

    assert len(rider.list_items("/matches")) == 1
