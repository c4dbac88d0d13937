from fastapi import APIRouter
from sqlalchemy import select

from pacefolk.core.database import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Succeed while the process serves requests."""


@router.get("/ready", status_code=204)
async def check_readiness(session: DatabaseSession) -> None:
    """Succeed while PostgreSQL answers. Redis is not required: its outage fails no write."""
    await session.execute(select(1))
