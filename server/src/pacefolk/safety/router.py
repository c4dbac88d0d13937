from uuid import UUID

from fastapi import APIRouter

from pacefolk.accounts.dependencies import CurrentPrincipal, Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.dependencies import AppSettings
from pacefolk.core.pagination import Pagination
from pacefolk.safety import account_deletion, blocks, moderation_router, reports
from pacefolk.safety.cache_tags import USER_CONTENT_TAGS
from pacefolk.safety.schemas import BlockedUserPage, ReportInput

router = APIRouter()
router.include_router(moderation_router.router)


@router.get("/me/blocks", tags=["blocks"])
async def list_blocked_users(
    session: DatabaseSession, viewer: Viewer, page: Pagination
) -> BlockedUserPage:
    return await blocks.list_blocked_users(session, viewer, page)


@router.put("/me/blocks/{user_id}", status_code=204, tags=["blocks", *USER_CONTENT_TAGS])
async def block_user(session: DatabaseSession, viewer: Viewer, user_id: UUID) -> None:
    await blocks.block_user(session, viewer, user_id)


@router.delete("/me/blocks/{user_id}", status_code=204, tags=["blocks", *USER_CONTENT_TAGS])
async def unblock_user(session: DatabaseSession, viewer: Viewer, user_id: UUID) -> None:
    await blocks.unblock_user(session, viewer, user_id)


@router.post("/reports", status_code=204, tags=["reports"])
async def create_report(session: DatabaseSession, viewer: Viewer, body: ReportInput) -> None:
    await reports.create_report(session, viewer, body)


# Its tag invalidates no query: a refetch with the revoked token would end the session as expired.
@router.delete("/me/account", status_code=204, tags=["sessions"])
async def delete_own_account(
    session: DatabaseSession, settings: AppSettings, principal: CurrentPrincipal
) -> None:
    await account_deletion.delete_account(session, settings.media_directory, principal.account.id)
