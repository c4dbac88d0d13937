"""Loads parsed towns into the database."""

from collections.abc import Iterable

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.bulk_copy import copy_records
from pacefolk.towns.geonames import TownRecord

CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE imported_towns (
        id integer, name text, region text, country text, population integer, time_zone text,
        lat double precision, lng double precision, alternate_names text[]
    ) ON COMMIT DROP
"""
UPSERT_TOWNS = """
    INSERT INTO towns (id, name, region, country, population, time_zone, lat, lng)
    SELECT DISTINCT ON (id) id, name, region, country, population, time_zone, lat, lng
    FROM imported_towns
    ON CONFLICT (id) DO UPDATE SET
        name = excluded.name, region = excluded.region, country = excluded.country,
        population = excluded.population, time_zone = excluded.time_zone,
        lat = excluded.lat, lng = excluded.lng
"""
DELETE_NAMES = "DELETE FROM town_names WHERE town_id IN (SELECT id FROM imported_towns)"
INSERT_NAMES = """
    INSERT INTO town_names (search_name, town_id, is_primary)
    SELECT normalize_search_text(alternate_name), id, bool_or(alternate_name = name)
    FROM imported_towns, unnest(name || alternate_names) AS alternate_name
    WHERE alternate_name <> ''
    GROUP BY 1, 2
"""


async def import_towns(session: AsyncSession, towns: Iterable[TownRecord]) -> int:
    """Insert or update towns by id and return their count. Other towns are unchanged."""
    await session.execute(text(CREATE_STAGING_TABLE))
    await copy_records(session, "imported_towns", TownRecord._fields, towns)
    for statement in (UPSERT_TOWNS, DELETE_NAMES, INSERT_NAMES, "ANALYZE towns, town_names"):
        await session.execute(text(statement))
    result = await session.execute(text("SELECT count(DISTINCT id) FROM imported_towns"))
    town_count: int = result.scalar_one()
    return town_count
