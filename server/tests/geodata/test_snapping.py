import numpy as np
import pytest

from tests.factories.geodata import (
    TILE_SIDE_LENGTH,
    build_point,
    build_samples,
    build_way,
    import_tile_file,
    import_ways,
    measure_leg_m,
    write_tile,
)
from tests.factories.users import create_auth_headers
from tests.responses import get_error

STREET = build_way((0, 0), (3000, 0))
# 3,000 m from (0, 0) to (1000, 0).
DETOUR = build_way((0, 0), (0, 1000), (1000, 1000), (1000, 0))


def get_position(response, index):
    point = response.json()["points"][index]
    return {"lat": point["lat"], "lng": point["lng"]}


async def test_leg_starts_and_ends_at_the_nearest_points_of_the_path(database, snap_leg):
    await import_ways(database, STREET)

    response = await snap_leg((900, 80), (400, -30))

    assert get_position(response, 0) == pytest.approx(build_point(900, 0), abs=1e-6)
    assert get_position(response, -1) == pytest.approx(build_point(400, 0), abs=1e-6)


async def test_leg_within_one_edge_does_not_visit_its_ends(database, snap_leg):
    await import_ways(database, STREET)

    assert measure_leg_m(await snap_leg((900, 0), (400, 0))) == 500


async def test_leg_between_equal_points_has_one_point(database, snap_leg):
    await import_ways(database, STREET)

    response = await snap_leg((900, 0), (900, 0))

    assert len(response.json()["points"]) == 1


async def test_leg_turns_at_a_vertex_that_two_ways_share(database, snap_leg):
    await import_ways(
        database,
        build_way((0, 0), (1000, 0), (2000, 0)),
        build_way((1000, -1000), (1000, 0), (1000, 1000)),
    )

    assert measure_leg_m(await snap_leg((700, 0), (1000, 400))) == 700


async def test_leg_traverses_an_edge_against_its_direction(database, snap_leg):
    await import_ways(
        database, build_way((-500, 0), (0, 0)), DETOUR, build_way((1000, 0), (1500, 0))
    )

    assert measure_leg_m(await snap_leg((1400, 0), (-400, 0))) == 3800


async def test_leg_takes_the_shorter_side_of_a_closed_way(database, snap_leg):
    await import_ways(database, build_way((0, 0), (1000, 0), (1000, 1000), (0, 1000), (0, 0)))

    assert measure_leg_m(await snap_leg((100, 0), (0, 200))) == 300


async def test_leg_prefers_a_shorter_path_outside_the_first_search_area(database, snap_leg):
    zigzag = [(east_m, 100 * (east_m // 10 % 2)) for east_m in range(0, 201, 10)]
    await import_ways(
        database,
        build_way(*zigzag),
        build_way((0, 0), (0, -600)),
        build_way((0, -600), (200, -600)),
        build_way((200, -600), (200, 0)),
    )

    assert measure_leg_m(await snap_leg((0, 0), (200, 0))) == 1400


async def test_leg_reaches_a_distant_bridge(database, snap_leg):
    await import_ways(
        database,
        build_way((0, 0), (4000, 0)),
        build_way((4000, 0), (4000, 100)),
        build_way((4000, 100), (0, 100)),
    )

    assert measure_leg_m(await snap_leg((0, 0), (0, 100))) == 8100


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "motorway"},
        {"highway": "motorway_link", "foot": "yes"},
        {"highway": "trunk", "oneway": "yes"},
        {"highway": "construction"},
        {"highway": "primary", "motorroad": "yes"},
        {"access": "private"},
        {"access": "no"},
        {"access": "yes", "foot": "no"},
        {"foot": "private"},
    ],
)
async def test_leg_avoids_a_way_closed_to_pedestrians(database, snap_leg, tags):
    await import_ways(database, DETOUR, build_way((0, 0), (1000, 0), **tags))

    assert measure_leg_m(await snap_leg((0, 0), (1000, 0))) == 3000


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "residential", "oneway": "-1"},
        {"highway": "trunk"},
        {"highway": "trunk", "oneway": "yes", "sidewalk": "left"},
        {"access": "no", "foot": "designated"},
    ],
)
async def test_leg_uses_a_way_open_to_pedestrians(database, snap_leg, tags):
    await import_ways(database, DETOUR, build_way((0, 0), (1000, 0), **tags))

    assert measure_leg_m(await snap_leg((0, 0), (1000, 0))) == 1000


async def test_leg_follows_the_outline_of_a_pedestrian_area(database, snap_leg):
    square = build_way((0, 0), (900, 0), (900, 900), (0, 0), highway="pedestrian", area="yes")
    ring = square["geometry"]["coordinates"]
    await import_ways(
        database, square | {"geometry": {"type": "MultiPolygon", "coordinates": [[ring]]}}
    )

    assert measure_leg_m(await snap_leg((500, 0), (900, 300))) == 700


async def test_point_does_not_snap_to_a_small_disconnected_component(database, snap_leg):
    await import_ways(database, STREET, build_way((480, 100), (520, 100)))

    assert measure_leg_m(await snap_leg((0, 0), (500, 100))) == 500


async def test_ways_that_cross_without_a_shared_vertex_are_not_connected(database, snap_leg):
    await import_ways(database, STREET, build_way((1000, -1500), (1000, 1500), bridge="yes"))

    assert get_error(await snap_leg((0, 0), (1000, 900))) == (422, "no_path_found")


async def test_point_more_than_500_m_from_a_path_is_refused(database, snap_leg):
    await import_ways(database, STREET)

    assert get_error(await snap_leg((0, 0), (1000, 520))) == (422, "no_path_data")


async def test_point_at_the_pole_is_refused(client, database):
    pole = {"lat": -90, "lng": 0}

    response = await client.post(
        "/geodata/legs",
        json={"start": pole, "end": pole},
        headers=await create_auth_headers(database),
    )

    assert get_error(response) == (422, "no_path_data")


async def test_leg_over_10_km_is_refused(snap_leg):
    assert get_error(await snap_leg((0, 0), (10_100, 0))) == (422, "leg_too_long")


async def test_straight_leg_needs_no_path_data(snap_leg):
    assert measure_leg_m(await snap_leg((0, 0), (300, 400), isStraight=True)) == 500


async def test_leg_without_a_tile_has_null_elevations(snap_leg):
    response = await snap_leg((0, 0), (300, 0), isStraight=True)

    assert {point["elevationM"] for point in response.json()["points"]} == {None}


async def test_leg_samples_the_terrain_between_vertices(database, snap_leg, tmp_path):
    elevations_m = np.full(TILE_SIDE_LENGTH, 10)
    elevations_m[620:630] = 60
    await import_tile_file(database, write_tile(tmp_path, build_samples(elevations_m)))
    await import_ways(database, STREET)

    points = (await snap_leg((0, 0), (3000, 0))).json()["points"]

    assert max(point["elevationM"] for point in points) == 60


@pytest.mark.parametrize("path", ["/geodata/legs", "/geodata/elevations"])
async def test_request_without_a_session_is_refused(client, path):
    assert get_error(await client.post(path, json={})) == (401, "unauthenticated")
