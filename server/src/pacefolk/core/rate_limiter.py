"""Request counters in Redis, shared by all API processes."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from time import monotonic
from typing import Any

from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import BlockingConnectionPool
from redis.exceptions import RedisError

from pacefolk.core.logs import describe_exception
from pacefolk.core.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SEC = 0.5
REDIS_RETRY_DELAY_SEC = 5
REDIS_POOL_SIZE = 10


class RateLimiter:
    """Fails open: after a Redis error, it allows every request for REDIS_RETRY_DELAY_SEC."""

    def __init__(self, storage: RedisStorage) -> None:
        self.strategy = FixedWindowRateLimiter(storage)
        self.retry_at = 0.0

    async def count_request(self, limit: RateLimitItem, key: str) -> bool:
        """Count a request for key, and return whether it is within limit."""
        if monotonic() < self.retry_at:
            return True
        try:
            async with asyncio.timeout(REDIS_TIMEOUT_SEC):
                return await self.strategy.hit(limit, key)
        except (RedisError, TimeoutError) as error:
            logger.warning("Rate limits are not enforced: %s", describe_exception(error))
            self.retry_at = monotonic() + REDIS_RETRY_DELAY_SEC
            return True


@asynccontextmanager
async def open_rate_limiter(settings: Settings) -> AsyncIterator[RateLimiter]:
    redis_url = str(settings.redis_url)
    # A non-blocking pool would raise during a burst of requests, which would lift the limits.
    pool: Any = BlockingConnectionPool.from_url(redis_url, max_connections=REDIS_POOL_SIZE)
    storage = RedisStorage(
        redis_url,
        implementation="redispy",
        key_prefix=f"{settings.redis_key_prefix}rate",
        connection_pool=pool,
    )
    try:
        yield RateLimiter(storage)
    finally:
        await pool.disconnect()
