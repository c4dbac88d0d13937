"""Checks of the services that development needs, each with a one-sentence failure."""

import asyncpg
from redis import Redis, RedisError

from pacefolk.core.commands import exit_with_error
from pacefolk.core.settings import Settings

REQUIRED_EXTENSIONS = {"postgis": "PostGIS", "pgrouting": "pgRouting"}


def check_redis(settings: Settings) -> None:
    try:
        with Redis.from_url(str(settings.redis_url), socket_connect_timeout=2) as redis:
            redis.ping()
    except RedisError:
        address = f"{settings.redis_url.host}:{settings.redis_url.port}"
        exit_with_error(f"Redis does not answer at {address}; start it or set REDIS_URL.")


async def check_extensions(connection: asyncpg.Connection) -> None:
    rows = await connection.fetch("SELECT name FROM pg_available_extensions")
    available_names = {row["name"] for row in rows}
    for name, product_name in REQUIRED_EXTENSIONS.items():
        if name not in available_names:
            exit_with_error(f"PostgreSQL lacks {product_name}; the README names its package.")
