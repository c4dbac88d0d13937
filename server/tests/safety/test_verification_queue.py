import pytest

from pacefolk.organisations.models import Organisation, OrganisationKind, OrganisationManager
from tests.factories.organisations import create_organisation, create_verification_request
from tests.responses import get_error

QUEUE_PATH = "/moderation/verifications"


@pytest.fixture
async def verification(database, author):
    association = await create_organisation(
        database, manager=author, kind=OrganisationKind.ASSOCIATION
    )
    return await create_verification_request(database, association)


@pytest.fixture
def decide_verification(api, moderator, verification):
    path = f"{QUEUE_PATH}/{verification.id}/decision"
    return lambda **body: api.send_request(moderator, "POST", path, body)


async def test_queue_shows_registration_number(api, moderator, verification):
    [item] = await api.list_items(moderator, QUEUE_PATH)

    assert item["registrationNumber"] == verification.registration_number


async def test_approval_verifies_association(database, verification, decide_verification):
    await decide_verification(isApproved=True)

    assert (await database.get(Organisation, verification.organisation_id)).is_verified


async def test_decided_request_leaves_queue(api, moderator, decide_verification):
    await decide_verification(isApproved=True)

    assert await api.list_items(moderator, QUEUE_PATH) == []


async def test_rejection_records_reason_moderator_and_time(api, moderator, decide_verification):
    await decide_verification(isApproved=False, reason="Not in the register")

    [item] = await api.list_items(moderator, f"{QUEUE_PATH}?isDecided=true")
    assert (item["status"], item["reason"]) == ("rejected", "Not in the register")
    assert item["decidedBy"]["id"] == str(moderator.id)
    assert item["decidedAt"] is not None


@pytest.mark.parametrize("reason", [None, "  "])
async def test_rejection_requires_reason(decide_verification, reason):
    response = await decide_verification(isApproved=False, reason=reason)

    assert get_error(response) == (422, "invalid_request")


async def test_second_decision_is_refused(decide_verification):
    await decide_verification(isApproved=True)

    assert get_error(await decide_verification(isApproved=True)) == (409, "already_decided")


class TestModeratorManagesAssociation:
    @pytest.fixture(autouse=True)
    async def add_moderator_as_manager(self, database, moderator, verification):
        await database.add(
            OrganisationManager(organisation_id=verification.organisation_id, user_id=moderator.id)
        )

    async def test_queue_omits_the_request(self, api, moderator):
        assert await api.list_items(moderator, QUEUE_PATH) == []

    async def test_decision_is_refused(self, decide_verification):
        assert get_error(await decide_verification(isApproved=True)) == (403, "forbidden")
