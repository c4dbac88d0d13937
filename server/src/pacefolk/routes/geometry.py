"""The reduced forms of a route that maps, charts and list items draw."""

from collections.abc import Sequence
from math import cos, radians

import numpy as np
import polyline
import shapely

from pacefolk.routes.metrics import (
    FloatArray,
    compute_cumulative_distances_m,
    fill_elevations,
    smooth_elevations,
)
from pacefolk.routes.schemas import TrackPoint

# About 2 m of latitude.
LINE_TOLERANCE_DEGREES = 0.00002
MAX_LINE_POINT_COUNT = 2000
OUTLINE_SIZE = 100
OUTLINE_TOLERANCE = 1.0
MAX_OUTLINE_POINT_COUNT = 60
PROFILE_SAMPLE_COUNT = 200
COARSE_PROFILE_SAMPLE_COUNT = 40
# Bounds Douglas-Peucker, whose worst case is quadratic in the point count.
MAX_SIMPLIFIED_INPUT_COUNT = 20_000


def simplify_path(path: FloatArray, tolerance: float, max_point_count: int) -> FloatArray:
    """Apply Douglas-Peucker, doubling tolerance until at most max_point_count points remain."""
    input_count = min(len(path), MAX_SIMPLIFIED_INPUT_COUNT)
    line = shapely.LineString(path[np.linspace(0, len(path) - 1, input_count).round().astype(int)])
    while True:
        coordinates = shapely.get_coordinates(line.simplify(tolerance, preserve_topology=False))
        if len(coordinates) <= max_point_count:
            return coordinates
        line = shapely.LineString(coordinates)
        tolerance *= 2


def build_line(points: Sequence[TrackPoint]) -> str:
    path = np.array([(point.lat, point.lng) for point in points])
    simplified_path = simplify_path(path, LINE_TOLERANCE_DEGREES, MAX_LINE_POINT_COUNT)
    return str(polyline.encode(simplified_path.tolist()))


def build_outline(points: Sequence[TrackPoint]) -> str:
    """Return the route's shape centred in a square of OUTLINE_SIZE, with y pointing south.

    It has no position or scale, so a list can include it for a locked route.
    """
    lngs = np.unwrap([point.lng for point in points], period=360)
    path = np.column_stack((lngs * cos(radians(points[0].lat)), [-point.lat for point in points]))
    centre = (path.min(axis=0) + path.max(axis=0)) / 2
    extent = np.ptp(path, axis=0).max()
    scaled_path = ((path - centre) / extent + 0.5) * OUTLINE_SIZE
    simplified_path = simplify_path(scaled_path, OUTLINE_TOLERANCE, MAX_OUTLINE_POINT_COUNT)
    return str(polyline.encode(simplified_path.tolist(), precision=0))


def sample_evenly(positions: Sequence[float], values: FloatArray, sample_count: int) -> list[float]:
    sample_positions = np.linspace(0, positions[-1], sample_count)
    samples: list[float] = np.interp(sample_positions, positions, values).round(1).tolist()
    return samples


def build_profile(points: Sequence[TrackPoint]) -> list[float] | None:
    """Return the smoothed elevations at PROFILE_SAMPLE_COUNT evenly spaced distances."""
    elevations_m = fill_elevations(points)
    if elevations_m is None:
        return None
    distances_m = compute_cumulative_distances_m(points)
    return sample_evenly(distances_m, smooth_elevations(elevations_m), PROFILE_SAMPLE_COUNT)


def build_coarse_profile(profile: list[float]) -> list[float]:
    return sample_evenly(range(len(profile)), np.array(profile), COARSE_PROFILE_SAMPLE_COUNT)
