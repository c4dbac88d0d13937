from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pacefolk.accounts.dependencies import CurrentPrincipal, Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.errors import ForbiddenError
from pacefolk.core.pagination import Pagination
from pacefolk.organisations import verification
from pacefolk.safety import moderation, verification_queue
from pacefolk.safety.cache_tags import USER_CONTENT_TAGS
from pacefolk.safety.schemas import (
    ReportDecisionInput,
    ReportPage,
    VerificationDecisionInput,
    VerificationReviewPage,
)


async def require_moderator(principal: CurrentPrincipal) -> None:
    if not principal.account.is_moderator:
        raise ForbiddenError(f"account_id={principal.account.id} is not a moderator")


DecidedFlag = Annotated[bool, Query(alias="isDecided")]

router = APIRouter(prefix="/moderation", dependencies=[Depends(require_moderator)])


@router.get("/reports", tags=["reports"])
async def list_reports(
    session: DatabaseSession, moderator: Viewer, page: Pagination, is_decided: DecidedFlag = False
) -> ReportPage:
    return await moderation.list_reports(session, moderator, is_decided, page)


@router.post("/reports/{report_id}/decision", status_code=204, tags=["reports", *USER_CONTENT_TAGS])
async def decide_report(
    session: DatabaseSession, moderator: Viewer, report_id: UUID, body: ReportDecisionInput
) -> None:
    await moderation.decide_report(session, moderator, report_id, body.decision)


@router.get("/verifications", tags=["verifications"])
async def list_verification_requests(
    session: DatabaseSession, moderator: Viewer, page: Pagination, is_decided: DecidedFlag = False
) -> VerificationReviewPage:
    return await verification_queue.list_verification_requests(session, moderator, is_decided, page)


@router.post(
    "/verifications/{request_id}/decision", status_code=204, tags=["verifications", "organisations"]
)
async def decide_verification(
    session: DatabaseSession, moderator: Viewer, request_id: UUID, body: VerificationDecisionInput
) -> None:
    await verification.decide_verification(
        session, moderator, request_id, body.is_approved, body.reason or None
    )
