"""Reads SRTM .hgt tiles."""

import re
import zipfile
import zlib
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

SAMPLE_TYPE = np.dtype(">i2")
# A sample outside this range is a void (-32768) or a radar artefact.
MIN_ELEVATION_M = -500
MAX_ELEVATION_M = 9000
# Tiles have a resolution of 3 or 1 arc-seconds.
SIDE_LENGTHS_BY_BYTE_COUNT = {side**2 * SAMPLE_TYPE.itemsize: side for side in (1201, 3601)}
TILE_NAME_PATTERN = re.compile(r"([NS])([0-8]\d|90)([EW])(0\d\d|1[0-7]\d|180)", re.IGNORECASE)


class SrtmFormatError(ValueError):
    """A file is not an SRTM tile."""


class SrtmTile(NamedTuple):
    """One square degree. samples has no voids, and its rows run from south to north."""

    south: int
    west: int
    samples: NDArray[np.int16]


def parse_tile_corner(file_name: str) -> tuple[int, int]:
    match = TILE_NAME_PATTERN.match(file_name)
    if match is None:
        raise SrtmFormatError(f"{file_name}: name does not start with a corner such as N57E011")
    lat_hemisphere, lat, lng_hemisphere, lng = map(str.upper, match.groups())
    return (
        int(lat) if lat_hemisphere == "N" else -int(lat),
        int(lng) if lng_hemisphere == "E" else -int(lng),
    )


def read_tile_bytes(path: Path) -> bytes:
    """Return the content of a .hgt file or of the one in a .zip, cut off after a tile's size."""
    read_limit = max(SIDE_LENGTHS_BY_BYTE_COUNT) + 1
    if path.suffix.lower() != ".zip":
        with path.open("rb") as tile_file:
            return tile_file.read(read_limit)
    try:
        with zipfile.ZipFile(path) as archive:
            names = [name for name in archive.namelist() if name.lower().endswith(".hgt")]
            if len(names) != 1:
                raise SrtmFormatError(f"{path.name}: has {len(names)} .hgt files; expected 1")
            with archive.open(names[0]) as member_file:
                return member_file.read(read_limit)
    except (zipfile.BadZipFile, zlib.error) as error:
        raise SrtmFormatError(f"{path.name}: {error}") from error


def interpolate_rows(samples: NDArray[np.float32]) -> NDArray[np.float32]:
    """Return samples with NaNs interpolated along each row. A row of only NaNs is unchanged."""
    filled_samples = samples.copy()
    for row in filled_samples:
        is_void = np.isnan(row)
        if is_void.any() and not is_void.all():
            row[is_void] = np.interp(
                np.flatnonzero(is_void), np.flatnonzero(~is_void), row[~is_void]
            )
    return filled_samples


def fill_voids(samples: NDArray[np.int16], is_void: NDArray[np.bool]) -> NDArray[np.int16]:
    """Replace each void with the mean of its west-east and south-north interpolations."""
    with_nans = np.where(is_void, np.nan, samples.astype(np.float32))
    rows_first = interpolate_rows(interpolate_rows(with_nans).T).T
    columns_first = interpolate_rows(interpolate_rows(with_nans.T).T)
    filled_samples: NDArray[np.int16] = np.rint((rows_first + columns_first) / 2).astype(np.int16)
    return filled_samples


def read_tile(path: Path) -> SrtmTile:
    south, west = parse_tile_corner(path.name)
    content = read_tile_bytes(path)
    side_length = SIDE_LENGTHS_BY_BYTE_COUNT.get(len(content))
    if side_length is None:
        raise SrtmFormatError(f"{path.name}: size is not that of 1201² or 3601² 16-bit samples")
    samples = np.flipud(np.frombuffer(content, SAMPLE_TYPE).reshape(side_length, side_length))
    is_void = (samples < MIN_ELEVATION_M) | (samples > MAX_ELEVATION_M)
    if is_void.all():
        raise SrtmFormatError(f"{path.name}: every sample is a void")
    return SrtmTile(south, west, fill_voids(samples, is_void))
