from tests.factories.runs import create_run
from tests.factories.towns import build_point_north, create_town
from tests.responses import get_error, get_item_ids
from tests.run_search.requests import list_runs


async def test_list_excludes_runs_outside_the_radius(client, database):
    inside_run = await create_run(database, **build_point_north(9.9))
    await create_run(database, **build_point_north(10.1))

    response = await list_runs(client, database, radiusKm=10)

    assert get_item_ids(response) == [str(inside_run.id)]


async def test_list_is_centred_on_town_id(client, database):
    town = await create_town(database, **build_point_north(80))
    expected_run = await create_run(database, **build_point_north(81))
    await create_run(database)

    response = await list_runs(client, database, townId=town.id)

    assert get_item_ids(response) == [str(expected_run.id)]


async def test_list_is_centred_on_the_position_header(client, database):
    point = build_point_north(80)
    expected_run = await create_run(database, **point)
    await create_run(database)

    response = await list_runs(client, database, position=point, isAroundMe=True)

    assert get_item_ids(response) == [str(expected_run.id)]


async def test_list_returns_422_for_a_malformed_cursor(client, database):
    assert get_error(await list_runs(client, database, cursor="abc")) == (422, "invalid_request")
