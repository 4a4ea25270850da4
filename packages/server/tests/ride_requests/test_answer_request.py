from concurrent.futures import ThreadPoolExecutor

import pytest

from esquina.trips.tasks import archive_past_trips
from tests.support.api_user import MONDAY, THURSDAY, TUESDAY, book_rides, read_error, read_json

EVENING = {"windowStart": "17:00", "windowEnd": "17:30"}


def answer_request(user, request, action, **options):
    return user.post(f"/requests/{request['id']}/{action}", **options)


def list_ride_dates(user):
    return [ride["rideDate"] for ride in user.list_items("/rides")]


@pytest.fixture
def three_day_request(rider, rider_trip, driver_trip):
    return rider.send_request(rider_trip, driver_trip, rideDates=[MONDAY, TUESDAY, THURSDAY])


def test_accept_creates_a_ride_for_each_date(driver, rider, three_day_request):
    driver.accept_request(three_day_request)

    assert list_ride_dates(driver) == list_ride_dates(rider) == [MONDAY, TUESDAY, THURSDAY]


def test_recipient_can_accept_some_of_the_dates(driver, rider, three_day_request):
    driver.accept_request(three_day_request, rideDates=[TUESDAY])

    assert list_ride_dates(rider) == [TUESDAY]


def test_partial_acceptance_notifies_the_sender_of_the_other_dates(
    driver, rider, three_day_request
):
    driver.accept_request(three_day_request, rideDates=[MONDAY, THURSDAY])

    [notification] = rider.list_items("/notifications")

    assert (notification["title"], notification["body"]) == (
        "Marisol said yes to only some days",
        "No ride on Tue 12. You meet on Mon 11 and Thu 14.",
    )


def test_expired_date_does_not_make_an_acceptance_partial(
    driver, rider, three_day_request, clock, list_notification_kinds
):
    clock.move_to(f"{MONDAY} 07:05")

    accepted = driver.accept_request(three_day_request)

    assert accepted["rideDates"] == [TUESDAY, THURSDAY]
    assert list_notification_kinds(rider)[-1] == "request_accepted"


def test_accept_refuses_a_date_that_was_not_requested(driver, ride_request):
    response = answer_request(driver, ride_request, "accept", json={"rideDates": [TUESDAY]})

    assert read_error(response) == (409, "date_not_requested")


def test_rider_can_accept_an_offer(driver, driver_trip, rider, rider_trip):
    rider.accept_request(driver.send_request(driver_trip, rider_trip))

    assert [ride["role"] for ride in rider.list_items("/rides")] == ["rider"]


def test_ride_keeps_the_requested_drop_off(driver, driver_trip, rider, rider_trip):
    drop_off = {"dropOffLabel": "Colorado & 26th", "dropOffLat": 34.03, "dropOffLng": -118.47}

    [ride] = book_rides(driver, driver_trip, rider, rider_trip, **drop_off)

    assert ride.items() >= drop_off.items()


def test_meeting_after_midnight_is_on_the_day_after_the_ride_date(driver, rider):
    driver_trip = driver.post_trip("driver", windowStart="23:30", windowEnd="00:30", days=[1])
    rider_trip = rider.post_trip("rider", windowStart="00:00", windowEnd="00:30", days=[2])

    [ride] = book_rides(driver, driver_trip, rider, rider_trip, meetTime="00:10")

    assert (ride["rideDate"], ride["meetAt"]) == (MONDAY, f"{TUESDAY}T08:10:00Z")


@pytest.mark.parametrize(
    ("action", "expected_kind"), [("accept", "request_accepted"), ("decline", "request_declined")]
)
def test_repeated_answer_notifies_the_sender_once(
    driver, rider, ride_request, list_notification_kinds, action, expected_kind
):
    for _ in range(2):
        read_json(answer_request(driver, ride_request, action))

    assert list_notification_kinds(rider) == [expected_kind]


def test_repeated_cancel_notifies_the_recipient_once(
    driver, rider, ride_request, list_notification_kinds
):
    for _ in range(2):
        read_json(answer_request(rider, ride_request, "cancel"))

    assert list_notification_kinds(driver).count("request_cancelled") == 1


def test_declined_request_creates_no_ride(driver, rider, ride_request):
    answer_request(driver, ride_request, "decline")

    assert rider.get_request(ride_request)["status"] == "declined"
    assert list_ride_dates(rider) == []


def test_cancelled_request_cannot_be_accepted(driver, rider, ride_request):
    answer_request(rider, ride_request, "cancel")

    assert read_error(answer_request(driver, ride_request, "accept")) == (409, "request_cancelled")


def test_sender_cannot_accept_their_own_request(rider, ride_request):
    assert read_error(answer_request(rider, ride_request, "accept")) == (403, "recipient_only")


def test_recipient_cannot_cancel_the_request(driver, ride_request):
    assert read_error(answer_request(driver, ride_request, "cancel")) == (403, "sender_only")


def test_accepts_racing_for_the_last_seat_create_one_ride(create_user, driver):
    driver_trip = driver.post_trip("driver", seatsTotal=1)
    riders = [create_user() for _ in range(4)]
    offers = [driver.send_request(driver_trip, rider.post_trip("rider")) for rider in riders]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(answer_request, riders, offers, ["accept"] * 4))

    assert sorted(map(read_error, responses)) == [(200, None)] + [(409, "no_seat_available")] * 3
    assert list_ride_dates(driver) == [MONDAY]


def test_pending_request_lists_the_dates_that_have_filled(
    driver, rider, rider_trip, second_rider, second_rider_trip
):
    driver_trip = driver.post_trip("driver", seatsTotal=1)
    request = rider.send_request(rider_trip, driver_trip, rideDates=[MONDAY, TUESDAY])

    book_rides(driver, driver_trip, second_rider, second_rider_trip)

    assert driver.get_request(request)["fullDates"] == [MONDAY]


def test_pending_request_lists_the_dates_that_conflict_with_a_ride(
    driver, rider, three_day_request, second_rider, second_rider_trip
):
    book_rides(rider, rider.post_trip("driver"), second_rider, second_rider_trip)

    request = driver.get_request(three_day_request)

    assert (request["bookedDates"], request["fullDates"]) == ([MONDAY], [])


def test_another_rider_in_the_same_car_is_no_conflict(driver, ride_request, second_ride):
    assert driver.get_request(ride_request)["bookedDates"] == []


def test_accept_withdraws_its_date_from_the_riders_other_requests(
    create_user, rider, rider_trip, three_day_request
):
    other_driver = create_user()

    book_rides(other_driver, other_driver.post_trip("driver"), rider, rider_trip)

    assert rider.get_request(three_day_request)["rideDates"] == [TUESDAY, THURSDAY]


def test_accept_cancels_another_request_that_has_no_date_left(
    create_user, rider, rider_trip, ride_request
):
    other_driver = create_user()

    book_rides(other_driver, other_driver.post_trip("driver"), rider, rider_trip)

    assert rider.get_request(ride_request)["status"] == "cancelled"


def test_accept_leaves_the_riders_evening_request_alone(driver, rider, ride_request):
    evening_request = rider.send_request(
        rider.post_trip("rider", **EVENING), driver.post_trip("driver", **EVENING), meetTime="17:10"
    )

    driver.accept_request(ride_request)

    assert rider.get_request(evening_request) == evening_request


def test_user_cannot_ride_and_drive_at_the_same_time(driver, rider, ride_request, second_rider):
    request_to_rider = second_rider.send_request(
        second_rider.post_trip("rider"), rider.post_trip("driver"), meetTime="07:30"
    )
    driver.accept_request(ride_request)

    assert read_error(answer_request(rider, request_to_rider, "accept")) == (409, "ride_conflict")


def test_accept_is_refused_once_the_driver_has_set_off(driver, ride_request, second_ride):
    driver.change_ride(second_ride, "start")

    assert read_error(answer_request(driver, ride_request, "accept")) == (409, "no_seat_available")


def test_request_in_the_hour_that_daylight_saving_time_skips_can_be_accepted(
    runtime, clock, driver, rider
):
    schedule = {"date": "2027-03-14", "windowStart": "02:30", "windowEnd": "03:00"}
    trips = rider.post_trip("rider", **schedule), driver.post_trip("driver", **schedule)
    ride_request = rider.send_request(*trips, rideDates=["2027-03-14"], meetTime="02:40")
    clock.move_to("2027-03-14 03:06")
    archive_past_trips(runtime)

    assert driver.accept_request(ride_request)["status"] == "accepted"
