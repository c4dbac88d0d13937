from fastapi import APIRouter, Depends

from pacefolk.accounts.dependencies import get_viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.geodata.elevation import fetch_elevations
from pacefolk.geodata.legs import build_leg
from pacefolk.geodata.schemas import ElevationRequest, ElevationResponse, Leg, LegRequest

router = APIRouter(prefix="/geodata", tags=["geodata"], dependencies=[Depends(get_viewer)])


@router.post("/legs")
async def snap_leg(session: DatabaseSession, body: LegRequest) -> Leg:
    """Return the shortest walking path from start to end, or the straight line, with elevations."""
    return await build_leg(session, body)


@router.post("/elevations")
async def look_up_elevations(session: DatabaseSession, body: ElevationRequest) -> ElevationResponse:
    """Return the elevation of each point, or null where no tile is imported."""
    return ElevationResponse(elevations_m=await fetch_elevations(session, body.points))
