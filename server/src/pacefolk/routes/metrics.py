"""Distance, gain and loss. src/utils/routeMetrics.ts computes the same values in the app."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, pairwise

import numpy as np
from numpy.typing import NDArray

from pacefolk.core.geography import compute_distance_m
from pacefolk.routes.schemas import TrackPoint

FloatArray = NDArray[np.float64]


@dataclass(frozen=True)
class RouteMetrics:
    distance_m: float
    gain_m: float | None
    loss_m: float | None


def compute_cumulative_distances_m(points: Sequence[TrackPoint]) -> list[float]:
    """Return each point's distance from the start, along the route."""
    leg_distances_m = (compute_distance_m(start, end) for start, end in pairwise(points))
    return list(accumulate(leg_distances_m, initial=0.0))


def fill_elevations(points: Sequence[TrackPoint]) -> FloatArray | None:
    """Interpolate missing elevations over the point index. Return None if all are missing or 0."""
    known_elevations_m = {
        index: point.elevation_m
        for index, point in enumerate(points)
        if point.elevation_m is not None
    }
    if not any(known_elevations_m.values()):
        return None
    return np.interp(
        np.arange(len(points)), list(known_elevations_m), list(known_elevations_m.values())
    )


def smooth_elevations(elevations_m: FloatArray) -> FloatArray:
    """Return the centred 3-point moving average, with the first and last values unchanged."""
    smoothed_m = elevations_m.copy()
    smoothed_m[1:-1] = (elevations_m[:-2] + elevations_m[1:-1] + elevations_m[2:]) / 3
    return smoothed_m


def compute_route_metrics(points: Sequence[TrackPoint]) -> RouteMetrics:
    distance_m = compute_cumulative_distances_m(points)[-1]
    elevations_m = fill_elevations(points)
    if elevations_m is None:
        return RouteMetrics(distance_m, gain_m=None, loss_m=None)
    deltas_m = np.diff(smooth_elevations(elevations_m))
    return RouteMetrics(
        distance_m,
        gain_m=float(deltas_m[deltas_m > 0].sum()),
        loss_m=float(-deltas_m[deltas_m < 0].sum()),
    )
