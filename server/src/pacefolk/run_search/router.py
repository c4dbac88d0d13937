from fastapi import APIRouter

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.run_search import service
from pacefolk.runs.schemas import RunPage
from pacefolk.towns.search_area import RequestedArea

router = APIRouter(tags=["runs"])


@router.get("/runs")
async def list_runs(
    session: DatabaseSession, viewer: Viewer, area: RequestedArea, page: Pagination
) -> RunPage:
    return await service.list_runs(session, viewer, area, page)
