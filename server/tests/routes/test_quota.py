import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from pacefolk.accounts.models import Account
from pacefolk.core.clock import get_current_time
from pacefolk.organisations.models import Organisation, OrganisationKind, OrganisationManager
from pacefolk.routes.models import LibraryUnlock
from pacefolk.subscriptions.models import Plan
from tests.factories.routes import create_entitlement, create_route, create_unlocked_routes
from tests.factories.towns import GOTHENBURG
from tests.factories.users import build_auth_headers, create_user
from tests.responses import get_error


@pytest.fixture
async def viewer(database):
    return await create_user(database)


@pytest.fixture
async def headers(database, viewer):
    return await build_auth_headers(database, viewer)


async def count_unlocks(database):
    return len(await database.fetch_all(select(LibraryUnlock)))


async def get_unlimited_access(client, headers):
    return (await client.get("/me/library-quota", headers=headers)).json()["hasUnlimitedAccess"]


async def create_subscribed_club(database, *, manager, buyer, **entitlement_overrides):
    club = await database.add(
        Organisation(
            kind=OrganisationKind.CLUB,
            name="Test Club",
            activities=["road"],
            town_id=GOTHENBURG["id"],
            town_name=GOTHENBURG["name"],
            lat=GOTHENBURG["lat"],
            lng=GOTHENBURG["lng"],
        )
    )
    await database.add(OrganisationManager(organisation_id=club.id, user_id=manager.id))
    await create_entitlement(
        database, buyer, plan=Plan.CLUB, organisation_id=club.id, **entitlement_overrides
    )


async def test_unlock_makes_the_route_readable(client, database, headers):
    route = await create_route(database)

    await client.put(f"/routes/{route.id}/unlock", headers=headers)

    assert (await client.get(f"/routes/{route.id}", headers=headers)).json()["line"] == route.line


async def test_fifth_unlock_returns_the_used_quota(client, database, viewer, headers):
    await create_unlocked_routes(database, viewer, 4)
    route = await create_route(database)

    response = await client.put(f"/routes/{route.id}/unlock", headers=headers)

    assert response.json() == {"usedCount": 5, "freeCount": 5, "hasUnlimitedAccess": False}


async def test_sixth_unlock_is_refused(client, database, viewer, headers):
    await create_unlocked_routes(database, viewer, 5)
    route = await create_route(database)

    response = await client.put(f"/routes/{route.id}/unlock", headers=headers)

    assert get_error(response) == (403, "library_quota_exceeded")


async def test_reopening_is_free_with_a_used_quota(client, database, viewer, headers):
    routes = await create_unlocked_routes(database, viewer, 5)

    response = await client.put(f"/routes/{routes[0].id}/unlock", headers=headers)

    assert response.status_code == 200


async def test_own_route_does_not_count(client, database, viewer, headers):
    route = await create_route(database, owner=viewer)

    response = await client.put(f"/routes/{route.id}/unlock", headers=headers)

    assert response.json()["usedCount"] == 0


async def test_20_concurrent_opens_create_exactly_5_unlocks(client, database, headers):
    routes = [await create_route(database) for _ in range(20)]

    responses = await asyncio.gather(
        *(client.put(f"/routes/{route.id}/unlock", headers=headers) for route in routes)
    )

    assert sorted(response.status_code for response in responses) == [200] * 5 + [403] * 15
    assert await count_unlocks(database) == 5


async def test_concurrent_opens_of_one_route_count_once(client, database, headers):
    route = await create_route(database)

    responses = await asyncio.gather(
        *(client.put(f"/routes/{route.id}/unlock", headers=headers) for _ in range(10))
    )

    assert [response.json()["usedCount"] for response in responses] == [1] * 10


@pytest.mark.parametrize("suffix", ["", "/gpx"])
async def test_reading_a_locked_route_is_refused_without_unlocking(
    client, database, headers, suffix
):
    route = await create_route(database)

    response = await client.get(f"/routes/{route.id}{suffix}", headers=headers)

    assert get_error(response) == (403, "route_locked")
    assert await count_unlocks(database) == 0


async def test_library_plan_unlocks_beyond_the_quota(client, database, viewer, headers):
    await create_unlocked_routes(database, viewer, 5)
    await create_entitlement(database, viewer)
    route = await create_route(database)

    response = await client.put(f"/routes/{route.id}/unlock", headers=headers)

    assert response.json() == {"usedCount": 5, "freeCount": 5, "hasUnlimitedAccess": True}


async def test_library_plan_reads_a_route_without_an_unlock(client, database, viewer, headers):
    await create_entitlement(database, viewer)
    route = await create_route(database)

    response = await client.get(f"/routes/{route.id}", headers=headers)

    assert response.json()["access"] == "unlimited"


async def test_expired_library_plan_grants_nothing(client, database, viewer, headers):
    await create_entitlement(database, viewer, expires_at=get_current_time() - timedelta(seconds=1))

    assert await get_unlimited_access(client, headers) is False


async def test_manager_keeps_access_after_the_buyer_deletes_their_account(
    client, database, viewer, headers
):
    buyer = await create_user(database)
    await create_subscribed_club(database, manager=viewer, buyer=buyer)

    await database.execute(delete(Account).where(Account.id == buyer.id))

    assert await get_unlimited_access(client, headers) is True


async def test_expired_organisation_plan_grants_nothing(client, database, viewer, headers):
    expires_at = get_current_time() - timedelta(seconds=1)
    await create_subscribed_club(database, manager=viewer, buyer=viewer, expires_at=expires_at)

    assert await get_unlimited_access(client, headers) is False


async def test_buyer_who_is_no_longer_a_manager_has_no_access(client, database, viewer, headers):
    await create_subscribed_club(database, manager=await create_user(database), buyer=viewer)

    assert await get_unlimited_access(client, headers) is False
