from datetime import timedelta

import pytest

from pacefolk.core.clock import get_current_time
from pacefolk.notifications.models import NotificationKind
from tests.factories.organisations import add_manager
from tests.factories.subscriptions import create_subscription
from tests.factories.users import create_user
from tests.responses import get_error, get_item_ids
from tests.runs.support import build_local_start, get_participant_ids, list_recipient_ids


@pytest.fixture
async def event_after_expiry(api, database, manager, club, time_machine):
    expires_at = get_current_time() + timedelta(days=1)
    await create_subscription(database, club, expires_at=expires_at)
    event = await api.publish_event(manager, club)
    time_machine.move_to(expires_at)
    return event


async def test_verified_association_publishes_without_a_subscription(
    api, manager, runner, verified_association
):
    event = await api.publish_event(manager, verified_association)

    assert get_item_ids(await api.send_request(runner, "GET", "/runs")) == [str(event.id)]


async def test_unverified_association_cannot_publish(api, manager, association):
    assert get_error(await api.post_event(manager, association)) == (403, "subscription_required")


async def test_publishing_stops_at_expiry(api, manager, club, event_after_expiry):
    assert get_error(await api.post_event(manager, club)) == (403, "subscription_required")


async def test_event_stays_listed_after_expiry(api, runner, event_after_expiry):
    response = await api.send_request(runner, "GET", "/runs")

    assert get_item_ids(response) == [str(event_after_expiry.id)]


async def test_event_stays_editable_after_expiry(api, manager, event_after_expiry):
    assert (await api.update_event(manager, event_after_expiry)).status_code == 204


async def test_repeated_request_publishes_one_event(api, manager, club, subscription):
    first_event = await api.publish_event(manager, club, idempotencyKey="repeated-key")

    second_event = await api.publish_event(manager, club, idempotencyKey="repeated-key")

    assert second_event.id == first_event.id


@pytest.mark.parametrize("capacity", [None, 5000])
async def test_publisher_takes_none_of_the_capacity(api, manager, club, subscription, capacity):
    response = await api.post_event(manager, club, capacity=capacity)

    assert response.json()["remainingCapacity"] == capacity


async def test_detail_has_the_registration_url(api, manager, runner, club, subscription):
    event = await api.publish_event(manager, club, registrationUrl=" https://example.com/entry ")

    assert (await api.get_run(runner, event))["registrationUrl"] == "https://example.com/entry"


async def test_detail_links_to_the_organisation(api, runner, club, event):
    assert (await api.get_run(runner, event))["hostOrganisation"]["id"] == str(club.id)


@pytest.mark.parametrize(
    "overrides",
    [
        {"registrationUrl": "http://example.com"},
        {"registrationUrl": "javascript:alert(1)"},
        {"registrationUrl": "https://example.com@example.org"},
        {"type": "group_run"},
        {"capacity": 100_001},
    ],
)
async def test_create_event_rejects_invalid_input(api, manager, club, subscription, overrides):
    assert get_error(await api.post_event(manager, club, **overrides)) == (422, "invalid_request")


async def test_any_manager_edits_an_event(api, database, runner, club, event):
    await api.update_event(await add_manager(database, club), event, title="Harbour 10K")

    assert (await api.get_run(runner, event))["title"] == "Harbour 10K"


async def test_any_manager_cancels_an_event(api, database, runner, club, event):
    await api.cancel_run(await add_manager(database, club), event)

    assert (await api.get_run(runner, event))["status"] == "cancelled"


async def test_new_start_notifies_the_participants(api, database, manager, runner, event):
    await api.join_run(runner, event)

    await api.update_event(manager, event, localStartsAt=build_local_start(11))

    assert await list_recipient_ids(database, NotificationKind.RUN_CHANGED) == [runner.id]


async def test_removing_the_capacity_admits_the_waitlist(api, database, manager, runner, event):
    await api.update_event(manager, event, capacity=2)
    for _ in range(2):
        await api.join_run(await create_user(database), event)
    await api.join_waitlist(runner, event)

    await api.update_event(manager, event, capacity=None)

    assert (await api.get_run(runner, event))["viewerStatus"] == "participant"


async def test_update_run_refuses_an_event(api, manager, event):
    assert get_error(await api.update_run(manager, event, capacity=10)) == (422, "invalid_request")


@pytest.mark.parametrize(("period", "expected_count"), [("upcoming", 0), ("past", 1)])
async def test_period_follows_the_clock(
    api, runner, club, event, time_machine, period, expected_count
):
    time_machine.move_to(event.starts_at + timedelta(days=1))

    response = await api.request_organisation(runner, "GET", club, f"/events?period={period}")

    assert len(get_item_ids(response)) == expected_count


async def test_contact_person_can_join_their_event(api, database, manager, event):
    await api.join_run(manager, event)

    assert await get_participant_ids(database, event) == {manager.id}
