from datetime import timedelta

import pytest

from pacefolk.core.clock import get_current_time
from pacefolk.runs.tasks import extend_run_series
from tests.factories.users import create_user
from tests.runs.support import RunsApi


@pytest.fixture
def api(client, database):
    return RunsApi(client, database)


@pytest.fixture
async def organiser(database):
    return await create_user(database)


@pytest.fixture
async def runner(database):
    return await create_user(database)


@pytest.fixture
def advance_weeks(task_context, time_machine):
    """Moves the clock forward and runs the task that extends every series."""

    async def advance_and_extend(week_count):
        time_machine.move_to(get_current_time() + timedelta(weeks=week_count))
        await extend_run_series(task_context)

    return advance_and_extend
