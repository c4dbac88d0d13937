"""Streams records into a table with PostgreSQL's COPY."""

from collections.abc import Iterable, Sequence

import asyncpg
from sqlalchemy.ext.asyncio import AsyncSession


async def copy_records(
    session: AsyncSession,
    table_name: str,
    columns: Sequence[str],
    records: Iterable[Sequence[object]],
) -> None:
    """Copy records in the session's transaction, which must have executed a statement."""
    connection = await (await session.connection()).get_raw_connection()
    driver_connection: asyncpg.Connection = connection.driver_connection
    await driver_connection.copy_records_to_table(table_name, columns=columns, records=records)
