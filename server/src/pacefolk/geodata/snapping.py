"""Finds the shortest walking path between two points."""

from math import sqrt
from typing import NamedTuple, cast

import shapely
from shapely.geometry.base import BaseGeometry
from shapely.ops import substring
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import InvalidRequestError
from pacefolk.core.geography import Point
from pacefolk.geodata.mercator import (
    MAX_LATITUDE,
    LatLng,
    compute_units_per_metre,
    project_point,
    unproject_point,
)

SNAP_RADIUS_M = 500
MAX_PATH_LENGTH_M = 30_000
# The first search covers paths up to this multiple of the straight distance, plus the allowance.
INITIAL_DETOUR_RATIO = 1.3
INITIAL_DETOUR_ALLOWANCE_M = 200
SEARCH_GROWTH_RATIO = 3
# Covers the change of the projection's scale factor across a search area.
SCALE_TOLERANCE_RATIO = 1.01

# Stored vertex ids are larger than these, and stored edge ids are positive.
START_VERTEX_ID = 1
END_VERTEX_ID = 2
FIRST_VIRTUAL_EDGE_ID = -10

SELECT_NEAREST_EDGES = text("""
    SELECT nearest_edges.*
    FROM unnest(CAST(:points AS bytea[])) WITH ORDINALITY AS points (wkb, point_index),
    LATERAL (
        SELECT source, target, length_m, ST_AsBinary(line) AS wkb
        FROM path_edges
        WHERE NOT is_isolated
        ORDER BY line <-> ST_GeomFromWKB(points.wkb, 3857)
        LIMIT 1
    ) AS nearest_edges
    ORDER BY point_index
""")
SELECT_PATH_STEPS = text(f"""
    SELECT edge AS edge_id, cost AS length_m, (
        SELECT ST_AsBinary(CASE WHEN source = node THEN line ELSE ST_Reverse(line) END)
        FROM path_edges WHERE id = edge
    ) AS wkb
    FROM pgr_dijkstra(:edges_sql, {START_VERTEX_ID}, {END_VERTEX_ID}, directed => false)
    WHERE node <> {END_VERTEX_ID}
    ORDER BY seq
""")


class Edge(NamedTuple):
    source: int
    target: int
    length_m: float
    line: shapely.LineString


class EdgePosition(NamedTuple):
    """The point at fraction (0 to 1) of the length of edge."""

    edge: Edge
    fraction: float
    point: shapely.Point


class VirtualEdge(NamedTuple):
    """The part of edge between two fractions of its length."""

    source: int
    target: int
    edge: Edge
    start_fraction: float
    end_fraction: float

    @property
    def length_m(self) -> float:
        return self.edge.length_m * abs(self.end_fraction - self.start_fraction)

    def cut_line(self) -> BaseGeometry:
        return substring(self.edge.line, self.start_fraction, self.end_fraction, normalized=True)


class WalkingPath(NamedTuple):
    length_m: float
    points: list[LatLng]


def build_no_data_error() -> InvalidRequestError:
    return InvalidRequestError(
        f"no path is within {SNAP_RADIUS_M} m of start or end", ErrorCode.NO_PATH_DATA
    )


def locate_point(edge: Edge, point: shapely.Point) -> EdgePosition:
    if edge.line.distance(point) > SNAP_RADIUS_M * compute_units_per_metre(point.y):
        raise build_no_data_error()
    fraction = edge.line.project(point, normalized=True)
    return EdgePosition(edge, fraction, edge.line.interpolate(fraction, normalized=True))


async def find_nearest_positions(session: AsyncSession, points: list[Point]) -> list[EdgePosition]:
    if any(abs(point.lat) > MAX_LATITUDE for point in points):
        raise build_no_data_error()
    projected_points = [shapely.Point(project_point(point.lat, point.lng)) for point in points]
    parameters = {"points": [point.wkb for point in projected_points]}
    edges = [
        Edge(source, target, length_m, cast(shapely.LineString, shapely.from_wkb(wkb)))
        for source, target, length_m, wkb in await session.execute(SELECT_NEAREST_EDGES, parameters)
    ]
    if not edges:
        raise build_no_data_error()
    return list(map(locate_point, edges, projected_points))


def build_virtual_edges(start: EdgePosition, end: EdgePosition) -> dict[int, VirtualEdge]:
    """Return, by id, the edges that connect start and end to the stored vertices."""
    edges = [
        VirtualEdge(START_VERTEX_ID, start.edge.source, start.edge, start.fraction, 0),
        VirtualEdge(START_VERTEX_ID, start.edge.target, start.edge, start.fraction, 1),
        VirtualEdge(end.edge.source, END_VERTEX_ID, end.edge, 0, end.fraction),
        VirtualEdge(end.edge.target, END_VERTEX_ID, end.edge, 1, end.fraction),
    ]
    if start.edge == end.edge:
        edges.append(
            VirtualEdge(START_VERTEX_ID, END_VERTEX_ID, start.edge, start.fraction, end.fraction)
        )
    return dict(enumerate(edges, start=FIRST_VIRTUAL_EDGE_ID))


def build_area_condition(start: shapely.Point, end: shapely.Point, max_length_m: float) -> str:
    """Return an SQL condition that holds for the edges of every path of up to max_length_m.

    Those paths lie in the ellipse with the foci start and end and the major axis max_length_m.
    The index finds the ellipse's bounding box.
    """
    centre_x, centre_y = (start.x + end.x) / 2, (start.y + end.y) / 2
    major_axis = max_length_m * compute_units_per_metre(centre_y) * SCALE_TOLERANCE_RATIO
    half_width = sqrt(major_axis**2 - (end.y - start.y) ** 2) / 2
    half_height = sqrt(major_axis**2 - (end.x - start.x) ** 2) / 2
    return f"""
        line && ST_MakeEnvelope(
            {centre_x - half_width}, {centre_y - half_height},
            {centre_x + half_width}, {centre_y + half_height}, 3857
        )
        AND (point(source_x, source_y) <-> point({start.x}, {start.y}))
            + (point(source_x, source_y) <-> point({end.x}, {end.y})) <= {major_axis}
    """


async def search_area(
    session: AsyncSession, area_condition: str, virtual_edges: dict[int, VirtualEdge]
) -> WalkingPath | None:
    """Return the shortest path over virtual_edges and the stored edges that meet area_condition."""
    virtual_rows = ", ".join(
        f"({edge_id}, {edge.source}, {edge.target}, {edge.length_m})"
        for edge_id, edge in virtual_edges.items()
    )
    edges_sql = (
        f"SELECT id, source, target, length_m AS cost FROM path_edges WHERE {area_condition}"
        f" UNION ALL VALUES {virtual_rows}"
    )
    steps = (await session.execute(SELECT_PATH_STEPS, {"edges_sql": edges_sql})).all()
    if not steps:
        return None
    edge_ids, lengths_m, wkbs = zip(*steps, strict=True)
    lines = shapely.from_wkb(wkbs)
    # Exactly the first and the last step are virtual edges.
    lines[0] = virtual_edges[edge_ids[0]].cut_line()
    lines[-1] = virtual_edges[edge_ids[-1]].cut_line()
    return WalkingPath(
        length_m=sum(lengths_m),
        points=[unproject_point(x, y) for x, y in shapely.get_coordinates(lines).tolist()],
    )


async def find_walking_path(session: AsyncSession, start: Point, end: Point) -> WalkingPath:
    """Return the shortest path between the points of the network nearest to start and end."""
    start_position, end_position = await find_nearest_positions(session, [start, end])
    virtual_edges = build_virtual_edges(start_position, end_position)
    start_point, end_point = start_position.point, end_position.point

    straight_distance_m = start_point.distance(end_point) / compute_units_per_metre(start_point.y)
    max_length_m = straight_distance_m * INITIAL_DETOUR_RATIO + INITIAL_DETOUR_ALLOWANCE_M
    while max_length_m <= MAX_PATH_LENGTH_M:
        area_condition = build_area_condition(start_point, end_point, max_length_m)
        path = await search_area(session, area_condition, virtual_edges)
        if path is not None and path.length_m <= max_length_m:
            return path
        if max_length_m == MAX_PATH_LENGTH_M:
            break
        # A path longer than max_length_m may have a shorter alternative outside the area.
        next_length_m = path.length_m + 1 if path else max_length_m * SEARCH_GROWTH_RATIO
        max_length_m = min(next_length_m, MAX_PATH_LENGTH_M)
    raise InvalidRequestError(
        f"no path of at most {MAX_PATH_LENGTH_M} m connects start and end", ErrorCode.NO_PATH_FOUND
    )
