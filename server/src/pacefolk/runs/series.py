"""Weekly series. A series is the template of the occurrences that do not exist yet."""

from dataclasses import asdict
from datetime import timedelta
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.runs.locks import lock_groups, lock_series
from pacefolk.runs.models import Participation, Run, RunSeries
from pacefolk.runs.plans import RunPlan, convert_to_utc, extract_plan

SERIES_INTERVAL = timedelta(weeks=1)
SERIES_HORIZON = timedelta(weeks=8)


async def insert_run(session: AsyncSession, run: Run) -> None:
    """Insert run with its organiser as the first participant."""
    run.participant_count = 1
    session.add(run)
    await session.flush()
    session.add(Participation(run_id=run.id, user_id=run.organiser_id))


async def add_due_occurrences(session: AsyncSession, series: RunSeries) -> None:
    """Create the occurrences that start within SERIES_HORIZON. The caller holds the series' lock.

    next_index only increases, so a cancelled occurrence is never created again.
    """
    now = get_current_time()
    plan = extract_plan(series)
    while True:
        starts_at = convert_to_utc(series.next_local_starts_at, series.time_zone)
        if starts_at > now + SERIES_HORIZON:
            return
        if starts_at > now:
            occurrence = Run(
                id=uuid5(series.id, str(series.next_index)),
                series_id=series.id,
                series_index=series.next_index,
                organiser_id=series.organiser_id,
                group_id=series.group_id,
                is_members_only=series.is_members_only,
                starts_at=starts_at,
                **asdict(plan),
            )
            await insert_run(session, occurrence)
        series.next_index += 1
        series.next_local_starts_at += SERIES_INTERVAL


async def start_series(session: AsyncSession, run: Run, plan: RunPlan) -> None:
    """Make run the first occurrence of a new series of plan, and create the following ones."""
    local_starts_at = run.starts_at.astimezone(ZoneInfo(plan.time_zone)).replace(tzinfo=None)
    series = RunSeries(
        organiser_id=run.organiser_id,
        group_id=run.group_id,
        is_members_only=run.is_members_only,
        next_index=1,
        next_local_starts_at=local_starts_at + SERIES_INTERVAL,
        **asdict(plan),
    )
    session.add(series)
    await session.flush()
    run.series_id, run.series_index = series.id, 0
    await add_due_occurrences(session, series)


def is_due_series() -> ColumnElement[bool]:
    next_starts_at = func.timezone(RunSeries.time_zone, RunSeries.next_local_starts_at)
    return and_(RunSeries.ended_at.is_(None), next_starts_at <= get_current_time() + SERIES_HORIZON)


async def extend_series(session: AsyncSession, series_id: UUID) -> None:
    group_id = await session.scalar(select(RunSeries.group_id).where(RunSeries.id == series_id))
    await lock_groups(session, group_id)
    for series in await lock_series(session, and_(RunSeries.id == series_id, is_due_series())):
        await add_due_occurrences(session, series)
