from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from pacefolk.core.database import AppSessionFactory
from pacefolk.core.errors import ServiceUnavailableError

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Succeed while the process serves requests."""


@router.get("/ready", status_code=204)
async def check_readiness(session_factory: AppSessionFactory) -> None:
    """Succeed while PostgreSQL answers. Redis is not required: its outage fails no write."""
    try:
        async with session_factory() as session:
            await session.execute(select(1))
    except (OSError, SQLAlchemyError) as error:
        raise ServiceUnavailableError("PostgreSQL is unreachable") from error
