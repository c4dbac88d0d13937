from datetime import timedelta

import pytest
from sqlalchemy import update

from pacefolk.core.clock import get_current_time
from pacefolk.groups.models import Group, MembershipStatus
from pacefolk.notifications.models import NotificationKind
from pacefolk.runs.models import Run, RunStatus
from pacefolk.runs.tasks import extend_run_series
from tests.factories.groups import create_group, create_membership
from tests.factories.towns import create_town
from tests.groups.support import build_group_body
from tests.responses import get_error, get_item_ids
from tests.runs.support import list_recipient_ids, list_runs


async def test_creator_is_the_first_admin(api, non_member):
    created = await api.send_request(non_member, "POST", "/groups", build_group_body())

    response = await api.send_request(non_member, "GET", "/me/admin-groups")

    assert response.json() == [created.json()]


@pytest.mark.parametrize(
    "overrides", [{"name": "   "}, {"name": "a" * 61}, {"level": 6}, {"activity": "golf"}]
)
async def test_create_group_returns_422_for_an_invalid_field(api, non_member, overrides):
    response = await api.send_request(non_member, "POST", "/groups", build_group_body(**overrides))

    assert get_error(response) == (422, "invalid_request")


async def test_update_group_moves_it_to_the_town(api, database, admin):
    town = await create_town(database)

    await api.update_group(admin, townId=town.id)

    detail = await api.get_group(admin)
    assert (detail["townName"], detail["lat"]) == (town.name, town.lat)


async def test_update_group_returns_403_for_a_member(api, member):
    assert get_error(await api.update_group(member)) == (403, "not_group_admin")


async def test_disabling_approval_without_confirmation_changes_nothing(api, admin, non_member):
    await api.join_group(non_member)

    response = await api.update_group(admin, requiresApproval=False)

    assert get_error(response) == (409, "confirmation_required")
    assert (await api.get_group(admin))["requiresApproval"]


async def test_disabling_approval_admits_the_pending_requests(api, admin, non_member):
    await api.join_group(non_member)

    await api.update_group(admin, requiresApproval=False, isAdmissionConfirmed=True)

    assert await api.get_viewer_status(non_member) == "member"


async def test_member_count_includes_only_members(api, create_member, non_member):
    for status in MembershipStatus:
        await create_member(status=status)

    assert (await api.get_group(non_member))["memberCount"] == 2


async def test_next_run_of_a_non_member_is_the_next_public_run(api, non_member, create_group_run):
    await create_group_run()
    public_run = await create_group_run(
        is_members_only=False, starts_at=get_current_time() + timedelta(days=3)
    )

    assert (await api.get_group(non_member))["nextRun"]["id"] == str(public_run.id)


async def test_get_group_returns_404_after_moderation(api, database, admin):
    await database.execute(update(Group).values(removed_at=get_current_time()))

    assert get_error(await api.send_group_request(admin, "GET")) == (404, "not_found")


async def test_own_groups_lists_memberships_then_requests(api, database, admin, non_member):
    group_ids = {}
    for name, status in zip("ABCD", MembershipStatus, strict=True):
        group = await create_group(database, admin=admin, name=name)
        await create_membership(database, group, non_member, status=status)
        group_ids[status] = str(group.id)

    response = await api.send_request(non_member, "GET", "/me/groups")

    assert get_item_ids(response) == [group_ids["member"], group_ids["pending"]]


async def test_delete_group_notifies_the_other_members(api, database, admin, member):
    await api.delete_group(admin)

    assert await list_recipient_ids(database, NotificationKind.GROUP_DELETED) == [member.id]


async def test_delete_group_cancels_its_future_runs(api, database, admin, create_group_run):
    run = await create_group_run(is_members_only=False)

    await api.delete_group(admin)

    assert (await database.get(Run, run.id)).status == RunStatus.CANCELLED


async def test_delete_group_notifies_participants(api, database, admin, member, create_group_run):
    await create_group_run(participants=[member])

    await api.delete_group(admin)

    assert await list_recipient_ids(database, NotificationKind.RUN_CANCELLED) == [member.id]


async def test_delete_group_ends_its_series(
    api, database, group, admin, task_context, time_machine
):
    expected_runs = await api.plan_series(admin, groupId=str(group.id))
    await api.delete_group(admin)
    time_machine.move_to(get_current_time() + timedelta(weeks=2))

    await extend_run_series(task_context)

    assert len(await list_runs(database)) == len(expected_runs)


@pytest.mark.parametrize("day_offset", [-2, 2])
async def test_delete_group_keeps_members_only_runs_hidden(
    api, admin, non_member, create_group_run, day_offset
):
    run = await create_group_run(starts_at=get_current_time() + timedelta(days=day_offset))

    await api.delete_group(admin)

    assert (await api.get_run(non_member, run))["code"] == "not_found"
