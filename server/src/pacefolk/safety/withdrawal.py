"""Takes a user out of every group and run, for suspension and account deletion."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.groups.models import Group, Membership
from pacefolk.groups.succession import remove_user_with_succession
from pacefolk.groups.visibility import lock_group
from pacefolk.runs.cancellation import mark_run_cancelled
from pacefolk.runs.locks import lock_runs, lock_series
from pacefolk.runs.models import Participation, Run, RunSeries, WaitlistEntry
from pacefolk.runs.roster import withdraw_users
from pacefolk.runs.visibility import is_open_run, is_upcoming_run


def is_personal_run_of(*user_ids: UUID) -> ColumnElement[bool]:
    """Test that one of user_ids organises a run that no group or organisation hosts."""
    return and_(
        Run.organiser_id.in_(user_ids), Run.group_id.is_(None), Run.organisation_id.is_(None)
    )


def is_on_roster(user_id: UUID) -> ColumnElement[bool]:
    return Run.id.in_(
        union(
            select(Participation.run_id).where(Participation.user_id == user_id),
            select(WaitlistEntry.run_id).where(WaitlistEntry.user_id == user_id),
        )
    )


async def lock_affected_rows(session: AsyncSession, user_id: UUID) -> list[Group]:
    """Lock the groups, series and open runs of user_id in the lock order. Return the groups."""
    group_ids = list(
        await session.scalars(
            select(Membership.group_id)
            .where(Membership.user_id == user_id)
            .order_by(Membership.group_id)
        )
    )
    groups = [await lock_group(session, group_id) for group_id in group_ids]
    await lock_series(
        session, or_(RunSeries.organiser_id == user_id, RunSeries.group_id.in_(group_ids))
    )
    affected_run_ids = union(
        select(Run.id).where(Run.organiser_id == user_id),
        select(Run.id).where(Run.group_id.in_(group_ids)),
        select(Run.id).where(is_on_roster(user_id)),
    )
    await lock_runs(session, and_(Run.id.in_(affected_run_ids), is_open_run()))
    return [group for group in groups if group is not None]


async def withdraw_user(session: AsyncSession, user_id: UUID) -> None:
    """Hand over the group roles of user_id, cancel their personal runs and free their capacity."""
    for group in await lock_affected_rows(session, user_id):
        await remove_user_with_succession(session, group, user_id)
    for series in await lock_series(session, RunSeries.organiser_id == user_id):
        series.ended_at = get_current_time()
    for run in await lock_runs(session, and_(is_personal_run_of(user_id), is_upcoming_run())):
        await mark_run_cancelled(session, run, user_id, reason="The organiser has left Pacefolk.")
    for run in await lock_runs(session, and_(is_on_roster(user_id), is_open_run())):
        await withdraw_users(session, run, [user_id])
    await session.flush()
