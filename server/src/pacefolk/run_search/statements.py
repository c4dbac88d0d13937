"""The cached statements of the run list. build_list_parameters supplies their parameters."""

from datetime import datetime
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    DateTime,
    Integer,
    Select,
    Uuid,
    all_,
    bindparam,
    false,
    func,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from pacefolk.core.prepared_statements import build_constant
from pacefolk.run_search.conditions import CURRENT_TIME, FilterKeys, is_matching_run
from pacefolk.run_search.grid import is_run_in_circle
from pacefolk.runs.models import Run
from pacefolk.runs.summaries import select_summary_rows

MAX_PROMOTED_COUNT = 3
STATEMENT_CACHE_SIZE = 256
TIMESTAMP = DateTime(timezone=True)


def select_area_runs(
    filter_keys: FilterKeys, limit: int, excluded_ids: ColumnElement[Any]
) -> CompoundSelect[datetime, UUID]:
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
                Run.id != all_(excluded_ids),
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


def select_promoted_run_ids(filter_keys: FilterKeys) -> Select[UUID]:
    """Select the soonest promoted matches near the viewer's home town or current position."""
    return (
        select(Run.id)
        .where(
            Run.lat.between(bindparam("promotion_south"), bindparam("promotion_north")),
            Run.promoted_until > CURRENT_TIME,
            Run.starts_at > CURRENT_TIME,
            is_matching_run(filter_keys),
            or_(is_run_in_circle("home"), is_run_in_circle("position")),
        )
        .order_by(Run.starts_at, Run.id)
        .limit(build_constant(MAX_PROMOTED_COUNT))
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def select_list_ids(
    filter_keys: FilterKeys, limit: int, is_first_page: bool
) -> Select[UUID, bool] | CompoundSelect[UUID, bool]:
    """Select (id, is_promoted) of limit runs of the area, and on the first page the promoted runs.

    The area's runs exclude the promoted ones, which later pages take as the parameter promoted_ids.
    """

    def select_area_ids(excluded_ids: ColumnElement[Any]) -> Select[UUID, bool]:
        area_runs = select_area_runs(filter_keys, limit, excluded_ids).subquery()
        return select(area_runs.c.id, false().label("is_promoted"))

    if not is_first_page:
        return select_area_ids(bindparam("promoted_ids", type_=ARRAY(Uuid)))
    promoted_runs = select_promoted_run_ids(filter_keys).cte()
    return union_all(
        select_area_ids(func.array(select(promoted_runs.c.id).correlate(None).scalar_subquery())),
        select(promoted_runs.c.id, true()),
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def select_list_rows(
    filter_keys: FilterKeys, limit: int, is_first_page: bool
) -> Select[*tuple[Any, ...]]:
    """Select the summary columns and is_promoted of the runs of select_list_ids, in list order."""
    list_ids = select_list_ids(filter_keys, limit, is_first_page).cte()
    return (
        select_summary_rows()
        .add_columns(list_ids.c.is_promoted)
        .join(list_ids, list_ids.c.id == Run.id)
        .order_by(Run.starts_at, Run.id)
    )
