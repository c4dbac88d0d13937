from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.clock import get_current_time
from pacefolk.core.models import Base, IdentityMixin, LocationMixin, ModerationMixin
from pacefolk.media.models import Media
from pacefolk.media.schemas import Photo


class OrganisationKind(StrEnum):
    CLUB = auto()
    COACH = auto()
    SHOP = auto()
    ORGANISER = auto()
    ASSOCIATION = auto()


class Organisation(IdentityMixin, LocationMixin, ModerationMixin, Base):
    __tablename__ = "organisations"
    __table_args__ = (Index(None, "location", postgresql_using="gist"),)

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
