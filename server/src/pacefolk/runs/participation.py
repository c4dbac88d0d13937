"""Joining and leaving. Both hold the run's row lock and are idempotent."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError
from pacefolk.runs.models import Participation, Run, RunStatus
from pacefolk.runs.visibility import lock_visible_run
from pacefolk.users.models import User


def require_open_run(run: Run) -> None:
    if run.current_status == RunStatus.CANCELLED:
        raise ConflictError(f"run_id={run.id} is cancelled", ErrorCode.RUN_CANCELLED)
    if run.current_status == RunStatus.PAST:
        raise ConflictError(f"run_id={run.id} is past", ErrorCode.RUN_PAST)


def set_participant_count(run: Run, participant_count: int) -> None:
    run.participant_count = participant_count
    run.status = RunStatus.FULL if participant_count == run.capacity else RunStatus.SCHEDULED


async def join_run(session: AsyncSession, viewer: User, run_id: UUID) -> None:
    run = await lock_visible_run(session, viewer, run_id)
    require_open_run(run)
    if await session.get(Participation, (run.id, viewer.id)):
        return
    if run.remaining_capacity == 0:
        raise ConflictError(f"run_id={run.id} is at capacity={run.capacity}", ErrorCode.RUN_FULL)
    session.add(Participation(run_id=run.id, user_id=viewer.id))
    set_participant_count(run, run.participant_count + 1)


async def leave_run(session: AsyncSession, viewer: User, run_id: UUID) -> None:
    run = await lock_visible_run(session, viewer, run_id)
    require_open_run(run)
    if run.organiser_id == viewer.id:
        raise ConflictError(
            f"user_id={viewer.id} is the organiser of run_id={run.id}",
            ErrorCode.ORGANISER_CANNOT_LEAVE,
        )
    participation = await session.get(Participation, (run.id, viewer.id))
    if participation is not None:
        await session.delete(participation)
        set_participant_count(run, run.participant_count - 1)
