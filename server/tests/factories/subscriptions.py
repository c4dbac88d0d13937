from datetime import timedelta
from uuid import uuid4

from pacefolk.core.clock import get_current_time
from pacefolk.subscriptions.models import Entitlement, Plan


async def create_subscription(database, organisation, **overrides):
    """Give organisation a yearly plan. overrides are Entitlement columns, such as expires_at."""
    defaults = {
        "plan": Plan.CLUB,
        "organisation_id": organisation.id,
        "expires_at": get_current_time() + timedelta(days=365),
        "source": "test",
        "transaction_id": str(uuid4()),
    }
    return await database.add(Entitlement(**defaults | overrides))
