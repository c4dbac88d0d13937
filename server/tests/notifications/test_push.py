from dataclasses import replace
from unittest.mock import AsyncMock

import pytest

from pacefolk.core.push import PushDeliveryError
from pacefolk.notifications.models import NotificationKind as Kind
from pacefolk.notifications.push import send_pending_pushes
from tests.factories.notifications import notify_user
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_auth_headers, create_user

DEVICE = {"token": "device-token"}


@pytest.fixture
async def user(database):
    return await create_user(database)


@pytest.fixture
async def headers(client, database, user):
    headers = await build_auth_headers(database, user)
    await client.put("/me/push-device", json=DEVICE, headers=headers)
    return headers


@pytest.fixture
async def run(database, user, headers):
    """A run with a pending push message for user."""
    run = await create_run(database)
    await notify_user(database, user, Kind.RUN_CHANGED, run=run)
    return run


@pytest.fixture
def context(task_context):
    return replace(task_context, push_sender=AsyncMock())


def list_sent_pushes(context):
    calls = context.push_sender.send_message.await_args_list
    return [(call.args[0], call.args[1].path) for call in calls]


async def test_notification_is_pushed_once(context, run):
    await send_pending_pushes(context)
    await send_pending_pushes(context)

    assert list_sent_pushes(context) == [(["device-token"], f"runs/{run.id}")]


async def test_failed_push_is_retried(context, run):
    context.push_sender.send_message.side_effect = [PushDeliveryError("status=503"), None]

    for _ in range(3):
        await send_pending_pushes(context)

    assert len(list_sent_pushes(context)) == 2


async def test_signed_out_device_gets_no_push(client, context, headers, run):
    await client.delete("/sessions/current", headers=headers)

    await send_pending_pushes(context)

    assert list_sent_pushes(context) == []


async def test_device_taken_over_by_another_user_gets_no_push(client, database, context, run):
    await client.put("/me/push-device", json=DEVICE, headers=await create_auth_headers(database))

    await send_pending_pushes(context)

    assert list_sent_pushes(context) == []


async def test_hidden_run_is_not_pushed(database, context, user, headers):
    hidden_run = await create_run(database, is_members_only=True)
    await notify_user(database, user, Kind.RUN_CHANGED, run=hidden_run)

    await send_pending_pushes(context)

    assert list_sent_pushes(context) == []
