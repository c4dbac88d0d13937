import asyncio
import json
import os
import re
import sys
from contextlib import asynccontextmanager
from pathlib import Path

from redis.asyncio import Redis

from pacefolk.realtime.channel import get_channel_name
from tests.factories.messages import build_send_event
from tests.messages.sockets import connect_user, receive_event, send_frame

STARTUP_TIMEOUT_SEC = 120


async def read_port(process):
    async for line in process.stderr:
        if match := re.search(rb"running on http://127\.0\.0\.1:(\d+)", line):
            return int(match[1])
    raise AssertionError("pacefolk serve exited before it listened")


async def wait_for_subscriber_count(settings, expected_count):
    async with Redis.from_url(str(settings.redis_url)) as redis:
        while True:
            [(_, subscriber_count)] = await redis.pubsub_numsub(get_channel_name(settings))
            if subscriber_count == expected_count:
                return


@asynccontextmanager
async def start_api_process(settings):
    environment = os.environ | {
        "DATABASE_URL": str(settings.database_url),
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    command = [Path(sys.executable).with_name("pacefolk"), "serve", "--port", "0"]
    process = await asyncio.create_subprocess_exec(
        *command, env=environment, stderr=asyncio.subprocess.PIPE
    )
    try:
        yield process
    finally:
        process.terminate()
        await process.communicate()


async def test_users_on_two_processes_exchange_messages(settings, database, sender, recipient):
    # A channel of their own, which the test process does not subscribe to.
    settings = settings.model_copy(update={"redis_key_prefix": f"{settings.redis_key_prefix}pair:"})
    async with start_api_process(settings) as first, start_api_process(settings) as second:
        async with asyncio.timeout(STARTUP_TIMEOUT_SEC):
            first_port, second_port = await read_port(first), await read_port(second)
            await wait_for_subscriber_count(settings, 2)
        async with (
            connect_user(first_port, database, sender) as sender_socket,
            connect_user(second_port, database, recipient) as recipient_socket,
        ):
            await sender_socket.send(json.dumps(build_send_event(recipient, text="Question")))
            await receive_event(sender_socket, "message.new")
            question = await receive_event(recipient_socket, "message.new")
            await send_frame(recipient_socket, build_send_event(sender, text="Answer"))
            reply = await receive_event(sender_socket, "message.new")

    assert [question["message"]["text"], reply["message"]["text"]] == ["Question", "Answer"]
