import asyncio

import pytest

from pacefolk.realtime.hub import CloseCode
from tests.factories.users import create_auth_headers, create_user
from tests.faults.postgres_proxy import PostgresProxy
from tests.messages.sockets import connect_user, receive_close_code
from tests.responses import get_error

# Three times the pool's size, so that some requests also wait for a connection.
REQUEST_COUNT = 30
# An empty variable selects the production default.
DEFAULT_TIMEOUTS = {"DATABASE_CONNECT_TIMEOUT_SEC": "", "DATABASE_TRANSACTION_TIMEOUT_SEC": ""}


@pytest.fixture
async def proxy(settings):
    proxy = PostgresProxy(settings.database_url)
    await proxy.forward_traffic()
    yield proxy
    proxy.is_forwarding.set()
    proxy.refuse_connections()


@pytest.fixture
async def api(database, cluster, redis_server, proxy):
    """An API process with a session and with open connections in its pool."""
    api = await cluster.start_api(DATABASE_URL=proxy.url, **DEFAULT_TIMEOUTS)
    api.client.headers = await create_auth_headers(database)
    await api.client.get("/me/profile")
    await send_requests(api)
    return api


async def send_requests(api):
    return await asyncio.gather(*(api.client.get("/me/profile") for _ in range(REQUEST_COUNT)))


@pytest.mark.parametrize(
    ("start_outage", "max_duration_sec"),
    [(PostgresProxy.refuse_connections, 2), (PostgresProxy.stall_traffic, 12)],
)
async def test_requests_get_503_in_bounded_time(api, proxy, start_outage, max_duration_sec):
    start_outage(proxy)

    responses = await send_requests(api)

    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}
    assert max(response.elapsed.total_seconds() for response in responses) < max_duration_sec


@pytest.mark.parametrize(
    "start_outage", [PostgresProxy.refuse_connections, PostgresProxy.stall_traffic]
)
async def test_server_recovers_without_a_restart(api, proxy, start_outage):
    start_outage(proxy)
    await send_requests(api)

    await proxy.forward_traffic()

    assert {response.status_code for response in await send_requests(api)} == {200}


async def test_restart_between_requests_fails_no_request(api, proxy):
    proxy.refuse_connections()
    await api.client.get("/health")

    await proxy.forward_traffic()

    assert {response.status_code for response in await send_requests(api)} == {200}


async def test_socket_is_told_to_reconnect(database, api, proxy):
    proxy.refuse_connections()

    async with connect_user(api.port, database, await create_user(database)) as connection:
        assert await receive_close_code(connection) == CloseCode.EVENTS_MISSED
