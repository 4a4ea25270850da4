"""One driver's statements read none of the other drivers' rides, whatever the statistics say."""

import pytest
from sqlalchemy import text

from esquina.rides.locations import update_driver_location
from esquina.rides.schemas import DriverLocationUpdate
from esquina.rides.service import start_ride
from esquina.users.models import User

OTHER_RIDE_COUNT = 2000
OTHER_LIVE_RIDE_COUNT = 200

COPY_RIDE_STATEMENT = text("""
INSERT INTO rides
SELECT copy.* FROM rides AS original, generate_series(1, :row_count) AS day_count,
LATERAL jsonb_populate_record(original, jsonb_build_object(
    'id', gen_random_uuid(), 'ride_date', original.ride_date - day_count, 'state', 'ended',
    'driver_id', NULL, 'rider_id', NULL, 'driver_trip_id', NULL, 'rider_trip_id', NULL
)) AS copy
""")
START_COPIES_STATEMENT = text("""
UPDATE rides SET state = 'live'
WHERE id IN (SELECT id FROM rides WHERE state = 'ended' LIMIT :row_count)
""")
READ_ROW_COUNT_QUERY = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'rides'"
)


@pytest.fixture
def session(runtime, ride):
    """A transaction in which many rides have gone live since the statistics were collected."""
    with runtime.begin_transaction() as session:
        session.execute(COPY_RIDE_STATEMENT, {"row_count": OTHER_RIDE_COUNT})
        session.execute(text("ANALYZE rides"))
        session.execute(START_COPIES_STATEMENT, {"row_count": OTHER_LIVE_RIDE_COUNT})
        yield session


def count_read_rides(session, operation):
    initial_row_count = session.scalar(READ_ROW_COUNT_QUERY)
    operation()
    session.flush()
    return session.scalar(READ_ROW_COUNT_QUERY) - initial_row_count


def test_set_off_does_not_read_other_live_rides(session, driver, ride):
    user = session.get(User, driver.id)

    row_count = count_read_rides(session, lambda: start_ride(session, user, ride["id"]))

    assert 0 < row_count < OTHER_LIVE_RIDE_COUNT


def test_point_does_not_read_other_live_rides(session, driver, ride):
    user = session.get(User, driver.id)
    start_ride(session, user, ride["id"])
    point = DriverLocationUpdate(lat=34.1, lng=-118.2)

    row_count = count_read_rides(session, lambda: update_driver_location(session, user, point))

    assert 0 < row_count < OTHER_LIVE_RIDE_COUNT
