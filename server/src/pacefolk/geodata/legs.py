"""Builds one leg of a drawn route: its line and its elevations."""

from itertools import accumulate, pairwise
from math import ceil, isnan

import numpy as np
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import InvalidRequestError
from pacefolk.core.geography import compute_distance_m
from pacefolk.geodata.elevation import fetch_elevations
from pacefolk.geodata.mercator import LatLng
from pacefolk.geodata.schemas import Leg, LegRequest
from pacefolk.geodata.snapping import find_walking_path
from pacefolk.routes.schemas import TrackPoint

MAX_LEG_DISTANCE_M = 10_000
ELEVATION_SAMPLE_SPACING_M = 50
COORDINATE_DECIMALS = 6
DISTANCE_DECIMALS = 2


async def add_elevations(session: AsyncSession, vertices: list[LatLng]) -> list[TrackPoint]:
    """Return vertices and evenly spaced samples between them, in order along the line.

    Vertices interpolate the samples' elevations, so the gain does not depend on how densely the
    way was mapped.
    """
    segment_lengths_m = (compute_distance_m(start, end) for start, end in pairwise(vertices))
    vertex_distances_m = list(accumulate(segment_lengths_m, initial=0.0))
    vertex_lats = [vertex.lat for vertex in vertices]
    vertex_lngs = np.unwrap([vertex.lng for vertex in vertices], period=360)

    def interpolate_points(distances_m: list[float]) -> list[LatLng]:
        lats = np.interp(distances_m, vertex_distances_m, vertex_lats)
        lngs = (np.interp(distances_m, vertex_distances_m, vertex_lngs) + 180) % 360 - 180
        return list(
            map(LatLng._make, np.stack([lats, lngs], 1).round(COORDINATE_DECIMALS).tolist())
        )

    length_m = vertex_distances_m[-1]
    sample_count = ceil(length_m / ELEVATION_SAMPLE_SPACING_M) + 1
    sample_distances_m = np.linspace(0, length_m, sample_count).tolist()
    sample_elevations_m = await fetch_elevations(session, interpolate_points(sample_distances_m))

    all_distances_m = vertex_distances_m + sample_distances_m
    distances_m = sorted({round(distance_m, DISTANCE_DECIMALS) for distance_m in all_distances_m})
    # The conversion to float turns None into NaN, which interpolation propagates.
    elevations_m = np.interp(distances_m, sample_distances_m, np.array(sample_elevations_m, float))
    return [
        TrackPoint(lat=lat, lng=lng, elevation_m=None if isnan(elevation) else round(elevation, 1))
        for (lat, lng), elevation in zip(
            interpolate_points(distances_m), elevations_m.tolist(), strict=True
        )
    ]


async def build_leg(session: AsyncSession, request: LegRequest) -> Leg:
    start, end = request.start, request.end
    distance_m = compute_distance_m(start, end)
    if distance_m > MAX_LEG_DISTANCE_M:
        raise InvalidRequestError(
            f"distance_m={distance_m:.0f} between start and end exceeds {MAX_LEG_DISTANCE_M}",
            ErrorCode.LEG_TOO_LONG,
        )
    if request.is_straight:
        vertices = [LatLng(start.lat, start.lng), LatLng(end.lat, end.lng)]
    else:
        vertices = (await find_walking_path(session, start, end)).points
    return Leg(points=await add_elevations(session, vertices))
