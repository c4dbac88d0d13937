"""Creates the runs of the demo's timetable for the past and the coming weeks."""

from dataclasses import asdict
from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.run_templates import (
    CANCELLATION_REASONS,
    MAJA_JOINED_KEYS,
    RUN_TEMPLATES,
    WAITLIST_KEYS,
    WEEKLY_KEYS,
    MeetingPoint,
    RunTemplate,
)
from dev.demo.users import DEMO_USERS, build_demo_id
from pacefolk.core.clock import get_current_time
from pacefolk.groups.models import Group, Membership, MembershipStatus
from pacefolk.routes.models import Route
from pacefolk.routes.snapshots import build_route_snapshot
from pacefolk.runs.locks import lock_series
from pacefolk.runs.models import Participation, Run, RunSeries, RunStatus, WaitlistEntry
from pacefolk.runs.plans import RunPlan, convert_to_utc, extract_plan
from pacefolk.runs.roster import set_participant_count
from pacefolk.runs.series import SERIES_HORIZON, SERIES_INTERVAL
from pacefolk.users.models import User

DEMO_TIME_ZONE = ZoneInfo("Europe/Stockholm")
PAST_WEEK_COUNT = 2
SINGLE_RUN_WEEK_COUNT = 4
MAJA_ID = build_demo_id("maja")


def build_meeting_values(meeting_point: MeetingPoint) -> dict[str, Any]:
    return {
        "meeting_label": meeting_point.label,
        "town_name": meeting_point.town_name,
        "time_zone": DEMO_TIME_ZONE.key,
        "lat": meeting_point.lat,
        "lng": meeting_point.lng,
    }


async def load_route_values(
    session: AsyncSession, route_key: str, default_distance_m: int | None
) -> dict[str, Any]:
    route = await session.get(Route, build_demo_id(f"route:{route_key}"))
    snapshot = build_route_snapshot(route) if route else None
    return {
        "distance_m": snapshot.distance_m if snapshot else default_distance_m,
        "gain_m": snapshot.gain_m if snapshot else None,
        "route_outline": snapshot.outline if snapshot else None,
        "route_snapshot": snapshot.model_dump(mode="json") if snapshot else None,
    }


async def build_plan(session: AsyncSession, template: RunTemplate) -> RunPlan:
    return RunPlan(
        title=template.title,
        description=template.description,
        activity=template.activity,
        level=template.level,
        pace_sec_per_km=template.pace_sec_per_km,
        capacity=template.capacity,
        **build_meeting_values(template.meeting_point),
        **await load_route_values(session, template.route_key or template.key, template.distance_m),
    )


async def choose_participant_ids(
    session: AsyncSession, template: RunTemplate, run: Run, week_offset: int
) -> list[UUID]:
    """Return the organiser, then members or demo users. Later weeks have fewer participants."""
    if run.group_id is None:
        is_candidate = User.id.in_([build_demo_id(user.key) for user in DEMO_USERS])
    else:
        is_candidate = User.id.in_(
            select(Membership.user_id).where(
                Membership.group_id == run.group_id, Membership.status == MembershipStatus.MEMBER
            )
        )
    candidate_ids = list(
        await session.scalars(select(User.id).where(is_candidate).order_by(User.id))
    )
    Random(run.id.int).shuffle(candidate_ids)

    has_maja = template.key in MAJA_JOINED_KEYS and week_offset <= 1 and MAJA_ID in candidate_ids
    first_ids = [run.organiser_id, MAJA_ID if has_maja else None]
    excluded_ids = {MAJA_ID, *first_ids, *map(build_demo_id, WAITLIST_KEYS.get(template.key, []))}
    other_ids = [user_id for user_id in candidate_ids if user_id not in excluded_ids]
    participant_count = max(2, template.participant_count // max(1, week_offset + 1))
    return [*filter(None, first_ids), *other_ids][:participant_count]


async def add_run(session: AsyncSession, template: RunTemplate, run: Run) -> None:
    """Insert run with its participants and waitlist."""
    week_offset = (run.starts_at - get_current_time()) // SERIES_INTERVAL
    participant_ids = await choose_participant_ids(session, template, run, week_offset)
    run.status = RunStatus.SCHEDULED
    set_participant_count(run, len(participant_ids))
    if week_offset == 1 and template.key in CANCELLATION_REASONS:
        run.status = RunStatus.CANCELLED
        run.cancellation_reason = CANCELLATION_REASONS[template.key]
    session.add(run)
    await session.flush()
    session.add_all(Participation(run_id=run.id, user_id=user_id) for user_id in participant_ids)
    if week_offset == 0 and run.status == RunStatus.FULL:
        for user_key in WAITLIST_KEYS.get(template.key, []):
            if user := await session.get(User, build_demo_id(user_key)):
                session.add(WaitlistEntry(run_id=run.id, user_id=user.id))


def build_run(template: RunTemplate, plan: RunPlan, local_starts_at: datetime) -> Run:
    return Run(
        id=build_demo_id(f"{template.key}:{local_starts_at.date()}"),
        organiser_id=build_demo_id(template.organiser_key),
        starts_at=convert_to_utc(local_starts_at, plan.time_zone),
        **asdict(plan),
    )


def get_first_local_start(template: RunTemplate) -> datetime:
    first_date = get_current_time().astimezone(DEMO_TIME_ZONE).date()
    first_date += timedelta(
        days=(template.weekday - first_date.weekday()) % 7, weeks=-PAST_WEEK_COUNT
    )
    return datetime.combine(first_date, template.start_time)


async def add_single_runs(session: AsyncSession, template: RunTemplate) -> None:
    plan = await build_plan(session, template)
    for week_index in range(PAST_WEEK_COUNT + SINGLE_RUN_WEEK_COUNT):
        run = build_run(
            template, plan, get_first_local_start(template) + week_index * SERIES_INTERVAL
        )
        if await session.get(Run, run.id) is None:
            await add_run(session, template, run)


async def add_series_runs(session: AsyncSession, template: RunTemplate) -> None:
    """Create the series if it is missing, and extend it with runs that have participants."""
    series_id = build_demo_id(f"series:{template.key}")
    group_id = build_demo_id(f"group:{template.group_key}") if template.group_key else None
    if group_id and await session.get(Group, group_id) is None:
        return
    if await session.get(RunSeries, series_id) is None:
        session.add(
            RunSeries(
                id=series_id,
                organiser_id=build_demo_id(template.organiser_key),
                group_id=group_id,
                is_members_only=template.is_members_only,
                next_index=0,
                next_local_starts_at=get_first_local_start(template),
                **asdict(await build_plan(session, template)),
            )
        )
    [series] = await lock_series(session, RunSeries.id == series_id)
    while series.ended_at is None:
        run = build_run(template, extract_plan(series), series.next_local_starts_at)
        if run.starts_at > get_current_time() + SERIES_HORIZON:
            return
        run.series_id, run.series_index = series.id, series.next_index
        run.organiser_id, run.group_id = series.organiser_id, series.group_id
        run.is_members_only = series.is_members_only
        await add_run(session, template, run)
        series.next_index += 1
        series.next_local_starts_at += SERIES_INTERVAL


async def add_upcoming_runs(session: AsyncSession) -> None:
    for template in RUN_TEMPLATES:
        if await session.get(User, build_demo_id(template.organiser_key)) is None:
            continue
        if template.group_key or template.key in WEEKLY_KEYS:
            await add_series_runs(session, template)
        else:
            await add_single_runs(session, template)
