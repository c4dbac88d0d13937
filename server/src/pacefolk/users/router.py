from fastapi import APIRouter

from pacefolk.accounts.dependencies import CurrentPrincipal, Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.users import service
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
