import pytest

from tests.factories.users import create_user
from tests.safety.support import SafetyApi, create_moderator


@pytest.fixture
def api(client, database):
    return SafetyApi(client, database)


@pytest.fixture
async def author(database):
    return await create_user(database, display_name="Quentin Zebrowski", bio="Bio of the author")


@pytest.fixture
async def viewer(database):
    return await create_user(database, display_name="Viewer")


@pytest.fixture
async def moderator(database):
    return await create_moderator(database)
