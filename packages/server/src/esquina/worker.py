"""Composition root of the Celery worker and its beat schedule."""

from collections.abc import Callable
from datetime import timedelta

import structlog
from celery import Celery

from esquina.auth import tasks as auth_tasks
from esquina.core.mail import Mailer
from esquina.core.push import PushGateway
from esquina.core.runtime import Runtime
from esquina.core.settings import Settings
from esquina.matching import tasks as matching_tasks
from esquina.moderation import tasks as moderation_tasks
from esquina.notifications import tasks as notification_tasks
from esquina.ride_requests import tasks as request_tasks
from esquina.rides import tasks as ride_tasks
from esquina.trips import tasks as trip_tasks

logger = structlog.get_logger()

TaskFunction = Callable[[Runtime], None]

# Every task, with its interval. A task is idempotent and finds its work in the database, so a run
# that is lost or repeated does no harm. Its Celery name, and its `TaskName`, is its function name.
PERIODIC_TASKS: dict[TaskFunction, timedelta] = {
    trip_tasks.archive_past_trips: timedelta(minutes=5),
    matching_tasks.rescan_full_trips: timedelta(hours=1),
    matching_tasks.notify_new_matches: timedelta(seconds=15),
    request_tasks.expire_ride_requests: timedelta(seconds=30),
    ride_tasks.end_abandoned_rides: timedelta(seconds=30),
    ride_tasks.request_ride_confirmations: timedelta(minutes=1),
    ride_tasks.cancel_unconfirmed_rides: timedelta(minutes=5),
    ride_tasks.delete_orphaned_locations: timedelta(minutes=5),
    auth_tasks.delete_expired_codes: timedelta(hours=1),
    moderation_tasks.send_report_mails: timedelta(minutes=1),
    notification_tasks.dispatch_notifications: timedelta(seconds=5),
    notification_tasks.send_alert_mails: timedelta(seconds=3),
    notification_tasks.send_digest_mails: timedelta(seconds=30),
    notification_tasks.delete_expired_notifications: timedelta(hours=1),
}


def create_worker(settings: Settings, push_gateway: PushGateway, mailer: Mailer) -> Celery:
    """Return the app for `celery worker` and `celery beat`. Run exactly one beat."""
    # A `Runtime` connects on first use, so forked pool processes share no connection.
    runtime = Runtime(settings, push_gateway, mailer)
    worker = Celery("esquina", broker=settings.redis_url, set_as_current=False)
    worker.conf.update(
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        # No run needs redelivery, and kombu 5.7's emulation of it crashes the worker when Redis
        # disconnects with a message unacknowledged.
        broker_transport_options={"ack_emulation": False},
        task_ignore_result=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_prefetch_multiplier=1,
    )
    for function, interval in PERIODIC_TASKS.items():
        _register_task(worker, runtime, function, interval)
    return worker


def _register_task(
    worker: Celery, runtime: Runtime, function: TaskFunction, interval: timedelta
) -> None:
    @worker.task(name=function.__name__, shared=False)
    def run_task() -> None:
        try:
            function(runtime)
        except Exception:
            logger.exception("task_failed", task=function.__name__)

    # The expiry keeps runs from accumulating in the queue while no worker is up.
    seconds = interval.total_seconds()
    worker.add_periodic_task(seconds, run_task.s(), name=function.__name__, expires=seconds)
