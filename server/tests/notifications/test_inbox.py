from datetime import UTC, datetime, timedelta

import pytest

from pacefolk.core.clock import get_current_time
from pacefolk.groups.models import MembershipStatus
from pacefolk.notifications.models import NotificationKind as Kind
from pacefolk.notifications.tasks import RETENTION_PERIOD, delete_old_notifications
from pacefolk.notifications.texts import TEMPLATES
from tests.factories.groups import create_group, create_membership
from tests.factories.notifications import list_notifications, notify_user
from tests.factories.runs import create_run
from tests.factories.users import build_auth_headers, create_auth_headers, create_user
from tests.responses import get_error, get_item_ids


@pytest.fixture
async def user(database):
    return await create_user(database)


@pytest.fixture
async def headers(database, user):
    return await build_auth_headers(database, user)


@pytest.fixture
async def run(database):
    return await create_run(database)


async def get_unread_count(client, headers):
    return (await client.get("/notifications/unread-count", headers=headers)).json()["count"]


async def set_preference(client, headers, kind, is_enabled):
    return await client.put(
        f"/me/notification-preferences/{kind}", json={"isEnabled": is_enabled}, headers=headers
    )


def test_every_stored_kind_has_a_template():
    assert set(TEMPLATES) == set(Kind) - {Kind.MESSAGE_RECEIVED}


async def test_text_has_the_local_start_and_the_detail(client, database, user):
    run = await create_run(database, starts_at=datetime(2030, 7, 2, 16, 30, tzinfo=UTC))
    await notify_user(database, user, Kind.RUN_CANCELLED, run=run, detail="Storm {warning}")

    [item] = await list_notifications(client, database, user)

    assert item["body"] == "It was planned for Tue 2 Jul at 18:30.\nStorm {warning}"


async def test_run_notification_opens_the_run(client, database, user, run):
    await notify_user(database, user, Kind.RUN_CHANGED, run=run)

    [item] = await list_notifications(client, database, user)

    assert item["path"] == f"runs/{run.id}"


async def test_membership_request_opens_the_pending_list(client, database, user):
    group = await create_group(database, admin=user)
    applicant = await create_user(database)
    await create_membership(database, group, applicant, status=MembershipStatus.PENDING)
    await notify_user(database, user, Kind.MEMBERSHIP_REQUESTED, actor_id=applicant.id, group=group)

    [item] = await list_notifications(client, database, user)

    assert item["path"] == f"groups/{group.id}?tab=pending"


async def test_actor_is_not_notified(client, database, user, run):
    await notify_user(database, user, Kind.RUN_COMMENT, actor_id=user.id, run=run)

    assert await list_notifications(client, database, user) == []


async def test_pages_continue_newest_first(client, database, user, headers, run):
    for detail in ["first", "second", "third"]:
        await notify_user(database, user, Kind.RUN_CHANGED, run=run, detail=detail)
    first_page = (await client.get("/notifications?limit=2", headers=headers)).json()

    response = await client.get(
        "/notifications", params={"cursor": first_page["nextCursor"]}, headers=headers
    )

    assert [item["body"].splitlines()[-1] for item in response.json()["items"]] == ["first"]


async def test_marking_as_read_leaves_later_arrivals_unread(client, database, user, headers, run):
    for _ in range(3):
        await notify_user(database, user, Kind.RUN_CHANGED, run=run)
    middle_id = get_item_ids(await client.get("/notifications", headers=headers))[1]

    await client.post(
        "/notifications/read", json={"latestNotificationId": middle_id}, headers=headers
    )

    assert await get_unread_count(client, headers) == 1


async def test_get_notification_returns_404_for_another_user(client, database, user, run):
    await notify_user(database, user, Kind.RUN_CHANGED, run=run)
    [item] = await list_notifications(client, database, user)

    response = await client.get(
        f"/notifications/{item['id']}", headers=await create_auth_headers(database)
    )

    assert get_error(response) == (404, "not_found")


async def test_disabled_kind_is_not_delivered(client, database, user, headers, run):
    await set_preference(client, headers, Kind.RUN_CHANGED, False)

    await notify_user(database, user, Kind.RUN_CHANGED, run=run)

    assert await get_unread_count(client, headers) == 0


async def test_enabling_a_kind_removes_only_its_opt_out(client, headers):
    await set_preference(client, headers, Kind.RUN_CHANGED, False)
    await set_preference(client, headers, Kind.RUN_COMMENT, False)

    await set_preference(client, headers, Kind.RUN_CHANGED, True)

    response = await client.get("/me/notification-preferences", headers=headers)
    assert response.json() == {"disabledKinds": ["run_comment"]}


async def test_cancellations_cannot_be_disabled(client, headers):
    response = await set_preference(client, headers, Kind.RUN_CANCELLED, False)

    assert get_error(response) == (422, "invalid_request")


async def test_notifications_are_deleted_after_the_retention_period(
    client, database, user, run, task_context, time_machine
):
    await notify_user(database, user, Kind.RUN_CHANGED, run=run)
    time_machine.move_to(get_current_time() + RETENTION_PERIOD + timedelta(minutes=1))

    await delete_old_notifications(task_context)

    assert await list_notifications(client, database, user) == []
