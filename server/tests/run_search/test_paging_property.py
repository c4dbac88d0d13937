"""For random data and filters, paging through the API equals an in-memory filter and sort."""

from datetime import UTC, datetime, timedelta
from math import cos, radians
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest

from pacefolk.core.geography import compute_distance_m
from pacefolk.core.schemas import Activity, Coordinates
from pacefolk.runs.models import Run, RunStatus, RunType
from tests.factories.groups import create_group, create_membership
from tests.factories.users import build_auth_headers, create_block, create_user

RUN_COUNT = 400
QUERY_COUNT = 25
# A Thursday, so the data spans the clock changes of 28 March in Europe and 4 April in Auckland.
CURRENT_TIME = datetime(2027, 3, 25, 11, 30, tzinfo=UTC)
KM_PER_DEGREE = 111.2
REGIONS = {
    "gothenburg": (57.7, 11.97, ["Europe/Stockholm"]),
    "antimeridian": (-16.8, 180.0, ["Pacific/Auckland", "Pacific/Pago_Pago"]),
    "equator_and_prime_meridian": (0.0, 0.0, ["UTC", "Asia/Kathmandu"]),
    "north_pole": (89.8, 15.0, ["Arctic/Longyearbyen"]),
}


def generate_point(random, centre_lat, centre_lng, max_offset_km):
    max_lat_offset = max_offset_km / KM_PER_DEGREE
    max_lng_offset = max_lat_offset / cos(radians(centre_lat))
    lat = min(90, centre_lat + random.uniform(-max_lat_offset, max_lat_offset))
    lng = centre_lng + random.uniform(-max_lng_offset, max_lng_offset)
    return Coordinates(lat=lat, lng=(lng + 180) % 360 - 180)


def generate_run(random, region, organiser_ids, group_ids):
    lat, lng, time_zones = region
    point = generate_point(random, lat, lng, random.choice([6, 20, 60]))
    group_id = random.choice([None, *group_ids])
    return Run(
        id=UUID(int=random.getrandbits(128)),
        type=random.choice(list(RunType)),
        status=random.choices(list(RunStatus), weights=[12, 4, 1, 1])[0],
        title="Run",
        activity=random.choice(list(Activity)),
        level=random.randint(1, 5),
        organiser_id=random.choice(organiser_ids),
        group_id=group_id,
        is_members_only=group_id is not None and random.random() < 0.3,
        removed_at=CURRENT_TIME if random.random() < 0.03 else None,
        meeting_label="Meeting point",
        town_name="Town",
        lat=point.lat,
        lng=point.lng,
        # Few distinct start times, so that pages end among equal ones.
        starts_at=CURRENT_TIME + random.randint(-3, 55) * timedelta(hours=5),
        time_zone=random.choice(time_zones),
        pace_sec_per_km=random.choice([None, *range(240, 481, 30)]),
        distance_m=random.choice([None, *range(3000, 22_000, 3000)]),
    )


def generate_params(random):
    def choose_subset(values):
        return random.sample(values, random.randint(len(values) // 2, len(values)))

    today = CURRENT_TIME.date()
    filters = {
        "datePreset": random.choice(["today", "this_week", "weekend"]),
        "fromDate": str(today + timedelta(days=random.randint(-1, 4))),
        "toDate": str(today + timedelta(days=random.randint(4, 12))),
        "weekdays": choose_subset(range(1, 8)),
        "timesOfDay": choose_subset(["morning", "afternoon", "evening"]),
        "activities": choose_subset([activity.value for activity in Activity]),
        "levels": choose_subset(range(1, 6)),
        "types": choose_subset([run_type.value for run_type in RunType]),
        "minPaceSecPerKm": random.choice([270, 330]),
        "maxPaceSecPerKm": random.choice([330, 420]),
        "minDistanceM": random.choice([6000, 9000]),
        "maxDistanceM": random.choice([9000, 18_000]),
        "hasRemainingCapacity": True,
        "isFromOwnGroups": True,
    }
    names = random.sample(list(filters), random.randint(0, 4))
    return {
        "isAroundMe": True,
        "radiusKm": random.choice([5, 10, 25, 50]),
        "limit": random.choice([3, 7, 20]),
        **{name: filters[name] for name in names},
    }


def passes_filters(run, params, own_group_id):
    start = run.starts_at.astimezone(ZoneInfo(run.time_zone))
    today = CURRENT_TIME.astimezone(ZoneInfo(run.time_zone)).date()
    is_this_week = start.isocalendar().week == today.isocalendar().week
    presets = {
        "today": start.date() == today,
        "this_week": is_this_week,
        "weekend": is_this_week and start.isoweekday() >= 6,
    }
    time_of_day = "morning" if start.hour < 12 else "afternoon" if start.hour < 17 else "evening"
    pace, distance_m = run.pace_sec_per_km, run.distance_m
    predicates = {
        "datePreset": lambda preset: presets[preset],
        "fromDate": lambda from_date: str(start.date()) >= from_date,
        "toDate": lambda to_date: str(start.date()) <= to_date,
        "weekdays": lambda weekdays: start.isoweekday() in weekdays,
        "timesOfDay": lambda times_of_day: time_of_day in times_of_day,
        "activities": lambda activities: run.activity in activities,
        "levels": lambda levels: run.level in levels,
        "types": lambda types: run.type in types,
        "minPaceSecPerKm": lambda minimum: pace is not None and pace >= minimum,
        "maxPaceSecPerKm": lambda maximum: pace is not None and pace <= maximum,
        "minDistanceM": lambda minimum: distance_m is not None and distance_m >= minimum,
        "maxDistanceM": lambda maximum: distance_m is not None and distance_m <= maximum,
        "hasRemainingCapacity": lambda _: run.status != RunStatus.FULL,
        "isFromOwnGroups": lambda _: run.group_id == own_group_id,
    }
    return all(predicates[name](value) for name, value in params.items() if name in predicates)


def is_listed(run, own_group_id, blocked_user_id):
    return (
        run.status in (RunStatus.SCHEDULED, RunStatus.FULL)
        and run.starts_at > CURRENT_TIME
        and run.removed_at is None
        and (not run.is_members_only or run.group_id == own_group_id)
        and (run.group_id is not None or run.organiser_id != blocked_user_id)
    )


async def fetch_all_ids(client, headers, params):
    run_ids, cursor_params = [], {}
    while True:
        page = (await client.get("/runs", params=params | cursor_params, headers=headers)).json()
        run_ids += [UUID(item["id"]) for item in page["items"]]
        if page["nextCursor"] is None:
            return run_ids
        cursor_params = {"cursor": page["nextCursor"]}


@pytest.mark.parametrize("seed", [1, 2])
@pytest.mark.parametrize("region_name", REGIONS)
async def test_paging_equals_in_memory_filter_and_sort(
    client, database, time_machine, region_name, seed
):
    time_machine.move_to(CURRENT_TIME, tick=False)
    random, region = Random(f"{region_name}:{seed}"), REGIONS[region_name]
    viewer, organiser, blocked_user = [await create_user(database) for _ in range(3)]
    own_group, other_group = [await create_group(database, admin=organiser) for _ in range(2)]
    await create_membership(database, own_group, viewer)
    await create_block(database, viewer, blocked_user)
    runs = [
        generate_run(
            random, region, [organiser.id, blocked_user.id], [own_group.id, other_group.id]
        )
        for _ in range(RUN_COUNT)
    ]
    async with database.session_factory.begin() as session:
        session.add_all(runs)
    auth_headers = await build_auth_headers(database, viewer)
    listed_runs = [run for run in runs if is_listed(run, own_group.id, blocked_user.id)]
    listed_runs.sort(key=lambda run: (run.starts_at, run.id))

    multi_page_query_count = 0
    for _ in range(QUERY_COUNT):
        origin, params = generate_point(random, *region[:2], 8), generate_params(random)
        expected_ids = [
            run.id
            for run in listed_runs
            if compute_distance_m(origin, run) <= params["radiusKm"] * 1000
            and passes_filters(run, params, own_group.id)
        ]
        headers = auth_headers | {"X-Position": f"{origin.lat},{origin.lng}"}

        assert await fetch_all_ids(client, headers, params) == expected_ids, (origin, params)
        multi_page_query_count += len(expected_ids) > params["limit"]

    assert multi_page_query_count >= QUERY_COUNT // 5
