"""Creates the demo's races and events. Each recurs, so the demo always has upcoming ones."""

from dataclasses import asdict
from datetime import date, datetime, time, timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import run_templates as points
from dev.demo.organisations import build_organisation_id, list_runner_ids
from dev.demo.run_templates import MeetingPoint
from dev.demo.runs import DEMO_TIME_ZONE, build_meeting_values, load_route_values
from dev.demo.users import build_demo_id
from pacefolk.core.clock import get_current_time
from pacefolk.core.schemas import Activity
from pacefolk.core.settings import Settings
from pacefolk.organisations.models import OrganisationManager
from pacefolk.runs.models import Participation, Run, RunType
from pacefolk.runs.plans import RunPlan, convert_to_utc

RECURRENCE = timedelta(weeks=6)
# A Monday. An event's day_offset counts from the start of each period after it.
FIRST_PERIOD_START = date(2026, 1, 5)
PROMOTED_KEY = "harbour-half"
VATTLEFJALL = MeetingPoint("Trail cabin, Utby", "Göteborg", 57.7360, 12.0300)
VASAGATAN = MeetingPoint("Stride & Sole, Vasagatan", "Göteborg", 57.6986, 11.9690)
KASEBERGA = MeetingPoint("Kåseberga harbour", "Ystad", 55.3838, 14.0635)


class DemoEvent(NamedTuple):
    key: str
    organisation_key: str
    type: RunType
    title: str
    day_offset: int
    start_time: time
    meeting_point: MeetingPoint
    activity: Activity
    level: int
    distance_m: int | None
    route_key: str | None
    capacity: int | None
    participant_count: int
    description: str


# fmt: off
DEMO_EVENTS = [DemoEvent(*row) for row in [
    ("harbour-half", "kust", RunType.RACE, "Harbour Bridges Half", 26, time(10), points.STENPIREN, Activity.ROAD, 3, 21_100, "long-run", 1500, 143, "Over both bridges and back along the quays. Chip timing, three drink stations and pacers from 1:30 to 2:30."),
    ("quay-5k", "kust", RunType.RACE, "Lindholmen Lights", 3, time(19), points.LINDHOLMEN, Activity.ROAD, 2, 5000, "reset", 400, 88, "A flat, floodlit evening race. Walkers are welcome, and there is hot soup at the finish."),
    ("club-10k", "majorna", RunType.RACE, "Majorna Open", 12, time(11), points.STENPIREN, Activity.ROAD, 3, 10_000, "riverside", 300, 64, "Our club championship, open to everyone. Collect your number from 09:30."),
    ("open-evening", "majorna", RunType.EVENT, "Try the club evening", 29, time(18), points.SLOTTSSKOGEN, Activity.ROAD, 1, 5000, "first-5k", None, 21, "Meet the coaches, run a lap in a group that suits you and stay for questions."),
    ("forest-race", "vattlefjall", RunType.RACE, "Delsjön Forest Race", 20, time(9), points.SKATAS, Activity.TRAIL, 4, 14_000, "lakes", 250, 112, "Roots, rock and lake shores. Carry half a litre of water and your own cup."),
    ("trail-day", "vattlefjall", RunType.EVENT, "Trail care day", 40, time(10), VATTLEFJALL, Activity.HIKING, 1, None, None, 30, 12, "We bring the tools and lunch. You bring gloves and boots."),
    ("shoe-test", "stride", RunType.EVENT, "Shoe test evening", 16, time(17, 30), VASAGATAN, Activity.ROAD, 2, 4000, None, 24, 22, "Borrow this season’s shoes for two short loops round Vasaparken."),
    ("technique", "amina", RunType.EVENT, "Running technique workshop", 33, time(13), points.VALLEN, Activity.TRACK, 2, None, None, 16, 9, "Ninety minutes of drills, with a video of your stride to take home."),
    ("cliff-race", "skane", RunType.RACE, "Österlen Cliff Marathon", 34, time(8), KASEBERGA, Activity.TRAIL, 5, 42_200, None, 600, 57, "Grass cliffs, sand and sea wind from start to finish."),
]]
# fmt: on


def list_event_dates(event: DemoEvent) -> list[date]:
    """Return the date of the latest occurrence up to today, and of the next one."""
    current_date = get_current_time().astimezone(DEMO_TIME_ZONE).date()
    first_date = FIRST_PERIOD_START + timedelta(days=event.day_offset)
    latest_date = first_date + (current_date - first_date) // RECURRENCE * RECURRENCE
    return [latest_date, latest_date + RECURRENCE]


async def build_event_plan(session: AsyncSession, event: DemoEvent) -> RunPlan:
    return RunPlan(
        title=event.title,
        description=event.description,
        activity=event.activity,
        level=event.level,
        pace_sec_per_km=None,
        capacity=event.capacity,
        **build_meeting_values(event.meeting_point),
        **await load_route_values(session, event.route_key or event.key, event.distance_m),
    )


async def add_event(
    session: AsyncSession, event: DemoEvent, event_date: date, organiser_id: UUID
) -> None:
    run_id = build_demo_id(f"event:{event.key}:{event_date}")
    if await session.get(Run, run_id) is not None:
        return
    starts_at = convert_to_utc(datetime.combine(event_date, event.start_time), DEMO_TIME_ZONE.key)
    registration_url = f"https://{event.organisation_key}.example.com/{event.key}"
    session.add(
        Run(
            id=run_id,
            type=event.type,
            organisation_id=build_organisation_id(event.organisation_key),
            organiser_id=organiser_id,
            starts_at=starts_at,
            registration_url=registration_url if event.type == RunType.RACE else None,
            promoted_until=starts_at if event.key == PROMOTED_KEY else None,
            participant_count=event.participant_count,
            **asdict(await build_event_plan(session, event)),
        )
    )
    await session.flush()
    user_ids = Random(run_id.int).sample(await list_runner_ids(session), event.participant_count)
    session.add_all(Participation(run_id=run_id, user_id=user_id) for user_id in user_ids)


async def add_upcoming_events(session: AsyncSession, settings: Settings) -> None:
    for event in DEMO_EVENTS:
        organiser_id = await session.scalar(
            select(OrganisationManager.user_id)
            .filter_by(organisation_id=build_organisation_id(event.organisation_key))
            .order_by(OrganisationManager.created_at)
            .limit(1)
        )
        # The organisation may have been deleted since the first load.
        if organiser_id is not None:
            for event_date in list_event_dates(event):
                await add_event(session, event, event_date, organiser_id)
