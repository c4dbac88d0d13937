"""The viewer's subscriptions and those of the organisations that they manage."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.organisations.models import Organisation, OrganisationManager
from pacefolk.organisations.summaries import OrganisationReference
from pacefolk.organisations.visibility import select_visible_organisations
from pacefolk.routes.quota import get_library_quota
from pacefolk.subscriptions.models import Entitlement, Plan
from pacefolk.subscriptions.schemas import Subscription, SubscriptionOverview
from pacefolk.users.models import User


async def list_managed_organisations(
    session: AsyncSession, viewer: User
) -> list[OrganisationReference]:
    organisations = await session.scalars(
        select_visible_organisations()
        .join(OrganisationManager, OrganisationManager.organisation_id == Organisation.id)
        .where(OrganisationManager.user_id == viewer.id)
        .order_by(Organisation.search_name, Organisation.id)
    )
    return [OrganisationReference.model_validate(organisation) for organisation in organisations]


async def load_subscription_overview(session: AsyncSession, viewer: User) -> SubscriptionOverview:
    organisations = await list_managed_organisations(session, viewer)
    organisations_by_id = {organisation.id: organisation for organisation in organisations}
    entitlements = await session.scalars(
        select(Entitlement)
        .where(
            ((Entitlement.user_id == viewer.id) & (Entitlement.plan == Plan.UNLIMITED_LIBRARY))
            | Entitlement.organisation_id.in_(organisations_by_id)
        )
        .order_by(Entitlement.expires_at)
    )
    # In this order, a later entitlement replaces an earlier one.
    latest_entitlements = {entitlement.organisation_id: entitlement for entitlement in entitlements}
    return SubscriptionOverview(
        quota=await get_library_quota(session, viewer),
        subscriptions=[
            Subscription(
                plan=entitlement.plan,
                organisation=organisations_by_id[organisation_id] if organisation_id else None,
                expires_at=entitlement.expires_at,
                is_active=entitlement.expires_at > get_current_time(),
            )
            for organisation_id, entitlement in latest_entitlements.items()
        ],
        managed_organisations=organisations,
    )
