"""Both orders of a removal that races a join, with the first transaction held open."""

import asyncio

from sqlalchemy import text

from pacefolk.groups.members import remove_member
from pacefolk.runs.participation import join_run
from tests.runs.support import get_participant_ids

LOCK_WAIT_TIMEOUT_SEC = 10
WAITING_BACKENDS = text(
    "SELECT pid FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def start_blocked_request(database, request):
    """Start request and return its task once it waits for a row lock."""
    task = asyncio.create_task(request)
    async with asyncio.timeout(LOCK_WAIT_TIMEOUT_SEC):
        while not await database.fetch_all(WAITING_BACKENDS):
            assert not task.done(), "request finished without waiting for a lock"
    return task


async def test_join_during_an_uncommitted_removal_returns_404(
    api, database, group, admin, member, create_group_run
):
    run = await create_group_run()

    async with database.session_factory.begin() as session:
        await remove_member(session, admin, group.id, member.id)
        join_task = await start_blocked_request(database, api.join_run(member, run))

    assert (await join_task).status_code == 404


async def test_removal_during_an_uncommitted_join_deletes_the_participation(
    api, database, admin, member, create_group_run
):
    run = await create_group_run()

    async with database.session_factory.begin() as session:
        await join_run(session, member, run.id)
        removal_task = await start_blocked_request(database, api.remove_member(admin, member))
    await removal_task

    assert await get_participant_ids(database, run) == {admin.id}
