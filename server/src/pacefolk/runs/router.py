from uuid import UUID

from fastapi import APIRouter

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.runs import details, participation
from pacefolk.runs.schemas import ParticipantPage, RunDetail
from pacefolk.towns.search_area import ViewerOrigin

router = APIRouter(tags=["runs"])


@router.get("/runs/{run_id}")
async def get_run(
    session: DatabaseSession, viewer: Viewer, origin: ViewerOrigin, run_id: UUID
) -> RunDetail:
    return await details.get_run_detail(session, viewer, run_id, origin)


@router.get("/runs/{run_id}/participants")
async def list_participants(
    session: DatabaseSession, viewer: Viewer, page: Pagination, run_id: UUID
) -> ParticipantPage:
    return await details.list_participants(session, viewer, run_id, page)


@router.put("/runs/{run_id}/participation", status_code=204)
async def join_run(session: DatabaseSession, viewer: Viewer, run_id: UUID) -> None:
    await participation.join_run(session, viewer, run_id)


@router.delete("/runs/{run_id}/participation", status_code=204)
async def leave_run(session: DatabaseSession, viewer: Viewer, run_id: UUID) -> None:
    await participation.leave_run(session, viewer, run_id)
