import asyncio
from datetime import timedelta

import pytest

from pacefolk.core.clock import get_current_time
from pacefolk.core.pagination import encode_cursor
from pacefolk.notifications.models import NotificationKind
from tests.factories.users import create_block
from tests.responses import get_error, get_item_ids
from tests.runs.support import get_participant_ids, get_waitlisted_ids, list_recipient_ids

ADMIN_REQUESTS = [
    ("DELETE", ""),
    ("GET", "/requests"),
    ("GET", "/bans"),
    ("PUT", "/bans/{user_id}"),
    ("DELETE", "/bans/{user_id}"),
    ("PUT", "/admins/{user_id}"),
    ("DELETE", "/admins/{user_id}"),
    ("DELETE", "/members/{user_id}"),
]


@pytest.fixture(params=["leave", "remove", "ban"])
def end_membership(request, api, admin):
    return {
        "leave": api.leave_group,
        "remove": lambda user: api.remove_member(admin, user),
        "ban": lambda user: api.ban_user(admin, user),
    }[request.param]


@pytest.mark.parametrize(("method", "subpath"), ADMIN_REQUESTS)
async def test_admin_operation_returns_403_for_a_member(api, member, method, subpath):
    response = await api.send_group_request(member, method, subpath.format(user_id=member.id))

    assert get_error(response) == (403, "not_group_admin")


async def test_requester_cannot_approve_their_own_request(api, non_member):
    request_id = await api.submit_request(non_member)

    response = await api.decide_requests(non_member, "approve", request_id)

    assert get_error(response) == (403, "not_group_admin")


async def test_member_sees_admins_before_other_members(api, member):
    assert await api.list_member_names(member) == ["Oskar Berglund", "Carl Dahlgren"]


async def test_non_member_sees_only_the_admins_of_a_group_with_approval(api, member, non_member):
    assert await api.list_member_names(non_member) == ["Oskar Berglund"]


async def test_non_member_cannot_search_the_members(api, member, non_member):
    assert await api.list_member_names(non_member, "?query=Carl") == []


async def test_non_member_sees_the_members_of_an_open_group(api, admin, member, non_member):
    await api.update_group(admin, requiresApproval=False)

    assert await api.list_member_names(non_member) == ["Oskar Berglund", "Carl Dahlgren"]


async def test_member_search_ignores_case_and_accents(api, admin, member, create_member):
    await create_member("Inès Moreau")

    assert await api.list_member_names(admin, "?query=INES") == ["Inès Moreau"]


async def test_member_search_matches_words_in_any_order(api, admin, member):
    assert await api.list_member_names(admin, "?query=dahl  carl") == ["Carl Dahlgren"]


async def test_member_list_continues_after_the_cursor(api, admin, member):
    first_page = (await api.send_group_request(admin, "GET", "/members?limit=1")).json()

    names = await api.list_member_names(admin, f"?cursor={first_page['nextCursor']}")

    assert names == ["Carl Dahlgren"]


async def test_member_list_returns_422_for_a_cursor_with_nul(api, admin):
    cursor = encode_cursor([True, "\0", admin.id])

    response = await api.send_group_request(admin, "GET", f"/members?cursor={cursor}")

    assert get_error(response) == (422, "invalid_request")


async def test_member_list_omits_a_blocked_user(api, database, admin, member):
    await create_block(database, member, admin)

    assert await api.list_member_names(member) == ["Carl Dahlgren"]


async def test_admin_sees_a_member_who_blocks_them(api, database, admin, member):
    await create_block(database, member, admin)

    assert "Carl Dahlgren" in await api.list_member_names(admin)


async def test_muted_member_is_not_notified_of_a_new_run(api, database, group, admin, member):
    await api.send_group_request(member, "PUT", "/membership/mute", {"isMuted": True})

    await api.plan_run(admin, groupId=str(group.id))

    assert await list_recipient_ids(database, NotificationKind.GROUP_RUN_PLANNED) == []


async def test_removed_member_is_notified(api, database, admin, member):
    await api.remove_member(admin, member)

    assert await list_recipient_ids(database, NotificationKind.REMOVED_FROM_GROUP) == [member.id]


async def test_banned_user_cannot_join_an_open_group(api, admin, member):
    await api.update_group(admin, requiresApproval=False)
    await api.ban_user(admin, member)

    assert get_error(await api.join_group(member)) == (403, "membership_banned")


async def test_banned_requester_is_in_the_ban_list(api, admin, non_member):
    await api.decide_requests(admin, "ban", await api.submit_request(non_member))

    assert get_item_ids(await api.send_group_request(admin, "GET", "/bans")) == [str(non_member.id)]


async def test_remove_member_does_not_lift_a_ban(api, admin, member):
    await api.ban_user(admin, member)

    assert get_error(await api.remove_member(admin, member)) == (409, "not_group_member")


async def test_unban_leaves_a_non_member(api, admin, member):
    await api.ban_user(admin, member)

    await api.unban_user(admin, member)

    assert await api.get_viewer_status(member) == "none"


async def test_former_member_loses_a_members_only_participation(
    database, admin, member, create_group_run, end_membership
):
    run = await create_group_run(participants=[member])

    await end_membership(member)

    assert await get_participant_ids(database, run) == {admin.id}


async def test_former_member_loses_a_members_only_waitlist_entry(
    api, database, member, second_admin, create_group_run, end_membership
):
    run = await create_group_run(capacity=2, participants=[second_admin])
    await api.join_waitlist(member, run)

    await end_membership(member)

    assert await get_waitlisted_ids(database, run) == set()


async def test_former_member_keeps_a_public_participation(
    database, member, create_group_run, end_membership
):
    run = await create_group_run(is_members_only=False, participants=[member])

    await end_membership(member)

    assert member.id in await get_participant_ids(database, run)


async def test_former_member_stays_on_a_past_run(api, database, member, create_group_run):
    yesterday = get_current_time() - timedelta(days=1)
    run = await create_group_run(starts_at=yesterday, participants=[member])

    await api.leave_group(member)

    assert member.id in await get_participant_ids(database, run)


async def test_removals_that_race_joins_leave_no_non_member_on_the_run(
    api, database, admin, create_member, create_group_run, end_membership
):
    run = await create_group_run(capacity=4)
    members = [await create_member() for _ in range(10)]

    responses = await asyncio.gather(
        *(
            request
            for member in members
            for request in (api.join_waitlist(member, run), end_membership(member))
        )
    )

    assert {response.status_code for response in responses} <= {204, 404}
    assert await get_participant_ids(database, run) == {admin.id}
    assert await get_waitlisted_ids(database, run) == set()
