import pytest

from tests.factories.geodata import build_point
from tests.factories.users import create_auth_headers


@pytest.fixture
async def snap_leg(client, database):
    headers = await create_auth_headers(database)

    async def send_request(start, end, **fields):
        body = {"start": build_point(*start), "end": build_point(*end), **fields}
        return await client.post("/geodata/legs", json=body, headers=headers)

    return send_request


@pytest.fixture
async def look_up_elevations(client, database):
    headers = await create_auth_headers(database)

    async def send_request(*points):
        body = {"points": [{"lat": lat, "lng": lng} for lat, lng in points]}
        return await client.post("/geodata/elevations", json=body, headers=headers)

    return send_request
