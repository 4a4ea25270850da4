"""The default trip is 21.1 mi, which costs $6.16 at 25 mpg and $4.80 a gallon."""

from decimal import Decimal

from tests.support.api_user import TUESDAY, book_rides, read_json


def test_ten_mile_ride_shows_its_arithmetic(driver, rider):
    route = {"originLat": 34.116, "originLng": -118.3, "destLat": 34.0, "destLng": -118.3}
    driver_trip, rider_trip = driver.post_trip("driver", **route), rider.post_trip("rider", **route)

    [ride] = book_rides(driver, driver_trip, rider, rider_trip)

    assert (ride["distanceMiles"], ride["costTotal"], ride["shareEach"]) == (10, "2.92", "1.46")
    assert (ride["costSplit"]["fuelCost"], ride["costSplit"]["wearCost"]) == ("1.92", "1.00")


def test_cost_uses_the_drivers_mpg_and_fuel_price(create_user, rider, rider_trip):
    driver = create_user(mpg=50, fuel_price_per_gal=Decimal("5.00"))

    [ride] = book_rides(driver, driver.post_trip("driver"), rider, rider_trip)

    assert ride["costTotal"] == "4.22"


def test_distance_is_that_of_the_drivers_trip(driver, driver_trip, rider):
    rider_trip = rider.post_trip("rider", destLng=-118.45)

    [ride] = book_rides(driver, driver_trip, rider, rider_trip)

    assert ride["distanceMiles"] == driver_trip["distanceMiles"] != rider_trip["distanceMiles"]


def test_fuel_price_is_copied_at_the_occurrences_first_accept(
    driver, driver_trip, ride, second_rider, second_rider_trip
):
    read_json(driver.patch("/me", json={"fuelPricePerGal": "6.00"}))

    rides = book_rides(
        driver, driver_trip, second_rider, second_rider_trip, rideDates=[ride["rideDate"], TUESDAY]
    )

    assert [item["costSplit"]["fuelPricePerGal"] for item in rides] == ["4.80", "6.00"]


def test_share_falls_when_another_rider_joins(rider, ride, second_ride):
    assert (ride["shareEach"], rider.get_ride(ride)["shareEach"]) == ("3.08", "2.05")


def test_ride_shows_the_most_that_the_rider_could_owe(ride, second_ride):
    assert second_ride["costSplit"]["maxShare"] == "3.08"


def test_share_rises_when_another_rider_cancels(rider, ride, second_rider, second_ride):
    second_rider.change_ride(second_ride, "cancel")

    assert rider.get_ride(ride)["shareEach"] == "3.08"


def test_share_is_frozen_at_set_off(driver, rider, ride, second_rider, second_ride):
    driver.change_ride(ride, "start")

    second_rider.change_ride(second_ride, "cancel")

    assert rider.get_ride(ride)["shareEach"] == "2.05"


def test_cancelled_ride_owes_nothing(rider, ride):
    assert rider.change_ride(ride, "cancel")["shareEach"] == "0.00"
