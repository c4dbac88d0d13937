"""The cached statements that find the runs of an area and the promoted runs."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    DateTime,
    Integer,
    Select,
    Uuid,
    all_,
    any_,
    bindparam,
    func,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.geography import Point
from pacefolk.core.prepared_statements import build_constant
from pacefolk.run_search.conditions import (
    CURRENT_TIME,
    build_filter_parameters,
    compute_start_bounds,
    is_matching_run,
)
from pacefolk.run_search.filters import RunFilters
from pacefolk.run_search.grid import (
    build_circle_parameters,
    compute_cell,
    compute_covering_cells,
    is_run_in_circle,
)
from pacefolk.runs.models import Run
from pacefolk.towns.search_area import SearchArea
from pacefolk.users.models import User

PROMOTION_RADIUS_M = 100_000
MAX_PROMOTED_COUNT = 3
STATEMENT_CACHE_SIZE = 256
MAX_UUID = UUID(int=2**128 - 1)
TIMESTAMP = DateTime(timezone=True)

SortKey = tuple[datetime, UUID]


@dataclass(frozen=True)
class RunQuery:
    """Who searches where, for what. position is the viewer's, whatever the area."""

    viewer: User
    position: Point | None
    area: SearchArea
    filters: RunFilters


@lru_cache(STATEMENT_CACHE_SIZE)
def select_area_runs(filter_keys: tuple[str, ...], limit: int) -> CompoundSelect[datetime, UUID]:
    """Select the first limit sort keys: read that many from each cell's index range and merge.

    The centre cell is read first. If it fills the page, no later run can be on the page, so its
    last start time ends the scan of every other cell.
    """
    previous_key = tuple_(
        bindparam("previous_start", type_=TIMESTAMP), bindparam("previous_id", type_=Uuid)
    )
    latest_start = bindparam("latest_start", type_=TIMESTAMP)

    def select_cell_runs(
        cell: ColumnElement[int], start_bound: ColumnElement[datetime]
    ) -> Select[datetime, UUID]:
        return (
            select(Run.starts_at, Run.id)
            .where(
                Run.grid_cell == cell,
                tuple_(Run.starts_at, Run.id) > previous_key,
                Run.starts_at <= start_bound,
                Run.id != all_(bindparam("excluded_ids", type_=ARRAY(Uuid))),
                is_matching_run(filter_keys),
                is_run_in_circle("area"),
            )
            .order_by(Run.starts_at, Run.id)
            .limit(build_constant(limit))
        )

    centre_runs = select_cell_runs(bindparam("centre_cell", type_=Integer), latest_start).cte()
    last_centre_start = (
        select(centre_runs.c.starts_at)
        .order_by(centre_runs.c.starts_at)
        .offset(build_constant(limit - 1))
        .correlate(None)
        .scalar_subquery()
    )
    other_cells = (
        func.unnest(bindparam("other_cells", type_=ARRAY(Integer)))
        .table_valued("cell")
        .render_derived()
    )
    other_runs = select_cell_runs(
        other_cells.c.cell, func.coalesce(last_centre_start, latest_start)
    ).lateral()
    return (
        union_all(
            select(centre_runs.c.starts_at, centre_runs.c.id),
            select(other_runs.c.starts_at, other_runs.c.id).join_from(
                other_cells, other_runs, true()
            ),
        )
        .order_by("starts_at", "id")
        .limit(build_constant(limit))
    )


async def fetch_area_runs(
    session: AsyncSession,
    query: RunQuery,
    limit: int,
    excluded_ids: Sequence[UUID],
    previous_key: SortKey | None = None,
) -> list[SortKey]:
    """Return the sort keys of the first limit upcoming matches in the area after previous_key."""
    current_time = get_current_time()
    earliest_start, latest_start = compute_start_bounds(query.filters, current_time)
    first_key = (earliest_start, MAX_UUID)
    previous_start, previous_id = max(first_key, previous_key or first_key)
    origin, radius_m = query.area.origin, query.area.radius_m
    centre_cell = compute_cell(origin)
    filter_parameters = build_filter_parameters(query.filters)
    rows = await session.execute(
        select_area_runs(tuple(filter_parameters), limit),
        {
            "viewer_id": query.viewer.id,
            "current_time": current_time,
            "previous_start": previous_start,
            "previous_id": previous_id,
            "latest_start": latest_start,
            "excluded_ids": excluded_ids,
            "centre_cell": centre_cell,
            "other_cells": list(compute_covering_cells(origin, radius_m) - {centre_cell}),
            **build_circle_parameters("area", origin, radius_m),
            **filter_parameters,
        },
    )
    return [(starts_at, run_id) for starts_at, run_id in rows]


@lru_cache(STATEMENT_CACHE_SIZE)
def select_promoted_run_ids(filter_keys: tuple[str, ...]) -> Select[UUID]:
    return (
        select(Run.id)
        .where(
            Run.grid_cell == any_(bindparam("cells", type_=ARRAY(Integer))),
            Run.promoted_until > CURRENT_TIME,
            Run.starts_at > CURRENT_TIME,
            is_matching_run(filter_keys),
            or_(is_run_in_circle("home"), is_run_in_circle("position")),
        )
        .order_by(Run.starts_at, Run.id)
        .limit(build_constant(MAX_PROMOTED_COUNT))
    )


async def fetch_promoted_run_ids(session: AsyncSession, query: RunQuery) -> list[UUID]:
    """Return the soonest promoted matches near the viewer's home town or current position."""
    home = query.viewer
    position = query.position or home
    cells = compute_covering_cells(home, PROMOTION_RADIUS_M) | compute_covering_cells(
        position, PROMOTION_RADIUS_M
    )
    filter_parameters = build_filter_parameters(query.filters)
    run_ids = await session.scalars(
        select_promoted_run_ids(tuple(filter_parameters)),
        {
            "viewer_id": query.viewer.id,
            "current_time": get_current_time(),
            "cells": list(cells),
            **build_circle_parameters("home", home, PROMOTION_RADIUS_M),
            **build_circle_parameters("position", position, PROMOTION_RADIUS_M),
            **filter_parameters,
        },
    )
    return list(run_ids)
