"""Creating a report."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.errors import InvalidRequestError, RateLimitedError
from pacefolk.safety.models import Report, ReportPhoto
from pacefolk.safety.schemas import ReportInput
from pacefolk.safety.targets import TARGET_LOADERS
from pacefolk.users.models import User

REPORT_WINDOW = timedelta(hours=1)
MAX_REPORTS_PER_WINDOW = 20


async def require_report_allowance(session: AsyncSession, reporter: User) -> None:
    result = await session.execute(
        select(func.count()).where(
            Report.reporter_id == reporter.id,
            Report.created_at > get_current_time() - REPORT_WINDOW,
        )
    )
    report_count = result.scalar_one()
    if report_count >= MAX_REPORTS_PER_WINDOW:
        raise RateLimitedError(f"report_count={report_count} is the limit for {REPORT_WINDOW}")


async def create_report(session: AsyncSession, reporter: User, body: ReportInput) -> None:
    """Report a visible target. A repeat replaces the reason and details of the open report."""
    content = await TARGET_LOADERS[body.target_type](session, reporter, body.target_id)
    if content.author_id == reporter.id:
        raise InvalidRequestError(f"target_id={body.target_id} belongs to the reporter")
    await require_report_allowance(session, reporter)
    report_id = await session.scalar(
        insert(Report)
        .values(
            **body.model_dump(),
            reporter_id=reporter.id,
            author_id=content.author_id,
            content_title=content.title,
            content_text=content.text,
        )
        .on_conflict_do_update(
            index_elements=[Report.target_id, Report.target_type, Report.reporter_id],
            index_where=Report.decided_at.is_(None),
            set_={"reason": body.reason, "details": body.details},
        )
        .returning(Report.id)
    )
    for media_id in filter(None, content.photo_ids):
        await session.execute(
            insert(ReportPhoto)
            .values(report_id=report_id, media_id=media_id)
            .on_conflict_do_nothing()
        )
