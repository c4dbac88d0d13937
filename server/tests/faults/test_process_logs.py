"""Reads the output of real processes, so that uvicorn's and Celery's lines are included."""

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from pacefolk.messages.socket import SUBPROTOCOL
from tests.factories.credentials import read_latest_code
from tests.factories.messages import build_send_event
from tests.factories.runs import create_run
from tests.factories.users import create_account, create_auth_headers, create_user
from tests.faults.processes import HOST
from tests.messages.sockets import send_frame
from tests.polling import wait_until

PRIVATE_TEXT = "private-words"
LATITUDE = "57.71234"


@pytest.fixture
async def api(database, cluster, redis_server):
    api = await cluster.start_api()
    api.client.headers = await create_auth_headers(database)
    api.token = api.client.headers["Authorization"].split()[1]
    return api


@pytest.fixture
async def reject_writes(database):
    """Return a function after which PostgreSQL refuses a table's writes and quotes the row."""
    table_names = []

    async def add_constraint(table_name):
        table_names.append(table_name)
        await database.execute(
            text(f"ALTER TABLE {table_name} ADD CONSTRAINT rejection CHECK (false) NOT VALID")
        )

    yield add_constraint
    for table_name in table_names:
        await database.execute(text(f"ALTER TABLE {table_name} DROP CONSTRAINT rejection"))


async def send_private_message(database, api):
    url = f"ws://{HOST}:{api.port}/socket?token={api.token}"
    event = build_send_event(await create_user(database), text=PRIVATE_TEXT)
    async with connect(url, subprotocols=[SUBPROTOCOL, api.token], proxy=None) as connection:
        return await send_frame(connection, event)


async def test_ordinary_use_logs_no_token_text_or_position(database, api):
    position = {"X-Position": f"{LATITUDE},11.9"}
    await api.client.get("/name-search", params={"query": PRIVATE_TEXT}, headers=position)
    await api.client.post("/towns/nearest", json={"lat": float(LATITUDE), "lng": 11.9})
    await send_private_message(database, api)

    log = api.read_log()

    assert "search_names" in log
    assert [value for value in (api.token, PRIVATE_TEXT, LATITUDE) if value in log] == []


async def test_failed_request_logs_a_traceback_without_the_row(database, api, reject_writes):
    run = await create_run(database)
    await reject_writes("comments")

    body = {"clientId": "client-id", "text": PRIVATE_TEXT}
    await api.client.post(f"/runs/{run.id}/comments", json=body)

    await wait_until(lambda: "CheckViolationError" in api.read_log())
    assert PRIVATE_TEXT not in api.read_log()


async def test_failed_frame_logs_a_traceback_without_the_row(database, api, reject_writes):
    await reject_writes("messages")

    await send_private_message(database, api)

    assert "CheckViolationError" in api.read_log()
    assert PRIVATE_TEXT not in api.read_log()


async def test_failed_task_logs_a_traceback_without_the_code(database, cluster, api, reject_writes):
    account = await create_account(database)
    await api.client.post("/codes", json={"email": account.email, "purpose": "sign_in"})
    code = await read_latest_code(database, account.email)
    await reject_writes("outgoing_mails")

    worker = await cluster.start_worker()

    await wait_until(lambda: "CheckViolationError" in worker.read_log())
    assert code not in worker.read_log() + api.read_log()
