from datetime import timedelta

from pacefolk.core.clock import get_current_time
from tests.factories.runs import create_run
from tests.factories.towns import build_point_north, create_town
from tests.responses import get_item_ids
from tests.run_search.requests import count_runs, get_ids, list_runs


async def create_promoted_race(database, distance_km=1, day_count=7, **overrides):
    current_time = get_current_time()
    defaults = {
        "type": "race",
        "starts_at": current_time + timedelta(days=day_count),
        "promoted_until": current_time + timedelta(hours=1),
        **build_point_north(distance_km),
    }
    return await create_run(database, **defaults | overrides)


async def test_race_is_pinned_within_100_km_of_the_home_town(client, database):
    expected_race = await create_promoted_race(database, distance_km=99.9)
    await create_promoted_race(database, distance_km=100.1)

    response = await list_runs(client, database, radiusKm=5)

    assert get_ids(response, "promotedItems") == [str(expected_race.id)]


async def test_race_is_pinned_within_100_km_of_the_current_position(client, database):
    race = await create_promoted_race(database, distance_km=300)

    response = await list_runs(client, database, position=build_point_north(220))

    assert get_ids(response, "promotedItems") == [str(race.id)]


async def test_race_near_a_searched_town_is_listed_but_not_pinned(client, database):
    town = await create_town(database, **build_point_north(300))
    race = await create_promoted_race(database, distance_km=300)

    response = await list_runs(client, database, townId=town.id)

    assert (get_ids(response, "promotedItems"), get_item_ids(response)) == ([], [str(race.id)])


async def test_promotion_does_not_override_filters(client, database):
    await create_promoted_race(database, activity="road")

    response = await list_runs(client, database, activities=["trail"])

    assert get_ids(response, "promotedItems") == []


async def test_expired_promotion_is_not_pinned(client, database):
    await create_promoted_race(database, promoted_until=get_current_time())

    assert get_ids(await list_runs(client, database), "promotedItems") == []


async def test_three_soonest_races_are_pinned_and_the_fourth_is_listed(client, database):
    race_ids = [
        str((await create_promoted_race(database, day_count=day)).id) for day in range(1, 5)
    ]

    response = await list_runs(client, database)

    assert get_ids(response, "promotedItems") == race_ids[:3]
    assert get_item_ids(response) == race_ids[3:]


async def test_pinned_race_is_not_repeated_after_its_promotion_ends(client, database, time_machine):
    await create_promoted_race(database)
    await create_run(database)
    last_run = await create_run(database)
    cursor = (await list_runs(client, database, limit=1)).json()["nextCursor"]
    time_machine.move_to(get_current_time() + timedelta(hours=2))

    response = await list_runs(client, database, cursor=cursor)

    assert get_item_ids(response) == [str(last_run.id)]


async def test_count_includes_each_pinned_race_once(client, database):
    await create_promoted_race(database, distance_km=1)
    await create_promoted_race(database, distance_km=80)

    assert (await count_runs(client, database))["count"] == 2
