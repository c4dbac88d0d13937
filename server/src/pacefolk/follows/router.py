from uuid import UUID

from fastapi import APIRouter

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.follows import queries, service
from pacefolk.follows.schemas import FollowPage
from pacefolk.organisations.visibility import get_visible_organisation
from pacefolk.users.visibility import get_visible_user

# Profiles and the Feed provide the follows tag too.
router = APIRouter(tags=["follows"])


@router.put("/users/{user_id}/follow", status_code=204)
async def follow_user(session: DatabaseSession, viewer: Viewer, user_id: UUID) -> None:
    await service.follow_user(session, viewer, await get_visible_user(session, viewer, user_id))


@router.delete("/users/{user_id}/follow", status_code=204)
async def unfollow_user(session: DatabaseSession, viewer: Viewer, user_id: UUID) -> None:
    await service.delete_follow(session, viewer, await get_visible_user(session, viewer, user_id))


@router.get("/users/{user_id}/followers")
async def list_user_followers(
    session: DatabaseSession, viewer: Viewer, page: Pagination, user_id: UUID
) -> FollowPage:
    user = await get_visible_user(session, viewer, user_id)
    return await queries.list_followers(session, viewer, user, page)


@router.get("/users/{user_id}/following")
async def list_followed_profiles(
    session: DatabaseSession, viewer: Viewer, page: Pagination, user_id: UUID
) -> FollowPage:
    user = await get_visible_user(session, viewer, user_id)
    return await queries.list_followed(session, viewer, user, page)


@router.put("/organisations/{organisation_id}/follow", status_code=204)
async def follow_organisation(
    session: DatabaseSession, viewer: Viewer, organisation_id: UUID
) -> None:
    organisation = await get_visible_organisation(session, organisation_id)
    await service.follow_organisation(session, viewer, organisation)


@router.delete("/organisations/{organisation_id}/follow", status_code=204)
async def unfollow_organisation(
    session: DatabaseSession, viewer: Viewer, organisation_id: UUID
) -> None:
    organisation = await get_visible_organisation(session, organisation_id)
    await service.delete_follow(session, viewer, organisation)


@router.get("/organisations/{organisation_id}/followers")
async def list_organisation_followers(
    session: DatabaseSession, viewer: Viewer, page: Pagination, organisation_id: UUID
) -> FollowPage:
    organisation = await get_visible_organisation(session, organisation_id)
    return await queries.list_followers(session, viewer, organisation, page)
