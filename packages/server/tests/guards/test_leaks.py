"""Searches all that a neighbor receives, and the logs, for a user's private values."""

import json
import re
from collections import defaultdict

import polyline
import pytest
from fastapi.testclient import TestClient

from esquina.core.request_log import RequestLogMiddleware
from esquina.worker import PERIODIC_TASKS
from tests.guards.operations import (
    ACCOUNT_OPERATION_IDS,
    MEMBER_OPERATION_IDS,
    OPERATIONS,
    SEARCH_TEXT,
    call_operation,
)
from tests.guards.scenario import DRIVER_POSITION, MESSAGE_BODY, create_scenario
from tests.support.sign_in import SignInFlow

PRIVATE_EMAIL = "private.owner@example.org"
PRIVATE_HOME = {"home_label": "871 Larkspur Ter", "home_lat": 34.113, "home_lng": -118.186}
PRIVATE_ROUTE = {
    **{"originLabel": "4417 Quillwort Ave", "originLat": 34.117, "originLng": -118.193},
    **{"destLabel": "902 Zinnia Ct", "destLat": 34.026, "destLng": -118.474},
}
PRIVATE_VALUES = [PRIVATE_EMAIL, *PRIVATE_HOME.values(), *PRIVATE_ROUTE.values()]

OPERATION_IDS = MEMBER_OPERATION_IDS + ACCOUNT_OPERATION_IDS
READ_IDS = [name for name in OPERATION_IDS if OPERATIONS[name].method == "GET"]
# These two would replace the private values.
OWNER_OPERATION_IDS = [
    name for name in OPERATION_IDS if name not in ("updateTrip", "updateProfile")
]


def find_values(values, texts):
    """Return the `values` that occur in `texts`, also as an end of an encoded polyline."""
    text = "\n".join(texts)
    for encoded_polyline in set(re.findall(r'"polyline":("[^"]+")', text)):
        points = polyline.decode(json.loads(encoded_polyline))
        text += f"\n{points[0]} {points[-1]}"
    # The seconds of a timestamp can equal a latitude.
    text = re.sub(r"\d\d:\d\d:\d\d\.\d+", "", text)
    # A longer number with the same first digits is another point, such as a street's.
    return [value for value in values if re.search(rf"{re.escape(str(value))}(?!\d)", text)]


@pytest.fixture
def owner_role():
    return "driver"


@pytest.fixture
def nonempty_operation_ids():
    """By user, the operations of `exchange` that returned a resource or a page with items."""
    return defaultdict(set)


@pytest.fixture
def exchange(
    owner_role, nonempty_operation_ids, create_user, runtime, clock, record_events, log_output
):
    """Have the owner and a neighbor use every operation. Returns both, and what each received."""
    owner = create_user("Marisol", email=PRIVATE_EMAIL, **PRIVATE_HOME)
    neighbor = create_user("Jordan")
    owner.client = neighbor.client = TestClient(RequestLogMiddleware(owner.client.app))
    is_owner_driving = owner_role == "driver"
    received = defaultdict(lambda: defaultdict(list))

    def call_operations(user, operation_ids):
        for name in operation_ids:
            response = call_operation(user, name, scenario, user)
            received[user]["responses"].append(f"{response.headers} {response.text}")
            if response.is_success and '"items":[]' not in response.text:
                nonempty_operation_ids[user].add(name)

    def run_tasks():
        for task in PERIODIC_TASKS:
            task(runtime)

    with record_events() as events:
        owner_side = (owner, owner.post_trip(owner_role, **PRIVATE_ROUTE))
        neighbor_side = (neighbor, neighbor.post_trip("rider" if is_owner_driving else "driver"))
        sides = owner_side + neighbor_side if is_owner_driving else neighbor_side + owner_side
        scenario = create_scenario(*sides)
        clock.advance(minutes=2)
        run_tasks()
        call_operations(neighbor, READ_IDS)
        for name in OWNER_OPERATION_IDS:
            if name == "blockUser":
                clock.advance(hours=8)
                run_tasks()
            call_operations(owner, [name])
            call_operations(neighbor, [name])
            if name == "acceptRequest":
                # A pair has a repeat suggestion only while it has no pending request.
                call_operations(neighbor, READ_IDS)
        call_operations(owner, ["deleteMe"])
        call_operations(neighbor, READ_IDS)

    for user in (owner, neighbor):
        pushes, mails = runtime.push_gateway.sent_pushes, runtime.mailer.sent_mails
        received[user].update(
            events=events[user.id],
            pushes=[push.model_dump_json() for to_id, _, push in pushes if str(to_id) == user.id],
            mails=[repr(mail) for mail in mails if mail.recipient == user.email],
        )
    return owner, neighbor, received


@pytest.mark.parametrize("owner_role", ["driver", "rider"])
def test_neighbor_receives_no_private_value(exchange):
    _, neighbor, received = exchange

    leaks = {
        channel: find_values(PRIVATE_VALUES, texts)
        for channel, texts in received[neighbor].items()
        if texts
    }

    assert leaks == {"responses": [], "events": [], "pushes": [], "mails": []}


def test_neighbors_reads_return_data_to_search(exchange, nonempty_operation_ids):
    """Without this, a refusal or an empty page would pass the test above."""
    _, neighbor, _ = exchange

    empty_ids = set(READ_IDS) - nonempty_operation_ids[neighbor]

    # A rider's trip has no occurrences, and one that matches every driver has no suggestions.
    assert empty_ids == {"listMatchSuggestions", "listTripOccurrences"}


def test_search_finds_every_private_value_in_the_owners_responses(exchange):
    owner, _, received = exchange

    assert find_values(PRIVATE_VALUES, received[owner]["responses"]) == PRIVATE_VALUES


def test_logs_hold_no_private_value(exchange, log_output):
    owner, _, _ = exchange
    values = [*PRIVATE_VALUES, owner.token, SEARCH_TEXT, MESSAGE_BODY, DRIVER_POSITION["lat"]]

    assert '"route": "/geocode"' in log_output.getvalue()
    assert find_values(values, [log_output.getvalue()]) == []


def test_logs_of_a_sign_in_hold_no_address_code_or_token(client, log_output):
    flow = SignInFlow(TestClient(RequestLogMiddleware(client.app), base_url=client.base_url))
    flow.client.app = client.app

    authorization_code = flow.request_authorization_code(PRIVATE_EMAIL)
    token = flow.create_session(authorization_code).json()["token"]

    values = [PRIVATE_EMAIL, authorization_code, token, flow.parameters["state"]]
    assert '"route": "/oauth/verify-code"' in log_output.getvalue()
    assert find_values(values, [log_output.getvalue()]) == []
