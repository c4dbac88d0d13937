"""The Runs & Events list, its count and the suggestion for an empty result."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.pagination import PageRequest, decode_cursor, encode_cursor
from pacefolk.core.prepared_statements import force_generic_plans
from pacefolk.run_search.filters import MAX_FILTER_DATE, RunFilterName
from pacefolk.run_search.queries import (
    MAX_PROMOTED_COUNT,
    RunQuery,
    fetch_area_runs,
    fetch_promoted_run_ids,
)
from pacefolk.run_search.schemas import RunCount, RunSearchPage, SearchSuggestion
from pacefolk.runs.summaries import load_run_summaries
from pacefolk.towns.search_area import RadiusKm

MAX_RUN_COUNT = 99

CursorTime = Annotated[AwareDatetime, Field(lt=datetime(MAX_FILTER_DATE.year, 1, 1, tzinfo=UTC))]
# The cursor carries the ids that the first page pinned, so that later pages exclude exactly
# those, even if a promotion starts or ends between the requests.
CURSOR_ADAPTER = TypeAdapter(
    tuple[CursorTime, UUID, Annotated[list[UUID], Field(max_length=MAX_PROMOTED_COUNT)]]
)


def build_run_count(count: int) -> RunCount:
    return RunCount(count=min(count, MAX_RUN_COUNT), is_capped=count > MAX_RUN_COUNT)


def generate_relaxations(query: RunQuery) -> Iterator[tuple[RadiusKm, list[RunFilterName]]]:
    """Yield (radius, filters to remove) pairs, from the smallest change to the largest."""
    radius_km = query.area.radius_km
    wider_radii = [radius for radius in RadiusKm if radius > radius_km]
    active_names = query.filters.list_active_names()
    yield from ((radius, []) for radius in wider_radii)
    yield from ((radius_km, [name]) for name in active_names)
    if len(active_names) > 1:
        yield radius_km, active_names
    if active_names:
        yield from ((radius, active_names) for radius in wider_radii)


async def find_suggestion(
    session: AsyncSession, query: RunQuery, promoted_ids: list[UUID]
) -> SearchSuggestion | None:
    for radius_km, removed_filters in generate_relaxations(query):
        relaxed_query = replace(
            query,
            area=replace(query.area, radius_km=radius_km),
            filters=query.filters.remove_filters(removed_filters),
        )
        if matches := await fetch_area_runs(
            session, relaxed_query, MAX_RUN_COUNT + 1, promoted_ids
        ):
            return SearchSuggestion(
                radius_km=radius_km,
                removed_filters=removed_filters,
                run_count=build_run_count(len(matches)),
            )
    return None


async def list_runs(session: AsyncSession, query: RunQuery, page: PageRequest) -> RunSearchPage:
    """Return a page of the upcoming runs that match query, ordered by (starts_at, id)."""
    await force_generic_plans(session)
    if page.cursor is None:
        previous_key = None
        promoted_ids = await fetch_promoted_run_ids(session, query)
    else:
        previous_start, previous_id, promoted_ids = decode_cursor(page.cursor, CURSOR_ADAPTER)
        previous_key = (previous_start, previous_id)

    sort_keys = await fetch_area_runs(session, query, page.limit + 1, promoted_ids, previous_key)
    page_keys = sort_keys[: page.limit]
    is_first_page = page.cursor is None
    has_next_page = len(sort_keys) > page.limit

    pinned_ids = promoted_ids if is_first_page else []
    summaries = await load_run_summaries(
        session, query.viewer, pinned_ids + [run_id for _, run_id in page_keys], query.area.origin
    )
    is_empty = is_first_page and not page_keys
    return RunSearchPage(
        items=[summary for summary in summaries if summary.id not in pinned_ids],
        promoted_items=[summary for summary in summaries if summary.id in pinned_ids],
        next_cursor=encode_cursor([*page_keys[-1], promoted_ids]) if has_next_page else None,
        suggestion=await find_suggestion(session, query, promoted_ids) if is_empty else None,
    )


async def count_runs(session: AsyncSession, query: RunQuery) -> RunCount:
    """Count what list_runs returns over all pages, promoted runs included."""
    await force_generic_plans(session)
    promoted_ids = await fetch_promoted_run_ids(session, query)
    matches = await fetch_area_runs(session, query, MAX_RUN_COUNT + 1, promoted_ids)
    return build_run_count(len(promoted_ids) + len(matches))
