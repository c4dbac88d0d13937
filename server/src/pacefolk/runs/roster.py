"""Changes to a run's participants and waitlist. The caller holds the run's row lock."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.runs.models import Participation, Run, RunRemoval, RunStatus, WaitlistEntry


def set_participant_count(run: Run, participant_count: int) -> None:
    run.participant_count = participant_count
    if run.status in (RunStatus.SCHEDULED, RunStatus.FULL):
        run.status = RunStatus.FULL if participant_count == run.capacity else RunStatus.SCHEDULED


async def is_participant(session: AsyncSession, run: Run, user_id: UUID) -> bool:
    return await session.get(Participation, (run.id, user_id)) is not None


async def is_removed(session: AsyncSession, run: Run, user_id: UUID) -> bool:
    return await session.get(RunRemoval, (run.id, user_id)) is not None


async def list_roster_user_ids(session: AsyncSession, run: Run) -> list[UUID]:
    """Return the ids of the participants and of the waitlisted users."""
    return list(
        await session.scalars(
            union_all(
                select(Participation.user_id).where(Participation.run_id == run.id),
                select(WaitlistEntry.user_id).where(WaitlistEntry.run_id == run.id),
            )
        )
    )


async def delete_waitlist_entries(
    session: AsyncSession, run: Run, user_ids: Collection[UUID]
) -> None:
    await session.execute(
        delete(WaitlistEntry).where(
            WaitlistEntry.run_id == run.id, WaitlistEntry.user_id.in_(user_ids)
        )
    )


async def add_participants(session: AsyncSession, run: Run, user_ids: Collection[UUID]) -> None:
    await delete_waitlist_entries(session, run, user_ids)
    session.add_all(Participation(run_id=run.id, user_id=user_id) for user_id in user_ids)
    set_participant_count(run, run.participant_count + len(user_ids))


async def delete_from_roster(session: AsyncSession, run: Run, user_ids: Collection[UUID]) -> None:
    """Delete the participations and waitlist entries of user_ids, without admitting anyone."""
    await delete_waitlist_entries(session, run, user_ids)
    deleted_user_ids = await session.scalars(
        delete(Participation)
        .where(Participation.run_id == run.id, Participation.user_id.in_(user_ids))
        .returning(Participation.user_id)
    )
    set_participant_count(run, run.participant_count - len(deleted_user_ids.all()))


async def admit_waitlist(session: AsyncSession, run: Run) -> None:
    """Fill the remaining capacity from the head of the waitlist, unless run has started."""
    if run.has_started or not run.is_open or run.remaining_capacity == 0:
        return
    user_ids = list(
        await session.scalars(
            select(WaitlistEntry.user_id)
            .where(WaitlistEntry.run_id == run.id)
            .order_by(WaitlistEntry.created_at, WaitlistEntry.user_id)
            .limit(run.remaining_capacity)
        )
    )
    if user_ids:
        await add_participants(session, run, user_ids)
        await create_notifications(session, NotificationKind.WAITLIST_PROMOTED, user_ids, run=run)


async def withdraw_users(session: AsyncSession, run: Run, user_ids: Collection[UUID]) -> None:
    """Take user_ids off run and its waitlist, and admit the waitlist to the freed capacity."""
    await delete_from_roster(session, run, user_ids)
    await admit_waitlist(session, run)


async def assign_organiser(session: AsyncSession, run: Run, user_id: UUID) -> None:
    """Make user_id the organiser and a participant. On a full run they replace the former one."""
    former_organiser_id, run.organiser_id = run.organiser_id, user_id
    if await is_participant(session, run, user_id):
        return
    if run.remaining_capacity == 0 and former_organiser_id is not None:
        await delete_from_roster(session, run, [former_organiser_id])
        await create_notifications(
            session, NotificationKind.REMOVED_FROM_RUN, [former_organiser_id], run=run
        )
    if run.remaining_capacity != 0:
        await add_participants(session, run, [user_id])
