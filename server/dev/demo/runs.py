"""Creates the runs of the demo's timetable for the coming weeks."""

from datetime import date, datetime, timedelta
from random import Random
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.run_templates import RUN_TEMPLATES, RunTemplate
from dev.demo.users import DEMO_USERS, build_demo_id
from pacefolk.core.clock import get_current_time
from pacefolk.runs.models import Participation, Run
from pacefolk.runs.roster import set_participant_count
from pacefolk.users.models import User

DEMO_TIME_ZONE = ZoneInfo("Europe/Stockholm")
PAST_DAY_COUNT = 7
UPCOMING_DAY_COUNT = 28


async def add_run(session: AsyncSession, template: RunTemplate, run_date: date) -> None:
    """Add the occurrence of template on run_date, unless it exists or its organiser does not."""
    run_id = build_demo_id(f"{template.key}:{run_date}")
    organiser_id = build_demo_id(template.organiser_key)
    if await session.get(Run, run_id) or not await session.get(User, organiser_id):
        return
    run = Run(
        id=run_id,
        title=template.title,
        description=template.description,
        activity=template.activity,
        level=template.level,
        organiser_id=organiser_id,
        meeting_label=template.meeting_point.label,
        town_name=template.meeting_point.town_name,
        lat=template.meeting_point.lat,
        lng=template.meeting_point.lng,
        starts_at=datetime.combine(run_date, template.start_time, DEMO_TIME_ZONE),
        time_zone=DEMO_TIME_ZONE.key,
        pace_sec_per_km=template.pace_sec_per_km,
        distance_m=template.distance_m,
        capacity=template.capacity,
    )
    demo_user_ids = [build_demo_id(user.key) for user in DEMO_USERS]
    candidate_ids = list(
        await session.scalars(
            select(User.id)
            .where(User.id.in_(demo_user_ids), User.id != organiser_id)
            .order_by(User.id)
        )
    )
    Random(run_id.int).shuffle(candidate_ids)
    participant_ids = [organiser_id, *candidate_ids][: template.participant_count]
    set_participant_count(run, len(participant_ids))
    session.add(run)
    await session.flush()
    session.add_all(Participation(run_id=run.id, user_id=user_id) for user_id in participant_ids)


async def add_upcoming_runs(session: AsyncSession) -> None:
    today = get_current_time().astimezone(DEMO_TIME_ZONE).date()
    for day_offset in range(-PAST_DAY_COUNT, UPCOMING_DAY_COUNT):
        run_date = today + timedelta(days=day_offset)
        for template in RUN_TEMPLATES:
            if template.weekday == run_date.weekday():
                await add_run(session, template, run_date)
