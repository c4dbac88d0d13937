"""What a subscription or a verification lets an organisation do."""

from datetime import datetime

from pacefolk.core.clock import get_current_time
from pacefolk.organisations.models import Organisation
from pacefolk.organisations.schemas import SubscriptionStatus


def compute_subscription_status(expires_at: datetime | None) -> SubscriptionStatus:
    if expires_at is None:
        return SubscriptionStatus.NONE
    is_active = expires_at > get_current_time()
    return SubscriptionStatus.ACTIVE if is_active else SubscriptionStatus.EXPIRED


def can_publish_events(organisation: Organisation, expires_at: datetime | None) -> bool:
    is_subscribed = compute_subscription_status(expires_at) == SubscriptionStatus.ACTIVE
    return is_subscribed or organisation.is_verified
