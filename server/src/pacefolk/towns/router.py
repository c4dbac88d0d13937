from typing import Annotated

from fastapi import APIRouter, Depends, Query

from pacefolk.accounts.dependencies import get_principal
from pacefolk.core.database import DatabaseSession
from pacefolk.core.schemas import Coordinates, SearchText
from pacefolk.towns import service
from pacefolk.towns.schemas import TownSummary

router = APIRouter(prefix="/towns", tags=["towns"], dependencies=[Depends(get_principal)])


@router.get("")
async def search_towns(
    session: DatabaseSession, query: Annotated[SearchText, Query()]
) -> list[TownSummary]:
    towns = await service.search_towns(session, query)
    return [TownSummary.model_validate(town) for town in towns]


@router.post("/nearest")
async def find_nearest_town(session: DatabaseSession, body: Coordinates) -> TownSummary:
    """Reverse-geocode a point. It is a POST so that the point stays out of proxy logs."""
    return TownSummary.model_validate(await service.find_nearest_town(session, body))
