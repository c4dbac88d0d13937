import asyncio
from random import Random

import pytest

from pacefolk.runs.models import Run, RunStatus
from tests.factories.users import create_user
from tests.runs.support import get_participant_ids, get_waitlisted_ids, list_runs

ROUND_COUNT = 4


async def assert_consistent_roster(database, run_id):
    run = await database.get(Run, run_id)
    participant_ids = await get_participant_ids(database, run)
    waitlisted_ids = await get_waitlisted_ids(database, run)
    is_full = run.participant_count == run.capacity
    assert len(participant_ids) == run.participant_count <= run.capacity
    assert is_full or not waitlisted_ids
    assert is_full == (run.status == RunStatus.FULL)
    assert not participant_ids & waitlisted_ids


@pytest.mark.parametrize("seed", range(3))
async def test_concurrent_joins_leaves_and_capacity_edits_keep_the_roster_consistent(
    api, database, organiser, seed
):
    random = Random(seed)
    run = await api.plan_run(organiser, capacity=4)
    users = [await create_user(database) for _ in range(12)]
    operations = [api.join_run, api.join_waitlist, api.join_waitlist, api.leave_run]

    for _ in range(ROUND_COUNT):
        requests = [random.choice(operations)(user, run) for user in users]
        requests += [
            api.update_run(organiser, run, capacity=random.randint(2, 8)) for _ in range(3)
        ]
        random.shuffle(requests)
        responses = await asyncio.gather(*requests)

        assert {response.status_code for response in responses} <= {204, 409}
        await assert_consistent_roster(database, run.id)


async def test_concurrent_edits_of_one_series_do_not_deadlock(api, database, organiser):
    runs = await api.plan_series(organiser)

    responses = await asyncio.gather(
        *(api.update_run(organiser, run, scope="this_and_following", capacity=5) for run in runs)
    )

    assert {response.status_code for response in responses} == {204}
    assert {run.capacity for run in await list_runs(database)} == {5}
