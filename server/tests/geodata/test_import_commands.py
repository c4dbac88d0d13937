import asyncio
import zipfile

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from pacefolk.cli import cli
from pacefolk.geodata.models import PathEdge
from tests.factories.geodata import (
    build_geojson,
    build_samples,
    build_way,
    import_ways,
    measure_leg_m,
    write_tile,
)
from tests.responses import get_error

STREET = build_way((0, 0), (1000, 0), (3000, 0))
DISTANT_STREET = build_way((0, 8000), (3000, 8000))


@pytest.fixture
def run_command(database):
    async def invoke_cli(*arguments):
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli,
            [str(argument) for argument in arguments],
            env={"DATABASE_URL": str(database.settings.database_url)},
            catch_exceptions=False,
        )

    return invoke_cli


@pytest.fixture
def import_geojson(run_command, tmp_path):
    async def write_and_import(content, region="test"):
        geojson_path = tmp_path / "ways.geojson"
        geojson_path.write_bytes(content)
        return await run_command("import-paths", geojson_path, "--region", region)

    return write_and_import


async def test_import_paths_reports_the_walkable_way_count(import_geojson):
    motorway = build_way((0, 50), (3000, 50), highway="motorway")

    result = await import_geojson(build_geojson([STREET, DISTANT_STREET, motorway]))

    assert "Imported 2 ways into region test." in result.stdout


async def test_repeated_import_adds_no_edges(database, import_geojson):
    await import_ways(database, STREET)

    await import_geojson(build_geojson([STREET]))

    assert len(await database.fetch_all(select(PathEdge.id))) == 1


async def test_import_removes_the_regions_former_ways(database, import_geojson, snap_leg):
    await import_ways(database, STREET)

    await import_geojson(build_geojson([DISTANT_STREET]))

    assert get_error(await snap_leg((0, 0), (500, 0))) == (422, "no_path_data")


async def test_import_keeps_other_regions(database, import_geojson, snap_leg):
    await import_ways(database, STREET, region="south")

    await import_geojson(build_geojson([DISTANT_STREET]), region="north")

    assert measure_leg_m(await snap_leg((0, 0), (500, 0))) == 500


async def test_adjacent_regions_connect_at_a_shared_inner_vertex(database, snap_leg):
    await import_ways(database, STREET, region="south")

    await import_ways(database, build_way((1000, 0), (1000, 900)), region="north")

    assert measure_leg_m(await snap_leg((800, 0), (1000, 700))) == 900


async def test_way_in_two_regions_survives_its_removal_from_one(database, snap_leg):
    await import_ways(database, STREET, region="south")
    await import_ways(database, STREET, region="north")

    await import_ways(database, DISTANT_STREET, region="north")

    assert measure_leg_m(await snap_leg((0, 0), (2500, 0))) == 2500


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (build_geojson([DISTANT_STREET, DISTANT_STREET])[:-20], "not one complete JSON document"),
        (b"\x00\x00\x00\x0d\x0a\x09OSMHeader\xff", "not one complete JSON document"),
        (b"", "not one complete JSON document"),
        (build_geojson([]), "no feature that is a walkable way"),
        (build_geojson([DISTANT_STREET, {"type": "Feature"}]), "features[1] is invalid"),
        (build_geojson([build_way((0, 0))]), "expected at least 2"),
        (build_geojson([build_way((0, 0), (0, 9_000_000))]), "out of range"),
    ],
    ids=["truncated", "pbf", "empty", "no-ways", "no-properties", "one-position", "latitude"],
)
async def test_failed_path_import_names_the_cause_and_changes_nothing(
    database, import_geojson, snap_leg, content, expected_message
):
    await import_ways(database, STREET)

    result = await import_geojson(content)

    assert result.exit_code == 1
    assert expected_message in result.stderr
    assert measure_leg_m(await snap_leg((0, 0), (500, 0))) == 500


async def test_import_elevation_reads_a_zipped_tile(run_command, look_up_elevations, tmp_path):
    with zipfile.ZipFile(tmp_path / "N57E011.SRTMGL3.hgt.zip", "w") as archive:
        archive.writestr("N57E011.hgt", build_samples(40).tobytes())

    await run_command("import-elevation", archive.filename)

    assert (await look_up_elevations((57.5, 11.5))).json()["elevationsM"] == [40]


async def test_import_elevation_replaces_only_the_same_tile(
    run_command, look_up_elevations, tmp_path
):
    west_path = write_tile(tmp_path, build_samples(10), "N57E011.hgt")
    east_path = write_tile(tmp_path, build_samples(20), "N57E012.hgt")
    await run_command("import-elevation", west_path, east_path)

    await run_command("import-elevation", write_tile(tmp_path, build_samples(30), "N57E011.hgt"))

    response = await look_up_elevations((57.5, 11.999), (57.5, 12.001))
    assert response.json()["elevationsM"] == [30, 20]


@pytest.mark.parametrize(
    ("name", "samples", "expected_message"),
    [
        ("terrain.hgt", build_samples(10), "name does not start with a corner"),
        ("N57E012.hgt", build_samples(10, side_length=100), "size is not that of"),
        ("N57E012.hgt", build_samples(-32768), "every sample is a void"),
        ("N57E012.hgt.zip", build_samples(10), "not a zip file"),
    ],
)
async def test_failed_elevation_import_names_the_cause_and_changes_nothing(
    run_command, look_up_elevations, tmp_path, name, samples, expected_message
):
    valid_path = write_tile(tmp_path, build_samples(40))

    result = await run_command("import-elevation", valid_path, write_tile(tmp_path, samples, name))

    assert result.exit_code == 1
    assert expected_message in result.stderr
    assert (await look_up_elevations((57.5, 11.5))).json()["elevationsM"] == [None]
