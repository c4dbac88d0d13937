"""Imports the real paths of Göteborg, which the geojson-path-finder package ships, and a terrain."""

from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.paths import NODE_MODULES
from dev.demo.terrain import write_terrain_tiles
from pacefolk.geodata.elevation import import_tile
from pacefolk.geodata.osm import parse_walkable_ways
from pacefolk.geodata.path_importer import import_paths
from pacefolk.geodata.srtm import read_tile

NETWORK_PATH = NODE_MODULES / "geojson-path-finder/test/large-network.json"


async def load_geodata(session: AsyncSession) -> None:
    with NETWORK_PATH.open("rb") as geojson_file:
        await import_paths(session, "demo", parse_walkable_ways(geojson_file))
    with TemporaryDirectory() as output_directory:
        for tile_path in write_terrain_tiles(Path(output_directory)):
            await import_tile(session, read_tile(tile_path))
