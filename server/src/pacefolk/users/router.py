from uuid import UUID

from fastapi import APIRouter

from pacefolk.accounts.dependencies import CurrentPrincipal, Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.runs.schemas import RunPage
from pacefolk.towns.search_area import ViewerOrigin
from pacefolk.users import profiles, service
from pacefolk.users.schemas import OwnProfile, ProfileInput

router = APIRouter(tags=["users"])


@router.get("/me/profile")
async def get_own_profile(session: DatabaseSession, viewer: Viewer) -> OwnProfile:
    return await service.get_own_profile(session, viewer)


# The home town is the default origin of every list.
@router.put("/me/profile", tags=["runs", "discover"])
async def save_own_profile(
    session: DatabaseSession, principal: CurrentPrincipal, body: ProfileInput
) -> OwnProfile:
    return await service.save_own_profile(session, principal.account.id, body)


@router.get("/users/{user_id}", tags=["follows"])
async def get_profile(session: DatabaseSession, viewer: Viewer, user_id: UUID) -> profiles.Profile:
    return await profiles.get_profile(session, viewer, user_id)


@router.get("/users/{user_id}/runs", tags=["runs"])
async def list_profile_runs(
    session: DatabaseSession, viewer: Viewer, origin: ViewerOrigin, page: Pagination, user_id: UUID
) -> RunPage:
    return await profiles.list_profile_runs(session, viewer, user_id, origin, page)
