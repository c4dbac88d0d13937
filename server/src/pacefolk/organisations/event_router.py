from uuid import UUID

from fastapi import APIRouter

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.organisations import events, promotion
from pacefolk.organisations.schemas import (
    EventCreation,
    EventInput,
    EventPeriod,
    EventPromotionPage,
    PromotionInput,
)
from pacefolk.runs.details import get_run_detail
from pacefolk.runs.schemas import RunDetail, RunPage
from pacefolk.towns.search_area import ViewerOrigin

router = APIRouter(tags=["runs"])


@router.get("/organisations/{organisation_id}/events")
async def list_organisation_events(
    session: DatabaseSession,
    viewer: Viewer,
    origin: ViewerOrigin,
    page: Pagination,
    organisation_id: UUID,
    period: EventPeriod = EventPeriod.UPCOMING,
) -> RunPage:
    return await events.list_events(session, viewer, organisation_id, period, origin, page)


@router.post("/events", status_code=201)
async def create_event(
    session: DatabaseSession, viewer: Viewer, origin: ViewerOrigin, body: EventCreation
) -> RunDetail:
    run_id = await events.create_event(session, viewer, body)
    return await get_run_detail(session, viewer, run_id, origin)


@router.put("/events/{run_id}", status_code=204)
async def update_event(
    session: DatabaseSession, viewer: Viewer, run_id: UUID, body: EventInput
) -> None:
    await events.update_event(session, viewer, run_id, body)


@router.get("/organisations/{organisation_id}/promotions")
async def list_event_promotions(
    session: DatabaseSession, viewer: Viewer, page: Pagination, organisation_id: UUID
) -> EventPromotionPage:
    return await promotion.list_event_promotions(session, viewer, organisation_id, page)


@router.put("/events/{run_id}/promotion", status_code=204)
async def promote_event(
    session: DatabaseSession, viewer: Viewer, run_id: UUID, body: PromotionInput
) -> None:
    await promotion.promote_event(session, viewer, run_id, body.last_date)


@router.delete("/events/{run_id}/promotion", status_code=204)
async def end_promotion(session: DatabaseSession, viewer: Viewer, run_id: UUID) -> None:
    await promotion.end_promotion(session, viewer, run_id)
