import pytest
from sqlalchemy import delete, update

from pacefolk.groups.models import Group, Membership
from pacefolk.notifications.models import NotificationKind as Kind
from tests.factories.groups import create_group, create_membership
from tests.factories.notifications import list_notifications, notify_user
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_block, create_user


@pytest.fixture
async def admin(database):
    return await create_user(database)


@pytest.fixture
async def group(database, admin):
    return await create_group(database, admin=admin)


@pytest.fixture
async def member(database, group):
    user = await create_user(database)
    await create_membership(database, group, user)
    return user


@pytest.fixture
async def run(database, admin, group):
    return await create_run(database, organiser=admin, group_id=group.id, is_members_only=True)


async def remove_member(database, member):
    await database.execute(delete(Membership).where(Membership.user_id == member.id))


async def test_member_sees_a_members_only_run(client, database, member, run):
    await notify_user(database, member, Kind.GROUP_RUN_PLANNED, run=run)

    assert len(await list_notifications(client, database, member)) == 1


async def test_former_member_does_not_see_a_members_only_run(client, database, member, run):
    await notify_user(database, member, Kind.GROUP_RUN_PLANNED, run=run)

    await remove_member(database, member)

    assert await list_notifications(client, database, member) == []


async def test_unread_count_excludes_a_hidden_run(client, database, member, run):
    await notify_user(database, member, Kind.GROUP_RUN_PLANNED, run=run)
    await remove_member(database, member)

    response = await client.get(
        "/notifications/unread-count", headers=await build_auth_headers(database, member)
    )

    assert response.json() == {"count": 0}


@pytest.mark.parametrize("kind", [Kind.REMOVED_FROM_RUN, Kind.RUN_CANCELLED])
async def test_notice_of_a_hidden_run_has_no_path(client, database, member, run, kind):
    await notify_user(database, member, kind, run=run)

    await remove_member(database, member)

    assert [item["path"] for item in await list_notifications(client, database, member)] == [None]


async def test_notice_outlives_a_deleted_group(client, database, member, group):
    await notify_user(database, member, Kind.GROUP_DELETED, group=group)

    await database.execute(delete(Group))

    [item] = await list_notifications(client, database, member)
    assert item["title"] == "Skatås Trail Crew has closed"


async def test_former_admin_does_not_see_a_membership_request(
    client, database, admin, member, group
):
    await notify_user(database, admin, Kind.MEMBERSHIP_REQUESTED, actor_id=member.id, group=group)

    await database.execute(update(Membership).values(is_admin=False))

    assert await list_notifications(client, database, admin) == []


@pytest.mark.parametrize("is_actor_blocker", [True, False])
async def test_block_hides_an_earlier_notification(
    client, database, admin, member, run, is_actor_blocker
):
    await notify_user(database, admin, Kind.RUN_COMMENT, actor_id=member.id, run=run)

    await create_block(database, *((member, admin) if is_actor_blocker else (admin, member)))

    assert await list_notifications(client, database, admin) == []


async def test_cancellation_arrives_despite_a_block(client, database, admin, member):
    personal_run = await create_run(database, organiser=admin)
    await create_block(database, member, admin)

    await notify_user(database, member, Kind.RUN_CANCELLED, actor_id=admin.id, run=personal_run)

    assert len(await list_notifications(client, database, member)) == 1
