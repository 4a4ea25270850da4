"""Runs `esquina worker` as a real process, with a Redis server of its own."""

import os
import sys

import pytest
from celery import Celery
from redis import Redis

from benchmarks.faults.services import Service
from dev.servers import find_free_port, run_redis_server, wait_until
from esquina.core.outbox import TaskName
from esquina.matching.scans import lock_scan_queue
from tests.support.production import build_environment

TIMEOUT_SECONDS = 120


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def worker(settings, redis_port, tmp_path):
    environment = {
        **os.environ,
        **build_environment(settings, find_free_port()),
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
        "TMPDIR": str(tmp_path),
    }
    command = [sys.executable, "-m", "esquina", "worker", "--concurrency=2"]
    service = Service(command, tmp_path / "worker.log", environment)
    yield service
    service.stop()


def send_scan_task(redis_url):
    producer = Celery(broker=redis_url, set_as_current=False)
    with producer.connection_for_write() as connection:
        producer.send_task(TaskName.NOTIFY_NEW_MATCHES.value, connection=connection)


def wait_until_consumed(redis_url):
    with Redis.from_url(redis_url) as redis:
        wait_until(
            lambda: not redis.llen("celery") and redis.info()["blocked_clients"], TIMEOUT_SECONDS
        )


def test_worker_resumes_when_redis_restarts_during_a_task(runtime, worker, redis_port):
    with runtime.begin_transaction() as session, run_redis_server(redis_port) as redis_url:
        # The task waits for this lock.
        lock_scan_queue(session)
        send_scan_task(redis_url)
        worker.start()
        wait_until_consumed(redis_url)
        # Fixes the order in which the worker notices its two connections close.
        Redis.from_url(redis_url).client_kill_filter(_type="pubsub")

    with run_redis_server(redis_port):
        send_scan_task(redis_url)
        wait_until_consumed(redis_url)

    assert "Unrecoverable error" not in worker.log_path.read_text()
