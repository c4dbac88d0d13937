"""An association's request for verification, and a moderator's decision on it."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError, ForbiddenError, NotFoundError
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.organisations.models import (
    Organisation,
    OrganisationKind,
    VerificationRequest,
    VerificationStatus,
)
from pacefolk.organisations.permissions import (
    is_manager,
    list_manager_ids,
    lock_managed_organisation,
    lock_organisation,
)
from pacefolk.organisations.visibility import get_visible_organisation
from pacefolk.users.models import User


async def find_current_request(
    session: AsyncSession, organisation: Organisation
) -> VerificationRequest | None:
    """Return an association's latest request, unless it is an approval that was revoked."""
    if organisation.kind != OrganisationKind.ASSOCIATION:
        return None
    request = await session.scalar(
        select(VerificationRequest)
        .filter_by(organisation_id=organisation.id)
        .order_by(VerificationRequest.created_at.desc())
        .limit(1)
    )
    if request and request.status == VerificationStatus.APPROVED and not organisation.is_verified:
        return None
    return request


async def delete_pending_request(session: AsyncSession, organisation: Organisation) -> None:
    await session.execute(
        delete(VerificationRequest).filter_by(
            organisation_id=organisation.id, status=VerificationStatus.PENDING
        )
    )


async def revoke_verification(session: AsyncSession, organisation: Organisation) -> None:
    organisation.is_verified = False
    await delete_pending_request(session, organisation)


async def request_verification(
    session: AsyncSession, viewer: User, organisation_id: UUID, registration_number: str
) -> None:
    """Replace a pending request, so that a moderator never decides on a number they did not see."""
    organisation = await lock_managed_organisation(session, viewer, organisation_id)
    if organisation.kind != OrganisationKind.ASSOCIATION or organisation.is_verified:
        raise ConflictError(
            f"organisation_id={organisation.id} has kind={organisation.kind} "
            f"and is_verified={organisation.is_verified}",
            ErrorCode.VERIFICATION_NOT_ALLOWED,
        )
    await delete_pending_request(session, organisation)
    session.add(
        VerificationRequest(
            organisation_id=organisation.id, registration_number=registration_number
        )
    )


async def get_request(session: AsyncSession, request_id: UUID) -> VerificationRequest:
    request = await session.get(VerificationRequest, request_id, populate_existing=True)
    if request is None:
        raise NotFoundError(f"request_id={request_id} does not exist")
    return request


async def decide_verification(
    session: AsyncSession, moderator: User, request_id: UUID, is_approved: bool, reason: str | None
) -> None:
    """Record the decision and notify the managers. The caller has authorized moderator."""
    organisation_id = (await get_request(session, request_id)).organisation_id
    await lock_organisation(session, organisation_id)
    organisation = await get_visible_organisation(session, organisation_id)
    if await is_manager(session, organisation_id, moderator.id):
        raise ForbiddenError(f"user_id={moderator.id} manages organisation_id={organisation_id}")
    # A rename or another decision may have been committed during the lock wait.
    request = await get_request(session, request_id)
    if request.status != VerificationStatus.PENDING:
        raise ConflictError(
            f"request_id={request_id} has status={request.status}", ErrorCode.ALREADY_DECIDED
        )

    request.status = VerificationStatus.APPROVED if is_approved else VerificationStatus.REJECTED
    request.decided_by_id = moderator.id
    request.decided_at = get_current_time()
    request.reason = reason
    organisation.is_verified = is_approved
    await create_notifications(
        session,
        NotificationKind.VERIFICATION_APPROVED
        if is_approved
        else NotificationKind.VERIFICATION_REJECTED,
        await list_manager_ids(session, organisation_id),
        organisation=organisation,
        detail=reason,
    )
