import asyncio

from pacefolk.notifications.models import NotificationKind
from pacefolk.organisations.models import Organisation
from pacefolk.organisations.succession import remove_user_from_organisations
from tests.factories.organisations import add_manager
from tests.factories.users import create_block, create_user
from tests.responses import get_error, get_item_ids
from tests.runs.support import list_recipient_ids


async def list_ids(api, user, club, path):
    return get_item_ids(await api.request_organisation(user, "GET", club, path))


async def test_added_manager_is_listed_after_the_first(api, manager, runner, club):
    await api.add_manager(manager, club, runner)

    assert await list_ids(api, runner, club, "/managers") == [str(manager.id), str(runner.id)]


async def test_adding_a_manager_twice_notifies_once(api, database, manager, runner, club):
    await api.add_manager(manager, club, runner)
    await api.add_manager(manager, club, runner)

    assert await list_recipient_ids(database, NotificationKind.MANAGER_ADDED) == [runner.id]


async def test_blocked_user_cannot_be_added(api, database, manager, runner, club):
    await create_block(database, runner, manager)

    assert get_error(await api.add_manager(manager, club, runner)) == (404, "not_found")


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


async def test_candidates_default_to_the_followers(api, database, manager, runner, club):
    await create_user(database)
    await api.request_organisation(runner, "PUT", club, "/follow")

    assert await list_ids(api, manager, club, "/manager-candidates") == [str(runner.id)]


async def test_candidate_search_omits_undiscoverable_users(api, database, manager, club):
    expected_user = await create_user(database, display_name="Inès Moreau")
    await create_user(database, display_name="Inès Berg", is_discoverable=False)

    candidate_ids = await list_ids(api, manager, club, "/manager-candidates?query=ines")

    assert candidate_ids == [str(expected_user.id)]


async def test_removing_the_only_manager_deletes_the_organisation(database, manager, club):
    async with database.session_factory.begin() as session:
        await remove_user_from_organisations(session, manager.id)

    assert await database.get(Organisation, club.id) is None
