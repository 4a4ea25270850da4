"""Rate limits, counted in Redis so that all API processes share them."""

import time
from contextlib import suppress
from math import ceil

from limits import RateLimitItem
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis, RedisError

from esquina.core.errors import RATE_LIMITED, ApiError


class RateLimiter:
    def __init__(self, redis: Redis) -> None:
        storage = RedisStorage("redis://", connection_pool=redis.connection_pool)
        self._limiter = FixedWindowRateLimiter(storage)

    def enforce_limit(self, limit: RateLimitItem, key: object) -> None:
        """Count one use by `key`. Raises `ApiError` past `limit`, `RedisError` without Redis."""
        if not self._limiter.hit(limit, str(key)):
            reset_time = self._limiter.get_window_stats(limit, str(key)).reset_time
            raise ApiError(RATE_LIMITED, minutes=max(1, ceil((reset_time - time.time()) / 60)))

    def enforce_limit_if_available(self, limit: RateLimitItem, key: object) -> None:
        """Like `enforce_limit`, for operations that must go on while Redis is down."""
        with suppress(RedisError):
            self.enforce_limit(limit, key)
