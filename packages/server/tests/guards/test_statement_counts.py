"""A list runs as many SQL statements for three times the items."""

from sqlalchemy import event

from tests.guards.operations import OPERATIONS
from tests.support.api_user import MONDAY, THURSDAY, TUESDAY, book_rides, complete_ride
from tests.support.messages import send_message

# The length of these does not depend on how much a user has stored.
FIXED_LENGTH_OPERATION_IDS = ["listIntersections", "listMatchSuggestions"]


def arrange_lists(create_user, item_count):
    """Return a driver with `item_count` of everything, and the requests for each list."""
    driver = create_user()
    trip = driver.post_trip("driver", seatsTotal=6)
    for index in range(item_count):
        rider, requester = create_user(), create_user()
        rides = book_rides(
            driver, trip, rider, rider.post_trip("rider"), rideDates=[MONDAY, TUESDAY]
        )
        requester.send_request(requester.post_trip("rider"), trip, rideDates=[THURSDAY])
        driver.put(f"/blocks/{create_user().id}")
        driver.post_trip("driver", windowStart=f"1{index}:00", windowEnd=f"1{index}:30")
    complete_ride(driver, rides[0])
    for _ in range(item_count):
        send_message(rider, rides[0]["requestId"])
    return driver, [
        ("listBalances", {}),
        ("listBlocks", {}),
        ("listMatches", {"tripId": trip["id"]}),
        ("listMessages", {"requestId": rides[0]["requestId"]}),
        ("listNotifications", {}),
        ("listRepeatSuggestions", {}),
        ("listRequests", {}),
        ("listRides", {"scope": "past"}),
        ("listRides", {"scope": "upcoming"}),
        ("listTripOccurrences", {"tripId": trip["id"]}),
        ("listTrips", {}),
    ]


def measure_lists(runtime, user, requests):
    """Return the statement count and the response size of each of `requests`."""
    statement_counts, response_sizes = {}, {}

    def count_statement(*_):
        statement_counts[key] += 1

    event.listen(runtime.engine, "after_cursor_execute", count_statement)
    try:
        for operation_id, parameters in requests:
            key = (operation_id, parameters.get("scope"))
            statement_counts[key] = 0
            path = OPERATIONS[operation_id].path.format_map(parameters)
            response_sizes[key] = len(str(user.list_items(path, **parameters)))
    finally:
        event.remove(runtime.engine, "after_cursor_execute", count_statement)
    return statement_counts, response_sizes


def test_every_list_is_measured(create_user):
    _, requests = arrange_lists(create_user, 1)

    expected_ids = {name for name in OPERATIONS if name.startswith("list")}
    assert {*dict(requests), *FIXED_LENGTH_OPERATION_IDS} == expected_ids


def test_statement_count_does_not_grow_with_the_page(runtime, create_user):
    short_counts, short_sizes = measure_lists(runtime, *arrange_lists(create_user, 1))

    long_counts, long_sizes = measure_lists(runtime, *arrange_lists(create_user, 3))

    assert [key for key in long_sizes if long_sizes[key] <= short_sizes[key]] == []
    assert long_counts == short_counts
