"""Small path networks and tiles. A position is (east_m, north_m) from ORIGIN."""

import json
from io import BytesIO
from itertools import pairwise
from math import cos, radians

import numpy as np

from pacefolk.core.geography import compute_distance_m
from pacefolk.core.schemas import Coordinates
from pacefolk.geodata.elevation import import_tile
from pacefolk.geodata.osm import parse_walkable_ways
from pacefolk.geodata.path_importer import import_paths
from pacefolk.geodata.srtm import read_tile

ORIGIN = Coordinates(lat=57.5, lng=11.5)
METRES_PER_DEGREE = 111_195
TILE_SIDE_LENGTH = 1201


def build_point(east_m, north_m):
    return {
        "lat": ORIGIN.lat + north_m / METRES_PER_DEGREE,
        "lng": ORIGIN.lng + east_m / METRES_PER_DEGREE / cos(radians(ORIGIN.lat)),
    }


def build_way(*positions, highway="footway", **tags):
    points = [build_point(*position) for position in positions]
    return {
        "type": "Feature",
        "properties": {"highway": highway, **tags},
        "geometry": {
            "type": "LineString",
            "coordinates": [[point["lng"], point["lat"]] for point in points],
        },
    }


def build_geojson(features):
    return json.dumps({"type": "FeatureCollection", "features": features}).encode()


async def import_ways(database, *features, region="test"):
    async with database.session_factory.begin() as session:
        await import_paths(session, region, parse_walkable_ways(BytesIO(build_geojson(features))))


def build_samples(elevation_m, side_length=TILE_SIDE_LENGTH):
    """Return a tile's samples in file order. elevation_m is a number or a row from west to east."""
    return np.full((side_length, side_length), elevation_m, ">i2")


def write_tile(directory, samples, name="N57E011.hgt"):
    tile_path = directory / name
    tile_path.write_bytes(samples.tobytes())
    return tile_path


async def import_tile_file(database, tile_path):
    async with database.session_factory.begin() as session:
        await import_tile(session, read_tile(tile_path))


def measure_leg_m(response):
    points = [Coordinates(**point) for point in response.json()["points"]]
    return round(sum(compute_distance_m(start, end) for start, end in pairwise(points)))
