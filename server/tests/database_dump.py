from sqlalchemy import text

from pacefolk.metadata import load_metadata


async def dump_tables(database):
    """Return the rows of every table as sorted strings, by table name."""
    async with database.session_factory() as session:
        return {
            name: sorted(await session.scalars(text(f'SELECT source::text FROM "{name}" source')))
            for name in load_metadata().tables
        }
