from uuid import UUID

from fastapi import APIRouter

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.groups import details, lifecycle
from pacefolk.groups.membership_router import router as membership_router
from pacefolk.groups.schemas import (
    GroupDetail,
    GroupInput,
    GroupPage,
    GroupReference,
    GroupUpdate,
)
from pacefolk.runs.schemas import RunPage
from pacefolk.towns.search_area import ViewerOrigin

router = APIRouter(tags=["groups"])
router.include_router(membership_router)


@router.get("/me/groups")
async def list_own_groups(
    session: DatabaseSession, viewer: Viewer, origin: ViewerOrigin, page: Pagination
) -> GroupPage:
    return await details.list_own_groups(session, viewer, origin, page)


@router.get("/me/admin-groups")
async def list_admin_groups(session: DatabaseSession, viewer: Viewer) -> list[GroupReference]:
    return await details.list_admin_groups(session, viewer)


@router.post("/groups", status_code=201)
async def create_group(
    session: DatabaseSession, viewer: Viewer, body: GroupInput
) -> GroupReference:
    return GroupReference.model_validate(await lifecycle.create_group(session, viewer, body))


@router.get("/groups/{group_id}")
async def get_group(
    session: DatabaseSession, viewer: Viewer, origin: ViewerOrigin, group_id: UUID
) -> GroupDetail:
    return await details.get_group_detail(session, viewer, group_id, origin)


@router.put("/groups/{group_id}", status_code=204, tags=["runs"])
async def update_group(
    session: DatabaseSession, viewer: Viewer, group_id: UUID, body: GroupUpdate
) -> None:
    await lifecycle.update_group(session, viewer, group_id, body)


@router.delete("/groups/{group_id}", status_code=204, tags=["runs"])
async def delete_group(session: DatabaseSession, viewer: Viewer, group_id: UUID) -> None:
    await lifecycle.delete_administered_group(session, viewer, group_id)


@router.get("/groups/{group_id}/runs", tags=["runs"])
async def list_group_runs(
    session: DatabaseSession, viewer: Viewer, origin: ViewerOrigin, page: Pagination, group_id: UUID
) -> RunPage:
    return await details.list_group_runs(session, viewer, group_id, origin, page)
