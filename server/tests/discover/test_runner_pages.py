from tests.factories.users import create_auth_headers, create_user
from tests.responses import get_item_ids


async def test_pages_of_runners_in_one_town_do_not_overlap(client, database):
    users = [await create_user(database) for _ in range(3)]
    headers = await create_auth_headers(database)
    params = {"segment": "runners", "limit": 2}

    first_page = await client.get("/discover", params=params, headers=headers)
    params["cursor"] = first_page.json()["nextCursor"]
    second_page = await client.get("/discover", params=params, headers=headers)

    user_ids = get_item_ids(first_page) + get_item_ids(second_page)
    assert user_ids == sorted(str(user.id) for user in users)
