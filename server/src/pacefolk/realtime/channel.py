"""The Redis channel that carries events between processes."""

from redis.asyncio import Redis

from pacefolk.core.settings import Settings

REDIS_TIMEOUT_SEC = 2
HEALTH_CHECK_INTERVAL_SEC = 10


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}events"


def create_redis_client(settings: Settings) -> Redis:
    client: Redis = Redis.from_url(
        str(settings.redis_url),
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
        socket_timeout=REDIS_TIMEOUT_SEC,
        socket_keepalive=True,
        health_check_interval=HEALTH_CHECK_INTERVAL_SEC,
    )
    return client
