"""Turns a store's receipt into an Entitlement."""

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError, ForbiddenError, InvalidRequestError
from pacefolk.organisations.models import Organisation, OrganisationManager
from pacefolk.subscriptions.access import PLAN_BY_ORGANISATION_KIND
from pacefolk.subscriptions.models import Entitlement, Plan
from pacefolk.subscriptions.receipts import ReceiptVerifier, VerifiedPurchase
from pacefolk.users.models import User


async def check_organisation(session: AsyncSession, purchase: VerifiedPurchase) -> None:
    """Raise unless purchase is a personal plan, or a yearly plan that its buyer can bind."""
    if (purchase.plan == Plan.UNLIMITED_LIBRARY) != (purchase.organisation_id is None):
        raise InvalidRequestError(
            f"plan={purchase.plan} cannot have organisation_id={purchase.organisation_id}",
            ErrorCode.INVALID_RECEIPT,
        )
    if purchase.organisation_id is None:
        return
    manager = await session.get(
        OrganisationManager,
        {"organisation_id": purchase.organisation_id, "user_id": purchase.buyer_id},
    )
    if manager is None:
        raise ForbiddenError(
            f"buyer_id={purchase.buyer_id} does not manage "
            f"organisation_id={purchase.organisation_id}",
            ErrorCode.NOT_ORGANISATION_MANAGER,
        )
    organisation = await session.get_one(Organisation, purchase.organisation_id)
    if purchase.plan != PLAN_BY_ORGANISATION_KIND[organisation.kind]:
        raise InvalidRequestError(
            f"plan={purchase.plan} does not match kind={organisation.kind}",
            ErrorCode.INVALID_RECEIPT,
        )


async def redeem_receipt(
    session: AsyncSession, verifier: ReceiptVerifier, viewer: User, receipt: str
) -> None:
    """Store the Entitlement that receipt proves. Idempotent for its buyer."""
    purchase = await verifier.verify_receipt(receipt)
    if purchase is None:
        raise InvalidRequestError("receipt was not issued by the store", ErrorCode.INVALID_RECEIPT)
    if purchase.buyer_id != viewer.id:
        raise ConflictError(
            f"receipt was not bought by user_id={viewer.id}", ErrorCode.RECEIPT_ALREADY_USED
        )
    # Before check_organisation: a buyer who has left the organisation can still restore.
    if await session.scalar(
        select(exists().where(Entitlement.transaction_id == purchase.transaction_id))
    ):
        return

    await check_organisation(session, purchase)
    await session.execute(
        insert(Entitlement)
        .values(
            user_id=purchase.buyer_id,
            plan=purchase.plan,
            organisation_id=purchase.organisation_id,
            expires_at=purchase.expires_at,
            source=purchase.source,
            transaction_id=purchase.transaction_id,
        )
        .on_conflict_do_nothing(index_elements=[Entitlement.transaction_id])
    )
