from esquina.worker import PERIODIC_TASKS
from tests.support.api_user import MONDAY, complete_ride
from tests.support.moderation import run_command
from tests.support.sign_in import sign_in


def test_suspension_signs_the_user_out(driver, runtime):
    run_command(runtime, "accounts", "suspend", driver.email)

    assert driver.get("/me").status_code == 401


def test_suspension_tells_the_rider_that_the_ride_is_cancelled(ride, driver, rider, runtime):
    run_command(runtime, "accounts", "suspend", driver.email)

    assert [item["kind"] for item in rider.list_items("/notifications")] == ["ride_cancelled"]


def test_suspended_user_gets_no_push_or_mail(ride, driver, rider, second_rider, runtime, clock):
    clock.move_to(f"{MONDAY} 07:00")
    complete_ride(driver, ride)
    run_command(runtime, "accounts", "suspend", driver.email)
    rider.change_ride(ride, "settle")
    second_rider.post_trip("rider")

    for _ in range(2):
        for run_task in PERIODIC_TASKS:
            run_task(runtime)
        clock.advance(days=1)

    assert driver.id not in [str(user_id) for user_id, _, _ in runtime.push_gateway.sent_pushes]
    assert driver.email not in [mail.recipient for mail in runtime.mailer.sent_mails]


def test_reinstated_user_signs_in_to_paused_trips(driver_trip, driver, client, runtime):
    run_command(runtime, "accounts", "suspend", driver.email)
    run_command(runtime, "accounts", "reinstate", driver.email)

    trips = client.get("/trips", headers=sign_in(client, driver.email)).json()["items"]

    assert [trip["status"] for trip in trips] == ["paused"]


def test_reinstatement_does_not_restore_old_sessions(driver, runtime):
    run_command(runtime, "accounts", "suspend", driver.email)
    run_command(runtime, "accounts", "reinstate", driver.email)

    assert driver.get("/me").status_code == 401
