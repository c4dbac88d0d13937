from sqlalchemy.ext.asyncio import AsyncSession


async def load_groups(session: AsyncSession) -> None:
    """Add the demo's groups."""
