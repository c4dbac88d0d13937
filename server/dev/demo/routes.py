from sqlalchemy.ext.asyncio import AsyncSession


async def load_routes(session: AsyncSession) -> None:
    """Add the demo's routes."""
