"""Discover's list and map pins."""

from typing import Any

from sqlalchemy import Select, desc, func
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.geography import build_distance_m
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.core.schemas import Coordinates
from pacefolk.discover.filters import DiscoverFilters
from pacefolk.discover.queries import DISTANCE_CURSOR, select_results
from pacefolk.discover.runners import list_runners, select_runner_pins
from pacefolk.discover.schemas import DiscoverItem, DiscoverPage, DiscoverPin, DiscoverSegment
from pacefolk.groups.summaries import load_group_summaries
from pacefolk.organisations.summaries import build_organisation_summary
from pacefolk.users.models import User

MAX_PIN_COUNT = 1000


async def build_items(
    session: AsyncSession, viewer: User, filters: DiscoverFilters, results: list[Any]
) -> list[DiscoverItem]:
    origin = filters.area.origin
    if filters.segment == DiscoverSegment.GROUPS:
        group_ids = [group.id for group in results]
        groups = await load_group_summaries(session, viewer, group_ids, origin)
        return [DiscoverItem(id=group.id, group=group) for group in groups]
    return [
        DiscoverItem(id=result.id, organisation=build_organisation_summary(result, origin))
        for result in results
    ]


async def list_results(
    session: AsyncSession,
    viewer: User,
    filters: DiscoverFilters,
    pin: Coordinates | None,
    page: PageRequest,
) -> DiscoverPage:
    """Return the results, nearest first. With pin, only those at exactly that point."""
    if filters.segment == DiscoverSegment.RUNNERS:
        return await list_runners(session, viewer, filters, pin, page)
    model, statement = select_results(viewer, filters)
    if pin is not None:
        statement = statement.where(model.lat == pin.lat, model.lng == pin.lng)
    distance_m = build_distance_m(model.location, filters.area.origin)
    keyset = Keyset((distance_m, model.id), DISTANCE_CURSOR)
    rows, next_cursor = await fetch_page(session, statement, keyset, page)
    items = await build_items(session, viewer, filters, [result for (result,) in rows])
    return DiscoverPage(items=items, next_cursor=next_cursor)


def select_pins(viewer: User, filters: DiscoverFilters) -> Select[float, float, int]:
    if filters.segment == DiscoverSegment.RUNNERS:
        return select_runner_pins(viewer, filters)
    model, statement = select_results(viewer, filters)
    result_count = func.count().label("result_count")
    return statement.with_only_columns(model.lat, model.lng, result_count).group_by(
        model.lat, model.lng
    )


async def list_pins(
    session: AsyncSession, viewer: User, filters: DiscoverFilters
) -> list[DiscoverPin]:
    """Return the MAX_PIN_COUNT points with the most results."""
    rows = await session.execute(
        select_pins(viewer, filters)
        .order_by(desc("result_count"), "lat", "lng")
        .limit(MAX_PIN_COUNT)
    )
    return [DiscoverPin.model_validate(row) for row in rows]
