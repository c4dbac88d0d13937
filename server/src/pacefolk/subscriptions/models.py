from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.models import Base, IdentityMixin


class Plan(StrEnum):
    UNLIMITED_LIBRARY = auto()
    CLUB = auto()
    COACH = auto()
    ORGANISATION = auto()


class Entitlement(IdentityMixin, Base):
    """A purchased plan. Every plan except UNLIMITED_LIBRARY belongs to an organisation."""

    __tablename__ = "entitlements"
    __table_args__ = (
        CheckConstraint(
            "plan <> 'unlimited_library' OR organisation_id IS NULL",
            name="library_plan_is_personal",
        ),
        Index(None, "user_id", "expires_at"),
        Index(None, "organisation_id", "expires_at"),
    )

    # The buyer. SET NULL keeps an organisation's entitlement when the account is deleted.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    plan: Mapped[Plan]
    # SET NULL keeps transaction_id, so that a receipt cannot be redeemed a second time.
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisations.id", ondelete="SET NULL")
    )
    expires_at: Mapped[datetime]
    source: Mapped[str]
    transaction_id: Mapped[str] = mapped_column(unique=True)
