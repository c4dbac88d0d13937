from datetime import timedelta

import pytest

from pacefolk.core.clock import get_current_time
from pacefolk.run_search import name_search
from tests.factories.groups import create_group
from tests.factories.runs import create_run
from tests.factories.towns import build_point_north
from tests.factories.users import create_user
from tests.responses import get_error
from tests.run_search.requests import get_ids, send_search


async def search_names(client, database, query):
    return await send_search(client, database, "/name-search", query=query)


@pytest.mark.parametrize(
    "query",
    [
        "VÄTTLEFJÄLL",
        "vattlefjall",
        "vatlefjall",
        "vattlefjell",
        "trial",
        "traill",
        "vatlefjal",
        "fjäll",
        " trail   vättlefjäll ",
    ],
)
async def test_search_finds_a_distant_race_as_people_type_it(client, database, query):
    race = await create_run(
        database, type="race", title="Vättlefjäll Trail", **build_point_north(300)
    )
    await create_run(database, type="race", title="Midnight 10K")

    response = await search_names(client, database, query)

    assert get_ids(response, "events") == [str(race.id)]


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("%", "Hills at 8%"),
        ("\N{FULLWIDTH PERCENT SIGN}", "Hills at 8%"),
        ("_", "run_club"),
        ("\\", "Up\\down"),
    ],
)
async def test_search_treats_wildcards_as_text(client, database, query, title):
    expected_run = await create_run(database, title=title)
    await create_run(database, title="Riverside easy 8")

    response = await search_names(client, database, query)

    assert get_ids(response, "groupRuns") == [str(expected_run.id)]


async def test_search_separates_events_from_group_runs(client, database):
    event = await create_run(database, type="event", title="Harbour relay")
    group_run = await create_run(database, title="Harbour loop")

    response = await search_names(client, database, "harbour")

    assert get_ids(response, "events") == [str(event.id)]
    assert get_ids(response, "groupRuns") == [str(group_run.id)]


async def test_search_finds_a_distant_group(client, database):
    admin = await create_user(database)
    group = await create_group(database, admin=admin, name="Åre Löpare", **build_point_north(600))
    await create_group(database, admin=admin, name="Riverside Runners")

    response = await search_names(client, database, "are lopare")

    assert get_ids(response, "groups") == [str(group.id)]


async def test_search_ranks_exact_then_nearby_matches_first(client, database):
    similar_run = await create_run(database, title="Harbor loop")
    distant_run = await create_run(database, title="Harbour loop", **build_point_north(300))
    nearby_run = await create_run(database, title="Harbour loop")

    response = await search_names(client, database, "harbour")

    expected_ids = [str(run.id) for run in (nearby_run, distant_run, similar_run)]
    assert get_ids(response, "groupRuns") == expected_ids


async def test_search_finds_the_nearby_run_among_many_matches(client, database, monkeypatch):
    monkeypatch.setattr(name_search, "MAX_CANDIDATE_COUNT", 2)
    for _ in range(3):
        await create_run(database, **build_point_north(-300))
    nearby_run = await create_run(database)

    response = await search_names(client, database, "riverside")

    assert get_ids(response, "groupRuns")[0] == str(nearby_run.id)


async def test_search_excludes_started_cancelled_and_members_only_runs(client, database):
    group = await create_group(database, admin=await create_user(database))
    await create_run(database, starts_at=get_current_time() - timedelta(minutes=1))
    await create_run(database, status="cancelled")
    await create_run(database, group_id=group.id, is_members_only=True)

    assert get_ids(await search_names(client, database, "riverside"), "groupRuns") == []


@pytest.mark.parametrize("query", ["  ", "a\0b", "a" * 101])
async def test_search_returns_422_for_an_invalid_query(client, database, query):
    assert get_error(await search_names(client, database, query)) == (422, "invalid_request")
