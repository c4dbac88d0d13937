import pytest

from pacefolk.organisations.models import OrganisationKind
from tests.factories.organisations import create_organisation
from tests.factories.subscriptions import create_subscription
from tests.factories.users import create_user
from tests.organisations.support import OrganisationsApi


@pytest.fixture
def api(client, database):
    return OrganisationsApi(client, database)


@pytest.fixture
async def manager(database):
    return await create_user(database)


@pytest.fixture
async def runner(database):
    return await create_user(database)


@pytest.fixture
async def club(database, manager):
    """A club without a subscription."""
    return await create_organisation(database, manager=manager)


@pytest.fixture
async def association(database, manager):
    """An unverified association without a subscription."""
    return await create_organisation(database, manager=manager, kind=OrganisationKind.ASSOCIATION)


@pytest.fixture
async def verified_association(database, manager):
    return await create_organisation(
        database, manager=manager, kind=OrganisationKind.ASSOCIATION, is_verified=True
    )


@pytest.fixture
async def subscription(database, club):
    return await create_subscription(database, club)


@pytest.fixture
async def event(api, manager, club, subscription):
    """A race of club, ten days from now."""
    return await api.publish_event(manager, club)
