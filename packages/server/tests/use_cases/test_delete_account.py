from sqlalchemy import inspect, text

from tests.support.api_user import MONDAY, book_rides, complete_ride
from tests.support.messages import send_message
from tests.support.sign_in import sign_in


def list_tables_matching(runtime, pattern):
    with runtime.engine.connect() as connection:
        return [
            table_name
            for table_name in inspect(connection).get_table_names()
            if connection.scalar(
                text(f"SELECT count(*) FROM {table_name} AS entry WHERE entry::text ~ :pattern"),
                {"pattern": pattern},
            )
        ]


def test_deletion_leaves_no_personal_data_in_any_table(driver, driver_trip, create_user, runtime):
    user = create_user("Xiomara")
    trip = user.post_trip("rider", originLabel="Home of Xiomara")
    [ride] = book_rides(driver, driver_trip, user, trip, note="Note from Xiomara")
    send_message(user, ride["requestId"], "Message from Xiomara")
    pattern = f"Xiomara|{user.email}|{user.id}"
    assert "ride_requests" in list_tables_matching(runtime, pattern)

    user.delete("/me")

    assert list_tables_matching(runtime, pattern) == []


def test_deletion_keeps_the_neighbors_own_note(driver, driver_trip, rider, rider_trip):
    ride_request = rider.send_request(rider_trip, driver_trip, note="Green backpack")

    driver.delete("/me")

    assert rider.get_request(ride_request)["note"] == "Green backpack"


def test_deletion_revokes_every_session(rider, client):
    other_device_headers = sign_in(client, rider.email)

    rider.delete("/me")

    assert client.get("/me", headers=other_device_headers).status_code == 401


def test_deletion_tells_the_rider_that_the_ride_is_cancelled(ride, driver, rider):
    driver.delete("/me")

    assert [item["kind"] for item in rider.list_items("/notifications")] == ["ride_cancelled"]


def test_deletion_ends_a_live_ride(ride, driver, rider, clock):
    clock.move_to(f"{MONDAY} 07:00")
    driver.change_ride(ride, "start")

    driver.delete("/me")

    assert rider.get_ride(ride)["state"] == "ended"


def test_ride_is_deleted_with_the_second_of_its_users(ride, driver, rider, runtime, clock):
    clock.move_to(f"{MONDAY} 07:00")
    complete_ride(driver, ride)

    rider.delete("/me")
    driver.delete("/me")

    assert list_tables_matching(runtime, ride["requestId"]) == []


def test_same_address_starts_a_new_account(rider, client):
    rider.delete("/me")

    assert client.get("/me", headers=sign_in(client, rider.email)).json()["profile"] is None
