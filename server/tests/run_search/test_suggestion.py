from tests.factories.groups import create_group
from tests.factories.runs import create_run
from tests.factories.towns import build_point_north
from tests.factories.users import create_user
from tests.run_search.requests import list_runs


async def get_suggestion(client, database, **params):
    return (await list_runs(client, database, **params)).json()["suggestion"]


async def test_suggests_the_smallest_radius_with_results(client, database):
    for distance_km in (20, 21, 40):
        await create_run(database, **build_point_north(distance_km))

    assert await get_suggestion(client, database, radiusKm=5) == {
        "radiusKm": 25,
        "removedFilters": [],
        "runCount": {"count": 2, "isCapped": False},
    }


async def test_suggests_removing_the_one_filter_that_excludes_a_run(client, database):
    await create_run(database, activity="trail", level=2)

    suggestion = await get_suggestion(client, database, activities=["trail"], levels=[5])

    assert (suggestion["radiusKm"], suggestion["removedFilters"]) == (25, ["levels"])


async def test_suggests_removing_all_filters_when_one_is_not_enough(client, database):
    await create_run(database, activity="road", level=2)

    suggestion = await get_suggestion(client, database, activities=["trail"], levels=[5])

    assert suggestion["removedFilters"] == ["activities", "levels"]


async def test_suggests_a_wider_radius_without_filters_last(client, database):
    await create_run(database, level=2, **build_point_north(40))

    suggestion = await get_suggestion(client, database, levels=[5])

    assert (suggestion["radiusKm"], suggestion["removedFilters"]) == (50, ["levels"])


async def test_suggestion_ignores_hidden_runs(client, database):
    group = await create_group(database, admin=await create_user(database))
    await create_run(database, group_id=group.id, is_members_only=True, **build_point_north(20))

    assert await get_suggestion(client, database, radiusKm=5) is None


async def test_list_with_results_has_no_suggestion(client, database):
    await create_run(database)

    assert await get_suggestion(client, database, radiusKm=5) is None
