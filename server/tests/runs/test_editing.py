from datetime import timedelta

import pytest

from pacefolk.notifications.models import NotificationKind
from pacefolk.runs.models import Run, RunStatus
from tests.factories.towns import build_point_north
from tests.factories.users import create_user
from tests.responses import get_error
from tests.runs.support import build_local_start, get_participant_ids, list_recipient_ids


@pytest.fixture
async def run(api, organiser, runner):
    """A run with two participants: organiser and runner."""
    run = await api.plan_run(organiser)
    await api.join_run(runner, run)
    return run


async def test_update_run_stores_the_new_values(api, organiser, run):
    await api.update_run(organiser, run, title="Bridge loop")

    assert (await api.get_run(organiser, run))["title"] == "Bridge loop"


async def test_update_run_returns_403_for_a_participant(api, runner, run):
    assert get_error(await api.update_run(runner, run)) == (403, "forbidden")


async def test_update_run_returns_409_after_the_start(api, organiser, run, time_machine):
    time_machine.move_to(run.starts_at + timedelta(minutes=1))

    assert get_error(await api.update_run(organiser, run)) == (409, "run_started")


async def test_update_run_rejects_a_capacity_below_the_participant_count(
    api, database, organiser, run
):
    await api.join_run(await create_user(database), run)

    response = await api.update_run(organiser, run, capacity=2)

    assert get_error(response) == (409, "capacity_below_participant_count")


async def test_capacity_equal_to_the_participant_count_sets_status_full(api, organiser, run):
    await api.update_run(organiser, run, capacity=2)

    assert (await api.get_run(organiser, run))["status"] == "full"


@pytest.mark.parametrize("changed_value", ["start", "label", "coordinates"])
async def test_changing_the_start_or_the_meeting_point_notifies_participants(
    api, database, organiser, runner, run, changed_value
):
    changes = {
        "start": {"localStartsAt": build_local_start(3)},
        "label": {"meetingLabel": "Heden"},
        "coordinates": build_point_north(2),
    }

    await api.update_run(organiser, run, **changes[changed_value])

    assert await list_recipient_ids(database, NotificationKind.RUN_CHANGED) == [runner.id]


async def test_change_notification_names_the_new_meeting_point(api, organiser, runner, run):
    await api.update_run(organiser, run, meetingLabel="Heden")

    [notification] = (await api.send_request(runner, "GET", "/notifications")).json()["items"]
    assert notification["body"].endswith("Meet at Heden.")


async def test_changing_the_description_notifies_nobody(api, database, organiser, run):
    await api.update_run(organiser, run, description="Bring a lamp.")

    assert await list_recipient_ids(database, NotificationKind.RUN_CHANGED) == []


async def test_cancel_run_shows_the_reason_to_participants(api, organiser, runner, run):
    await api.cancel_run(organiser, run, reason="Storm warning")

    detail = await api.get_run(runner, run)
    assert (detail["status"], detail["cancellationReason"]) == ("cancelled", "Storm warning")


async def test_repeated_cancel_run_notifies_participants_once(
    api, database, organiser, runner, run
):
    await api.cancel_run(organiser, run)
    await api.cancel_run(organiser, run)

    assert await list_recipient_ids(database, NotificationKind.RUN_CANCELLED) == [runner.id]


async def test_cancel_run_returns_403_for_a_participant(api, database, runner, run):
    assert get_error(await api.cancel_run(runner, run)) == (403, "forbidden")
    assert (await database.get(Run, run.id)).status == RunStatus.SCHEDULED


async def test_join_run_notifies_the_organiser(database, organiser, run):
    assert await list_recipient_ids(database, NotificationKind.RUN_JOINED) == [organiser.id]


async def test_remove_participant_deletes_the_participation(api, database, organiser, runner, run):
    await api.remove_participant(organiser, run, runner)

    assert await get_participant_ids(database, run) == {organiser.id}


async def test_remove_participant_notifies_the_participant(api, database, organiser, runner, run):
    await api.remove_participant(organiser, run, runner)

    assert await list_recipient_ids(database, NotificationKind.REMOVED_FROM_RUN) == [runner.id]


async def test_remove_participant_returns_403_for_a_participant(api, organiser, runner, run):
    assert get_error(await api.remove_participant(runner, run, organiser)) == (403, "forbidden")


async def test_remove_participant_returns_409_for_the_organiser(api, organiser, run):
    response = await api.remove_participant(organiser, run, organiser)

    assert get_error(response) == (409, "organiser_cannot_leave")
