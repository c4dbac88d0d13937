"""Bounds the time that a request can spend on an unreachable PostgreSQL."""

import asyncio

from sqlalchemy.event import listens_for
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

# Connection failure, deadlock, exhausted resources, and shutdown or cancellation.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")


def is_transient_error(error: Exception) -> bool:
    """Return whether error comes from an outage or an overload, so that a retry can succeed."""
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.driver_exception, "sqlstate", "")
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    return isinstance(error, OSError | PoolTimeoutError)


def limit_transaction_duration(engine: AsyncEngine, timeout_sec: float) -> None:
    """Abort any connection that stays checked out for timeout_sec, which fails its statement.

    asyncpg's own timeouts cancel through the server, so they hang when the server does.
    """
    timers: dict[ConnectionPoolEntry, asyncio.TimerHandle] = {}

    @listens_for(engine.sync_engine, "checkout")
    def start_timer(_: object, entry: ConnectionPoolEntry, proxy: PoolProxiedConnection) -> None:
        connection = proxy.driver_connection
        if connection is None or connection.is_closed():
            # The pool opens a new connection, so no request fails after a restart of PostgreSQL.
            raise DisconnectionError("the server closed the idle connection")
        timers[entry] = asyncio.get_running_loop().call_later(timeout_sec, connection.terminate)

    @listens_for(engine.sync_engine, "checkin")
    def cancel_timer(_: object, entry: ConnectionPoolEntry) -> None:
        if timer := timers.pop(entry, None):
            timer.cancel()
