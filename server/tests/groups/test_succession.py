import asyncio

import pytest

from pacefolk.groups.models import Group
from pacefolk.groups.succession import remove_user_with_succession
from pacefolk.groups.visibility import lock_group
from pacefolk.notifications.models import NotificationKind
from pacefolk.runs.models import Run, RunSeries
from tests.responses import get_error
from tests.runs.support import get_participant_ids, list_recipient_ids


async def remove_in_transaction(database, group, user):
    async with database.session_factory.begin() as session:
        await remove_user_with_succession(session, await lock_group(session, group.id), user.id)


async def test_new_admin_is_notified(api, database, admin, member):
    await api.grant_admin(admin, member)

    assert await list_recipient_ids(database, NotificationKind.ADMIN_GRANTED) == [member.id]


async def test_grant_admin_returns_409_for_a_requester(api, admin, non_member):
    await api.join_group(non_member)

    assert get_error(await api.grant_admin(admin, non_member)) == (409, "not_group_member")


async def test_revoked_admin_stays_a_member(api, admin, second_admin):
    await api.revoke_admin(admin, second_admin)

    assert await api.get_viewer_status(second_admin) == "member"


async def test_last_admin_cannot_leave_without_a_successor(api, admin, member):
    assert get_error(await api.leave_group(admin)) == (409, "last_admin")


async def test_last_admin_cannot_be_their_own_successor(api, admin, member):
    assert get_error(await api.leave_group(admin, successor=admin)) == (409, "last_admin")


@pytest.mark.parametrize("method_name", ["revoke_admin", "remove_member", "ban_user"])
async def test_last_admin_cannot_take_away_their_own_role(api, admin, member, method_name):
    assert get_error(await getattr(api, method_name)(admin, admin)) == (409, "last_admin")


async def test_chosen_successor_becomes_the_admin(api, admin, create_member):
    await create_member()
    successor = await create_member()

    await api.leave_group(admin, successor)

    assert [user["id"] for user in (await api.get_group(admin))["admins"]] == [str(successor.id)]


async def test_concurrent_departures_leave_one_admin(api, admin, second_admin):
    await asyncio.gather(api.leave_group(admin), api.leave_group(second_admin))

    assert len((await api.get_group(admin))["admins"]) == 1


async def test_concurrent_revocations_leave_one_admin(api, admin, second_admin):
    await asyncio.gather(
        api.revoke_admin(admin, second_admin), api.revoke_admin(second_admin, admin)
    )

    assert len((await api.get_group(admin))["admins"]) == 1


@pytest.mark.parametrize("method_name", ["revoke_admin", "remove_member", "ban_user"])
async def test_run_passes_to_another_admin(
    api, database, admin, second_admin, create_group_run, method_name
):
    run = await create_group_run()

    await getattr(api, method_name)(second_admin, admin)

    assert (await database.get(Run, run.id)).organiser_id == second_admin.id


async def test_series_passes_to_the_successor(api, database, group, admin, member):
    run = await api.plan_run(admin, groupId=str(group.id), isWeekly=True)

    await api.leave_group(admin, successor=member)

    assert (await database.get(RunSeries, run.series_id)).organiser_id == member.id


async def test_departing_organiser_is_replaced_on_a_members_only_run(
    api, database, admin, second_admin, create_group_run
):
    run = await create_group_run()

    await api.leave_group(admin)

    assert await get_participant_ids(database, run) == {second_admin.id}


async def test_automatic_succession_promotes_the_earliest_member(
    api, database, group, admin, member, create_member
):
    await create_member()

    await remove_in_transaction(database, group, admin)

    assert [user["id"] for user in (await api.get_group(admin))["admins"]] == [str(member.id)]


async def test_automatic_succession_deletes_a_group_without_other_members(database, group, admin):
    await remove_in_transaction(database, group, admin)

    assert await database.get(Group, group.id) is None
