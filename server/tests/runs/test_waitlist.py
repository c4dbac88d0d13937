from datetime import timedelta

import pytest

from pacefolk.notifications.models import NotificationKind
from tests.factories.runs import create_run
from tests.factories.users import create_user
from tests.responses import get_error
from tests.runs.support import get_participant_ids, get_waitlisted_ids, list_recipient_ids


@pytest.fixture
async def full_run(api, organiser, runner):
    run = await api.plan_run(organiser, capacity=2)
    await api.join_run(runner, run)
    return run


@pytest.fixture
async def waitlisted_users(api, database, full_run):
    users = [await create_user(database) for _ in range(3)]
    for user in users:
        await api.join_waitlist(user, full_run)
    return users


async def test_get_run_returns_the_waitlist_position(api, full_run, waitlisted_users):
    run = await api.get_run(waitlisted_users[1], full_run)

    assert (run["waitlistPosition"], run["waitlistCount"]) == (2, 3)


async def test_repeated_join_waitlist_keeps_the_position(api, full_run, waitlisted_users):
    await api.join_waitlist(waitlisted_users[0], full_run)

    assert (await api.get_run(waitlisted_users[0], full_run))["waitlistPosition"] == 1


async def test_leave_waitlist_advances_the_later_entries(api, full_run, waitlisted_users):
    await api.leave_waitlist(waitlisted_users[0], full_run)

    assert (await api.get_run(waitlisted_users[1], full_run))["waitlistPosition"] == 1


async def test_leave_run_admits_the_head_of_the_waitlist(
    api, database, organiser, runner, full_run, waitlisted_users
):
    await api.leave_run(runner, full_run)

    assert await get_participant_ids(database, full_run) == {organiser.id, waitlisted_users[0].id}


async def test_admitted_user_is_notified(api, database, runner, full_run, waitlisted_users):
    await api.leave_run(runner, full_run)

    recipient_ids = await list_recipient_ids(database, NotificationKind.WAITLIST_PROMOTED)
    assert recipient_ids == [waitlisted_users[0].id]


async def test_leave_run_admits_nobody_after_the_start(
    api, database, organiser, runner, full_run, waitlisted_users, time_machine
):
    time_machine.move_to(full_run.starts_at + timedelta(minutes=1))

    await api.leave_run(runner, full_run)

    assert await get_participant_ids(database, full_run) == {organiser.id}


async def test_raising_the_capacity_admits_the_waitlist_in_order(
    api, database, organiser, full_run, waitlisted_users
):
    await api.update_run(organiser, full_run, capacity=4)

    assert await get_waitlisted_ids(database, full_run) == {waitlisted_users[2].id}


async def test_join_waitlist_joins_a_run_with_remaining_capacity(api, database, runner):
    run = await create_run(database)

    await api.join_waitlist(runner, run)

    assert runner.id in await get_participant_ids(database, run)


async def test_join_waitlist_ignores_a_participant(api, database, runner, full_run):
    await api.join_waitlist(runner, full_run)

    assert await get_waitlisted_ids(database, full_run) == set()


async def test_join_waitlist_returns_409_after_the_start(api, database, full_run, time_machine):
    time_machine.move_to(full_run.starts_at + timedelta(minutes=1))

    response = await api.join_waitlist(await create_user(database), full_run)

    assert get_error(response) == (409, "run_started")
