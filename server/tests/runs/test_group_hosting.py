import pytest
from sqlalchemy import select

from pacefolk.groups.models import MembershipStatus
from pacefolk.notifications.models import NotificationKind
from pacefolk.runs.group_hosting import (
    cancel_group_runs,
    remove_user_from_members_only_runs,
    transfer_group_runs,
)
from pacefolk.runs.models import Run, RunStatus
from tests.factories.groups import create_group, create_membership
from tests.factories.users import create_user
from tests.responses import get_error
from tests.runs.support import get_participant_ids, list_recipient_ids, list_runs

CONFIRMED_RESTRICTION = {"isMembersOnly": True, "isRemovalConfirmed": True}


@pytest.fixture
async def group(database, organiser):
    return await create_group(database, admin=organiser)


@pytest.fixture
def create_member(database, group):
    async def create(**overrides):
        user = await create_user(database)
        await create_membership(database, group, user, **overrides)
        return user

    return create


async def test_create_run_returns_403_for_a_member_who_is_not_an_admin(api, group, create_member):
    response = await api.post_run(await create_member(), groupId=str(group.id))

    assert get_error(response) == (403, "not_group_admin")


async def test_update_run_returns_403_for_a_group_of_other_admins(api, group, runner):
    run = await api.plan_run(runner)

    response = await api.update_run(runner, run, groupId=str(group.id))

    assert get_error(response) == (403, "not_group_admin")


async def test_series_notifies_each_unmuted_member_once(
    api, database, organiser, group, create_member, advance_weeks
):
    member = await create_member()
    await create_member(is_muted=True)
    await create_member(status=MembershipStatus.PENDING)

    await api.plan_series(organiser, groupId=str(group.id))
    await advance_weeks(1)

    assert await list_recipient_ids(database, NotificationKind.GROUP_RUN_PLANNED) == [member.id]


async def test_restricting_a_run_requires_confirmation(api, organiser, group):
    run = await api.plan_run(organiser, groupId=str(group.id))

    response = await api.update_run(organiser, run, isMembersOnly=True)

    assert get_error(response) == (409, "confirmation_required")


async def test_restricting_a_run_replaces_non_members_with_waitlisted_members(
    api, database, organiser, runner, group, create_member
):
    run = await api.plan_run(organiser, groupId=str(group.id), capacity=2)
    member = await create_member()
    await api.join_run(runner, run)
    await api.join_waitlist(await create_user(database), run)
    await api.join_waitlist(member, run)

    await api.update_run(organiser, run, **CONFIRMED_RESTRICTION)

    assert await get_participant_ids(database, run) == {organiser.id, member.id}


async def test_restricting_a_run_notifies_non_members(api, database, organiser, runner, group):
    run = await api.plan_run(organiser, groupId=str(group.id))
    await api.join_run(runner, run)

    await api.update_run(organiser, run, **CONFIRMED_RESTRICTION)

    assert await list_recipient_ids(database, NotificationKind.REMOVED_FROM_RUN) == [runner.id]


async def test_restricting_one_occurrence_restricts_the_series(
    api, database, organiser, group, advance_weeks
):
    runs = await api.plan_series(organiser, groupId=str(group.id))

    await api.update_run(organiser, runs[3], **CONFIRMED_RESTRICTION)
    await advance_weeks(1)

    assert [run.is_members_only for run in await list_runs(database)] == [True] * 9


async def test_another_admin_can_take_over_a_run(api, organiser, group, create_member):
    run = await api.plan_run(organiser, groupId=str(group.id))
    admin = await create_member(is_admin=True)

    await api.take_over_run(admin, run)

    detail = await api.get_run(admin, run)
    assert (detail["canManage"], detail["participantCount"]) == (True, 2)


async def test_new_organiser_replaces_the_former_one_on_a_full_run(
    api, database, organiser, runner, group, create_member
):
    run = await api.plan_run(organiser, groupId=str(group.id), capacity=2)
    await api.join_run(runner, run)
    admin = await create_member(is_admin=True)

    await api.take_over_run(admin, run)

    assert await get_participant_ids(database, run) == {admin.id, runner.id}


async def test_taking_over_the_following_runs_includes_new_occurrences(
    api, database, organiser, group, create_member, advance_weeks
):
    runs = await api.plan_series(organiser, groupId=str(group.id))
    admin = await create_member(is_admin=True)

    await api.take_over_run(admin, runs[1], scope="this_and_following")
    await advance_weeks(1)

    organiser_ids = [run.organiser_id for run in await list_runs(database)]
    assert organiser_ids == [organiser.id] + [admin.id] * 8


async def test_take_over_run_returns_403_for_a_member(api, organiser, group, create_member):
    run = await api.plan_run(organiser, groupId=str(group.id))

    assert get_error(await api.take_over_run(await create_member(), run)) == (
        403,
        "not_group_admin",
    )


async def test_transfer_group_runs_includes_new_occurrences(
    api, database, organiser, group, create_member, advance_weeks
):
    await api.plan_series(organiser, groupId=str(group.id))
    admin = await create_member(is_admin=True)

    async with database.session_factory.begin() as session:
        await transfer_group_runs(session, group.id, organiser.id, admin.id)
    await advance_weeks(1)

    assert await database.fetch_all(select(Run.organiser_id)) == [admin.id] * 9


@pytest.mark.parametrize("is_members_only", [True, False])
async def test_former_member_is_withdrawn_from_members_only_runs_alone(
    api, database, organiser, group, create_member, is_members_only
):
    run = await api.plan_run(organiser, groupId=str(group.id), isMembersOnly=is_members_only)
    member = await create_member()
    await api.join_run(member, run)

    async with database.session_factory.begin() as session:
        await remove_user_from_members_only_runs(session, group.id, member.id)

    assert (member.id not in await get_participant_ids(database, run)) == is_members_only


async def test_cancel_group_runs_ends_the_series(api, database, organiser, group, advance_weeks):
    await api.plan_series(organiser, groupId=str(group.id))

    async with database.session_factory.begin() as session:
        await cancel_group_runs(session, group, organiser.id)
    await advance_weeks(1)

    assert await database.fetch_all(select(Run.status)) == [RunStatus.CANCELLED] * 8
