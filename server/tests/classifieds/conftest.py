import pytest

from tests.factories.users import build_auth_headers, create_auth_headers, create_user


@pytest.fixture
async def seller(database):
    return await create_user(database)


@pytest.fixture
async def seller_headers(database, seller):
    return await build_auth_headers(database, seller)


@pytest.fixture
async def buyer_headers(database):
    return await create_auth_headers(database)
