import pytest

from tests.support.api_user import (
    MONDAY,
    TUESDAY,
    WEDNESDAY,
    book_rides,
    complete_ride,
    read_error,
    read_json,
)


@pytest.fixture
def ended_ride(driver, ride):
    return complete_ride(driver, ride)


@pytest.fixture
def ended_rides(driver, driver_trip, rider, rider_trip):
    rides = book_rides(driver, driver_trip, rider, rider_trip, rideDates=[MONDAY, TUESDAY])
    return [complete_ride(driver, ride) for ride in rides]


def change_balance(user, action, rides):
    return user.post(f"/balances/{action}", json={"rideIds": [ride["id"] for ride in rides]})


def list_amounts(user):
    return [balance["amount"] for balance in user.list_items("/balances")]


def test_settled_ride_shows_who_marked_it_and_when(driver, rider, ended_ride, clock):
    clock.move_to(f"{MONDAY} 09:00")

    rider.change_ride(ended_ride, "settle")

    ride = driver.get_ride(ended_ride)
    assert (ride["settled"], ride["settledBy"]) == (True, rider.id)
    assert ride["settledAt"].startswith(f"{MONDAY}T17:00")


def test_repeated_settle_notifies_once(driver, rider, ended_ride, list_notification_kinds):
    rider.change_ride(ended_ride, "settle")
    rider.change_ride(ended_ride, "settle")

    assert list_notification_kinds(driver).count("ride_settled") == 1


def test_ride_cannot_be_settled_before_it_ends(rider, ride):
    assert read_error(rider.post(f"/rides/{ride['id']}/settle")) == (409, "ride_not_ended")


def test_user_who_settled_can_undo_it(rider, ended_ride):
    rider.change_ride(ended_ride, "settle")

    assert rider.change_ride(ended_ride, "unsettle")["settled"] is False


def test_neighbor_cannot_undo_a_settlement(driver, rider, ended_ride):
    rider.change_ride(ended_ride, "settle")

    response = driver.post(f"/rides/{ended_ride['id']}/unsettle")

    assert read_error(response) == (403, "settled_by_neighbor")


def test_scheduled_ride_is_in_no_balance(rider, ride):
    assert list_amounts(rider) == []


def test_balance_sums_the_unsettled_rides(driver, rider, ended_rides):
    assert (list_amounts(driver), list_amounts(rider)) == (["6.16"], ["-6.16"])


def test_balance_is_net_when_neighbors_take_turns_driving(driver, rider, ended_rides):
    [ride] = book_rides(
        rider, rider.post_trip("driver"), driver, driver.post_trip("rider"), rideDates=[WEDNESDAY]
    )
    complete_ride(rider, ride)

    assert list_amounts(rider) == ["-3.08"]


def test_settling_a_balance_sends_one_notification(
    driver, rider, ended_rides, list_notification_kinds
):
    change_balance(rider, "settle", ended_rides)

    assert list_amounts(rider) == []
    assert list_notification_kinds(driver).count("ride_settled") == 1


def test_settling_a_balance_leaves_a_ride_that_was_not_shown(rider, ended_rides):
    change_balance(rider, "settle", ended_rides[:1])

    assert list_amounts(rider) == ["-3.08"]


def test_settled_balance_can_be_restored(rider, ended_rides):
    change_balance(rider, "settle", ended_rides)

    assert change_balance(rider, "unsettle", ended_rides).status_code == 204
    assert list_amounts(rider) == ["-6.16"]


def test_balance_with_another_users_ride_settles_nothing(driver, rider, ride, second_ride):
    complete_ride(driver, ride)

    response = change_balance(rider, "settle", [ride, second_ride])

    assert read_error(response) == (404, "ride_not_found")
    assert list_amounts(rider) == ["-2.05"]


def test_former_members_keep_separate_balances(driver, rider, ride, second_rider, second_ride):
    complete_ride(driver, ride)

    rider.delete("/me")
    second_rider.delete("/me")

    balances = driver.list_items("/balances")
    assert [(item["neighbor"], item["amount"]) for item in balances] == [(None, "2.05")] * 2


def test_rider_saves_the_total_less_their_share(driver, rider, ride, second_ride):
    complete_ride(driver, ride)

    assert read_json(rider.get("/rides/summary"))["moneySaved"] == "4.11"


def test_drivers_summary_counts_an_occurrence_once(driver, ride, second_ride):
    complete_ride(driver, ride)

    summary = read_json(driver.get("/rides/summary"))

    assert summary == {"rideCount": 1, "milesShared": 21.1, "moneySaved": "4.10"}
