import asyncio

import pytest

from tests.factories.towns import create_town
from tests.responses import get_error
from tests.runs.support import build_local_start, list_runs


async def test_create_run_counts_the_organiser_as_a_participant(api, organiser):
    run = (await api.post_run(organiser, capacity=3)).json()

    assert (run["participantCount"], run["remainingCapacity"]) == (1, 2)


async def test_create_run_resolves_the_start_in_the_zone_of_the_meeting_point(
    api, database, organiser
):
    tokyo = {"lat": 35.69, "lng": 139.69}
    await create_town(database, name="Tokyo", time_zone="Asia/Tokyo", **tokyo)
    local_start = build_local_start(3, "07:00")

    response = await api.post_run(organiser, localStartsAt=local_start, **tokyo)

    assert response.json()["startsAt"] == f"{local_start}:00+09:00"


async def test_concurrent_requests_with_one_idempotency_key_create_one_run(
    api, database, organiser
):
    responses = await asyncio.gather(
        *(api.post_run(organiser, idempotencyKey="same-key") for _ in range(5))
    )

    [run] = await list_runs(database)
    assert [response.json()["id"] for response in responses] == [str(run.id)] * 5


async def test_idempotency_keys_of_different_users_do_not_collide(api, database, organiser, runner):
    await api.post_run(organiser, idempotencyKey="same-key")
    await api.post_run(runner, idempotencyKey="same-key")

    assert len(await list_runs(database)) == 2


async def test_create_run_rejects_a_start_in_the_past(api, organiser):
    response = await api.post_run(organiser, localStartsAt=build_local_start(-1))

    assert get_error(response) == (422, "start_in_past")


async def test_create_run_rejects_a_wall_time_that_the_clock_change_skips(
    api, organiser, time_machine
):
    time_machine.move_to("2030-03-01T12:00Z")

    response = await api.post_run(organiser, localStartsAt="2030-03-31T02:30")

    assert get_error(response) == (422, "nonexistent_local_time")


async def test_create_run_uses_the_first_occurrence_of_a_repeated_wall_time(
    api, organiser, time_machine
):
    time_machine.move_to("2030-10-01T12:00Z")

    response = await api.post_run(organiser, localStartsAt="2030-10-27T02:30")

    assert response.json()["startsAt"] == "2030-10-27T02:30:00+02:00"


@pytest.mark.parametrize(
    "overrides",
    [
        {"capacity": 1},
        {"capacity": 201},
        {"title": "   "},
        {"meetingLabel": "a\0b"},
        {"paceSecPerKm": 0},
        {"localStartsAt": "9999-12-31T23:59"},
        {"localStartsAt": "2090-01-01T18:30Z"},
        {"isMembersOnly": True},
    ],
)
async def test_create_run_rejects_invalid_input(api, organiser, overrides):
    assert get_error(await api.post_run(organiser, **overrides)) == (422, "invalid_request")
