"""Cancels a run, or a run and the following occurrences of its series."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.runs.locks import LockedRun, lock_run_with_series
from pacefolk.runs.models import Run, RunStatus
from pacefolk.runs.participation import require_open_run
from pacefolk.runs.permissions import require_run_manager
from pacefolk.runs.roster import list_roster_user_ids
from pacefolk.runs.schemas import RunCancellation, SeriesScope
from pacefolk.users.models import User


async def mark_run_cancelled(
    session: AsyncSession, run: Run, actor_id: UUID | None, reason: str | None
) -> None:
    """Cancel run and notify its participants and waitlist. The caller holds the run's row lock."""
    run.status = RunStatus.CANCELLED
    run.cancellation_reason = reason
    await create_notifications(
        session,
        NotificationKind.RUN_CANCELLED,
        await list_roster_user_ids(session, run),
        actor_id=actor_id,
        run=run,
        detail=reason,
    )


async def stop_series(session: AsyncSession, viewer: User, locked: LockedRun) -> None:
    """End the series, cancel the occurrences after locked.run and make it a single run."""
    if locked.series is None:
        return
    for occurrence in locked.get_runs_in_scope(SeriesScope.THIS_AND_FOLLOWING):
        if occurrence is not locked.run:
            await mark_run_cancelled(session, occurrence, viewer.id, "It no longer repeats.")
    locked.series.ended_at = get_current_time()
    locked.run.series_id = None


async def cancel_run(
    session: AsyncSession, viewer: User, run_id: UUID, body: RunCancellation
) -> None:
    locked = await lock_run_with_series(session, viewer, run_id)
    await require_run_manager(session, viewer, locked.run)
    require_open_run(locked.run)
    for run in locked.get_runs_in_scope(body.scope):
        await mark_run_cancelled(session, run, viewer.id, body.reason)
    if series := locked.get_series_in_scope(body.scope):
        series.ended_at = get_current_time()
