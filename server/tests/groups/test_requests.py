import asyncio
from datetime import timedelta

import pytest

from pacefolk.core.clock import get_current_time
from pacefolk.groups.models import MembershipStatus
from pacefolk.notifications.models import NotificationKind
from tests.factories.groups import create_group, create_membership
from tests.factories.users import create_block, create_user
from tests.responses import get_error, get_item_ids
from tests.runs.support import list_recipient_ids


async def test_join_group_starts_as_pending(api, non_member):
    await api.join_group(non_member)

    assert await api.get_viewer_status(non_member) == "pending"


async def test_join_group_admits_at_once_without_approval(api, admin, non_member):
    await api.update_group(admin, requiresApproval=False)

    await api.join_group(non_member)

    assert await api.get_viewer_status(non_member) == "member"


@pytest.mark.parametrize("requires_approval", [True, False])
async def test_join_group_returns_whether_the_request_is_pending(
    api, admin, non_member, requires_approval
):
    await api.update_group(admin, requiresApproval=requires_approval)

    response = await api.join_group(non_member)

    assert response.json() == {"isPending": requires_approval}


async def test_join_group_keeps_the_status_of_an_admin(api, admin):
    await api.join_group(admin)

    assert await api.get_viewer_status(admin) == "admin"


async def test_concurrent_joins_notify_each_admin_once(
    api, database, admin, second_admin, member, non_member
):
    await asyncio.gather(api.join_group(non_member), api.join_group(non_member))

    recipient_ids = await list_recipient_ids(database, NotificationKind.MEMBERSHIP_REQUESTED)
    assert sorted(recipient_ids) == sorted([admin.id, second_admin.id])


@pytest.mark.parametrize("answer", ["a" * 501, "NUL \0"], ids=["too_long", "nul"])
async def test_join_group_returns_422_for_an_invalid_answer(api, non_member, answer):
    assert get_error(await api.join_group(non_member, answer=answer)) == (422, "invalid_request")


async def test_list_requests_returns_the_user_and_the_trimmed_answer(api, admin, non_member):
    await api.join_group(non_member, answer="  Mostly trails\n")

    [request] = (await api.send_group_request(admin, "GET", "/requests")).json()["items"]

    assert (request["user"]["displayName"], request["answer"]) == (
        "Maja Lindqvist",
        "Mostly trails",
    )


async def test_list_requests_omits_a_blocked_user(api, database, admin, non_member):
    await api.join_group(non_member)
    await create_block(database, admin, non_member)

    assert get_item_ids(await api.send_group_request(admin, "GET", "/requests")) == []


async def test_pending_request_count_is_for_admins_only(api, admin, member, non_member):
    await api.join_group(non_member)

    counts = [(await api.get_group(user))["pendingRequestCount"] for user in (admin, member)]

    assert counts == [1, 0]


async def test_leave_group_withdraws_a_request(api, non_member):
    await api.join_group(non_member)

    await api.leave_group(non_member)

    assert await api.get_viewer_status(non_member) == "none"


@pytest.mark.parametrize(
    ("decision", "expected_status"), [("approve", "member"), ("reject", "rejected")]
)
async def test_decision_sets_the_status(api, admin, non_member, decision, expected_status):
    await api.decide_requests(admin, decision, await api.submit_request(non_member))

    assert await api.get_viewer_status(non_member) == expected_status


@pytest.mark.parametrize(
    ("decision", "expected_kind"),
    [
        ("approve", NotificationKind.MEMBERSHIP_APPROVED),
        ("reject", NotificationKind.MEMBERSHIP_REJECTED),
    ],
)
async def test_decision_notifies_the_requester(
    api, database, admin, non_member, decision, expected_kind
):
    await api.decide_requests(admin, decision, await api.submit_request(non_member))

    assert await list_recipient_ids(database, expected_kind) == [non_member.id]


async def test_batch_approval_leaves_an_unlisted_request_pending(api, database, admin, non_member):
    listed_ids = [await api.submit_request(await create_user(database)) for _ in range(2)]
    unlisted_id = await api.submit_request(non_member)

    await api.decide_requests(admin, "approve", *listed_ids)

    assert get_item_ids(await api.send_group_request(admin, "GET", "/requests")) == [unlisted_id]


async def test_decision_ignores_a_request_of_another_group(api, database, admin, non_member):
    other_group = await create_group(database, admin=await create_user(database))
    request = await create_membership(
        database, other_group, non_member, status=MembershipStatus.PENDING
    )

    response = await api.decide_requests(admin, "approve", str(request.id))

    assert response.json()["decidedCount"] == 0


async def test_decision_on_a_withdrawn_request_does_not_apply_to_a_new_one(api, admin, non_member):
    withdrawn_id = await api.submit_request(non_member)
    await api.leave_group(non_member)
    await api.join_group(non_member)

    await api.decide_requests(admin, "approve", withdrawn_id)

    assert await api.get_viewer_status(non_member) == "pending"


async def test_second_decision_reports_the_first(api, admin, second_admin, non_member):
    request_id = await api.submit_request(non_member)
    await api.decide_requests(second_admin, "approve", request_id)

    response = await api.decide_requests(admin, "reject", request_id)

    assert response.json() == {
        "decidedCount": 0,
        "conflicts": [
            {"requestId": request_id, "status": "member", "decidedByName": "Nadia Rahimi"}
        ],
    }


async def test_one_of_two_concurrent_decisions_stands(api, admin, second_admin, non_member):
    request_id = await api.submit_request(non_member)

    responses = await asyncio.gather(
        api.decide_requests(admin, "approve", request_id),
        api.decide_requests(second_admin, "reject", request_id),
    )

    [conflict] = [conflict for response in responses for conflict in response.json()["conflicts"]]
    assert conflict["status"] == await api.get_viewer_status(non_member)


async def test_join_group_returns_409_during_the_cooldown(api, admin, non_member, time_machine):
    await api.reject_user(admin, non_member)
    time_machine.move_to(get_current_time() + timedelta(days=7, minutes=-1))

    assert get_error(await api.join_group(non_member)) == (409, "membership_cooldown")


async def test_rejected_user_can_ask_again_after_7_days(api, admin, non_member, time_machine):
    await api.reject_user(admin, non_member)
    time_machine.move_to(get_current_time() + timedelta(days=7))

    await api.join_group(non_member)

    assert await api.get_viewer_status(non_member) == "pending"


async def test_rejected_user_can_join_once_approval_is_off(api, admin, non_member):
    await api.reject_user(admin, non_member)
    await api.update_group(admin, requiresApproval=False)

    await api.join_group(non_member)

    assert await api.get_viewer_status(non_member) == "member"


@pytest.mark.parametrize("status", [MembershipStatus.REJECTED, MembershipStatus.BANNED])
async def test_leave_group_does_not_clear_a_restriction(api, create_member, status):
    user = await create_member(status=status)

    await api.leave_group(user)

    assert await api.get_viewer_status(user) == status
