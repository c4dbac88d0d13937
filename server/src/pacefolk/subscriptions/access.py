"""What entitlements grant. Expiry is evaluated against the clock on every read."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.organisations.models import Organisation, OrganisationKind, OrganisationManager
from pacefolk.subscriptions.models import Entitlement, Plan
from pacefolk.users.models import User

PLAN_BY_ORGANISATION_KIND = {
    OrganisationKind.CLUB: Plan.CLUB,
    OrganisationKind.COACH: Plan.COACH,
    OrganisationKind.SHOP: Plan.ORGANISATION,
    OrganisationKind.ORGANISER: Plan.ORGANISATION,
    OrganisationKind.ASSOCIATION: Plan.ORGANISATION,
}


async def has_unlimited_access(session: AsyncSession, user: User) -> bool:
    """Return whether user has an unexpired library plan or manages a subscribed organisation."""
    unexpired = select(Entitlement.id).where(Entitlement.expires_at > get_current_time())
    library_plans = unexpired.where(
        Entitlement.user_id == user.id, Entitlement.plan == Plan.UNLIMITED_LIBRARY
    )
    organisation_plans = (
        unexpired.join(Organisation, Organisation.id == Entitlement.organisation_id)
        .join(OrganisationManager, OrganisationManager.organisation_id == Organisation.id)
        .where(OrganisationManager.user_id == user.id, Organisation.removed_at.is_(None))
    )
    result = await session.execute(select(or_(library_plans.exists(), organisation_plans.exists())))
    return result.scalar_one()


async def get_subscription_expiry(session: AsyncSession, organisation_id: UUID) -> datetime | None:
    """Return the organisation's latest expires_at, also a past one, or None if it has none."""
    expires_at: datetime | None = await session.scalar(
        select(func.max(Entitlement.expires_at)).where(
            Entitlement.organisation_id == organisation_id
        )
    )
    return expires_at


async def has_plan_for_another_kind(
    session: AsyncSession, organisation_id: UUID, kind: OrganisationKind
) -> bool:
    """Return whether the organisation has an unexpired plan that does not cover kind."""
    has_plan = exists().where(
        Entitlement.organisation_id == organisation_id,
        Entitlement.expires_at > get_current_time(),
        Entitlement.plan != PLAN_BY_ORGANISATION_KIND[kind],
    )
    return (await session.execute(select(has_plan))).scalar_one()
