from fastapi import APIRouter

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.discover import service
from pacefolk.discover.schemas import NearbyRunnerPage
from pacefolk.towns.search_area import RequestedArea

router = APIRouter(prefix="/discover", tags=["discover"])


@router.get("/runners")
async def list_nearby_runners(
    session: DatabaseSession, viewer: Viewer, area: RequestedArea, page: Pagination
) -> NearbyRunnerPage:
    return await service.list_nearby_runners(session, viewer, area, page)
