"""Generates the demo's terrain as SRTM tiles. It resembles Göteborg's hills but is not measured."""

from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from pacefolk.geodata.srtm import SAMPLE_TYPE

TILE_CORNERS = [(57, 11), (57, 12)]
TILE_SIDE_LENGTH = 1201
KM_PER_DEGREE_LAT = 111.2
KM_PER_DEGREE_LNG = 59.4
BASE_ELEVATION_M = 3


class Hill(NamedTuple):
    name: str
    lat: float
    lng: float
    height_m: float
    radius_km: float


HILLS = [
    Hill("Änggårdsbergen", 57.668, 11.958, 95, 1.1),
    Hill("Slottsskogen", 57.688, 11.939, 48, 0.55),
    Hill("Masthugget", 57.696, 11.935, 30, 0.35),
    Hill("Guldheden", 57.684, 11.972, 60, 0.8),
    Hill("Johanneberg", 57.690, 11.985, 32, 0.6),
    Hill("Högsbo", 57.670, 11.915, 45, 1.0),
    Hill("Ramberget", 57.715, 11.935, 70, 0.4),
    Hill("Lunden", 57.708, 12.008, 42, 0.6),
    Hill("Delsjön", 57.688, 12.050, 78, 2.3),
    Hill("Brudarebacken", 57.697, 12.058, 38, 0.5),
    Hill("Gunnebo", 57.655, 12.065, 42, 1.3),
    Hill("Bergsjön", 57.752, 12.060, 80, 1.5),
    Hill("Jonsered", 57.735, 12.170, 100, 2.5),
    Hill("Fontin", 57.875, 11.995, 60, 1.2),
]


def generate_samples(south: int, west: int) -> NDArray[np.int16]:
    """Return Gaussian hills with ripples in proportion to their height, in rows north to south."""
    north_km = np.linspace(south + 1, south, TILE_SIDE_LENGTH) * KM_PER_DEGREE_LAT
    east_km = np.linspace(west, west + 1, TILE_SIDE_LENGTH) * KM_PER_DEGREE_LNG
    heights_m = np.zeros((TILE_SIDE_LENGTH, TILE_SIDE_LENGTH))
    for hill in HILLS:
        heights_m += np.outer(
            hill.height_m * np.exp(-(((north_km - hill.lat * KM_PER_DEGREE_LAT) / hill.radius_km) ** 2)),
            np.exp(-(((east_km - hill.lng * KM_PER_DEGREE_LNG) / hill.radius_km) ** 2)),
        )  # fmt: skip
    ripples = np.outer(np.sin(north_km * 5.3), np.sin(east_km * 4.1))
    ripples += np.outer(np.sin(north_km * 11.7), np.sin(east_km * 13.1)) / 2
    elevations_m = BASE_ELEVATION_M + heights_m + ripples * (1.5 + heights_m / 8)
    samples: NDArray[np.int16] = np.rint(elevations_m).astype(SAMPLE_TYPE)
    return samples


def write_terrain_tiles(output_directory: Path) -> list[Path]:
    tile_paths = []
    for south, west in TILE_CORNERS:
        tile_path = output_directory / f"N{south:02}E{west:03}.hgt"
        tile_path.write_bytes(generate_samples(south, west).tobytes())
        tile_paths.append(tile_path)
    return tile_paths
