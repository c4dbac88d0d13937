"""Edits a run, or a run and the following occurrences of its series."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError, InvalidRequestError
from pacefolk.core.geography import compute_distance_m
from pacefolk.groups.models import Membership, MembershipStatus
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.notifications.texts import format_meeting_point
from pacefolk.runs.cancellation import stop_series
from pacefolk.runs.creation import announce_group_run
from pacefolk.runs.locks import LockedRun, lock_run_with_series
from pacefolk.runs.models import Run, RunType
from pacefolk.runs.participation import require_upcoming_run
from pacefolk.runs.permissions import require_group_admin, require_run_manager
from pacefolk.runs.plans import RunPlan, assign_plan, convert_to_utc, resolve_plan, resolve_start
from pacefolk.runs.roster import (
    admit_waitlist,
    assign_organiser,
    delete_from_roster,
    list_roster_user_ids,
    set_participant_count,
)
from pacefolk.runs.schemas import RunUpdate
from pacefolk.runs.series import SERIES_INTERVAL, add_due_occurrences, start_series
from pacefolk.users.models import User

# A smaller move of the pin is a correction, and notifies nobody.
MEETING_POINT_TOLERANCE_M = 25


async def remove_non_members(session: AsyncSession, viewer: User, run: Run) -> None:
    roster_user_ids = await list_roster_user_ids(session, run)
    member_ids = await session.scalars(
        select(Membership.user_id).where(
            Membership.group_id == run.group_id,
            Membership.status == MembershipStatus.MEMBER,
            Membership.user_id.in_(roster_user_ids),
        )
    )
    non_member_ids = list(set(roster_user_ids) - set(member_ids))
    await delete_from_roster(session, run, non_member_ids)
    await create_notifications(
        session, NotificationKind.REMOVED_FROM_RUN, non_member_ids, actor_id=viewer.id, run=run
    )


async def change_audience(
    session: AsyncSession, viewer: User, locked: LockedRun, body: RunUpdate
) -> None:
    """Set the host group and the visibility of every upcoming occurrence, whatever the scope."""
    if body.group_id is not None:
        await require_group_admin(session, viewer, body.group_id)
    if body.is_members_only and not body.is_removal_confirmed:
        raise ConflictError(
            "is_members_only=true removes non-members and requires is_removal_confirmed=true",
            ErrorCode.CONFIRMATION_REQUIRED,
        )
    is_new_host = body.group_id != locked.run.group_id
    if locked.series is not None:
        locked.series.group_id = body.group_id
        locked.series.is_members_only = body.is_members_only
        if is_new_host:
            locked.series.organiser_id = viewer.id
    for run in locked.occurrences:
        run.group_id = body.group_id
        run.is_members_only = body.is_members_only
        # Another admin may have taken over an occurrence and have no role in the new host.
        if is_new_host and run.is_open:
            await assign_organiser(session, run, viewer.id)
        if run.is_members_only and run.is_open:
            await remove_non_members(session, viewer, run)


async def apply_plan(
    session: AsyncSession, viewer: User, run: Run, plan: RunPlan, starts_at: datetime
) -> None:
    """Update run, and notify its roster if the start or the meeting point changes."""
    if plan.capacity is not None and plan.capacity < run.participant_count:
        raise ConflictError(
            f"capacity={plan.capacity} is less than participant_count={run.participant_count} "
            f"of run_id={run.id}",
            ErrorCode.CAPACITY_BELOW_PARTICIPANT_COUNT,
        )
    has_moved = (
        starts_at != run.starts_at
        or plan.meeting_label != run.meeting_label
        or compute_distance_m(plan, run) > MEETING_POINT_TOLERANCE_M
    )
    assign_plan(run, plan)
    run.starts_at = starts_at
    set_participant_count(run, run.participant_count)
    if has_moved:
        await create_notifications(
            session,
            NotificationKind.RUN_CHANGED,
            await list_roster_user_ids(session, run),
            actor_id=viewer.id,
            run=run,
            detail=format_meeting_point(run),
        )


async def update_run(session: AsyncSession, viewer: User, run_id: UUID, body: RunUpdate) -> None:
    locked = await lock_run_with_series(session, viewer, run_id, body.group_id)
    run = locked.run
    await require_run_manager(session, viewer, run)
    if run.type != RunType.GROUP_RUN:
        raise InvalidRequestError(f"run_id={run.id} has type={run.type}; use update_event")
    require_upcoming_run(run)
    plan = await resolve_plan(session, viewer, body, body.capacity)
    resolve_start(body.local_starts_at, plan.time_zone)

    def get_local_start(series_index: int) -> datetime:
        return body.local_starts_at + (series_index - run.series_index) * SERIES_INTERVAL

    if body.is_weekly is False:
        await stop_series(session, viewer, locked)
    has_new_group = body.group_id not in (None, run.group_id)
    if (body.group_id, body.is_members_only) != (run.group_id, run.is_members_only):
        await change_audience(session, viewer, locked, body)
    for occurrence in locked.get_runs_in_scope(body.scope):
        starts_at = convert_to_utc(get_local_start(occurrence.series_index), plan.time_zone)
        await apply_plan(session, viewer, occurrence, plan, starts_at)
    for occurrence in locked.occurrences:
        await admit_waitlist(session, occurrence)

    series = locked.get_series_in_scope(body.scope)
    if series is not None and series.ended_at is None:
        assign_plan(series, plan)
        series.next_local_starts_at = get_local_start(series.next_index)
        await add_due_occurrences(session, series)
    if body.is_weekly and locked.series is None:
        await start_series(session, run, plan)
    if has_new_group:
        await announce_group_run(session, run)
