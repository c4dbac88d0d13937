from sqlalchemy.ext.asyncio import AsyncSession


async def load_comments(session: AsyncSession) -> None:
    """Add the demo's comments."""
