from dataclasses import replace
from unittest.mock import AsyncMock

import pytest

from pacefolk.core.push import PushDeliveryError, PushMessage
from pacefolk.notifications.message_push import send_pending_message_pushes
from tests.factories.messages import create_message
from tests.factories.users import build_auth_headers, create_block, create_user


@pytest.fixture
async def sender(database):
    return await create_user(database, display_name="Oskar Berglund")


@pytest.fixture
async def recipient(database):
    return await create_user(database)


@pytest.fixture(autouse=True)
async def headers(client, database, recipient):
    headers = await build_auth_headers(database, recipient)
    await client.put("/me/push-device", json={"token": "device-token"}, headers=headers)
    return headers


@pytest.fixture
def context(task_context):
    return replace(task_context, push_sender=AsyncMock())


async def test_message_is_pushed_once(context, database, sender, recipient):
    message = await create_message(database, sender, recipient, text="See you at six")

    await send_pending_message_pushes(context)
    await send_pending_message_pushes(context)

    context.push_sender.send_message.assert_awaited_once_with(
        ["device-token"],
        PushMessage(str(message.id), "Oskar Berglund", "See you at six", f"messages/{sender.id}"),
    )


async def test_failed_message_push_is_retried(context, database, sender, recipient):
    await create_message(database, sender, recipient)
    context.push_sender.send_message.side_effect = [PushDeliveryError("status=503"), None]

    for _ in range(3):
        await send_pending_message_pushes(context)

    assert context.push_sender.send_message.await_count == 2


async def test_read_message_is_not_pushed(client, context, database, headers, sender, recipient):
    message = await create_message(database, sender, recipient)
    path = f"/conversations/{sender.id}/read-marker"
    await client.put(path, json={"messageId": str(message.id)}, headers=headers)

    await send_pending_message_pushes(context)

    context.push_sender.send_message.assert_not_awaited()


async def test_message_of_a_blocked_sender_is_not_pushed(context, database, sender, recipient):
    await create_message(database, sender, recipient)
    await create_block(database, recipient, sender)

    await send_pending_message_pushes(context)

    context.push_sender.send_message.assert_not_awaited()


async def test_message_is_not_pushed_when_the_kind_is_disabled(
    client, context, database, headers, sender, recipient
):
    path = "/me/notification-preferences/message_received"
    await client.put(path, json={"isEnabled": False}, headers=headers)
    await create_message(database, sender, recipient)

    await send_pending_message_pushes(context)

    context.push_sender.send_message.assert_not_awaited()
