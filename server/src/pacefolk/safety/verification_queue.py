"""The moderators' queue of associations that ask for verification."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.organisations.models import Organisation, VerificationRequest, VerificationStatus
from pacefolk.organisations.permissions import select_managed_organisation_ids
from pacefolk.safety.moderation import TIME_CURSOR
from pacefolk.safety.schemas import VerificationReview, VerificationReviewPage
from pacefolk.users.models import User

PENDING_KEYSET = Keyset((VerificationRequest.created_at, VerificationRequest.id), TIME_CURSOR)
DECIDED_KEYSET = Keyset(
    (VerificationRequest.decided_at, VerificationRequest.id), TIME_CURSOR, is_descending=True
)


async def list_verification_requests(
    session: AsyncSession, moderator: User, is_decided: bool, page: PageRequest
) -> VerificationReviewPage:
    """Return the pending requests, oldest first, or the decided ones, latest decision first.

    The requests of an association that moderator manages are excluded.
    """
    is_pending = VerificationRequest.status == VerificationStatus.PENDING
    statement = (
        select(VerificationRequest, Organisation, User)
        .join(Organisation, Organisation.id == VerificationRequest.organisation_id)
        .outerjoin(User, User.id == VerificationRequest.decided_by_id)
        .where(Organisation.removed_at.is_(None), ~is_pending if is_decided else is_pending)
        .where(Organisation.id.not_in(select_managed_organisation_ids(moderator.id)))
    )
    keyset = DECIDED_KEYSET if is_decided else PENDING_KEYSET
    rows, next_cursor = await fetch_page(session, statement, keyset, page)
    items = [
        VerificationReview(**vars(request), organisation=organisation, decided_by=decider)
        for request, organisation, decider in rows
    ]
    return VerificationReviewPage(items=items, next_cursor=next_cursor)
