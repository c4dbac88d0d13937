"""Builds the RunSummary of each run in a list with one query."""

from collections.abc import Sequence
from functools import cache
from types import SimpleNamespace
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnElement,
    Select,
    Uuid,
    any_,
    bindparam,
    case,
    exists,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.geography import Point, compute_distance_m
from pacefolk.core.prepared_statements import VIEWER_PARAMETER, build_constant, fetch_row_dicts
from pacefolk.groups.models import Group
from pacefolk.media.schemas import Photo
from pacefolk.organisations.models import Organisation
from pacefolk.runs.models import Participation, Run, RunType, WaitlistEntry, compute_current_status
from pacefolk.runs.schemas import RunHost, RunSummary, ViewerRunStatus
from pacefolk.users.models import User
from pacefolk.users.visibility import is_visible_user

LIST_PREVIEW_SIZE = 3


def build_participant_preview(preview_size: int) -> ColumnElement[Any]:
    """Return the (id, display_name, photo_id) records of a run's first visible participants."""
    user_record = select(func.row(User.id, User.display_name, User.photo_id)).where(
        User.id == Participation.user_id
    )
    first_participants = (
        select(user_record.scalar_subquery())
        .where(
            Participation.run_id == Run.id, is_visible_user(VIEWER_PARAMETER, Participation.user_id)
        )
        .order_by(Participation.joined_at, Participation.user_id)
        .limit(build_constant(preview_size))
    )
    return func.array(first_participants.scalar_subquery())


def build_viewer_status() -> ColumnElement[str]:
    viewer_id = VIEWER_PARAMETER.id
    is_organiser = Run.organiser_id == viewer_id
    is_participant = exists().where(
        Participation.run_id == Run.id, Participation.user_id == viewer_id
    )
    is_waitlisted = exists().where(
        WaitlistEntry.run_id == Run.id, WaitlistEntry.user_id == viewer_id
    )
    return case(
        (is_organiser & (Run.type == RunType.GROUP_RUN), ViewerRunStatus.ORGANISER),
        (is_participant, ViewerRunStatus.PARTICIPANT),
        (is_waitlisted, ViewerRunStatus.WAITLISTED),
        # An event's organiser is not a participant until they join it.
        (is_organiser, ViewerRunStatus.ORGANISER),
        else_=ViewerRunStatus.NONE,
    )


def select_summary_rows(preview_size: int = LIST_PREVIEW_SIZE) -> Select[*tuple[Any, ...]]:
    """Select the columns that build_run_summary reads, for the parameter viewer_id."""
    group_name = select(Group.name).where(Group.id == Run.group_id, Group.removed_at.is_(None))
    organisation_name = select(Organisation.name).where(
        # Spares most runs the lookup, which is a sequential scan while the table is small.
        Run.organisation_id.is_not(None),
        Organisation.id == Run.organisation_id,
        Organisation.removed_at.is_(None),
    )
    return select(
        Run.id,
        Run.type,
        Run.status,
        Run.title,
        Run.activity,
        Run.level,
        Run.starts_at,
        Run.time_zone,
        Run.meeting_label,
        Run.town_name,
        Run.lat,
        Run.lng,
        Run.distance_m,
        Run.gain_m,
        Run.pace_sec_per_km,
        Run.route_outline,
        Run.is_members_only,
        Run.group_id,
        group_name.label("group_name"),
        Run.organisation_id,
        organisation_name.label("organisation_name"),
        Run.participant_count,
        (Run.capacity - Run.participant_count).label("remaining_capacity"),
        build_participant_preview(preview_size).label("participant_preview"),
        build_viewer_status().label("viewer_status"),
    )


@cache
def select_summary_rows_by_id(preview_size: int) -> Select[*tuple[Any, ...]]:
    run_ids = bindparam("run_ids", type_=ARRAY(Uuid))
    return select_summary_rows(preview_size).where(Run.id == any_(run_ids))


def build_host(host_id: UUID | None, name: str | None) -> RunHost | None:
    return RunHost(id=host_id, name=name) if host_id and name else None


def build_run_summary(row: dict[str, Any], origin: Point) -> RunSummary:
    """Validate the row in one call. A column fills the RunSummary field of the same name."""
    meeting_point = SimpleNamespace(lat=row["lat"], lng=row["lng"])
    derived_fields = {
        "status": compute_current_status(row["status"], row["starts_at"]),
        "starts_at": row["starts_at"].astimezone(ZoneInfo(row["time_zone"])),
        "distance_from_origin_m": round(compute_distance_m(origin, meeting_point)),
        "group": build_host(row["group_id"], row["group_name"]),
        "organisation": build_host(row["organisation_id"], row["organisation_name"]),
        "participant_preview": [
            {"id": user_id, "display_name": display_name, "photo": Photo.from_id(photo_id)}
            for user_id, display_name, photo_id in row["participant_preview"]
        ],
    }
    return RunSummary.model_validate(row | derived_fields, by_alias=False, by_name=True)


async def load_run_summaries(
    session: AsyncSession,
    viewer: User,
    run_ids: Sequence[UUID],
    origin: Point,
    preview_size: int = LIST_PREVIEW_SIZE,
) -> list[RunSummary]:
    """Return a summary for each of run_ids, in order. The ids must come from is_visible_run."""
    if not run_ids:
        return []
    # fetch_row_dicts does not flush the request's own changes.
    await session.flush()
    rows = await fetch_row_dicts(
        session,
        select_summary_rows_by_id(preview_size),
        {"viewer_id": viewer.id, "run_ids": run_ids},
    )
    summaries = {row["id"]: build_run_summary(row, origin) for row in rows}
    return [summaries[run_id] for run_id in run_ids if run_id in summaries]
