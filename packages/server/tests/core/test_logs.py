import errno
import json
import logging

import pytest
import structlog
from fastapi.testclient import TestClient
from sqlalchemy.exc import IntegrityError

from esquina.core.request_log import RequestLogMiddleware

EMAIL = "jordan@example.org"


def read_event(log_output):
    [line] = log_output.getvalue().splitlines()
    return json.loads(line)


def test_request_is_logged_by_its_route_template(client, log_output):
    TestClient(RequestLogMiddleware(client.app)).get("/trips/first?note=second")

    event = read_event(log_output)
    assert (event["method"], event["route"], event["status"]) == ("GET", "/trips/{tripId}", 401)


def test_unknown_path_is_not_logged(client, log_output):
    TestClient(RequestLogMiddleware(client.app)).get(f"/{EMAIL}")

    assert read_event(log_output)["route"] is None


def test_database_error_is_logged_by_class_without_the_row(create_user, log_output):
    create_user(email=EMAIL)
    with pytest.raises(IntegrityError, match=EMAIL) as failure:
        create_user(email=EMAIL)

    structlog.get_logger().error("task_failed", exc_info=failure.value)

    classes = [error["class"] for error in read_event(log_output)["exception"]]
    assert classes == ["sqlalchemy.exc.IntegrityError", "psycopg.errors.UniqueViolation"]
    assert EMAIL not in log_output.getvalue()


def test_exception_group_is_logged_with_its_members(log_output):
    group = ExceptionGroup(EMAIL, [KeyError(EMAIL)])

    logging.getLogger("uvicorn.error").error("Exception in ASGI application\n", exc_info=group)

    assert read_event(log_output)["exception"] == [
        {"class": "ExceptionGroup", "frames": []},
        {"class": "KeyError", "frames": []},
    ]


@pytest.mark.parametrize(
    ("arguments", "expected_event"),
    [
        (("Refused %s", EMAIL), "Refused %s"),
        ((f"Task failed\nfuture: {EMAIL}",), "Task failed"),
        ((ValueError(EMAIL),), "ValueError"),
        ((OSError(errno.EADDRINUSE, EMAIL),), "OSError (Address already in use)"),
    ],
)
def test_library_message_is_logged_without_its_values(arguments, expected_event, log_output):
    logging.getLogger("library").error(*arguments)

    assert read_event(log_output)["event"] == expected_event
