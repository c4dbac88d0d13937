from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from pydantic import RedisDsn
from sqlalchemy import select
from websockets.exceptions import InvalidStatus

from pacefolk.app import create_app
from pacefolk.request_limits import MAX_BODY_BYTES, MAX_LARGE_BODY_BYTES, SIGN_IN_OPERATIONS
from tests.factories.users import build_auth_headers, create_auth_headers, create_user
from tests.groups.openapi_operations import OPERATIONS
from tests.messages.sockets import connect_user, serve_app
from tests.responses import get_error

CHUNK_BYTES = 64 * 1024


class EndlessBody:
    """Counts the bytes that the server reads."""

    def __init__(self):
        self.read_byte_count = 0

    async def __aiter__(self):
        while True:
            self.read_byte_count += CHUNK_BYTES
            yield b" " * CHUNK_BYTES


def override_settings(settings, **overrides):
    """Return settings with rate counters of their own."""
    key_prefix = f"{settings.redis_key_prefix}{uuid4()}:"
    return settings.model_copy(update={"redis_key_prefix": key_prefix} | overrides)


def create_client(app, address="127.0.0.1"):
    return AsyncClient(transport=ASGITransport(app, client=(address, 1)), base_url="http://test")


@pytest.fixture
async def start_app(database, settings):
    async with AsyncExitStack() as exit_stack:

        async def start_app(**overrides):
            app = create_app(override_settings(settings, **overrides))
            await exit_stack.enter_async_context(app.router.lifespan_context(app))
            return app

        yield start_app


@pytest.mark.parametrize(
    ("path", "max_bytes"),
    [
        ("/runs", MAX_BODY_BYTES),
        ("/routes", MAX_LARGE_BODY_BYTES),
        ("/media", MAX_LARGE_BODY_BYTES),
    ],
)
async def test_declared_oversized_body_is_refused_unread(client, database, path, max_bytes):
    body = EndlessBody()
    headers = await create_auth_headers(database) | {"Content-Length": str(max_bytes + 1)}

    response = await client.post(path, content=body, headers=headers)

    assert get_error(response) == (413, "payload_too_large")
    assert body.read_byte_count == 0


async def test_chunked_body_is_refused_at_the_limit(client):
    body = EndlessBody()

    response = await client.post("/accounts", content=body)

    assert get_error(response) == (413, "payload_too_large")
    assert body.read_byte_count == MAX_BODY_BYTES + CHUNK_BYTES


async def test_upload_without_a_token_is_refused_unread(client):
    body = EndlessBody()

    response = await client.post("/media", content=body)

    assert get_error(response) == (401, "unauthenticated")
    assert body.read_byte_count == 0


async def test_sessions_of_a_user_share_one_rate_limit(start_app, database):
    client = create_client(await start_app(max_requests_per_minute=1))
    user = await create_user(database)
    await client.get("/me/profile", headers=await build_auth_headers(database, user))

    response = await client.get("/me/profile", headers=await build_auth_headers(database, user))

    assert get_error(response) == (429, "rate_limited")


async def test_users_at_one_address_have_separate_rate_limits(start_app, database):
    client = create_client(await start_app(max_requests_per_minute=1))
    await client.get("/me/profile", headers=await create_auth_headers(database))

    response = await client.get("/me/profile", headers=await create_auth_headers(database))

    assert response.status_code == 200


async def test_sign_in_limit_of_an_address_also_applies_with_a_token(start_app, database):
    client = create_client(await start_app(max_sign_ins_per_minute=1))
    await client.post("/sessions")

    response = await client.post("/accounts", headers=await create_auth_headers(database))

    assert get_error(response) == (429, "rate_limited")


async def test_addresses_have_separate_sign_in_limits(start_app):
    app = await start_app(max_sign_ins_per_minute=1)
    await create_client(app, "127.0.0.1").post("/sessions")

    response = await create_client(app, "127.0.0.2").post("/sessions")

    assert get_error(response) == (422, "invalid_request")


def test_every_signed_out_write_has_the_sign_in_limit():
    signed_out_writes = {
        (operation.method, operation.path)
        for operation in OPERATIONS.values()
        if operation.method != "GET" and "security" not in operation.definition
    }

    assert signed_out_writes == SIGN_IN_OPERATIONS


async def test_handshakes_count_as_requests(settings, database):
    user = await create_user(database)
    async with (
        serve_app(override_settings(settings, max_requests_per_minute=1)) as app,
        connect_user(app.state.port, database, user),
    ):
        with pytest.raises(InvalidStatus, match="429"):
            async with connect_user(app.state.port, database, user):
                pass


async def test_requests_are_allowed_while_redis_is_down(start_app, unused_tcp_port):
    redis_url = RedisDsn(f"redis://127.0.0.1:{unused_tcp_port}")
    client = create_client(await start_app(redis_url=redis_url, max_requests_per_minute=1))
    await client.get("/identity-providers")

    assert (await client.get("/identity-providers")).status_code == 200


async def test_exhausted_pool_returns_503(start_app):
    app = await start_app(database_pool_size=1, database_connect_timeout_sec=1)

    async with app.state.session_factory() as session:
        await session.execute(select(1))
        response = await create_client(app).get("/ready")

    assert get_error(response) == (503, "service_unavailable")
