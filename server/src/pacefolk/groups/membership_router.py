from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.core.schemas import SearchText
from pacefolk.groups import members, requests
from pacefolk.groups.models import MembershipStatus
from pacefolk.groups.schemas import (
    DecisionInput,
    DecisionResult,
    GroupMemberPage,
    JoinResult,
    MembershipInput,
    MembershipRequestPage,
    MuteInput,
)

router = APIRouter(prefix="/groups/{group_id}")


@router.put("/membership", tags=["runs"])
async def join_group(
    session: DatabaseSession, viewer: Viewer, group_id: UUID, body: MembershipInput
) -> JoinResult:
    status = await requests.join_group(session, viewer, group_id, body.answer)
    return JoinResult(is_pending=status == MembershipStatus.PENDING)


@router.delete("/membership", status_code=204, tags=["runs"])
async def leave_group(
    session: DatabaseSession,
    viewer: Viewer,
    group_id: UUID,
    successor_id: Annotated[UUID | None, Query(alias="successorId")] = None,
) -> None:
    await members.leave_group(session, viewer, group_id, successor_id)


@router.put("/membership/mute", status_code=204)
async def set_group_muted(
    session: DatabaseSession, viewer: Viewer, group_id: UUID, body: MuteInput
) -> None:
    await members.set_muted(session, viewer, group_id, body.is_muted)


@router.get("/requests")
async def list_membership_requests(
    session: DatabaseSession, viewer: Viewer, page: Pagination, group_id: UUID
) -> MembershipRequestPage:
    return await requests.list_requests(session, viewer, group_id, page)


@router.post("/decisions")
async def decide_membership_requests(
    session: DatabaseSession, viewer: Viewer, group_id: UUID, body: DecisionInput
) -> DecisionResult:
    return await requests.decide_requests(session, viewer, group_id, body)


@router.get("/members")
async def list_group_members(
    session: DatabaseSession,
    viewer: Viewer,
    page: Pagination,
    group_id: UUID,
    query: SearchText | None = None,
) -> GroupMemberPage:
    return await members.list_members(session, viewer, group_id, query, page)


@router.delete("/members/{user_id}", status_code=204, tags=["runs"])
async def remove_group_member(
    session: DatabaseSession, viewer: Viewer, group_id: UUID, user_id: UUID
) -> None:
    await members.remove_member(session, viewer, group_id, user_id)


@router.put("/admins/{user_id}", status_code=204)
async def grant_group_admin(
    session: DatabaseSession, viewer: Viewer, group_id: UUID, user_id: UUID
) -> None:
    await members.grant_admin(session, viewer, group_id, user_id)


@router.delete("/admins/{user_id}", status_code=204, tags=["runs"])
async def revoke_group_admin(
    session: DatabaseSession, viewer: Viewer, group_id: UUID, user_id: UUID
) -> None:
    await members.revoke_admin(session, viewer, group_id, user_id)


@router.get("/bans")
async def list_group_bans(
    session: DatabaseSession, viewer: Viewer, page: Pagination, group_id: UUID
) -> GroupMemberPage:
    return await members.list_banned_users(session, viewer, group_id, page)


@router.put("/bans/{user_id}", status_code=204, tags=["runs"])
async def ban_from_group(
    session: DatabaseSession, viewer: Viewer, group_id: UUID, user_id: UUID
) -> None:
    await members.ban_member(session, viewer, group_id, user_id)


@router.delete("/bans/{user_id}", status_code=204)
async def unban_from_group(
    session: DatabaseSession, viewer: Viewer, group_id: UUID, user_id: UUID
) -> None:
    await members.unban_user(session, viewer, group_id, user_id)
