import asyncio
from datetime import timedelta

from pacefolk.core.clock import get_current_time
from pacefolk.runs.models import Run, RunStatus
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_auth_headers, create_user
from tests.responses import get_error


async def join_as_new_user(client, database, run):
    headers = await create_auth_headers(database)
    return await client.put(f"/runs/{run.id}/participation", headers=headers)


async def test_join_run_sets_status_full_at_capacity(client, database):
    run = await create_run(database, capacity=2)

    await join_as_new_user(client, database, run)

    assert (await database.get(Run, run.id)).status == RunStatus.FULL


async def test_join_run_returns_409_when_full(client, database):
    run = await create_run(database, capacity=2, participants=[await create_user(database)])

    assert get_error(await join_as_new_user(client, database, run)) == (409, "run_full")


async def test_join_run_returns_409_when_cancelled(client, database):
    run = await create_run(database, status=RunStatus.CANCELLED)

    assert get_error(await join_as_new_user(client, database, run)) == (409, "run_cancelled")


async def test_join_run_returns_409_six_hours_after_the_start(client, database):
    run = await create_run(database, starts_at=get_current_time() - timedelta(hours=6))

    assert get_error(await join_as_new_user(client, database, run)) == (409, "run_past")


async def test_join_run_is_idempotent(client, database):
    participant = await create_user(database)
    run = await create_run(database, participants=[participant])
    headers = await build_auth_headers(database, participant)

    await client.put(f"/runs/{run.id}/participation", headers=headers)

    assert (await database.get(Run, run.id)).participant_count == 2


async def test_leave_run_sets_a_full_run_to_scheduled(client, database):
    participant = await create_user(database)
    run = await create_run(database, capacity=2, participants=[participant])
    headers = await build_auth_headers(database, participant)

    await client.delete(f"/runs/{run.id}/participation", headers=headers)

    assert (await database.get(Run, run.id)).status == RunStatus.SCHEDULED


async def test_exactly_one_of_20_concurrent_joins_takes_the_last_capacity(client, database):
    run = await create_run(database, capacity=2)
    all_headers = [await create_auth_headers(database) for _ in range(20)]

    responses = await asyncio.gather(
        *(client.put(f"/runs/{run.id}/participation", headers=headers) for headers in all_headers)
    )

    assert sorted(response.status_code for response in responses) == [204] + [409] * 19
