from tests.support.api_user import MONDAY, TUESDAY, book_rides, complete_ride

RETURN_ROUTE = {"originLat": 34.029, "originLng": -118.471, "destLat": 34.119, "destLng": -118.197}


def book_rides_at(driver, rider, hour, ride_dates, **route):
    """Post a trip that leaves at `hour` for each user, and book `ride_dates` on them."""
    fields = {"windowStart": f"{hour:02}:00", "windowEnd": f"{hour:02}:30", **route}
    driver_trip = driver.post_trip("driver", **fields)
    rider_trip = rider.post_trip("rider", **fields)
    terms = {"meetTime": f"{hour:02}:10", "rideDates": ride_dates}
    return book_rides(driver, driver_trip, rider, rider_trip, **terms)


def list_flagged_dates(user):
    return [ride["rideDate"] for ride in user.list_items("/rides") if ride["isReturnRideMissing"]]


def is_flagged(user, ride):
    return user.get_ride(ride)["isReturnRideMissing"]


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


def test_ride_out_stays_flagged_after_it_ends(driver, rider, clock):
    [ride] = book_rides_at(driver, rider, 7, [MONDAY])
    clock.move_to(f"{MONDAY}T07:40")

    complete_ride(driver, ride)

    assert is_flagged(rider, ride)


def test_flag_expires_12_hours_after_the_meeting(driver, rider, clock):
    [ride] = book_rides_at(driver, rider, 7, [MONDAY])
    complete_ride(driver, ride)

    clock.move_to(f"{MONDAY}T19:11")

    assert not is_flagged(rider, ride)


def test_ride_out_is_not_flagged_after_its_ride_back(driver, rider, clock):
    [ride] = book_rides_at(driver, rider, 7, [MONDAY])
    [return_ride] = book_rides_at(driver, rider, 17, [MONDAY], **RETURN_ROUTE)
    complete_ride(driver, ride)
    clock.move_to(f"{MONDAY}T17:40")

    complete_ride(driver, return_ride)

    assert not is_flagged(rider, ride)


def test_cancelled_ride_is_not_flagged(driver, rider):
    [ride] = book_rides_at(driver, rider, 7, [MONDAY])

    rider.change_ride(ride, "cancel")

    assert not is_flagged(rider, ride)


def test_driver_is_never_flagged(driver, ride):
    assert list_flagged_dates(driver) == []
