import random

import polyline
import pytest
from sqlalchemy import update

from pacefolk.core.clock import get_current_time
from pacefolk.media.models import Media, MediaKind
from pacefolk.routes.geometry import MAX_LINE_POINT_COUNT
from pacefolk.routes.models import Route
from tests.factories.routes import build_points, build_route_body, create_route
from tests.factories.users import build_auth_headers, create_auth_headers, create_user
from tests.responses import get_error

POINT = {"lat": 57.7, "lng": 11.9, "elevationM": 10}


async def post_route(client, headers, **overrides):
    return await client.post("/routes", json=build_route_body(**overrides), headers=headers)


async def test_server_computes_the_figures_and_ignores_the_clients(client, database):
    headers = await create_auth_headers(database)

    response = await post_route(client, headers, distanceM=1, gainM=999)

    route = response.json()
    assert (route["distanceM"], route["gainM"], route["lossM"]) == (5000, 40, 0)


async def test_route_is_private_by_default(client, database):
    response = await post_route(client, await create_auth_headers(database))

    assert response.json()["isShared"] is False


async def test_route_gets_the_town_of_its_start(client, database):
    response = await post_route(client, await create_auth_headers(database))

    assert response.json()["startTownName"] == "Göteborg"


async def test_route_without_elevation_has_null_gain_and_profile(client, database):
    headers = await create_auth_headers(database)

    response = await post_route(client, headers, points=build_points(gain_m=None))

    assert (response.json()["gainM"], response.json()["profile"]) == (None, None)


async def test_line_of_a_noisy_recording_is_bounded(client, database):
    noise = random.Random(1)
    points = [
        POINT | {"lat": 57.7 + index / 10_000, "lng": 11.9 + noise.random() / 1000}
        for index in range(10_000)
    ]

    response = await post_route(client, await create_auth_headers(database), points=points)

    assert 2 < len(polyline.decode(response.json()["line"])) <= MAX_LINE_POINT_COUNT


async def test_line_of_a_short_loop_has_at_least_two_points(client, database):
    points = [POINT, POINT | {"lat": 57.70001}, POINT]

    response = await post_route(client, await create_auth_headers(database), points=points)

    assert len(polyline.decode(response.json()["line"])) >= 2


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": "   "},
        {"name": "x" * 81},
        {"points": [POINT]},
        {"points": [POINT, POINT]},
        {"points": [POINT, POINT | {"lat": 91}]},
        {"points": [POINT, POINT | {"lat": -57}]},
        {"points": [POINT, POINT | {"lat": 57.8, "elevationM": 9999}]},
    ],
)
async def test_invalid_route_returns_422(client, database, overrides):
    response = await post_route(client, await create_auth_headers(database), **overrides)

    assert get_error(response) == (422, "invalid_request")


async def test_route_keeps_the_owners_uploaded_file(client, database):
    user = await create_user(database)
    upload = await database.add(Media(owner_id=user.id, kind=MediaKind.TRACK))
    headers = await build_auth_headers(database, user)

    response = await post_route(client, headers, originalFileId=str(upload.id))

    route = await database.get(Route, response.json()["id"])
    assert route.original_file_id == upload.id


async def test_another_users_upload_is_refused(client, database):
    uploader = await create_user(database)
    upload = await database.add(Media(owner_id=uploader.id, kind=MediaKind.TRACK))
    headers = await create_auth_headers(database)

    response = await post_route(client, headers, originalFileId=str(upload.id))

    assert get_error(response) == (422, "invalid_media")


async def test_repeated_creation_stores_the_latest_values(client, database):
    headers = await create_auth_headers(database)
    await post_route(client, headers, idempotencyKey="same-key", isShared=True)

    await post_route(
        client, headers, idempotencyKey="same-key", name="Longer", points=build_points(length_km=8)
    )

    [route] = (await client.get("/me/routes", headers=headers)).json()["items"]
    assert (route["name"], route["isShared"], route["distanceM"]) == ("Longer", False, 8000)


async def test_repeated_creation_of_a_removed_route_returns_404(client, database):
    headers = await create_auth_headers(database)
    await post_route(client, headers, idempotencyKey="same-key")
    await database.execute(update(Route).values(removed_at=get_current_time()))

    response = await post_route(client, headers, idempotencyKey="same-key", name="Changed")

    assert get_error(response) == (404, "not_found")


async def test_repeated_creation_replaces_the_exported_points(client, database):
    headers = await create_auth_headers(database)
    await post_route(client, headers, idempotencyKey="same-key")

    response = await post_route(
        client, headers, idempotencyKey="same-key", points=build_points()[:3]
    )

    gpx = await client.get(f"/routes/{response.json()['id']}/gpx", headers=headers)
    assert gpx.text.count("<trkpt") == 3


@pytest.mark.parametrize("changes", [{"name": "Renamed"}, {"isShared": False}])
async def test_update_changes_only_the_given_field(client, database, changes):
    owner = await create_user(database)
    route = await create_route(database, owner=owner)
    headers = await build_auth_headers(database, owner)
    original = (await client.get(f"/routes/{route.id}", headers=headers)).json()

    await client.patch(f"/routes/{route.id}", json=changes, headers=headers)

    assert (await client.get(f"/routes/{route.id}", headers=headers)).json() == original | changes


async def test_owner_deletes_a_route(client, database):
    owner = await create_user(database)
    route = await create_route(database, owner=owner)

    await client.delete(f"/routes/{route.id}", headers=await build_auth_headers(database, owner))

    assert await database.get(Route, route.id) is None


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_only_the_owner_changes_a_route(client, database, method):
    route = await create_route(database)
    headers = await create_auth_headers(database)

    response = await client.request(method, f"/routes/{route.id}", json={}, headers=headers)

    assert get_error(response) == (403, "forbidden")
