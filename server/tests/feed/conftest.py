import pytest

from tests.factories.users import build_auth_headers, create_user


@pytest.fixture
async def viewer(database):
    return await create_user(database)


@pytest.fixture
async def headers(database, viewer):
    return await build_auth_headers(database, viewer)
