"""Builds the RunSummary of each run in a list with a constant number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.geography import Point, compute_distance_m
from pacefolk.groups.models import Group
from pacefolk.organisations.models import Organisation
from pacefolk.runs.models import Participation, Run
from pacefolk.runs.schemas import RunHost, RunSummary, ViewerRunStatus
from pacefolk.users.models import User
from pacefolk.users.schemas import UserReference
from pacefolk.users.visibility import is_visible_user

LIST_PREVIEW_SIZE = 3


async def load_participant_previews(
    session: AsyncSession, viewer: User, run_ids: Sequence[UUID], preview_size: int
) -> dict[UUID, list[UserReference]]:
    first_participants = (
        select(Participation.user_id, Participation.joined_at)
        .where(Participation.run_id == Run.id, is_visible_user(viewer, Participation.user_id))
        .order_by(Participation.joined_at, Participation.user_id)
        .limit(preview_size)
        .lateral()
    )
    rows = await session.execute(
        select(Run.id, User)
        .select_from(Run)
        .join(first_participants, true())
        .join(User, User.id == first_participants.c.user_id)
        .where(Run.id.in_(run_ids))
        .order_by(first_participants.c.joined_at, User.id)
    )
    previews: dict[UUID, list[UserReference]] = defaultdict(list)
    for run_id, user in rows:
        previews[run_id].append(UserReference.model_validate(user))
    return previews


def get_viewer_status(run: Run, viewer: User, is_participant: bool) -> ViewerRunStatus:
    if run.organiser_id == viewer.id:
        return ViewerRunStatus.ORGANISER
    return ViewerRunStatus.PARTICIPANT if is_participant else ViewerRunStatus.NONE


def build_host(host_id: UUID | None, name: str | None) -> RunHost | None:
    return RunHost(id=host_id, name=name) if host_id and name else None


async def load_run_summaries(
    session: AsyncSession,
    viewer: User,
    run_ids: Sequence[UUID],
    origin: Point,
    preview_size: int = LIST_PREVIEW_SIZE,
) -> list[RunSummary]:
    """Return a summary for each of run_ids, in order. The ids must come from is_visible_run."""
    is_viewer_participant = exists().where(
        Participation.run_id == Run.id, Participation.user_id == viewer.id
    )
    rows = await session.execute(
        select(Run, Group.name, Organisation.name, is_viewer_participant)
        .outerjoin(Group, Group.id == Run.group_id)
        .outerjoin(Organisation, Organisation.id == Run.organisation_id)
        .where(Run.id.in_(run_ids))
    )
    previews = await load_participant_previews(session, viewer, run_ids, preview_size)
    summaries = {
        run.id: RunSummary(
            id=run.id,
            type=run.type,
            status=run.current_status,
            title=run.title,
            activity=run.activity,
            level=run.level,
            starts_at=run.starts_at.astimezone(ZoneInfo(run.time_zone)),
            meeting_label=run.meeting_label,
            town_name=run.town_name,
            distance_from_origin_m=round(compute_distance_m(origin, run)),
            distance_m=run.distance_m,
            gain_m=run.gain_m,
            pace_sec_per_km=run.pace_sec_per_km,
            route_outline=run.route_outline,
            is_members_only=run.is_members_only,
            group=build_host(run.group_id, group_name),
            organisation=build_host(run.organisation_id, organisation_name),
            participant_count=run.participant_count,
            remaining_capacity=run.remaining_capacity,
            participant_preview=previews[run.id],
            viewer_status=get_viewer_status(run, viewer, is_participant),
        )
        for run, group_name, organisation_name, is_participant in rows
    }
    return [summaries[run_id] for run_id in run_ids if run_id in summaries]
