import asyncio

import pytest

from pacefolk.notifications.models import NotificationKind
from pacefolk.organisations.models import Organisation
from pacefolk.organisations.succession import remove_user_from_organisations
from tests.factories.organisations import add_manager
from tests.factories.users import create_block, create_user
from tests.responses import get_error, get_item_ids
from tests.runs.support import list_recipient_ids


async def list_ids(api, user, club, path):
    return get_item_ids(await api.request_organisation(user, "GET", club, path))


async def create_follower(api, database, club, **overrides):
    user = await create_user(database, **overrides)
    await api.request_organisation(user, "PUT", club, "/follow")
    return user


@pytest.fixture
async def follower(api, database, club):
    return await create_follower(api, database, club)


async def test_added_manager_is_listed_after_the_first(api, manager, follower, club):
    await api.add_manager(manager, club, follower)

    assert await list_ids(api, follower, club, "/managers") == [str(manager.id), str(follower.id)]


async def test_adding_a_manager_twice_notifies_once(api, database, manager, follower, club):
    await api.add_manager(manager, club, follower)
    await api.add_manager(manager, club, follower)

    assert await list_recipient_ids(database, NotificationKind.MANAGER_ADDED) == [follower.id]


async def test_added_manager_can_leave(api, manager, follower, club):
    await api.add_manager(manager, club, follower)

    response = await api.remove_manager(follower, club, follower)

    assert response.status_code == 204


async def test_non_follower_cannot_be_added(api, manager, runner, club):
    assert get_error(await api.add_manager(manager, club, runner)) == (409, "not_follower")


async def test_blocked_user_cannot_be_added(api, database, manager, follower, club):
    await create_block(database, follower, manager)

    assert get_error(await api.add_manager(manager, club, follower)) == (404, "not_found")


async def test_block_does_not_hide_a_manager(api, database, manager, club):
    other_manager = await add_manager(database, club)
    await create_block(database, other_manager, manager)

    assert str(other_manager.id) in await list_ids(api, manager, club, "/managers")


async def test_last_manager_cannot_leave(api, manager, club):
    assert get_error(await api.remove_manager(manager, club, manager)) == (409, "last_manager")


async def test_concurrent_departures_leave_one_manager(api, database, manager, club):
    managers = [manager, await add_manager(database, club)]

    responses = await asyncio.gather(*(api.remove_manager(user, club, user) for user in managers))

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_events_pass_to_the_remaining_manager(api, database, manager, runner, club, event):
    successor = await add_manager(database, club)

    await api.remove_manager(manager, club, manager)

    assert (await api.get_run(runner, event))["organiser"]["id"] == str(successor.id)


async def test_candidates_are_the_followers(api, manager, runner, follower, club):
    assert await list_ids(api, manager, club, "/manager-candidates") == [str(follower.id)]


async def test_candidate_search_matches_only_followers(api, database, manager, follower, club):
    expected_user = await create_follower(api, database, club, display_name="Inès Moreau")
    await create_user(database, display_name="Inès Berg")

    candidate_ids = await list_ids(api, manager, club, "/manager-candidates?query=ines")

    assert candidate_ids == [str(expected_user.id)]


async def test_removing_the_only_manager_deletes_the_organisation(database, manager, club):
    async with database.session_factory.begin() as session:
        await remove_user_from_organisations(session, manager.id)

    assert await database.get(Organisation, club.id) is None
