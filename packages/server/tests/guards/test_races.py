"""Sends a request while another transaction is uncommitted, then commits that transaction."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlalchemy import select, text

from dev.servers import wait_until
from esquina.matching.tasks import notify_new_matches
from esquina.ride_requests.service import accept_request
from esquina.rides.models import Ride
from esquina.trips.models import Trip, TripStatus
from esquina.trips.schemas import TripUpdate
from esquina.trips.service import archive_past_trips
from esquina.use_cases.block_user import block_user
from esquina.use_cases.delete_account import delete_account
from esquina.use_cases.delete_trip import delete_trip
from esquina.use_cases.suspend_user import suspend_user
from esquina.use_cases.update_trip import update_trip
from esquina.users.models import User
from tests.guards.operations import OPERATIONS, PUBLIC_OPERATION_IDS, call_operation
from tests.support.api_user import MONDAY, TUESDAY, build_request_body, build_trip_body, read_error
from tests.support.messages import post_message

WRITE_OPERATION_IDS = [
    name
    for name, operation in OPERATIONS.items()
    if operation.method != "GET" and name not in PUBLIC_OPERATION_IDS
]
LONG_BEACH = {"originLat": 33.77, "originLng": -118.19}
IS_BLOCKING_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


@pytest.fixture
def run_race(runtime):
    def run_interleaved(user, write, send_request):
        """Commit `write(session, user_row)` once `send_request()` waits for it or has finished."""
        with ThreadPoolExecutor(1) as executor, runtime.begin_transaction() as session:
            write(session, session.get_one(User, UUID(user.id)))
            session.flush()
            response = executor.submit(send_request)
            wait_until(lambda: response.done() or session.scalar(IS_BLOCKING_QUERY))
        return response.result()

    return run_interleaved


@pytest.fixture
def delete_user(settings):
    return lambda session, user: delete_account(session, settings, user)


@pytest.fixture(params=["deletion", "suspension"])
def remove_user(request, delete_user):
    return delete_user if request.param == "deletion" else suspend_user


@pytest.fixture
def list_ride_states(runtime):
    def list_states():
        with runtime.begin_transaction() as session:
            return session.scalars(select(Ride.state)).all()

    return list_states


@pytest.fixture
def send_accept(driver, ride_request):
    return lambda: driver.post(f"/requests/{ride_request['id']}/accept")


@pytest.fixture
def write_accept(ride_request):
    return lambda session, user: accept_request(session, user, UUID(ride_request["id"]), None)


# `getMe` stores the day of the user's last activity.
@pytest.mark.parametrize("operation_id", [*WRITE_OPERATION_IDS, "getMe"])
@pytest.mark.parametrize("deleted_role", ["driver", "rider"])
def test_write_during_an_account_deletion_is_no_server_error(
    operation_id, deleted_role, scenario, run_race, delete_user
):
    response = run_race(
        getattr(scenario, deleted_role),
        delete_user,
        lambda: call_operation(scenario.driver, operation_id, scenario),
    )

    assert response.status_code < 500


@pytest.mark.parametrize("operation_id", ["createTrip", "createReturnTrip", "resumeTrip"])
def test_trip_write_during_an_account_removal_leaves_no_open_trip(
    operation_id, scenario, run_race, remove_user, runtime
):
    driver = scenario.driver

    response = run_race(driver, remove_user, lambda: call_operation(driver, operation_id, scenario))

    assert response.status_code == 401
    with runtime.begin_transaction() as session:
        statuses = session.scalars(select(Trip.status).where(Trip.owner_id == driver.id)).all()
    assert TripStatus.OPEN not in statuses


def test_match_scan_during_an_account_deletion_skips_that_account(
    run_race, delete_user, runtime, driver, driver_trip, rider, rider_trip, list_notification_kinds
):
    run_race(rider, delete_user, lambda: notify_new_matches(runtime))

    assert list_notification_kinds(driver) == []


def test_message_during_the_senders_removal_returns_401(run_race, remove_user, rider, ride):
    response = run_race(rider, remove_user, lambda: post_message(rider, ride["requestId"]))

    assert response.status_code == 401


def test_request_during_the_recipients_removal_returns_404(
    run_race, remove_user, driver, driver_trip, rider, rider_trip
):
    body = build_request_body(rider_trip, driver_trip)

    response = run_race(driver, remove_user, lambda: rider.post("/requests", json=body))

    assert response.status_code == 404


def test_accept_during_the_riders_removal_creates_no_ride(
    run_race, remove_user, rider, send_accept, list_ride_states
):
    response = run_race(rider, remove_user, send_accept)

    assert (read_error(response), list_ride_states()) == ((409, "request_cancelled"), [])


@pytest.mark.parametrize("change", ["block", "trip_edit", "trip_deletion"])
def test_accept_during_a_change_that_cancels_its_request_creates_no_ride(
    change, run_race, driver, rider, rider_trip, send_accept, list_ride_states
):
    trip_id = UUID(rider_trip["id"])
    moved_trip = TripUpdate.model_validate(build_trip_body("rider", **LONG_BEACH))
    writes = {
        "block": lambda session, user: block_user(session, user, UUID(driver.id)),
        "trip_edit": lambda session, user: update_trip(session, user, trip_id, moved_trip),
        "trip_deletion": lambda session, user: delete_trip(session, user, trip_id),
    }

    response = run_race(rider, writes[change], send_accept)

    assert (read_error(response), list_ride_states()) == ((409, "request_cancelled"), [])


@pytest.mark.parametrize("change", ["block", "trip_deletion", "account_deletion"])
def test_change_during_an_accept_cancels_the_new_ride(
    change, run_race, driver, rider, rider_trip, write_accept, list_ride_states
):
    requests = {
        "block": lambda: rider.put(f"/blocks/{driver.id}"),
        "trip_deletion": lambda: rider.delete(f"/trips/{rider_trip['id']}"),
        "account_deletion": lambda: rider.delete("/me"),
    }

    response = run_race(driver, write_accept, requests[change])

    assert (response.status_code, list_ride_states()) == (204, ["cancelled"])


def test_route_edit_during_an_accept_is_refused(run_race, driver, rider, rider_trip, write_accept):
    path, body = f"/trips/{rider_trip['id']}", build_trip_body("rider", **LONG_BEACH)

    response = run_race(driver, write_accept, lambda: rider.put(path, json=body))

    assert read_error(response) == (409, "trip_locked")


def test_trip_that_is_moved_while_it_is_archived_stays_open(run_race, clock, rider):
    trip = rider.post_trip("rider", date=MONDAY)
    clock.move_to(f"{MONDAY} 07:31")

    run_race(
        rider,
        lambda session, _: archive_past_trips(session),
        lambda: rider.put(f"/trips/{trip['id']}", json={**trip, "date": TUESDAY}),
    )

    assert [item["status"] for item in rider.list_items("/trips")] == ["open"]
