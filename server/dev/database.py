"""Creates and drops the databases of development, tests and benchmarks."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import make_url

from dev.prerequisites import check_extensions
from pacefolk.core.commands import exit_with_error
from pacefolk.core.settings import DatabaseSettings


def get_database_name(settings: DatabaseSettings) -> str:
    return make_url(str(settings.database_url)).database or "pacefolk"


@asynccontextmanager
async def connect_to_cluster(settings: DatabaseSettings) -> AsyncIterator[asyncpg.Connection]:
    """Connect to the maintenance database, or exit with the reason."""
    try:
        connection = await asyncpg.connect(
            str(settings.database_url), database="postgres", timeout=5
        )
    except OSError:
        exit_with_error("PostgreSQL does not answer at DATABASE_URL; start it or set DATABASE_URL.")
    except asyncpg.PostgresError as error:
        exit_with_error(f"PostgreSQL refused the connection ({error}); check DATABASE_URL.")
    try:
        yield connection
    finally:
        await connection.close()


async def ensure_database(settings: DatabaseSettings) -> None:
    name = get_database_name(settings)
    async with connect_to_cluster(settings) as connection:
        await check_extensions(connection)
        if await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", name):
            return
        if await connection.fetchval("SHOW is_superuser") != "on":
            exit_with_error("The role in DATABASE_URL must be a superuser to install PostGIS.")
        await connection.execute(f'CREATE DATABASE "{name}"')


async def drop_database(settings: DatabaseSettings) -> None:
    name = get_database_name(settings)
    async with connect_to_cluster(settings) as connection:
        await connection.execute(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')
