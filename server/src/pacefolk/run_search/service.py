"""The Runs & Events list, its count and the suggestion for an empty result."""

from collections.abc import Iterator
from dataclasses import replace
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.pagination import PageRequest, decode_cursor, encode_cursor
from pacefolk.run_search.filters import RunFilterName
from pacefolk.run_search.queries import ListCursor, RunQuery, fetch_list_ids, fetch_list_rows
from pacefolk.run_search.schemas import RunCount, RunSearchPage, SearchSuggestion
from pacefolk.run_search.statements import MAX_PROMOTED_COUNT
from pacefolk.runs.summaries import build_run_summary
from pacefolk.towns.search_area import RadiusKm

MAX_RUN_COUNT = 99

CURSOR_ADAPTER = TypeAdapter(
    tuple[AwareDatetime, UUID, Annotated[list[UUID], Field(max_length=MAX_PROMOTED_COUNT)]]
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
    """Return the smallest change to query that finds a run besides promoted_ids."""
    for radius_km, removed_filters in generate_relaxations(query):
        relaxed_query = replace(
            query,
            area=replace(query.area, radius_km=radius_km),
            filters=query.filters.remove_filters(removed_filters),
        )
        run_ids = await fetch_list_ids(session, relaxed_query, MAX_RUN_COUNT + 1)
        if new_ids := set(run_ids) - set(promoted_ids):
            return SearchSuggestion(
                radius_km=radius_km,
                removed_filters=removed_filters,
                run_count=build_run_count(len(new_ids)),
            )
    return None


async def list_runs(session: AsyncSession, query: RunQuery, page: PageRequest) -> RunSearchPage:
    """Return a page of the upcoming runs that match query, ordered by (starts_at, id)."""
    cursor = None
    if page.cursor is not None:
        cursor = ListCursor(*decode_cursor(page.cursor, CURSOR_ADAPTER))
    rows = await fetch_list_rows(session, query, page.limit + 1, cursor)
    promoted_rows = [row for row in rows if row["is_promoted"]]
    area_rows = [row for row in rows if not row["is_promoted"]]
    page_rows = area_rows[: page.limit]
    promoted_ids = cursor.promoted_ids if cursor else [row["id"] for row in promoted_rows]

    next_cursor = None
    if len(area_rows) > page.limit:
        last_row = page_rows[-1]
        next_cursor = encode_cursor(ListCursor(last_row["starts_at"], last_row["id"], promoted_ids))
    is_empty = cursor is None and not page_rows
    return RunSearchPage(
        items=[build_run_summary(row, query.area.origin) for row in page_rows],
        promoted_items=[build_run_summary(row, query.area.origin) for row in promoted_rows],
        next_cursor=next_cursor,
        suggestion=await find_suggestion(session, query, promoted_ids) if is_empty else None,
    )


async def count_runs(session: AsyncSession, query: RunQuery) -> RunCount:
    """Count what list_runs returns over all pages, promoted runs included."""
    return build_run_count(len(await fetch_list_ids(session, query, MAX_RUN_COUNT + 1)))
