from sqlalchemy.ext.asyncio import AsyncSession


async def load_geodata(session: AsyncSession) -> None:
    """Add the demo's geodata."""
