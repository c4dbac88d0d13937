"""The lists of routes: the shared library and a user's own routes."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, FiniteFloat, TypeAdapter
from sqlalchemy import ColumnElement, Double, Select, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from pacefolk.core.geography import build_geography, is_within_radius
from pacefolk.core.pagination import Keyset, PageRequest, decode_cursor, fetch_page
from pacefolk.core.prepared_statements import build_constant, force_custom_plans
from pacefolk.core.schemas import Activity, SearchText
from pacefolk.core.text_search import matches_name
from pacefolk.routes.models import Route
from pacefolk.routes.quota import load_route_accesses
from pacefolk.routes.schemas import RoutePage, RouteSummary
from pacefolk.routes.visibility import select_visible_routes
from pacefolk.towns.search_area import SearchArea
from pacefolk.towns.service import search_towns
from pacefolk.users.models import User

MAX_FILTER_M = 10_000_000
DISTANCE_CURSOR = TypeAdapter(tuple[FiniteFloat, UUID])
NEWEST_FIRST_KEYSET = Keyset(
    (Route.created_at, Route.id), TypeAdapter(tuple[AwareDatetime, UUID]), is_descending=True
)


@dataclass(frozen=True)
class RouteFilters:
    """The query parameters of both lists. Bounds are inclusive."""

    query: Annotated[SearchText | None, Query()] = None
    activities: Annotated[Sequence[Activity], Query(max_length=len(Activity))] = ()
    min_distance_m: Annotated[int | None, Query(alias="minDistanceM", ge=0, le=MAX_FILTER_M)] = None
    max_distance_m: Annotated[int | None, Query(alias="maxDistanceM", ge=0, le=MAX_FILTER_M)] = None
    min_gain_m: Annotated[int | None, Query(alias="minGainM", ge=0, le=MAX_FILTER_M)] = None
    max_gain_m: Annotated[int | None, Query(alias="maxGainM", ge=0, le=MAX_FILTER_M)] = None


RequestedFilters = Annotated[RouteFilters, Depends()]


async def build_filter_conditions(
    session: AsyncSession, filters: RouteFilters
) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if filters.query is not None:
        await force_custom_plans(session)
        town_ids = [town.id for town in await search_towns(session, filters.query)]
        conditions.append(
            or_(matches_name(Route.search_name, filters.query), Route.start_town_id.in_(town_ids))
        )
    if filters.activities:
        conditions.append(Route.activity.in_(filters.activities))
    if filters.min_distance_m is not None:
        conditions.append(Route.distance_m >= filters.min_distance_m)
    if filters.max_distance_m is not None:
        conditions.append(Route.distance_m <= filters.max_distance_m)
    if filters.min_gain_m is not None:
        conditions.append(Route.gain_m >= filters.min_gain_m)
    if filters.max_gain_m is not None:
        conditions.append(Route.gain_m <= filters.max_gain_m)
    return conditions


async def fetch_route_page(
    session: AsyncSession, viewer: User, statement: Select[Route], keyset: Keyset, page: PageRequest
) -> RoutePage:
    statement = statement.options(defer(Route.line), defer(Route.profile))
    rows, next_cursor = await fetch_page(session, statement, keyset, page)
    routes = [route for (route,) in rows]
    accesses = await load_route_accesses(session, viewer, routes)
    items = [
        RouteSummary.model_validate({**vars(route), "access": access})
        for route, access in zip(routes, accesses, strict=True)
    ]
    return RoutePage(items=items, next_cursor=next_cursor)


async def list_library_routes(
    session: AsyncSession, viewer: User, area: SearchArea, filters: RouteFilters, page: PageRequest
) -> RoutePage:
    """Return shared routes, nearest start first. filters.query searches beyond area's radius."""
    conditions = await build_filter_conditions(session, filters)
    if filters.query is None:
        conditions.append(is_within_radius(Route.location, area.origin, area.radius_m))
    statement = select_visible_routes(viewer).where(Route.is_shared, *conditions)
    distance_m = Route.location.op("<->", return_type=Double)(build_geography(area.origin))
    if page.cursor is not None:
        boundary = decode_cursor(page.cursor, DISTANCE_CURSOR)
        statement = statement.where(tuple_(distance_m, Route.id) > boundary)
    # The spatial index yields routes in order of distance alone, so the page's tiebreak by id
    # is a second step, which needs every route at the last distance.
    nearest_ids = (
        statement.with_only_columns(Route.id)
        .order_by(distance_m)
        .fetch(build_constant(page.limit + 1), with_ties=True)
    )
    nearest_routes = select(Route).where(Route.id.in_(nearest_ids))
    keyset = Keyset((distance_m, Route.id), DISTANCE_CURSOR)
    return await fetch_route_page(session, viewer, nearest_routes, keyset, page)


async def list_own_routes(
    session: AsyncSession, viewer: User, filters: RouteFilters, page: PageRequest
) -> RoutePage:
    conditions = await build_filter_conditions(session, filters)
    statement = select_visible_routes(viewer).where(Route.owner_id == viewer.id, *conditions)
    return await fetch_route_page(session, viewer, statement, NEWEST_FIRST_KEYSET, page)
