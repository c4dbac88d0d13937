import asyncio

import pytest
from sqlalchemy import delete, select

from pacefolk.accounts.models import Account
from pacefolk.comments.models import Comment
from pacefolk.core.clock import get_current_time
from pacefolk.notifications.models import Notification
from tests.factories.comments import create_comment
from tests.factories.groups import create_group
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_auth_headers, create_block, create_user
from tests.responses import get_error, get_item_ids


@pytest.fixture
async def organiser(database):
    return await create_user(database)


@pytest.fixture
async def author(database):
    return await create_user(database)


@pytest.fixture
async def run(database, organiser, author):
    return await create_run(database, organiser=organiser, participants=[author])


async def post_comment(client, database, run, user, text="See you there"):
    body = {"clientId": "client-id", "text": text}
    headers = await build_auth_headers(database, user)
    return await client.post(f"/runs/{run.id}/comments", json=body, headers=headers)


async def list_comments(client, database, run, user, **params):
    headers = await build_auth_headers(database, user)
    return await client.get(f"/runs/{run.id}/comments", params=params, headers=headers)


async def delete_comment(client, database, comment, user):
    headers = await build_auth_headers(database, user)
    return await client.delete(f"/runs/{comment.run_id}/comments/{comment.id}", headers=headers)


async def test_create_comment_stores_trimmed_text(client, database, run, author):
    await post_comment(client, database, run, author, "  <b>Hej</b> 🏃\n")

    response = await list_comments(client, database, run, author)
    assert [item["text"] for item in response.json()["items"]] == ["<b>Hej</b> 🏃"]


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("a" * 1000, 201), ("a" * 1001, 422), (" \n", 422), ("a\0", 422)],
    ids=["longest", "too_long", "blank", "nul"],
)
async def test_create_comment_validates_text(client, database, run, author, text, expected_status):
    response = await post_comment(client, database, run, author, text)

    assert response.status_code == expected_status


async def test_concurrent_resends_store_one_comment(client, database, run, author):
    responses = await asyncio.gather(
        *(post_comment(client, database, run, author) for _ in range(4))
    )

    [comment] = await database.fetch_all(select(Comment))
    assert {response.json()["id"] for response in responses} == {str(comment.id)}


async def test_resent_comment_notifies_other_participants_once(
    client, database, run, author, organiser
):
    await post_comment(client, database, run, author)
    await post_comment(client, database, run, author)

    assert await database.fetch_all(select(Notification.recipient_id)) == [organiser.id]


async def test_create_comment_returns_404_for_hidden_run(client, database, organiser, author):
    group = await create_group(database, admin=organiser)
    run = await create_run(database, organiser=organiser, group_id=group.id, is_members_only=True)

    assert get_error(await post_comment(client, database, run, author)) == (404, "not_found")


async def test_list_comments_returns_404_for_hidden_run(client, database, organiser, author):
    group = await create_group(database, admin=organiser)
    run = await create_run(database, organiser=organiser, group_id=group.id, is_members_only=True)

    assert get_error(await list_comments(client, database, run, author)) == (404, "not_found")


async def test_list_comments_pages_newest_first(client, database, run, author):
    comments = [await create_comment(database, run, author) for _ in range(3)]

    first_page = await list_comments(client, database, run, author, limit=2)
    cursor = first_page.json()["nextCursor"]
    second_page = await list_comments(client, database, run, author, cursor=cursor)

    expected_ids = [str(comment.id) for comment in reversed(comments)]
    assert get_item_ids(first_page) + get_item_ids(second_page) == expected_ids


async def test_total_count_covers_every_page(client, database, run, author):
    for _ in range(3):
        await create_comment(database, run, author)

    response = await list_comments(client, database, run, author, limit=1)

    assert response.json()["totalCount"] == 3


async def test_list_comments_hides_blocked_author(client, database, run, author, organiser):
    await create_comment(database, run, author)
    await create_block(database, author, organiser)

    response = await list_comments(client, database, run, organiser)

    assert response.json() == {"items": [], "nextCursor": None, "totalCount": 0}


async def test_list_comments_hides_removed_comment(client, database, run, author):
    await create_comment(database, run, author, removed_at=get_current_time())

    assert get_item_ids(await list_comments(client, database, run, author)) == []


async def test_comment_of_deleted_account_stays_anonymised(
    client, database, run, author, organiser
):
    await create_comment(database, run, author, text="Still here")
    await database.execute(delete(Account).where(Account.id == author.id))

    [item] = (await list_comments(client, database, run, organiser)).json()["items"]

    assert (item["text"], item["author"]) == ("Still here", None)


async def test_author_deletes_comment(client, database, run, author):
    comment = await create_comment(database, run, author)

    await delete_comment(client, database, comment, author)

    assert await database.get(Comment, comment.id) is None


async def test_organiser_deletes_comment(client, database, run, author, organiser):
    comment = await create_comment(database, run, author)

    await delete_comment(client, database, comment, organiser)

    assert await database.get(Comment, comment.id) is None


async def test_delete_comment_returns_403_for_other_user(client, database, run, author):
    comment = await create_comment(database, run, author)

    response = await client.delete(
        f"/runs/{run.id}/comments/{comment.id}", headers=await create_auth_headers(database)
    )

    assert get_error(response) == (403, "forbidden")


async def test_delete_comment_returns_404_through_another_run(client, database, run, author):
    comment = await create_comment(database, run, author)
    other_organiser = await create_user(database)
    other_run = await create_run(database, organiser=other_organiser)

    response = await client.delete(
        f"/runs/{other_run.id}/comments/{comment.id}",
        headers=await build_auth_headers(database, other_organiser),
    )

    assert get_error(response) == (404, "not_found")
