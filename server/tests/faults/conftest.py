from contextlib import AsyncExitStack

import pytest

from tests.faults.processes import Cluster


@pytest.fixture(scope="session")
def worker_id():
    """Names the database, so that this suite can run beside the default one."""
    return "faults"


@pytest.fixture
async def cluster(database, tmp_path):
    async with AsyncExitStack() as exit_stack:
        yield Cluster(database.settings, tmp_path, exit_stack)


@pytest.fixture
async def redis_server(cluster):
    return await cluster.start_redis()


@pytest.fixture
async def api_pair(cluster, redis_server):
    return [await cluster.start_api(), await cluster.start_api()]
