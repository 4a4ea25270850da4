"""Calls every route and sends every socket event as someone who has no right to it."""

import pytest
from fastapi.routing import iter_route_contexts
from sqlalchemy import text

from tests.guards.operations import (
    ACCOUNT_OPERATION_IDS,
    MEMBER_OPERATION_IDS,
    OPENAPI_DOCUMENT,
    OPERATIONS,
    PUBLIC_OPERATION_IDS,
    SIGN_OUT_OPERATION_IDS,
    UNDOCUMENTED_PATHS,
    call_operation,
)
from tests.support.messages import build_message_body
from tests.support.moderation import run_command
from tests.support.photos import upload_photo

PROTECTED_OPERATION_IDS = ACCOUNT_OPERATION_IDS + MEMBER_OPERATION_IDS + SIGN_OUT_OPERATION_IDS
SHARED_TABLES = [
    *("trips", "trip_occurrences", "ride_requests", "rides"),
    *("driver_locations", "messages", "notifications"),
]
FRAME_BUILDERS = {
    "message.send": lambda scenario: build_message_body(scenario.live_ride["requestId"]),
    "location.update": lambda scenario: {"lat": 34.05, "lng": -118.25},
}


def collect_statuses(sender, operation_ids, scenario):
    return {name: call_operation(sender, name, scenario).status_code for name in operation_ids}


def read_shared_rows(runtime):
    with runtime.begin_transaction() as session:
        return {
            name: session.execute(text(f"SELECT * FROM {name} ORDER BY 1, 2")).all()
            for name in SHARED_TABLES
        }


@pytest.fixture(params=["visitor", "deleted", "suspended", "signed_out"])
def unauthenticated_sender(request, client, runtime, scenario):
    match request.param:
        case "visitor":
            return client
        case "deleted":
            scenario.driver.delete("/me")
        case "suspended":
            run_command(runtime, "accounts", "suspend", scenario.driver.email)
        case "signed_out":
            scenario.driver.delete("/auth/session")
    return scenario.driver


def test_every_operation_is_classified(client):
    paths = client.app.openapi()["paths"].values()
    operation_ids = [operation["operationId"] for path in paths for operation in path.values()]

    assert sorted(PUBLIC_OPERATION_IDS + PROTECTED_OPERATION_IDS) == sorted(operation_ids)


def test_every_route_outside_the_openapi_document_is_classified(client):
    paths = {route.path for route in iter_route_contexts(client.app.routes)}

    assert paths - client.app.openapi()["paths"].keys() == set(UNDOCUMENTED_PATHS)


def test_every_client_frame_is_classified():
    frame_types = OPENAPI_DOCUMENT["components"]["schemas"]["ClientFrame"]["discriminator"]

    assert {"authenticate", *FRAME_BUILDERS} == set(frame_types["mapping"])


def test_protected_operations_return_401_without_a_session(unauthenticated_sender, scenario):
    statuses = collect_statuses(unauthenticated_sender, PROTECTED_OPERATION_IDS, scenario)

    assert statuses == dict.fromkeys(PROTECTED_OPERATION_IDS, 401)


def test_public_operations_refuse_a_visitor_without_their_own_credential(client, scenario):
    upload_photo(scenario.rider)

    statuses = collect_statuses(client, PUBLIC_OPERATION_IDS, scenario)

    assert statuses == {"createSession": 400, "getPhoto": 404, "openSocket": 426}


def test_member_operations_return_404_to_an_unrelated_user(create_user, scenario):
    statuses = collect_statuses(create_user(), MEMBER_OPERATION_IDS, scenario)

    assert statuses == dict.fromkeys(MEMBER_OPERATION_IDS, 404)


def test_unrelated_user_changes_no_shared_row(create_user, scenario, runtime):
    expected_rows = read_shared_rows(runtime)

    collect_statuses(create_user(), [*MEMBER_OPERATION_IDS, "deleteMe"], scenario)

    assert read_shared_rows(runtime) == expected_rows


def test_account_reads_give_an_unrelated_user_nothing_of_the_members(create_user, scenario):
    user = create_user()
    read_ids = [name for name in ACCOUNT_OPERATION_IDS if OPERATIONS[name].method == "GET"]
    values = ["Marisol", "Jordan", scenario.driver.id, scenario.live_ride["requestId"]]

    received_text = "".join(call_operation(user, name, scenario).text for name in read_ids)

    assert [value for value in values if value in received_text] == []


def test_same_calls_reach_their_resource_for_a_member(scenario):
    """Without this, a malformed call would pass the tests above. 403 and 409 follow the lookup."""
    operation_ids = MEMBER_OPERATION_IDS + ACCOUNT_OPERATION_IDS

    statuses = collect_statuses(scenario.driver, operation_ids, scenario)

    assert set(statuses.values()) <= {200, 201, 204, 403, 409}, statuses


@pytest.mark.parametrize("frame_type", FRAME_BUILDERS)
def test_visitors_frame_closes_the_socket_with_4401(frame_type, open_socket, scenario):
    socket = open_socket()

    socket.send_frame(frame_type, **FRAME_BUILDERS[frame_type](scenario))

    assert socket.receive_close_code() == 4401


@pytest.mark.parametrize("frame_type", FRAME_BUILDERS)
def test_deleted_accounts_frame_closes_the_socket_with_4401(
    frame_type, open_socket, scenario, runtime
):
    socket = open_socket(scenario.driver)
    # Unlike the route, this publishes no event that would close the socket first.
    with runtime.begin_transaction() as session:
        session.execute(text("DELETE FROM users WHERE id = :id"), {"id": scenario.driver.id})

    socket.send_frame(frame_type, **FRAME_BUILDERS[frame_type](scenario))

    assert socket.receive_close_code() == 4401


@pytest.mark.parametrize("frame_type", FRAME_BUILDERS)
def test_unrelated_users_frame_changes_no_shared_row(
    frame_type, open_socket, create_user, scenario, runtime
):
    socket = open_socket(create_user())
    expected_rows = read_shared_rows(runtime)

    socket.send_frame(frame_type, **FRAME_BUILDERS[frame_type](scenario))
    socket.drain_frames()

    assert read_shared_rows(runtime) == expected_rows


def test_events_are_published_only_to_the_members(create_user, scenario, record_events):
    create_user().post_trip("rider")

    with record_events() as events:
        collect_statuses(scenario.driver, MEMBER_OPERATION_IDS, scenario)

    assert set(events) == {scenario.driver.id, scenario.rider.id}
