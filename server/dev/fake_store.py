"""A store that takes no payment. It signs receipts and verifies only its own."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from fastapi import FastAPI
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import OctKey

from pacefolk.core.clock import get_current_time
from pacefolk.core.schemas import ApiModel
from pacefolk.subscriptions.models import Plan
from pacefolk.subscriptions.receipts import VerifiedPurchase

SIGNING_ALGORITHM = "HS256"
MONTH = timedelta(days=30)
YEAR = timedelta(days=365)


class PurchaseRequest(ApiModel):
    plan: Plan
    buyer_id: UUID
    organisation_id: UUID | None = None


class ReceiptClaims(PurchaseRequest):
    transaction_id: str
    expires_at: datetime


class SignedPurchase(ReceiptClaims):
    receipt: str


class FakeStore:
    def __init__(self, secret: str) -> None:
        self.key = OctKey.import_key(f"fake-store:{secret}")

    def create_purchase(self, request: PurchaseRequest) -> SignedPurchase:
        duration = MONTH if request.plan == Plan.UNLIMITED_LIBRARY else YEAR
        claims = ReceiptClaims(
            **dict(request), transaction_id=str(uuid4()), expires_at=get_current_time() + duration
        )
        receipt = jwt.encode({"alg": SIGNING_ALGORITHM}, claims.model_dump(mode="json"), self.key)
        return SignedPurchase(**dict(claims), receipt=receipt)

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        try:
            token = jwt.decode(receipt, self.key, algorithms=[SIGNING_ALGORITHM])
        except (JoseError, ValueError):
            return None
        claims = ReceiptClaims.model_validate(token.claims)
        return VerifiedPurchase(source="fake_store", **dict(claims))

    def add_purchase_route(self, app: FastAPI) -> None:
        """Add the endpoint that dev/fakes/fakeBilling.ts calls."""

        @app.post("/dev/store/purchases", include_in_schema=False)
        async def create_store_purchase(body: PurchaseRequest) -> SignedPurchase:
            return self.create_purchase(body)
