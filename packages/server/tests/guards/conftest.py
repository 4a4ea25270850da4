from collections import defaultdict
from contextlib import contextmanager

import pytest

from tests.guards.scenario import create_scenario


@pytest.fixture
def scenario(driver, driver_trip, rider, rider_trip):
    return create_scenario(driver, driver_trip, rider, rider_trip)


@pytest.fixture
def record_events(runtime):
    """Yields a dict that gets, by user ID, the JSON of the socket events of the block."""

    @contextmanager
    def record():
        events = defaultdict(list)
        with runtime.redis.pubsub() as subscription:
            subscription.psubscribe("user:*")
            messages = subscription.listen()
            assert next(messages)["type"] == "psubscribe"
            yield events
            subscription.punsubscribe()
            for message in messages:
                if message["type"] == "pmessage":
                    user_id = message["channel"].decode().removeprefix("user:")
                    events[user_id].append(message["data"].decode())

    return record
