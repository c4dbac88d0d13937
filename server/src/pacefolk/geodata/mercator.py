"""Web Mercator (EPSG:3857). It preserves angles, so planar nearest-neighbour search is valid."""

from math import atan, cosh, degrees, log, pi, radians, sinh, tan
from typing import NamedTuple

MERCATOR_RADIUS_M = 6_378_137
MAX_LATITUDE = 85


class LatLng(NamedTuple):
    lat: float
    lng: float


def project_point(lat: float, lng: float) -> tuple[float, float]:
    return MERCATOR_RADIUS_M * radians(lng), MERCATOR_RADIUS_M * log(tan(pi / 4 + radians(lat) / 2))


def unproject_point(x: float, y: float) -> LatLng:
    return LatLng(degrees(atan(sinh(y / MERCATOR_RADIUS_M))), degrees(x / MERCATOR_RADIUS_M))


def compute_units_per_metre(y: float) -> float:
    """Return the projection's scale factor at the projected coordinate y."""
    return cosh(y / MERCATOR_RADIUS_M)
