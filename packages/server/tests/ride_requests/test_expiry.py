from esquina.ride_requests.tasks import expire_ride_requests
from tests.support.api_user import MONDAY, TUESDAY, read_error


def test_request_is_pending_until_the_drivers_window_starts(rider, ride_request, clock):
    clock.move_to(f"{MONDAY} 06:59")

    assert rider.get_request(ride_request)["status"] == "pending"


def test_request_expires_with_its_last_date(rider, ride_request, clock):
    clock.move_to(f"{MONDAY} 07:00")

    assert rider.get_request(ride_request)["status"] == "expired"


def test_accept_refuses_an_expired_request_without_the_worker(driver, ride_request, clock):
    clock.move_to(f"{MONDAY} 07:00")

    response = driver.post(f"/requests/{ride_request['id']}/accept")

    assert read_error(response) == (409, "request_expired")


def test_accept_books_only_the_dates_that_have_not_expired(
    driver, driver_trip, rider, rider_trip, clock
):
    request = rider.send_request(rider_trip, driver_trip, rideDates=[MONDAY, TUESDAY])
    clock.move_to(f"{MONDAY} 07:00")

    accepted = driver.accept_request(request)

    assert [ride["rideDate"] for ride in accepted["rides"]] == [TUESDAY]


def test_expiry_task_notifies_the_sender_once(
    runtime, rider, ride_request, clock, list_notification_kinds
):
    clock.move_to(f"{MONDAY} 07:00")

    expire_ride_requests(runtime)
    expire_ride_requests(runtime)

    assert list_notification_kinds(rider) == ["request_expired"]
