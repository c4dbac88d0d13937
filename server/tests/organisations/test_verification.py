import pytest
from sqlalchemy import select

from pacefolk.core.errors import ConflictError
from pacefolk.notifications.models import NotificationKind
from pacefolk.organisations.models import VerificationRequest
from pacefolk.organisations.verification import decide_verification
from tests.factories.organisations import create_verification_request
from tests.factories.users import create_user
from tests.responses import get_error
from tests.runs.support import list_recipient_ids


async def decide_request(database, request, is_approved, reason=None):
    moderator = await create_user(database)
    async with database.session_factory.begin() as session:
        await decide_verification(session, moderator, request.id, is_approved, reason)


async def get_verification(api, manager, organisation):
    return (await api.get_organisation(manager, organisation))["management"]["verification"]


async def test_new_request_replaces_the_pending_one(api, database, manager, association):
    await api.request_verification(manager, association, "111")
    await api.request_verification(manager, association, "222")

    assert await database.fetch_all(select(VerificationRequest.registration_number)) == ["222"]


async def test_club_cannot_request_verification(api, manager, club):
    response = await api.request_verification(manager, club)

    assert get_error(response) == (409, "verification_not_allowed")


async def test_approval_verifies_the_association(api, database, runner, association):
    await decide_request(database, await create_verification_request(database, association), True)

    assert (await api.get_organisation(runner, association))["isVerified"]


async def test_approval_notifies_the_managers(database, manager, association):
    await decide_request(database, await create_verification_request(database, association), True)

    assert await list_recipient_ids(database, NotificationKind.VERIFICATION_APPROVED) == [
        manager.id
    ]


async def test_rejection_reason_is_shown_to_managers(api, database, manager, association):
    request = await create_verification_request(database, association)

    await decide_request(database, request, False, "Unknown number")

    verification = await get_verification(api, manager, association)
    assert (verification["status"], verification["reason"]) == ("rejected", "Unknown number")


async def test_request_is_decided_once(database, association):
    request = await create_verification_request(database, association)
    await decide_request(database, request, False)

    with pytest.raises(ConflictError):
        await decide_request(database, request, True)


@pytest.mark.parametrize(
    ("overrides", "expected_is_verified"),
    [({"name": "Renamed"}, False), ({"kind": "club"}, False), ({"description": "New"}, True)],
)
async def test_only_a_new_name_or_kind_revokes_verification(
    api, manager, verified_association, overrides, expected_is_verified
):
    await api.update_organisation(manager, verified_association, **overrides)

    profile = await api.get_organisation(manager, verified_association)
    assert profile["isVerified"] == expected_is_verified


async def test_renaming_withdraws_the_pending_request(api, manager, association):
    await api.request_verification(manager, association)

    await api.update_organisation(manager, association, name="Renamed")

    assert await get_verification(api, manager, association) is None


async def test_new_kind_hides_the_rejection(api, database, manager, association):
    await decide_request(database, await create_verification_request(database, association), False)

    await api.update_organisation(manager, association, kind="club")

    assert await get_verification(api, manager, association) is None
