from sqlalchemy.ext.asyncio import AsyncSession


async def load_messages(session: AsyncSession) -> None:
    """Add the demo's messages."""
