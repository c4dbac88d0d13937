from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.clock import get_current_time
from pacefolk.core.models import Base, IdentityMixin, LocationMixin, ModerationMixin
from pacefolk.media.models import Media
from pacefolk.media.schemas import Photo
from pacefolk.users.models import User


class OrganisationKind(StrEnum):
    CLUB = auto()
    COACH = auto()
    SHOP = auto()
    ORGANISER = auto()
    ASSOCIATION = auto()


class VerificationStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class Organisation(IdentityMixin, LocationMixin, ModerationMixin, Base):
    """lat and lng are the position of address, or the town's centre if address is NULL."""

    __tablename__ = "organisations"
    __table_args__ = (
        CheckConstraint(
            "NOT is_verified OR kind = 'association'", name="only_associations_are_verified"
        ),
        Index(None, "location", postgresql_using="gist"),
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    kind: Mapped[OrganisationKind]
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Computed("normalize_search_text(name)", persisted=True)
    )
    description: Mapped[str] = mapped_column(default="")
    activities: Mapped[list[str]] = mapped_column(ARRAY(Text))
    logo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Media.id, ondelete="SET NULL"), index=True
    )
    town_id: Mapped[int] = mapped_column(ForeignKey("towns.id"), index=True)
    town_name: Mapped[str]
    address: Mapped[str | None]
    website_url: Mapped[str | None]
    is_verified: Mapped[bool] = mapped_column(default=False, server_default="false")

    @property
    def logo(self) -> Photo | None:
        return Photo.from_id(self.logo_id)


class OrganisationManager(Base):
    __tablename__ = "organisation_managers"

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class VerificationRequest(IdentityMixin, Base):
    """An association's request that a moderator confirm its registration."""

    __tablename__ = "verification_requests"
    __table_args__ = (
        Index(None, "organisation_id", "created_at"),
        Index(None, "organisation_id", unique=True, postgresql_where="status = 'pending'"),
        Index(None, "status", "created_at", "id"),
    )

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE")
    )
    registration_number: Mapped[str]
    status: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.PENDING)
    decided_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    decided_at: Mapped[datetime | None]
    # The moderator's explanation, which the managers read.
    reason: Mapped[str | None]


# Serves the search among an organisation's followers.
Index(
    "ix_users_name_search",
    User.search_name,
    postgresql_using="gin",
    postgresql_ops={"search_name": "gin_trgm_ops"},
)
