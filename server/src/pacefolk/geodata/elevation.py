"""Stores SRTM tiles as blocks, and interpolates elevations from them."""

from collections.abc import Iterator, Sequence
from itertools import product
from math import floor, isqrt

import numpy as np
from sqlalchemy import delete, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.bulk_copy import copy_records
from pacefolk.core.geography import Point
from pacefolk.geodata.models import ElevationBlock
from pacefolk.geodata.srtm import SAMPLE_TYPE, SrtmTile

BLOCKS_PER_DEGREE = 40


def split_tile(tile: SrtmTile) -> Iterator[tuple[int, int, bytes]]:
    """Yield (lat_index, lng_index, samples) for each block of tile."""
    step = (len(tile.samples) - 1) // BLOCKS_PER_DEGREE
    for row, column in product(range(BLOCKS_PER_DEGREE), repeat=2):
        rows = slice(row * step, (row + 1) * step + 1)
        columns = slice(column * step, (column + 1) * step + 1)
        yield (
            tile.south * BLOCKS_PER_DEGREE + row,
            tile.west * BLOCKS_PER_DEGREE + column,
            tile.samples[rows, columns].astype(SAMPLE_TYPE).tobytes(),
        )


async def import_tile(session: AsyncSession, tile: SrtmTile) -> None:
    """Replace the blocks of tile's square degree. Other blocks are unchanged."""
    lat_index, lng_index = tile.south * BLOCKS_PER_DEGREE, tile.west * BLOCKS_PER_DEGREE
    await session.execute(
        delete(ElevationBlock).where(
            ElevationBlock.lat_index.between(lat_index, lat_index + BLOCKS_PER_DEGREE - 1),
            ElevationBlock.lng_index.between(lng_index, lng_index + BLOCKS_PER_DEGREE - 1),
        )
    )
    columns = ("lat_index", "lng_index", "samples")
    await copy_records(session, ElevationBlock.__tablename__, columns, split_tile(tile))


def compute_block_key(point: Point) -> tuple[int, int]:
    return floor(point.lat * BLOCKS_PER_DEGREE), floor(point.lng * BLOCKS_PER_DEGREE)


def interpolate_elevation_m(block_samples: bytes, point: Point) -> float:
    """Interpolate bilinearly between the four samples around point, which is in the block."""
    samples = np.frombuffer(block_samples, SAMPLE_TYPE)
    side_length = isqrt(len(samples))
    y = point.lat * BLOCKS_PER_DEGREE % 1 * (side_length - 1)
    x = point.lng * BLOCKS_PER_DEGREE % 1 * (side_length - 1)
    row, column = min(int(y), side_length - 2), min(int(x), side_length - 2)
    corners = samples.reshape(side_length, side_length)[row : row + 2, column : column + 2]
    (south_west, south_east), (north_west, north_east) = corners.tolist()
    south: float = south_west + (south_east - south_west) * (x - column)
    north: float = north_west + (north_east - north_west) * (x - column)
    return round(south + (north - south) * (y - row), 1)


async def fetch_elevations(session: AsyncSession, points: Sequence[Point]) -> list[float | None]:
    """Return the elevation of each of points in metres, or None where no tile is imported."""
    keys = [compute_block_key(point) for point in points]
    blocks = await session.scalars(
        select(ElevationBlock).where(
            tuple_(ElevationBlock.lat_index, ElevationBlock.lng_index).in_(set(keys))
        )
    )
    samples_by_key = {(block.lat_index, block.lng_index): block.samples for block in blocks}
    return [
        interpolate_elevation_m(samples_by_key[key], point) if key in samples_by_key else None
        for key, point in zip(keys, points, strict=True)
    ]
