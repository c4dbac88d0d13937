import asyncio
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select, update

from pacefolk.notifications.models import Notification
from pacefolk.notifications.reminders import create_run_reminders
from pacefolk.runs.models import Run, RunStatus
from tests.factories.notifications import list_notifications
from tests.factories.runs import create_run
from tests.factories.users import create_user

EVENING_START = datetime(2030, 3, 12, 18, 30, tzinfo=ZoneInfo("Europe/Stockholm"))
MORNING_START = EVENING_START.replace(hour=6)


@pytest.fixture
async def participant(database, time_machine):
    time_machine.move_to((EVENING_START - timedelta(hours=1)).timestamp())
    return await create_user(database)


async def list_recipient_ids(database):
    return await database.fetch_all(select(Notification.recipient_id))


@pytest.mark.parametrize(
    ("starts_at", "lead_time", "expected_count"),
    [
        (EVENING_START, timedelta(hours=2, minutes=1), 0),
        (EVENING_START, timedelta(hours=2), 1),
        (EVENING_START, timedelta(minutes=-1), 0),
        (MORNING_START, timedelta(hours=10, minutes=31), 0),
        (MORNING_START, timedelta(hours=10, minutes=30), 1),
    ],
)
async def test_reminder_is_due_two_hours_before_or_on_the_previous_evening(
    database, task_context, time_machine, starts_at, lead_time, expected_count
):
    await create_run(database, starts_at=starts_at)
    time_machine.move_to((starts_at - lead_time).timestamp())

    await create_run_reminders(task_context)

    assert len(await list_recipient_ids(database)) == expected_count


async def test_concurrent_and_repeated_tasks_remind_once(database, task_context, participant):
    run = await create_run(database, participants=[participant], starts_at=EVENING_START)

    await asyncio.gather(create_run_reminders(task_context), create_run_reminders(task_context))
    await create_run_reminders(task_context)

    assert sorted(await list_recipient_ids(database)) == sorted([run.organiser_id, participant.id])


async def test_cancelled_run_has_no_reminder(database, task_context, participant):
    await create_run(
        database, organiser=participant, starts_at=EVENING_START, status=RunStatus.CANCELLED
    )

    await create_run_reminders(task_context)

    assert await list_recipient_ids(database) == []


async def test_cancellation_hides_an_earlier_reminder(client, database, task_context, participant):
    await create_run(database, organiser=participant, starts_at=EVENING_START)
    await create_run_reminders(task_context)

    await database.execute(update(Run).values(status=RunStatus.CANCELLED))

    assert await list_notifications(client, database, participant) == []


async def test_postponed_run_has_one_reminder_for_the_new_start(
    client, database, task_context, participant
):
    await create_run(database, organiser=participant, starts_at=EVENING_START)
    await create_run_reminders(task_context)
    await database.execute(update(Run).values(starts_at=EVENING_START + timedelta(minutes=30)))

    await create_run_reminders(task_context)
    await create_run_reminders(task_context)

    [reminder] = await list_notifications(client, database, participant)
    assert "19:00" in reminder["body"]
