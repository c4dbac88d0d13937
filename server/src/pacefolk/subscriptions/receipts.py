"""The boundary between the server and the store that takes payments."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from pacefolk.subscriptions.models import Plan


@dataclass(frozen=True)
class VerifiedPurchase:
    """What the store confirms. A renewal is a purchase with a new transaction_id."""

    source: str
    transaction_id: str
    plan: Plan
    buyer_id: UUID
    organisation_id: UUID | None
    expires_at: datetime


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        """Return the purchase that receipt proves, or None if the store did not issue it."""
