from typing import Annotated

from fastapi import APIRouter, Query

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.core.schemas import Coordinates, Latitude, Longitude
from pacefolk.discover import service
from pacefolk.discover.filters import RequestedFilters
from pacefolk.discover.schemas import DiscoverPage, DiscoverPin

router = APIRouter(prefix="/discover", tags=["discover"])


@router.get("")
async def list_discover_results(
    session: DatabaseSession,
    viewer: Viewer,
    filters: RequestedFilters,
    page: Pagination,
    pin_lat: Annotated[Latitude | None, Query(alias="pinLat")] = None,
    pin_lng: Annotated[Longitude | None, Query(alias="pinLng")] = None,
) -> DiscoverPage:
    pin = None if pin_lat is None or pin_lng is None else Coordinates(lat=pin_lat, lng=pin_lng)
    return await service.list_results(session, viewer, filters, pin, page)


@router.get("/pins")
async def list_discover_pins(
    session: DatabaseSession, viewer: Viewer, filters: RequestedFilters
) -> list[DiscoverPin]:
    return await service.list_pins(session, viewer, filters)
