"""Engine creation and the transaction that wraps each request."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import make_url
from sqlalchemy.engine.interfaces import IsolationLevel
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from pacefolk.core.settings import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]

SERVER_SETTINGS = {
    # JIT compilation takes longer than any of our queries runs.
    "jit": "off",
    # The default of 0.6 rejects most names with one typo.
    "pg_trgm.word_similarity_threshold": "0.45",
    # The default of 4 describes spinning disks, and makes the planner prefer whole-table scans.
    "random_page_cost": "1.1",
    # Starting a parallel worker takes longer than a page query runs.
    "max_parallel_workers_per_gather": "0",
}


def create_database_engine(
    settings: DatabaseSettings,
    isolation_level: IsolationLevel | None = None,
    server_settings: dict[str, str] | None = None,
) -> AsyncEngine:
    return create_async_engine(
        make_url(str(settings.database_url)).set(drivername="postgresql+asyncpg"),
        isolation_level=isolation_level,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=settings.database_connect_timeout_sec,
        # Parameters hold positions and users' text, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={
            "server_settings": SERVER_SETTINGS | (server_settings or {}),
            "timeout": settings.database_connect_timeout_sec,
        },
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_session_factory(settings: DatabaseSettings) -> AsyncIterator[SessionFactory]:
    """Yield a session factory on a new engine, and dispose of the engine on exit."""
    engine = create_database_engine(settings)
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


async def open_request_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    # FastAPI resolves a sub-dependency again at each use of DatabaseSession, so this has none.
    session_factory = await get_session_factory(connection)
    async with session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_request_transaction, scope="function")]
