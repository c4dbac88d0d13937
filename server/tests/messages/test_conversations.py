from datetime import timedelta

import pytest
from sqlalchemy import delete, select, update

from pacefolk.accounts.models import Account
from pacefolk.core.clock import get_current_time
from pacefolk.groups.models import Membership
from pacefolk.messages.models import Message
from tests.factories.groups import create_group, create_membership
from tests.factories.messages import create_message
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_block, create_user
from tests.responses import get_error, get_item_ids


@pytest.fixture
def get_as(client, database):
    async def send_request(user, path, **params):
        return await client.get(
            path, params=params, headers=await build_auth_headers(database, user)
        )

    return send_request


async def mark_read(client, database, user, message):
    return await client.put(
        f"/conversations/{message.sender_id}/read-marker",
        json={"messageId": str(message.id)},
        headers=await build_auth_headers(database, user),
    )


async def test_conversation_has_last_message_and_unread_count(get_as, database, sender, recipient):
    await create_message(database, recipient, sender)
    await create_message(database, sender, recipient)
    await create_message(database, sender, recipient, text="Last")

    [item] = (await get_as(recipient, "/conversations")).json()["items"]

    summary = item["peer"]["displayName"], item["lastMessage"]["text"], item["unreadCount"]
    assert summary == ("Sender", "Last", 2)


async def test_conversations_page_by_latest_message(get_as, database, sender):
    peers = [await create_user(database) for _ in range(3)]
    for peer in [*peers, peers[0]]:
        await create_message(database, sender, peer)

    first_page = (await get_as(sender, "/conversations", limit=2)).json()
    second_page = (await get_as(sender, "/conversations", cursor=first_page["nextCursor"])).json()

    peer_ids = [item["peer"]["id"] for item in first_page["items"] + second_page["items"]]
    assert peer_ids == [str(peers[index].id) for index in (0, 2, 1)]


async def test_thread_keeps_send_order_when_clock_goes_back(
    get_as, database, sender, recipient, time_machine
):
    first = await create_message(database, sender, recipient)
    time_machine.move_to(get_current_time() - timedelta(seconds=30))
    second = await create_message(database, recipient, sender)

    response = await get_as(sender, f"/conversations/{recipient.id}/messages")

    assert get_item_ids(response) == [str(second.id), str(first.id)]


async def test_thread_pages_to_older_messages(get_as, database, sender, recipient):
    messages = [await create_message(database, sender, recipient) for _ in range(3)]
    path = f"/conversations/{recipient.id}/messages"

    cursor = (await get_as(sender, path, limit=2)).json()["nextCursor"]

    assert get_item_ids(await get_as(sender, path, cursor=cursor)) == [str(messages[0].id)]


async def test_thread_excludes_messages_of_other_users(get_as, database, sender, recipient):
    await create_message(database, sender, recipient)

    response = await get_as(await create_user(database), f"/conversations/{sender.id}/messages")

    assert get_item_ids(response) == []


async def test_read_marker_leaves_later_messages_unread(
    client, get_as, database, sender, recipient
):
    messages = [await create_message(database, sender, recipient) for _ in range(3)]

    await mark_read(client, database, recipient, messages[1])

    assert (await get_as(recipient, "/conversations/unread-count")).json() == {"count": 1}


async def test_read_marker_returns_404_for_foreign_message(client, database, sender, recipient):
    message = await create_message(database, sender, recipient)

    response = await mark_read(client, database, await create_user(database), message)

    assert get_error(response) == (404, "not_found")


async def test_block_hides_conversation_from_both_users(get_as, database, sender, recipient):
    await create_message(database, sender, recipient)
    await create_block(database, recipient, sender)

    responses = [await get_as(user, "/conversations") for user in (sender, recipient)]

    assert [get_item_ids(response) for response in responses] == [[], []]


async def test_block_hides_thread(get_as, database, sender, recipient):
    await create_block(database, recipient, sender)

    response = await get_as(sender, f"/conversations/{recipient.id}/messages")

    assert get_error(response) == (404, "not_found")


async def test_unread_count_excludes_blocked_sender(get_as, database, sender, recipient):
    await create_message(database, sender, recipient)
    await create_block(database, recipient, sender)

    assert (await get_as(recipient, "/conversations/unread-count")).json() == {"count": 0}


async def test_removed_message_is_not_the_last_message(get_as, database, sender, recipient):
    await create_message(database, sender, recipient, text="Kept")
    removed = await create_message(database, sender, recipient)
    await database.execute(
        update(Message).where(Message.id == removed.id).values(removed_at=get_current_time())
    )

    [item] = (await get_as(recipient, "/conversations")).json()["items"]

    assert item["lastMessage"]["text"] == "Kept"


async def test_account_deletion_deletes_messages(database, sender, recipient):
    await create_message(database, sender, recipient)
    await create_message(database, recipient, sender)

    await database.execute(delete(Account).where(Account.id == sender.id))

    assert await database.fetch_all(select(Message)) == []


async def test_message_shows_its_run(get_as, database, sender, recipient):
    run = await create_run(database, organiser=recipient, title="Hill repeats")
    await create_message(database, sender, recipient, subject={"kind": "run", "id": run.id})

    [item] = (await get_as(recipient, f"/conversations/{sender.id}/messages")).json()["items"]

    assert item["subject"]["title"] == "Hill repeats"


async def test_subject_is_hidden_after_leaving_its_group(get_as, database, sender, recipient):
    group = await create_group(database, admin=recipient)
    await create_membership(database, group, sender)
    run = await create_run(database, organiser=recipient, group_id=group.id, is_members_only=True)
    await create_message(database, sender, recipient, subject={"kind": "run", "id": run.id})
    await database.execute(delete(Membership).where(Membership.user_id == sender.id))

    [item] = (await get_as(sender, f"/conversations/{recipient.id}/messages")).json()["items"]

    assert item["subject"] is None


async def test_subject_hidden_from_sender_is_not_stored(database, sender, recipient):
    group = await create_group(database, admin=recipient)
    run = await create_run(database, organiser=recipient, group_id=group.id, is_members_only=True)

    await create_message(database, sender, recipient, subject={"kind": "run", "id": run.id})

    assert await database.fetch_all(select(Message.run_id)) == [None]
