import asyncio

import pytest

from tests.factories.routes import build_route_body
from tests.factories.towns import GOTHENBURG
from tests.factories.users import create_auth_headers
from tests.groups.support import build_group_body
from tests.organisations.support import build_organisation_body

CREATION_BODIES = {
    "/groups": build_group_body(),
    "/routes": build_route_body(),
    "/posts": {"text": "Track night is on"},
    "/organisations": build_organisation_body(),
    "/classifieds": {
        "title": "Running vest",
        "category": "packs",
        "description": "",
        "priceCents": 0,
        "currency": "SEK",
        "photoIds": [],
        "townId": GOTHENBURG["id"],
    },
}

pytestmark = pytest.mark.parametrize("path", CREATION_BODIES)


async def create_resource(client, path, headers):
    body = CREATION_BODIES[path] | {"idempotencyKey": "same-key"}
    response = await client.post(path, json=body, headers=headers)
    assert response.status_code == 201
    return response.json()["id"]


async def test_concurrent_requests_with_one_key_create_one_resource(client, database, path):
    headers = await create_auth_headers(database)

    ids = await asyncio.gather(*(create_resource(client, path, headers) for _ in range(3)))

    assert len(set(ids)) == 1


async def test_keys_of_different_users_do_not_collide(client, database, path):
    first_id = await create_resource(client, path, await create_auth_headers(database))
    second_id = await create_resource(client, path, await create_auth_headers(database))

    assert first_id != second_id
