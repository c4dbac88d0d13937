from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.clock import get_current_time
from pacefolk.core.models import Base, LocationMixin
from pacefolk.media.models import Media
from pacefolk.media.schemas import Photo


class User(LocationMixin, Base):
    """A runner's profile. lat and lng are the centre of the home town, never a device position."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("level BETWEEN 1 AND 5", name="level_range"),
        Index(None, "home_town_id", "id"),
        Index("ix_users_suspended", "id", postgresql_where="suspended_at IS NOT NULL"),
    )

    id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    display_name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Computed("normalize_search_text(display_name)", persisted=True)
    )
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Media.id, ondelete="SET NULL"), index=True
    )
    bio: Mapped[str] = mapped_column(default="")
    home_town_id: Mapped[int] = mapped_column(ForeignKey("towns.id"))
    home_town_name: Mapped[str]
    activities: Mapped[list[str]] = mapped_column(ARRAY(Text))
    level: Mapped[int]
    is_discoverable: Mapped[bool]
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def photo(self) -> Photo | None:
        return Photo.from_id(self.photo_id)
