"""A driver and a rider who share one resource of every kind."""

from dataclasses import dataclass

from tests.support.api_user import (
    MONDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
    ApiUser,
    book_rides,
    complete_ride,
)
from tests.support.messages import send_message

DRIVER_POSITION = {"lat": 34.13579, "lng": -118.21357, "heading": 90}
MESSAGE_BODY = "Look for the green umbrella"


@dataclass
class Scenario:
    driver: ApiUser
    rider: ApiUser
    driver_trip: dict
    rider_trip: dict
    ended_ride: dict
    live_ride: dict
    scheduled_ride: dict
    pending_request: dict


def create_scenario(driver, driver_trip, rider, rider_trip):
    ended_ride, live_ride, scheduled_ride = book_rides(
        driver, driver_trip, rider, rider_trip, rideDates=[MONDAY, TUESDAY, WEDNESDAY]
    )
    complete_ride(driver, ended_ride)
    driver.change_ride(live_ride, "start")
    driver.put(f"/rides/{live_ride['id']}/location", json=DRIVER_POSITION)
    for sender in (driver, rider):
        send_message(sender, live_ride["requestId"], MESSAGE_BODY)
    request = rider.send_request(rider_trip, driver_trip, rideDates=[THURSDAY])
    return Scenario(
        driver, rider, driver_trip, rider_trip, ended_ride, live_ride, scheduled_ride, request
    )
