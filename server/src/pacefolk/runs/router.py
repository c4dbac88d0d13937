from uuid import UUID

from fastapi import APIRouter

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.runs import (
    cancellation,
    creation,
    details,
    editing,
    group_hosting,
    own_runs,
    participation,
)
from pacefolk.runs.calendar_file import build_calendar_file
from pacefolk.runs.schemas import (
    CalendarFile,
    OwnRunCategory,
    ParticipantPage,
    RunCancellation,
    RunCreation,
    RunDetail,
    RunPage,
    RunTakeover,
    RunUpdate,
)
from pacefolk.runs.visibility import get_visible_run
from pacefolk.towns.search_area import ViewerOrigin

router = APIRouter(tags=["runs"])


@router.get("/me/runs")
async def list_own_runs(
    session: DatabaseSession,
    viewer: Viewer,
    origin: ViewerOrigin,
    page: Pagination,
    category: OwnRunCategory,
) -> RunPage:
    return await own_runs.list_own_runs(session, viewer, category, origin, page)


@router.post("/runs", status_code=201, tags=["groups"])
async def create_run(
    session: DatabaseSession, viewer: Viewer, origin: ViewerOrigin, body: RunCreation
) -> RunDetail:
    run_id = await creation.create_run(session, viewer, body)
    return await details.get_run_detail(session, viewer, run_id, origin)


@router.get("/runs/{run_id}")
async def get_run(
    session: DatabaseSession, viewer: Viewer, origin: ViewerOrigin, run_id: UUID
) -> RunDetail:
    return await details.get_run_detail(session, viewer, run_id, origin)


@router.put("/runs/{run_id}", status_code=204, tags=["groups"])
async def update_run(
    session: DatabaseSession, viewer: Viewer, run_id: UUID, body: RunUpdate
) -> None:
    await editing.update_run(session, viewer, run_id, body)


@router.post("/runs/{run_id}/cancellation", status_code=204, tags=["groups"])
async def cancel_run(
    session: DatabaseSession, viewer: Viewer, run_id: UUID, body: RunCancellation
) -> None:
    await cancellation.cancel_run(session, viewer, run_id, body)


@router.put("/runs/{run_id}/organiser", status_code=204)
async def take_over_run(
    session: DatabaseSession, viewer: Viewer, run_id: UUID, body: RunTakeover
) -> None:
    await group_hosting.take_over_run(session, viewer, run_id, body.scope)


@router.get("/runs/{run_id}/calendar-file")
async def get_run_calendar_file(
    session: DatabaseSession, viewer: Viewer, run_id: UUID
) -> CalendarFile:
    return build_calendar_file(await get_visible_run(session, viewer, run_id))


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


@router.put("/runs/{run_id}/waitlist-entry", status_code=204)
async def join_waitlist(session: DatabaseSession, viewer: Viewer, run_id: UUID) -> None:
    await participation.join_waitlist(session, viewer, run_id)


@router.delete("/runs/{run_id}/waitlist-entry", status_code=204)
async def leave_waitlist(session: DatabaseSession, viewer: Viewer, run_id: UUID) -> None:
    await participation.leave_waitlist(session, viewer, run_id)


@router.delete("/runs/{run_id}/participants/{user_id}", status_code=204)
async def remove_participant(
    session: DatabaseSession, viewer: Viewer, run_id: UUID, user_id: UUID
) -> None:
    await participation.remove_participant(session, viewer, run_id, user_id)
