import polyline
import pytest
from sqlalchemy import update

from pacefolk.core.clock import get_current_time
from pacefolk.routes.models import Route
from pacefolk.towns.models import TownName
from tests.factories.routes import build_points, create_route, create_unlocked_routes
from tests.factories.towns import build_point_north, create_town
from tests.factories.users import (
    build_auth_headers,
    create_auth_headers,
    create_block,
    create_user,
)
from tests.responses import get_error, get_item_ids


async def list_route_names(client, headers, path="/routes", **params):
    response = await client.get(path, params=params, headers=headers)
    return [route["name"] for route in response.json()["items"]]


async def test_library_lists_routes_within_the_radius_nearest_first(client, database):
    for start_km in (8, 12, 2):
        await create_route(database, name=f"{start_km} km", points=build_points(start_km=start_km))

    names = await list_route_names(client, await create_auth_headers(database), radiusKm=10)

    assert names == ["2 km", "8 km"]


async def test_pages_of_routes_with_the_same_start_do_not_overlap(client, database):
    routes = [await create_route(database) for _ in range(3)]
    headers = await create_auth_headers(database)

    first_page = await client.get("/routes", params={"limit": 2}, headers=headers)
    cursor = first_page.json()["nextCursor"]
    second_page = await client.get("/routes", params={"cursor": cursor}, headers=headers)

    route_ids = get_item_ids(first_page) + get_item_ids(second_page)
    assert route_ids == sorted(str(route.id) for route in routes)


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"activities": ["trail", "hiking"]}, ["Long"]),
        ({"minDistanceM": 20_000}, ["Long"]),
        ({"maxDistanceM": 5000}, ["Short"]),
        ({"minGainM": 100}, ["Long"]),
        ({"maxGainM": 100}, ["Short"]),
    ],
)
async def test_filter_selects_the_matching_route(client, database, params, expected_names):
    await create_route(database, name="Short", points=build_points(length_km=5, gain_m=40))
    long_points = build_points(length_km=20, gain_m=400)
    await create_route(database, name="Long", activity="trail", points=long_points)

    names = await list_route_names(client, await create_auth_headers(database), **params)

    assert names == expected_names


async def test_search_by_name_ignores_case_accents_and_the_radius(client, database):
    await create_route(database, name="Änggården ridge", points=build_points(start_km=200))
    await create_route(database, name="Harbour")

    names = await list_route_names(client, await create_auth_headers(database), query=" ANGGARDEN")

    assert names == ["Änggården ridge"]


async def test_search_by_place_finds_routes_that_start_there(client, database):
    town = await create_town(database, name="Åre", **build_point_north(600))
    await database.add(TownName(search_name="are", town_id=town.id, is_primary=True))
    await create_route(database, name="Summit", points=build_points(start_km=600))
    await create_route(database, name="Harbour")

    names = await list_route_names(client, await create_auth_headers(database), query="Åre")

    assert names == ["Summit"]


async def test_list_marks_the_viewers_access(client, database):
    viewer = await create_user(database)
    own_route = await create_route(database, owner=viewer)
    [unlocked_route] = await create_unlocked_routes(database, viewer, 1)
    locked_route = await create_route(database)

    response = await client.get("/routes", headers=await build_auth_headers(database, viewer))

    assert {route["id"]: route["access"] for route in response.json()["items"]} == {
        str(own_route.id): "own",
        str(unlocked_route.id): "unlocked",
        str(locked_route.id): "locked",
    }


async def test_list_item_has_no_geometry_fields(client, database):
    await create_route(database)

    response = await client.get("/routes", headers=await create_auth_headers(database))

    assert response.json()["items"][0].keys().isdisjoint({"line", "lat", "lng", "profile"})


async def test_outline_has_no_position_or_scale(client, database):
    await create_route(database, points=build_points(start_km=3, length_km=7))

    response = await client.get("/routes", headers=await create_auth_headers(database))

    outline = response.json()["items"][0]["outline"]
    assert polyline.decode(outline, precision=0) == [(50, 100), (50, 0)]


async def test_library_omits_the_viewers_private_route(client, database):
    owner = await create_user(database)
    await create_route(database, owner=owner, is_shared=False)

    assert await list_route_names(client, await build_auth_headers(database, owner)) == []


async def test_own_list_has_private_and_shared_routes_newest_first(client, database):
    owner = await create_user(database)
    await create_route(database, owner=owner, name="Shared")
    await create_route(database, owner=owner, name="Private", is_shared=False)
    await create_route(database, name="Another user's")

    names = await list_route_names(client, await build_auth_headers(database, owner), "/me/routes")

    assert names == ["Private", "Shared"]


async def test_library_omits_a_blocked_users_route(client, database):
    viewer, owner = await create_user(database), await create_user(database)
    await create_route(database, owner=owner)
    await create_block(database, owner, viewer)

    assert await list_route_names(client, await build_auth_headers(database, viewer)) == []


@pytest.mark.parametrize("change", [{"is_shared": False}, {"removed_at": get_current_time()}])
@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("GET", "/gpx"), ("PUT", "/unlock")])
async def test_hidden_route_returns_404_even_if_unlocked(client, database, change, method, suffix):
    viewer = await create_user(database)
    [route] = await create_unlocked_routes(database, viewer, 1)
    await database.execute(update(Route).values(change))
    headers = await build_auth_headers(database, viewer)

    response = await client.request(method, f"/routes/{route.id}{suffix}", headers=headers)

    assert get_error(response) == (404, "not_found")
