"""The connections and gateways of one process, shared by its routes or tasks."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import structlog
from celery import Celery
from fastapi import Depends
from fastapi.requests import HTTPConnection
from kombu.exceptions import OperationalError as BrokerError
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy.orm import Session, sessionmaker

from esquina.core.database import create_database_engine
from esquina.core.mail import Mailer
from esquina.core.outbox import Outbox, get_outbox, get_user_channel
from esquina.core.push import PushGateway
from esquina.core.rate_limits import RateLimiter
from esquina.core.settings import Settings

logger = structlog.get_logger()

REDIS_TIMEOUT_SECONDS = 1


def create_redis_client(settings: Settings) -> Redis:
    return Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        # One immediate retry replaces a pooled connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), retries=1),
    )


class Runtime:
    def __init__(self, settings: Settings, push_gateway: PushGateway, mailer: Mailer) -> None:
        self.settings = settings
        self.push_gateway = push_gateway
        self.mailer = mailer
        self.engine = create_database_engine(settings)
        self.redis = create_redis_client(settings)
        self.rate_limiter = RateLimiter(self.redis)
        self._session_factory = sessionmaker(self.engine, expire_on_commit=False)
        self._task_producer = Celery(broker=settings.redis_url, set_as_current=False)
        self._task_producer.conf.update(
            task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
            broker_transport_options={
                "max_retries": 0,
                "socket_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            },
        )

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commit when the block succeeds, then send the transaction's events and tasks.

        Routes call this in their body. A dependency that yields the session would hold a pooled
        connection while it waits for a thread, which exhausts the pool under load.
        """
        with self._session_factory.begin() as session:
            yield session
        self._flush_outbox(get_outbox(session))

    def close(self) -> None:
        self._task_producer.close()
        self.redis.close()
        self.engine.dispose()

    def _flush_outbox(self, outbox: Outbox) -> None:
        try:
            with self.redis.pipeline(transaction=False) as pipeline:
                for user_id, event in outbox.events:
                    pipeline.publish(get_user_channel(user_id), event.model_dump_json())
                pipeline.execute()
            for task_name in outbox.task_names:
                self._task_producer.send_task(task_name.value)
        except (RedisError, BrokerError) as error:
            # The write is committed. Apps refetch when they reconnect, and tasks run periodically.
            logger.warning("outbox_flush_failed", error_class=type(error).__name__)


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
