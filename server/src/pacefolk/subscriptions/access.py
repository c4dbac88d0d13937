"""What a user's entitlements grant."""

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.organisations.models import OrganisationManager
from pacefolk.subscriptions.models import Entitlement, Plan
from pacefolk.users.models import User


async def has_unlimited_access(session: AsyncSession, user: User) -> bool:
    """Return whether user has an unexpired library plan or manages a subscribed organisation."""
    unexpired = select(Entitlement.id).where(Entitlement.expires_at > get_current_time())
    library_plans = unexpired.where(
        Entitlement.user_id == user.id, Entitlement.plan == Plan.UNLIMITED_LIBRARY
    )
    organisation_plans = unexpired.join(
        OrganisationManager, OrganisationManager.organisation_id == Entitlement.organisation_id
    ).where(OrganisationManager.user_id == user.id)
    result = await session.execute(select(or_(library_plans.exists(), organisation_plans.exists())))
    return result.scalar_one()
