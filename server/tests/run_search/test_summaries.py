from datetime import UTC, datetime

from pacefolk.runs.models import WaitlistEntry
from tests.factories.runs import create_run
from tests.factories.users import create_block, create_user
from tests.run_search.requests import list_runs


async def test_list_has_the_viewer_status_of_each_run(client, database):
    viewer = await create_user(database)
    await create_run(database, organiser=viewer)
    await create_run(database, participants=[viewer])
    full_run = await create_run(database, capacity=1)
    await database.add(WaitlistEntry(run_id=full_run.id, user_id=viewer.id))
    await create_run(database)

    response = await list_runs(client, database, viewer=viewer)

    statuses = [item["viewerStatus"] for item in response.json()["items"]]
    assert statuses == ["organiser", "participant", "waitlisted", "none"]


async def test_preview_has_the_first_three_participants_who_are_not_blocked(client, database):
    viewer = await create_user(database)
    users = [await create_user(database, display_name=name) for name in "ABCDE"]
    await create_run(database, organiser=users[0], participants=users[1:])
    await create_block(database, viewer, users[1])

    [item] = (await list_runs(client, database, viewer=viewer)).json()["items"]

    assert [user["displayName"] for user in item["participantPreview"]] == ["A", "C", "D"]


async def test_list_has_the_start_in_the_local_time_of_the_run(client, database):
    starts_at = datetime(2099, 3, 10, 5, 30, tzinfo=UTC)
    await create_run(database, starts_at=starts_at, time_zone="Asia/Tokyo")

    [item] = (await list_runs(client, database)).json()["items"]

    assert item["startsAt"] == "2099-03-10T14:30:00+09:00"
