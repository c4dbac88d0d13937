"""Removes the target of a report. A target that its author has deleted needs nothing."""

from uuid import UUID

from sqlalchemy import and_, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.classifieds.models import ClassifiedAd
from pacefolk.comments.models import Comment
from pacefolk.core.clock import get_current_time
from pacefolk.feed.models import Post
from pacefolk.groups.lifecycle import delete_group
from pacefolk.groups.visibility import lock_group
from pacefolk.messages.models import Message
from pacefolk.organisations.models import Organisation
from pacefolk.routes.models import Route
from pacefolk.runs.cancellation import mark_run_cancelled
from pacefolk.runs.locks import lock_runs, lock_series
from pacefolk.runs.models import Run, RunSeries
from pacefolk.runs.visibility import is_upcoming_run
from pacefolk.safety.models import ReportTargetType
from pacefolk.users.models import User

RemovableModel = type[Organisation | Route | Comment | Post | Message | ClassifiedAd]

REMOVABLE_MODELS: dict[ReportTargetType, RemovableModel] = {
    ReportTargetType.ROUTE: Route,
    ReportTargetType.COMMENT: Comment,
    ReportTargetType.POST: Post,
    ReportTargetType.MESSAGE: Message,
    ReportTargetType.CLASSIFIED_AD: ClassifiedAd,
}


async def clear_profile(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(update(User).where(User.id == user_id).values(bio="", photo_id=None))


async def remove_group(session: AsyncSession, group_id: UUID) -> None:
    if group := await lock_group(session, group_id):
        await delete_group(session, group, actor_id=None)


async def remove_runs(session: AsyncSession, runs: list[Run]) -> None:
    for run in runs:
        if run.is_open:
            await mark_run_cancelled(session, run, None, reason="A moderator removed this run.")
        run.removed_at = get_current_time()


async def remove_run_with_series(session: AsyncSession, run_id: UUID) -> None:
    """Remove the run, end its series and remove the upcoming occurrences, which are copies."""
    series_id = await session.scalar(select(Run.series_id).where(Run.id == run_id))
    is_affected = Run.id == run_id
    for series in await lock_series(session, RunSeries.id == series_id):
        series.ended_at = get_current_time()
        is_affected = or_(is_affected, and_(Run.series_id == series.id, is_upcoming_run()))
    await remove_runs(session, await lock_runs(session, is_affected))


async def mark_removed(session: AsyncSession, model: RemovableModel, row_id: UUID) -> None:
    await session.execute(
        update(model).where(model.id == row_id).values(removed_at=get_current_time())
    )


async def remove_organisation(session: AsyncSession, organisation_id: UUID) -> None:
    await mark_removed(session, Organisation, organisation_id)
    await remove_runs(session, await lock_runs(session, Run.organisation_id == organisation_id))


async def remove_target(
    session: AsyncSession, target_type: ReportTargetType, target_id: UUID
) -> None:
    match target_type:
        case ReportTargetType.USER:
            await clear_profile(session, target_id)
        case ReportTargetType.ORGANISATION:
            await remove_organisation(session, target_id)
        case ReportTargetType.GROUP:
            await remove_group(session, target_id)
        case ReportTargetType.RUN:
            await remove_run_with_series(session, target_id)
        case _:
            await mark_removed(session, REMOVABLE_MODELS[target_type], target_id)
