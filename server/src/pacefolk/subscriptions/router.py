from typing import Annotated

from fastapi import APIRouter, Depends, Request

from pacefolk.accounts.dependencies import Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.errors import ServiceUnavailableError
from pacefolk.subscriptions.overview import load_subscription_overview
from pacefolk.subscriptions.receipts import ReceiptVerifier
from pacefolk.subscriptions.redemption import redeem_receipt
from pacefolk.subscriptions.schemas import ReceiptInput, SubscriptionOverview

# A purchase changes access to routes and what an organisation can publish.
router = APIRouter(tags=["subscriptions", "routes", "organisations"])


async def get_receipt_verifier(request: Request) -> ReceiptVerifier:
    verifier: ReceiptVerifier | None = request.app.state.receipt_verifier
    if verifier is None:
        raise ServiceUnavailableError("create_app was called without a receipt_verifier")
    return verifier


AppReceiptVerifier = Annotated[ReceiptVerifier, Depends(get_receipt_verifier)]


@router.get("/me/subscriptions")
async def get_subscription_overview(
    session: DatabaseSession, viewer: Viewer
) -> SubscriptionOverview:
    return await load_subscription_overview(session, viewer)


@router.post("/me/receipts", status_code=204)
async def submit_receipt(
    session: DatabaseSession, viewer: Viewer, verifier: AppReceiptVerifier, body: ReceiptInput
) -> None:
    await redeem_receipt(session, verifier, viewer, body.receipt)
