from datetime import timedelta

from sqlalchemy import select, update

from pacefolk.core.clock import get_current_time
from pacefolk.core.tasks import PeriodicTask, TaskContext
from pacefolk.runs.models import OPEN_STATUSES, PAST_AFTER, Run, RunSeries, RunStatus
from pacefolk.runs.series import extend_series, is_due_series


async def mark_past_runs(context: TaskContext) -> None:
    """Store the status 'past'. Locked rows are skipped until the next execution."""
    past_run_ids = (
        select(Run.id)
        .where(Run.status.in_(OPEN_STATUSES), Run.starts_at <= get_current_time() - PAST_AFTER)
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with context.session_factory.begin() as session:
        await session.execute(
            update(Run).where(Run.id.in_(past_run_ids)).values(status=RunStatus.PAST)
        )


async def extend_run_series(context: TaskContext) -> None:
    """Create the due occurrences of every series, in one transaction a series."""
    async with context.session_factory() as session:
        series_ids = list(await session.scalars(select(RunSeries.id).where(is_due_series())))
    for series_id in series_ids:
        async with context.session_factory.begin() as session:
            await extend_series(session, series_id)


PERIODIC_TASKS = [
    PeriodicTask(mark_past_runs, timedelta(minutes=10)),
    PeriodicTask(extend_run_series, timedelta(hours=1)),
]
