from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from pacefolk.runs.models import RunStatus
from tests.factories.groups import create_group, create_membership
from tests.factories.runs import create_run
from tests.factories.users import create_user
from tests.responses import get_error, get_item_ids
from tests.run_search.requests import count_runs, list_runs

STOCKHOLM = ZoneInfo("Europe/Stockholm")


def build_start(day, hour=18, minute=0):
    """Return the start on a day of March 2027, whose 9th is a Tuesday."""
    return {"starts_at": datetime(2027, 3, day, hour, minute, tzinfo=STOCKHOLM)}


@pytest.fixture(autouse=True)
def freeze_tuesday_morning(time_machine):
    time_machine.move_to(datetime(2027, 3, 9, 7, tzinfo=UTC), tick=False)


@pytest.mark.parametrize(
    ("params", "included", "excluded"),
    [
        ({"activities": ["trail", "hiking"]}, {"activity": "hiking"}, {"activity": "road"}),
        ({"levels": [1, 3]}, {"level": 3}, {"level": 2}),
        ({"types": ["race", "event"]}, {"type": "race"}, {"type": "group_run"}),
        ({"datePreset": "today"}, build_start(9, 23, 59), build_start(10, 0)),
        ({"datePreset": "this_week"}, build_start(14, 23, 59), build_start(15, 0)),
        ({"datePreset": "weekend"}, build_start(13, 0), build_start(12, 23, 59)),
        ({"datePreset": "weekend"}, build_start(14), build_start(20)),
        ({"fromDate": "2027-03-12"}, build_start(12, 0), build_start(11, 23, 59)),
        ({"toDate": "2027-03-12"}, build_start(12, 23, 59), build_start(13, 0)),
        ({"weekdays": [2]}, build_start(16, 0), build_start(15, 23, 59)),
        ({"timesOfDay": ["morning"]}, build_start(10, 11, 59), build_start(10, 12)),
        ({"timesOfDay": ["afternoon"]}, build_start(10, 12), build_start(10, 17)),
        ({"timesOfDay": ["evening"]}, build_start(10, 17), build_start(10, 16, 59)),
        ({"minPaceSecPerKm": 300}, {"pace_sec_per_km": 300}, {"pace_sec_per_km": 299}),
        ({"maxPaceSecPerKm": 300}, {"pace_sec_per_km": 300}, {"pace_sec_per_km": None}),
        ({"minDistanceM": 8000}, {"distance_m": 8000}, {"distance_m": None}),
        ({"maxDistanceM": 8000}, {"distance_m": 8000}, {"distance_m": 8001}),
        ({"hasRemainingCapacity": True}, {"capacity": None}, {"capacity": 1}),
        ({}, {"status": RunStatus.SCHEDULED}, {"status": RunStatus.CANCELLED}),
        ({}, build_start(9, 8, 1), build_start(9, 8)),
    ],
    ids=str,
)
async def test_list_applies_filter(client, database, params, included, excluded):
    expected_run = await create_run(database, **included)
    await create_run(database, **excluded)

    response = await list_runs(client, database, **params)

    assert get_item_ids(response) == [str(expected_run.id)]


async def test_today_is_the_date_at_the_meeting_point(client, database):
    honolulu = ZoneInfo("Pacific/Honolulu")
    expected_run, _ = [
        await create_run(database, starts_at=starts_at, time_zone=honolulu.key)
        for starts_at in (
            datetime(2027, 3, 8, 23, tzinfo=honolulu),
            datetime(2027, 3, 9, 7, tzinfo=honolulu),
        )
    ]

    response = await list_runs(client, database, datePreset="today")

    assert get_item_ids(response) == [str(expected_run.id)]


async def test_own_groups_filter_keeps_runs_of_joined_groups(client, database):
    viewer, admin = await create_user(database), await create_user(database)
    joined_group = await create_group(database, admin=admin)
    requested_group = await create_group(database, admin=admin)
    await create_membership(database, joined_group, viewer)
    await create_membership(database, requested_group, viewer, status="pending")
    expected_run = await create_run(database, group_id=joined_group.id)
    await create_run(database, group_id=requested_group.id)
    await create_run(database)

    response = await list_runs(client, database, viewer=viewer, isFromOwnGroups=True)

    assert get_item_ids(response) == [str(expected_run.id)]


@pytest.mark.parametrize(
    "params",
    [
        {"fromDate": "2027-03-12", "toDate": "2027-03-11"},
        {"minPaceSecPerKm": 400, "maxPaceSecPerKm": 300},
        {"minDistanceM": 2, "maxDistanceM": 1},
        {"toDate": "9999-12-31"},
        {"fromDate": "0001-01-01"},
        {"maxDistanceM": 2**40},
        {"levels": [6]},
        {"activities": ["swimming"]},
    ],
    ids=str,
)
async def test_list_returns_422_for_an_invalid_filter(client, database, params):
    assert get_error(await list_runs(client, database, **params)) == (422, "invalid_request")


async def test_count_applies_the_filters(client, database):
    for level in (1, 1, 2):
        await create_run(database, level=level)

    assert await count_runs(client, database, levels=[1]) == {"count": 2, "isCapped": False}


async def test_count_is_capped_at_99(client, database):
    organiser = await create_user(database)
    for _ in range(100):
        await create_run(database, organiser=organiser)

    assert await count_runs(client, database) == {"count": 99, "isCapped": True}
