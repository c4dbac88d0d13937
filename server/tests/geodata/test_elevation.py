import numpy as np
import pytest

from tests.factories.geodata import TILE_SIDE_LENGTH, build_samples, import_tile_file, write_tile
from tests.responses import get_error

SAMPLE_SPACING_DEGREES = 1 / 1200
VOID = -32768
EASTWARD_SLOPE = np.arange(TILE_SIDE_LENGTH)


@pytest.fixture
def get_elevation(database, look_up_elevations, tmp_path):
    async def import_and_look_up(samples, point, name="N57E011.hgt"):
        await import_tile_file(database, write_tile(tmp_path, samples, name))
        return (await look_up_elevations(point)).json()["elevationsM"][0]

    return import_and_look_up


@pytest.mark.parametrize("column", [0, 10.5, 29.5, 30, 1199.5])
async def test_elevation_is_interpolated_between_samples(get_elevation, column):
    point = (57.5, 11 + column * SAMPLE_SPACING_DEGREES)

    assert await get_elevation(build_samples(EASTWARD_SLOPE), point) == column


async def test_first_row_of_a_file_is_the_northern_edge(get_elevation):
    assert await get_elevation(build_samples(EASTWARD_SLOPE).T, (57.75, 11.5)) == 300


async def test_tile_in_the_southern_and_western_hemispheres(get_elevation):
    samples = build_samples(EASTWARD_SLOPE)

    assert await get_elevation(samples, (-33.4, -70.75), name="s34w071.hgt") == 300


async def test_tile_with_1_arc_second_resolution(get_elevation):
    samples = build_samples(np.arange(3601), side_length=3601)

    assert await get_elevation(samples, (57.5, 11.25)) == 900


async def test_void_is_filled_from_the_surrounding_samples(get_elevation):
    samples = build_samples(EASTWARD_SLOPE)
    samples[580:620, 590:640] = VOID

    assert await get_elevation(samples, (57.5, 11.5)) == 600


async def test_point_without_a_tile_has_a_null_elevation(database, look_up_elevations, tmp_path):
    await import_tile_file(database, write_tile(tmp_path, build_samples(40)))

    response = await look_up_elevations((48.5, 2.5), (57.5, 11.5), (90, 180))

    assert response.json() == {"elevationsM": [None, 40, None]}


async def test_request_accepts_256_points(look_up_elevations):
    response = await look_up_elevations(*[(index / 10, 11.5) for index in range(256)])

    assert len(response.json()["elevationsM"]) == 256


async def test_request_refuses_257_points(look_up_elevations):
    assert get_error(await look_up_elevations(*[(57.5, 11.5)] * 257)) == (422, "invalid_request")
