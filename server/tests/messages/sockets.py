"""Real servers and socket clients for the tests."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import uvicorn
from websockets.asyncio.client import connect

from pacefolk.app import create_app
from pacefolk.messages.socket import SUBPROTOCOL
from tests.factories.users import build_auth_headers
from tests.polling import wait_until

TIMEOUT_SEC = 30


@asynccontextmanager
async def serve_app(settings):
    """Serve a new app on a free port of this process. Yield the app, with state.port set."""
    app = create_app(settings)
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        app.state.port = listener.getsockname()[1]
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        try:
            yield app
        finally:
            server.should_exit = True
            await task


def connect_with_token(port, token):
    return connect(
        f"ws://127.0.0.1:{port}/socket",
        subprotocols=[SUBPROTOCOL, token],
        open_timeout=TIMEOUT_SEC,
        proxy=None,
    )


@asynccontextmanager
async def connect_user(port, database, user):
    headers = await build_auth_headers(database, user)
    async with connect_with_token(port, headers["Authorization"].split()[1]) as connection:
        yield connection


async def receive_event(connection, *event_types):
    """Return the next event that has one of event_types."""
    async with asyncio.timeout(TIMEOUT_SEC):
        while True:
            event = json.loads(await connection.recv())
            if event["type"] in event_types:
                return event


async def send_frame(connection, frame):
    """Send frame, which is a dict or raw data, and return the reply."""
    await connection.send(json.dumps(frame) if isinstance(frame, dict) else frame)
    return await receive_event(connection, "message.ack", "error")


async def receive_close_code(connection):
    await asyncio.wait_for(connection.wait_closed(), TIMEOUT_SEC)
    return connection.close_code
