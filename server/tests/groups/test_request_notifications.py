from pacefolk.core.clock import get_current_time
from pacefolk.groups.requests import REQUEST_NOTIFICATION_INTERVAL


async def list_notification_kinds(api, user):
    response = await api.send_request(user, "GET", "/notifications")
    return [notification["kind"] for notification in response.json()["items"]]


async def test_withdrawn_request_leaves_the_notification_list(api, admin, non_member):
    await api.join_group(non_member)

    await api.leave_group(non_member)

    assert await list_notification_kinds(api, admin) == []


async def test_repeated_request_creates_no_second_notification(api, admin, non_member):
    await api.join_group(non_member)
    await api.leave_group(non_member)

    await api.join_group(non_member)

    assert await list_notification_kinds(api, admin) == ["membership_requested"]


async def test_request_repeated_after_the_interval_notifies_again(
    api, admin, non_member, time_machine
):
    await api.join_group(non_member)
    await api.leave_group(non_member)
    time_machine.move_to(get_current_time() + REQUEST_NOTIFICATION_INTERVAL)

    await api.join_group(non_member)

    assert await list_notification_kinds(api, admin) == ["membership_requested"] * 2
