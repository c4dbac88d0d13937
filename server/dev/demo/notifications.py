from sqlalchemy.ext.asyncio import AsyncSession


async def load_notifications(session: AsyncSession) -> None:
    """Add the demo's notifications."""
