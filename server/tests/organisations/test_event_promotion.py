from datetime import timedelta

import pytest

from pacefolk.core.clock import get_current_time
from tests.factories.subscriptions import create_subscription
from tests.responses import get_error
from tests.runs.support import build_local_start


async def get_promotion(api, manager, club):
    response = await api.request_organisation(manager, "GET", club, "/promotions")
    return response.json()["items"][0]


async def test_promoted_event_is_pinned(api, manager, runner, event):
    await api.promote_event(manager, event)

    assert await api.get_promoted_ids(runner) == [event.id]


async def test_verification_does_not_allow_promotion(api, manager, verified_association):
    event = await api.publish_event(manager, verified_association)

    assert get_error(await api.promote_event(manager, event)) == (403, "subscription_required")


@pytest.mark.parametrize("day_offset", [-12, 1])
async def test_last_date_must_be_between_today_and_the_start(api, manager, event, day_offset):
    last_date = event.local_starts_at.date() + timedelta(days=day_offset)

    response = await api.promote_event(manager, event, last_date)

    assert get_error(response) == (422, "invalid_promotion_end")


async def test_promotion_includes_the_whole_last_date(api, manager, club, event):
    last_date = event.local_starts_at.date() - timedelta(days=3)

    await api.promote_event(manager, event, last_date)

    promotion = await get_promotion(api, manager, club)
    assert promotion["promotedUntil"].startswith(f"{last_date}T23:59:59")


async def test_promotion_ends_after_the_last_date(api, manager, runner, event, time_machine):
    await api.promote_event(manager, event, event.local_starts_at.date() - timedelta(days=3))

    time_machine.move_to(event.starts_at - timedelta(days=2))

    assert await api.get_promoted_ids(runner) == []


async def test_earlier_start_shortens_the_promotion(api, manager, club, event):
    await api.promote_event(manager, event)

    await api.update_event(manager, event, localStartsAt=build_local_start(5))

    promotion = await get_promotion(api, manager, club)
    assert promotion["promotedUntil"] == promotion["startsAt"]


async def test_promotion_ends_with_the_subscription(
    api, database, manager, runner, club, time_machine
):
    expires_at = get_current_time() + timedelta(days=1)
    await create_subscription(database, club, expires_at=expires_at)
    await api.promote_event(manager, await api.publish_event(manager, club))

    time_machine.move_to(expires_at)

    assert await api.get_promoted_ids(runner) == []


async def test_manager_ends_a_promotion(api, manager, runner, event):
    await api.promote_event(manager, event)

    await api.send_request(manager, "DELETE", f"/events/{event.id}/promotion")

    assert await api.get_promoted_ids(runner) == []


async def test_cancelled_event_cannot_be_promoted(api, manager, event):
    await api.cancel_run(manager, event)

    assert get_error(await api.promote_event(manager, event)) == (409, "run_cancelled")
