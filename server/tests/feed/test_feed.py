from datetime import timedelta

import pytest
from sqlalchemy import update

from pacefolk.core.clock import get_current_time
from pacefolk.follows.models import Follow
from pacefolk.groups.models import MembershipStatus
from pacefolk.runs.models import Run, RunStatus
from tests.factories.groups import create_group, create_membership
from tests.factories.organisations import create_organisation
from tests.factories.posts import create_post
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_block, create_user
from tests.responses import get_error, get_item_ids
from tests.runs.support import build_run_body


@pytest.fixture
async def followed(database, viewer):
    user = await create_user(database, display_name="Anaïs Bernard")
    await database.add(Follow(follower_id=viewer.id, user_id=user.id))
    return user


@pytest.fixture
async def followed_club(database, viewer):
    club = await create_organisation(database)
    await database.add(Follow(follower_id=viewer.id, organisation_id=club.id))
    return club


@pytest.fixture
def get_feed(client, headers):
    return lambda **params: client.get("/feed", headers=headers, params=params)


@pytest.fixture
async def series(client, database, followed):
    headers = await build_auth_headers(database, followed)
    response = await client.post("/runs", headers=headers, json=build_run_body(isWeekly=True))
    return response.json()


async def test_lists_posts_and_runs_newest_first(database, viewer, followed, get_feed):
    followed_post = await create_post(database, author=followed)
    run = await create_run(database, organiser=followed)
    own_post = await create_post(database, author=viewer)

    assert get_item_ids(await get_feed()) == [str(own_post.id), str(run.id), str(followed_post.id)]


async def test_omits_users_who_are_not_followed(database, get_feed):
    unfollowed_user = await create_user(database)
    await create_post(database, author=unfollowed_user)
    await create_run(database, organiser=unfollowed_user)

    assert get_item_ids(await get_feed()) == []


async def test_names_only_the_organisation_as_author(database, followed_club, get_feed):
    manager = await create_user(database)
    await create_post(database, author=manager, organisation_id=followed_club.id)
    await create_run(database, organiser=manager, organisation_id=followed_club.id)

    authors = [item["author"] for item in (await get_feed()).json()["items"]]

    assert [(author["organisation"]["id"], author["user"]) for author in authors] == [
        (str(followed_club.id), None)
    ] * 2


async def test_omits_organisation_posts_of_a_followed_manager(database, followed, get_feed):
    club = await create_organisation(database, manager=followed)
    await create_post(database, author=followed, organisation_id=club.id)

    assert get_item_ids(await get_feed()) == []


async def test_lists_members_only_run_for_a_member(database, viewer, get_feed):
    group = await create_group(database, admin=await create_user(database))
    await create_membership(database, group, viewer)
    run = await create_run(database, group_id=group.id, is_members_only=True)

    assert get_item_ids(await get_feed()) == [str(run.id)]


@pytest.mark.parametrize("status", [None, MembershipStatus.PENDING, MembershipStatus.REJECTED])
async def test_omits_members_only_run_for_a_non_member_follower(
    database, viewer, followed, get_feed, status
):
    group = await create_group(database, admin=followed)
    if status:
        await create_membership(database, group, viewer, status=status)
    public_run = await create_run(database, organiser=followed, group_id=group.id)
    await create_run(database, organiser=followed, group_id=group.id, is_members_only=True)

    assert get_item_ids(await get_feed()) == [str(public_run.id)]


async def test_lists_a_run_with_two_sources_once(database, viewer, followed, get_feed):
    group = await create_group(database, admin=followed)
    await create_membership(database, group, viewer)
    run = await create_run(database, organiser=followed, group_id=group.id)

    assert get_item_ids(await get_feed()) == [str(run.id)]


async def test_lists_a_weekly_series_once(series, get_feed):
    [item] = (await get_feed()).json()["items"]

    assert (item["run"]["id"], item["isWeekly"]) == (series["id"], True)


async def test_series_keeps_its_position_when_the_next_run_changes(database, series, get_feed):
    [original] = (await get_feed()).json()["items"]
    await database.execute(update(Run).values(created_at=get_current_time()))
    await database.execute(
        update(Run).where(Run.id == series["id"]).values(status=RunStatus.CANCELLED)
    )

    [item] = (await get_feed()).json()["items"]

    assert item["run"]["id"] != series["id"]
    assert (item["id"], item["createdAt"]) == (original["id"], original["createdAt"])


async def test_omits_runs_that_have_started(database, followed, get_feed):
    starts_at = get_current_time() - timedelta(minutes=1)
    await create_run(database, organiser=followed, starts_at=starts_at)

    assert get_item_ids(await get_feed()) == []


async def test_omits_a_user_who_blocks_the_viewer(database, viewer, followed, get_feed):
    await create_post(database, author=followed)
    await create_run(database, organiser=followed)
    await create_block(database, followed, viewer)

    assert get_item_ids(await get_feed()) == []


async def test_omits_a_removed_post(database, followed, get_feed):
    await create_post(database, author=followed, removed_at=get_current_time())

    assert get_item_ids(await get_feed()) == []


async def test_pages_through_items_with_the_same_time(database, followed, get_feed):
    created_at = get_current_time()
    rows = [await create_post(database, author=followed, created_at=created_at) for _ in range(5)]
    rows += [await create_run(database, organiser=followed, created_at=created_at) for _ in "ab"]

    response = await get_feed(limit=2)
    item_ids = get_item_ids(response)
    while cursor := response.json()["nextCursor"]:
        response = await get_feed(limit=2, cursor=cursor)
        item_ids += get_item_ids(response)

    assert item_ids == sorted((str(row.id) for row in rows), reverse=True)


async def test_refuses_a_malformed_cursor(get_feed):
    assert get_error(await get_feed(cursor="nonsense")) == (422, "invalid_request")
