import asyncio
from collections import Counter

from sqlalchemy import select

from pacefolk.runs.models import Participation, Run
from tests.factories.runs import create_run
from tests.factories.users import create_auth_headers

USER_COUNT = 200
REMAINING_CAPACITY = 20


async def test_200_users_racing_through_two_processes_fill_exactly_20_places(database, api_pair):
    run = await create_run(database, capacity=REMAINING_CAPACITY + 1)
    all_headers = [await create_auth_headers(database) for _ in range(USER_COUNT)]

    responses = await asyncio.gather(
        *(
            api_pair[index % 2].client.put(f"/runs/{run.id}/participation", headers=headers)
            for index, headers in enumerate(all_headers)
        )
    )

    outcomes = Counter("joined" if item.is_success else item.json()["code"] for item in responses)
    assert outcomes == {"joined": REMAINING_CAPACITY, "run_full": USER_COUNT - REMAINING_CAPACITY}
    participations = await database.fetch_all(select(Participation))
    assert (
        len(participations) == (await database.get(Run, run.id)).participant_count == run.capacity
    )
