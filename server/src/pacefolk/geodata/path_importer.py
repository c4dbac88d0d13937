"""Builds the routing graph of a region from its walkable ways."""

from collections.abc import Iterable

from shapely import LineString
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.bulk_copy import copy_records
from pacefolk.geodata.mercator import compute_units_per_metre
from pacefolk.geodata.osm import OsmFormatError

MIN_COMPONENT_LENGTH_M = 2_000
# The side of the squares in which components are computed, in projected units.
COMPONENT_CELL_SIZE = 100_000

# Blocks other imports, but not reads.
LOCK_EDGES = "LOCK TABLE path_edges IN SHARE ROW EXCLUSIVE MODE"
CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE imported_ways (
        id bigint GENERATED ALWAYS AS IDENTITY,
        region text,
        wkb bytea,
        line geometry GENERATED ALWAYS AS (ST_GeomFromWKB(wkb, 3857)) STORED
    ) ON COMMIT DROP
"""
DELETE_REGION = "DELETE FROM path_edges WHERE region = :region"
# An imported way can join another region's edge at an inner vertex, so that edge is split again.
STAGE_ADJACENT_EDGES = """
    WITH adjacent_edges AS (
        DELETE FROM path_edges USING imported_ways
        WHERE path_edges.line && imported_ways.line
        RETURNING path_edges.region, path_edges.line
    )
    INSERT INTO imported_ways (region, wkb) SELECT region, ST_AsBinary(line) FROM adjacent_edges
"""
# vertex_id packs x and y, rounded to 2 cm, into 31 bits each. A junction ends one edge and starts
# the next, so it is a member of both. Sorting by line stores nearby edges in the same pages.
INSERT_EDGES = """
    WITH vertices AS (
        SELECT id AS way_id, region, path[1] AS vertex_index, geom AS point,
            ((ST_X(geom) * 50 + 2 ^ 30)::bigint << 31) + (ST_Y(geom) * 50 + 2 ^ 30)::bigint
                AS vertex_id
        FROM imported_ways, ST_DumpPoints(line)
    ), classified_vertices AS (
        SELECT *, (count(*) OVER (PARTITION BY vertex_id) > 1)::integer AS junction_count
        FROM vertices
    ), numbered_vertices AS (
        SELECT *, sum(junction_count) OVER (PARTITION BY way_id ORDER BY vertex_index) AS edge_index
        FROM classified_vertices
    ), edges AS (
        SELECT region, array_agg(vertex_id ORDER BY vertex_index) AS vertex_ids,
            ST_MakeLine(point ORDER BY vertex_index) AS line
        FROM numbered_vertices, generate_series(0, junction_count) AS edge_offset
        GROUP BY way_id, edge_index - edge_offset, region
        HAVING min(vertex_id) <> max(vertex_id)
    )
    INSERT INTO path_edges (region, source, target, length_m, line)
    SELECT region, vertex_ids[1], vertex_ids[cardinality(vertex_ids)],
        ST_Length(ST_Transform(line, 4326)::geography, false), line
    FROM edges
    ORDER BY line
"""
SELECT_CELL_EXTENTS = """
    SELECT ST_AsEWKT(ST_SetSRID(ST_Extent(line), 3857)), max(abs(ST_YMax(line)))
    FROM path_edges
    WHERE region = :region
    GROUP BY floor(ST_XMin(line) / :cell_size), floor(ST_YMin(line) / :cell_size)
"""
# A component shorter than the minimum lies within margin of each of its edges, so a graph that
# extends margin beyond the updated edges classifies them as the whole graph would.
UPDATE_ISOLATED_EDGES = """
    WITH areas AS (
        SELECT ST_Expand(ST_GeomFromEWKT(:extent), :margin) AS update_area,
            ST_Expand(ST_GeomFromEWKT(:extent), :margin + :margin) AS graph_area
    ), classified_edges AS (
        SELECT id, sum(length_m) OVER (PARTITION BY component) < :min_length_m AS is_isolated
        FROM areas
        CROSS JOIN pgr_connectedComponents(format(
            'SELECT id, source, target, length_m AS cost FROM path_edges
            WHERE line && %L::geometry',
            graph_area
        ))
        JOIN path_edges ON source = node AND line && graph_area
    )
    UPDATE path_edges SET is_isolated = classified_edges.is_isolated
    FROM classified_edges, areas
    WHERE path_edges.id = classified_edges.id
        AND path_edges.is_isolated <> classified_edges.is_isolated
        AND line && update_area
"""


async def mark_isolated_edges(session: AsyncSession, region: str) -> None:
    """Update is_isolated in and around region, one cell at a time to bound the graph's memory."""
    cells = await session.execute(
        text(SELECT_CELL_EXTENTS), {"region": region, "cell_size": COMPONENT_CELL_SIZE}
    )
    for extent, max_y in cells:
        margin = MIN_COMPONENT_LENGTH_M * compute_units_per_metre(max_y)
        await session.execute(
            text(UPDATE_ISOLATED_EDGES),
            {"extent": extent, "margin": margin, "min_length_m": MIN_COMPONENT_LENGTH_M},
        )


async def import_paths(session: AsyncSession, region: str, ways: Iterable[LineString]) -> int:
    """Replace the edges of region with ways, split at shared vertices. Return the way count."""
    await session.execute(text(LOCK_EDGES))
    await session.execute(text(CREATE_STAGING_TABLE))
    await copy_records(
        session, "imported_ways", ("region", "wkb"), ((region, way.wkb) for way in ways)
    )
    result = await session.execute(text("SELECT count(*) FROM imported_ways"))
    way_count: int = result.scalar_one()
    if way_count == 0:
        raise OsmFormatError("input has no feature that is a walkable way")

    await session.execute(text(DELETE_REGION), {"region": region})
    for statement in (STAGE_ADJACENT_EDGES, INSERT_EDGES, "ANALYZE path_edges"):
        await session.execute(text(statement))
    await mark_isolated_edges(session, region)
    return way_count
