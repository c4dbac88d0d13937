from datetime import datetime
from typing import Annotated

from pydantic import Field

from pacefolk.core.schemas import NORMALIZED_TEXT, ApiModel
from pacefolk.organisations.summaries import OrganisationReference
from pacefolk.routes.schemas import LibraryQuota
from pacefolk.subscriptions.models import Plan


class ReceiptInput(ApiModel):
    receipt: Annotated[str, Field(min_length=1, max_length=20_000), NORMALIZED_TEXT]


class Subscription(ApiModel):
    plan: Plan
    # None for the Unlimited library plan.
    organisation: OrganisationReference | None
    expires_at: datetime
    is_active: bool


class SubscriptionOverview(ApiModel):
    quota: LibraryQuota
    # The latest one of the viewer and of each managed organisation, also if it has expired.
    subscriptions: list[Subscription]
    managed_organisations: list[OrganisationReference]
