"""Creates a run or a weekly series."""

from dataclasses import asdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.idempotency import lock_new_id
from pacefolk.groups.models import Group, Membership, MembershipStatus
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.runs.locks import lock_groups
from pacefolk.runs.models import Run
from pacefolk.runs.permissions import require_group_admin
from pacefolk.runs.plans import resolve_plan, resolve_start
from pacefolk.runs.schemas import RunCreation
from pacefolk.runs.series import insert_run, start_series
from pacefolk.users.models import User


async def announce_group_run(session: AsyncSession, run: Run) -> None:
    """Notify the members of the run's group who have not muted it."""
    member_ids = await session.scalars(
        select(Membership.user_id).where(
            Membership.group_id == run.group_id,
            Membership.status == MembershipStatus.MEMBER,
            ~Membership.is_muted,
        )
    )
    await create_notifications(
        session,
        NotificationKind.GROUP_RUN_PLANNED,
        list(member_ids),
        actor_id=run.organiser_id,
        run=run,
        group=await session.get_one(Group, run.group_id),
    )


async def create_run(session: AsyncSession, viewer: User, body: RunCreation) -> UUID:
    """Return the id of the new run, or of the run that body.idempotency_key already created."""
    run_id = await lock_new_id(session, viewer.id, body.idempotency_key)
    if await session.get(Run, run_id) is not None:
        return run_id

    if body.group_id is not None:
        await lock_groups(session, body.group_id)
        await require_group_admin(session, viewer, body.group_id)
    plan = await resolve_plan(session, viewer, body, body.capacity)
    run = Run(
        id=run_id,
        organiser_id=viewer.id,
        group_id=body.group_id,
        is_members_only=body.is_members_only,
        starts_at=resolve_start(body.local_starts_at, plan.time_zone),
        **asdict(plan),
    )
    if body.is_weekly:
        await start_series(session, run, plan)
    await insert_run(session, run)

    if run.group_id is not None:
        await announce_group_run(session, run)
    return run_id
