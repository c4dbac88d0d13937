from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.settings import Settings


async def add_upcoming_events(session: AsyncSession, settings: Settings) -> None:
    """Add the demo's events."""
