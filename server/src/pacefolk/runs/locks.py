"""Row locks for changes to runs. The lock order is groups, series, then runs, each by id."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from pacefolk.core.clock import get_current_time
from pacefolk.groups.models import Group
from pacefolk.runs.models import Run, RunSeries
from pacefolk.runs.schemas import SeriesScope
from pacefolk.runs.visibility import get_visible_run
from pacefolk.users.models import User


@dataclass(frozen=True)
class LockedRun:
    run: Run
    series: RunSeries | None
    # run and the other runs of its series that have not started, including cancelled ones.
    occurrences: list[Run]

    def get_runs_in_scope(self, scope: SeriesScope) -> list[Run]:
        """Return run and, for THIS_AND_FOLLOWING, the later occurrences that are open."""
        if scope == SeriesScope.THIS:
            return [self.run]
        return [
            occurrence
            for occurrence in self.occurrences
            if occurrence.series_index >= self.run.series_index and occurrence.is_open
        ]

    def get_series_in_scope(self, scope: SeriesScope) -> RunSeries | None:
        return self.series if scope == SeriesScope.THIS_AND_FOLLOWING else None


async def lock_groups(session: AsyncSession, *group_ids: UUID | None) -> None:
    """Lock the groups FOR SHARE, which blocks membership changes until the transaction ends."""
    if any(group_ids):
        await session.execute(
            select(Group.id)
            .where(Group.id.in_([group_id for group_id in group_ids if group_id]))
            .order_by(Group.id)
            .with_for_update(read=True)
        )


async def lock_series(session: AsyncSession, condition: ColumnElement[bool]) -> list[RunSeries]:
    return list(
        await session.scalars(
            select(RunSeries)
            .where(condition)
            .options(undefer(RunSeries.route_snapshot))
            .order_by(RunSeries.id)
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
    )


async def lock_runs(session: AsyncSession, condition: ColumnElement[bool]) -> list[Run]:
    return list(
        await session.scalars(
            select(Run)
            .where(condition)
            .order_by(Run.id)
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
    )


async def lock_run_for_joining(session: AsyncSession, viewer: User, run_id: UUID) -> Run:
    """Lock a visible run and, if it is members-only, its group."""
    run = await get_visible_run(session, viewer, run_id)
    if run.is_members_only:
        await lock_groups(session, run.group_id)
    await lock_runs(session, Run.id == run_id)
    return await get_visible_run(session, viewer, run_id)


async def lock_run_with_series(
    session: AsyncSession, viewer: User, run_id: UUID, new_group_id: UUID | None = None
) -> LockedRun:
    """Lock a visible run, its group, new_group_id, its series and the series' upcoming runs."""
    run = await get_visible_run(session, viewer, run_id)
    await lock_groups(session, run.group_id, new_group_id)
    series = next(iter(await lock_series(session, RunSeries.id == run.series_id)), None)
    is_occurrence = Run.id == run_id
    if series is not None:
        is_upcoming_sibling = and_(Run.series_id == series.id, Run.starts_at > get_current_time())
        is_occurrence = or_(is_occurrence, is_upcoming_sibling)
    occurrences = await lock_runs(session, is_occurrence)
    return LockedRun(await get_visible_run(session, viewer, run_id), series, occurrences)
