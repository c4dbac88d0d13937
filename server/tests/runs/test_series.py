import asyncio
from datetime import timedelta

import pytest

from pacefolk.runs.models import RunStatus
from pacefolk.runs.tasks import extend_run_series
from tests.run_search.requests import get_ids, send_search
from tests.runs.support import list_runs

FOLLOWING = "this_and_following"


@pytest.fixture
async def runs(api, organiser, time_machine):
    """The first occurrences of a series on Tuesdays at 18:30, from 5 March 2030."""
    time_machine.move_to("2030-03-04T12:00Z")
    return await api.plan_series(organiser, localStartsAt="2030-03-05T18:30")


async def test_weekly_run_creates_eight_weeks_of_runs(runs):
    assert [run.local_starts_at - runs[0].local_starts_at for run in runs] == [
        timedelta(weeks=week_count) for week_count in range(8)
    ]


async def test_name_search_lists_a_series_once_as_its_next_run(client, database, runs):
    response = await send_search(client, database, "/name-search", query=runs[0].title)

    assert get_ids(response, "groupRuns") == [str(runs[0].id)]


async def test_get_run_returns_the_weekday_of_the_series(api, runner, runs):
    assert (await api.get_run(runner, runs[3]))["seriesWeekday"] == 2


async def test_new_series_is_active(api, runner, runs):
    assert (await api.get_run(runner, runs[0]))["isSeriesActive"] is True


async def test_ended_series_is_inactive_for_its_remaining_runs(api, organiser, runs):
    await api.update_run(organiser, runs[3], isWeekly=False, scope=FOLLOWING)

    assert (await api.get_run(organiser, runs[0]))["isSeriesActive"] is False


async def test_weekly_run_keeps_its_wall_time_across_both_clock_changes(
    api, database, runner, runs, advance_weeks
):
    for _ in range(4):
        await advance_weeks(7)

    starts = [(await api.get_run(runner, run))["startsAt"] for run in await list_runs(database)]
    assert [start.split("T")[1] for start in starts] == (
        ["18:30:00+01:00"] * 4 + ["18:30:00+02:00"] * 30 + ["18:30:00+01:00"] * 2
    )


async def test_concurrent_extensions_create_each_occurrence_once(
    database, runs, task_context, time_machine
):
    time_machine.shift(timedelta(weeks=1))

    await asyncio.gather(extend_run_series(task_context), extend_run_series(task_context))

    assert len(await list_runs(database)) == 9


async def test_extension_skips_the_weeks_that_have_passed(database, runs, advance_weeks):
    await advance_weeks(20)

    assert [run.series_index for run in await list_runs(database)] == [*range(8), *range(20, 28)]


async def test_cancelled_occurrence_is_not_created_again(
    api, database, organiser, runs, advance_weeks
):
    await api.cancel_run(organiser, runs[7])

    await advance_weeks(1)

    statuses = [run.status for run in await list_runs(database)]
    assert statuses == [RunStatus.SCHEDULED] * 7 + [RunStatus.CANCELLED, RunStatus.SCHEDULED]


async def test_editing_the_following_runs_keeps_a_cancelled_occurrence_cancelled(
    api, organiser, runs
):
    await api.cancel_run(organiser, runs[2])

    await api.update_run(organiser, runs[0], scope=FOLLOWING, capacity=20)

    assert (await api.get_run(organiser, runs[2]))["status"] == "cancelled"


async def test_cancelling_the_following_runs_ends_the_series(
    api, database, organiser, runs, advance_weeks
):
    await api.cancel_run(organiser, runs[2], scope=FOLLOWING)

    await advance_weeks(1)

    statuses = [run.status for run in await list_runs(database)]
    assert statuses == [RunStatus.SCHEDULED] * 2 + [RunStatus.CANCELLED] * 6


async def test_editing_one_run_changes_no_other_occurrence(
    api, database, organiser, runs, advance_weeks
):
    await api.update_run(organiser, runs[7], capacity=20)

    await advance_weeks(1)

    assert [run.capacity for run in await list_runs(database)] == [10] * 7 + [20, 10]


async def test_editing_the_following_runs_changes_later_and_new_occurrences(
    api, database, organiser, runs, advance_weeks
):
    await api.update_run(organiser, runs[2], scope=FOLLOWING, capacity=20)

    await advance_weeks(1)

    assert [run.capacity for run in await list_runs(database)] == [10] * 2 + [20] * 7


async def test_moving_the_following_runs_changes_their_weekday_and_time(
    api, database, organiser, runs, advance_weeks
):
    await api.update_run(organiser, runs[1], scope=FOLLOWING, localStartsAt="2030-03-14T07:00")

    await advance_weeks(1)

    starts = [f"{run.local_starts_at:%a %H:%M}" for run in await list_runs(database)]
    assert starts == ["Tue 18:30"] + ["Thu 07:00"] * 8


async def test_is_weekly_true_starts_a_series_from_a_single_run(
    api, database, organiser, time_machine
):
    time_machine.move_to("2030-03-04T12:00Z")
    run = await api.plan_run(organiser, localStartsAt="2030-03-05T18:30")

    await api.update_run(organiser, run, isWeekly=True, localStartsAt="2030-03-06T07:00")

    starts = [f"{occurrence.local_starts_at:%a %H:%M}" for occurrence in await list_runs(database)]
    assert starts == ["Wed 07:00"] * 8


async def test_is_weekly_true_adds_no_run_to_an_existing_series(api, database, organiser, runs):
    await api.update_run(organiser, runs[0], isWeekly=True)

    assert len(await list_runs(database)) == len(runs)


async def test_is_weekly_false_leaves_one_open_run(api, database, organiser, runs, advance_weeks):
    await api.update_run(organiser, runs[0], isWeekly=False, scope=FOLLOWING)
    await advance_weeks(2)

    statuses = [run.status for run in await list_runs(database)]
    assert statuses == [RunStatus.SCHEDULED] + [RunStatus.CANCELLED] * 7


async def test_is_weekly_false_detaches_the_run_from_its_series(api, organiser, runs):
    await api.update_run(organiser, runs[0], isWeekly=False)

    assert (await api.get_run(organiser, runs[0]))["seriesWeekday"] is None
