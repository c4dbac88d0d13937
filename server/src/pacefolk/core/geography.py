"""Distances on a sphere of the Earth's mean radius, in Python and in SQL."""

from math import asin, cos, radians, sin, sqrt
from typing import Any, Protocol

from geoalchemy2 import Geography
from sqlalchemy import ColumnElement, Double, SQLColumnExpression, cast, false, func

EARTH_RADIUS_M = 6_371_008.8


class Point(Protocol):
    @property
    def lat(self) -> float: ...
    @property
    def lng(self) -> float: ...


def compute_distance_m(start: Point, end: Point) -> float:
    """Return the haversine distance between start and end."""
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))


def build_geography(point: Point) -> ColumnElement[Any]:
    return cast(func.ST_SetSRID(func.ST_MakePoint(point.lng, point.lat), 4326), Geography("POINT"))


def build_distance_m(location: SQLColumnExpression[Any], origin: Point) -> ColumnElement[float]:
    return func.ST_Distance(location, build_geography(origin), false(), type_=Double)


def is_within_radius(
    location: SQLColumnExpression[Any], origin: Point, radius_m: float
) -> ColumnElement[bool]:
    return func.ST_DWithin(location, build_geography(origin), float(radius_m), false())
