from tests.support.api_user import MONDAY, TUESDAY, book_rides

RETURN_ROUTE = {"originLat": 34.029, "originLng": -118.471, "destLat": 34.119, "destLng": -118.197}


def book_rides_at(driver, rider, hour, ride_dates, **route):
    """Post a trip that leaves at `hour` for each user, and book `ride_dates` on them."""
    fields = {"windowStart": f"{hour:02}:00", "windowEnd": f"{hour:02}:30", **route}
    driver_trip = driver.post_trip("driver", **fields)
    rider_trip = rider.post_trip("rider", **fields)
    terms = {"meetTime": f"{hour:02}:10", "rideDates": ride_dates}
    book_rides(driver, driver_trip, rider, rider_trip, **terms)


def list_flagged_dates(user):
    return [ride["rideDate"] for ride in user.list_items("/rides") if ride["isReturnRideMissing"]]


def test_only_a_day_with_a_ride_out_and_none_back_is_flagged(driver, rider):
    book_rides_at(driver, rider, 7, [MONDAY, TUESDAY])
    book_rides_at(driver, rider, 17, [MONDAY], **RETURN_ROUTE)

    assert list_flagged_dates(rider) == [TUESDAY]


def test_return_ride_of_a_night_shift_is_on_the_next_day(driver, rider):
    book_rides_at(driver, rider, 22, [MONDAY, TUESDAY])
    book_rides_at(driver, rider, 7, [TUESDAY], **RETURN_ROUTE)

    assert list_flagged_dates(rider) == [TUESDAY]


def test_outbound_ride_to_an_earlier_shift_is_not_a_return_ride(driver, rider):
    book_rides_at(driver, rider, 14, [MONDAY])
    book_rides_at(driver, rider, 7, [TUESDAY])

    assert list_flagged_dates(rider) == [MONDAY, TUESDAY]


def test_driver_is_never_flagged(driver, ride):
    assert list_flagged_dates(driver) == []
