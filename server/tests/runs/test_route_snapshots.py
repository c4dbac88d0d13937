import pytest
from sqlalchemy import delete

from pacefolk.routes.models import Route
from tests.factories.routes import create_route
from tests.responses import get_error
from tests.runs.support import list_runs


@pytest.fixture
async def route(database, organiser):
    return await create_route(database, owner=organiser)


async def test_run_defaults_to_the_length_of_its_route(api, organiser, route):
    run = await api.plan_run(organiser, routeId=str(route.id))

    assert run.distance_m == route.distance_m


async def test_route_of_a_run_outlives_the_library_route(api, database, organiser, runner, route):
    run = await api.plan_run(organiser, routeId=str(route.id))

    await database.execute(delete(Route))

    assert (await api.get_run(runner, run))["route"]["line"] == route.line


async def test_create_run_refuses_a_locked_route(api, database, organiser, runner):
    route = await create_route(database, owner=organiser, is_shared=True)

    assert get_error(await api.post_run(runner, routeId=str(route.id))) == (403, "route_locked")


async def test_update_run_keeps_the_route_of_the_source_run(api, organiser, route):
    run = await api.plan_run(organiser, routeId=str(route.id))

    await api.update_run(organiser, run, routeSourceRunId=str(run.id))

    assert (await api.get_run(organiser, run))["route"]["line"] == route.line


async def test_update_run_without_a_route_removes_it(api, organiser, route):
    run = await api.plan_run(organiser, routeId=str(route.id))

    await api.update_run(organiser, run)

    detail = await api.get_run(organiser, run)
    assert (detail["route"], detail["routeOutline"], detail["gainM"]) == (None, None, None)


async def test_create_run_refuses_the_route_of_another_organisers_run(
    api, organiser, runner, route
):
    run = await api.plan_run(organiser, routeId=str(route.id))

    response = await api.post_run(runner, routeSourceRunId=str(run.id))

    assert get_error(response) == (403, "forbidden")


async def test_new_occurrence_has_the_route_of_its_series(
    api, database, organiser, route, advance_weeks
):
    await api.plan_series(organiser, routeId=str(route.id))

    await advance_weeks(1)

    last_run = (await list_runs(database))[-1]
    assert (await api.get_run(organiser, last_run))["route"]["line"] == route.line
