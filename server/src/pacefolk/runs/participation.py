"""Joining, waitlisting and leaving. Each operation holds the run's row lock and is idempotent."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError, ForbiddenError
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.runs.locks import lock_run_for_joining
from pacefolk.runs.models import Run, RunRemoval, RunStatus, RunType, WaitlistEntry
from pacefolk.runs.permissions import require_run_manager
from pacefolk.runs.roster import (
    add_participants,
    delete_waitlist_entries,
    is_participant,
    is_removed,
    withdraw_users,
)
from pacefolk.runs.visibility import lock_visible_run
from pacefolk.users.models import User


def require_open_run(run: Run) -> None:
    if run.current_status == RunStatus.CANCELLED:
        raise ConflictError(f"run_id={run.id} is cancelled", ErrorCode.RUN_CANCELLED)
    if run.current_status == RunStatus.PAST:
        raise ConflictError(f"run_id={run.id} is past", ErrorCode.RUN_PAST)


def require_upcoming_run(run: Run) -> None:
    require_open_run(run)
    if run.has_started:
        raise ConflictError(f"run_id={run.id} started at {run.starts_at}", ErrorCode.RUN_STARTED)


def require_not_organiser(run: Run, user_id: UUID) -> None:
    if run.type == RunType.GROUP_RUN and run.organiser_id == user_id:
        raise ConflictError(
            f"user_id={user_id} is the organiser of run_id={run.id}",
            ErrorCode.ORGANISER_CANNOT_LEAVE,
        )


async def require_not_removed(session: AsyncSession, run: Run, user_id: UUID) -> None:
    if await is_removed(session, run, user_id):
        raise ForbiddenError(
            f"user_id={user_id} was removed from run_id={run.id}", ErrorCode.REMOVED_FROM_RUN
        )


async def admit_viewer(session: AsyncSession, viewer: User, run: Run) -> None:
    await add_participants(session, run, [viewer.id])
    if run.organiser_id is not None:
        await create_notifications(
            session, NotificationKind.RUN_JOINED, [run.organiser_id], actor_id=viewer.id, run=run
        )


async def join_run(session: AsyncSession, viewer: User, run_id: UUID) -> None:
    run = await lock_run_for_joining(session, viewer, run_id)
    require_open_run(run)
    if await is_participant(session, run, viewer.id):
        return
    await require_not_removed(session, run, viewer.id)
    if run.remaining_capacity == 0:
        raise ConflictError(f"run_id={run.id} is at capacity={run.capacity}", ErrorCode.RUN_FULL)
    await admit_viewer(session, viewer, run)


async def leave_run(session: AsyncSession, viewer: User, run_id: UUID) -> None:
    run = await lock_visible_run(session, viewer, run_id)
    require_open_run(run)
    require_not_organiser(run, viewer.id)
    await withdraw_users(session, run, [viewer.id])


async def join_waitlist(session: AsyncSession, viewer: User, run_id: UUID) -> None:
    """Append viewer to the waitlist, or admit them at once if the run has remaining capacity."""
    run = await lock_run_for_joining(session, viewer, run_id)
    require_upcoming_run(run)
    if await is_participant(session, run, viewer.id):
        return
    await require_not_removed(session, run, viewer.id)
    if run.remaining_capacity != 0:
        await admit_viewer(session, viewer, run)
    elif await session.get(WaitlistEntry, (run.id, viewer.id)) is None:
        session.add(WaitlistEntry(run_id=run.id, user_id=viewer.id))


async def leave_waitlist(session: AsyncSession, viewer: User, run_id: UUID) -> None:
    run = await lock_visible_run(session, viewer, run_id)
    await delete_waitlist_entries(session, run, [viewer.id])


async def remove_participant(
    session: AsyncSession, viewer: User, run_id: UUID, user_id: UUID
) -> None:
    run = await lock_visible_run(session, viewer, run_id)
    await require_run_manager(session, viewer, run)
    require_open_run(run)
    require_not_organiser(run, user_id)
    if await is_participant(session, run, user_id):
        await withdraw_users(session, run, [user_id])
        if user_id != viewer.id:
            await session.merge(RunRemoval(run_id=run.id, user_id=user_id))
        await create_notifications(
            session, NotificationKind.REMOVED_FROM_RUN, [user_id], actor_id=viewer.id, run=run
        )
