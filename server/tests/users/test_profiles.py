import pytest
from sqlalchemy import select

from pacefolk.notifications.models import Notification, NotificationKind
from tests.factories.groups import create_group, create_membership
from tests.factories.organisations import create_organisation
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_user
from tests.responses import get_error, get_item_ids


@pytest.fixture
async def viewer(database):
    return await create_user(database)


@pytest.fixture
async def headers(database, viewer):
    return await build_auth_headers(database, viewer)


@pytest.fixture
async def user(database):
    return await create_user(database)


async def test_repeated_follow_counts_once(client, headers, user):
    await client.put(f"/users/{user.id}/follow", headers=headers)
    await client.put(f"/users/{user.id}/follow", headers=headers)

    profile = (await client.get(f"/users/{user.id}", headers=headers)).json()

    assert (profile["followerCount"], profile["isFollowed"]) == (1, True)


async def test_follow_notifies_the_followed_user(client, database, headers, user):
    await client.put(f"/users/{user.id}/follow", headers=headers)

    [notification] = await database.fetch_all(select(Notification))

    assert notification.kind == NotificationKind.NEW_FOLLOWER
    assert notification.recipient_id == user.id


async def test_following_again_creates_no_second_notification(client, database, headers, user):
    await client.put(f"/users/{user.id}/follow", headers=headers)
    await client.delete(f"/users/{user.id}/follow", headers=headers)

    await client.put(f"/users/{user.id}/follow", headers=headers)

    assert len(await database.fetch_all(select(Notification))) == 1


async def test_unfollow_removes_the_follower(client, headers, user):
    await client.put(f"/users/{user.id}/follow", headers=headers)

    await client.delete(f"/users/{user.id}/follow", headers=headers)

    assert get_item_ids(await client.get(f"/users/{user.id}/followers", headers=headers)) == []


async def test_follow_returns_422_for_the_viewer(client, headers, viewer):
    response = await client.put(f"/users/{viewer.id}/follow", headers=headers)

    assert get_error(response) == (422, "invalid_request")


async def test_following_lists_users_and_organisations_newest_first(
    client, database, headers, viewer, user
):
    organisation = await create_organisation(database)
    await client.put(f"/users/{user.id}/follow", headers=headers)
    await client.put(f"/organisations/{organisation.id}/follow", headers=headers)

    response = await client.get(f"/users/{viewer.id}/following", headers=headers)

    newest_item, oldest_item = response.json()["items"]
    assert newest_item["organisation"]["id"] == str(organisation.id)
    assert oldest_item["user"]["id"] == str(user.id)


async def test_profile_runs_exclude_members_only_runs_even_for_a_member(
    client, database, headers, viewer, user
):
    group = await create_group(database, admin=user)
    await create_membership(database, group, viewer)
    await create_run(database, organiser=user, group_id=group.id, is_members_only=True)
    public_run = await create_run(database, organiser=user)

    response = await client.get(f"/users/{user.id}/runs", headers=headers)

    assert get_item_ids(response) == [str(public_run.id)]


async def test_profile_runs_exclude_runs_that_the_user_only_joined(client, database, headers, user):
    await create_run(database, participants=[user])

    assert get_item_ids(await client.get(f"/users/{user.id}/runs", headers=headers)) == []
