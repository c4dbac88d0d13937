from tests.factories.organisations import create_organisation
from tests.factories.posts import create_post
from tests.factories.towns import build_point_north, create_town
from tests.factories.users import create_block, create_user


async def list_runner_ids(client, headers):
    response = await client.get("/feed/suggestions", headers=headers)
    return [runner["user"]["id"] for runner in response.json()["runners"]]


async def test_suggests_the_most_recent_poster_first(client, database, headers):
    silent_runner, earlier_poster, later_poster = [await create_user(database) for _ in range(3)]
    await create_post(database, author=earlier_poster)
    await create_post(database, author=later_poster)

    expected_ids = [str(user.id) for user in (later_poster, earlier_poster, silent_runner)]
    assert await list_runner_ids(client, headers) == expected_ids


async def test_omits_distant_hidden_and_blocked_runners(client, database, viewer, headers):
    await create_user(database, town=await create_town(database, **build_point_north(80)))
    await create_user(database, is_discoverable=False)
    await create_block(database, viewer, await create_user(database))

    assert await list_runner_ids(client, headers) == []


async def test_marks_a_followed_club(client, database, headers):
    followed_club = await create_organisation(database)
    other_club = await create_organisation(database)
    await client.put(f"/organisations/{followed_club.id}/follow", headers=headers)

    clubs = (await client.get("/feed/suggestions", headers=headers)).json()["clubs"]

    assert {club["organisation"]["id"]: club["isFollowed"] for club in clubs} == {
        str(followed_club.id): True,
        str(other_club.id): False,
    }
