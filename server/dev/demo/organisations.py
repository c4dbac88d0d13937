from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.settings import Settings


async def load_organisations(session: AsyncSession, settings: Settings) -> None:
    """Add the demo's organisations."""
