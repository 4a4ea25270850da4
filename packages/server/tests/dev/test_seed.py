import pytest
from sqlalchemy import func, select

from dev.logins import TEST_LOGINS
from dev.seed.loader import load_seed_data
from esquina.users.models import User
from tests.support.sign_in import sign_in


def seed_database(runtime):
    with runtime.begin_transaction() as session:
        load_seed_data(session)


@pytest.mark.parametrize(
    "local_time",
    [
        pytest.param("2027-01-13 07:05", id="during-the-commute"),
        pytest.param("2027-01-15 23:58", id="before-midnight"),
        pytest.param("2027-03-14 01:45", id="daylight-saving-change"),
    ],
)
def test_first_test_login_has_requests_and_rides_in_every_state(runtime, client, clock, local_time):
    clock.move_to(local_time)
    seed_database(runtime)
    headers = sign_in(client, TEST_LOGINS[0].email)

    requests, upcoming_rides, past_rides = (
        client.get(path, headers=headers).json()["items"]
        for path in ("/requests", "/rides", "/rides?scope=past")
    )

    statuses = {request["status"] for request in requests}
    states = {ride["state"] for ride in upcoming_rides + past_rides}
    assert statuses == {"pending", "accepted", "declined", "cancelled", "expired"}
    assert states == {"scheduled", "live", "ended", "cancelled"}


def test_database_with_an_account_is_not_seeded(runtime, rider):
    seed_database(runtime)

    with runtime.begin_transaction() as session:
        assert session.scalar(select(func.count(User.id))) == 1
