from typing import Annotated

from fastapi import APIRouter, Depends, Query

from pacefolk.accounts.dependencies import BearerCredentials, Viewer, get_principal, get_viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.dependencies import AppSettings
from pacefolk.core.pagination import Pagination
from pacefolk.core.schemas import SearchText
from pacefolk.run_search import name_search, service
from pacefolk.run_search.database import ListSession
from pacefolk.run_search.filters import RunFilters
from pacefolk.run_search.queries import RunQuery
from pacefolk.run_search.schemas import NameSearchResult, RunCount, RunSearchPage
from pacefolk.towns.schemas import TownId
from pacefolk.towns.search_area import CurrentPosition, RadiusKm, RequestedArea, get_search_area

# Memberships decide which runs are visible, so a change to a group invalidates these results.
router = APIRouter(tags=["runs", "groups"])


async def get_run_query(
    session: ListSession,
    settings: AppSettings,
    credentials: BearerCredentials,
    position: CurrentPosition,
    filters: Annotated[RunFilters, Query()],
    town_id: Annotated[TownId | None, Query(alias="townId")] = None,
    is_around_me: Annotated[bool, Query(alias="isAroundMe")] = False,
    radius_km: Annotated[RadiusKm, Query(alias="radiusKm")] = RadiusKm.KM_25,
) -> RunQuery:
    # Viewer and RequestedArea would open a DatabaseSession.
    viewer = await get_viewer(await get_principal(session, settings, credentials))
    area = await get_search_area(session, viewer, position, town_id, is_around_me, radius_km)
    return RunQuery(viewer, position, area, filters)


RequestedRuns = Annotated[RunQuery, Depends(get_run_query)]


@router.get("/runs")
async def list_runs(session: ListSession, query: RequestedRuns, page: Pagination) -> RunSearchPage:
    return await service.list_runs(session, query, page)


@router.get("/run-count")
async def count_runs(session: ListSession, query: RequestedRuns) -> RunCount:
    return await service.count_runs(session, query)


@router.get("/name-search")
async def search_names(
    session: DatabaseSession,
    viewer: Viewer,
    area: RequestedArea,
    query: Annotated[SearchText, Query()],
) -> NameSearchResult:
    return await name_search.search_names(session, viewer, query, area.origin)
