import pytest

from tests.factories.groups import create_group, create_membership
from tests.factories.runs import create_run
from tests.factories.users import create_user
from tests.groups.support import GroupApi


@pytest.fixture
async def admin(database):
    return await create_user(database, display_name="Oskar Berglund")


@pytest.fixture
async def group(database, admin):
    return await create_group(database, admin=admin)


@pytest.fixture
def api(client, database, group):
    return GroupApi(client, database, group)


@pytest.fixture
async def non_member(database):
    return await create_user(database, display_name="Maja Lindqvist")


@pytest.fixture
def create_member(database, group):
    async def create_user_with_membership(display_name="Test Runner", **membership_values):
        user = await create_user(database, display_name=display_name)
        await create_membership(database, group, user, **membership_values)
        return user

    return create_user_with_membership


@pytest.fixture
async def member(create_member):
    return await create_member("Carl Dahlgren")


@pytest.fixture
async def second_admin(create_member):
    return await create_member("Nadia Rahimi", is_admin=True)


@pytest.fixture
def create_group_run(database, group, admin):
    async def create_hosted_run(**overrides):
        defaults = {"organiser": admin, "group_id": group.id, "is_members_only": True}
        return await create_run(database, **defaults | overrides)

    return create_hosted_run
