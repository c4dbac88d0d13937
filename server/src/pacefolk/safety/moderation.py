"""The moderators' queue of reports, and their decisions."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, and_, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pacefolk.accounts.sessions import revoke_all_sessions
from pacefolk.core.clock import get_current_time
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError, InvalidRequestError, NotFoundError
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.groups.queries import select_admin_group_ids
from pacefolk.media.schemas import Photo
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.organisations.permissions import select_managed_organisation_ids
from pacefolk.organisations.succession import reassign_events_of_manager
from pacefolk.safety.models import Report, ReportDecision, ReportPhoto, ReportTargetType
from pacefolk.safety.removal import remove_target
from pacefolk.safety.schemas import ReportPage, ReportSummary
from pacefolk.safety.withdrawal import withdraw_user
from pacefolk.users.models import User

TIME_CURSOR = TypeAdapter(tuple[AwareDatetime, UUID])
OPEN_KEYSET = Keyset((Report.created_at, Report.id), TIME_CURSOR)
DECIDED_KEYSET = Keyset((Report.decided_at, Report.id), TIME_CURSOR, is_descending=True)

# The line that tells the author what was removed.
REMOVAL_DETAILS = {
    ReportTargetType.USER: "It was your bio and photo.",
    ReportTargetType.ORGANISATION: "It was your organisation “{title}”.",
    ReportTargetType.GROUP: "It was your group “{title}”.",
    ReportTargetType.RUN: "It was your run “{title}”.",
    ReportTargetType.ROUTE: "It was your route “{title}”.",
    ReportTargetType.COMMENT: "It was a comment on a run.",
    ReportTargetType.POST: "It was a post.",
    ReportTargetType.MESSAGE: "It was a message.",
    ReportTargetType.CLASSIFIED_AD: "It was your ad “{title}”.",
}


def is_reviewable_by(moderator: User) -> ColumnElement[bool]:
    """Test that a report is not about moderator's own content, organisation or group."""
    return and_(
        Report.author_id.is_distinct_from(moderator.id),
        Report.target_id.not_in(select_managed_organisation_ids(moderator.id)),
        Report.target_id.not_in(select_admin_group_ids(moderator.id)),
    )


async def load_report_photos(
    session: AsyncSession, report_ids: Sequence[UUID]
) -> defaultdict[UUID, list[Photo | None]]:
    photos_by_report_id = defaultdict(list)
    statement = select(ReportPhoto).where(ReportPhoto.report_id.in_(report_ids))
    for photo in await session.scalars(statement.order_by(ReportPhoto.media_id)):
        photos_by_report_id[photo.report_id].append(Photo.from_id(photo.media_id))
    return photos_by_report_id


async def list_reports(
    session: AsyncSession, moderator: User, is_decided: bool, page: PageRequest
) -> ReportPage:
    """Return the open reports, oldest first, or the decided ones, latest decision first."""
    reporters, authors, deciders = aliased(User), aliased(User), aliased(User)
    statement = (
        select(Report, reporters, authors, deciders)
        .outerjoin(reporters, reporters.id == Report.reporter_id)
        .outerjoin(authors, authors.id == Report.author_id)
        .outerjoin(deciders, deciders.id == Report.decided_by_id)
        .where(
            is_reviewable_by(moderator),
            Report.decided_at.is_not(None) if is_decided else Report.decided_at.is_(None),
        )
    )
    keyset = DECIDED_KEYSET if is_decided else OPEN_KEYSET
    rows, next_cursor = await fetch_page(session, statement, keyset, page)
    photos_by_report_id = await load_report_photos(session, [report.id for report, *_ in rows])
    items = [
        ReportSummary(
            **vars(report),
            reporter=reporter,
            author=author,
            decided_by=decider,
            photos=photos_by_report_id[report.id],
        )
        for report, reporter, author, decider in rows
    ]
    return ReportPage(items=items, next_cursor=next_cursor)


async def lock_open_report_ids(session: AsyncSession, report: Report) -> list[UUID]:
    """Lock the open reports of the same target as report, and return their ids."""
    return list(
        await session.scalars(
            select(Report.id)
            .where(
                Report.target_id == report.target_id,
                Report.target_type == report.target_type,
                Report.decided_at.is_(None),
            )
            .order_by(Report.id)
            .with_for_update()
        )
    )


async def suspend_user(session: AsyncSession, user_id: UUID) -> None:
    """Suspend user_id. The event hub closes the sockets of the revoked sessions."""
    await session.execute(
        update(User).where(User.id == user_id).values(suspended_at=get_current_time())
    )
    await revoke_all_sessions(session, user_id)
    await reassign_events_of_manager(session, user_id)
    await withdraw_user(session, user_id)


async def remove_reported_content(session: AsyncSession, report: Report) -> None:
    await remove_target(session, report.target_type, report.target_id)
    if report.author_id is not None:
        detail = REMOVAL_DETAILS[report.target_type].format(title=report.content_title)
        await create_notifications(
            session, NotificationKind.CONTENT_REMOVED, [report.author_id], detail=detail
        )


async def decide_report(
    session: AsyncSession, moderator: User, report_id: UUID, decision: ReportDecision
) -> None:
    """Dismiss one report, or remove its target and close all of the target's open reports.

    SUSPEND_USER removes the target too.
    """
    report = await session.scalar(
        select(Report).where(Report.id == report_id, is_reviewable_by(moderator))
    )
    if report is None:
        raise NotFoundError(f"report_id={report_id} does not exist")
    open_report_ids = await lock_open_report_ids(session, report)
    if report.id not in open_report_ids:
        raise ConflictError(f"report_id={report.id} has a decision", ErrorCode.ALREADY_DECIDED)

    if decision == ReportDecision.SUSPEND_USER:
        if report.author_id is None:
            raise InvalidRequestError(f"report_id={report.id} has no author to suspend")
        await suspend_user(session, report.author_id)
    if decision != ReportDecision.DISMISS:
        await remove_reported_content(session, report)

    decided_ids = [report.id] if decision == ReportDecision.DISMISS else open_report_ids
    await session.execute(
        update(Report)
        .where(Report.id.in_(decided_ids))
        .values(decision=decision, decided_at=get_current_time(), decided_by_id=moderator.id)
    )
    await session.execute(delete(ReportPhoto).where(ReportPhoto.report_id.in_(decided_ids)))
