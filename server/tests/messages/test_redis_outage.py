import asyncio
from contextlib import suppress
from time import perf_counter

import pytest
from sqlalchemy import make_url

from pacefolk.realtime.channel import REDIS_TIMEOUT_SEC
from pacefolk.realtime.hub import CloseCode
from tests.factories.messages import build_send_event, create_message
from tests.messages.sockets import (
    connect_user,
    receive_close_code,
    receive_event,
    send_frame,
    serve_app,
)
from tests.polling import wait_until


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65_536):
            writer.write(data)
    writer.close()


class RedisProxy:
    """A TCP proxy to Redis. During an outage it accepts connections and never answers."""

    def __init__(self, redis_url):
        self.redis_url = redis_url
        self.is_available = True
        self.writers = []

    async def handle_connection(self, reader, writer):
        self.writers.append(writer)
        if self.is_available:
            redis_reader, redis_writer = await asyncio.open_connection(
                self.redis_url.host, self.redis_url.port
            )
            await asyncio.gather(
                copy_stream(reader, redis_writer), copy_stream(redis_reader, writer)
            )

    def set_available(self, is_available):
        self.is_available = is_available
        while self.writers:
            self.writers.pop().close()


@pytest.fixture
def proxy(settings):
    return RedisProxy(settings.redis_url)


@pytest.fixture
async def proxied_app(settings, proxy):
    server = await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0)
    proxy_port = server.sockets[0].getsockname()[1]
    proxy_url = make_url(str(settings.redis_url)).set(host="127.0.0.1", port=proxy_port)
    proxied_settings = settings.model_copy(update={"redis_url": proxy_url.render_as_string(False)})
    async with serve_app(proxied_settings) as app:
        await wait_until(lambda: app.state.event_hub.is_listening)
        yield app
        proxy.set_available(True)
    server.close()


async def set_redis_available(app, proxy, is_available):
    proxy.set_available(is_available)
    await wait_until(lambda: app.state.event_hub.is_listening == is_available)


async def test_socket_closes_when_subscription_drops(proxied_app, proxy, database, sender):
    async with connect_user(proxied_app.state.port, database, sender) as connection:
        proxy.set_available(False)

        assert await receive_close_code(connection) == CloseCode.EVENTS_MISSED


async def test_ack_does_not_wait_for_redis(proxied_app, proxy, database, sender, recipient):
    await set_redis_available(proxied_app, proxy, False)

    async with connect_user(proxied_app.state.port, database, sender) as connection:
        await send_frame(connection, build_send_event(recipient))
        started_at = perf_counter()
        reply = await send_frame(connection, build_send_event(recipient))
        duration_sec = perf_counter() - started_at

    assert reply["type"] == "message.ack"
    assert duration_sec < REDIS_TIMEOUT_SEC


async def test_socket_opened_during_outage_closes_on_recovery(proxied_app, proxy, database, sender):
    await set_redis_available(proxied_app, proxy, False)

    async with connect_user(proxied_app.state.port, database, sender) as connection:
        proxy.set_available(True)

        assert await receive_close_code(connection) == CloseCode.EVENTS_MISSED


async def test_delivery_resumes_after_outage(proxied_app, proxy, database, sender, recipient):
    await set_redis_available(proxied_app, proxy, False)
    await set_redis_available(proxied_app, proxy, True)

    async with connect_user(proxied_app.state.port, database, recipient) as connection:
        message = await create_message(database, sender, recipient)

        assert (await receive_event(connection, "message.new"))["message"]["id"] == str(message.id)
