from tests.factories.users import build_auth_headers, create_user


async def send_search(client, database, path, *, viewer=None, position=None, **params):
    headers = await build_auth_headers(database, viewer or await create_user(database))
    if position:
        headers["X-Position"] = f"{position['lat']},{position['lng']}"
    return await client.get(path, params=params, headers=headers)


async def list_runs(client, database, **arguments):
    return await send_search(client, database, "/runs", **arguments)


async def count_runs(client, database, **arguments):
    return (await send_search(client, database, "/run-count", **arguments)).json()


def get_ids(response, field):
    return [item["id"] for item in response.json()[field]]
