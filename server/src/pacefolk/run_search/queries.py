"""Runs the statements of the run list for a viewer, an area and filters."""

from dataclasses import dataclass
from datetime import datetime
from math import degrees
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.geography import EARTH_RADIUS_M, Point
from pacefolk.core.prepared_statements import fetch_row_dicts
from pacefolk.run_search.conditions import build_filter_parameters, compute_start_bounds
from pacefolk.run_search.filters import RunFilters
from pacefolk.run_search.grid import build_circle_parameters, compute_cell, compute_covering_cells
from pacefolk.run_search.statements import select_list_ids, select_list_rows
from pacefolk.towns.search_area import SearchArea
from pacefolk.users.models import User

PROMOTION_RADIUS_M = 100_000
PROMOTION_RADIUS_DEG = degrees(PROMOTION_RADIUS_M / EARTH_RADIUS_M)
MAX_UUID = UUID(int=2**128 - 1)


@dataclass(frozen=True)
class RunQuery:
    """Who searches where, for what. position is the viewer's, whatever the area."""

    viewer: User
    position: Point | None
    area: SearchArea
    filters: RunFilters


class ListCursor(NamedTuple):
    """The last run of the previous page, and the runs that the first page pinned.

    Later pages exclude exactly those, even if a promotion starts or ends between the requests.
    """

    starts_at: datetime
    run_id: UUID
    promoted_ids: list[UUID]


def build_promotion_parameters(query: RunQuery) -> dict[str, object]:
    home = query.viewer
    position = query.position or home
    return {
        "promotion_south": min(home.lat, position.lat) - PROMOTION_RADIUS_DEG,
        "promotion_north": max(home.lat, position.lat) + PROMOTION_RADIUS_DEG,
        **build_circle_parameters("home", home, PROMOTION_RADIUS_M),
        **build_circle_parameters("position", position, PROMOTION_RADIUS_M),
    }


def build_list_parameters(query: RunQuery, cursor: ListCursor | None) -> dict[str, object]:
    """Return the parameters of select_list_ids, other than the filter values."""
    current_time = get_current_time()
    earliest_start, latest_start = compute_start_bounds(query.filters, current_time)
    previous_key = (earliest_start, MAX_UUID)
    if cursor is not None:
        previous_key = max(previous_key, (cursor.starts_at, cursor.run_id))
    origin, radius_m = query.area.origin, query.area.radius_m
    centre_cell = compute_cell(origin)
    return {
        "viewer_id": query.viewer.id,
        "current_time": current_time,
        "previous_start": previous_key[0],
        "previous_id": previous_key[1],
        "latest_start": latest_start,
        "centre_cell": centre_cell,
        "other_cells": list(compute_covering_cells(origin, radius_m) - {centre_cell}),
        **build_circle_parameters("area", origin, radius_m),
        **({"promoted_ids": cursor.promoted_ids} if cursor else build_promotion_parameters(query)),
    }


async def fetch_list_rows(
    session: AsyncSession, query: RunQuery, limit: int, cursor: ListCursor | None
) -> list[dict[str, Any]]:
    """Return the first limit matches after cursor and, if it is None, the promoted runs."""
    filter_parameters = build_filter_parameters(query.filters)
    return await fetch_row_dicts(
        session,
        select_list_rows(tuple(filter_parameters), limit, cursor is None),
        build_list_parameters(query, cursor) | filter_parameters,
    )


async def fetch_list_ids(session: AsyncSession, query: RunQuery, limit: int) -> list[UUID]:
    """Return the ids of the first limit matches and of the promoted runs."""
    filter_parameters = build_filter_parameters(query.filters)
    rows = await fetch_row_dicts(
        session,
        select_list_ids(tuple(filter_parameters), limit, is_first_page=True),
        build_list_parameters(query, cursor=None) | filter_parameters,
    )
    return [row["id"] for row in rows]
