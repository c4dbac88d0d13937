"""The cells that Run.grid_cell numbers, and the circles that searches cover with them."""

from math import asin, cos, degrees, floor, radians, sin

from sqlalchemy import ColumnElement, Double, bindparam, func

from pacefolk.core.geography import EARTH_RADIUS_M, Point
from pacefolk.runs.models import Run

CELLS_PER_DEGREE = 4
COLUMN_COUNT = 360 * CELLS_PER_DEGREE


def compute_row(lat: float) -> int:
    return floor((lat + 90) * CELLS_PER_DEGREE)


def compute_column(lng: float) -> int:
    """Return the column of lng, which is outside 0..COLUMN_COUNT beyond the antimeridian."""
    return floor((lng + 180) * CELLS_PER_DEGREE)


def compute_cell(point: Point) -> int:
    return compute_row(point.lat) * COLUMN_COUNT + compute_column(point.lng) % COLUMN_COUNT


def compute_covering_cells(centre: Point, radius_m: float) -> set[int]:
    """Return the cells of the circle's bounding box."""
    angle = radius_m / EARTH_RADIUS_M
    south, north = centre.lat - degrees(angle), centre.lat + degrees(angle)
    contains_pole = south <= -90 or north >= 90
    half_width = 180 if contains_pole else degrees(asin(sin(angle) / cos(radians(centre.lat))))
    rows = range(compute_row(max(south, -90)), compute_row(min(north, 90)) + 1)
    columns = range(
        compute_column(centre.lng - half_width), compute_column(centre.lng + half_width) + 1
    )
    return {row * COLUMN_COUNT + column % COLUMN_COUNT for row in rows for column in columns}


def is_run_in_circle(name: str) -> ColumnElement[bool]:
    """Test the meeting point against the circle from build_circle_parameters(name, ...).

    The spherical law of cosines needs only lat and lng, which the list's index includes.
    """
    sin_lat, cos_lat, lng, min_cosine = (
        bindparam(f"{name}_{suffix}", type_=Double)
        for suffix in ("sin_lat", "cos_lat", "lng", "min_cosine")
    )
    run_lat, lng_difference = func.radians(Run.lat), func.radians(Run.lng - lng)
    cosine = sin_lat * func.sin(run_lat) + cos_lat * func.cos(run_lat) * func.cos(lng_difference)
    return cosine >= min_cosine


def build_circle_parameters(name: str, centre: Point, radius_m: float) -> dict[str, float]:
    return {
        f"{name}_sin_lat": sin(radians(centre.lat)),
        f"{name}_cos_lat": cos(radians(centre.lat)),
        f"{name}_lng": centre.lng,
        f"{name}_min_cosine": cos(radius_m / EARTH_RADIUS_M),
    }
