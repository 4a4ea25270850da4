import inspect
import json
from importlib import import_module
from pathlib import Path
from unittest.mock import Mock

import pytest
from celery.contrib.testing.worker import start_worker

import esquina
from dev.servers import wait_until
from esquina.core.outbox import TaskName
from esquina.notifications.models import NotificationKind
from esquina.worker import create_worker
from tests.support.notifications import store_notifications


@pytest.fixture
def worker(runtime):
    with create_worker(runtime.settings, runtime.push_gateway, runtime.mailer) as celery_app:
        yield celery_app


def list_task_function_names():
    paths = Path(esquina.__file__).parent.glob("*/tasks.py")
    modules = [import_module(f"esquina.{path.parent.name}.tasks") for path in paths]
    return [
        name
        for module in modules
        for name, function in inspect.getmembers(module, inspect.isfunction)
        if function.__module__ == module.__name__ and not name.startswith("_")
    ]


def test_beat_schedules_every_task_function_once(worker):
    scheduled_names = [entry["task"] for entry in worker.conf.beat_schedule.values()]

    assert sorted(scheduled_names) == sorted(list_task_function_names())


def test_every_task_name_is_registered(worker):
    assert set(TaskName) <= set(worker.tasks)


def test_commit_triggers_the_dispatch_without_beat(worker, runtime, rider, driver):
    with start_worker(worker, perform_ping_check=False):
        store_notifications(runtime, rider, NotificationKind.RIDE_STARTED, driver)
        wait_until(lambda: runtime.push_gateway.sent_pushes)

    assert [push_type for _, push_type, _ in runtime.push_gateway.sent_pushes] == ["setoff"]


def test_failed_task_is_logged_by_name_without_the_exceptions_text(
    worker, runtime, rider, driver, log_output
):
    runtime.push_gateway.send = Mock(side_effect=ValueError(rider.email))
    store_notifications(runtime, rider, NotificationKind.RIDE_STARTED, driver)

    worker.tasks["dispatch_notifications"]()

    assert json.loads(log_output.getvalue())["task"] == "dispatch_notifications"
    assert rider.email not in log_output.getvalue()
