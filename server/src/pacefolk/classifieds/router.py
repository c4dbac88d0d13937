from uuid import UUID

from fastapi import APIRouter

from pacefolk.accounts.dependencies import Viewer
from pacefolk.classifieds import queries, service
from pacefolk.classifieds.models import ClassifiedCategory
from pacefolk.classifieds.schemas import (
    ClassifiedAdCreation,
    ClassifiedAdDetail,
    ClassifiedAdInput,
    ClassifiedAdPage,
    SoldStateInput,
)
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.core.schemas import SearchText
from pacefolk.towns.search_area import RequestedArea

router = APIRouter(tags=["classifieds"])


@router.get("/classifieds")
async def list_classified_ads(
    session: DatabaseSession,
    viewer: Viewer,
    area: RequestedArea,
    page: Pagination,
    category: ClassifiedCategory | None = None,
    query: SearchText | None = None,
) -> ClassifiedAdPage:
    return await queries.search_ads(session, viewer, area, category, query, page)


@router.get("/me/classifieds")
async def list_own_classified_ads(
    session: DatabaseSession, viewer: Viewer, page: Pagination
) -> ClassifiedAdPage:
    return await queries.list_own_ads(session, viewer, page)


@router.post("/classifieds", status_code=201)
async def create_classified_ad(
    session: DatabaseSession, viewer: Viewer, body: ClassifiedAdCreation
) -> ClassifiedAdDetail:
    ad = await service.create_ad(session, viewer, body)
    return await queries.get_ad_detail(session, viewer, ad.id)


@router.get("/classifieds/{ad_id}")
async def get_classified_ad(
    session: DatabaseSession, viewer: Viewer, ad_id: UUID
) -> ClassifiedAdDetail:
    return await queries.get_ad_detail(session, viewer, ad_id)


@router.put("/classifieds/{ad_id}")
async def update_classified_ad(
    session: DatabaseSession, viewer: Viewer, ad_id: UUID, body: ClassifiedAdInput
) -> ClassifiedAdDetail:
    await service.update_ad(session, viewer, ad_id, body)
    return await queries.get_ad_detail(session, viewer, ad_id)


# A thread shows the ad that it is about, and can be open below the ad's screen.
@router.put("/classifieds/{ad_id}/sold", status_code=204, tags=["messages"])
async def set_classified_ad_sold(
    session: DatabaseSession, viewer: Viewer, ad_id: UUID, body: SoldStateInput
) -> None:
    await service.set_ad_sold(session, viewer, ad_id, is_sold=body.is_sold)


@router.delete("/classifieds/{ad_id}", status_code=204)
async def delete_classified_ad(session: DatabaseSession, viewer: Viewer, ad_id: UUID) -> None:
    await service.delete_ad(session, viewer, ad_id)
