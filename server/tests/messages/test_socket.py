import asyncio
import logging
from uuid import uuid4

import pytest
from sqlalchemy import delete, select
from websockets.exceptions import ConnectionClosed

from pacefolk.accounts.models import AccountSession
from pacefolk.messages import sending
from pacefolk.messages.frames import MAX_FRAME_LENGTH
from pacefolk.messages.models import Message
from pacefolk.realtime.events import NotificationNewEvent
from pacefolk.realtime.hub import CloseCode
from pacefolk.realtime.publishing import open_publishing_session_factory, queue_event
from tests.factories.groups import create_group
from tests.factories.messages import build_send_event, create_message
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_block, create_user
from tests.messages.sockets import (
    connect_user,
    connect_with_token,
    receive_close_code,
    receive_event,
    send_frame,
    serve_app,
)
from tests.polling import wait_until


@pytest.fixture(scope="module")
async def served_app(settings):
    async with serve_app(settings) as app:
        await wait_until(lambda: app.state.event_hub.is_listening)
        yield app


@pytest.fixture
async def sender_socket(served_app, database, sender):
    async with connect_user(served_app.state.port, database, sender) as connection:
        yield connection


@pytest.fixture
async def recipient_socket(served_app, database, recipient):
    async with connect_user(served_app.state.port, database, recipient) as connection:
        yield connection


async def test_ack_names_a_committed_message(database, sender_socket, recipient):
    reply = await send_frame(sender_socket, build_send_event(recipient))

    [message] = await database.fetch_all(select(Message))
    assert (reply["type"], reply["message"]["id"]) == ("message.ack", str(message.id))


async def test_events_carry_the_message_as_the_thread_lists_it(
    client, database, sender, sender_socket, recipient, recipient_socket
):
    ack = await send_frame(sender_socket, build_send_event(recipient))
    event = await receive_event(recipient_socket, "message.new")

    response = await client.get(
        f"/conversations/{recipient.id}/messages",
        headers=await build_auth_headers(database, sender),
    )
    assert [ack["message"], event["message"]] == response.json()["items"] * 2


async def test_recipient_receives_message(sender_socket, recipient_socket, recipient):
    await send_frame(sender_socket, build_send_event(recipient, text=" Hej 🏃 "))

    event = await receive_event(recipient_socket, "message.new")

    assert event["message"]["text"] == "Hej 🏃"


async def test_other_device_of_sender_receives_message(database, sender_socket, sender, recipient):
    message = await create_message(database, sender, recipient)

    event = await receive_event(sender_socket, "message.new")

    assert event["message"]["id"] == str(message.id)


async def test_third_user_receives_no_foreign_message(
    database, sender, recipient, recipient_socket
):
    await create_message(database, sender, await create_user(database), text="Foreign")
    await create_message(database, sender, recipient, text="Own")

    event = await receive_event(recipient_socket, "message.new")

    assert event["message"]["text"] == "Own"


async def test_event_omits_subject_hidden_from_recipient(
    database, sender, recipient, recipient_socket
):
    group = await create_group(database, admin=sender)
    run = await create_run(database, organiser=sender, group_id=group.id, is_members_only=True)
    await create_message(database, sender, recipient, subject={"kind": "run", "id": run.id})

    event = await receive_event(recipient_socket, "message.new")

    assert event["message"]["subject"] is None


async def test_concurrent_resend_stores_one_message(
    served_app, database, sender, sender_socket, recipient
):
    event = build_send_event(recipient)

    async with connect_user(served_app.state.port, database, sender) as second_socket:
        replies = await asyncio.gather(
            send_frame(sender_socket, event), send_frame(second_socket, event)
        )

    [message] = await database.fetch_all(select(Message))
    assert [reply["message"]["id"] for reply in replies] == [str(message.id)] * 2


async def test_blocked_sender_gets_error_with_client_id(database, sender, sender_socket, recipient):
    await create_block(database, recipient, sender)

    reply = await send_frame(sender_socket, build_send_event(recipient, clientId="client-id"))

    assert (reply["code"], reply["clientId"]) == ("recipient_unavailable", "client-id")


async def test_message_to_self_is_refused(sender, sender_socket):
    reply = await send_frame(sender_socket, build_send_event(sender))

    assert reply["code"] == "recipient_unavailable"


async def test_send_rate_is_limited(monkeypatch, sender_socket, recipient):
    monkeypatch.setattr(sending, "MAX_MESSAGES_PER_MINUTE", 1)
    await send_frame(sender_socket, build_send_event(recipient))

    reply = await send_frame(sender_socket, build_send_event(recipient))

    assert reply["code"] == "rate_limited"


@pytest.mark.parametrize(
    "text",
    ["", " ", "a" * 2001, "a\0", "\ud83c"],
    ids=["empty", "blank", "long", "nul", "surrogate"],
)
async def test_invalid_text_gets_error_with_client_id(sender_socket, recipient, text):
    event = build_send_event(recipient, clientId="client-id", text=text)

    reply = await send_frame(sender_socket, event)

    assert (reply["code"], reply["clientId"]) == ("invalid_frame", "client-id")


@pytest.mark.parametrize(
    "frame",
    ["{", "[]", "null", '{"type": "unknown"}', "[" * 20_000, b"\xff"],
    ids=["truncated", "array", "null", "unknown_type", "nested", "binary"],
)
async def test_malformed_frame_gets_error(sender_socket, frame):
    assert (await send_frame(sender_socket, frame))["code"] == "invalid_frame"


async def test_oversized_frame_gets_error(sender_socket):
    reply = await send_frame(sender_socket, "a" * (MAX_FRAME_LENGTH + 1))

    assert reply["code"] == "payload_too_large"


async def test_socket_works_after_malformed_frame(sender_socket, recipient):
    await send_frame(sender_socket, "{")

    assert (await send_frame(sender_socket, build_send_event(recipient)))["type"] == "message.ack"


async def test_invalid_token_closes_socket(served_app):
    async with connect_with_token(served_app.state.port, "invalid") as connection:
        assert await receive_close_code(connection) == CloseCode.UNAUTHENTICATED


async def test_revocation_closes_idle_socket(database, sender_socket):
    await database.execute(delete(AccountSession))

    assert await receive_close_code(sender_socket) == CloseCode.UNAUTHENTICATED


async def test_revoked_socket_receives_no_event(database, sender, recipient, recipient_socket):
    await database.execute(delete(AccountSession))
    await create_message(database, sender, recipient)

    with pytest.raises(ConnectionClosed):
        await receive_event(recipient_socket, "message.new")


async def test_idle_socket_holds_no_database_connection(served_app, sender_socket, recipient):
    await send_frame(sender_socket, build_send_event(recipient))
    pool = served_app.state.session_factory.kw["bind"].pool

    await wait_until(lambda: pool.checkedout() == 0)

    assert sender_socket.close_code is None


async def test_token_is_not_logged(served_app, database, sender, recipient, caplog):
    caplog.set_level(logging.INFO)
    token = (await build_auth_headers(database, sender))["Authorization"].split()[1]

    async with connect_with_token(served_app.state.port, token) as connection:
        await send_frame(connection, build_send_event(recipient))

    assert "/socket" in caplog.text
    assert token not in caplog.text


async def test_worker_event_reaches_socket(settings, recipient, recipient_socket):
    notification_id = uuid4()
    async with open_publishing_session_factory(settings) as factory, factory.begin() as session:
        queue_event(session, recipient.id, NotificationNewEvent(notification_id=notification_id))

    event = await receive_event(recipient_socket, "notification.new")

    assert event["notificationId"] == str(notification_id)


async def test_rolled_back_event_is_not_published(database, recipient, recipient_socket):
    committed_id = uuid4()
    async with database.session_factory() as session:
        await session.begin()
        queue_event(session, recipient.id, NotificationNewEvent(notification_id=uuid4()))
        await session.rollback()
        await session.begin()
        queue_event(session, recipient.id, NotificationNewEvent(notification_id=committed_id))
        await session.commit()

    event = await receive_event(recipient_socket, "notification.new")

    assert event["notificationId"] == str(committed_id)
