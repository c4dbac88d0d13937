from uuid import UUID

from fastapi import APIRouter, Response

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.routes import gpx, library, quota, service
from pacefolk.routes.library import RequestedFilters
from pacefolk.routes.schemas import LibraryQuota, RouteDetail, RouteInput, RoutePage, RouteUpdate
from pacefolk.towns.search_area import RequestedArea

router = APIRouter(tags=["routes"])


class GpxResponse(Response):
    media_type = "application/gpx+xml"


@router.get("/routes")
async def list_library_routes(
    session: DatabaseSession,
    viewer: Viewer,
    area: RequestedArea,
    filters: RequestedFilters,
    page: Pagination,
) -> RoutePage:
    return await library.list_library_routes(session, viewer, area, filters, page)


@router.get("/me/routes")
async def list_own_routes(
    session: DatabaseSession, viewer: Viewer, filters: RequestedFilters, page: Pagination
) -> RoutePage:
    return await library.list_own_routes(session, viewer, filters, page)


@router.get("/me/library-quota")
async def get_library_quota(session: DatabaseSession, viewer: Viewer) -> LibraryQuota:
    return await quota.get_library_quota(session, viewer)


@router.post("/routes", status_code=201)
async def create_route(session: DatabaseSession, viewer: Viewer, body: RouteInput) -> RouteDetail:
    route = await service.create_route(session, viewer, body)
    return await service.get_route_detail(session, viewer, route.id)


@router.get("/routes/{route_id}")
async def get_route(session: DatabaseSession, viewer: Viewer, route_id: UUID) -> RouteDetail:
    return await service.get_route_detail(session, viewer, route_id)


@router.patch("/routes/{route_id}", status_code=204)
async def update_route(
    session: DatabaseSession, viewer: Viewer, route_id: UUID, body: RouteUpdate
) -> None:
    await service.update_route(session, viewer, route_id, body)


@router.delete("/routes/{route_id}", status_code=204)
async def delete_route(session: DatabaseSession, viewer: Viewer, route_id: UUID) -> None:
    await service.delete_route(session, viewer, route_id)


@router.put("/routes/{route_id}/unlock")
async def unlock_route(session: DatabaseSession, viewer: Viewer, route_id: UUID) -> LibraryQuota:
    await quota.unlock_route(session, viewer, route_id)
    return await quota.get_library_quota(session, viewer)


@router.get("/routes/{route_id}/gpx", response_class=GpxResponse)
async def export_route_gpx(session: DatabaseSession, viewer: Viewer, route_id: UUID) -> GpxResponse:
    return GpxResponse(await gpx.export_gpx(session, viewer, route_id))
