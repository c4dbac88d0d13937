import pytest

from tests.factories.users import create_user


@pytest.fixture
async def sender(database):
    return await create_user(database, display_name="Sender")


@pytest.fixture
async def recipient(database):
    return await create_user(database, display_name="Recipient")
