from datetime import timedelta

import pytest

from pacefolk.core.clock import get_current_time
from pacefolk.runs.models import Run, RunStatus, RunType, WaitlistEntry
from pacefolk.runs.tasks import mark_past_runs
from tests.factories.runs import create_run
from tests.responses import get_item_ids


def build_start(hour_offset):
    return get_current_time() + timedelta(hours=hour_offset)


async def list_own_run_ids(api, user, category):
    return get_item_ids(await api.send_request(user, "GET", f"/me/runs?category={category}"))


@pytest.mark.parametrize("category", ["going", "waitlisted", "organising", "past"])
async def test_each_category_lists_only_its_runs(api, database, runner, category):
    runs = {
        "going": await create_run(database, participants=[runner]),
        "waitlisted": await create_run(database),
        "organising": await create_run(database, organiser=runner),
        "past": await create_run(database, participants=[runner], starts_at=build_start(-7)),
    }
    await database.add(WaitlistEntry(run_id=runs["waitlisted"].id, user_id=runner.id))

    assert await list_own_run_ids(api, runner, category) == [str(runs[category].id)]


async def test_started_run_stays_in_going(api, database, runner):
    run = await create_run(database, participants=[runner], starts_at=build_start(-5))

    assert await list_own_run_ids(api, runner, "going") == [str(run.id)]


async def test_past_lists_a_race_that_its_organiser_did_not_join(api, database, runner):
    race = await create_run(
        database, type=RunType.RACE, organiser_id=runner.id, starts_at=build_start(-7)
    )

    assert await list_own_run_ids(api, runner, "past") == [str(race.id)]


async def test_past_runs_are_listed_latest_first(api, database, runner):
    earlier_run = await create_run(database, organiser=runner, starts_at=build_start(-48))
    later_run = await create_run(database, organiser=runner, starts_at=build_start(-24))

    assert await list_own_run_ids(api, runner, "past") == [str(later_run.id), str(earlier_run.id)]


@pytest.mark.parametrize(
    ("hour_offset", "status", "expected_status"),
    [
        (-6, RunStatus.SCHEDULED, RunStatus.PAST),
        (-6, RunStatus.FULL, RunStatus.PAST),
        (-6, RunStatus.CANCELLED, RunStatus.CANCELLED),
        (-5.9, RunStatus.SCHEDULED, RunStatus.SCHEDULED),
    ],
)
async def test_mark_past_runs_updates_open_runs_six_hours_after_the_start(
    database, task_context, hour_offset, status, expected_status
):
    run = await create_run(database, starts_at=build_start(hour_offset), status=status)

    await mark_past_runs(task_context)

    assert (await database.get(Run, run.id)).status == expected_status
