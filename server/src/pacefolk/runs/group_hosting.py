"""What happens to a group's runs when the group or its admins change.

Except for take_over_run, the caller holds the group's row lock.
"""

from uuid import UUID

from sqlalchemy import and_
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.groups.models import Group
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.runs.cancellation import mark_run_cancelled
from pacefolk.runs.locks import lock_run_with_series, lock_runs, lock_series
from pacefolk.runs.models import Run, RunSeries
from pacefolk.runs.participation import require_open_run
from pacefolk.runs.permissions import require_group_admin
from pacefolk.runs.roster import assign_organiser, withdraw_users
from pacefolk.runs.schemas import SeriesScope
from pacefolk.runs.visibility import is_open_run, is_upcoming_run
from pacefolk.users.models import User


async def remove_user_from_members_only_runs(
    session: AsyncSession, group_id: UUID, user_id: UUID
) -> None:
    """Withdraw user_id from the group's open members-only runs and their waitlists.

    If user_id is an admin, call transfer_group_runs first.
    """
    is_affected = and_(Run.group_id == group_id, Run.is_members_only, is_open_run())
    for run in await lock_runs(session, is_affected):
        await withdraw_users(session, run, [user_id])


async def transfer_group_runs(
    session: AsyncSession, group_id: UUID, from_user_id: UUID, to_user_id: UUID
) -> None:
    """Pass the group's series and open runs of from_user_id to to_user_id, who is notified once."""
    is_own_series = and_(RunSeries.group_id == group_id, RunSeries.organiser_id == from_user_id)
    for series in await lock_series(session, is_own_series):
        series.organiser_id = to_user_id
    # Locking all of the group's runs at once keeps the id order for the caller's later locks.
    group_runs = await lock_runs(session, and_(Run.group_id == group_id, is_open_run()))
    runs = [run for run in group_runs if run.organiser_id == from_user_id]
    for run in runs:
        await assign_organiser(session, run, to_user_id)
    if runs:
        next_run = min(runs, key=lambda run: run.starts_at)
        await create_notifications(
            session, NotificationKind.ORGANISER_ASSIGNED, [to_user_id], run=next_run
        )


async def cancel_group_runs(session: AsyncSession, group: Group, actor_id: UUID | None) -> None:
    """End the group's series and cancel its upcoming runs."""
    for series in await lock_series(session, RunSeries.group_id == group.id):
        series.ended_at = get_current_time()
    for run in await lock_runs(session, and_(Run.group_id == group.id, is_upcoming_run())):
        await mark_run_cancelled(session, run, actor_id, reason=f"{group.name} has closed.")


async def take_over_run(
    session: AsyncSession, viewer: User, run_id: UUID, scope: SeriesScope
) -> None:
    """Make viewer, an admin of the host group, the organiser of the runs in scope."""
    locked = await lock_run_with_series(session, viewer, run_id)
    await require_group_admin(session, viewer, locked.run.group_id)
    require_open_run(locked.run)
    runs = locked.get_runs_in_scope(scope)
    former_organiser_ids = {run.organiser_id for run in runs if run.organiser_id is not None}
    for run in runs:
        await assign_organiser(session, run, viewer.id)
    if series := locked.get_series_in_scope(scope):
        series.organiser_id = viewer.id
    await create_notifications(
        session,
        NotificationKind.ORGANISER_REPLACED,
        former_organiser_ids,
        actor_id=viewer.id,
        run=locked.run,
    )
