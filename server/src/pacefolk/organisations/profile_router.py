from enum import Enum
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.core.schemas import SearchText
from pacefolk.organisations import details, lifecycle, managers, verification
from pacefolk.organisations.schemas import (
    ManagerPage,
    OrganisationCreation,
    OrganisationDetail,
    OrganisationInput,
    OwnOrganisationPage,
    VerificationInput,
)

router = APIRouter(tags=["organisations"])
# The other responses that show an organisation's name, logo or position.
DEPENDENT_TAGS: list[str | Enum] = ["runs", "discover", "follows"]


@router.get("/me/organisations")
async def list_own_organisations(
    session: DatabaseSession, viewer: Viewer, page: Pagination
) -> OwnOrganisationPage:
    return await details.list_own_organisations(session, viewer, page)


@router.post("/organisations", status_code=201, tags=["discover"])
async def create_organisation(
    session: DatabaseSession, viewer: Viewer, body: OrganisationCreation
) -> OrganisationDetail:
    organisation_id = await lifecycle.create_organisation(session, viewer, body)
    return await details.get_organisation_detail(session, viewer, organisation_id)


@router.get("/organisations/{organisation_id}", tags=["follows"])
async def get_organisation(
    session: DatabaseSession, viewer: Viewer, organisation_id: UUID
) -> OrganisationDetail:
    return await details.get_organisation_detail(session, viewer, organisation_id)


@router.put("/organisations/{organisation_id}", status_code=204, tags=DEPENDENT_TAGS)
async def update_organisation(
    session: DatabaseSession, viewer: Viewer, organisation_id: UUID, body: OrganisationInput
) -> None:
    await lifecycle.update_organisation(session, viewer, organisation_id, body)


@router.delete("/organisations/{organisation_id}", status_code=204, tags=DEPENDENT_TAGS)
async def delete_organisation(
    session: DatabaseSession, viewer: Viewer, organisation_id: UUID
) -> None:
    await lifecycle.delete_managed_organisation(session, viewer, organisation_id)


@router.put("/organisations/{organisation_id}/verification-request", status_code=204)
async def request_verification(
    session: DatabaseSession, viewer: Viewer, organisation_id: UUID, body: VerificationInput
) -> None:
    await verification.request_verification(
        session, viewer, organisation_id, body.registration_number
    )


@router.get("/organisations/{organisation_id}/managers")
async def list_managers(
    session: DatabaseSession, viewer: Viewer, page: Pagination, organisation_id: UUID
) -> ManagerPage:
    return await managers.list_managers(session, viewer, organisation_id, page)


@router.get("/organisations/{organisation_id}/manager-candidates")
async def list_manager_candidates(
    session: DatabaseSession,
    viewer: Viewer,
    page: Pagination,
    organisation_id: UUID,
    query: Annotated[SearchText | None, Query()] = None,
) -> ManagerPage:
    return await managers.list_candidates(session, viewer, organisation_id, query, page)


@router.put("/organisations/{organisation_id}/managers/{user_id}", status_code=204)
async def add_manager(
    session: DatabaseSession, viewer: Viewer, organisation_id: UUID, user_id: UUID
) -> None:
    await managers.add_manager(session, viewer, organisation_id, user_id)


@router.delete(
    "/organisations/{organisation_id}/managers/{user_id}", status_code=204, tags=["runs"]
)
async def remove_manager(
    session: DatabaseSession, viewer: Viewer, organisation_id: UUID, user_id: UUID
) -> None:
    await managers.remove_manager(session, viewer, organisation_id, user_id)
