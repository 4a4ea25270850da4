from tests.support.api_user import book_rides, read_json


def get_first_availability(user, own_trip, other_trip):
    match = read_json(user.get(f"/matches/{own_trip['id']}/{other_trip['id']}"))
    return match["dateOptions"][0]["availability"]


def test_date_on_which_the_rider_drives_at_that_time_is_booked(
    driver_trip, rider, rider_trip, second_rider, second_rider_trip
):
    book_rides(rider, rider.post_trip("driver"), second_rider, second_rider_trip)

    assert get_first_availability(rider, rider_trip, driver_trip) == "booked"


def test_date_stays_available_while_the_end_of_the_overlap_is_free(
    driver, rider, second_rider, second_rider_trip
):
    book_rides(rider, rider.post_trip("driver"), second_rider, second_rider_trip)
    driver_trip = driver.post_trip("driver", windowEnd="09:00")
    rider_trip = rider.post_trip("rider", windowEnd="09:00")

    assert get_first_availability(rider, rider_trip, driver_trip) == "available"


def test_date_stays_available_between_two_other_rides(create_user, driver, rider):
    short_trip = {"destLat": 34.09, "destLng": -118.26, "windowEnd": "09:00"}
    for meet_time in ("07:00", "08:58"):
        neighbor = create_user()
        trips = driver.post_trip("driver", **short_trip), neighbor.post_trip("rider", **short_trip)
        book_rides(driver, trips[0], neighbor, trips[1], meetTime=meet_time)
    driver_trip = driver.post_trip("driver", **short_trip)
    rider_trip = rider.post_trip("rider", **short_trip)

    assert get_first_availability(rider, rider_trip, driver_trip) == "available"
