"""The name search of Runs & Events. A section is one function here and a NameSearchResult field."""

from typing import TypeVar

from sqlalchemy import ColumnElement, Select, Uuid, any_, func, literal, select, text
from sqlalchemy.dialects.postgresql import ARRAY, distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.geography import Point, build_distance_m, is_within_radius
from pacefolk.core.prepared_statements import force_custom_plans
from pacefolk.core.subqueries import is_in_array
from pacefolk.core.text_search import (
    MIN_TYPO_QUERY_LENGTH,
    build_name_rank,
    contains_text,
    matches_name,
)
from pacefolk.groups.models import Group
from pacefolk.groups.schemas import GroupSummary
from pacefolk.groups.summaries import load_group_summaries
from pacefolk.groups.visibility import select_visible_groups
from pacefolk.organisations.models import Organisation
from pacefolk.organisations.summaries import OrganisationSummary, build_organisation_summary
from pacefolk.organisations.visibility import select_visible_organisations
from pacefolk.run_search.grid import compute_covering_cells
from pacefolk.run_search.models import LISTED_RUN_PREDICATE
from pacefolk.run_search.schemas import NameSearchResult
from pacefolk.runs.models import Run, RunType
from pacefolk.runs.schemas import RunSummary
from pacefolk.runs.summaries import load_run_summaries
from pacefolk.runs.visibility import is_visible_run
from pacefolk.users.models import User

SECTION_SIZE = 20
NEARBY_RADIUS_M = 50_000
MAX_CANDIDATE_COUNT = 200

RowT = TypeVar("RowT")


async def search_runs(
    session: AsyncSession, viewer: User, query: str, origin: Point, is_of_type: ColumnElement[bool]
) -> list[RunSummary]:
    """Return the upcoming runs named like query: closest match, then nearby, then soonest.

    A weekly series appears once, as its next run.
    A word like "run" matches most rows, so only a bounded number of candidates is ranked.
    """
    searchable_ids = (
        select(Run.id)
        .where(
            text(LISTED_RUN_PREDICATE),
            is_of_type,
            Run.starts_at > get_current_time(),
            is_visible_run(viewer),
        )
        .limit(MAX_CANDIDATE_COUNT)
    )
    exact_match_ids = searchable_ids.where(contains_text(Run.search_name, query))
    candidate_ids = list(await session.scalars(exact_match_ids))
    if len(candidate_ids) == MAX_CANDIDATE_COUNT:
        # The candidates are an arbitrary part of the matches, so add the soonest nearby ones.
        is_in_nearby_cell = Run.grid_cell.in_(compute_covering_cells(origin, NEARBY_RADIUS_M))
        candidate_ids += await session.scalars(
            exact_match_ids.where(is_in_nearby_cell).order_by(Run.starts_at)
        )
    elif len(candidate_ids) < SECTION_SIZE and len(query) >= MIN_TYPO_QUERY_LENGTH:
        candidate_ids += await session.scalars(
            searchable_ids.where(matches_name(Run.search_name, query))
        )
    if not candidate_ids:
        return []

    # One array parameter is much cheaper to compile and prepare than hundreds of IN parameters.
    is_candidate = Run.id == any_(literal(candidate_ids, ARRAY(Uuid)))
    series_key = func.coalesce(Run.series_id, Run.id)
    first_occurrence_ids = (
        select(Run.id)
        .where(is_candidate)
        .ext(distinct_on(series_key))
        .order_by(series_key, Run.starts_at)
    )
    run_ids = await session.scalars(
        select(Run.id)
        .where(is_in_array(Run.id, first_occurrence_ids.correlate(None)))
        .order_by(
            build_name_rank(Run.search_name, query).desc(),
            is_within_radius(Run.location, origin, NEARBY_RADIUS_M).desc(),
            Run.starts_at,
            Run.id,
        )
        .limit(SECTION_SIZE)
    )
    return await load_run_summaries(session, viewer, list(run_ids), origin)


def rank_by_name(
    statement: Select[RowT], model: type[Group | Organisation], query: str, origin: Point
) -> Select[RowT]:
    """Limit statement to a section of the rows named like query: closest match, then nearest."""
    return (
        statement.where(matches_name(model.search_name, query))
        .order_by(
            build_name_rank(model.search_name, query).desc(),
            build_distance_m(model.location, origin),
            model.id,
        )
        .limit(SECTION_SIZE)
    )


async def search_groups(
    session: AsyncSession, viewer: User, query: str, origin: Point
) -> list[GroupSummary]:
    visible_ids = select_visible_groups(viewer).with_only_columns(Group.id)
    group_ids = await session.scalars(rank_by_name(visible_ids, Group, query, origin))
    return await load_group_summaries(session, viewer, list(group_ids), origin)


async def search_organisations(
    session: AsyncSession, query: str, origin: Point
) -> list[OrganisationSummary]:
    organisations = await session.scalars(
        rank_by_name(select_visible_organisations(), Organisation, query, origin)
    )
    return [build_organisation_summary(organisation, origin) for organisation in organisations]


async def search_names(
    session: AsyncSession, viewer: User, query: str, origin: Point
) -> NameSearchResult:
    """Search every section, at any distance. origin only orders equal matches."""
    await force_custom_plans(session)
    is_group_run = Run.type == RunType.GROUP_RUN
    return NameSearchResult(
        events=await search_runs(session, viewer, query, origin, ~is_group_run),
        group_runs=await search_runs(session, viewer, query, origin, is_group_run),
        groups=await search_groups(session, viewer, query, origin),
        organisations=await search_organisations(session, query, origin),
    )
