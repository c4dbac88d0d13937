import asyncio
from datetime import timedelta

import pytest
from joserfc import jwt
from sqlalchemy import delete, select, update

from dev.fake_store import FakeStore, PurchaseRequest
from pacefolk.core.clock import get_current_time
from pacefolk.organisations.models import Organisation, OrganisationManager
from pacefolk.subscriptions.models import Entitlement, Plan
from tests.factories.organisations import create_organisation
from tests.factories.users import build_auth_headers, create_auth_headers, create_user
from tests.responses import get_error

STORE = FakeStore("secret-of-the-store-in-tests")


@pytest.fixture
def store_verifier(app):
    app.state.receipt_verifier = STORE
    yield
    app.state.receipt_verifier = None


@pytest.fixture
async def buyer(database):
    return await create_user(database)


@pytest.fixture
async def headers(database, buyer):
    return await build_auth_headers(database, buyer)


def create_receipt(buyer, plan=Plan.UNLIMITED_LIBRARY, organisation=None, store=STORE):
    request = PurchaseRequest(
        plan=plan, buyer_id=buyer.id, organisation_id=organisation and organisation.id
    )
    return store.create_purchase(request).receipt


async def submit_receipt(client, headers, receipt):
    return await client.post("/me/receipts", json={"receipt": receipt}, headers=headers)


async def get_overview(client, headers):
    return (await client.get("/me/subscriptions", headers=headers)).json()


async def has_unlimited_access(client, headers):
    return (await get_overview(client, headers))["quota"]["hasUnlimitedAccess"]


async def list_entitlements(database):
    return await database.fetch_all(select(Entitlement))


async def remove_manager(database, user):
    await database.execute(
        delete(OrganisationManager).where(OrganisationManager.user_id == user.id)
    )


async def test_server_without_verifier_grants_nothing(client, database, buyer, headers):
    response = await submit_receipt(client, headers, create_receipt(buyer))

    assert get_error(response) == (503, "service_unavailable")
    assert await list_entitlements(database) == []


async def test_release_app_has_no_store_endpoint(client):
    assert (await client.post("/dev/store/purchases", json={})).status_code == 404


@pytest.mark.usefixtures("store_verifier")
class TestLibraryPlan:
    async def test_receipt_grants_unlimited_access(self, client, buyer, headers):
        response = await submit_receipt(client, headers, create_receipt(buyer))

        assert response.status_code == 204
        assert await has_unlimited_access(client, headers)

    async def test_receipt_signed_with_another_key_grants_nothing(
        self, client, database, buyer, headers
    ):
        receipt = create_receipt(buyer, store=FakeStore("secret-of-another-store"))

        response = await submit_receipt(client, headers, receipt)

        assert get_error(response) == (422, "invalid_receipt")
        assert await list_entitlements(database) == []

    async def test_receipt_with_altered_expiry_grants_nothing(
        self, client, database, buyer, headers
    ):
        receipt = create_receipt(buyer)
        claims = jwt.decode(receipt, STORE.key).claims | {"expires_at": "2099-01-01T00:00:00Z"}
        header, _, signature = receipt.split(".")
        altered_payload = jwt.encode({"alg": "HS256"}, claims, STORE.key).split(".")[1]

        response = await submit_receipt(client, headers, f"{header}.{altered_payload}.{signature}")

        assert get_error(response) == (422, "invalid_receipt")
        assert await list_entitlements(database) == []

    @pytest.mark.parametrize("receipt", ["paid", "a.b.c", "..", "å.ä.ö", "e30.e30.", "MQ.e30.AA"])
    async def test_malformed_receipt_returns_422(self, client, headers, receipt):
        assert get_error(await submit_receipt(client, headers, receipt)) == (422, "invalid_receipt")

    async def test_another_users_receipt_grants_nothing(self, client, database, buyer):
        other_headers = await create_auth_headers(database)

        response = await submit_receipt(client, other_headers, create_receipt(buyer))

        assert get_error(response) == (409, "receipt_already_used")
        assert await list_entitlements(database) == []

    async def test_resubmission_does_not_extend_the_plan(
        self, client, buyer, headers, time_machine
    ):
        receipt = create_receipt(buyer)
        await submit_receipt(client, headers, receipt)
        expected_overview = await get_overview(client, headers)
        time_machine.move_to(get_current_time() + timedelta(days=1))

        response = await submit_receipt(client, headers, receipt)

        assert response.status_code == 204
        assert await get_overview(client, headers) == expected_overview

    async def test_concurrent_submissions_store_one_entitlement(
        self, client, database, buyer, headers
    ):
        receipt = create_receipt(buyer)

        responses = await asyncio.gather(
            *(submit_receipt(client, headers, receipt) for _ in range(5))
        )

        assert {response.status_code for response in responses} == {204}
        assert len(await list_entitlements(database)) == 1

    @pytest.mark.parametrize(("elapsed_days", "is_active"), [(29, True), (30, False)])
    async def test_expiry_follows_the_clock(
        self, client, database, buyer, headers, time_machine, elapsed_days, is_active
    ):
        await submit_receipt(client, headers, create_receipt(buyer))

        time_machine.move_to(get_current_time() + timedelta(days=elapsed_days))

        overview = await get_overview(client, await build_auth_headers(database, buyer))
        assert overview["quota"]["hasUnlimitedAccess"] is is_active
        assert overview["subscriptions"][0]["isActive"] is is_active

    async def test_overview_lists_only_the_latest_renewal(
        self, client, database, buyer, time_machine
    ):
        expired_receipt = create_receipt(buyer)
        time_machine.move_to(get_current_time() + timedelta(days=31))
        headers = await build_auth_headers(database, buyer)

        await submit_receipt(client, headers, create_receipt(buyer))
        await submit_receipt(client, headers, expired_receipt)

        [subscription] = (await get_overview(client, headers))["subscriptions"]
        assert subscription["isActive"]


@pytest.mark.usefixtures("store_verifier")
class TestOrganisationPlan:
    @pytest.fixture
    async def club(self, database, buyer):
        return await create_organisation(database, manager=buyer)

    @pytest.fixture
    async def redeemed_receipt(self, client, buyer, headers, club):
        receipt = create_receipt(buyer, Plan.CLUB, club)
        assert (await submit_receipt(client, headers, receipt)).status_code == 204
        return receipt

    async def test_plan_is_bound_to_the_organisation(self, client, headers, club, redeemed_receipt):
        [subscription] = (await get_overview(client, headers))["subscriptions"]

        assert (subscription["plan"], subscription["organisation"]["id"]) == ("club", str(club.id))

    async def test_non_manager_cannot_bind_a_plan(self, client, database, buyer, headers):
        receipt = create_receipt(buyer, Plan.CLUB, await create_organisation(database))

        response = await submit_receipt(client, headers, receipt)

        assert get_error(response) == (403, "not_organisation_manager")
        assert await list_entitlements(database) == []

    @pytest.mark.parametrize("plan", [Plan.COACH, Plan.ORGANISATION])
    async def test_plan_of_another_kind_is_refused(self, client, buyer, headers, club, plan):
        response = await submit_receipt(client, headers, create_receipt(buyer, plan, club))

        assert get_error(response) == (422, "invalid_receipt")

    async def test_yearly_plan_requires_an_organisation(self, client, buyer, headers):
        response = await submit_receipt(client, headers, create_receipt(buyer, Plan.CLUB))

        assert get_error(response) == (422, "invalid_receipt")

    async def test_organisation_keeps_its_plan_when_the_buyer_leaves(
        self, client, database, buyer, club, redeemed_receipt
    ):
        successor = await create_user(database)
        await database.add(OrganisationManager(organisation_id=club.id, user_id=successor.id))

        await remove_manager(database, buyer)

        assert await has_unlimited_access(client, await build_auth_headers(database, successor))

    async def test_restoring_gives_a_former_manager_no_access(
        self, client, database, buyer, headers, redeemed_receipt
    ):
        await remove_manager(database, buyer)

        response = await submit_receipt(client, headers, redeemed_receipt)

        assert response.status_code == 204
        assert not await has_unlimited_access(client, headers)

    async def test_removed_organisation_gives_no_access(
        self, client, database, headers, redeemed_receipt
    ):
        await database.execute(update(Organisation).values(removed_at=get_current_time()))

        assert not await has_unlimited_access(client, headers)

    async def test_overview_omits_the_plan_of_a_deleted_organisation(
        self, client, database, headers, redeemed_receipt
    ):
        await database.execute(delete(Organisation))

        assert (await get_overview(client, headers))["subscriptions"] == []
