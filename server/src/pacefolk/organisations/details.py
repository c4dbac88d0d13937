"""Reads an organisation's profile and the organisations that a user manages."""

from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.follows.queries import get_follower_summary
from pacefolk.organisations.models import Organisation, OrganisationManager
from pacefolk.organisations.permissions import is_manager
from pacefolk.organisations.publishing_rights import (
    can_publish_events,
    compute_subscription_status,
)
from pacefolk.organisations.schemas import (
    OrganisationDetail,
    OrganisationManagement,
    OrganisationPosition,
    OwnOrganisation,
    OwnOrganisationPage,
)
from pacefolk.organisations.summaries import OrganisationReference
from pacefolk.organisations.verification import find_current_request
from pacefolk.organisations.visibility import get_visible_organisation, select_visible_organisations
from pacefolk.subscriptions.access import get_subscription_expiry
from pacefolk.subscriptions.models import Entitlement
from pacefolk.towns.service import get_town
from pacefolk.users.models import User

OLDEST_FIRST = Keyset(
    (Organisation.created_at, Organisation.id), TypeAdapter(tuple[AwareDatetime, UUID])
)


async def load_management(
    session: AsyncSession, viewer: User, organisation: Organisation
) -> OrganisationManagement | None:
    if not await is_manager(session, organisation.id, viewer.id):
        return None
    expires_at = await get_subscription_expiry(session, organisation.id)
    return OrganisationManagement(
        subscription_status=compute_subscription_status(expires_at),
        subscription_expires_at=expires_at,
        verification=await find_current_request(session, organisation),
        can_publish=can_publish_events(organisation, expires_at),
    )


def build_position(organisation: Organisation) -> OrganisationPosition | None:
    if organisation.address is None:
        return None
    return OrganisationPosition(
        label=organisation.address, lat=organisation.lat, lng=organisation.lng
    )


async def get_organisation_detail(
    session: AsyncSession, viewer: User, organisation_id: UUID
) -> OrganisationDetail:
    organisation = await get_visible_organisation(session, organisation_id)
    return OrganisationDetail(
        **dict(OrganisationReference.model_validate(organisation)),
        **dict(await get_follower_summary(session, viewer, organisation)),
        description=organisation.description,
        activities=organisation.activities,
        town=await get_town(session, organisation.town_id),
        position=build_position(organisation),
        website_url=organisation.website_url,
        is_verified=organisation.is_verified,
        management=await load_management(session, viewer, organisation),
    )


async def list_own_organisations(
    session: AsyncSession, viewer: User, page: PageRequest
) -> OwnOrganisationPage:
    latest_expiry = select(func.max(Entitlement.expires_at)).where(
        Entitlement.organisation_id == Organisation.id
    )
    statement = (
        select_visible_organisations()
        .add_columns(latest_expiry.scalar_subquery())
        .join(OrganisationManager)
        .where(OrganisationManager.user_id == viewer.id)
    )
    rows, next_cursor = await fetch_page(session, statement, OLDEST_FIRST, page)
    items = [
        OwnOrganisation(
            **dict(OrganisationReference.model_validate(organisation)),
            is_verified=organisation.is_verified,
            subscription_status=compute_subscription_status(expires_at),
        )
        for organisation, expires_at in rows
    ]
    return OwnOrganisationPage(items=items, next_cursor=next_cursor)
