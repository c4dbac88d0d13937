"""Which runs a viewer can see. Every read of a run builds on is_visible_run."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.errors import NotFoundError
from pacefolk.groups.queries import select_member_group_ids
from pacefolk.runs.models import OPEN_STATUSES, PAST_AFTER, Run
from pacefolk.users.models import User
from pacefolk.users.visibility import is_visible_user


def is_visible_run(viewer: User) -> ColumnElement[bool]:
    is_hosted = or_(Run.group_id.is_not(None), Run.organisation_id.is_not(None))
    return and_(
        Run.removed_at.is_(None),
        or_(~Run.is_members_only, Run.group_id.in_(select_member_group_ids(viewer.id))),
        or_(is_hosted, is_visible_user(viewer, Run.organiser_id)),
    )


def is_upcoming_run() -> ColumnElement[bool]:
    return and_(Run.status.in_(OPEN_STATUSES), Run.starts_at > get_current_time())


def is_open_run() -> ColumnElement[bool]:
    """Test that a run is neither cancelled nor past. It may have started."""
    return and_(Run.status.in_(OPEN_STATUSES), Run.starts_at > get_current_time() - PAST_AFTER)


def select_visible_runs(viewer: User) -> Select[Run]:
    return select(Run).where(is_visible_run(viewer))


async def get_visible_run(session: AsyncSession, viewer: User, run_id: UUID) -> Run:
    run = await session.scalar(
        select_visible_runs(viewer)
        .where(Run.id == run_id)
        .execution_options(populate_existing=True)
    )
    if run is None:
        raise NotFoundError(f"run_id={run_id} does not exist")
    return run


async def lock_visible_run(session: AsyncSession, viewer: User, run_id: UUID) -> Run:
    """Lock the run's row until the transaction ends, and return it.

    Visibility is a second statement, so that it sees what was committed during the lock wait.
    """
    await session.execute(select(Run.id).where(Run.id == run_id).with_for_update(key_share=True))
    return await get_visible_run(session, viewer, run_id)
