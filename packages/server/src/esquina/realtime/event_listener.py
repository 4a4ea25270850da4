"""An API process's one Redis pub/sub connection, which feeds all of the process's sockets."""

import asyncio
import json
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from itertools import chain
from uuid import UUID

import structlog
from redis import RedisError
from redis import TimeoutError as RedisTimeoutError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from esquina.auth.events import SessionRevokedEvent
from esquina.core.outbox import get_user_channel
from esquina.core.runtime import REDIS_TIMEOUT_SECONDS
from esquina.core.settings import Settings
from esquina.realtime.errors import CloseCode, SocketCloseError
from esquina.realtime.subscription import Subscription

logger = structlog.get_logger()

MAX_SOCKET_COUNT_PER_USER = 10
PING_INTERVAL_SECONDS = 5.0
RECONNECT_DELAY_SECONDS = 1.0

# Matches every channel that `get_user_channel` returns.
_USER_CHANNEL_PATTERN = "user:*"
_SESSION_REVOKED_TYPE = SessionRevokedEvent().type


class EventListener:
    """Holds one pattern subscription to all user channels, so a new socket needs no round trip."""

    def __init__(self, redis: Redis) -> None:
        self.is_connected = False
        self.has_attempted_connection = asyncio.Event()
        self._redis = redis
        self._subscriptions_by_channel: dict[str, list[Subscription]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID, auth_session_id: UUID) -> Iterator[Subscription]:
        """The subscription gets every event for `user_id` from now on, or else it is closed."""
        if not self.is_connected:
            raise SocketCloseError(CloseCode.TRY_AGAIN_LATER)
        channel = get_user_channel(user_id)
        subscription = Subscription(auth_session_id)
        subscriptions = self._subscriptions_by_channel.setdefault(channel, [])
        subscriptions.append(subscription)
        for oldest_subscription in subscriptions[:-MAX_SOCKET_COUNT_PER_USER]:
            oldest_subscription.close(CloseCode.LIMIT_EXCEEDED)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_channel[channel]

    async def run_forever(self) -> None:
        while True:
            try:
                async with self._redis.pubsub() as pubsub:
                    await pubsub.psubscribe(_USER_CHANNEL_PATTERN)
                    await self._read_events(pubsub)
            except RedisError as error:
                logger.warning("event_listener_disconnected", error_class=type(error).__name__)
            except Exception:
                # If this task ended, the process's sockets would stay open and receive nothing.
                logger.exception("event_listener_failed")
            self._set_connected(False)
            for subscription in chain.from_iterable(self._subscriptions_by_channel.values()):
                subscription.close(CloseCode.TRY_AGAIN_LATER)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_events(self, pubsub: PubSub) -> None:
        while True:
            message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
            if message is None:
                await pubsub.ping()
                message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
            if message is None:
                raise RedisTimeoutError(f"no reply to PING within {PING_INTERVAL_SECONDS} s")
            if message["type"] == "psubscribe":
                self._set_connected(True)
            elif message["type"] == "pmessage":
                self._route_event(message["channel"], message["data"])

    def _route_event(self, channel: str, event_json: str) -> None:
        subscriptions = self._subscriptions_by_channel.get(channel)
        if not subscriptions:
            return
        if json.loads(event_json)["type"] != _SESSION_REVOKED_TYPE:
            for subscription in subscriptions:
                subscription.enqueue_frame(event_json)
            return
        revoked_id = SessionRevokedEvent.model_validate_json(event_json).auth_session_id
        for subscription in subscriptions:
            if revoked_id in (None, subscription.auth_session_id):
                subscription.close(CloseCode.UNAUTHENTICATED)

    def _set_connected(self, is_connected: bool) -> None:
        self.is_connected = is_connected
        self.has_attempted_connection.set()


@asynccontextmanager
async def run_event_listener(settings: Settings) -> AsyncIterator[EventListener]:
    async with Redis.from_url(
        settings.redis_url,
        decode_responses=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        # A transparent reconnect would hide a gap in the events from the apps.
        retry=Retry(NoBackoff(), retries=0),
    ) as redis:
        listener = EventListener(redis)
        task = asyncio.create_task(listener.run_forever())
        try:
            await listener.has_attempted_connection.wait()
            yield listener
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task
