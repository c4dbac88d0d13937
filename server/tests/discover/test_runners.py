from tests.factories.towns import create_town
from tests.factories.users import create_auth_headers, create_user
from tests.responses import get_item_ids


async def test_list_excludes_the_viewer_and_undiscoverable_users(client, database):
    discoverable_user = await create_user(database)
    await create_user(database, is_discoverable=False)

    response = await client.get("/discover/runners", headers=await create_auth_headers(database))

    assert get_item_ids(response) == [str(discoverable_user.id)]


async def test_pages_are_ordered_by_distance(client, database):
    distant_user = await create_user(database, town=await create_town(database))
    local_user = await create_user(database)
    headers = await create_auth_headers(database)

    first_page = await client.get("/discover/runners", params={"limit": 1}, headers=headers)
    cursor = first_page.json()["nextCursor"]
    second_page = await client.get("/discover/runners", params={"cursor": cursor}, headers=headers)

    assert get_item_ids(first_page) == [str(local_user.id)]
    assert get_item_ids(second_page) == [str(distant_user.id)]
